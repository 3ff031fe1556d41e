// Days with recordings, and the files of a time range.
import {RecorderError} from '../../../core/RecorderError.js';
import {monthBounds} from '../../../core/zone.js';
import {markedDates} from '../../shared/calendar.js';
import {placeLocalSpans} from '../../shared/localSpans.js';
import {kindOfFile} from '../fileNames.js';
import {localRange, overlapping, splitAtMidnight} from '../ranges.js';
import {readLocalTime, valueOf, writeLocalTime} from './replies.js';

const SEARCH_TIMEOUT_MS = 20000;
// A recorder's hour-long file can begin a little before the hour.
const LONGEST_FILE_MS = 61 * 60000;

const unreadable = got =>
  new RecorderError('badReply', 'The search result cannot be read.', {
    asked: 'Search',
    got,
  });

/** An empty list is left out of a result, but the result itself never is. */
const listIn = ({SearchResult: result}, name) => {
  const list = result && typeof result === 'object' && (result[name] ?? []);
  if (!Array.isArray(list)) {
    throw unreadable(`no list in ${name}`);
  }
  return list;
};

export const readDays = (month, value) => {
  const [year, mon] = month.split('-').map(Number);
  const status = listIn(value, 'Status').find(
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

export const readSegments = (zone, entries) => {
  const spans = new Map();
  for (const entry of entries) {
    const start = readLocalTime(entry?.StartTime);
    const end = readLocalTime(entry?.EndTime);
    if (!start || !end) {
      throw unreadable('a file without its times');
    }
    // UTC on most recorders and local on some, so it goes back as it came.
    const playbackTime = compact(readLocalTime(entry?.PlaybackTime) ?? start);
    const name = String(entry?.name || playbackTime);
    spans.set(`${name} ${compact(start)}`, {
      start,
      end,
      kind: kindOfFile(name),
      file: {name, playbackTime, startTime: compact(start)},
    });
  }
  return placeLocalSpans(zone, [...spans.values()]);
};

export const createRecordings = ({api, identity, cameraOf}) => {
  const search = ({channel, stream = 'main', signal}, ranges, onlyStatus) => {
    const {id, lens} = cameraOf(channel);
    const commands = ranges.map(range => {
      const {startTime, endTime} = localRange(identity.clock.zone, range);
      const Search = {
        channel: id,
        iLogicChannel: lens || undefined,
        onlyStatus,
        streamType: stream,
        StartTime: writeLocalTime(startTime),
        EndTime: writeLocalTime(endTime),
      };
      return {cmd: 'Search', param: {Search}};
    });
    return api.batch(commands, {signal, timeoutMs: SEARCH_TIMEOUT_MS});
  };

  return {
    async days(request) {
      const {month} = request;
      const [result] = await search(
        request,
        [monthBounds(identity.clock.zone, month)],
        1,
      );
      return readDays(month, valueOf(result));
    },

    /** There is no paging, and a large result times out, so each command covers a day at most. */
    async segments(request) {
      const {zone} = identity.clock;
      const {startMs, endMs} = request;
      const ranges = splitAtMidnight(zone, startMs - LONGEST_FILE_MS, endMs);
      const results = await search(request, ranges, 0);
      const entries = results.flatMap(result =>
        listIn(valueOf(result), 'File'),
      );
      return readSegments(zone, entries).filter(overlapping(request));
    },
  };
};
