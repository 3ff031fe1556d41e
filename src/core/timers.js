// The engine's one clock and set of timers. Its host hands them in, so that a
// test can run minutes of video in virtual time.
import {cancelled, ignore, unlessAborted} from './waiting.js';

/**
 * @typedef {object} Timers
 * @property {() => number} now Epoch milliseconds. It jumps when the phone sets its clock.
 * @property {() => number} steadyNow Milliseconds that never jump, for measuring waits.
 * @property {() => number} random From 0 to 1, for spreading retries out.
 * @property {(ms: number, action: Function) => Function} after Gives the way to cancel.
 * @property {(ms: number, action: Function) => Function} every Gives the way to cancel.
 * @property {(ms: number, signal?: AbortSignal) => Promise} sleep
 * @property {(promise: Promise, ms: number, makeError: Function) => Promise} withDeadline
 *   Rejects with `makeError()` if `promise` has not settled in `ms`.
 * @property {(promise: Promise, ms: number) => Promise} settledWithin
 *   Resolves once `promise` has settled either way, or after `ms` at the latest.
 */

/** @returns {Timers} */
export const createTimers = ({now, steadyNow, random, after, every}) => {
  const sleep = (ms, signal) => {
    let cancel;
    const elapsed = new Promise(resolve => {
      cancel = after(ms, resolve);
    });
    return unlessAborted(elapsed, signal).finally(cancel);
  };

  const withDeadline = (promise, ms, makeError) =>
    new Promise((resolve, reject) => {
      const cancel = after(ms, () => reject(makeError()));
      promise.then(resolve, reject).finally(cancel);
    });

  const settledWithin = (promise, ms) =>
    withDeadline(promise, ms, cancelled).then(ignore, ignore);

  return {
    now,
    steadyNow,
    random,
    after,
    every,
    sleep,
    withDeadline,
    settledWithin,
  };
};

export const systemTimers = createTimers({
  now: () => Date.now(),
  steadyNow: () => (globalThis.performance ?? Date).now(),
  random: Math.random,
  after: (ms, action) => {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
  every: (ms, action) => {
    const timer = setInterval(action, ms);
    return () => clearInterval(timer);
  },
});
