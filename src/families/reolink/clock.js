// A Reolink device's clock. Both protocols give the same parts under other names.
import {measureClock} from '../../core/recorderClock.js';
import {fixedZone} from '../../core/zone.js';

const readZone = (secondsWest, {isOn, hours, start, end}) => {
  const offsetMinutes = 0 - secondsWest / 60;
  if (!isOn) {
    return fixedZone(offsetMinutes);
  }
  const summer = {offsetMinutes: offsetMinutes + hours * 60, start, end};
  return [hours, ...[start, end].flatMap(Object.values)].every(Number.isFinite)
    ? {offsetMinutes, summer}
    : null;
};

/**
 * Null without a `localTime`. `secondsWest` leaves summer time out, so without
 * `summer`, which is `{isOn, hours, start, end}`, the offset is measured.
 */
export const readClock = ({localTime, secondsWest, summer, nowMs}) => {
  const isStated = summer && Number.isFinite(secondsWest);
  const zone = isStated ? readZone(secondsWest, summer) : null;
  return localTime && measureClock({localTime, zone, nowMs});
};
