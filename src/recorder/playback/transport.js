// The one playback that a client has, moving or paused, and the calls that change it.
import {playerFailure} from '../playerFailure.js';
import {startPausedPlayback} from './pausedPlayback.js';
import {startPlayback} from './playback.js';
import {createReel} from './reel.js';

/** The reels of the channels on screen. */
const createReels = services => {
  const reels = new Map();
  return {
    of: channel =>
      reels.get(channel) ??
      reels.set(channel, createReel(services)).get(channel),

    keepOnly: channels =>
      reels.forEach((reel, channel) => {
        if (!channels.includes(channel)) {
          reel.rest();
          reels.delete(channel);
        }
      }),
  };
};

export const createTransport = (shared, {emit, addStream}) => {
  const reels = createReels(shared);
  const services = {...shared, reels};
  /** @type {'idle' | 'moving' | 'paused'} */
  let state = 'idle';
  let playback = null;
  let options = null;
  let untold = null;
  let cancelTelling = null;

  const tell = event => (untold ? untold.push(event) : emit(event));

  /** Until `play` has answered, a screen takes the clock for that of the playback before. */
  const tellAfterAnswer = () => {
    cancelTelling?.();
    untold = [];
    cancelTelling = shared.timers.after(0, () => {
      const events = untold;
      untold = null;
      events.forEach(emit);
    });
  };

  const begin = (nextState, nextOptions, moving) => {
    playback?.stop();
    state = nextState;
    options = nextOptions;
    const startAs = state === 'paused' ? startPausedPlayback : startPlayback;
    playback = startAs(services, {...options, moving, emit: tell});
  };

  /** The same tiles, at the picture on screen. */
  const inPlace = () => ({
    ...options,
    tiles: playback.members.map(({tile}) => tile),
    timeMs: playback.time(),
    latestMs: playback.time(),
    start: 'exact',
  });

  const pause = () => {
    if (state === 'moving') {
      begin('paused', inPlace(), playback.members);
      tell({type: 'clock', time: options.timeMs});
    }
    return playback;
  };

  const memberOf = tile => playback?.members.find(each => each.tile === tile);

  return {
    play: (timeMs, direction, speed, request) => {
      const {channels, audio, exact, near, latest, paused} = request;
      const opened = channels.map(addStream);
      reels.keepOnly(channels);
      tellAfterAnswer();
      begin(paused ? 'paused' : 'moving', {
        tiles: opened.map(({tile}) => tile),
        stream: request.stream ?? (channels.length > 1 ? 'sub' : 'main'),
        audio,
        timeMs,
        reverse: direction === 'reverse',
        speed,
        start: (exact && 'exact') || (near && 'near') || 'keyFrame',
        latestMs: latest ?? (exact ? timeMs : null),
      });
      return opened.map(({id, tile}) => ({
        channel: tile.channel,
        streamId: id,
      }));
    },

    pause: () => pause()?.time() ?? null,
    stepFrame: direction =>
      pause()?.stepFrame(direction === 'reverse' ? -1 : 1) ?? null,
    scrub: timeMs => pause()?.scrub(timeMs),

    /** The connection is new: whatever was being read is asked for again. */
    restart: () => {
      if (state === 'idle' || playback.isOver()) {
        return;
      }
      playback.members.forEach(({reel}) => reel.rest());
      if (state === 'paused') {
        playback.retry();
      } else {
        const hasMoved = playback.time() !== options.timeMs;
        const {tiles} = inPlace();
        const next = hasMoved ? inPlace() : {...options, tiles};
        playback.members.forEach(({presenter}) => presenter.cover(null));
        begin('moving', next);
      }
    },

    closeTile: tile => {
      const member = memberOf(tile);
      if (!member) {
        return;
      }
      member.reel.rest();
      playback.members.splice(playback.members.indexOf(member), 1);
      if (playback.members.length === 0) {
        playback.stop();
        playback = null;
        state = 'idle';
      }
    },

    onPosition: (tile, position) => {
      const member = memberOf(tile);
      if (member) {
        member.presenter.onPosition(position);
        playback.onSeen();
      }
    },

    onPlayerFailure: (tile, reason) =>
      memberOf(tile)?.presenter.fail(playerFailure(reason)),
  };
};
