// Moving video at one address, for whichever player asks: bare frames for the
// frame player, and an endless MP4 or HLS for a native one.
import {createEndlessMp4} from './endlessMp4.js';
import {createHlsOnDemand} from './hlsOnDemand.js';
import {createRecentFrames, isVideo} from './recentFrames.js';

const NATIVE_STREAMS = {mp4: createEndlessMp4, hls: createHlsOnDemand};
const HIDDEN_FRAME_MS = 1;

/** A native player cannot leave a frame out, so a hidden one goes by in a blink. */
export const forNativePlayer = frame =>
  frame.isHidden ? {...frame, durationMs: HIDDEN_FRAME_MS} : frame;

/** @param {import('./frameLines.js').FrameReader} reader */
const createFrameSender = reader => {
  let needsKeyFrame = true;
  let shownNals = null;
  return frame => {
    needsKeyFrame = reader.isBehind() || (needsKeyFrame && !frame.key);
    // Playback repeats a key frame only to keep a native player from starving.
    const isRepeat = frame.key && frame.nals === shownNals;
    if (!needsKeyFrame && !isRepeat) {
      shownNals = frame.isHidden ? null : frame.nals;
      reader.send(frame);
    }
  };
};

export const createMovingFeed = (tracks, settings) => {
  const recent = createRecentFrames();
  const takeOpening = () => recent.takeOpening().map(forNativePlayer);
  const native = NATIVE_STREAMS[settings.format](tracks, takeOpening, settings);
  let senders = [];

  return {
    isPaused: false,
    describe: native.describe,
    serve: native.serve,
    isOver: native.isOver,
    recordedAt: native.recordedAt,
    close: native.close,
    latestGop: recent.latestGop,

    write(frame) {
      recent.keep(frame);
      native.write(forNativePlayer(frame));
      for (let index = 0; index < senders.length; index++) {
        if (senders[index].isOpen()) {
          senders[index].send(frame);
        }
      }
    },

    addFrameReader(reader) {
      const send = createFrameSender(reader);
      senders = senders.filter(({isOpen}) => isOpen());
      senders.push({send, isOpen: reader.isOpen});
      // The player hurries through these, so their sound would only be late.
      recent.takeOpening().filter(isVideo).forEach(send);
    },

    framesUpTo: positionMs =>
      recent.upTo({
        recordedAt: native.recordedAt(positionMs),
        behindMs: native.behindMs(positionMs),
      }),
  };
};
