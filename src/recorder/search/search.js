// Finds a recorder's footage: for the calendar, the timeline and playback. A
// channel that cannot be searched is a failure, never an empty list.
import {tidySegments} from '../../core/segments.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {dateAt, dayBounds} from '../../core/zone.js';
import {createCatalogue} from './catalogue.js';
import {findEvent, findStretch} from './nearest.js';

const PROGRESS_EVERY_MS = 300;

export const createSearch = ({session, timers, emit}) => {
  const catalogue = createCatalogue({session, timers});
  let searching = new AbortController();

  /** One channel's row of the timeline. The screen hears what a long search has found so far. */
  const row = async (channel, date, {signal, freshMs}) => {
    const {zone} = await catalogue.recorderClock(signal);
    const toSegments = files =>
      tidySegments(files, dayBounds(zone, date)).map(
        ({startMs, endMs, kind}) => ({
          channel,
          start: startMs,
          end: endMs,
          kind,
        }),
      );
    const onFiles = files =>
      emit({
        type: 'searchProgress',
        channel,
        date,
        segments: toSegments(files),
      });
    const pages = [];
    let reportedAt = -Infinity;
    const onPage = page => {
      pages.push(page);
      if (timers.steadyNow() - reportedAt >= PROGRESS_EVERY_MS) {
        reportedAt = timers.steadyNow();
        onFiles(pages.flat());
      }
    };
    const options = {signal, freshMs, onPage, onFiles};
    return toSegments(await catalogue.recordingsOfDay(channel, date, options));
  };

  return {
    doubtDisk: catalogue.doubtDisk,

    days: async (month, channels) => {
      const {signal} = searching;
      const dates = await Promise.all(
        channels.map(channel => catalogue.daysOfMonth(channel, month, signal)),
      );
      return [...new Set(dates.flat())].sort();
    },

    /** With `fresh`, the recorder is asked even if it has just answered. */
    segments: async (date, channels, {fresh} = {}) => {
      const options = {signal: searching.signal, freshMs: fresh ? 0 : null};
      const rows = [...channels]
        .sort((a, b) => a - b)
        .map(channel => row(channel, date, options));
      return (await Promise.all(rows)).flat();
    },

    /** The screen can name today only once it has heard of the login, so the question is asked for it. */
    prepare: channels => {
      const {signal} = searching;
      session.searchOnLogin(async ({info}) => {
        const {zone, skewMs, channels: listed} = info();
        const rows = listed
          .filter(({number}) => zone && channels.includes(number))
          .map(({number}) => {
            const today = dateAt(zone, timers.now() + skewMs);
            // The screen asks the same, and then hears of any failure.
            return row(number, today, {signal}).catch(ignore);
          });
        await (rows.length > 0 && Promise.race(rows));
      });
    },

    findEvent: (timeMs, direction, channels) =>
      findEvent(catalogue, {
        channels,
        timeMs,
        reverse: direction === 'reverse',
        signal: searching.signal,
      }),

    findStretch: async (channel, timeMs, {signal, ...options}) => {
      // Playback shares its questions with the screen, which may cancel them.
      for (;;) {
        throwIfAborted(signal);
        const shared = {...options, signal: searching.signal};
        try {
          const finding = findStretch(catalogue, channel, timeMs, shared);
          return await unlessAborted(finding, signal);
        } catch (error) {
          if (!shared.signal.aborted) {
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
