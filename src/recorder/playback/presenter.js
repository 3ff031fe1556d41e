// Writes one tile's due frames to its player, all of them or key frames only,
// and knows whether the player has got to the last one.
import {createRetimer} from './retimer.js';

// Players take at most 60 frames a second; beyond that, key frames only.
const FASTEST_FULL_SPEED = 2;
const SHORTEST_FRAME_MS = 16;
// What a phone can decode at once, as pixels on screen: four 1080p streams.
const PIXEL_BUDGET = 4 * 1920 * 1088;
const KEY_FRAME_SLICE_MS = 250;
const LAST_FRAME_MS = 200;
// The longest that a player runs behind what it was given.
const PLAYER_DELAY_MS = 1500;
const HLS_PLAYER_DELAY_MS = 6000;

export const createPresenter = ({
  tile,
  clock,
  timers,
  tileCount,
  onFailure,
}) => {
  const {sign, speed} = clock;
  let keyFramesOnly = sign < 0 || speed > FASTEST_FULL_SPEED;
  let output, retimer, audioTrack, delayMs, seenPosition;
  let key, newest, newestAt, writtenKey, sliceAt, gopFrames, wasLate;

  /** What comes next starts a new video, from a key frame. */
  const reset = () => {
    retimer = createRetimer(speed);
    output = null;
    key = null;
    newest = null;
    delayMs = PLAYER_DELAY_MS;
    seenPosition = -Infinity;
    sliceAt = 0;
  };
  reset();

  const onReady = ({width, height, format}) => {
    delayMs = format === 'hls' ? HLS_PLAYER_DELAY_MS : PLAYER_DELAY_MS;
    keyFramesOnly ||=
      tileCount > 1 && tileCount * width * height * speed > PIXEL_BUDGET;
  };

  const write = frame => {
    output ??= tile.openOutput({audio: audioTrack, onFailure, onReady});
    output.write(frame);
  };

  const startGop = item => {
    const frameMs = (item.position - key?.position) / gopFrames;
    keyFramesOnly ||=
      speed > 1 && frameMs > 0 && frameMs / speed < SHORTEST_FRAME_MS;
    key = item;
    gopFrames = 0;
  };

  const takeVideo = item => {
    const {frame, position} = item;
    if (frame.key) {
      startGop(item);
    } else if (!key || keyFramesOnly) {
      return;
    }
    gopFrames += 1;
    // A B-frame is as late as the frame that it was sent behind.
    if (frame.key || position >= newest.position) {
      newest = item;
      newestAt = timers.steadyNow();
      wasLate = position < clock.lateBefore();
    }
    if (!keyFramesOnly) {
      // Late frames cannot be left out, since the next ones build on them.
      write(wasLate ? retimer.hold(frame, 1) : retimer.flow(frame));
    }
  };

  const takeAudio = ({frame, position}) => {
    const isWanted = key && !keyFramesOnly && position >= clock.lateBefore();
    const timed = isWanted && retimer.flow(frame);
    if (timed) {
      write(timed);
    }
  };

  return {
    reset,
    keyFramesOnly: () => keyFramesOnly,
    keepToKeyFrames: () => {
      keyFramesOnly = true;
    },
    isShowing: () => Boolean(output),
    newestPosition: () => newest?.position,

    take: (item, audio) => {
      audioTrack = audio;
      (item.frame.kind === 'audio' ? takeAudio : takeVideo)(item);
    },

    /**
     * A key frame is repeated until the next, also while the clock waits: a
     * player starves on less, and an HLS stream ends.
     */
    repeatKeyFrame: isLast => {
      const now = timers.steadyNow();
      const isWanted = keyFramesOnly && key && !(isLast && writtenKey === key);
      if (isWanted && now >= sliceAt) {
        const isOnTime = now - sliceAt < KEY_FRAME_SLICE_MS;
        sliceAt = (isOnTime ? sliceAt : now) + KEY_FRAME_SLICE_MS;
        writtenKey = key;
        write(retimer.hold(key.frame, KEY_FRAME_SLICE_MS));
      }
    },

    onSeen: timeMs => {
      seenPosition = sign * timeMs;
    },

    isSeen: () =>
      !newest ||
      seenPosition >= newest.position - LAST_FRAME_MS * speed ||
      timers.steadyNow() - newestAt > delayMs,
  };
};
