// Gives frames their times in a player's feed or a file. Those always run forward
// at 1x, so speed and reverse are made here, and gaps are taken out.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {createSpacing} from './spacing.js';

const USUAL_SPACING_MS = 40;
const LONGEST_STEP_MS = 2 * LONGEST_GOP_MS;
const LONGEST_REORDER_MS = 1200;

/** `timeOf(frame)` is the frame's time at the pace wanted, from any origin. */
export const createRetimer = timeOf => {
  const nextSpacing = createSpacing();
  let offsetMs = 0;
  let latestMs = -Infinity;
  let endMs = 0;
  let isContinuous = false;

  /** Where a picture would go. */
  const timeFor = frame => {
    const timeMs = timeOf(frame) + offsetMs;
    const stepMs = timeMs - latestMs;
    // Only a B-frame may come before the frame that was sent ahead of it.
    const earliestMs = frame.key ? 0 : -LONGEST_REORDER_MS;
    const follows =
      isContinuous && stepMs < LONGEST_STEP_MS && stepMs > earliestMs;
    return follows ? timeMs : endMs;
  };

  const place = (frame, timeMs, durationMs) => {
    const lastsMs = durationMs ?? nextSpacing(timeMs) ?? USUAL_SPACING_MS;
    offsetMs = timeMs - timeOf(frame);
    latestMs = Math.max(latestMs, timeMs);
    endMs = latestMs + Math.max(lastsMs, 1);
    isContinuous = durationMs === undefined;
    return {...frame, timeMs, durationMs};
  };

  return {
    timeFor,
    latestMs: () => latestMs,
    endMs: () => endMs,

    /** The frame at its own pace; null for audio that has no picture to go with. */
    flow: frame => {
      if (frame.kind === 'audio') {
        return isContinuous
          ? {...frame, timeMs: timeOf(frame) + offsetMs}
          : null;
      }
      return place(frame, timeFor(frame));
    },

    /** The frame for exactly `durationMs`. */
    hold: (frame, durationMs) => place(frame, endMs, durationMs),

    /** The next picture follows straight on, whatever its time. */
    skip: () => {
      isContinuous = false;
    },
  };
};
