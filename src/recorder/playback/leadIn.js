// Where a newly opened source joins the footage. A recorder starts at a key frame:
// most at the one before the time asked for, some at the file's first.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {equalBytes} from '../../net/bytes.js';

const USUAL_GOP_MS = 10000;
const FILE_START_MS = 1000;
// A recorder that sends whole files brings the next key frame sooner than this.
const NEXT_KEY_FRAME_WAIT_MS = 1000;
const MAX_HELD_FRAMES = 2000;
// Many recorders give the time in whole seconds.
const STAMP_ERROR_MS = 1000;

/**
 * Wraps `onFrame(frame, reading)`, which then starts at the last key frame at or before
 * `fromMs`. `isLast(key, keyBefore)` may say which that is before `fromMs` has come.
 */
export const skippingLeadIn = (fromMs, isLast, onFrame) => {
  let held = [];
  let keyBefore;

  return (frame, reading) => {
    if (!held) {
      onFrame(frame, reading);
      return;
    }
    if (frame.key) {
      [keyBefore] = held;
      held = [];
    } else if (held.length === 0) {
      return;
    }
    held.push(frame);
    if (
      (frame.kind === 'video' && frame.recordedAt >= fromMs) ||
      isLast(held[0], keyBefore) ||
      held.length > MAX_HELD_FRAMES
    ) {
      const frames = held;
      held = null;
      frames.forEach(each => onFrame(each, reading));
    }
  };
};

/** An `isLast` for a user who waits: to be sure takes a whole GOP where footage comes in real time. */
export const likelyLastKey = ({fromMs, segment}, timers) => {
  let firstAt = null;
  return ({recordedAt}, keyBefore) => {
    firstAt ??= timers.steadyNow();
    const earlyMs = fromMs - recordedAt;
    if (keyBefore) {
      return earlyMs < recordedAt - keyBefore.recordedAt;
    }
    const maySendWholeFile =
      recordedAt - segment.startMs < FILE_START_MS &&
      timers.steadyNow() - firstAt < NEXT_KEY_FRAME_WAIT_MS;
    return earlyMs < (maySendWholeFile ? USUAL_GOP_MS : LONGEST_GOP_MS);
  };
};

export const isSamePicture = (one, other) =>
  Math.abs(one.recordedAt - other.recordedAt) < STAMP_ERROR_MS &&
  one.nals.length === other.nals.length &&
  one.nals.every((nal, index) => equalBytes(nal, other.nals[index]));

/**
 * Joins a source to the GOP that the one before it broke off in, `{key, count}`.
 * `splice(frame)` gives null for a frame that has come before.
 */
export const createSplice = gop => {
  let repeatsLeft = null;
  let shiftMs = 0;

  const splice = frame => {
    if (repeatsLeft === null && gop && isSamePicture(frame, gop.key)) {
      repeatsLeft = gop.count;
      shiftMs = gop.key.recordedAt - frame.recordedAt;
    } else if (frame.key) {
      repeatsLeft = 0;
    }
    if (repeatsLeft > 0) {
      repeatsLeft -= frame.kind === 'video' ? 1 : 0;
      return null;
    }
    return shiftMs === 0
      ? frame
      : {...frame, recordedAt: frame.recordedAt + shiftMs};
  };

  return {splice, isRepeating: () => repeatsLeft > 0};
};
