// Works out a recorder's zone, and how far its clock is from the phone's.
import {fixedZone, fromLocalTime} from './zone.js';

const MINUTE_MS = 60000;
const UTC = fixedZone(0);
const QUARTER_HOUR_OFFSETS = [345, 525, 765];
const ZONE_MISMATCH_MS = 29 * MINUTE_MS;
const LARGEST_OFFSET_MINUTES = 14 * 60;

/** The nearest offset that some place uses, so that drift is not taken for a zone. */
const nearestOffset = minutes =>
  QUARTER_HOUR_OFFSETS.find(offset => Math.abs(offset - minutes) < 2) ??
  (Math.abs(minutes) > LARGEST_OFFSET_MINUTES + 29
    ? 0
    : Math.round(minutes / 30) * 30 + 0);

/**
 * `localTime` is the recorder's local time, read at the phone's `nowMs`. `zone` is
 * the rule it states and `utcMs` its own UTC, where it gives them.
 * The recorder's present instant is the phone's plus `skewMs`.
 */
export const measureClock = ({localTime, zone, utcMs, nowMs}) => {
  const aheadMinutes =
    (fromLocalTime(UTC, localTime) - (utcMs ?? nowMs)) / MINUTE_MS;
  const measured = fixedZone(nearestOffset(aheadMinutes));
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

/** For a device that does not tell its time. */
export const unknownClock = () => ({zone: UTC, skewMs: 0});
