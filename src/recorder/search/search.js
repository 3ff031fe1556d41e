// Finds a recorder's footage: for the calendar, the timeline and playback.
import pLimit from 'p-limit';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {dateAt, dayBounds, monthBounds} from '../../core/zone.js';
import {createAnswerMemory} from './answerMemory.js';
import {findListedDates} from './listedDates.js';
import {nextStretch, tidySegments} from '../../core/segments.js';

const PROGRESS_EVERY_MS = 300;
const CHANNEL_REFUSALS = ['unsupported', 'forbidden'];

/** A channel that cannot be searched does not fail those that can. */
const forChannels = async (channels, ask) => {
  const refusals = [];
  const answers = await Promise.all(
    channels.map(channel =>
      ask(channel).catch(error => {
        if (!CHANNEL_REFUSALS.includes(error.code)) {
          throw error;
        }
        refusals.push(error);
        return [];
      }),
    ),
  );
  if (refusals.length > 0 && refusals.length === channels.length) {
    throw refusals[0];
  }
  return answers.flat();
};

const toSegments = (channel, files, bounds) =>
  tidySegments(files, bounds).map(({startMs, endMs, kind}) => ({
    channel,
    start: startMs,
    end: endMs,
    kind,
  }));

export const createSearch = ({session, timers, emit}) => {
  const remember = createAnswerMemory(timers);
  // One calendar question at a time leaves room for the timeline's.
  const calendarQueue = pLimit(1);
  let searching = new AbortController();

  const recorderClock = async signal => {
    throwIfAborted(signal);
    const connection = await unlessAborted(session.connection(), signal);
    const {zone, skewMs} = connection.info();
    return {zone, nowMs: timers.now() + skewMs};
  };

  /** Gives a driver's `onPage`, which tells the screen what a long search has found so far. */
  const reportProgress = (channel, date, bounds) => {
    const files = [];
    let reportedAt = -Infinity;
    return page => {
      files.push(...page);
      if (timers.steadyNow() - reportedAt >= PROGRESS_EVERY_MS) {
        reportedAt = timers.steadyNow();
        const segments = toSegments(channel, files, bounds);
        emit({type: 'searchProgress', channel, date, segments});
      }
    };
  };

  const filesOfDay = async (channel, date, signal) => {
    const {zone, nowMs} = await recorderClock(signal);
    const bounds = dayBounds(zone, date);
    const files = await remember(
      `${channel} ${date}`,
      bounds.endMs < nowMs,
      signal,
      () => {
        const onPage = reportProgress(channel, date, bounds);
        return session.call('segments', {channel, ...bounds, signal, onPage});
      },
    );
    return {files, bounds};
  };

  const daysFromSegments = async (channel, month, signal) => {
    const {driver} = await session.connection();
    const {zone, nowMs} = await recorderClock(signal);
    const {startMs, endMs} = monthBounds(zone, month);
    return findListedDates(
      search => session.call('segments', {channel, ...search}),
      {
        zone,
        startMs,
        endMs: Math.min(endMs, nowMs),
        searchesOneDay: driver.searchesOneDay,
        signal,
      },
    );
  };

  const askDays = async (channel, month, signal) => {
    throwIfAborted(signal);
    return session.call('days', {channel, month, signal}).catch(error => {
      if (error.code !== 'unsupported') {
        throw error;
      }
      return daysFromSegments(channel, month, signal);
    });
  };

  const daysOfMonth = async (channel, month, signal) => {
    const {zone, nowMs} = await recorderClock(signal);
    const isPast = monthBounds(zone, month).endMs < nowMs;
    return remember(`${channel} ${month}`, isPast, signal, () =>
      calendarQueue(() => askDays(channel, month, signal)),
    );
  };

  /** The nearest date beyond `date` with footage, in its month or the one beside it. */
  const nextDate = async (channel, date, reverse, signal) => {
    const {zone, nowMs} = await recorderClock(signal);
    const beyond = ({startMs, endMs}) => (reverse ? startMs - 1 : endMs);
    const month = date.slice(0, 7);
    const otherMonthMs = beyond(monthBounds(zone, month));
    if (beyond(dayBounds(zone, date)) > nowMs && !reverse) {
      return null;
    }
    for (const searched of [month, dateAt(zone, otherMonthMs).slice(0, 7)]) {
      const dates = [...(await daysOfMonth(channel, searched, signal))].sort();
      const found = reverse
        ? dates.filter(other => other < date).pop()
        : dates.find(other => other > date);
      if (found) {
        return found;
      }
    }
    return null;
  };

  const findStretch = async (channel, timeMs, options, signal) => {
    const {zone} = await recorderClock(signal);
    let date = dateAt(zone, options.reverse ? timeMs - 1 : timeMs);
    while (date) {
      const {files} = await filesOfDay(channel, date, signal);
      const stretch = nextStretch(files, timeMs, options);
      if (stretch) {
        return stretch;
      }
      date = await nextDate(channel, date, options.reverse, signal);
    }
    return null;
  };

  return {
    days: async (month, channels) => {
      const dates = await forChannels(channels, channel =>
        daysOfMonth(channel, month, searching.signal),
      );
      return [...new Set(dates)].sort();
    },

    segments: (date, channels) =>
      forChannels(
        [...channels].sort((a, b) => a - b),
        async channel => {
          const {files, bounds} = await filesOfDay(
            channel,
            date,
            searching.signal,
          );
          return toSegments(channel, files, bounds);
        },
      ),

    /** The screen can name today only once it has heard of the login, so the question is asked for it. */
    prepare: channels => {
      const {signal} = searching;
      session.searchOnLogin(async ({info}) => {
        const {zone, skewMs, channels: listed} = info();
        const today = dateAt(zone, timers.now() + skewMs);
        const rows = listed
          .filter(({number}) => channels.includes(number))
          .map(({number}) => filesOfDay(number, today, signal).catch(ignore));
        await (rows.length > 0 && Promise.race(rows));
      });
    },

    /** What to play next from `timeMs` on, across gaps and days; null at the last footage. */
    findStretch: async (channel, timeMs, {signal, ...options}) => {
      // Playback shares its questions with the screen, which may cancel them.
      for (;;) {
        throwIfAborted(signal);
        const shared = searching.signal;
        try {
          const finding = findStretch(channel, timeMs, options, shared);
          return await unlessAborted(finding, signal);
        } catch (error) {
          if (!shared.aborted) {
            throw error;
          }
        }
      }
    },

    cancel: () => {
      searching.abort();
      searching = new AbortController();
    },
  };
};
