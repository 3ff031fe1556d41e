// Notices a link that is slower than its stream. Pictures then arrive ever later
// by their own stamps, but so do those of a camera that stamps a rate it does not
// keep. On a slow link a picture takes as long as it is large; from such a camera
// pictures come evenly, whatever their size.
import {FIRST_FRAME_MS} from '../session/patience.js';

// No camera's clock runs exactly with ours.
const DRIFT_ALLOWED = 0.02;
// After a stall, or a large key frame, lag shrinks again.
const GROWTH_MS = 500;
const GROWS_FOR_MS = 800;
const PICTURES_KEPT = 100;
const FEWEST_PICTURES = 3;
// In poor light a camera may halve its rate, and seldom does worse.
const SLOWEST_LIKELY_CAMERA = 0.45;
const CLEARLY_BETTER = 0.7;
const TIMING_NOISE = 0.02;

const sum = numbers => numbers.reduce((total, each) => total + each, 0);
const median = numbers =>
  [...numbers].sort((a, b) => a - b)[numbers.length >> 1];

const isPacedByLink = pictures => {
  const waits = pictures.map(({waitMs}) => waitMs);
  const totalMs = sum(waits);
  const evenMs = totalMs / pictures.length;
  const msPerByte = totalMs / sum(pictures.map(({bytes}) => bytes));
  const misfit = expect =>
    totalMs * TIMING_NOISE +
    sum(pictures.map(({waitMs, bytes}) => Math.abs(waitMs - expect(bytes))));
  const bySize = misfit(bytes => bytes * msPerByte);
  const byCamera = misfit(() => evenMs);
  const pace = sum(pictures.map(({stepMs}) => stepMs)) / totalMs;
  const comesInBunches = median(waits) < evenMs / 2;
  return (
    comesInBunches ||
    (pace < SLOWEST_LIKELY_CAMERA
      ? byCamera > bySize * CLEARLY_BETTER
      : bySize < byCamera * CLEARLY_BETTER)
  );
};

/** Lag up to `toleratedMs` is not looked into. */
export const createLagMeter = toleratedMs => {
  const pictures = [];
  let lagMs = 0;
  let previous = null;
  let lowest = null;

  return {
    lagMs: () => lagMs,

    /** True if the link is losing ground. Only times of one `timeline` are compared. */
    isFallingBehind: ({timeMs, nals}, nowMs, timeline) => {
      const stepMs = timeMs - previous?.timeMs;
      const waitMs = nowMs - previous?.nowMs;
      const follows =
        timeline === previous?.timeline && Math.abs(stepMs) <= FIRST_FRAME_MS;
      previous = {timeMs, nowMs, timeline};
      if (Number.isNaN(waitMs)) {
        return false;
      }
      const picture = {
        waitMs,
        stepMs: follows ? stepMs : (pictures.at(-1)?.stepMs ?? waitMs),
        bytes: sum(nals.map(nal => nal.length)),
      };
      pictures.push(picture);
      pictures.splice(0, pictures.length - PICTURES_KEPT);
      lagMs = Math.max(
        0,
        lagMs + waitMs * (1 - DRIFT_ALLOWED) - picture.stepMs,
      );

      if (lagMs <= toleratedMs) {
        lowest = null;
      } else if (!lowest || lagMs < lowest.lagMs) {
        lowest = {lagMs, nowMs};
      } else if (
        lagMs - lowest.lagMs > GROWTH_MS &&
        nowMs - lowest.nowMs > GROWS_FOR_MS &&
        pictures.length >= FEWEST_PICTURES
      ) {
        if (isPacedByLink(pictures)) {
          return true;
        }
        lagMs = 0;
      }
      return false;
    },
  };
};
