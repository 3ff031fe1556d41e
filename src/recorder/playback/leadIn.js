// Finds the key frame at or before the time asked for. Most recorders start
// there; some send the whole file, with many earlier ones.
import {LONGEST_GOP_MS} from '../../core/limits.js';

// A first key frame that is the file's own may be either, so it must be nearer.
const USUAL_GOP_MS = 10000;
const FILE_START_MS = 1000;
const MAX_HELD_FRAMES = 2000;

/** Wraps `onFrame(frame, feed)`, which then sees nothing before that key frame. */
export const skippingLeadIn = ({fromMs, segment, reverse}, onFrame) => {
  let held = [];

  const gopMs = ({recordedAt}) => {
    if (held.length > 0) {
      return recordedAt - held[0].recordedAt;
    }
    const startsFile = recordedAt - segment.startMs < FILE_START_MS;
    return startsFile ? USUAL_GOP_MS : LONGEST_GOP_MS;
  };

  return (frame, feed) => {
    if (!held) {
      onFrame(frame, feed);
      return;
    }
    const earlyMs = fromMs - frame.recordedAt;
    const isThere = earlyMs <= 0 || (frame.key && earlyMs < gopMs(frame));
    if (frame.key) {
      held = [frame];
    } else if (held.length > 0) {
      held.push(frame);
    } else {
      return;
    }
    if (reverse || isThere || held.length > MAX_HELD_FRAMES) {
      const frames = held;
      held = null;
      frames.forEach(each => onFrame(each, feed));
    }
  };
};
