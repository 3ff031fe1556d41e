// Reads a stretch of footage from one source, at the recorder's own speed.
//
// Listed ends are only roughly right, and many recorders mark one by silence
// alone, which a stalled link also makes. So silence short of the last picture
// ends a file only if a second source gets as far, and falls silent there too.
// Silence is only what outlasts the delays that these sources have come back from.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {FIRST_FRAME_MS, SILENCE_MS} from '../session/patience.js';
import {
  createSplice,
  isSamePicture,
  likelyLastKey,
  skippingLeadIn,
} from './leadIn.js';
import {createSpacing} from './spacing.js';
import {createSpeedTrial} from './speedTrial.js';
import {unreadable} from './unreadable.js';

const NEAR_END_MS = 5000;
const ROUNDING_MS = 1000;
const SILENT_NEAR_END_MS = 2000;
const SILENT_AT_END_MS = 300;
const DELAYS_OUTLASTED = 2;
const OVERRUN_MS = 3000;
const SHORTEST_HOLE_MS = 5000;

/**
 * Moves the reader's place on as frames come. Resolves to 'finished' at the
 * stretch's end, 'brokenOff' short of it, 'empty' if nothing new came, or 'tooSlow'.
 */
export const readFlowing = async (reader, stretch) => {
  const {read, request, place, target, timers} = reader;
  const {speed, reverse, keyFramesOnly} = request;
  const {segment} = stretch;
  const {gop, silentAfter} = place;
  const sign = reverse ? -1 : 1;
  const isTrickPlay = sign * speed !== 1;
  // Some recorders start at the key frame after the time asked for.
  const resumesGop =
    !reverse &&
    gop?.endMs === place.timeMs &&
    gop.key.recordedAt >= segment.startMs;
  const fromMs = resumesGop ? gop.key.recordedAt : place.timeMs;
  // Estimated times run up to a GOP late, and so past the file's end.
  const pastEndMs = resumesGop ? Math.max(fromMs - (segment.endMs - 1), 0) : 0;
  const {splice, isRepeating} = createSplice(gop);
  const nextSpacing = createSpacing();
  const isTooSlow = createSpeedTrial(timers, speed);
  // Stepping is quicker, but would cost a file the frames between key frames.
  const mayStep = isTrickPlay && (keyFramesOnly || !target.isPatient);
  /** @type {'unheard' | 'leadingIn' | 'flowing' | 'finished' | 'tooSlow' | 'jumped'} */
  let state = 'unheard';
  let mayRunLate = false;
  let lastSent = null;
  let delayMs = silentAfter?.delayMs ?? 0;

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
  const isWhereSilenceFell = () =>
    silentAfter !== null &&
    (lastSent.recordedAt === silentAfter.picture.recordedAt ||
      isSamePicture(lastSent, silentAfter.picture));
  const isAtEnd = () =>
    isNearEnd() && (hasLastPicture() || isWhereSilenceFell());

  const silenceMs = (usualMs, longestDelayMs) => {
    delayMs = Math.min(Math.max(delayMs, longestDelayMs), SILENCE_MS);
    const leftMs = mayRunLate ? Infinity : Math.max(restMs(), 0);
    const nextMs = Math.min(spacingMs(), leftMs) / speed;
    const isInDoubt =
      !hasGained() && !(resumesGop && restMs() <= ROUNDING_MS + spacingMs());
    if (!isNearEnd() || isInDoubt) {
      return Math.max(usualMs, SILENCE_MS + nextMs);
    }
    const leastMs = isAtEnd() ? SILENT_AT_END_MS : SILENT_NEAR_END_MS;
    return hasLastPicture()
      ? SILENT_AT_END_MS
      : nextMs + Math.max(leastMs, DELAYS_OUTLASTED * delayMs);
  };

  const longestStepMs = () => {
    const isMidFile = state === 'flowing' || resumesGop;
    const usualMs = isMidFile && !isTrickPlay ? spacingMs() : LONGEST_GOP_MS;
    return SHORTEST_HOLE_MS + Math.max(usualMs, spacingMs());
  };

  const takePicture = (frame, reading) => {
    const stepMs = sign * (frame.recordedAt - place.timeMs);
    const lateMs = mayRunLate ? place.longestGopMs + spacingMs() : 0;
    const isBeyond = stepMs > restMs() + Math.max(OVERRUN_MS, lateMs);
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
    place.gop.untilMs = stretch.untilMs;
    place.longestGopMs = Math.max(
      place.longestGopMs,
      frame.recordedAt - place.gop.key.recordedAt,
    );
    if (mayStep && isTooSlow(target.isFull() ? null : sign * place.timeMs)) {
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
      ? key => gop !== null && isSamePicture(key, gop.key)
      : likelyLastKey({fromMs, segment}, timers);
  const join = skippingLeadIn(reverse ? -Infinity : fromMs, isLastKey, take);

  const onFrame = (sent, reading) => {
    const frame =
      pastEndMs > 0 ? {...sent, recordedAt: sent.recordedAt + pastEndMs} : sent;
    lastSent = frame.kind === 'video' ? frame : lastSent;
    if (state === 'unheard' && frame.key) {
      state = 'leadingIn';
      mayRunLate =
        fromMs > segment.startMs && reading.notices.includes('timeEstimated');
    }
    join(frame, reading);
  };

  place.silentAfter = null;
  try {
    await read({...stretch, fromMs: fromMs - pastEndMs}, {onFrame, silenceMs});
  } catch (error) {
    if (!error.details?.isSilence || !(hasGained() || isNearEnd())) {
      throw error;
    }
    place.silentAfter = isAtEnd() ? null : {picture: lastSent, delayMs};
    return isAtEnd() ? 'finished' : 'brokenOff';
  }
  if (state === 'tooSlow') {
    return state;
  }
  if (isNearEnd()) {
    return 'finished';
  }
  return hasGained() ? 'brokenOff' : 'empty';
};
