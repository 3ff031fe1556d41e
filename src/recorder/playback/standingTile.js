// One tile of a paused playback: fetches the picture of one moment, shows it, and
// gives the recorder's slot back.
import {footageRequest} from './footageReader.js';
import {APART_MS} from './movingTile.js';
import {createPresenter} from './presenter.js';
import {AHEAD_MS} from './reel.js';
import {noRecording, unreadable} from './unreadable.js';

/** `presenter` is given where the tile was moving a moment ago, so that it keeps its player. */
export const createStandingTile = ({timers, reels}, options) => {
  const {tile, tileCount, stream, audio, inTurn, onChange} = options;
  const {channel} = tile;
  const reel = reels.of(channel);
  const request = footageRequest({
    channel,
    stream,
    audio: audio === channel,
    unpaced: true,
  });
  const presenter =
    options.presenter ??
    createPresenter({tile, reel, timers, tileCount, request});
  /** @type {'held' | 'seeking' | 'shown' | 'blank' | 'stopped'} */
  let state = 'held';
  let moment = null;
  let shownMs = null;
  let failure = null;

  const showIfReady = () => {
    const {buffer} = reel;
    const {timeMs, slackMs} = moment;
    const key = buffer.keyAt(timeMs);
    if (buffer.gapAt(timeMs)) {
      state = 'blank';
      presenter.cover(noRecording());
    } else if (key?.position > timeMs + Math.max(slackMs, APART_MS)) {
      state = 'blank';
      presenter.cover(unreadable({at: timeMs, skipTo: key.position}));
    } else if (
      key &&
      (key.position >= timeMs - slackMs || buffer.holds(timeMs))
    ) {
      const isKeyEnough = key.position >= timeMs - slackMs;
      const pictures = isKeyEnough ? [key] : buffer.picturesFor(key, timeMs);
      state = 'shown';
      shownMs = pictures.at(-1).position;
      moment.timeMs = moment.readsAhead ? shownMs : timeMs;
      presenter.stand(pictures);
    } else if (reel.failure !== failure) {
      failure = reel.failure;
      presenter.cover(failure);
    }
  };

  /** Frame steps need the next pictures at hand. Half are used up before a source is opened for more. */
  const wantsMore = () => {
    const aheadMs = reel.state === 'resting' ? AHEAD_MS / 2 : AHEAD_MS;
    return (
      state === 'shown' &&
      moment.readsAhead &&
      !reel.isFull() &&
      reel.place.timeMs < moment.timeMs + aheadMs &&
      reel.buffer.coveredTo < Infinity
    );
  };

  const update = () => {
    if (state === 'stopped') {
      return;
    }
    // The player has failed since.
    if (state !== 'blank' && !presenter.isShowing()) {
      state = 'seeking';
    }
    reel.buffer.pass(moment.timeMs);
    if (state === 'seeking') {
      showIfReady();
    }
    if (state === 'seeking' || wantsMore() || reel.buffer.isEmpty()) {
      reel.read();
      reel.refill();
    } else {
      reel.rest();
    }
    onChange();
  };

  const user = {
    tileCount,
    inTurn,
    isPaused: true,
    position: () => moment.timeMs,
    onChange: update,
  };

  return {
    tile,
    reel,
    presenter,
    state: () => state,
    shownMs: () => shownMs,
    gap: () => state === 'blank' && reel.buffer.gapAt(moment.timeMs),

    /** A key frame up to `slackMs` before `timeMs` will do in place of its own picture. */
    moveTo: (timeMs, {slackMs, readsAhead}) => {
      state = 'seeking';
      moment = {timeMs, slackMs, readsAhead};
      reel.load(request, user);
      update();
    },

    /** Keeps the picture that its player has. */
    hold: timeMs => {
      moment = {timeMs, slackMs: 0, readsAhead: false};
      reel.load(request, user);
      reel.rest();
    },

    stop: () => {
      state = 'stopped';
    },
  };
};
