// Turns a container's time stamps, which wrap and which jump where two files
// join, into one continuous time that starts at 0 with the first picture.
import {LONGEST_FRAME_MS} from '../../core/limits.js';

// B-frames step back a little.
const LONGEST_STEP_BACK_MS = 1000;
const USUAL_STEP_MS = 40;

export const createStampClock = wrapMs => {
  let lastStampMs = null;
  let timeMs = 0;
  let lastStepMs = USUAL_STEP_MS;

  const sinceLastPicture = stampMs => {
    const stepMs =
      ((stampMs - lastStampMs + wrapMs * 1.5) % wrapMs) - wrapMs / 2;
    return stepMs < -LONGEST_STEP_BACK_MS || stepMs > LONGEST_FRAME_MS
      ? null
      : stepMs;
  };

  return {
    video(stampMs) {
      if (lastStampMs !== null) {
        const stepMs = sinceLastPicture(stampMs) ?? lastStepMs;
        timeMs += stepMs;
        lastStepMs = stepMs > 0 ? stepMs : lastStepMs;
      }
      lastStampMs = stampMs;
      return timeMs;
    },
    audio: stampMs =>
      lastStampMs === null ? 0 : timeMs + (sinceLastPicture(stampMs) ?? 0),
  };
};
