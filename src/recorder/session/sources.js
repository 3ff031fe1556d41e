// Opens a driver's live or playback source, and watches it until it is over.
import {isOffline} from '../../core/failures.js';
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, ignore, onAbort, unlessAborted} from '../../core/waiting.js';
import {
  createPatience,
  createTrickleWatch,
  FIRST_FRAME_MS,
  FIRST_KEY_FRAME_MS,
} from './patience.js';

const WATCH_INTERVAL_MS = 250;

/**
 * @typedef {object} Reading A reader's hold on its source.
 * @property {import('../../core/shapes.js').AudioFormat | null} audio
 * @property {string[]} notices The source's.
 * @property {Function} pause
 * @property {Function} resume
 * @property {(error?: Error) => void} finish
 */

const noVideo = () =>
  new RecorderError('noSignal', 'No video is arriving on this channel', {
    isSilence: true,
  });
// A camera that has died and a link that has stalled look alike until the next try.
const stalled = () =>
  new RecorderError('noSignal', 'The video has stopped arriving', {
    reason: 'stalled',
    isSilence: true,
  });
const noPictureYet = () =>
  new RecorderError('noSignal', 'Connected, but no picture has come yet', {
    reason: 'late',
  });
const noKeyFrame = () =>
  new RecorderError(
    'noSignal',
    "Video arrives, but no key frame: shorten the camera's I-frame interval",
    {reason: 'keyFrame'},
  );

export const createSources = (session, timers) => {
  const closings = new Set();
  const flowing = new Set();

  /**
   * Resolves when the source ends or `onFrame(frame, reading)` finishes it, and
   * rejects when it fails or falls silent; `released` then waits for its slot.
   * `silenceMs(usualMs, longestDelayMs)` may change how long a flowing source can be quiet. With
   * `onOverdue(error)`, one that sends nothing is reported there, first as late, and kept for a whole GOP.
   * `onSkipped(picture)` hears of those that come before the first key frame, and
   * `onTrickle(ms)` of how long an unfinished one has been arriving.
   */
  const read = async ({
    open,
    onOpen,
    onFrame,
    onSkipped,
    onTrickle,
    onOverdue,
    closesUrgently,
    silenceMs = usualMs => usualMs,
    signal,
  }) => {
    const connection = await unlessAborted(session.connection(), signal);
    const controller = new AbortController();
    const patience = createPatience();
    const trickle = createTrickleWatch();
    connection.countBytes(controller.signal, trickle.noteBytes);
    const earlyFrames = [];
    /** @type {'opening' | 'awaitingPicture' | 'flowing' | 'over'} */
    let state = 'opening';
    let source = null;
    let isPaused = false;
    // Counted in ticks, so that a stalled thread is not taken for a silent recorder.
    let quietMs = 0;
    let onOver;
    const over = new Promise(resolve => {
      onOver = resolve;
    });
    const closing = over
      .then(async () => {
        await opening;
        await source?.close({isUrgent: closesUrgently?.()});
      })
      // A slot that cannot be given back is freed when its socket goes.
      .catch(ignore)
      .then(() => closings.delete(closing));

    const finish = error => {
      if (state !== 'over') {
        state = 'over';
        if (flowing.delete(reading)) {
          connection.noteWorking();
        }
        closings.add(closing);
        onOver(error);
      }
    };

    const setPaused = wanted => {
      if (wanted !== isPaused && state !== 'over') {
        isPaused = wanted;
        quietMs = 0;
        source[wanted ? 'pause' : 'resume']();
      }
    };

    /** @type {Reading} */
    const reading = {
      audio: null,
      get notices() {
        return source.notices ?? [];
      },
      finish,
      pause: () => setPaused(true),
      resume: () => setPaused(false),
    };

    const deliver = frame => {
      if (state === 'opening') {
        earlyFrames.push(frame);
      } else if (state !== 'over') {
        trickle.noteFrame();
        if (frame.kind === 'video') {
          state = 'flowing';
          flowing.add(reading);
          patience.notePicture(frame.timeMs, quietMs);
          quietMs = 0;
        }
        onFrame(frame, reading);
      }
    };

    const watch = () => {
      quietMs += isPaused ? 0 : WATCH_INTERVAL_MS;
      const trickleMs = trickle.after(WATCH_INTERVAL_MS);
      if (trickleMs > 0 && source?.hasHeardVideo?.()) {
        onTrickle?.(trickleMs);
      }
      if (state === 'flowing') {
        const limitMs =
          trickleMs > 0
            ? FIRST_KEY_FRAME_MS
            : silenceMs(patience.silenceMs(), patience.longestDelayMs());
        if (quietMs > limitMs) {
          finish(stalled());
        }
      } else if (source?.hasHeardVideo?.()) {
        if (quietMs > FIRST_KEY_FRAME_MS) {
          finish(noKeyFrame());
        }
      } else if (quietMs > (onOverdue ? FIRST_KEY_FRAME_MS : FIRST_FRAME_MS)) {
        finish(noVideo());
      } else if (quietMs === FIRST_FRAME_MS) {
        onOverdue?.(noVideo());
      } else if (quietMs === REPLY_TIMEOUT_MS && state === 'awaitingPicture') {
        onOverdue?.(noPictureYet());
      }
    };

    const sink = {
      frame: deliver,
      skipped: picture => {
        trickle.noteFrame();
        if (picture && state === 'awaitingPicture') {
          onSkipped?.(picture);
        }
      },
      end: error => opening.then(() => finish(error)),
    };
    const stopListening = onAbort(signal, () => finish(cancelled()));
    const stopWatching = timers.every(WATCH_INTERVAL_MS, watch);
    const opening = Promise.resolve()
      .then(() => open(connection.driver, sink, controller.signal))
      .then(opened => {
        source = opened;
        reading.audio = opened.audio;
        state = state === 'over' ? state : 'awaitingPicture';
        earlyFrames.splice(0).forEach(deliver);
        if (state !== 'over') {
          onOpen?.(connection.driver, state === 'flowing');
        }
      })
      .catch(error => {
        session.noteFailure(connection, error);
        finish(error);
      });

    const error = await over;
    stopWatching();
    stopListening();
    if (!source) {
      controller.abort();
    }
    if (error && !signal.aborted) {
      session.noteFailure(connection, error);
      if (isOffline(error) && flowing.size === 0) {
        session.dropIfCurrent(connection);
      }
    }
    if (error) {
      throw connection.explain(error);
    }
    await closing;
  };

  /** Resolves once every source that is over has given its slot back. */
  const released = async () => {
    // Sources aborted later in this turn count too. A timer would not do: Android
    // fires none while the app is in the background.
    await Promise.resolve();
    await Promise.all(closings);
  };

  return {read, released};
};
