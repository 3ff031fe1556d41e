// What one tile's player is given: moving video, key frames alone or a standing
// picture. It also knows how far the player has got.
import {createRetimer} from './retimer.js';

const SHORTEST_FRAME_MS = 16;
// What a phone can decode at once, as pixels on screen: four 1080p streams.
const PIXEL_BUDGET = 4 * 1920 * 1088;
const KEY_FRAME_SLICE_MS = 250;
// The longest that a player runs behind what it was given.
const PLAYER_DELAY_MS = 1500;
const HLS_PLAYER_DELAY_MS = 6000;
// A native player holds its last few pictures back.
const LAST_FRAMES_MS = 200;

export const createPresenter = ({tile, reel, timers, tileCount, request}) => {
  const {speed} = request;
  const sign = request.reverse ? -1 : 1;
  let {keyFramesOnly} = request;
  let output, retimer, delayMs, key, writtenKey, gopFrames, sliceAt, newestAt;

  const reset = () => {
    retimer = createRetimer(frame => frame.recordedAt / speed);
    output = null;
    key = null;
    delayMs = PLAYER_DELAY_MS;
    sliceAt = -Infinity;
    presenter.newest = -Infinity;
    presenter.seen = null;
  };

  const onReady = ({width, height, format}) => {
    delayMs = format === 'hls' ? HLS_PLAYER_DELAY_MS : PLAYER_DELAY_MS;
    keyFramesOnly ||=
      tileCount > 1 && tileCount * width * height * speed > PIXEL_BUDGET;
  };

  const fail = error => {
    presenter.cover();
    reel.fail(error);
  };

  const startGop = item => {
    const frameMs = (item.position - key?.position) / gopFrames;
    keyFramesOnly ||=
      reel.place.isStepping ||
      (speed > 1 && frameMs > 0 && frameMs / speed < SHORTEST_FRAME_MS);
    key = item;
    gopFrames = 0;
    const stepDown = reel.isSteppedDown ? ['mainUnplayable'] : [];
    tile.setNotices([...reel.notices, ...stepDown]);
  };

  const open = () => {
    output ??= tile.openOutput({audio: reel.audio, onFailure: fail, onReady});
  };

  const take = (item, isHidden = false) => {
    const {frame, position} = item;
    if (!frame) {
      retimer.skip();
      return;
    }
    if (frame.key) {
      startGop(item);
    }
    if (frame.key || (frame.kind === 'video' && !keyFramesOnly)) {
      gopFrames += 1;
      presenter.newest = Math.max(
        position,
        frame.key ? position : presenter.newest,
      );
      newestAt = timers.steadyNow();
    }
    const timed =
      !keyFramesOnly && (isHidden ? {...frame, isHidden} : retimer.flow(frame));
    if (timed) {
      output?.write(timed);
    }
  };

  const presenter = {
    /** The positions of the newest picture given, and of the one that the player last reported. */
    newest: -Infinity,
    seen: null,
    take,
    fail,
    isShowing: () => output !== null,
    keyFramesOnly: () => keyFramesOnly || reel.place.isStepping,

    /** Starts moving video at the last of `items`. The others are only decoded. */
    start: items => {
      open();
      items.forEach(item => take(item, item !== items.at(-1)));
    },

    /** Shows the last of `items`, standing. */
    stand: items => {
      open();
      startGop(items[0]);
      output.show(items.map(({frame}) => frame));
    },

    /** Takes the picture away, for a failure or else for "Connecting". */
    cover: failure => {
      if (failure) {
        tile.showFailure(failure);
      } else {
        tile.showConnecting();
        tile.closeOutput();
      }
      reset();
    },

    /** When `repeatKeyFrame` is next due. */
    repeatAt: () => (keyFramesOnly && key ? sliceAt : Infinity),

    /** A key frame is repeated until the next, also while the clock waits: a native player starves on less. */
    repeatKeyFrame: () => {
      const now = timers.steadyNow();
      if (now >= presenter.repeatAt()) {
        const isOnTime = now - sliceAt < KEY_FRAME_SLICE_MS;
        sliceAt = (isOnTime ? sliceAt : now) + KEY_FRAME_SLICE_MS;
        writtenKey = key;
        output?.write(retimer.hold(key.frame, KEY_FRAME_SLICE_MS));
      }
    },

    onPosition: position => {
      const timeMs = output && tile.recordedAt(position);
      presenter.seen = timeMs === null ? presenter.seen : sign * timeMs;
    },

    /** Whether the player has shown all that it was given. */
    isSeen: () =>
      output === null ||
      timers.steadyNow() - newestAt > delayMs ||
      ((!keyFramesOnly || writtenKey === key) &&
        (presenter.seen ?? -Infinity) >= presenter.newest - LAST_FRAMES_MS),
  };
  reset();
  return presenter;
};
