// Days with recordings, and the files of a time range.
import {dateAt, dayBounds, monthBounds, toLocalTime} from '../../core/zone.js';
import {markedDates} from '../shared/calendar.js';
import {placeLocalSpans} from '../shared/localSpans.js';
import {readLocalTime, valueOf, writeLocalTime} from './replies.js';

const SEARCH_TIMEOUT_MS = 20000;
// A recorder's hour-long file can begin a little before the hour.
const LONGEST_FILE_MS = 61 * 60000;
const CAMERA_NAME = /Rec[MS](\w\w)_.*_([\dA-F]{7,})_[\dA-F]+\.mp4$/i;
// Places in a name's flags, from the left: person, vehicle and animal.
const DETECTION_BITS = [17, 19, 20];

const listOf = value => (Array.isArray(value) ? value : []);

/** Only a camera's file names tell of events. Any other name counts as normal. */
export const kindOfFile = (name, isHub) => {
  const [, version, flags] = CAMERA_NAME.exec(name) ?? [];
  const motionBit = isHub && version === '02' ? 25 : 24;
  const isSet = bit => (parseInt(flags[bit >> 2], 16) >> (3 - (bit & 3))) & 1;
  return flags && [...DETECTION_BITS, motionBit].some(isSet)
    ? 'event'
    : 'normal';
};

export const readDays = (month, {SearchResult}) => {
  const [year, mon] = month.split('-').map(Number);
  const status = listOf(SearchResult?.Status).find(
    each => each?.year === year && each.mon === mon,
  );
  const marks = String(status?.table ?? '');
  return markedDates(month, day => marks[day - 1] === '1');
};

const compact = localTime =>
  localTime &&
  Object.values(localTime)
    .map(part => String(part).padStart(2, '0'))
    .join('');

export const readSegments = ({clock, isHub}, entries) => {
  const spans = new Map();
  for (const entry of entries) {
    const start = readLocalTime(entry?.StartTime);
    // UTC on most recorders and local on some, so it goes back as it came.
    const playbackTime = compact(readLocalTime(entry?.PlaybackTime) ?? start);
    const name = String(entry?.name || playbackTime);
    spans.set(`${name} ${compact(start)}`, {
      start,
      end: readLocalTime(entry?.EndTime),
      kind: kindOfFile(name, isHub),
      file: {name, playbackTime, startTime: compact(start)},
    });
  }
  return placeLocalSpans(clock.zone, [...spans.values()]);
};

const searchCommand = (
  zone,
  {channel, stream = 'main'},
  range,
  onlyStatus,
) => ({
  cmd: 'Search',
  param: {
    Search: {
      channel: channel - 1,
      onlyStatus,
      streamType: stream,
      StartTime: writeLocalTime(toLocalTime(zone, range.startMs)),
      EndTime: writeLocalTime(toLocalTime(zone, range.endMs - 1)),
    },
  },
});

export const searchDays = async (api, {clock: {zone}}, search) => {
  const {month, signal} = search;
  const command = searchCommand(zone, search, monthBounds(zone, month), 1);
  return readDays(
    month,
    await api.call(command, {signal, timeoutMs: SEARCH_TIMEOUT_MS}),
  );
};

const splitAtMidnight = (zone, startMs, endMs) => {
  const day = dayBounds(zone, dateAt(zone, startMs));
  // The repeated hour cannot be named, so a day that has one is asked for whole.
  const isLong = day.endMs - day.startMs > 24 * 3600000;
  return [
    isLong ? day : {startMs, endMs: Math.min(endMs, day.endMs)},
    ...(day.endMs < endMs ? splitAtMidnight(zone, day.endMs, endMs) : []),
  ];
};

/** There is no paging, and a large result times out, so each command covers a day at most. */
export const searchSegments = async (api, facts, search) => {
  const {zone} = facts.clock;
  const {startMs, endMs, signal} = search;
  const results = await api.batch(
    splitAtMidnight(zone, startMs - LONGEST_FILE_MS, endMs).map(range =>
      searchCommand(zone, search, range, 0),
    ),
    {signal, timeoutMs: SEARCH_TIMEOUT_MS},
  );
  const entries = results.flatMap(result =>
    listOf(valueOf(result).SearchResult?.File),
  );
  return readSegments(facts, entries).filter(
    segment => segment.endMs > startMs && segment.startMs < endMs,
  );
};
