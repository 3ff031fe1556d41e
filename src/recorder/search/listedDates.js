// Finds the dates with footage by listing files, where a recorder has no calendar.
// A day can hold thousands of files, and the first is enough to mark it.
import {onAbort} from '../../core/waiting.js';
import {dateAt, dayBounds} from '../../core/zone.js';
import {datesWithFootage} from '../../core/segments.js';

// About what it costs to start another search.
const MOST_IDLE_PAGES = 3;

/** `list({startMs, endMs, signal, onPage})` gives the files in that range, in any order. */
export const findListedDates = async (list, options) => {
  const {zone, startMs, endMs, searchesOneDay, signal} = options;
  const found = new Set();
  const endOfDay = ms => dayBounds(zone, dateAt(zone, ms)).endMs;
  const isUnmarked = ms => ms < endMs && !found.has(dateAt(zone, ms));

  /** False if the list was dropped, having marked a date, because more pages would add none. */
  const listToEnd = async range => {
    const listing = new AbortController();
    const stopListening = onAbort(signal, () => listing.abort());
    const isOneDay = range.endMs === endOfDay(range.startMs);
    const countAtStart = found.size;
    let idlePages = 0;
    const mark = files =>
      datesWithFootage(files, zone, range).forEach(date => found.add(date));
    const onPage = files => {
      const count = found.size;
      mark(files);
      idlePages = count === found.size ? idlePages + 1 : 0;
      const isSpent = isOneDay || idlePages >= MOST_IDLE_PAGES;
      if (isSpent && found.size > countAtStart) {
        listing.abort();
      }
    };
    try {
      mark(await list({...range, signal: listing.signal, onPage}));
      return true;
    } catch (error) {
      if (signal.aborted || !listing.signal.aborted) {
        throw error;
      }
      return false;
    } finally {
      stopListening();
    }
  };

  // A wide search is slow to start, so crowded days are asked for one by one.
  let isCrowded = false;
  for (let ms = startMs; ms < endMs;) {
    const range = {startMs: ms, endMs: endOfDay(ms)};
    if (isUnmarked(ms)) {
      while (!(searchesOneDay || isCrowded) && isUnmarked(range.endMs)) {
        range.endMs = endOfDay(range.endMs);
      }
      isCrowded = !(await listToEnd(range));
      ms = isCrowded ? ms : range.endMs;
    } else {
      ms = range.endMs;
    }
  }
  return [...found];
};
