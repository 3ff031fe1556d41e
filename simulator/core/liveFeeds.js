// Live video. Each camera stream has one encoder that all its viewers share, so
// a new viewer joins in the middle of a GOP, as on a real device.
import {
  audioFrames,
  keyIndexFrom,
  videoFrame,
  writeTogether,
} from './frames.js';

const MAX_BACKLOG_BYTES = 4 << 20;
const MAX_CATCH_UP_MS = 5000;

const createEncoder = (recorder, channel, stream) => {
  const {quirks} = recorder;
  const viewers = new Set();
  let clip = recorder.video(channel, stream);
  // Frame `tick` is due at tick * frameMs and shows picture tick + phase.
  let tick;
  let phase = 0;
  let timer;

  const currentTick = () => Math.ceil(recorder.now() / clip.frameMs);

  const deliver = (viewer, frame) => {
    if (viewer.outlet.writableLength > MAX_BACKLOG_BYTES) {
      viewer.needsKey = true;
    } else if (frame.key || !viewer.needsKey) {
      viewer.needsKey = false;
      const sound =
        viewer.tone && !quirks.audioSilent
          ? audioFrames(viewer.tone, frame.timeMs, clip.frameMs)
          : [];
      writeTogether(viewer.outlet, () =>
        [frame, ...sound].forEach(each => viewer.onFrame(each)),
      );
    }
  };

  const followSettings = () => {
    const wanted = recorder.video(channel, stream);
    if (wanted !== clip) {
      tick = Math.ceil((tick * clip.frameMs) / wanted.frameMs);
      phase = -tick;
      clip = wanted;
    }
  };

  const run = () => {
    followSettings();
    const isFrozen = quirks.frozenChannels?.includes(channel);
    const isFarBehind = recorder.now() - tick * clip.frameMs > MAX_CATCH_UP_MS;
    if (isFrozen || isFarBehind) {
      tick = currentTick() + 1;
      viewers.forEach(viewer => (viewer.needsKey = true));
    }
    for (; tick * clip.frameMs <= recorder.now(); tick++) {
      const facts = {channel, stream, live: true, timeMs: tick * clip.frameMs};
      const frame = videoFrame(clip, tick + phase, facts);
      viewers.forEach(viewer => deliver(viewer, frame));
    }
    schedule();
  };

  const schedule = () => {
    clearTimeout(timer);
    if (viewers.size > 0) {
      timer = setTimeout(run, Math.ceil(tick * clip.frameMs - recorder.now()));
    }
  };

  return {
    add(viewer) {
      if (viewers.size === 0) {
        tick = currentTick();
      }
      viewers.add(viewer);
      schedule();
    },
    remove(viewer) {
      viewers.delete(viewer);
      schedule();
    },
    restartGop() {
      const next = viewers.size > 0 ? tick : currentTick();
      phase = keyIndexFrom(clip, next + phase, 1) - next;
    },
  };
};

export const createLiveFeeds = recorder => {
  const encoders = new Map();
  const encoderFor = (channel, stream) => {
    const name = `${channel}/${stream}`;
    if (!encoders.has(name)) {
      encoders.set(name, createEncoder(recorder, channel, stream));
    }
    return encoders.get(name);
  };

  return {
    /** Calls `onFrame` until `close()`, or until the `outlet` stream closes. */
    openLive({channel, stream, audio, outlet}, onFrame) {
      const encoder = encoderFor(channel, stream);
      const viewer = {outlet, onFrame, tone: audio && recorder.audio()};
      const release = recorder.hold('liveStreams');
      const close = () => {
        outlet.off('close', close);
        encoder.remove(viewer);
        release();
      };
      outlet.on('close', close);
      encoder.add(viewer);
      if (recorder.quirks.keyFrameOnOpen) {
        encoder.restartGop();
      }
      if (outlet.destroyed) {
        close();
      }
      return {close};
    },

    requestKeyFrame(channel, stream) {
      recorder.keyFrameRequests.push({channel, stream});
      if (!recorder.quirks.ignoresKeyFrameRequests) {
        encoderFor(channel, stream).restartGop();
      }
    },
  };
};
