// How long a source may be quiet. The waits come from the stream itself, since
// cameras range from sixty pictures a second to one in sixteen seconds.
import {LONGEST_GOP_MS} from '../../core/limits.js';

export const SILENCE_MS = 4000;
// The slowest rate that cameras offer, and a little over.
export const FIRST_FRAME_MS = 18000;
export const FIRST_KEY_FRAME_MS = LONGEST_GOP_MS + SILENCE_MS;
const SPACINGS_KEPT = 8;
const SPACINGS_MISSED = 2.5;

export const createPatience = () => {
  const spacings = [];
  let previousMs = null;
  let longestDelayMs = 0;

  return {
    /** A picture came after `quietMs`. That counts too, as some cameras stamp a rate that they do not keep. */
    notePicture: (timeMs, quietMs) => {
      const stepMs = Math.abs(timeMs - (previousMs ?? timeMs));
      longestDelayMs = Math.max(longestDelayMs, quietMs - stepMs);
      if (previousMs !== null) {
        // A longer step is a clock that was set.
        spacings.push(Math.max(stepMs > FIRST_FRAME_MS ? 0 : stepMs, quietMs));
        if (spacings.length > SPACINGS_KEPT) {
          spacings.shift();
        }
      }
      previousMs = timeMs;
    },

    /** The longest that a picture has been overdue and then come, the first included. */
    longestDelayMs: () => longestDelayMs,

    silenceMs: () =>
      spacings.length === 0
        ? FIRST_FRAME_MS
        : Math.max(SILENCE_MS, SPACINGS_MISSED * Math.max(...spacings)),
  };
};

// More than reports and keep-alives add up to.
const TRICKLE_BYTES_PER_MS = 2;
const TRICKLE_PAUSE_MS = 1500;

/** Tells a large picture that is crossing a slow link from silence. */
export const createTrickleWatch = () => {
  let bytes = 0;
  let arrivingMs = 0;
  let sinceBytesMs = 0;

  return {
    noteBytes: count => {
      if (bytes === 0 || sinceBytesMs > TRICKLE_PAUSE_MS) {
        bytes = 0;
        arrivingMs = 0;
      }
      bytes += count;
      sinceBytesMs = 0;
    },
    noteFrame: () => {
      bytes = 0;
    },

    /** For how long the next frame has been arriving; 0 if it is not. */
    after: ms => {
      arrivingMs += ms;
      sinceBytesMs += ms;
      const isArriving =
        sinceBytesMs <= TRICKLE_PAUSE_MS &&
        bytes > arrivingMs * TRICKLE_BYTES_PER_MS;
      return isArriving ? arrivingMs : 0;
    },
  };
};
