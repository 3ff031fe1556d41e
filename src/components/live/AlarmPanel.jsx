// A switch for each alarm output of the recorder.
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator, Switch, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {PillButton} from '../PillButton';
import {channelCaption} from '../video/tileText';
import {LivePanel} from './LivePanel';

const COLUMN_WIDTH = 260;

/** The whole row is the switch, which gives it a target of a thumb's size. */
const AlarmRow = ({number, channel, on, waiting, onSwitch}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = channel
    ? t('video.siren', {camera: channelCaption(t, channel)})
    : t('video.alarmOutput', {number});
  const knownState = on ? t('video.on') : t('video.off');

  return (
    <View style={styles.output}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={Boolean(on)}
        aria-busy={waiting}
        disabled={waiting}
        onPress={() => onSwitch(!on)}
        style={({pressed}) => [styles.row, pressed && styles.pressed]}>
        <Text variant="bodyLarge" style={styles.name}>
          {label}
        </Text>
        {waiting ? (
          <ActivityIndicator size={16} aria-hidden />
        ) : (
          <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
            {on === null ? t('video.stateUnknown') : knownState}
          </Text>
        )}
        <View aria-hidden style={styles.control}>
          <Switch value={Boolean(on)} />
        </View>
      </Pressable>
      {/* A switch that shows Unknown can only be pressed on. */}
      {on === null && (
        <PillButton
          mode="text"
          label={t('video.switchOff')}
          aria-label={`${t('video.switchOff')}, ${label}`}
          style={styles.off}
          onPress={() => onSwitch(false)}
        />
      )}
    </View>
  );
};

export const AlarmPanel = ({alarms: {outputs, switchAlarm}, onClose}) => {
  const {t} = useTranslation();
  return (
    <LivePanel title={t('video.alarm')} width={COLUMN_WIDTH} onClose={onClose}>
      <ScrollView style={styles.list}>
        {outputs?.map((output, index) => (
          <AlarmRow
            key={index}
            number={index + 1}
            {...output}
            onSwitch={on => switchAlarm(index, on)}
          />
        ))}
        {!outputs?.length && (
          <Text variant="bodyMedium" style={styles.none}>
            {outputs
              ? t('video.noAlarmOutputs')
              : t('video.alarmOutputsUnknown')}
          </Text>
        )}
      </ScrollView>
    </LivePanel>
  );
};

const styles = StyleSheet.create({
  list: {maxHeight: 4.5 * TOUCH_SIZE},
  none: {padding: 4},
  output: {flexDirection: 'row'},
  off: {minHeight: TOUCH_SIZE, paddingHorizontal: 8},
  row: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  name: {flex: 1},
  control: {pointerEvents: 'none'},
  pressed: {opacity: 0.7},
});
