// Searches a Hikvision disk, in whichever of the two meanings its `Z` has.
import {v4 as uuid} from 'uuid';
import {RecorderError} from '../../core/RecorderError.js';
import {fixedZone, offsetMinutesAt} from '../../core/zone.js';
import {onceEach} from '../shared/onceEach.js';
import {placeLocalSpans, localWindow} from '../shared/localSpans.js';
import {orElse} from '../shared/webApi.js';
import {readDays, readSearchPage} from './replies.js';

const UTC = fixedZone(0);
const PAGE_SIZE = 100;
const MAX_PAGES = 400;
const JUST_NOW_MS = 3 * 60000;

export const streamId = (channel, stream) =>
  channel * 100 + (stream === 'sub' ? 2 : 1);

// `searchResultPostion` is the maker's spelling.
const searchBody = ({id, track, window: [start, end], position}) =>
  `<CMSearchDescription><searchID>${id}</searchID>` +
  `<trackList><trackID>${track}</trackID></trackList>` +
  `<timeSpanList><timeSpan><startTime>${start}Z</startTime><endTime>${end}Z</endTime></timeSpan></timeSpanList>` +
  `<maxResults>${PAGE_SIZE}</maxResults><searchResultPostion>${position}</searchResultPostion>` +
  '<metadataList><metadataDescriptor>//recordType.meta.std-cgi.com</metadataDescriptor></metadataList>' +
  '</CMSearchDescription>';

export const createRecordings = (isapi, facts, now) => {
  const {zone, skewMs} = facts.clock;

  const searchPage = async (search, signal) =>
    readSearchPage(
      await isapi('ContentMgmt/search', {
        method: 'POST',
        body: searchBody(search),
        signal,
      }),
    );

  /**
   * Recorders stick a `Z` on their local time and cameras mean UTC, but no flag
   * says so. A device that is recording shows which: its footage ends now.
   */
  const findZoneOfZ = async () => {
    const nowMs = now() + skewMs;
    const offsetMs = offsetMinutesAt(zone, nowMs) * 60000;
    const usual = facts.isRecorder ? zone : UTC;
    const channel = facts.channels.find(({hasSignal}) => hasSignal);
    if (offsetMs === 0 || !channel) {
      return usual;
    }
    // Everything from the earlier reading of "now" to the later one.
    const [earlier, later] = offsetMs > 0 ? [UTC, zone] : [zone, UTC];
    const window = localWindow(
      earlier,
      nowMs - JUST_NOW_MS,
      nowMs + Math.abs(offsetMs) + JUST_NOW_MS,
    );
    const search = {
      id: uuid(),
      track: streamId(channel.number),
      window,
      position: 0,
    };
    const {matches = [], hasMore} = await searchPage(search).catch(orElse({}));
    const spans = placeLocalSpans(earlier, matches);
    if (hasMore || spans.some(({endMs}) => endMs > nowMs + 4 * JUST_NOW_MS)) {
      return later;
    }
    // An event that ended just one offset ago would look the same, so only
    // continuous footage counts.
    const endsNow = ({kind, endMs}) =>
      kind === 'normal' && Math.abs(endMs - nowMs) < JUST_NOW_MS;
    return spans.some(endsNow) ? earlier : usual;
  };

  const searchZone = onceEach(findZoneOfZ);

  const segments = async ({
    channel,
    stream,
    startMs,
    endMs,
    signal,
    onPage,
  }) => {
    const zoneInUse = await searchZone();
    const window = localWindow(zoneInUse, startMs, endMs);
    const search = {id: uuid(), track: streamId(channel, stream), window};
    const found = [];
    for (let page = 0; page < MAX_PAGES; page++) {
      const {matches, hasMore} = await searchPage(
        {...search, position: found.length},
        signal,
      );
      found.push(...matches);
      if (!hasMore || matches.length === 0) {
        return placeLocalSpans(zoneInUse, found);
      }
      onPage?.(placeLocalSpans(zoneInUse, matches));
    }
    throw new RecorderError('badReply', 'The search never ends.');
  };

  const days = async ({channel, month, signal}) => {
    const [year, monthOfYear] = month.split('-');
    const body = `<trackDailyParam><year>${year}</year><monthOfYear>${monthOfYear}</monthOfYear></trackDailyParam>`;
    const path = `ContentMgmt/record/tracks/${streamId(channel)}/dailyDistribution`;
    return readDays(await isapi(path, {method: 'POST', body, signal}), month);
  };

  return {searchZone, segments, days};
};
