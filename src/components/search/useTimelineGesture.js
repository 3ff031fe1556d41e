// The timeline's gestures: tap to seek, drag to move along, pinch to zoom.
import {useEffect, useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {rangeAround, spanOf, timeAt} from '../../hooks/search/timeline';

export const useTimelineGesture = ({day, range, setRange}, width, onSeek) => {
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {range, onSeek};
  });

  return useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('timeline-tap')
      .runOnJS(true)
      .onEnd(({x}, succeeded) => {
        if (succeeded) {
          latest.current.onSeek(timeAt(latest.current.range, width, x));
        }
      });
    const pan = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-10, 10])
      .failOffsetY([-15, 15])
      .onChange(({changeX}) =>
        setRange(now =>
          rangeAround(
            day,
            spanOf(now),
            now.startMs - (changeX / width) * spanOf(now),
            0,
          ),
        ),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({scaleChange, focalX}) =>
        setRange(now =>
          rangeAround(
            day,
            spanOf(now) / scaleChange,
            timeAt(now, width, focalX),
            focalX / width,
          ),
        ),
      );
    return Gesture.Race(pinch, pan, tap);
  }, [day, width, setRange]);
};
