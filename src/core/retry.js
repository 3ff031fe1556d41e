// The one loop that tries again after a failure, and how soon it does.
import {policyOf} from './failures.js';
import {throwIfAborted} from './waiting.js';

const FIRST_DELAY_MS = 400;
const LONGEST_DELAY_MS = 8000;
const STEADY_AFTER_MS = 5000;

/** Spread out, so that sixteen tiles do not hit a restarting recorder together. */
export const retryDelayMs = (
  timers,
  failuresInARow,
  longestMs = LONGEST_DELAY_MS,
) =>
  Math.min(FIRST_DELAY_MS * 2 ** failuresInARow, longestMs) *
  (0.5 + timers.random() / 2);

/**
 * Gives what `attempt({failuresInARow, markWorking})` first resolves to. Rejects
 * with a failure that the table does not retry, with whatever `onFailure` throws,
 * or with `cancelled` on abort. `onFailure(error, failuresBefore)` hears of every
 * failure but the abort. The back-off starts anew after an attempt that lasted
 * five seconds from its `markWorking()`.
 */
export const keepTrying = async (
  {timers, signal, onFailure, longestDelayMs},
  attempt,
) => {
  for (let failuresInARow = 0; ; failuresInARow++) {
    let workingSince = Infinity;
    const markWorking = () => {
      workingSince = Math.min(workingSince, timers.steadyNow());
    };
    throwIfAborted(signal);
    try {
      return await attempt({failuresInARow, markWorking});
    } catch (error) {
      throwIfAborted(signal);
      if (timers.steadyNow() - workingSince > STEADY_AFTER_MS) {
        failuresInARow = 0;
      }
      onFailure?.(error, failuresInARow);
      const policy = policyOf(error);
      if (!policy.isRetried) {
        throw error;
      }
      const longestMs = longestDelayMs ?? policy.longestDelayMs;
      await timers.sleep(
        retryDelayMs(timers, failuresInARow, longestMs),
        signal,
      );
    }
  }
};
