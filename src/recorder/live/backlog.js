// Notices a link that is slower than its stream: the queue then grows at the
// recorder, where only opening the stream afresh can drop it.

const LARGEST_BACKLOG_MS = 6000;
const LARGEST_STEP_MS = 5000;
// A camera's clock may run slow against ours; that is no backlog.
const DRIFT_ALLOWED = 0.02;

export const createBacklogMeter = () => {
  let backlogMs = 0;
  let previous = null;

  /** True once the video is too far behind the moment it was made. */
  return (timeMs, nowMs) => {
    const stepMs = timeMs - (previous?.timeMs ?? Infinity);
    if (Math.abs(stepMs) <= LARGEST_STEP_MS) {
      const waitedMs = (nowMs - previous.nowMs) * (1 - DRIFT_ALLOWED);
      backlogMs = Math.max(0, backlogMs + waitedMs - stepMs);
    }
    previous = {timeMs, nowMs};
    return backlogMs > LARGEST_BACKLOG_MS;
  };
};
