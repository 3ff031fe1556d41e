// Lays packets of sound end to end: level with the picture where they come soon
// enough, and else as early as they can be played without a gap.

// Web Audio must be told a little ahead.
const NOTICE_MS = 15;
const AFTER_GAP_MS = 30;
const IN_STEP_MS = 40;
// Sound that would have to wait longer for its picture is stamped wrongly.
const MAX_WAIT_FOR_PICTURE_MS = 2500;
// Sound that has piled up this far, as after a stall, gives way to the newest.
const MAX_SPARE_MS = 600;
const REVIEW_EVERY_MS = 3000;

export const createSoundSchedule = () => {
  let endMs = -Infinity;
  let review = {atMs: -Infinity, leastSpareMs: 0};
  let owedMs = 0;

  // Time that no packet has needed for a while is won back by leaving sound out.
  const noteSpare = (nowMs, spareMs) => {
    review.leastSpareMs = Math.min(review.leastSpareMs, spareMs - owedMs);
    if (nowMs - review.atMs > REVIEW_EVERY_MS) {
      owedMs = review.leastSpareMs > IN_STEP_MS ? review.leastSpareMs : 0;
      review = {atMs: nowMs, leastSpareMs: Infinity};
    }
  };

  /** Times are the audio clock's. `skipMs` is how much of the packet to leave out. */
  return ({nowMs, pictureMs, durationMs}) => {
    const isBelievable = pictureMs - nowMs < MAX_WAIT_FOR_PICTURE_MS;
    const soonestMs = nowMs + NOTICE_MS + AFTER_GAP_MS;
    const bestMs = isBelievable ? Math.max(soonestMs, pictureMs) : soonestMs;
    const cutsIn = endMs - bestMs > MAX_SPARE_MS;
    const follows =
      !cutsIn && endMs >= nowMs + NOTICE_MS && endMs > bestMs - IN_STEP_MS;
    const startMs = follows ? endMs : bestMs;
    noteSpare(nowMs, startMs - bestMs);
    const skipMs = follows ? Math.min(owedMs, durationMs) : 0;
    owedMs = follows ? owedMs - skipMs : 0;
    endMs = startMs + durationMs - skipMs;
    return {startMs, skipMs, cutsIn};
  };
};
