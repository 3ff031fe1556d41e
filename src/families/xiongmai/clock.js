// A Xiongmai device's zone and clock, from its time, time zone and location settings.
import {measureClock} from '../../core/recorderClock.js';
import {fixedZone, offsetMinutesAt, parseLocalTime} from '../../core/zone.js';

const SUMMER_SHIFT_MINUTES = 60;
const LAST_WEEK = 5;
const UNDER_HALF_SHIFT_MS = 29 * 60000;

/**
 * `Week` 0 makes `Day` a date. A Sunday entered for this year stands for that
 * week's Sunday, which keeps last year's footage right too.
 */
const readDay = ({Year, Month, Week, Day}, thisYear) => {
  if (Week) {
    return {week: Week < 0 ? LAST_WEEK : Week, weekday: Day % 7};
  }
  const dateIn = days => new Date(Date.UTC(Year, Month - 1, Day + days));
  if (!(Year >= thisYear) || dateIn(0).getUTCDay() !== 0) {
    return {day: Day};
  }
  const isLast = dateIn(7).getUTCMonth() !== Month - 1;
  return {week: isLast ? LAST_WEEK : Math.ceil(Day / 7), weekday: 0};
};

const readChange = (change, thisYear) => ({
  month: change.Month,
  ...readDay(change, thisYear),
  minutes: (change.Hour ?? 0) * 60 + (change.Minute ?? 0),
});

const isChange = change =>
  change?.Month >= 1 && change.Month <= 12 && Number.isInteger(change.Day);

export const readZone = (offsetMinutes, location, thisYear) =>
  location?.DSTRule === 'On' &&
  isChange(location.DSTStart) &&
  isChange(location.DSTEnd)
    ? {
        offsetMinutes,
        summer: {
          offsetMinutes: offsetMinutes + SUMMER_SHIFT_MINUTES,
          start: readChange(location.DSTStart, thisYear),
          end: readChange(location.DSTEnd, thisYear),
        },
      }
    : fixedZone(offsetMinutes);

export const readClock = ({time, timeZone, location, nowMs}) => {
  const localTime = parseLocalTime(time);
  if (!localTime?.year) {
    return null;
  }
  const isStated = Number.isFinite(timeZone?.timeMin);
  const offsetMinutes = isStated
    ? 0 - timeZone.timeMin
    : measureClock({localTime, nowMs}).zone.offsetMinutes;
  // The offset may or may not include summer time: the clock tells which.
  const [asWinter, asSummer] = [0, SUMMER_SHIFT_MINUTES].map(shift =>
    measureClock({
      localTime,
      zone: readZone(offsetMinutes - shift, location, localTime.year),
      nowMs,
    }),
  );
  const includesSummer =
    offsetMinutesAt(asSummer.zone, nowMs) === offsetMinutes &&
    Math.abs(asSummer.skewMs) < UNDER_HALF_SHIFT_MS;
  return includesSummer ? asSummer : asWinter;
};
