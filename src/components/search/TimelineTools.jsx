// The timeline's legend and zoom buttons.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Text, useTheme} from 'react-native-paper';
import {
  HOUR_MS,
  spanOf,
  spanZoomedIn,
  spanZoomedOut,
} from '../../hooks/search/timeline';
import {ControlButton} from '../video/ControlButton';
import {KINDS} from './TimelineRows';

const SWATCH_SIZE = 16;

export const TimelineTools = ({day, range, searching, stacked, onSpan}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const span = spanOf(range);
  const names = {normal: t('video.normal'), event: t('video.event')};

  return (
    <View style={[styles.tools, !stacked && styles.row]}>
      <View style={[styles.row, styles.legend]}>
        {Object.entries(KINDS).map(([kind, {height, color}]) => (
          <View key={kind} style={[styles.row, styles.entry]}>
            <View
              style={{
                width: SWATCH_SIZE / height / 2.5,
                height: SWATCH_SIZE * height,
                backgroundColor: colors[color],
              }}
            />
            <Text variant="bodySmall">{names[kind]}</Text>
          </View>
        ))}
        {searching && (
          <ActivityIndicator size={14} aria-label={t('video.searching')} />
        )}
      </View>
      <View style={styles.row}>
        <ControlButton
          icon="magnify-minus-outline"
          label={t('video.timelineOut')}
          disabled={span >= spanOf(day)}
          onPress={() => onSpan(spanZoomedOut(span))}
        />
        <Text variant="labelLarge" style={styles.span}>
          {t('video.hours', {hours: Math.round(span / HOUR_MS)})}
        </Text>
        <ControlButton
          icon="magnify-plus-outline"
          label={t('video.timelineIn')}
          disabled={span <= HOUR_MS}
          onPress={() => onSpan(spanZoomedIn(span))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {alignItems: 'center', justifyContent: 'space-between'},
  row: {flexDirection: 'row', alignItems: 'center'},
  legend: {flexShrink: 1, flexWrap: 'wrap', columnGap: 12},
  entry: {gap: 6},
  span: {minWidth: 48, textAlign: 'center'},
});
