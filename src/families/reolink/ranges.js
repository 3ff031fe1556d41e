// Time ranges as Reolink searches them: in local time, and one day at most.
import {dateAt, dayBounds, toLocalTime} from '../../core/zone.js';

const DAY_MS = 24 * 3600000;

export const splitAtMidnight = (zone, startMs, endMs) => {
  const day = dayBounds(zone, dateAt(zone, startMs));
  // The repeated hour cannot be named, so a day that has one is asked for whole.
  const isLong = day.endMs - day.startMs > DAY_MS;
  return [
    isLong ? day : {startMs, endMs: Math.min(endMs, day.endMs)},
    ...(day.endMs < endMs ? splitAtMidnight(zone, day.endMs, endMs) : []),
  ];
};

/** The end is the range's last second. */
export const localRange = (zone, {startMs, endMs}) => ({
  startTime: toLocalTime(zone, startMs),
  endTime: toLocalTime(zone, endMs - 1),
});

export const overlapping = range => segment =>
  segment.endMs > range.startMs && segment.startMs < range.endMs;
