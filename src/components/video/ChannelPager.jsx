// Swipes between pages of channels. Its pages hold names only: the tiles lie
// over it and follow `slide`, so that a player outlives a change of layout.
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {Carousel} from 'react-native-reanimated-carousel';
import {channelsOnPage} from '../../store/paging';
import {TileFrame} from './Tile';

const SNAP = {type: 'timing', duration: 180};

/** Give it a new key when the layout, the page count or the width changes. */
export const ChannelPager = ({
  channels,
  grid,
  tiling: {frames, naming},
  size,
  slide,
  pinchRef,
  isPinching,
}) => {
  const {layout, page, pages, zoom, actions} = grid;
  const {width} = size;
  const carousel = useRef(null);
  const firstPage = useRef(page).current;
  const offset = useSharedValue(-page * width);
  const restingOffset = useSharedValue(-page * width);
  const data = useMemo(
    () => Array.from({length: pages}, (_, index) => index),
    [pages],
  );

  useAnimatedReaction(
    () => offset.get() + page * width,
    distance => slide.set(distance),
  );
  useEffect(() => {
    restingOffset.set(-page * width);
    carousel.current.scrollTo({index: page, animated: false});
  }, [page, width, restingOffset]);

  // A short move is a tap. A second finger makes a pinch, even once the page has
  // begun to follow the first, and the page then goes back.
  const configurePan = useCallback(
    pan =>
      pan
        .activeOffsetX([-10, 10])
        .maxPointers(1)
        .simultaneousWithExternalGesture(pinchRef)
        .onEnd((event, succeeded) => {
          'worklet';
          if (!succeeded) {
            offset.set(restingOffset.get());
          }
        }),
    [pinchRef, offset, restingOffset],
  );

  return (
    <Carousel
      ref={carousel}
      data={data}
      defaultIndex={firstPage}
      loop={false}
      overscrollEnabled={false}
      scrollEnabled={zoom === 1 && !isPinching && pages > 1}
      renderWindowSize={3}
      animation={SNAP}
      scrollOffsetValue={offset}
      onConfigurePanGesture={configurePan}
      onSnapToItem={index => actions.pageChosen(index)}
      style={size}
      renderItem={({item}) => (
        <View aria-hidden style={size}>
          {Math.abs(item - page) === 1 &&
            channelsOnPage(channels, layout, item).map((channel, slot) => (
              <TileFrame
                key={channel.number}
                channel={channel}
                frame={frames[slot]}
                naming={naming}
              />
            ))}
        </View>
      )}
    />
  );
};
