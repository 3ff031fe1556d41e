// Days with recordings, and the files of a time range.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {unlessAborted} from '../../core/waiting.js';
import {parseLocalTime} from '../../core/zone.js';
import {markedDates} from '../shared/calendar.js';
import {
  placeLocalSpans,
  spacedLocalTime,
  localWindow,
} from '../shared/localSpans.js';
import {wasPassedOver} from './link.js';
import {MESSAGE} from './packets.js';
import {SEARCH_PARTIAL} from './results.js';

const PAGE_SIZE = 64;
const MOST_FILES = 50000;
// Some recorders list only the files that begin in the range.
const LONGEST_FILE_MS = 2 * 3600000;
const CALENDAR_PATIENCE_MS = 5000;
// R is by schedule and H by hand. Every other letter is a kind of event.
const EVENT_NAME = /\[(?![RH])[A-Z]\]/;

export const readDays = (month, calendar) => {
  const mask = Number(calendar?.Mask);
  if (Number.isNaN(mask)) {
    throw new RecorderError('unsupported', 'The recorder has no calendar.');
  }
  return markedDates(month, day => (mask >>> (day - 1)) & 1);
};

export const readSegments = (zone, entries) =>
  placeLocalSpans(
    zone,
    entries.map(({BeginTime, EndTime, FileName}) => ({
      start: parseLocalTime(BeginTime),
      end: parseLocalTime(EndTime),
      kind: EVENT_NAME.test(FileName) ? 'event' : 'normal',
      file: {name: FileName, begin: BeginTime, end: EndTime},
    })),
  );

const unlessEmpty = (error, empty) => {
  if (error.code !== 'noRecording') {
    throw error;
  }
  return empty;
};

/** Gives a driver's `days`. Where it is `unsupported`, the dates come from the files. */
export const createCalendar = session => {
  // A reply names no month, so after one that is overdue none can be trusted.
  let isUsable = true;

  const ask = ({channel, month}) => {
    const localTime = parseLocalTime(`${month}-01`);
    return session
      .ask({
        id: MESSAGE.calendar,
        name: 'OPSCalendar',
        value: {
          Channel: channel - 1,
          Event: '*',
          FileType: 'h264',
          Year: localTime.year,
          Month: localTime.month,
          Rev: '',
        },
        patienceMs: CALENDAR_PATIENCE_MS,
      })
      .catch(error => {
        isUsable &&= !wasPassedOver(error);
        return !isUsable || error.code === 'badReply'
          ? null
          : unlessEmpty(error, {Mask: 0});
      });
  };

  const inTurn = pLimit(1);
  return async search => {
    const asking = inTurn(() => (isUsable ? ask(search) : null));
    return readDays(search.month, await unlessAborted(asking, search.signal));
  };
};

const badList = got =>
  new RecorderError('badReply', `The list of files has ${got}.`, {
    asked: 'OPFileQuery',
    got,
  });

const searchPage = async (session, {channel, signal}, begin, end) => {
  const reply = await session
    .request({
      id: MESSAGE.files,
      name: 'OPFileQuery',
      value: {
        BeginTime: begin,
        EndTime: end,
        Channel: channel - 1,
        DriverTypeMask: '0x0000FFFF',
        Event: '*',
        StreamType: '0x00000000',
        Type: 'h264',
      },
      closesIfPassedOver: true,
      signal,
    })
    .catch(error => unlessEmpty(error, {}));
  // An empty list can come as one entry with no name.
  const entries = [reply.OPFileQuery].flat().filter(entry => entry?.FileName);
  if (!entries.every(entry => parseLocalTime(entry.BeginTime))) {
    throw badList('a time that cannot be read');
  }
  return {
    entries,
    isFull: entries.length >= PAGE_SIZE,
    isPartial: reply.Ret === SEARCH_PARTIAL && entries.length > 0,
  };
};

export const searchSegments = async (session, zone, search) => {
  const {startMs, endMs, onPage} = search;
  const [first, end] = localWindow(zone, startMs - LONGEST_FILE_MS, endMs).map(
    spacedLocalTime,
  );
  const files = new Map();
  const begins = new Set();
  // There is no cursor: the next page starts at the last file of this one.
  let begin = first;
  while (begin) {
    begins.add(begin);
    const {entries, isFull, isPartial} = await searchPage(
      session,
      search,
      begin,
      end,
    );
    entries.forEach(entry => files.set(entry.FileName, entry));
    const next = entries[entries.length - 1]?.BeginTime;
    if (files.size > MOST_FILES || (isFull && begins.has(next))) {
      throw badList('pages that do not end');
    }
    begin = (isFull || isPartial) && !begins.has(next) ? next : null;
    if (begin) {
      onPage?.(readSegments(zone, entries));
    }
  }
  return readSegments(zone, [...files.values()]).filter(
    segment => segment.endMs > startMs && segment.startMs < endMs,
  );
};
