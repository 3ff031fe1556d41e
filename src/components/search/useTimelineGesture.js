// The timeline's gestures: tap to seek, drag the playhead to scrub, drag elsewhere
// to move along, and pinch to zoom.
import {useEffect, useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStore} from 'react-redux';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {rangeAround, spanOf, timeAt, xOf} from '../../hooks/search/timeline';

/** `listeners` has `onTap({x, y})`, `onScrub(time)` and `onScrubEnd(time)`. */
export const useTimelineGesture = (
  {day, range, setRange},
  width,
  listeners,
) => {
  const store = useStore();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {range, ...listeners};
  });

  return useMemo(() => {
    const timeUnder = x => timeAt(latest.current.range, width, x);
    const isScrubbing = () => store.getState().playback.isScrubbing;

    // With the whole day in view there is nothing to move along, so any drag scrubs.
    const grabsPlayhead = x => {
      const {position} = store.getState().playback;
      const shown = latest.current.range;
      const isNear =
        Math.abs(xOf(shown, width, position) - x) <= TOUCH_SIZE / 2;
      return position !== null && (isNear || spanOf(shown) >= spanOf(day));
    };

    const tap = Gesture.Tap()
      .withTestId('timeline-tap')
      .runOnJS(true)
      .onEnd((point, succeeded) => succeeded && latest.current.onTap(point));
    const pan = Gesture.Pan()
      .withTestId('timeline-drag')
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-6, 6])
      .failOffsetY([-15, 15])
      .onStart(({x, translationX}) => {
        if (grabsPlayhead(x - translationX)) {
          latest.current.onScrub(timeUnder(x));
        }
      })
      .onChange(({x, changeX}) =>
        isScrubbing()
          ? latest.current.onScrub(timeUnder(x))
          : setRange(now =>
              rangeAround(
                day,
                spanOf(now),
                now.startMs - (changeX / width) * spanOf(now),
                0,
              ),
            ),
      )
      .onEnd(() => {
        if (isScrubbing()) {
          latest.current.onScrubEnd(store.getState().playback.position);
        }
      });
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
  }, [store, day, width, setRange]);
};
