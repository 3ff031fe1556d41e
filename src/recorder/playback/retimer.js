// Gives playback frames their output times. The player always runs forward at
// 1x, so speed, reverse and gaps are all made here.

const FRAME_MS = 40;
const LONGEST_STEP_MS = 1500;
const LONGEST_REORDER_MS = 1200;

export const createRetimer = speed => {
  let offsetMs = 0;
  let latestMs = null;
  let endMs = 0;
  let isContinuous = false;

  const place = (frame, timeMs, durationMs) => {
    offsetMs = timeMs - frame.recordedAt / speed;
    latestMs = Math.max(latestMs ?? timeMs, timeMs);
    endMs = Math.max(endMs, timeMs + (durationMs ?? FRAME_MS / speed));
    isContinuous = durationMs === undefined;
    return {...frame, timeMs, durationMs};
  };

  return {
    /** The frame at its own pace; null for audio that has no picture to go with. */
    flow: frame => {
      const timeMs = frame.recordedAt / speed + offsetMs;
      const stepMs = timeMs - latestMs;
      if (frame.kind === 'audio') {
        const fits = isContinuous && Math.abs(stepMs) < LONGEST_STEP_MS;
        return fits ? {...frame, timeMs} : null;
      }
      // Only a B-frame may come before the frame that was sent ahead of it.
      const earliestMs = frame.key ? 0 : -LONGEST_REORDER_MS;
      const follows =
        isContinuous && stepMs < LONGEST_STEP_MS && stepMs > earliestMs;
      return place(frame, follows ? timeMs : endMs);
    },

    /** The frame for exactly `durationMs`. */
    hold: (frame, durationMs) => place(frame, endMs, durationMs),
  };
};
