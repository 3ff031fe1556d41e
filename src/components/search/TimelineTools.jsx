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

export const LEGEND_HEIGHT = 20;
export const NUMBERS_WIDTH = 22;
const SWATCH_SIZE = 14;

export const TimelineLegend = ({range, searching}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const quiet = {color: colors.secondaryText};
  const names = {normal: t('video.normal'), event: t('video.event')};

  return (
    <View style={[styles.row, styles.legend]}>
      <Text
        variant="bodySmall"
        maxFontSizeMultiplier={1.2}
        style={[styles.span, quiet]}>
        {t('video.hours', {hours: Math.round(spanOf(range) / HOUR_MS)})}
      </Text>
      {searching && (
        <ActivityIndicator size={14} aria-label={t('video.searching')} />
      )}
      {Object.entries(KINDS).map(([kind, {height, color}]) => (
        <View key={kind} style={[styles.row, styles.entry]}>
          <View
            style={{
              width: SWATCH_SIZE / height / 2.5,
              height: SWATCH_SIZE * height,
              backgroundColor: colors[color],
            }}
          />
          <Text variant="bodySmall" maxFontSizeMultiplier={1.2} style={quiet}>
            {names[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
};

export const TimelineZoom = ({view: {day, range, setSpan}}) => {
  const {t} = useTranslation();
  const span = spanOf(range);

  return (
    <View style={styles.row}>
      <ControlButton
        icon="magnify-minus-outline"
        label={t('video.timelineOut')}
        disabled={span >= spanOf(day)}
        onPress={() => setSpan(spanZoomedOut(span))}
      />
      <ControlButton
        icon="magnify-plus-outline"
        label={t('video.timelineIn')}
        disabled={span <= HOUR_MS}
        onPress={() => setSpan(spanZoomedIn(span))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  legend: {height: LEGEND_HEIGHT, paddingLeft: NUMBERS_WIDTH, gap: 12},
  entry: {gap: 6},
  span: {flex: 1},
});
