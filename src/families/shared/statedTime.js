// What a recorder says of where its playback began, and what the user must be told where it does not.
import {fixedZone, fromLocalTime} from '../../core/zone.js';
import {isRepeatedTime} from './localSpans.js';

const UTC = fixedZone(0);
const HALF_HOUR_MS = 30 * 60000;
// Recordings are listed in whole seconds.
const FILE_START_MS = 1000;

/** Recorders write local time and UTC alike, so the digits mean whichever is nearer. */
export const placeNear = (zone, digits, nearMs) => {
  const [localMs, utcMs] = [zone, UTC].map(
    each =>
      fromLocalTime(each, digits, nearMs - HALF_HOUR_MS) +
      (digits.millisecond ?? 0),
  );
  return Math.abs(utcMs - nearMs) < Math.abs(localMs - nearMs)
    ? utcMs
    : localMs;
};

/** A file opens with a key frame, so playback from there begins on time. */
export const isFileStart = ({startMs}, ms) =>
  Math.abs(ms - startMs) < FILE_START_MS;

/** For playback that is asked for by the local time in `zone`. */
export const noticesOfTime = (zone, fromMs) =>
  isRepeatedTime(zone, fromMs) ? ['hourAmbiguous'] : [];

export const wholeSecond = ms => Math.floor(ms / 1000) * 1000;
