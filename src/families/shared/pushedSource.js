// A Source for a stream that does not describe itself, so that its audio is
// known only from the data.
import {cancelled, onAbort} from '../../core/waiting.js';

const AUDIO_WAIT_MS = 500;

/**
 * `transport` has `pause`, `resume` and `close`. Feed the result with `video`,
 * `audio` and `end`, and call `heardVideo(picture?)` for one that is dropped for want
 * of a key frame. `opened` gives the Source once the tracks are known; if it
 * rejects, the transport has been closed.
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
  let hasHeardVideo = false;
  let stopTimer = null;
  let ended = false;
  let closing = null;
  let stopWatching = null;
  const opened = new Promise((resolve, reject) => {
    opening = {resolve, reject};
  });

  const stopWaiting = () => {
    const waiting = opening;
    opening = null;
    stopTimer?.();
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
      hasHeardVideo: () => hasHeardVideo,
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

  const noteVideo = () => {
    if (hasHeardVideo || ended) {
      return;
    }
    hasHeardVideo = true;
    if (audio && !audioTrack) {
      stopTimer = timers.after(AUDIO_WAIT_MS, open);
    } else {
      open();
    }
  };

  stopWatching = onAbort(signal, () => end(cancelled()));

  return {
    opened,
    end,
    heardVideo(picture) {
      sink.skipped?.(picture);
      noteVideo();
    },
    hasPicture: () => hasPicture,
    video(frame) {
      if (ended) {
        return;
      }
      noteVideo();
      hasPicture = true;
      sink.frame(frame);
    },
    audio(track, frame) {
      if (audio && opening) {
        audioTrack = track;
      }
      if (audioTrack && hasHeardVideo) {
        open();
      }
      if (audioTrack && hasPicture && !ended) {
        sink.frame(frame);
      }
    },
  };
};
