// When each recorded picture was taken. Key frames state it in whole seconds, and
// the stream's own timeline fills in between them.
import {LONGEST_GOP_MS} from '../../../core/limits.js';
import {fixedZone, fromLocalTime, toLocalTime} from '../../../core/zone.js';

const UTC = fixedZone(0);
const QUARTER_HOUR_MS = 15 * 60000;
// A stated time is cut to the second, and so was the one that the count began at.
const AGREES_WITHIN_MS = 1500;

/** `seekMs` is the time that was asked for, in a file that starts at `fileStartMs`. */
export const createFrameClock = ({zone, seekMs, fileStartMs}) => {
  let read = null;
  let offsetMs = null;
  let isEstimated = false;

  // Most devices write their local time as if it were UTC. Some write UTC.
  const asLocal = (statedMs, nearMs) =>
    fromLocalTime(
      zone,
      toLocalTime(UTC, statedMs),
      Math.max(nearMs - 2 * QUARTER_HOUR_MS, fileStartMs - LONGEST_GOP_MS),
    );
  const asUtc = statedMs => statedMs;

  const chooseReading = statedMs => {
    const errorOf = reading => reading(statedMs, seekMs) - seekMs;
    const nearest =
      Math.abs(errorOf(asUtc)) <= LONGEST_GOP_MS &&
      asLocal(statedMs, seekMs) !== fileStartMs
        ? asUtc
        : asLocal;
    const errorMs = errorOf(nearest);
    const shiftMs = Math.round(errorMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    const startsFile =
      Math.abs(seekMs + errorMs - fileStartMs) <= LONGEST_GOP_MS;
    // A recorder passes on the stamps of a camera that may be set to another zone.
    isEstimated =
      shiftMs !== 0 &&
      !startsFile &&
      Math.abs(errorMs - shiftMs) <= LONGEST_GOP_MS;
    return isEstimated ? (...args) => nearest(...args) - shiftMs : nearest;
  };

  return {
    isEstimated: () => isEstimated,

    /** The first frame must be a key frame. */
    timeOf({statedMs, timeMs}) {
      if (offsetMs === null) {
        isEstimated = !statedMs;
        read = statedMs ? chooseReading(statedMs) : null;
        offsetMs = (read?.(statedMs, seekMs) ?? seekMs) - timeMs;
      } else if (read && statedMs) {
        const countedMs = offsetMs + timeMs;
        const errorMs = read(statedMs, countedMs) - countedMs;
        offsetMs += Math.abs(errorMs) > AGREES_WITHIN_MS ? errorMs : 0;
      }
      return Math.round(offsetMs + timeMs);
    },
  };
};
