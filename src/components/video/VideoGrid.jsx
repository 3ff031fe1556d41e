// The page of tiles, with its swipe, taps and pinch. Live and Search share it.
import {memo, useCallback, useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useForeground} from '../../hooks/useForeground';
import {pixelWidthOf} from '../../media/codecs/pixelShape';
import {PlayerStage} from '../../platform/players/PlayerStage';
import {layOutTiles, slotAt} from '../../store/tileFrames';
import {ChannelPager} from './ChannelPager';
import {Tile} from './Tile';
import {useZoomGesture} from './useZoomGesture';
import {VideoPill} from './VideoPill';

const DOUBLE_TAP_MS = 280;
const TAP_SLOP = 40;

const tap = (testId, onTap) =>
  Gesture.Tap()
    .withTestId(testId)
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((point, succeeded) => succeeded && onTap(point));

const aspectOf = tile => {
  const size = tile?.feed ?? tile?.held?.feed ?? tile?.stillSize;
  return size?.width ? (size.width * pixelWidthOf(size)) / size.height : null;
};

const tallestAspect = tiles => {
  const known = tiles.map(aspectOf).filter(Boolean);
  return known.length > 0 ? Math.min(...known) : null;
};

/** Its gestures start anywhere in `size`, also beside the tiles. `tileProps` go to every Tile. */
export const VideoGrid = memo(
  ({channels, grid, size, audibleChannel, onTap, ...tileProps}) => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const inFront = useForeground();
    const {streams} = tileProps;
    const {layout, pages, canSplit, visible, zoom, actions} = grid;
    const aspect = useSyncExternalStore(streams.subscribe, () =>
      tallestAspect(visible.map(({number}) => streams.getTiles().get(number))),
    );
    const tiling = useMemo(
      () => layOutTiles(layout, size, aspect),
      [layout, size, aspect],
    );
    const {frames, naming} = tiling;
    const slide = useSharedValue(0);
    const sliding = useAnimatedStyle(() => ({
      transform: [{translateX: slide.get()}],
    }));
    const {
      view,
      gesture: zoomGesture,
      ...pinch
    } = useZoomGesture(grid, size, aspect);

    const toggleSingleView = useCallback(
      channel =>
        canSplit
          ? actions.singleViewToggled({
              index: channels.indexOf(channel),
              channel: channel.number,
            })
          : actions.zoomed(1),
      [actions, canSplit, channels],
    );
    // A screen reader has one gesture for both kinds of tap.
    const activate = useCallback(
      channel => {
        toggleSingleView(channel);
        onTap();
      },
      [toggleSingleView, onTap],
    );

    const gesture = useMemo(() => {
      const channelAt = point => visible[slotAt(point, tiling)];
      const doubleTap = tap('video-double-tap', point => {
        if (channelAt(point)) {
          toggleSingleView(channelAt(point));
        }
      });
      const singleTap = tap('video-tap', point => {
        actions.channelFocused(channelAt(point)?.number ?? null);
        onTap();
      });
      return Gesture.Simultaneous(
        zoomGesture,
        Gesture.Exclusive(
          doubleTap.numberOfTaps(2).maxDelay(DOUBLE_TAP_MS),
          singleTap,
        ),
      );
    }, [actions, onTap, tiling, toggleSingleView, visible, zoomGesture]);

    return (
      <GestureDetector gesture={gesture}>
        <View
          testID="video-grid"
          collapsable={false}
          style={[styles.grid, size]}>
          <ChannelPager
            key={`${layout} ${pages} ${size.width}`}
            channels={channels}
            grid={grid}
            tiling={tiling}
            size={size}
            slide={slide}
            {...pinch}
          />
          <Animated.View
            pointerEvents="box-none"
            style={[StyleSheet.absoluteFill, sliding]}>
            {frames.slice(0, visible.length).map((frame, slot) => (
              <View
                key={slot}
                style={[
                  styles.backdrop,
                  frame,
                  {backgroundColor: colors.video},
                ]}
              />
            ))}
            <PlayerStage
              view={view}
              findPage={inFront ? streams.playerUrl : null}>
              {visible.map((channel, slot) => (
                <Tile
                  key={channel.number}
                  channel={channel}
                  frame={frames[slot]}
                  naming={naming}
                  view={view}
                  zoom={zoom}
                  isSingle={layout === 1}
                  audible={channel.number === audibleChannel}
                  onActivate={activate}
                  {...tileProps}
                />
              ))}
            </PlayerStage>
          </Animated.View>
          {zoom > 1 && (
            <VideoPill
              text={t('video.zoomLevel', {zoom: zoom.toFixed(1)})}
              style={styles.zoom}
            />
          )}
        </View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  grid: {overflow: 'hidden'},
  backdrop: {position: 'absolute', pointerEvents: 'none'},
  zoom: {bottom: 4, left: 4},
});
