// A Uniview recorder's clock. Its instants are UTC, so the zone only labels them.
import {fixedZone} from '../../core/zone.js';

const ZONE_NAME = /^(?:GMT|UTC)(?:([+-])(\d\d?)(?::?(\d\d))?)?$/;
const USUAL_SHIFT_MINUTES = 60;

const isWithin = (value, low, high) =>
  Number.isInteger(value) && value >= low && value <= high;

const readChange = change => {
  const {
    Month: month,
    WeekNum: week,
    WeekDay: weekday,
    Hour: hour,
  } = change ?? {};
  const isValid =
    isWithin(month, 1, 12) &&
    isWithin(week, 1, 5) &&
    isWithin(weekday, 0, 7) &&
    isWithin(hour, 0, 23);
  return isValid && {month, week, weekday: weekday % 7, minutes: hour * 60};
};

const readSummer = (offsetMinutes, {BeginTime, EndTime, OffsetMinute}) => {
  const [start, end] = [BeginTime, EndTime].map(readChange);
  const shift = isWithin(OffsetMinute, 1, 120)
    ? OffsetMinute
    : USUAL_SHIFT_MINUTES;
  return start && end
    ? {offsetMinutes: offsetMinutes + shift, start, end}
    : null;
};

/** Whether the data of `System/Time/DST` says either that there is no summer time, or when. */
export const tellsSummer = rule =>
  (rule.Enable ?? rule.Enabled) === 0 || readSummer(0, rule) !== null;

/** From the data of `System/Time` and `System/Time/DST`; null if unreadable. */
export const readClock = ({DeviceTime, TimeZone}, rule, nowMs) => {
  const name = typeof TimeZone === 'string' && ZONE_NAME.exec(TimeZone.trim());
  if (!name || !isWithin(DeviceTime, 0, 2 ** 32)) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = name;
  const size = hours * 60 + Number(minutes);
  const zone = fixedZone(sign === '-' ? 0 - size : size);
  if (rule.Enable ?? rule.Enabled) {
    zone.summer = readSummer(zone.offsetMinutes, rule);
  }
  return {zone, skewMs: DeviceTime * 1000 - nowMs};
};
