// Reads a stretch of footage as one stream, at the recorder's own speed.
import {SILENCE_MS} from '../session/sources.js';

// Listed ends are only roughly right, and many recorders mark one by silence alone.
const NEAR_END_MS = 5000;
const SILENT_NEAR_END_MS = 1200;
const SILENT_AT_END_MS = 300;
// Frame times may be counted from the request, and then run late by a GOP.
const OVERRUN_MS = 3000;
const LONGEST_SPACING_MS = 10000;
const SPEED_TRIAL_MS = 4000;
const SLOWEST_SHARE = 0.6;

/** Gives a function that tells whether positions come too slowly. Null starts it anew. */
const createSpeedTrial = (timers, speed) => {
  let first = null;
  return position => {
    const now = timers.steadyNow();
    first = position === null ? null : (first ?? {now, position});
    const elapsedMs = first ? now - first.now : 0;
    return (
      elapsedMs > SPEED_TRIAL_MS &&
      position - first.position < elapsedMs * speed * SLOWEST_SHARE
    );
  };
};

/**
 * Resolves to the instant to go on from. Calls `onTooSlow`, where given, if the
 * recorder refuses the speed or does not keep it up.
 */
export const readFlowing = async (reader, stretch, onTooSlow) => {
  const {read, request, buffer, clock, timers} = reader;
  const {sign, speed} = clock;
  const end = sign * stretch.untilMs;
  const isTooSlow = createSpeedTrial(timers, speed);
  let reached = sign * stretch.fromMs;
  let previous = null;
  // Between pictures. Key frames alone may be seconds apart.
  let spacingMs = null;

  const spacing = () =>
    spacingMs ?? (request.keyFramesOnly ? LONGEST_SPACING_MS : 0);
  const isNearEnd = () =>
    previous !== null && end - reached < NEAR_END_MS + spacing();

  const silenceMs = () => {
    if (end - reached <= (spacingMs ?? 0)) {
      return SILENT_AT_END_MS;
    }
    return (isNearEnd() ? SILENT_NEAR_END_MS : SILENCE_MS) + spacing() / speed;
  };

  const onFrame = (frame, feed) => {
    const position = sign * frame.recordedAt;
    if (position - end > OVERRUN_MS) {
      reached = end;
      feed.finish();
      return;
    }
    // The clock stays at the end meanwhile, where the next file begins.
    buffer.push(frame, feed, Math.min(position, end));
    if (frame.kind !== 'video') {
      return;
    }
    if (previous !== null) {
      const stepMs = Math.min(position - previous, LONGEST_SPACING_MS);
      spacingMs = Math.max(spacingMs ?? 0, stepMs);
    }
    previous = position;
    reached = Math.max(reached, position);
    if (onTooSlow && isTooSlow(buffer.isFull() ? null : position)) {
      onTooSlow();
      feed.finish();
    }
  };

  try {
    await read(stretch, {onFrame, silenceMs});
  } catch (error) {
    if (onTooSlow && error.code === 'unsupported') {
      onTooSlow();
    } else if (!(error.code === 'noSignal' && isNearEnd())) {
      throw error;
    }
  }
  return isNearEnd() ? stretch.untilMs : sign * reached;
};
