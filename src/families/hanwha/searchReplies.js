// Reads what Hanwha's SUNAPI says of recordings into plain data.
import {RecorderError} from '../../core/RecorderError.js';
import {fixedZone, fromLocalTime, parseLocalTime} from '../../core/zone.js';
import {markedDates} from '../shared/calendar.js';
import {readRows} from '../shared/keyValues.js';
import {expectTimes, placeLocalSpans} from '../shared/localSpans.js';

const UTC = fixedZone(0);

export const readDays = (values, channel, month) => {
  const marks = values.get(`Channel.${channel - 1}.Result`);
  if (marks === undefined) {
    throw new RecorderError('unsupported', 'The calendar lacks this channel.');
  }
  return markedDates(month, day => marks[day - 1] === '1');
};

export const readOverlapIds = values =>
  (values.get('OverlappedIDList')?.match(/-?\d+/g) ?? [])
    .map(Number)
    .sort((a, b) => a - b);

/** The zone that a time's suffix fixes, or null for a bare local time. */
const zoneBySuffix = (zone, text) => {
  if (text.endsWith('Z')) {
    return UTC;
  }
  return text.endsWith('DST') && zone.summer
    ? fixedZone(zone.summer.offsetMinutes)
    : null;
};

export const readSegments = (values, zone) => {
  const items = readRows(values, /^Channel\.\d+\.Result\.(\d+)\.(.+)/).map(
    ([, fields]) => ({
      texts: [fields.get('StartTime') ?? '', fields.get('EndTime') ?? ''],
      kind: /Normal|Manual|Continuous/.test(fields.get('Type') ?? 'Normal')
        ? 'normal'
        : 'event',
    }),
  );
  const spans = expectTimes(
    items.map(({texts: [start, end], kind}) => ({
      start: parseLocalTime(start),
      end: parseLocalTime(end),
      kind,
    })),
  );
  const hasSuffixes = items.some(({texts}) =>
    texts.some(text => zoneBySuffix(zone, text)),
  );
  if (!hasSuffixes) {
    return placeLocalSpans(zone, spans);
  }
  // Where summer time is marked, an unmarked time in the repeated hour is the second.
  const instant = text => {
    const localTime = parseLocalTime(text);
    const own = zoneBySuffix(zone, text) ?? zone;
    return localTime
      ? fromLocalTime(own, localTime, fromLocalTime(own, localTime) + 1)
      : NaN;
  };
  return items
    .map(({texts: [start, end], kind}) => ({
      startMs: instant(start),
      endMs: instant(end),
      kind,
    }))
    .filter(({startMs, endMs}) => endMs > startMs);
};
