// A day's recordings, one row a channel. Tap to seek, pinch to zoom, drag to scrub or move along.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Text, useTheme} from 'react-native-paper';
import {useSelector, useStore} from 'react-redux';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {eventNear} from '../../hooks/search/moments';
import {holds, spanOf, timeAt, xOf} from '../../hooks/search/timeline';
import {AXIS_HEIGHT, TimelineRows} from './TimelineRows';
import {LEGEND_HEIGHT, NUMBERS_WIDTH, TimelineLegend} from './TimelineTools';
import {useTimelineGesture} from './useTimelineGesture';

const STEPS_ACROSS = 24;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const ROWS_HEIGHT = 144;
const TALLEST_ROW = 56;
const SHORTEST_ROW = 6;
const SHORTEST_NUMBERED_ROW = 9;
const SHORTEST_ROW_WITH_LEGEND = 14;

/** The legend goes before the rows get too thin to read or to tap. */
const fitInto = (height, rowCount) => {
  const share = spare =>
    Math.floor(Math.min(spare - AXIS_HEIGHT, ROWS_HEIGHT) / rowCount);
  const hasLegend =
    height - LEGEND_HEIGHT >= TOUCH_SIZE &&
    share(height - LEGEND_HEIGHT) >= SHORTEST_ROW_WITH_LEGEND;
  const rowHeight = share(hasLegend ? height - LEGEND_HEIGHT : height);
  return {
    hasLegend,
    rowHeight: Math.max(SHORTEST_ROW, Math.min(TALLEST_ROW, rowHeight)),
  };
};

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

export const Timeline = ({
  view,
  zone,
  channels,
  segments,
  height,
  onSeek,
  onSeekEvent,
  onScrub,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();
  const [width, setWidth] = useState(0);
  const {day, range} = view;
  const {rowHeight, hasLegend} = fitInto(height, channels.length);
  // Rows too thin for a number each have one on every other.
  const rowsPerNumber = rowHeight < SHORTEST_NUMBERED_ROW ? 2 : 1;
  const lineHeight = rowHeight * rowsPerNumber;

  const onTap = ({x, y}) => {
    const rows = channels.map(
      channel =>
        segments.found.get(channel) ?? segments.partial.get(channel) ?? [],
    );
    const event = eventNear(
      {rows, range, width, rowHeight},
      {x, y: y - AXIS_HEIGHT},
    );
    return event ? onSeekEvent(event) : onSeek(timeAt(range, width, x));
  };
  const gesture = useTimelineGesture(view, width, {
    onTap,
    onScrub,
    onScrubEnd: onSeek,
  });

  const step = ({nativeEvent: {actionName}}) => {
    const from = store.getState().playback.position ?? range.startMs;
    const stride = Math.round(spanOf(range) / STEPS_ACROSS);
    const time = from + (actionName === 'increment' ? stride : -stride);
    onSeek(Math.max(day.startMs, Math.min(day.endMs - 1000, time)));
  };

  return (
    <View>
      <View
        style={[
          styles.rows,
          {height: AXIS_HEIGHT + channels.length * rowHeight},
        ]}>
        <View
          aria-hidden
          style={[
            styles.numbers,
            {marginVertical: (rowHeight - lineHeight) / 2},
          ]}>
          {channels
            .filter((_, row) => row % rowsPerNumber === 0)
            .map(channel => (
              <Text
                key={channel}
                variant="bodySmall"
                allowFontScaling={false}
                style={{
                  fontSize: Math.min(lineHeight - 1, 12),
                  lineHeight,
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
      {hasLegend && (
        <TimelineLegend range={range} searching={segments.searching} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {flexDirection: 'row'},
  grow: {flex: 1},
  numbers: {
    minWidth: NUMBERS_WIDTH,
    paddingTop: AXIS_HEIGHT,
    paddingRight: 6,
    alignItems: 'flex-end',
  },
  drawing: {position: 'absolute', pointerEvents: 'none'},
  playhead: {
    position: 'absolute',
    top: AXIS_HEIGHT - 6,
    bottom: 0,
    width: 2,
    marginLeft: -1,
  },
  knob: {width: 12, height: 12, borderRadius: 6, marginLeft: -5},
});
