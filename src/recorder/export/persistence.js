// How long a save goes on trying while nothing comes.
import {keepTrying} from '../../core/retry.js';

export const PATIENCE_MS = 30000;
// Until the first picture, a failure is more likely to last, and its cause is wanted soon.
export const FIRST_PATIENCE_MS = 1500;

/**
 * Repeats `attempt(onProgress)` until it resolves, or has made no progress for
 * `patienceMs(error)`; then it rejects with the last failure.
 */
export const persist = ({timers, signal, patienceMs}, attempt) => {
  let progressAt = timers.steadyNow();
  const onFailure = error => {
    if (timers.steadyNow() - progressAt >= patienceMs(error)) {
      throw error;
    }
  };
  return keepTrying({timers, signal, onFailure}, ({markWorking}) =>
    attempt(() => {
      progressAt = timers.steadyNow();
      markWorking();
    }),
  );
};
