// A device's clock. Searches, replay and tokens all speak its UTC, which some
// cameras misstate: they give their local time, or count summer time in it.
import {textOf} from '../../net/xml.js';
import {measureClock} from '../../core/recorderClock.js';
import {
  fixedZone,
  fromLocalTime,
  offsetMinutesAt,
  parsePosixZone,
} from '../../core/zone.js';
import {isTrue} from '../shared/keyValues.js';

const UTC = fixedZone(0);
const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

const isNear = (a, b) => Math.abs(a - b) < 10 * MINUTE_MS;

const readDateTime = dateTime => {
  const {Date: date, Time: time} = dateTime ?? {};
  const [year, month, day, hour, minute, second] = [
    date?.Year,
    date?.Month,
    date?.Day,
    time?.Hour,
    time?.Minute,
    time?.Second,
  ].map(Number);
  const parts = {year, month, day, hour, minute, second};
  return year >= 1970 && year < 3000 && fromLocalTime(UTC, parts) >= 0
    ? parts
    : null;
};

/** The clock, if `utcMs` is its UTC. A device that names no zone keeps UTC. */
const clockAt = (utcMs, {rule, localTime, summerFlag}, nowMs) => {
  const skewMs = utcMs - nowMs;
  if (localTime) {
    return {...measureClock({localTime, zone: rule, utcMs, nowMs}), skewMs};
  }
  const zone = rule ?? UTC;
  // False may mean "not now" or "never"; only in summer can the two be told apart.
  const summerIsOff =
    summerFlag === 'false' &&
    offsetMinutesAt(zone, utcMs) !== zone.offsetMinutes;
  return {zone: summerIsOff ? fixedZone(zone.offsetMinutes) : zone, skewMs};
};

/** The UTC that a device means, where what it states shows one of the known mistakes. */
const correctUtc = (utc, {rule, localTime, summerFlag}, nowMs) => {
  const utcMs = fromLocalTime(UTC, utc);
  if (!rule || isNear(utcMs, nowMs)) {
    return null;
  }
  const isAheadBy = minutes =>
    isNear(fromLocalTime(UTC, localTime), utcMs + minutes * MINUTE_MS);
  const ifLocalMs = fromLocalTime(rule, utc, nowMs - HOUR_MS / 2);
  const agrees = isNear(ifLocalMs, nowMs);
  if (ifLocalMs !== utcMs && (localTime ? isAheadBy(0) : agrees)) {
    return {utcMs: ifLocalMs, isLikely: agrees && Boolean(localTime)};
  }
  const isSummer = rule.summer
    ? offsetMinutesAt(rule, nowMs) !== rule.offsetMinutes
    : isTrue(summerFlag);
  const countsSummer =
    isSummer &&
    isNear(utcMs - HOUR_MS, nowMs) &&
    (!localTime || isAheadBy(rule.offsetMinutes));
  return countsSummer ? {utcMs: utcMs - HOUR_MS, isLikely: false} : null;
};

/** `{stated, corrected?, isCorrectionLikely?}`, or null if the reply holds no time. */
export const readClocks = ({SystemDateAndTime: stated}, nowMs) => {
  const given = {
    rule: parsePosixZone(textOf(stated?.TimeZone?.TZ)),
    localTime: readDateTime(stated?.LocalDateTime),
    summerFlag: stated?.DaylightSavings,
  };
  const utc = readDateTime(stated?.UTCDateTime);
  if (!utc) {
    const {localTime, rule: zone} = given;
    return localTime && {stated: measureClock({localTime, zone, nowMs})};
  }
  const correction = correctUtc(utc, given, nowMs);
  return {
    stated: clockAt(fromLocalTime(UTC, utc), given, nowMs),
    ...(correction && {
      corrected: clockAt(correction.utcMs, given, nowMs),
      isCorrectionLikely: correction.isLikely,
    }),
  };
};

export const createDeviceClock = ({timers, memory}) => {
  let clocks = null;
  let headerSkewMs = 0;

  const isCorrected = () => memory.correctsUtc ?? clocks.isCorrectionLikely;
  const current = () =>
    clocks && ((isCorrected() && clocks.corrected) || clocks.stated);
  const skewMs = () => current()?.skewMs ?? headerSkewMs;

  return {
    /** `{zone, skewMs}`, or null while unknown. */
    current,
    skewMs,
    nowMs: () => timers.now() + skewMs(),
    isInDoubt: () => Boolean(clocks?.corrected),
    /** The choice outlives the driver, since a wrong one costs a failed login. */
    takeOtherReading() {
      memory.correctsUtc = !isCorrected();
    },
    /** Takes in any HTTP reply to the clock call. Its header dates tokens where its body cannot. */
    follow({soap, headers}) {
      const nowMs = timers.now();
      clocks = readClocks(soap?.response ?? {}, nowMs) ?? clocks;
      headerSkewMs = Date.parse(headers.date) - nowMs || 0;
    },
  };
};
