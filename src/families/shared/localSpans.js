// Recordings listed by the local time, as instants. When summer time ends an hour
// of it occurs twice, and only the order of the list tells which is meant.
import {RecorderError} from '../../core/RecorderError.js';
import {
  formatLocalTime,
  fromLocalTime,
  offsetMinutesAt,
} from '../../core/zone.js';

const MINUTE_MS = 60000;
// A file's end can run over the start of the next.
const OVERRUN_MS = 5 * MINUTE_MS;

const summerShiftMs = ({offsetMinutes, summer}) =>
  summer ? (summer.offsetMinutes - offsetMinutes) * MINUTE_MS : 0;

const goesBackBetween = (zone, earlierMs, laterMs) =>
  offsetMinutesAt(zone, earlierMs) > offsetMinutesAt(zone, laterMs);

/** Whether another instant has the same local time. */
export const isRepeatedTime = (zone, ms) =>
  goesBackBetween(zone, ms - summerShiftMs(zone), ms + summerShiftMs(zone));

/** A list in which no time can be read is not an empty one. */
export const expectTimes = spans => {
  if (spans.length > 0 && !spans.some(({start, end}) => start && end)) {
    throw new RecorderError(
      'badReply',
      "The recordings' times cannot be read.",
    );
  }
  return spans;
};

/**
 * `spans` are `{start, end, kind, ...}` with local-time parts, oldest first.
 * Gives `{startMs, endMs, kind, ...}`, less those with no length or no readable time.
 */
export const placeLocalSpans = (zone, spans) => {
  const reached = new Map();
  return spans
    .filter(({start, end}) => start && end)
    .map(({start, end, ...rest}) => {
      const series = `${rest.kind} ${rest.stream}`;
      const startMs = fromLocalTime(zone, start, reached.get(series));
      const endMs = fromLocalTime(zone, end, startMs + 1);
      reached.set(series, Math.max(startMs, endMs - OVERRUN_MS));
      return {startMs, endMs, ...rest};
    })
    .filter(({startMs, endMs}) => endMs > startMs);
};

/**
 * Whole seconds in the local time that cover a range, as `2026-03-01T00:30:00`.
 * An end that could be read as the first of two is put after both.
 */
export const localWindow = (zone, startMs, endMs) => {
  const wholeEndMs = Math.max(Math.ceil(endMs / 1000) * 1000, startMs + 1000);
  const isEndRepeated =
    goesBackBetween(zone, startMs, wholeEndMs) &&
    isRepeatedTime(zone, wholeEndMs);
  return [startMs, wholeEndMs + (isEndRepeated ? summerShiftMs(zone) : 0)].map(
    ms => formatLocalTime(zone, ms),
  );
};

/** `20260301T003000` from `2026-03-01T00:30:00`. */
export const compactLocalTime = text => text.replace(/[-:]/g, '');

/** `2026-03-01 00:30:00` from `2026-03-01T00:30:00`. */
export const spacedLocalTime = text => text.replace('T', ' ');
