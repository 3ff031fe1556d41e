// Draws the time axis and one row a channel. Events are taller than normal
// footage, so that the kinds differ by more than colour.
import {memo} from 'react';
import {useTheme} from 'react-native-paper';
import Svg, {G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {barsFor, ticksFor} from '../../hooks/search/timeline';

export const AXIS_HEIGHT = 18;
/** Each kind's share of a row's height, and its colour's role. */
export const KINDS = {
  normal: {height: 0.4, color: 'success'},
  event: {height: 0.85, color: 'warning'},
};
const LABEL_WIDTH = 32;

const barsPath = (bars, top, height) =>
  bars
    .map(
      ({from, to}) =>
        `M${from.toFixed(1)} ${top}H${to.toFixed(1)}v${height}H${from.toFixed(1)}z`,
    )
    .join('');

const Row = memo(({id, segments, range, width, height}) => {
  const {colors} = useTheme();
  return Object.entries(KINDS).map(([kind, look]) => (
    <Path
      key={kind}
      testID={`${id}-${kind}`}
      fill={colors[look.color]}
      d={barsPath(
        barsFor(segments, kind, range, width),
        (height * (1 - look.height)) / 2,
        height * look.height,
      )}
    />
  ));
});

/** A channel that `found` lacks has not answered in full: its track, and any `partial` bars, are faint. */
export const TimelineRows = memo(
  ({channels, found, partial, zone, day, range, width, rowHeight}) => {
    const {colors, fonts} = useTheme();
    const height = AXIS_HEIGHT + channels.length * rowHeight;
    const ticks = ticksFor(zone, day, range, width);
    const lines = ticks.map(({x}) => `M${x.toFixed(1)} 4V${height}`).join('');

    return (
      <Svg width={width} height={height}>
        {channels.map((channel, index) => (
          <G
            key={channel}
            transform={`translate(0 ${AXIS_HEIGHT + index * rowHeight})`}
            opacity={found.has(channel) ? 1 : 0.4}>
            <Rect
              y={0.5}
              width={width}
              height={rowHeight - 1}
              fill={colors.card}
            />
            {(found.has(channel) || partial.has(channel)) && (
              <Row
                id={`${found.has(channel) ? 'timeline' : 'partial'}-${channel}`}
                segments={found.get(channel) ?? partial.get(channel)}
                range={range}
                width={width}
                height={rowHeight}
              />
            )}
          </G>
        ))}
        <Path d={lines} stroke={colors.secondaryText} strokeOpacity={0.3} />
        {ticks
          .filter(({x}) => x + LABEL_WIDTH < width)
          .map(({x, label}) => (
            <SvgText
              key={x}
              x={x + 3}
              y={13}
              fontSize={11}
              fontFamily={fonts.default.fontFamily}
              fill={colors.secondaryText}>
              {label}
            </SvgText>
          ))}
      </Svg>
    );
  },
);
