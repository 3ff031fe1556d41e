// The engine's timers in virtual time, which moves only when a test says so.
import {setImmediate} from 'node:timers/promises';
import {createTimers} from '../../src/core/timers.js';

/** Mulberry32, so that a failed run can be repeated from its seed. */
const seededRandom = seed => () => {
  seed = (seed + 0x6d2b79f5) | 0;
  let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
  mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
  return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
};

export const createVirtualTimers = ({nowMs = 0, seed = 1} = {}) => {
  const pending = new Set();
  let steadyMs = 0;
  let epochMs = nowMs;

  const schedule = (ms, action, periodMs) => {
    const timer = {dueMs: steadyMs + Math.max(ms, 0), action, periodMs};
    pending.add(timer);
    return () => pending.delete(timer);
  };

  const earliest = () => {
    let first = null;
    pending.forEach(timer => {
      first = first && first.dueMs <= timer.dueMs ? first : timer;
    });
    return first;
  };

  /** Fires timers in order, letting promises settle after each, until `isDone()` or for `ms`. */
  const advance = async (ms, isDone = () => false) => {
    const endMs = steadyMs + ms;
    for (;;) {
      await setImmediate();
      if (isDone()) {
        return true;
      }
      const timer = earliest();
      if (!timer || timer.dueMs > endMs) {
        steadyMs = endMs;
        return false;
      }
      steadyMs = timer.dueMs;
      pending.delete(timer);
      if (timer.periodMs) {
        timer.dueMs += timer.periodMs;
        pending.add(timer);
      }
      timer.action();
    }
  };

  /** What `promise` gives, with time moved on as far as that takes. */
  const resultOf = async (promise, withinMs = 600000) => {
    let isSettled = false;
    const settle = () => (isSettled = true);
    promise.then(settle, settle);
    if (!(await advance(withinMs, () => isSettled))) {
      throw new Error(`Still waiting after ${withinMs} ms of virtual time`);
    }
    return promise;
  };

  return {
    ...createTimers({
      now: () => epochMs + steadyMs,
      steadyNow: () => steadyMs,
      random: seededRandom(seed),
      after: schedule,
      every: (ms, action) => schedule(ms, action, ms),
    }),
    advance,
    resultOf,
    /** As when the phone stops the app: time passes, and no timer fires. */
    freeze: ms => {
      steadyMs += ms;
      pending.forEach(timer => (timer.dueMs = Math.max(timer.dueMs, steadyMs)));
    },
    /** As when the phone sets its clock. */
    setNow: ms => (epochMs = ms - steadyMs),
    pendingCount: () => pending.size,
  };
};
