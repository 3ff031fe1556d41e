// A recorder's time zone as plain data, and its local time. Recorders describe
// zones by rule and not by name, and Hermes has no zone database.
//
// zone = {offsetMinutes, summer: null | {offsetMinutes, start, end}}, east of UTC.
// start, end = {month, week (5 is the last), weekday (0 is Sunday), minutes},
// or {month, day, minutes}, in the local time in force just before the change.

const MINUTE_MS = 60000;

export const fixedZone = offsetMinutes => ({offsetMinutes, summer: null});

const dayOfChange = (year, {month, week, weekday}) => {
  const firstWeekday = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const day = 1 + ((weekday - firstWeekday + 7) % 7) + (week - 1) * 7;
  return day > daysInMonth ? day - 7 : day;
};

const changeMs = (year, rule, offsetBefore) =>
  Date.UTC(year, rule.month - 1, rule.day ?? dayOfChange(year, rule)) +
  (rule.minutes - offsetBefore) * MINUTE_MS;

const isSummer = ({offsetMinutes, summer}, ms) => {
  if (!summer) {
    return false;
  }
  const year = new Date(ms + offsetMinutes * MINUTE_MS).getUTCFullYear();
  const start = changeMs(year, summer.start, offsetMinutes);
  const end = changeMs(year, summer.end, summer.offsetMinutes);
  return start < end ? ms >= start && ms < end : ms >= start || ms < end;
};

export const offsetMinutesAt = (zone, ms) =>
  (isSummer(zone, ms) ? zone.summer : zone).offsetMinutes;

const localDate = (zone, ms) =>
  new Date(ms + offsetMinutesAt(zone, ms) * MINUTE_MS);

export const toLocalTime = (zone, ms) => {
  const date = localDate(zone, ms);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
};

/**
 * A time that occurs twice is its first occurrence, or its second if the first
 * is before `notBeforeMs`. A skipped time moves forward by the change.
 */
export const fromLocalTime = (zone, localTime, notBeforeMs = -Infinity) => {
  const {year, month, day, hour = 0, minute = 0, second = 0} = localTime;
  const digitsMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const standardMs = digitsMs - zone.offsetMinutes * MINUTE_MS;
  const summerMs = digitsMs - (zone.summer ?? zone).offsetMinutes * MINUTE_MS;
  if (!isSummer(zone, summerMs)) {
    return standardMs;
  }
  const wantsSecond = summerMs < notBeforeMs && standardMs >= notBeforeMs;
  return wantsSecond && !isSummer(zone, standardMs) ? standardMs : summerMs;
};

const LOCAL_TIME_TEXT =
  /^(\d{4})\D(\d\d?)\D(\d\d?)(?:\D(\d\d?)\D(\d\d?)(?:\D(\d\d?))?)?/;
const COMPACT_LOCAL_TIME_TEXT = /^(\d{4})(\d\d)(\d\d)T?(\d\d)(\d\d)(\d\d)/;

/** The digits of `2026-3-1 0:30:00`, `20260301T003000Z` and the like, or null. Any suffix is ignored. */
export const parseLocalTime = text => {
  const trimmed = String(text).trim();
  const match =
    LOCAL_TIME_TEXT.exec(trimmed) ?? COMPACT_LOCAL_TIME_TEXT.exec(trimmed);
  if (!match) {
    return null;
  }
  return {
    year: Number(match[1]),
    month: Number(match[2]),
    day: Number(match[3]),
    hour: Number(match[4] ?? 0),
    minute: Number(match[5] ?? 0),
    second: Number(match[6] ?? 0),
  };
};

/** `2026-03-01T00:30:00`, from which drivers make their own spellings. */
export const formatLocalTime = (zone, ms) =>
  localDate(zone, ms).toISOString().slice(0, 19);

export const dateAt = (zone, ms) => formatLocalTime(zone, ms).slice(0, 10);

export const formatOffset = offsetMinutes =>
  (offsetMinutes < 0 ? '-' : '+') +
  new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);

export const formatIso = (zone, ms) =>
  formatLocalTime(zone, ms) + formatOffset(offsetMinutesAt(zone, ms));

/** `date` is `YYYY-MM-DD`. The end is the next midnight, 23 to 25 hours on. */
export const dayBounds = (zone, date) => {
  const {year, month, day} = parseLocalTime(date);
  return {
    startMs: fromLocalTime(zone, {year, month, day}),
    endMs: fromLocalTime(zone, {year, month, day: day + 1}),
  };
};

export const monthBounds = (zone, yearMonth) => {
  const {year, month} = parseLocalTime(`${yearMonth}-01`);
  return {
    startMs: fromLocalTime(zone, {year, month, day: 1}),
    endMs: fromLocalTime(zone, {year, month: month + 1, day: 1}),
  };
};

const NAME = '(?:<[^>]*>|[A-Za-z]+)';
const CLOCK = '[+-]?\\d+(?::\\d+){0,2}';
const RULE = `M(\\d+)\\.(\\d)\\.(\\d)(?:/(${CLOCK}))?`;
const POSIX_ZONE = new RegExp(
  `^${NAME}(${CLOCK})(?:${NAME}(${CLOCK})?,${RULE},${RULE})?`,
);

const clockMinutes = text => {
  const [hours, minutes = 0] = text.split(':').map(Number);
  return (Math.abs(hours) * 60 + minutes) * (text.startsWith('-') ? -1 : 1);
};

const changeRule = ([month, week, weekday, time = '2']) => ({
  month: Number(month),
  week: Number(week),
  weekday: Number(weekday),
  minutes: clockMinutes(time),
});

/** `EST5EDT,M3.2.0,M11.1.0` and the like, or null. POSIX counts west of UTC. */
export const parsePosixZone = text => {
  const match = POSIX_ZONE.exec(String(text).trim());
  if (!match) {
    return null;
  }
  const offsetMinutes = 0 - clockMinutes(match[1]);
  if (!match[3]) {
    return fixedZone(offsetMinutes);
  }
  // Some makers write the size of the shift where POSIX has the summer offset.
  const stated = match[2] ? 0 - clockMinutes(match[2]) : NaN;
  const isOffset = [30, 60, 120].includes(stated - offsetMinutes);
  const isShift = [-30, -60, -120].includes(stated);
  return {
    offsetMinutes,
    summer: {
      offsetMinutes: isOffset
        ? stated
        : offsetMinutes + (isShift ? -stated : 60),
      start: changeRule(match.slice(3, 7)),
      end: changeRule(match.slice(7, 11)),
    },
  };
};
