// The part of the day that the timeline shows.
import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {holds, rangeAround, spanOf} from '../../hooks/search/timeline';

// A longer move is not the clock running, but a seek or a gap.
const LONGEST_TICK_MS = 5000;
const FOOTAGE_STARTS_AT = 0.1;

const middleOf = range => range.startMs + spanOf(range) / 2;

/** Turns the page when the playhead leaves it, unless the user has looked away from a running clock. */
const useFollowPlayhead = ({day, range}, setRange) => {
  const store = useStore();
  useEffect(() => {
    if (!range) {
      return undefined;
    }
    let {position} = store.getState().playback;
    return store.subscribe(() => {
      const before = position;
      ({position} = store.getState().playback);
      const isFollowed =
        holds(range, before) || Math.abs(position - before) > LONGEST_TICK_MS;
      if (position !== null && !holds(range, position) && isFollowed) {
        setRange(() => rangeAround(day, spanOf(range), position));
      }
    });
  }, [store, day, range, setRange]);
};

/**
 * The zoom is kept from day to day, and a new day opens on its playhead or else on
 * its first footage. It lives in the screen, which outlasts the controls.
 */
export const useTimelineRange = (day, footage) => {
  const store = useStore();
  const [shown, setShown] = useState({day, range: day, followsFootage: false});
  const playhead = () => store.getState().playback.position;

  if (shown.day !== day) {
    const isZoomed =
      day && shown.day && spanOf(shown.range) < spanOf(shown.day);
    const range = isZoomed
      ? rangeAround(day, spanOf(shown.range), playhead() ?? middleOf(day))
      : day;
    setShown({day, range, followsFootage: isZoomed && playhead() === null});
  } else if (shown.followsFootage && footage) {
    const range = rangeAround(
      day,
      spanOf(shown.range),
      footage.startMs,
      FOOTAGE_STARTS_AT,
    );
    if (range.startMs !== shown.range.startMs) {
      setShown({...shown, range});
    }
  }

  const setRange = useCallback(
    change =>
      setShown(now => ({
        ...now,
        range: change(now.range),
        followsFootage: false,
      })),
    [],
  );
  useFollowPlayhead(shown, setRange);

  const setSpan = span =>
    setRange(range => {
      // The middle of today may be in the future, where there is nothing to see.
      const {startMs, endMs} = footage ?? day;
      const middle = Math.max(startMs, Math.min(middleOf(range), endMs));
      const centre =
        [playhead(), middle].find(time => holds(range, time)) ??
        middleOf(range);
      return rangeAround(day, span, centre);
    });

  return {day, range: shown.range, setRange, setSpan};
};
