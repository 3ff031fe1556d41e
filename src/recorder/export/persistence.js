// How long a save goes on trying while nothing comes.
import {isOffline} from '../../core/failures.js';
import {keepTrying} from '../../core/retry.js';

export const PATIENCE_MS = 30000;
// Until the first picture, a failure is more likely to last. This is enough for
// a disk that is starting, or a slot being given back.
export const FIRST_PATIENCE_MS = 12000;
const TICK_MS = 250;

/**
 * Repeats `attempt(onProgress)` until it resolves, or has made no progress for
 * `patienceMs(error)`; then it rejects with the last failure.
 */
export const persist = ({timers, signal, patienceMs}, attempt) => {
  // Counted in ticks, so that the time for which a phone stops the app is left out.
  let idleMs = 0;
  const stopCounting = timers.every(TICK_MS, () => (idleMs += TICK_MS));
  const onFailure = (error, failuresBefore) => {
    // One stall can use all the patience up, and be over by now.
    const isFirstOutage = failuresBefore === 0 && isOffline(error);
    if (idleMs >= patienceMs(error) && !isFirstOutage) {
      throw error;
    }
  };
  return keepTrying({timers, signal, onFailure}, ({markWorking}) =>
    attempt(() => {
      idleMs = 0;
      markWorking();
    }),
  ).finally(stopCounting);
};
