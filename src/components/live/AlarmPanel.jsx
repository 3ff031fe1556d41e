// A switch for each alarm output of the recorder.
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator, Switch, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';

/** The whole row is the switch, which gives it a target of a thumb's size. */
const AlarmRow = ({number, on, waiting, onSwitch}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t('video.alarmOutput', {number});
  const knownState = on ? t('video.on') : t('video.off');

  return (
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
  );
};

export const AlarmPanel = ({alarms: {outputs, switchAlarm}}) => {
  const {t} = useTranslation();
  return (
    <ScrollView style={styles.list}>
      {outputs.map((output, index) => (
        <AlarmRow
          key={index}
          number={index + 1}
          {...output}
          onSwitch={on => switchAlarm(index, on)}
        />
      ))}
      {outputs.length === 0 && (
        <Text variant="bodyMedium">{t('video.noAlarmOutputs')}</Text>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {maxHeight: 4.5 * TOUCH_SIZE, minWidth: 260},
  row: {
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
