// Finds the nearest footage or event from a time, either way and across days.
import {nextStretch, tidySegments} from '../../core/segments.js';
import {dateAt, dayBounds, monthBounds} from '../../core/zone.js';

// Before playback is said to have reached the present, today's list is at most this old.
const LAST_FOOTAGE_FRESH_MS = 5000;
const ALL_TIME = {startMs: -Infinity, endMs: Infinity};

/**
 * The first thing that `findOn(date)` gives, from the date of `timeMs` on. It goes
 * through the dates with footage, to the end of the month beside this one.
 */
const searchDates = async (catalogue, options, findOn) => {
  const {channels, timeMs, reverse, signal} = options;
  const {zone, nowMs} = await catalogue.recorderClock(signal);
  const beyond = ({startMs, endMs}) => (reverse ? startMs - 1 : endMs);
  const first = dateAt(zone, reverse ? timeMs - 1 : timeMs);
  let found = await findOn(first);

  for (const bounds of [
    dayBounds(zone, first),
    monthBounds(zone, first.slice(0, 7)),
  ]) {
    if (found || (!reverse && beyond(bounds) > nowMs)) {
      break;
    }
    const month = dateAt(zone, beyond(bounds)).slice(0, 7);
    const lists = await Promise.all(
      channels.map(channel => catalogue.daysOfMonth(channel, month, signal)),
    );
    const dates = [...new Set(lists.flat())]
      .filter(date => (reverse ? date < first : date > first))
      .sort();
    while (!found && dates.length > 0) {
      found = await findOn(reverse ? dates.pop() : dates.shift());
    }
  }
  return found ?? null;
};

/** What to play next from `timeMs` on, as `nextStretch` gives it; null at the last footage. */
export const findStretch = async (catalogue, channel, timeMs, options) => {
  const {reverse, signal} = options;
  const {zone, nowMs} = await catalogue.recorderClock(signal);
  const stretchOn = async (date, freshMs) =>
    nextStretch(
      await catalogue.filesOfDay(channel, date, {signal, freshMs}),
      timeMs,
      options,
    );
  const isGrowing = date => !reverse && date === dateAt(zone, nowMs);
  return searchDates(
    catalogue,
    {channels: [channel], timeMs, reverse, signal},
    async date =>
      (await stretchOn(date)) ??
      (isGrowing(date) ? stretchOn(date, LAST_FOOTAGE_FRESH_MS) : null),
  );
};

/** The event of any of `channels` that starts nearest beyond `timeMs`: `{channel, start, end}`, or null. */
export const findEvent = (catalogue, options) => {
  const {channels, timeMs, reverse, signal} = options;
  const distanceOf = ({start}) => (reverse ? timeMs - start : start - timeMs);
  const eventsOf = async (channel, date) =>
    tidySegments(
      await catalogue.recordingsOfDay(channel, date, {signal}),
      ALL_TIME,
    )
      .filter(({kind}) => kind === 'event')
      .map(({startMs, endMs}) => ({channel, start: startMs, end: endMs}));

  return searchDates(catalogue, options, async date => {
    const events = await Promise.all(
      channels.map(each => eventsOf(each, date)),
    );
    return events
      .flat()
      .filter(event => distanceOf(event) > 0)
      .sort((a, b) => distanceOf(a) - distanceOf(b))[0];
  });
};
