// A Source for a stream that does not describe itself, so that its audio is
// known only from the data.
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, onAbort} from '../../core/waiting.js';

const AUDIO_WAIT_MS = 500;
const FIRST_PICTURE_MS = 8000;

/**
 * `transport` has `pause`, `resume` and `close`. Feed the result with `video`,
 * `audio` and `end`. `opened` gives the Source once the tracks are known; if
 * it rejects, the transport has been closed.
 */
export const createPushedSource = (
  timers,
  {audio, signal},
  sink,
  transport,
) => {
  let opening;
  let audioTrack = null;
  let hasPicture = false;
  let ended = false;
  let closing = null;
  let stopWatching = null;
  const opened = new Promise((resolve, reject) => {
    opening = {resolve, reject};
  });

  const stopWaiting = () => {
    const waiting = opening;
    opening = null;
    stopTimer();
    stopWatching?.();
    return waiting;
  };

  const close = () => {
    ended = true;
    closing ??= Promise.resolve(transport.close());
    return closing;
  };

  const open = () =>
    stopWaiting()?.resolve({
      audio: audioTrack,
      pause: () => transport.pause(),
      resume: () => transport.resume(),
      close,
    });

  const end = error => {
    if (ended) {
      return;
    }
    if (error && opening && !hasPicture) {
      const {reject} = stopWaiting();
      close().then(() => reject(error));
      return;
    }
    ended = true;
    open();
    sink.end(error);
  };

  let stopTimer = timers.after(FIRST_PICTURE_MS, () =>
    end(new RecorderError('noSignal', 'The recorder sent no picture.')),
  );
  stopWatching = onAbort(signal, () => end(cancelled()));

  return {
    opened,
    end,
    hasPicture: () => hasPicture,
    video(frame) {
      if (ended) {
        return;
      }
      if (!hasPicture && audio && !audioTrack) {
        stopTimer();
        stopTimer = timers.after(AUDIO_WAIT_MS, open);
      } else if (!hasPicture) {
        open();
      }
      hasPicture = true;
      sink.frame(frame);
    },
    audio(track, frame) {
      if (audio && opening) {
        audioTrack = track;
      }
      if (audioTrack && hasPicture && !ended) {
        open();
        sink.frame(frame);
      }
    },
  };
};
