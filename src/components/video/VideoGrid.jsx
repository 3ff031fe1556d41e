// The page of tiles, with its swipe, taps and pinch. Live and Search share it.
import {memo, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {slotAt, slotFrame} from '../../store/paging';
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

/** `tileProps` go to every Tile. */
export const VideoGrid = memo(
  ({channels, grid, size, audibleChannel, onTap, ...tileProps}) => {
    const {t} = useTranslation();
    const {layout, pages, visible, zoom, actions} = grid;
    const frames = useMemo(
      () =>
        Array.from({length: layout}, (_, slot) => ({
          ...slotFrame(slot, layout, size),
          borderWidth: layout === 1 ? 0 : 1,
        })),
      [layout, size],
    );
    const slide = useSharedValue(0);
    const sliding = useAnimatedStyle(() => ({
      transform: [{translateX: slide.get()}],
    }));
    const {view, gesture: zoomGesture} = useZoomGesture(grid, size);

    const toggleSingleView = useCallback(
      channel =>
        actions.singleViewToggled({
          index: channels.indexOf(channel),
          channel: channel.number,
        }),
      [actions, channels],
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
      const channelAt = point => visible[slotAt(point, layout, size)];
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
    }, [actions, layout, onTap, size, toggleSingleView, visible, zoomGesture]);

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
            frames={frames}
            size={size}
            slide={slide}
          />
          <Animated.View
            pointerEvents="box-none"
            style={[StyleSheet.absoluteFill, sliding]}>
            {visible.map((channel, slot) => (
              <Tile
                key={channel.number}
                channel={channel}
                frame={frames[slot]}
                view={view}
                audible={channel.number === audibleChannel}
                onActivate={activate}
                {...tileProps}
              />
            ))}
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
  zoom: {bottom: 4, left: 4},
});
