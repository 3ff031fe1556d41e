// How long a save goes on trying while nothing comes.
import {keepTrying} from '../../core/retry.js';

export const PATIENCE_MS = 30000;
// Until the first picture, a failure is more likely to last. This is enough for
// one unanswered request, a disk that is starting, or a slot being given back.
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
  const onFailure = error => {
    if (idleMs >= patienceMs(error)) {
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
