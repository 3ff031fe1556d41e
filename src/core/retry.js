// How soon a failure is tried again.

const FIRST_DELAY_MS = 400;
const LONGEST_DELAY_MS = 8000;

/** Spread out, so that sixteen tiles do not hit a restarting recorder together. */
export const retryDelayMs = (timers, failuresInARow) =>
  Math.min(FIRST_DELAY_MS * 2 ** failuresInARow, LONGEST_DELAY_MS) *
  (0.5 + timers.random() / 2);
