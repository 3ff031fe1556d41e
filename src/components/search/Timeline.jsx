// A day's recordings, one row a channel. Tap to seek, pinch to zoom, drag to move along.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Text, useTheme} from 'react-native-paper';
import {useSelector, useStore} from 'react-redux';
import {holds, spanOf, xOf} from '../../hooks/search/timeline';
import {AXIS_HEIGHT, TimelineRows} from './TimelineRows';
import {TimelineTools} from './TimelineTools';
import {useTimelineGesture} from './useTimelineGesture';

const STEPS_ACROSS = 24;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const rowHeightFor = (rows, compact) =>
  compact
    ? Math.max(12, Math.min(32, Math.floor(56 / rows)))
    : Math.max(18, Math.min(56, Math.floor(144 / rows)));

/** The only part that follows the clock, and only when it has moved a whole point. */
const Playhead = ({range, width}) => {
  const {colors} = useTheme();
  const left = useSelector(({playback: {position}}) =>
    position !== null && holds(range, position)
      ? Math.round(xOf(range, width, position))
      : null,
  );
  return (
    left !== null && (
      <View
        testID="playhead"
        style={[styles.playhead, {left, backgroundColor: colors.text}]}>
        <View style={[styles.knob, {backgroundColor: colors.text}]} />
      </View>
    )
  );
};

export const Timeline = ({view, zone, channels, segments, compact, onSeek}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();
  const [width, setWidth] = useState(0);
  const gesture = useTimelineGesture(view, width, onSeek);
  const {day, range} = view;
  const rowHeight = rowHeightFor(channels.length, compact);

  const step = ({nativeEvent: {actionName}}) => {
    const from = store.getState().playback.position ?? range.startMs;
    const stride = Math.round(spanOf(range) / STEPS_ACROSS);
    const time = from + (actionName === 'increment' ? stride : -stride);
    onSeek(Math.max(day.startMs, Math.min(day.endMs - 1000, time)));
  };

  return (
    <View style={compact && styles.beside}>
      <View style={[styles.rows, compact && styles.grow]}>
        <View aria-hidden style={styles.numbers}>
          {channels.map(channel => (
            <Text
              key={channel}
              variant="bodySmall"
              allowFontScaling={false}
              style={{
                lineHeight: rowHeight,
                color: segments.failures.has(channel)
                  ? colors.error
                  : colors.secondaryText,
              }}>
              {channel}
            </Text>
          ))}
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('video.timeline')}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={step}
            onLayout={({nativeEvent: {layout}}) => setWidth(layout.width)}
            style={styles.grow}>
            {width > 0 && (
              <View style={styles.drawing}>
                <TimelineRows
                  channels={channels}
                  found={segments.found}
                  partial={segments.partial}
                  zone={zone}
                  day={day}
                  range={range}
                  width={width}
                  rowHeight={rowHeight}
                />
                <Playhead range={range} width={width} />
              </View>
            )}
          </View>
        </GestureDetector>
      </View>
      <TimelineTools
        day={day}
        range={range}
        searching={segments.searching}
        stacked={compact}
        onSpan={view.setSpan}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  beside: {flexDirection: 'row', alignItems: 'center', gap: 12},
  rows: {flexDirection: 'row'},
  grow: {flex: 1},
  numbers: {
    minWidth: 22,
    paddingTop: AXIS_HEIGHT,
    paddingRight: 6,
    alignItems: 'flex-end',
  },
  drawing: {position: 'absolute', pointerEvents: 'none'},
  playhead: {
    position: 'absolute',
    top: AXIS_HEIGHT - 3,
    bottom: 0,
    width: 2,
    marginLeft: -1,
  },
  knob: {width: 8, height: 8, borderRadius: 4, marginLeft: -3},
});
