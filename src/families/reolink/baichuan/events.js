// The periods inside a day's files in which something was detected.
import {isDeclined} from '../../../core/failures.js';
import {asList} from '../../../net/xml.js';
import {placeLocalSpans} from '../../shared/localSpans.js';
import {localRange, overlapping, splitAtMidnight} from '../ranges.js';
import {readLocalTime} from './documents.js';
import {MESSAGE, failureOf, isSuccess, lacking} from './messages.js';
import {createEntryFilter, createSearchRunner} from './searches.js';

const ALARM_TYPES =
  'md, pir, io, people, face, vehicle, dog_cat, visitor, other, package, cry, crossline, intrusion, intrude, loitering, legacy, loss, answer';

export const readEventPage = ({alarmVideoInfo: page}) => {
  if (!page) {
    throw lacking(MESSAGE.nextEvents, 'list of events');
  }
  const spans = asList(page.alarmVideoList?.alarmVideo).map(entry => ({
    start: readLocalTime(entry.startTime),
    end: readLocalTime(entry.endTime),
    trigger: entry.alarmType,
    // A hub also lists what it saw and did not record.
    isRecorded: entry.bHasRecFile !== '0' && entry.bDeleted !== '1',
  }));
  return {spans, hasMore: page.bFinished === '0' && spans.length > 0};
};

export const placeEvents = (zone, spans) =>
  placeLocalSpans(
    zone,
    spans
      .filter(({isRecorded}) => isRecorded)
      .map(({start, end}) => ({start, end, kind: 'event'})),
  );

export const createEventSearch = ({session, identity, cameraOf}) => {
  const runSearch = createSearchRunner(session);

  /** A longer range would silently give its first day alone. */
  const searchDay = async ({channel, signal}, day) => {
    const {id: channelId, uid, lens} = cameraOf(channel);
    const request = (id, fields) => ({
      id,
      channelId,
      body: {findAlarmVideo: {channelId, ...fields}},
    });
    const onlyFresh = createEntryFilter(MESSAGE.nextEvents, JSON.stringify);
    const found = [];
    const search = {
      open: request(MESSAGE.openEventSearch, {
        uid,
        logicChnBitmap: 255,
        streamType: lens * 2,
        notSearchVideo: 0,
        ...localRange(identity.clock.zone, day),
        alarmType: ALARM_TYPES,
      }),
      handleIn: ({findAlarmVideo}) => findAlarmVideo?.fileHandle,
      next: fileHandle => request(MESSAGE.nextEvents, {fileHandle}),
      close: fileHandle => request(MESSAGE.closeEventSearch, {fileHandle}),
      readPage: reply => {
        if (!isSuccess(reply)) {
          throw failureOf(reply);
        }
        const {spans, hasMore} = readEventPage(reply.document());
        found.push(...onlyFresh(spans));
        return hasMore;
      },
    };
    await runSearch(search, signal);
    return found;
  };

  return async search => {
    await identity.whenSearchable(search.signal);
    const {zone} = identity.clock;
    try {
      const days = await Promise.all(
        splitAtMidnight(zone, search.startMs, search.endMs).map(day =>
          searchDay(search, day),
        ),
      );
      return placeEvents(zone, days.flat()).filter(overlapping(search));
    } catch (error) {
      // Firmware that does not claim this search refuses it in various ways.
      const isLacking =
        identity.device.listsEvents === false && error.code === 'badReply';
      if (isDeclined(error) || isLacking) {
        return [];
      }
      throw error;
    }
  };
};
