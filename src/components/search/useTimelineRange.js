// The part of the day that the timeline shows.
import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {holds, rangeAround, spanOf} from '../../hooks/search/timeline';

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
