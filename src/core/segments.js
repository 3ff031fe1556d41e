// Rules over a channel's recordings, as drivers list them: unsorted, and overlapping at times.
import {dateAt, dayBounds} from './zone.js';

// Recorders end one file at 10:59:59 and begin the next at 11:00:00.
const TOUCHING_MS = 1000;
// Playback runs through a shorter one.
export const SHORTEST_GAP_MS = 1500;
// A rest shorter than this may hold no frame at all.
export const SHORTEST_REST_MS = 1000;

const byStart = (a, b) => a.startMs - b.startMs || a.endMs - b.endMs;

const joinTouching = segments => {
  const joined = [];
  for (const {startMs, endMs, kind} of [...segments].sort(byStart)) {
    const last = joined[joined.length - 1];
    if (last && startMs <= last.endMs + TOUCHING_MS) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      joined.push({startMs, endMs, kind});
    }
  }
  return joined;
};

/** Clipped to `bounds`, sorted, with touching segments of one kind joined. */
export const tidySegments = (segments, bounds) =>
  ['normal', 'event']
    .flatMap(kind => joinTouching(segments.filter(s => s.kind === kind)))
    .map(({startMs, endMs, kind}) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
      kind,
    }))
    .filter(({startMs, endMs}) => endMs > startMs)
    .sort(byStart);

export const datesWithFootage = (segments, zone, bounds) => {
  const dates = new Set();
  for (const {startMs, endMs} of tidySegments(segments, bounds)) {
    for (let ms = startMs; ms < endMs;) {
      const date = dateAt(zone, ms);
      dates.add(date);
      ms = dayBounds(zone, date).endMs;
    }
  }
  return [...dates].sort();
};

const mirrored = segment => ({
  startMs: -segment.endMs,
  endMs: -segment.startMs,
});

/**
 * The next footage to play at or beyond `timeMs`: `{segment, fromMs, untilMs}`,
 * or null. It lasts to the end of the file, or with `crossesFiles` to the next gap.
 * `isBetweenFiles` passes over a file that outlasts the one just played by a moment.
 */
export const nextStretch = (segments, timeMs, options) => {
  const {reverse, crossesFiles, isBetweenFiles} = options;
  const restMs = isBetweenFiles ? SHORTEST_REST_MS : 1;
  // Reverse is forward on a mirrored timeline.
  const sign = reverse ? -1 : 1;
  const ahead = segments
    .map(segment => ({...(reverse ? mirrored(segment) : segment), segment}))
    .filter(
      ({startMs, endMs}) => endMs > startMs && endMs >= sign * timeMs + restMs,
    )
    .sort(byStart);
  if (ahead.length === 0) {
    return null;
  }
  const from = Math.max(sign * timeMs, ahead[0].startMs);
  const longest = ahead
    .filter(({startMs}) => startMs <= from)
    .reduce((best, other) => (other.endMs > best.endMs ? other : best));
  // A clock that is set back starts a new timeline, which no stream crosses into.
  const isReached = ({segment}) =>
    segment.timeline === longest.segment.timeline;
  const {endMs} = crossesFiles
    ? joinTouching(ahead.filter(isReached))[0]
    : longest;
  return {segment: longest.segment, fromMs: sign * from, untilMs: sign * endMs};
};
