// Days with recordings, and the files of a time range.
import {RecorderError} from '../../core/RecorderError.js';
import {parseLocalTime} from '../../core/zone.js';
import {markedDates} from '../shared/calendar.js';
import {
  placeLocalSpans,
  spacedLocalTime,
  localWindow,
} from '../shared/localSpans.js';
import {MESSAGE} from './packets.js';
import {SEARCH_PARTIAL} from './results.js';

const PAGE_SIZE = 64;
const MOST_FILES = 50000;
// Some recorders list only the files that begin in the range.
const LONGEST_FILE_MS = 2 * 3600000;
const CALENDAR_TIMEOUT_MS = 5000;
const EVENT_NAME = /\[[MA]\]/;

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

export const searchDays = async (session, {channel, month, signal}) => {
  const localTime = parseLocalTime(`${month}-01`);
  const calendar = await session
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
      timeoutMs: CALENDAR_TIMEOUT_MS,
      isOptional: true,
      signal,
    })
    .catch(error =>
      error.code === 'badReply' ? null : unlessEmpty(error, {Mask: 0}),
    );
  return readDays(month, calendar);
};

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
      signal,
    })
    .catch(error => unlessEmpty(error, {}));
  const entries = Array.isArray(reply.OPFileQuery) ? reply.OPFileQuery : [];
  return {
    entries: entries.filter(
      entry => entry?.FileName && parseLocalTime(entry.BeginTime),
    ),
    isFull: entries.length >= PAGE_SIZE || reply.Ret === SEARCH_PARTIAL,
  };
};

export const searchSegments = async (session, zone, search) => {
  const {startMs, endMs, onPage} = search;
  const [first, end] = localWindow(zone, startMs - LONGEST_FILE_MS, endMs).map(
    spacedLocalTime,
  );
  const files = new Map();
  // There is no cursor: the next page starts at the last file of this one.
  let begin = first;
  while (begin) {
    const {entries, isFull} = await searchPage(session, search, begin, end);
    const knownCount = files.size;
    entries.forEach(entry => files.set(entry.FileName, entry));
    if (files.size > MOST_FILES) {
      throw new RecorderError('badReply', 'The list of files does not end.');
    }
    const hasMore = isFull && files.size > knownCount;
    if (hasMore) {
      onPage?.(readSegments(zone, entries));
    }
    begin = hasMore ? entries[entries.length - 1].BeginTime : null;
  }
  return readSegments(zone, [...files.values()]).filter(
    segment => segment.endMs > startMs && segment.startMs < endMs,
  );
};
