// A file always opens at its start, and its frames carry the camera's clock,
// which can be hours from the recorder's. The first key frame gives the
// difference, so the seek waits for it, and more of the start may follow.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {fromLocalTime} from '../../core/zone.js';

// Listed times and stamps are whole seconds, from two clocks.
const SAME_CLOCK_MS = 2000;
const NOT_WORTH_SEEKING_MS = 1000;

/**
 * Gives the media reader's `placeKey`, and `pass(frame)`, which calls `onFrame`
 * from the GOP of `fromMs` on. `onFirstKey({seeks})` is called once.
 */
export const createSeek = (zone, {segment, fromMs}, {onFirstKey, onFrame}) => {
  let shiftMs = null;
  let lastKeyMs;
  // The newest GOP, while it may be either of the file's start or a long one of the target.
  let held = null;

  const placeKey = stamp => {
    const stampMs = fromLocalTime(
      zone,
      stamp,
      segment.startMs - LONGEST_GOP_MS,
    );
    if (shiftMs !== null) {
      return stampMs + shiftMs;
    }
    const behindMs = segment.startMs - stampMs;
    shiftMs = Math.abs(behindMs) > SAME_CLOCK_MS ? behindMs : 0;
    lastKeyMs = stampMs + shiftMs;
    const seeks = fromMs - lastKeyMs > NOT_WORTH_SEEKING_MS;
    held = seeks ? [] : null;
    onFirstKey({seeks});
    return seeks ? null : lastKeyMs;
  };

  const pass = frame => {
    if (!held) {
      onFrame(frame);
      return;
    }
    const earlyMs = fromMs - frame.recordedAt;
    let hasLanded = earlyMs <= 0;
    if (frame.key) {
      const stepMs = frame.recordedAt - lastKeyMs;
      hasLanded ||= stepMs <= 0 || earlyMs < Math.min(stepMs, LONGEST_GOP_MS);
      lastKeyMs = frame.recordedAt;
      held = hasLanded || earlyMs <= LONGEST_GOP_MS ? [frame] : [];
    } else if (held.length > 0) {
      held.push(frame);
    }
    if (hasLanded && held.length > 0) {
      const frames = held;
      held = null;
      frames.forEach(each => onFrame(each));
    }
  };

  return {placeKey, pass};
};
