// Days with recordings, and the files of a time range.
import {dateAt, monthBounds} from '../../../core/zone.js';
import {asList} from '../../../net/xml.js';
import {markedDates} from '../../shared/calendar.js';
import {placeLocalSpans} from '../../shared/localSpans.js';
import {kindOfFile} from '../fileNames.js';
import {localRange, overlapping, splitAtMidnight} from '../ranges.js';
import {readLocalTime} from './documents.js';
import {MESSAGE, REFUSED, failureOf, isSuccess, lacking} from './messages.js';
import {createEntryFilter, createSearchRunner} from './searches.js';
import {streamOf} from './transfer.js';

const FULL_PAGE = 40;
// A type that is left out hides its files. Newer firmware reads the longer list.
const RECORD_TYPES =
  'manual, sched, io, md, people, face, vehicle, dog_cat, visitor, other, package, crossline, intrusion, loitering, legacy, loss';
const NEWER_TYPES = `${RECORD_TYPES}, answer, nonmotorveh, IPCInputOutput`;
const NOT_TRIGGERS = ['manual', 'sched', 'none'];

export const readDays = (month, {DayRecords}) => {
  if (!DayRecords) {
    throw lacking(MESSAGE.days, 'calendar');
  }
  const days = asList(DayRecords.DayRecordList?.DayRecord)
    .flatMap(record => asList(record.dayTypeList?.dayType))
    .map(({index}) => Number(index) + 1);
  return markedDates(month, day => days.includes(day));
};

/** A continuous recording is no event for having one in it, where the device can say when that was. */
const kindOf = ({Id, recordType}, {isRecorder, isHub, listsEvents}) => {
  const types = String(recordType ?? '').match(/\w+/g) ?? [];
  if ((isRecorder && !isHub) || (listsEvents && types.includes('sched'))) {
    return 'normal';
  }
  return types.some(type => !NOT_TRIGGERS.includes(type))
    ? 'event'
    : kindOfFile(Id);
};

export const readFiles = ({device, clock}, entries) =>
  placeLocalSpans(
    clock.zone,
    entries.map(entry => {
      const [start, end] = [entry.startTime, entry.endTime].map(readLocalTime);
      if (!start || !end) {
        throw lacking(MESSAGE.nextFiles, 'readable time');
      }
      const file = {id: entry.Id || entry.name, name: entry.name};
      return {start, end, kind: kindOf(entry, device), file};
    }),
  );

export const entriesIn = ({FileInfoList}) =>
  asList(FileInfoList?.FileInfo).filter(({Id, name}) => Id || name);

const keyOf = ({Id, name, streamType}) => `${Id} ${name} ${streamType}`;

export const createRecordings = ({session, identity, cameraOf}) => {
  const runSearch = createSearchRunner(session);

  const days = async ({channel, month, signal}) => {
    await identity.whenSearchable(signal);
    const {zone} = identity.clock;
    const {id: channelId, uid} = cameraOf(channel);
    const DayRecords = {
      ...localRange(zone, monthBounds(zone, month)),
      DayRecordList: {DayRecord: {index: 0, channelId, uid}},
    };
    const request = {id: MESSAGE.days, body: {DayRecords}};
    return readDays(month, await session.call(request, signal));
  };

  /** Calls `onEntries` for each page. Gives the refusal, if one came where more could have. */
  const list = async ({camera, streamType, signal}, range, onEntries) => {
    const {id: channelId, uid} = camera;
    const request = (id, fields) => ({
      id,
      body: {
        FileInfoList: {FileInfo: {uid, searchAITrack: 1, channelId, ...fields}},
      },
    });
    const onlyFresh = createEntryFilter(MESSAGE.nextFiles, keyOf);
    let mayHaveMore = true;
    let refusal = null;
    const readPage = reply => {
      if (reply.status === REFUSED) {
        refusal = mayHaveMore ? failureOf(reply) : null;
        return false;
      }
      if (!isSuccess(reply)) {
        throw failureOf(reply);
      }
      const entries = entriesIn(reply.document());
      mayHaveMore = entries.length >= FULL_PAGE;
      onEntries(onlyFresh(entries));
      return entries.length > 0;
    };
    const search = {
      open: request(MESSAGE.openFileSearch, {
        logicChnBitmap: 255,
        streamType,
        recordType: RECORD_TYPES,
        fileRecordType: {i: NEWER_TYPES.split(', ')},
        ...range,
      }),
      handleIn: ({FileInfoList}) => asList(FileInfoList?.FileInfo)[0]?.handle,
      next: handle => request(MESSAGE.nextFiles, {handle}),
      close: handle => request(MESSAGE.closeFileSearch, {handle}),
      readPage,
    };
    await runSearch(search, signal);
    return refusal;
  };

  const segments = async search => {
    const {channel, stream = 'main', signal, onPage} = search;
    await identity.whenSearchable(signal);
    const {zone} = identity.clock;
    const camera = cameraOf(channel);
    const {streamType} = streamOf(camera, stream);
    const target = {camera, streamType, signal};
    const found = new Map();
    let last;

    // A search for the main stream can list the sub stream's files too.
    const filesOf = entries =>
      readFiles(
        identity,
        entries.filter(
          entry => (entry.streamType || streamType) === streamType,
        ),
      ).filter(overlapping(search));

    const onEntries = entries => {
      const fresh = entries.filter(entry => !found.has(keyOf(entry)));
      fresh.forEach(entry => found.set(keyOf(entry), entry));
      last = entries[entries.length - 1] ?? last;
      if (fresh.length > 0) {
        onPage?.(filesOf(fresh));
      }
    };

    // Some firmware ends a list with the status of a failure, so that end is checked:
    // by going on from the last file, or by the calendar if there was none.
    const listDay = async day => {
      let range = localRange(zone, day);
      for (let isFirst = true; ; isFirst = false) {
        const countBefore = found.size;
        last = null;
        const refusal = await list(target, range, onEntries);
        if (!refusal) {
          return;
        }
        if (!last && isFirst) {
          const date = dateAt(zone, day.startMs);
          const marked = await days({channel, month: date.slice(0, 7), signal});
          if (!marked.includes(date)) {
            return;
          }
        }
        if (found.size === countBefore) {
          throw refusal;
        }
        range = {...range, startTime: readLocalTime(last.startTime)};
      }
    };

    for (const day of splitAtMidnight(zone, search.startMs, search.endMs)) {
      await listDay(day);
    }
    return filesOf([...found.values()]);
  };

  return {days, segments};
};
