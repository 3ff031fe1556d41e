// Which moment a tap on the timeline, or a jump of a few seconds, means.
import {holds, timeAt, xOf} from './timeline.js';

const FINGER_REACH = 14;
// A tap within an event this wide on screen, or this long, picks a place in it.
const WIDE_EVENT = 2 * FINGER_REACH;
const LONG_EVENT_MS = 20 * 60000;
const JUST_BEGUN_MS = 3000;

/**
 * The event whose bar is nearest the tap, if a finger could have meant it.
 * `rows` holds each row's segments, and `y` counts from the top of the first.
 */
export const eventNear = ({rows, range, width, rowHeight}, {x, y}) => {
  const placed = rows.flatMap((segments, row) => {
    const down = Math.max(row * rowHeight - y, y - (row + 1) * rowHeight, 0);
    return segments
      .filter(({kind}) => kind === 'event')
      .filter(({start, end}) => end > range.startMs && start < range.endMs)
      .map(event => {
        const [from, to] = [event.start, event.end].map(time =>
          xOf(range, width, time),
        );
        const distance = Math.hypot(Math.max(from - x, x - to, 0), down);
        return {event, distance, length: to - from};
      });
  });
  const [{event, length} = {}] = placed
    .filter(({distance}) => distance <= FINGER_REACH)
    .sort((a, b) => a.distance - b.distance);
  if (!event) {
    return null;
  }
  const isWithin = holds(
    {startMs: event.start, endMs: event.end},
    timeAt(range, width, x),
  );
  const isRoomy =
    length >= WIDE_EVENT || event.end - event.start >= LONG_EVENT_MS;
  return isWithin && isRoomy ? null : event;
};

/**
 * `byMs` on from `time`, or the nearest footage where that is in a gap of `day`.
 * Going back stops once at the start of the footage on screen.
 */
export const jumpOverGaps = (segments, day, time, byMs) => {
  const target = time + byMs;
  const isRecorded = segments.some(
    ({start, end}) => start <= target && target < end,
  );
  if (isRecorded || !holds(day, target)) {
    return target;
  }
  const nextStart = segments.reduce(
    (first, {start}) => (start > target ? Math.min(first, start) : first),
    Infinity,
  );
  const [before] = segments
    .filter(({end}) => end <= target)
    .sort((a, b) => b.end - a.end);
  if (byMs < 0 && before && nextStart > time - JUST_BEGUN_MS) {
    return Math.max(before.start, before.end + byMs);
  }
  return nextStart <= (byMs < 0 ? time : day.endMs) ? nextStart : target;
};
