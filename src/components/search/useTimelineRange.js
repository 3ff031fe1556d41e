// The part of the day that the timeline shows, and the gestures that move it.
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStore} from 'react-redux';
import {holds, rangeAround, spanOf, timeAt} from '../../store/video/timeline';

const middleOf = range => range.startMs + spanOf(range) / 2;

/** Turns the page when the playhead runs off it, unless the user has looked away. */
const useFollowPlayhead = ({day, range}, setRange) => {
  const store = useStore();
  useEffect(() => {
    if (!range) {
      return undefined;
    }
    let last = store.getState().playback;
    return store.subscribe(() => {
      const before = last;
      last = store.getState().playback;
      const {position, seekCount} = last;
      const wasInView =
        seekCount !== before.seekCount || holds(range, before.position);
      if (position !== null && !holds(range, position) && wasInView) {
        setRange(() => rangeAround(day, spanOf(range), position));
      }
    });
  }, [store, day, range, setRange]);
};

/** The zoom is kept from day to day. It lives in the screen, which outlasts the controls. */
export const useTimelineRange = (day, footage) => {
  const store = useStore();
  const [shown, setShown] = useState({day, range: day});
  const playhead = () => store.getState().playback.position;

  if (shown.day !== day) {
    const isZoomed =
      day && shown.day && spanOf(shown.range) < spanOf(shown.day);
    const range = isZoomed
      ? rangeAround(day, spanOf(shown.range), playhead() ?? middleOf(day))
      : day;
    setShown({day, range});
  }

  const setRange = useCallback(
    change => setShown(now => ({...now, range: change(now.range)})),
    [],
  );
  useFollowPlayhead(shown, setRange);

  const setSpan = span =>
    setRange(range => {
      // The middle of today may be in the future, where there is nothing to see.
      const middle = Math.min(middleOf(range), (footage ?? day).endMs);
      const centre =
        [playhead(), middle].find(time => holds(range, time)) ??
        middleOf(range);
      return rangeAround(day, span, centre);
    });

  return {day, range: shown.range, setRange, setSpan};
};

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
