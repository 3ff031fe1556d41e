// Reads one channel's footage in play order, across files, gaps and midnight:
// at the recorder's own speed where it has one, else key frame by key frame.
// Only the recorder's list makes a gap. Listed footage that does not come is a
// failure, and the next call goes on from the very frame that this one reached.
import {gaveNoVideo} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {SHORTEST_GAP_MS} from '../../core/segments.js';
import {throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {readFlowing} from './flowing.js';
import {createStepper} from './stepping.js';
import {unreadable} from './unreadable.js';

// Players take at most 60 frames a second; beyond that, key frames only.
const FASTEST_FULL_SPEED = 2;
const SKIP_MS = 10000;

/**
 * @typedef {object} FootageRequest
 * @property {number} channel
 * @property {'main' | 'sub'} stream
 * @property {number} speed
 * @property {boolean} reverse
 * @property {boolean} audio
 * @property {boolean} keyFramesOnly
 * @property {boolean} unpaced
 *
 * @typedef {object} Place How far a channel has been read.
 * @property {number} timeMs
 * @property {number} soughtMs Where reading was asked to start.
 * @property {{key: object, count: number, endMs?: number, untilMs?: number} | null} gop The last key
 *   frame, the pictures had from it on, where they end, and where their stretch is listed to.
 * @property {number} longestGopMs
 * @property {number | null} spacingMs Between pictures.
 * @property {{picture: object, delayMs: number} | null} silentAfter The picture after which the
 *   last source fell silent, and the longest delay before that.
 * @property {boolean} isStepping
 *
 * @typedef {object} FootageTarget Where footage goes: a tile's buffer, or a file.
 * @property {(frame, reading, untilMs: number) => void} push `untilMs` is where its file is listed to end.
 * @property {(timeMs: number) => void} reach No picture will come before this.
 * @property {(fromMs: number, untilMs: number) => void} cross Nothing is listed between these, which may be equal.
 * @property {(timeMs: number, signal) => Promise} wanted Resolves once footage from there is needed.
 * @property {() => boolean} isFull
 * @property {() => number} position The instant on screen, times the direction.
 * @property {(signal, read: Function) => Promise} holdSlot For a source that flows; see `slots.js`.
 * @property {(read: Function) => Promise} inTurn For a source that gives one picture.
 * @property {boolean} [isPatient] Having every picture matters more than having one soon.
 */

/** @returns {FootageRequest} */
export const footageRequest = ({
  channel,
  stream,
  speed = 1,
  reverse = false,
  audio,
  unpaced = false,
}) => ({
  channel,
  stream,
  speed,
  reverse,
  unpaced,
  audio: audio && speed === 1 && !reverse,
  keyFramesOnly: reverse || speed > FASTEST_FULL_SPEED,
});

/** @returns {Place} */
export const placeAt = timeMs => ({
  timeMs: Math.round(timeMs),
  soughtMs: Math.round(timeMs),
  gop: null,
  spacingMs: null,
  longestGopMs: 0,
  silentAfter: null,
  isStepping: false,
});

const checkAbility = ({supportsPlayback, supportsReverse}, reverse) => {
  if (!supportsPlayback || (reverse && !supportsReverse)) {
    const lacking = supportsPlayback ? 'reverse playback' : 'playback';
    throw new RecorderError('unsupported', `This recorder has no ${lacking}`);
  }
};

/** A disk that is starting makes a recorder say this of a request that has just worked. */
const blamesRequest = ({code}) => code === 'unsupported' || code === 'badInput';

/** Skip goes a little way on in a file that has given pictures, and past one that has given none. */
const skipFrom = ({timeMs, soughtMs, gop}, {startMs, endMs}, reverse) => {
  const keyMs = gop?.key.recordedAt;
  const strideMs = keyMs >= startMs && keyMs < endMs ? SKIP_MS : Infinity;
  const skipTo = reverse
    ? Math.max(timeMs - strideMs, startMs)
    : Math.min(Math.max(timeMs, soughtMs) + strideMs, endMs);
  return {at: timeMs, skipTo};
};

/**
 * Resolves at the last footage.
 * @param {{request: FootageRequest, place: Place, target: FootageTarget, signal}} options
 */
export const readFootage = async (services, options) => {
  const {session, sources, search, timers} = services;
  const {request, place, target, signal} = options;
  const {channel, speed, reverse} = request;
  const sign = reverse ? -1 : 1;
  const connection = await unlessAborted(session.connection(), signal);
  checkAbility(connection.info(), reverse);
  const {driver, failedSpeeds} = connection;

  const mustStep = () =>
    !driver.playback[reverse ? 'reverseSpeeds' : 'speeds'].includes(speed) ||
    failedSpeeds.has(sign * speed);

  const find = (timeMs, isBetweenFiles) =>
    search.findStretch(channel, timeMs, {
      reverse,
      crossesFiles: mustStep() || driver.playback.crossesFiles,
      isBetweenFiles,
      signal,
    });

  /** A file that broke off is not left just because its estimated times have passed its end. */
  const findRest = async () => {
    const {timeMs, gop} = place;
    if (reverse || gop?.endMs !== timeMs || timeMs < gop.untilMs) {
      return find(timeMs);
    }
    const rest = await find(gop.untilMs - 1);
    return rest && {...rest, fromMs: Math.max(rest.fromMs, timeMs)};
  };

  const read = (seek, listeners) =>
    sources.read({
      signal,
      ...listeners,
      open: (opener, sink, openSignal) =>
        opener.openPlayback({...request, ...seek, signal: openSignal}, sink),
    });

  const step = createStepper({
    ...options,
    timers,
    find,
    read: (...call) => sources.released().then(() => read(...call)),
  });

  const readInSlot = (seek, {onFrame, silenceMs}) =>
    target.holdSlot(signal, (slotSignal, onServed) =>
      read(seek, {
        signal: slotSignal,
        silenceMs,
        onFrame: (frame, reading) => {
          if (frame.key) {
            onServed();
          }
          onFrame(frame, reading);
        },
      }),
    );

  const flow = stretch =>
    readFlowing({...options, timers, read: readInSlot}, stretch).catch(error =>
      error.code === 'unsupported' && sign * speed !== 1
        ? 'tooSlow'
        : Promise.reject(error),
    );

  const readStretch = async stretch => {
    const failure = cause =>
      unreadable(skipFrom(place, stretch.segment, reverse), cause);
    const outcome = await (place.isStepping ? step : flow)(stretch).catch(
      error => {
        throwIfAborted(signal);
        search.doubtDisk();
        const isLapse = place.gop !== null && blamesRequest(error);
        throw gaveNoVideo(error) || isLapse ? failure(error) : error;
      },
    );
    throwIfAborted(signal);
    if (outcome === 'empty') {
      throw failure();
    }
    return outcome;
  };

  // Where the last file's pictures ended, which may be short of its listed end.
  let endedMs = null;
  for (;;) {
    place.isStepping = mustStep();
    const stretch = await (endedMs === null
      ? findRest()
      : find(place.timeMs, true));
    throwIfAborted(signal);
    const reachedMs = endedMs ?? place.timeMs;
    place.timeMs = stretch?.fromMs ?? place.timeMs;
    target.cross(reachedMs, stretch?.fromMs ?? sign * Infinity);
    if (!stretch) {
      return;
    }
    // No slot is held through a gap, or while the target has enough.
    const dueMs = sign * Math.min(sign * place.timeMs, sign * stretch.untilMs);
    await target.wanted(dueMs, signal);
    const outcome = await readStretch(stretch);
    endedMs = null;
    if (outcome === 'tooSlow') {
      failedSpeeds.add(sign * speed);
    } else if (outcome === 'finished') {
      const next = sign * place.timeMs + (place.spacingMs ?? Infinity);
      const isShort = next < sign * stretch.untilMs - SHORTEST_GAP_MS;
      endedMs = isShort ? sign * next : stretch.untilMs;
      place.timeMs = stretch.untilMs;
      target.reach(endedMs);
    }
  }
};
