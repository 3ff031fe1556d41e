// Chooses a playing speed that wins back the delay a stall has left. Frames come
// at real time, so without this every stall would add to the delay for good.

// The buffer rises and falls with each burst of frames. What can be spared is
// its lowest level over a while.
const WINDOW_MS = 1000;
const SLACK_SECONDS = 0.06;
const GENTLE_RATE = 1.1;
const BRISK_RATE = 1.5;
const BRISK_ABOVE_SECONDS = 0.5;
// Stalls close together mean an uneven source, which needs a larger cushion.
const UNEVEN_WITHIN_MS = 10000;
const CUSHION_STEP_SECONDS = 0.1;
const MAX_EXTRA_SECONDS = 1;
const EXTRA_FADES_PER_SECOND = 0.01;
// A decoder holds frames back, so a slow frame rate needs a longer cushion. Fast
// and reverse play come at four frames a second.
const CUSHION_FRAMES = 3;
const MAX_FRAMES_SECONDS = 3;

export const createCatchUp = (baseCushionSeconds, now = Date.now) => {
  let levels = [];
  let rate = 1;
  let lastStallAt = -Infinity;
  let extraAtStall = 0;

  const extra = () =>
    Math.max(
      0,
      extraAtStall - ((now() - lastStallAt) / 1000) * EXTRA_FADES_PER_SECOND,
    );
  const cushionFor = frameSeconds =>
    Math.max(
      baseCushionSeconds,
      Math.min(CUSHION_FRAMES * frameSeconds, MAX_FRAMES_SECONDS),
    ) + extra();

  return {
    stalled() {
      const isUneven = now() - lastStallAt < UNEVEN_WITHIN_MS;
      const step = isUneven ? CUSHION_STEP_SECONDS : 0;
      extraAtStall = Math.min(extra() + step, MAX_EXTRA_SECONDS);
      lastStallAt = now();
    },

    /** Takes how many seconds lie between the picture and the newest frame. */
    rateFor(aheadSeconds, frameSeconds) {
      const at = now();
      levels = levels.filter(level => at - level.at < WINDOW_MS);
      levels.push({at, aheadSeconds});
      const lowest = Math.min(...levels.map(level => level.aheadSeconds));
      const spare = lowest - cushionFor(frameSeconds);
      if (spare > BRISK_ABOVE_SECONDS) {
        rate = BRISK_RATE;
      } else {
        rate = spare > (rate === 1 ? SLACK_SECONDS : 0) ? GENTLE_RATE : 1;
      }
      return rate;
    },
  };
};
