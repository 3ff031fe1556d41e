// A Dahua's clock. It tells its local time alone, and its zone setting is often left as shipped.
import {measureClock, unreadableClock} from '../../core/recorderClock.js';
import {fixedZone, offsetMinutesAt, parseLocalTime} from '../../core/zone.js';
import {isTrue} from '../shared/keyValues.js';

const SUMMER_SHIFT_MINUTES = 60;
const HOUR_MS = 3600000;
const WELL_SET_MS = 2 * 60000;
// Beyond this, the clock was set by hand for another zone than the setting's.
const MOST_DRIFT_MS = 45 * 60000;
// Hours east of UTC, by `NTP.TimeZone`.
const ZONE_HOURS = [
  0, 1, 2, 3, 3.5, 4, 4.5, 5, 5.5, 5.75, 6, 6.5, 7, 8, 9, 9.5, 10, 11, 12, 13,
  -1, -2, -3, -3.5, -4, -5, -6, -7, -8, -9, -10, -11, -12,
];

/** `Week` is 1 to 4, or -1 for the last; with 0, `Day` is a date and not a weekday. */
const readChange = (locales, name) => {
  const field = key => Number(locales.get(`table.Locales.${name}.${key}`) ?? 0);
  const [month, week, day] = ['Month', 'Week', 'Day'].map(field);
  const minutes = field('Hour') * 60 + field('Minute');
  return week === 0
    ? {month, day, minutes}
    : {month, week: week < 0 ? 5 : week, weekday: day % 7, minutes};
};

const readZone = (locales, offsetMinutes) => {
  const start = readChange(locales, 'DSTStart');
  const end = readChange(locales, 'DSTEnd');
  const summer = {
    offsetMinutes: offsetMinutes + SUMMER_SHIFT_MINUTES,
    start,
    end,
  };
  return isTrue(locales.get('table.Locales.DSTEnable')) &&
    start.month &&
    end.month
    ? {offsetMinutes, summer}
    : fixedZone(offsetMinutes);
};

/** Whether the clock is too far off to measure its zone by, yet near enough for the setting to explain it. */
export const hasDrifted = ({zone, skewMs}) =>
  !ZONE_HOURS.includes(zone.offsetMinutes / 60) ||
  (Math.abs(skewMs) > WELL_SET_MS && Math.abs(skewMs) < HOUR_MS);

/** `time` is the reply that came at `nowMs`; `locales` and `ntp` are those tables. */
export const readClock = ({time, nowMs, locales, ntp}) => {
  const localTime = parseLocalTime(time.get('result'));
  if (!localTime) {
    throw unreadableClock();
  }
  const clockAt = offsetMinutes =>
    measureClock({localTime, nowMs, zone: readZone(locales, offsetMinutes)});

  const setHours = ZONE_HOURS[Number(ntp?.get('table.NTP.TimeZone'))];
  const bySetting = setHours !== undefined && clockAt(setHours * 60);
  if (bySetting && Math.abs(bySetting.skewMs) < MOST_DRIFT_MS) {
    return bySetting;
  }
  const measured = measureClock({localTime, nowMs});
  const present = measured.zone.offsetMinutes;
  return (
    [present, present - SUMMER_SHIFT_MINUTES]
      .map(clockAt)
      .find(
        ({zone}) => offsetMinutesAt(zone, nowMs + measured.skewMs) === present,
      ) ?? measured
  );
};
