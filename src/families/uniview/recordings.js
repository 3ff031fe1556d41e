// Days with recordings, and the recordings of a time range.
import {isDeclined} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {askTwice} from '../shared/askTwice.js';
import {markedDates} from '../shared/calendar.js';
import {createFallback} from '../shared/fallback.js';
import {overlayEvents} from '../shared/overlayEvents.js';
import {listOf, unreadable} from './replies.js';

const MOTION_BIT = 4;

export const streamsOf = channel => `Channels/${channel}/Media/Video/Streams`;

/** Whole UTC seconds that cover a range. */
export const rangeQuery = (startMs, endMs) =>
  `Begin=${Math.floor(startMs / 1000)}&End=${Math.ceil(endMs / 1000)}`;

/** Null if the data holds no calendar. */
export const readDays = (month, {DailyStatus, DailyStatuses = DailyStatus}) =>
  Array.isArray(DailyStatuses)
    ? markedDates(month, day => Boolean(DailyStatuses[day - 1]))
    : null;

export const readSegments = ({RecordInfos}) =>
  listOf(RecordInfos).map(({Begin, End, RecordType}) => {
    if (!Number.isInteger(Begin) || !Number.isInteger(End)) {
      throw unreadable('Records', 'a recording without its times');
    }
    const isEvent = Number.isInteger(RecordType) && RecordType & MOTION_BIT;
    return {
      startMs: Begin * 1000,
      endMs: End * 1000,
      kind: isEvent ? 'event' : 'normal',
    };
  });

/** `findEvents(search)` is for recorders that list no kinds. */
export const createRecordings = (api, findEvents) => {
  // Firmware has one of the two.
  const withCalendar = createFallback(['0/Records', 'Records'], isDeclined);
  let listsKinds = false;

  const days = ({channel, month, signal}) =>
    withCalendar(async path => {
      const [year, number] = month.split('-').map(Number);
      const name = `${streamsOf(channel)}/${path}/DailyDistribution?Year=${year}&Month=${number}`;
      const dates = readDays(
        month,
        await askTwice(() => api.get(name, signal)),
      );
      if (!dates) {
        throw new RecorderError('unsupported', 'The recorder has no calendar');
      }
      return dates;
    });

  const segments = async search => {
    const {channel, startMs, endMs, signal, onPage} = search;
    const listed = readSegments(
      await api.get(
        `${streamsOf(channel)}/0/Records?${rangeQuery(startMs, endMs)}`,
        signal,
      ),
    );
    listsKinds ||= listed.some(({kind}) => kind === 'event');
    if (listsKinds || listed.length === 0) {
      return listed;
    }
    onPage?.(listed);
    return overlayEvents(listed, await findEvents(search));
  };

  return {days, segments};
};
