// Searches a Hikvision disk, in whichever of the two meanings its `Z` has.
import {v4 as uuid} from 'uuid';
import {fixedZone, offsetMinutesAt} from '../../core/zone.js';
import {orElse} from '../shared/facts.js';
import {createFallback} from '../shared/fallback.js';
import {onceEach} from '../shared/onceEach.js';
import {placeLocalSpans, localWindow} from '../shared/localSpans.js';
import {createRepeatCheck, listWhole} from '../shared/paging.js';
import {readDays, readSearchPage} from './searchReplies.js';

const UTC = fixedZone(0);
const PAGE_SIZES = [100, 40, 16];
// A recorder counts no further in one search.
const MOST_MATCHES = 4000;
// One camera whose search fails must not fail the others'.
const MOST_WITNESSES = 3;
const JUST_NOW_MS = 3 * 60000;

export const streamId = (channel, stream) =>
  channel * 100 + (stream === 'sub' ? 2 : 1);

// `searchResultPostion` is the maker's spelling.
const searchBody = ({
  id,
  stream,
  window: [start, end],
  pageSize,
  position = 0,
}) =>
  `<CMSearchDescription><searchID>${id}</searchID>` +
  `<trackList><trackID>${stream}</trackID></trackList>` +
  `<timeSpanList><timeSpan><startTime>${start}Z</startTime><endTime>${end}Z</endTime></timeSpan></timeSpanList>` +
  `<maxResults>${pageSize}</maxResults><searchResultPostion>${position}</searchResultPostion>` +
  '<metadataList><metadataDescriptor>//recordType.meta.std-cgi.com</metadataDescriptor></metadataList>' +
  '</CMSearchDescription>';

export const createRecordings = ({timers}, {isapi, device}) => {
  const withPageSize = createFallback(PAGE_SIZES);

  const searchPage = (search, signal) =>
    withPageSize(async pageSize =>
      readSearchPage(
        await isapi('ContentMgmt/search', {
          method: 'POST',
          body: searchBody({...search, pageSize}),
          signal,
        }),
      ),
    );

  /**
   * Recorders stick a `Z` on their local time and cameras mean UTC, but no flag
   * says so. A device that is recording shows which: its footage ends now.
   */
  const zoneOfZ = onceEach(async () => {
    const {zone, skewMs} = await device.clock();
    const nowMs = timers.now() + skewMs;
    const offsetMs = offsetMinutesAt(zone, nowMs) * 60000;
    const usual = device.isRecorder() ? zone : UTC;
    const witnesses = device
      .channels()
      .filter(({hasSignal}) => hasSignal !== false)
      .slice(0, MOST_WITNESSES);
    if (offsetMs === 0 || witnesses.length === 0) {
      return usual;
    }
    // Everything from the earlier reading of "now" to the later one.
    const [earlier, later] = offsetMs > 0 ? [UTC, zone] : [zone, UTC];
    const window = localWindow(
      earlier,
      nowMs - JUST_NOW_MS,
      nowMs + Math.abs(offsetMs) + JUST_NOW_MS,
    );
    const {
      matches = [],
      hasMore,
      hasOffsets,
    } = await createFallback(witnesses)(({number}) =>
      searchPage({id: uuid(), stream: streamId(number), window}),
    ).catch(orElse({}));
    if (hasOffsets) {
      return usual;
    }
    const spans = placeLocalSpans(earlier, matches);
    if (hasMore || spans.some(({endMs}) => endMs > nowMs + 4 * JUST_NOW_MS)) {
      return later;
    }
    // An event that ended just one offset ago would look the same, so only
    // continuous footage counts.
    const endsNow = ({kind, endMs}) =>
      kind === 'normal' && Math.abs(endMs - nowMs) < JUST_NOW_MS;
    return spans.some(endsNow) ? earlier : usual;
  });

  const list = async ({channel, stream, signal, onPage}, {startMs, endMs}) => {
    const {zone} = await device.clock();
    const zoneInUse = await zoneOfZ();
    const window = localWindow(zoneInUse, startMs, endMs);
    const search = {id: uuid(), stream: streamId(channel, stream), window};
    const isRepeat = createRepeatCheck();
    const found = [];
    let zoneOfTimes = zoneInUse;
    const ending = rest => ({files: placeLocalSpans(zoneOfTimes, found), rest});
    for (;;) {
      const {matches, hasMore, hasOffsets} = await searchPage(
        {...search, position: found.length},
        signal,
      );
      // ISAPI 1.0 ignores the position, and sends its first page again.
      if (isRepeat(matches) || (hasMore && matches.length === 0)) {
        return ending('some');
      }
      zoneOfTimes = hasOffsets ? zone : zoneOfTimes;
      found.push(...matches);
      if (!hasMore) {
        return ending(found.length >= MOST_MATCHES ? 'unknown' : 'none');
      }
      onPage?.(placeLocalSpans(zoneOfTimes, matches));
    }
  };

  const segments = search => listWhole(search, range => list(search, range));

  const days = async ({channel, month, signal}) => {
    const [year, monthOfYear] = month.split('-');
    const body = `<trackDailyParam><year>${year}</year><monthOfYear>${monthOfYear}</monthOfYear></trackDailyParam>`;
    const path = `ContentMgmt/record/tracks/${streamId(channel)}/dailyDistribution`;
    return readDays(await isapi(path, {method: 'POST', body, signal}), month);
  };

  return {zoneOfZ, segments, days};
};
