// Wakes a playback when a picture is due or something has changed, and no oftener.

const SHORTEST_TICK_MS = 15;
const IDLE_TICK_MS = 250;
// A longer wait is a stalled thread, through which nothing was watched.
const LONGEST_TICK_MS = 1000;

/** `tick(elapsedMs)` gives the time until it is next needed. */
export const createTicker = (timers, tick) => {
  let tickedAt = timers.steadyNow();
  // Nothing is set before the start, during a tick or after the stop.
  let dueAt = -Infinity;
  let cancel = null;
  let isStopped = false;

  const setFor = time => {
    cancel?.();
    dueAt = Math.max(time, tickedAt + SHORTEST_TICK_MS);
    cancel = timers.after(Math.ceil(dueAt - timers.steadyNow()), run);
  };

  const run = () => {
    const elapsedMs = Math.min(timers.steadyNow() - tickedAt, LONGEST_TICK_MS);
    tickedAt = timers.steadyNow();
    dueAt = -Infinity;
    const waitMs = Math.min(tick(elapsedMs), IDLE_TICK_MS);
    if (!isStopped) {
      setFor(tickedAt + waitMs);
    }
  };

  return {
    start: run,

    wake: () => {
      const soonest = Math.max(timers.steadyNow(), tickedAt + SHORTEST_TICK_MS);
      if (!isStopped && soonest < dueAt) {
        setFor(soonest);
      }
    },

    stop: () => {
      isStopped = true;
      cancel?.();
    },
  };
};
