// Reads one channel's footage in play order, across files, gaps and midnight:
// at the recorder's own speed where it has one, else key frame by key frame.
import {RecorderError} from '../../core/RecorderError.js';
import {throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {readFlowing} from './flowing.js';
import {skippingLeadIn} from './leadIn.js';
import {createStepper} from './stepping.js';

const GAP_MS = 1500;
const POLL_MS = 40;
const UNREADABLE = ['noRecording', 'badReply'];
const SECOND_TRY_MS = 300;
// More in a row than this is the recorder's fault and not the files'.
const MOST_FILES_SKIPPED = 3;

const checkAbility = ({supportsPlayback, supportsReverse}, reverse) => {
  if (!supportsPlayback || (reverse && !supportsReverse)) {
    const lacking = supportsPlayback ? 'reverse playback' : 'playback';
    throw new RecorderError('unsupported', `This recorder has no ${lacking}`);
  }
};

/**
 * Fills `buffer` (a footage buffer) from `fromMs` on, and resolves at the last
 * footage. `request` is `{channel, stream, speed, reverse, unpaced, keyFramesOnly, audio}`.
 * `onStep()` says that only key frames will come.
 */
export const readFootage = async (services, options) => {
  const {session, sources, search, timers} = services;
  const {request, fromMs, buffer, clock, onStep, signal} = options;
  const {channel, speed, reverse} = request;
  const {sign} = clock;
  const connection = await unlessAborted(session.connection(), signal);
  checkAbility(connection.info(), reverse);
  const {playback} = connection.driver;
  const {failedSpeeds} = connection;
  const ownSpeeds = reverse ? playback.reverseSpeeds : playback.speeds;
  const isStepping = () =>
    !ownSpeeds.includes(speed) || failedSpeeds.has(sign * speed);
  const giveUpSpeed =
    (reverse || speed > 1) && (() => failedSpeeds.add(sign * speed));

  const find = timeMs => {
    const crossesFiles = isStepping() || playback.crossesFiles;
    return search.findStretch(channel, timeMs, {reverse, crossesFiles, signal});
  };

  const read = async (changes, {onFrame, silenceMs}) => {
    const opened = {...request, ...changes};
    await sources.released();
    throwIfAborted(signal);
    return sources.read({
      signal,
      silenceMs,
      open: (driver, sink, openSignal) =>
        driver.openPlayback({...opened, signal: openSignal}, sink),
      onFrame: skippingLeadIn(opened, onFrame),
    });
  };

  const reader = {...options, timers, read, find};
  const step = createStepper(reader);

  /** The instant to go on from; null if the file gave nothing. */
  const readStretch = async stretch => {
    const steps = isStepping();
    const {horizon} = buffer;
    if (steps) {
      onStep();
    }
    try {
      const nextMs = await (steps
        ? step(stretch)
        : readFlowing(reader, stretch, giveUpSpeed));
      const isStuck = nextMs === stretch.fromMs && steps === isStepping();
      return isStuck ? null : nextMs;
    } catch (error) {
      const gained = buffer.horizon > Math.max(horizon, sign * stretch.fromMs);
      // Some recorders accept a file that they cannot read, and send nothing.
      const isMute = error.code === 'noSignal' && buffer.horizon === horizon;
      if (!isMute && !UNREADABLE.includes(error.code)) {
        throw error;
      }
      return gained ? sign * buffer.horizon : null;
    }
  };

  /** A file gets a second try before it counts as unreadable. */
  const readTwice = async stretch =>
    (await readStretch(stretch)) ??
    timers.sleep(SECOND_TRY_MS, signal).then(() => readStretch(stretch));

  let reachedMs = fromMs;
  let skippedFiles = 0;
  let stretch = await find(fromMs);
  while (stretch) {
    if (sign * (stretch.fromMs - reachedMs) > GAP_MS) {
      buffer.pushGap(stretch.fromMs);
    }
    // No slot is held through a gap, or while the buffer has enough. The first
    // seek never waits: it may be aimed ahead of the clock on purpose.
    while (stretch.fromMs !== fromMs && !buffer.wants(stretch.fromMs)) {
      await timers.sleep(POLL_MS, signal);
    }
    const nextMs = await readTwice(stretch);
    skippedFiles = nextMs === null ? skippedFiles + 1 : 0;
    if (skippedFiles > MOST_FILES_SKIPPED) {
      throw new RecorderError('noSignal', 'The recordings cannot be read');
    }
    // The rest of an unreadable file is passed over like a gap.
    const {startMs, endMs} = stretch.segment;
    reachedMs = nextMs ?? stretch.fromMs;
    stretch = await find(nextMs ?? (reverse ? startMs : endMs));
  }
};
