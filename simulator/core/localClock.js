// A recorder's local time, from an IANA zone name.
const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const pad = (number, width = 2) => String(number).padStart(width, '0');

export const utcParts = ms => {
  const date = new Date(ms);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
};

const fromUtcParts = ({
  year,
  month,
  day = 1,
  hour = 0,
  minute = 0,
  second = 0,
}) => Date.UTC(year, month - 1, day, hour, minute, second);

/** `2026-03-01T00:30:00Z` */
export const formatUtc = ms => `${new Date(ms).toISOString().slice(0, 19)}Z`;

/** Year to second with any separators or none, read as UTC. NaN if malformed. */
export const parseUtc = text => {
  const fields =
    /^(\d{4})\D?(\d\d?)\D?(\d\d?)\D?(\d\d?)\D?(\d\d?)\D?(\d\d?)(\.\d+)?/.exec(
      text,
    );
  if (!fields) {
    return NaN;
  }
  const [year, month, ...rest] = fields.slice(1, 7).map(Number);
  const fractionMs = Math.round(Number(fields[7] ?? 0) * 1000);
  return Date.UTC(year, month - 1, ...rest) + fractionMs;
};

/** The 32 bits in which Dahua's and Xiongmai's frames carry a time. */
export const packDate = ({year, month, day, hour, minute, second}) =>
  (((year - 2000) << 26) |
    (month << 22) |
    (day << 17) |
    (hour << 12) |
    (minute << 6) |
    second) >>>
  0;

const posixOffset = minutes => {
  const size = Math.abs(minutes);
  const rest = size % 60 ? `:${pad(size % 60)}` : '';
  return `${minutes > 0 ? '-' : ''}${Math.floor(size / 60)}${rest}`;
};

const posixChange = ({month, week, weekday, hour, minute}) =>
  `M${month}.${week}.${weekday}/${pad(hour)}:${pad(minute)}:00`;

export const createLocalClock = timeZone => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsets = new Map();

  /** Minutes east of UTC. */
  const offsetMinutes = ms => {
    const slot = Math.floor(ms / QUARTER_HOUR_MS);
    if (!offsets.has(slot)) {
      const [, sign, hours = 0, minutes = 0] =
        /GMT(?:([+-])(\d\d):(\d\d))?/.exec(formatter.format(ms));
      offsets.set(slot, (sign === '-' ? -1 : 1) * (hours * 60 + +minutes));
    }
    return offsets.get(slot);
  };
  const toLocalMs = ms => ms + offsetMinutes(ms) * MINUTE_MS;

  // A time that occurs twice means the first; a skipped one moves forward.
  const fromLocalMs = localMs => {
    if (Number.isNaN(localMs)) {
      return NaN;
    }
    const candidates = [-DAY_MS, DAY_MS].map(
      shift => localMs - offsetMinutes(localMs + shift) * MINUTE_MS,
    );
    return candidates.find(ms => toLocalMs(ms) === localMs) ?? candidates[0];
  };

  const changeAfter = startMs => {
    const before = offsetMinutes(startMs);
    let ms = startMs;
    for (const step of [7 * DAY_MS, DAY_MS, HOUR_MS, QUARTER_HOUR_MS]) {
      while (offsetMinutes(ms + step) === before) {
        ms += step;
      }
    }
    const localMs = ms + QUARTER_HOUR_MS + before * MINUTE_MS;
    const parts = utcParts(localMs);
    const isLastWeek = utcParts(localMs + 7 * DAY_MS).month !== parts.month;
    const week = isLastWeek ? 5 : Math.ceil(parts.day / 7);
    return {...parts, week, weekday: new Date(localMs).getUTCDay()};
  };

  /** `{standardMinutes, summer: null | {minutes, start, end}}` for that year. */
  const rule = ms => {
    const {year} = utcParts(ms);
    const [winterMs, summerMs] = [Date.UTC(year, 0), Date.UTC(year, 6)].sort(
      (a, b) => offsetMinutes(a) - offsetMinutes(b),
    );
    const standardMinutes = offsetMinutes(winterMs);
    const minutes = offsetMinutes(summerMs);
    const summer =
      minutes === standardMinutes
        ? null
        : {minutes, start: changeAfter(winterMs), end: changeAfter(summerMs)};
    return {standardMinutes, summer};
  };

  return {
    offsetMinutes,
    rule,
    parts: ms => utcParts(toLocalMs(ms)),
    fromParts: parts => fromLocalMs(fromUtcParts(parts)),
    /** `2026-03-01 00:30:00` */
    format: ms => formatUtc(toLocalMs(ms)).slice(0, 19).replace('T', ' '),
    parse: text => fromLocalMs(parseUtc(text)),
    dayNumber: ms => Math.floor(toLocalMs(ms) / DAY_MS),
    /** `STD5DST4,M3.2.0/02:00:00,M11.1.0/02:00:00` */
    posix(ms) {
      const {standardMinutes, summer} = rule(ms);
      const standard = `STD${posixOffset(standardMinutes)}`;
      return summer
        ? `${standard}DST${posixOffset(summer.minutes)},${posixChange(summer.start)},${posixChange(summer.end)}`
        : standard;
    },
  };
};
