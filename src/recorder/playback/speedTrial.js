// Notices a recorder that agrees to a speed and does not keep it.

const TRIAL_MS = 4000;
const SLOWEST_SHARE = 0.6;
// A picture that takes this much longer than it would at 1x has met a stall.
const STALL_MS = 1000;

/** Gives a function that tells whether positions come too slowly. Null starts it anew. */
export const createSpeedTrial = (timers, speed) => {
  let first = null;
  let last = null;
  return position => {
    const now = timers.steadyNow();
    if (position === null || first === null) {
      first = position === null ? null : {now, position};
    } else {
      const lateMs = now - last.now - (position - last.position);
      first.now += Math.max(lateMs - STALL_MS, 0);
    }
    last = {now, position};
    const elapsedMs = first ? now - first.now : 0;
    return (
      elapsedMs > TRIAL_MS &&
      position - first.position < elapsedMs * speed * SLOWEST_SHARE
    );
  };
};
