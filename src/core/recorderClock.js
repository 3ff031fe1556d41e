// Works out a recorder's zone, and how far its clock is from the phone's.
import {RecorderError} from './RecorderError.js';
import {fixedZone, fromLocalTime} from './zone.js';

const MINUTE_MS = 60000;
const UTC = fixedZone(0);
const ZONE_MISMATCH_MS = 29 * MINUTE_MS;
const LARGEST_OFFSET_MINUTES = 14 * 60;

// A few minutes of drift are likelier than a rare zone, and most recorders are in
// the phone's own. The distance to each offset is multiplied by its rarity.
const PHONE_ZONE_RARITY = 0.25;
const OFFSETS = [
  [1, Array.from({length: 27}, (_, index) => index - 12)],
  [2, [3.5, 5.5, 9.5]],
  [4, [-9.5, -4.5, -3.5, -2.5, 4.5, 6.5, 10.5]],
  [12, [5.75, 8.75, 12.75, 13.75]],
].flatMap(([rarity, hours]) =>
  hours.map(each => ({minutes: each * 60, rarity})),
);

const guessOffset = (aheadMinutes, nowMs) => {
  const phone = {
    minutes: 0 - new Date(nowMs).getTimezoneOffset(),
    rarity: PHONE_ZONE_RARITY,
  };
  const doubt = ({minutes, rarity}) =>
    Math.abs(minutes - aheadMinutes) * rarity;
  return OFFSETS.reduce(
    (best, other) => (doubt(other) < doubt(best) ? other : best),
    phone,
  ).minutes;
};

const measureOffset = ({localTime, utcMs, nowMs}) => {
  const aheadMinutes =
    (fromLocalTime(UTC, localTime) - (utcMs ?? nowMs)) / MINUTE_MS;
  if (Math.abs(aheadMinutes) > LARGEST_OFFSET_MINUTES + 29) {
    return 0;
  }
  // Against the recorder's own UTC there is no drift.
  return utcMs === undefined
    ? guessOffset(aheadMinutes, nowMs)
    : Math.round(aheadMinutes / 15) * 15 + 0;
};

/**
 * `localTime` is the recorder's local time, read at the phone's `nowMs`. `zone` is
 * the rule it states and `utcMs` its own UTC, where it gives them.
 * The recorder's present instant is the phone's plus `skewMs`.
 */
export const measureClock = ({localTime, zone, utcMs, nowMs}) => {
  const measured = fixedZone(measureOffset({localTime, utcMs, nowMs}));
  // Recorders list summer rules that are switched off. Only their own UTC can
  // disprove a rule: against the phone, a wrong clock would look the same.
  const agrees = stated =>
    utcMs === undefined ||
    Math.abs(
      fromLocalTime(stated, localTime, utcMs - ZONE_MISMATCH_MS) - utcMs,
    ) < ZONE_MISMATCH_MS;
  const chosen = zone && agrees(zone) ? zone : measured;
  return {
    zone: chosen,
    skewMs: fromLocalTime(chosen, localTime, nowMs - ZONE_MISMATCH_MS) - nowMs,
  };
};

export const unreadableClock = () =>
  new RecorderError('badReply', "The recorder's clock cannot be read.", {
    reason: 'clock',
  });

/** For what cannot be done without the recorder's time. */
export const expectClock = clock => clock ?? Promise.reject(unreadableClock());
