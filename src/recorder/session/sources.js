// Opens a driver's live or playback source, and watches it until it is over.
import {isOffline} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, ignore, onAbort, unlessAborted} from '../../core/waiting.js';

const LEAD_STREAM_MS = 2000;
const FIRST_FRAME_MS = 12000;
// A "smart" codec, or a low frame rate, puts key frames this far apart.
const FIRST_KEY_FRAME_MS = 25000;
export const SILENCE_MS = 4000;
const WATCH_INTERVAL_MS = 250;

const noVideo = () =>
  new RecorderError('noSignal', 'No video is arriving on this channel');
const noKeyFrame = () =>
  new RecorderError(
    'noSignal',
    "Video arrives, but no key frame: shorten the camera's I-frame interval",
    {reason: 'keyFrame'},
  );

export const createSources = (session, timers) => {
  const closings = new Set();
  let flowingCount = 0;
  let provenOn = null;
  let leadStream = null;

  // The stream port may refuse a login that the web port took, so one stream
  // goes ahead alone: sixteen refusals would lock the account.
  const waitForTurn = async signal => {
    for (;;) {
      const connection = await unlessAborted(session.connection(), signal);
      if (provenOn === connection) {
        return {connection, done: ignore};
      }
      if (!leadStream) {
        let done;
        const opened = new Promise(resolve => {
          done = resolve;
        });
        leadStream = timers
          .withDeadline(opened, LEAD_STREAM_MS, noVideo)
          .catch(ignore)
          .then(() => {
            leadStream = null;
          });
        return {connection, done};
      }
      await unlessAborted(leadStream, signal);
    }
  };

  /**
   * Resolves when the source ends or `onFrame` calls `feed.finish()`, and
   * rejects when it fails or falls silent; `released` then waits for its slot.
   * `onFrame(frame, feed)`: `feed` has `audio`, `pause()`, `resume()` and `finish(error?)`.
   */
  const read = async ({open, onOpen, onFrame, silenceMs, signal}) => {
    const {connection, done} = await waitForTurn(signal);
    const controller = new AbortController();
    const earlyFrames = [];
    let source = null;
    let isPaused = false;
    let hasVideo = false;
    let isOver = false;
    // Counted in ticks, so that a stalled thread is not taken for a silent recorder.
    let quietMs = 0;
    let onOver;
    const over = new Promise(resolve => {
      onOver = resolve;
    });
    const closing = over
      .then(() => opening)
      .then(() => source?.close())
      .catch(ignore)
      .then(() => closings.delete(closing));

    const finish = error => {
      if (!isOver) {
        isOver = true;
        closings.add(closing);
        onOver(error);
      }
    };

    const feed = {
      audio: null,
      finish,
      pause: () => {
        if (!isPaused && !isOver) {
          isPaused = true;
          source.pause();
        }
      },
      resume: () => {
        if (isPaused && !isOver) {
          isPaused = false;
          quietMs = 0;
          source.resume();
        }
      },
    };
    const deliver = frame => {
      if (isOver) {
        return;
      }
      if (frame.kind === 'video') {
        flowingCount += hasVideo ? 0 : 1;
        hasVideo = true;
        quietMs = 0;
      }
      onFrame(frame, feed);
    };
    const sink = {
      frame: frame => (source ? deliver(frame) : earlyFrames.push(frame)),
      end: error => opening.then(() => finish(error), ignore),
    };

    const stopListening = onAbort(signal, () => finish(cancelled()));
    const patience = () => {
      if (hasVideo) {
        return [silenceMs?.() ?? SILENCE_MS, noVideo];
      }
      return source?.hasHeardVideo?.()
        ? [FIRST_KEY_FRAME_MS, noKeyFrame]
        : [FIRST_FRAME_MS, noVideo];
    };
    const stopWatchdog = timers.every(WATCH_INTERVAL_MS, () => {
      const [limitMs, makeError] = patience();
      quietMs += isPaused ? 0 : WATCH_INTERVAL_MS;
      if (quietMs > limitMs) {
        finish(makeError());
      }
    });
    const opening = Promise.resolve()
      .then(() => open(connection.driver, sink, controller.signal))
      .then(opened => {
        source = opened;
        provenOn = connection;
        feed.audio = opened.audio;
        earlyFrames.splice(0).forEach(deliver);
        if (!isOver) {
          onOpen?.(connection.driver, hasVideo);
        }
      })
      .catch(error => {
        session.refuse(error);
        finish(error);
      })
      .finally(done);

    const error = await over;
    stopWatchdog();
    stopListening();
    flowingCount -= hasVideo ? 1 : 0;
    if (!source) {
      controller.abort();
    }
    if (error && !signal.aborted) {
      provenOn = null;
      session.refuse(error);
      if (isOffline(error) && flowingCount === 0) {
        session.dropIfCurrent(connection);
      }
    }
    if (error) {
      throw error;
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
