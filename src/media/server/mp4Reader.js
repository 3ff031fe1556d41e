// One player's copy of an endless MP4. Each has its own timeline, since a player
// counts from zero and a slow one is sent less than the others.
import {createMuxer} from '../mp4/muxer.js';
import {createSocketWriter} from './socketWriter.js';

const MAX_BACKLOG_BYTES = 2 * 1024 * 1024;
// Decoders give nothing out until several frames have gone in, and ExoPlayer
// waits for a little buffer. A key frame that stays alone is therefore repeated.
const LONE_FRAME_WAIT_MS = 300;
const LONE_FRAME_REPEATS = 8;
const LONE_FRAME_MS = 40;

/** `firstFrames` start with a key frame, or are empty. */
export const createMp4Reader = ({timers}, socket, tracks, firstFrames) => {
  const writer = createSocketWriter(socket);
  const muxer = createMuxer(tracks, writer.write);
  let needsKeyFrame = true;
  let hasStarted = false;
  let cancelRepeat = null;
  let frameMs = 0;

  const repeat = keyFrame => {
    for (let count = 0; count < LONE_FRAME_REPEATS; count++) {
      muxer.hold(keyFrame, LONE_FRAME_MS);
    }
  };

  const watchForLoneFrame = frame => {
    cancelRepeat?.();
    const waitMs = (frame.durationMs ?? 0) + LONE_FRAME_WAIT_MS;
    cancelRepeat = hasStarted
      ? null
      : timers.after(waitMs, () => repeat(frame));
    hasStarted = true;
  };

  const write = frame => {
    const backlogBytes = writer.backlogBytes();
    if (backlogBytes > MAX_BACKLOG_BYTES) {
      needsKeyFrame = true;
    } else if (needsKeyFrame && frame.key && backlogBytes === 0) {
      needsKeyFrame = false;
      muxer.skip();
    }
    if (needsKeyFrame) {
      return;
    }
    if ((!hasStarted || cancelRepeat) && frame.kind === 'video') {
      watchForLoneFrame(frame);
    }
    const startMs = muxer.endMs();
    muxer.write(frame);
    frameMs = muxer.endMs() - startMs || frameMs;
  };

  socket.once('close', () => cancelRepeat?.());

  // The opening burst says nothing about how fast the player reads.
  for (const frame of firstFrames) {
    write(frame);
    writer.forgetBacklog();
  }

  return {
    write,
    endMs: muxer.endMs,
    frameMs: () => frameMs,
    recordedAt: muxer.recordedAt,
    close() {
      cancelRepeat?.();
      socket.destroy();
    },
  };
};
