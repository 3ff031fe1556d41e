// Reads a stretch of footage from one source, at the recorder's own speed.
//
// Listed ends are only roughly right, and many recorders mark one by silence
// alone, which a stalled link also makes. So silence short of the last picture
// ends a file only if a second source gets as far, and falls silent there too.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {FIRST_FRAME_MS, SILENCE_MS} from '../session/patience.js';
import {
  createSplice,
  isSameKey,
  likelyLastKey,
  skippingLeadIn,
} from './leadIn.js';
import {createSpacing} from './spacing.js';
import {unreadable} from './unreadable.js';

const NEAR_END_MS = 5000;
const ROUNDING_MS = 1000;
const SILENT_NEAR_END_MS = 2000;
const SILENT_AT_END_MS = 300;
// Frame times may be counted from the request, and then run late by a GOP.
const OVERRUN_MS = 3000;
const SHORTEST_HOLE_MS = 5000;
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
 * Moves the reader's place on as frames come. Resolves to 'finished' at the
 * stretch's end, 'brokenOff' short of it, 'empty' if nothing new came, or 'tooSlow'.
 */
export const readFlowing = async (reader, stretch) => {
  const {read, request, place, target, timers} = reader;
  const {speed, reverse, keyFramesOnly} = request;
  const {segment} = stretch;
  const {gop, wasSilent} = place;
  const sign = reverse ? -1 : 1;
  const isTrickPlay = sign * speed !== 1;
  // Some recorders start at the key frame after the time asked for.
  const resumesGop =
    !reverse &&
    gop?.endMs === place.timeMs &&
    gop.key.recordedAt >= segment.startMs;
  const fromMs = resumesGop ? gop.key.recordedAt : place.timeMs;
  const {splice, isRepeating} = createSplice(gop);
  const nextSpacing = createSpacing();
  const isTooSlow = createSpeedTrial(timers, speed);
  /** @type {'unheard' | 'leadingIn' | 'flowing' | 'finished' | 'tooSlow' | 'jumped'} */
  let state = 'unheard';
  let mayRunLate = false;

  const restMs = () => sign * (stretch.untilMs - place.timeMs);
  const hasGained = () => place.timeMs !== stretch.fromMs;
  const spacingMs = () =>
    place.spacingMs ?? (keyFramesOnly ? LONGEST_GOP_MS : FIRST_FRAME_MS);
  const isNearEnd = () =>
    state !== 'unheard' &&
    !isRepeating() &&
    restMs() < NEAR_END_MS + spacingMs();
  const hasLastPicture = () =>
    !mayRunLate && Math.floor(restMs()) <= (place.spacingMs ?? 0);

  const silenceMs = usualMs => {
    const nextMs = Math.max(Math.min(spacingMs(), restMs()), 0) / speed;
    const isInDoubt =
      !hasGained() && !(resumesGop && restMs() <= ROUNDING_MS + spacingMs());
    if (!isNearEnd() || isInDoubt) {
      return Math.max(usualMs, SILENCE_MS + nextMs);
    }
    return hasLastPicture() ? SILENT_AT_END_MS : SILENT_NEAR_END_MS + nextMs;
  };

  const longestStepMs = () => {
    const isMidFile = state === 'flowing' || resumesGop;
    const usualMs = isMidFile && !isTrickPlay ? spacingMs() : LONGEST_GOP_MS;
    return SHORTEST_HOLE_MS + Math.max(usualMs, spacingMs());
  };

  const takePicture = (frame, reading) => {
    const stepMs = sign * (frame.recordedAt - place.timeMs);
    const isBeyond = stepMs > restMs() + OVERRUN_MS;
    if (isBeyond && isNearEnd()) {
      state = 'finished';
      reading.finish();
      return;
    }
    if (isBeyond || stepMs > longestStepMs()) {
      const skipTo = isBeyond ? stretch.untilMs : frame.recordedAt;
      state = 'jumped';
      reading.finish(unreadable({at: place.timeMs, skipTo}));
      return;
    }
    state = 'flowing';
    if (!place.gop && !reverse) {
      place.timeMs = Math.max(frame.recordedAt, segment.startMs);
    }
    place.timeMs = stepMs > 0 ? frame.recordedAt : place.timeMs;
    place.gop = frame.key ? {key: frame, count: 0} : place.gop;
    place.gop.count += 1;
    place.gop.endMs = place.timeMs;
    if (
      isTrickPlay &&
      isTooSlow(target.isFull() ? null : sign * place.timeMs)
    ) {
      state = 'tooSlow';
      reading.finish();
    }
    target.push(frame, reading, stretch.untilMs);
  };

  const take = (sent, reading) => {
    const isUseless = reverse && !sent.key;
    if (isUseless || (state !== 'leadingIn' && state !== 'flowing')) {
      return;
    }
    const frame = splice(sent);
    if (sent.kind === 'video') {
      place.spacingMs = nextSpacing(sent.recordedAt) ?? place.spacingMs;
    }
    if (frame?.kind === 'video') {
      takePicture(frame, reading);
    } else if (frame) {
      target.push(frame, reading, stretch.untilMs);
    }
  };

  const isLastKey =
    gop || target.isPatient
      ? key => gop !== null && isSameKey(key, gop.key)
      : likelyLastKey({fromMs, segment}, timers);
  const join = skippingLeadIn(reverse ? -Infinity : fromMs, isLastKey, take);

  const onFrame = (frame, reading) => {
    if (state === 'unheard' && frame.key) {
      state = 'leadingIn';
      mayRunLate =
        fromMs > segment.startMs && reading.notices.includes('timeEstimated');
    }
    join(frame, reading);
  };

  place.wasSilent = false;
  try {
    await read({...stretch, fromMs}, {onFrame, silenceMs});
  } catch (error) {
    if (!error.details?.isSilence || !(hasGained() || isNearEnd())) {
      throw error;
    }
    const isConfirmed = wasSilent && !hasGained();
    place.wasSilent = !(isNearEnd() && (hasLastPicture() || isConfirmed));
    return place.wasSilent ? 'brokenOff' : 'finished';
  }
  if (state === 'tooSlow') {
    return state;
  }
  if (isNearEnd()) {
    return 'finished';
  }
  return hasGained() ? 'brokenOff' : 'empty';
};
