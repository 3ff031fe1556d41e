// One tile of a running playback: hands its footage on as the clock reaches it,
// and says why when it has none for the clock's time.
import {isOffline} from '../../core/failures.js';
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {footageRequest} from './footageReader.js';
import {createPresenter} from './presenter.js';
import {noRecording} from './unreadable.js';

/** How far tiles may be apart, and so how long one may keep the others waiting. */
export const APART_MS = 2000;
const STALL_MS = 3000;
// Tiles that step may have to take turns at one slot.
const STEPPING_STALL_MS = 10000;
const CATCH_UP_MS = 1000;
const FIRST_LEAD_MS = 1500;

export const createMovingTile = ({timers, reels}, options) => {
  const {tile, clock, tileCount, stream, audio, inTurn, onChange} = options;
  const {channel} = tile;
  const {speed} = clock;
  const reel = reels.of(channel);
  const request = footageRequest({
    channel,
    stream,
    speed,
    reverse: clock.sign < 0,
    audio: audio === channel,
  });
  const presenter = createPresenter({tile, reel, timers, tileCount, request});
  const NO_RECORDING = noRecording();
  let cover = null;
  let leadMs = FIRST_LEAD_MS;
  let trailingSince = Infinity;
  let checkedHeardAt = -Infinity;

  const gap = () => reel.buffer.gapAt(clock.position);
  const quietMs = () => timers.steadyNow() - reel.heardAt;
  // The clock need not wait for each step: a key frame stands for seconds anyway.
  const coveredTo = () =>
    reel.buffer.coveredTo + (reel.place.isStepping ? APART_MS : 0);
  const lagMs = () => (clock.position - coveredTo()) / speed;

  /** @returns {'inGap' | 'supplied' | 'waiting' | 'retrying' | 'failed'} */
  const state = () => {
    if (gap()) {
      return 'inGap';
    }
    if (reel.buffer.next() && coveredTo() > clock.position) {
      return 'supplied';
    }
    return reel.failure ? reel.state : 'waiting';
  };

  const isStalled = () => {
    if (reel.place.isStepping) {
      return quietMs() > STEPPING_STALL_MS;
    }
    const expectedMs = (coveredTo() - reel.buffer.horizon) / speed;
    return lagMs() > APART_MS || quietMs() > STALL_MS + Math.max(expectedMs, 0);
  };

  /** Whether the picture for `position` has come. */
  const hasReached = position =>
    presenter.keyFramesOnly() ||
    reel.buffer.horizon + (reel.place.spacingMs ?? 0) / 2 >= position;

  // The others do not wait for a tile that joins late: it aims ahead of them.
  const aimAhead = () =>
    clock.position + (clock.isRunning() ? leadMs * speed : 0);

  const user = {
    tileCount,
    inTurn,
    onChange,
    isPaused: false,
    position: () => clock.position,
    aim: () =>
      reel.buffer.isEmpty() || lagMs() > APART_MS ? aimAhead() : null,
  };

  const load = position => {
    reel.load(request, user, position);
    reel.read();
  };

  /**
   * A recorder that sends in real time never makes up a lag, so the tile seeks again once
   * pictures have kept coming late. They may come in bursts, with any quiet between.
   */
  const rejoinIfTrailing = () => {
    if (reel.place.isStepping || reel.buffer.isEmpty() || lagMs() <= APART_MS) {
      trailingSince = Infinity;
    } else if (reel.heardAt > checkedHeardAt) {
      trailingSince = Math.min(trailingSince, reel.heardAt);
    }
    checkedHeardAt = reel.heardAt;
    if (clock.isRunning() && reel.heardAt - trailingSince >= CATCH_UP_MS) {
      // The lag may be that of a stall, and says little of how long a seek takes.
      leadMs = Math.min(2 * leadMs, LONGEST_GOP_MS);
      load(aimAhead());
    }
  };

  /** `failure` is null for "Connecting". The player first shows what it has. */
  const coverWith = failure => {
    const isShown = !presenter.isShowing() && cover === failure;
    if (!isShown && presenter.isSeen()) {
      cover = failure;
      presenter.cover(failure);
    }
  };

  // A first picture is shown a little early, so that tiles come up together.
  const canStart = () =>
    reel.buffer.keyAt(clock.position)?.position <=
      clock.position + APART_MS * speed &&
    hasReached(clock.position - (reel.place.spacingMs ?? 0));

  const startIfReady = () =>
    canStart()
      ? presenter.start(
          reel.buffer.passedFrom(reel.buffer.keyAt(clock.position)),
        )
      : coverWith(null);

  load();

  return {
    tile,
    reel,
    presenter,
    state,
    gap,
    coveredTo,
    load,
    isAboutToStart: () => state() === 'supplied' && canStart(),

    /** Hands on what has come due. */
    pass: () => {
      for (const item of reel.buffer.pass(clock.position)) {
        // No source is open through a gap, so its quiet is no stall.
        reel.heardAt = item.frame ? reel.heardAt : timers.steadyNow();
        if (presenter.isShowing()) {
          presenter.take(item);
        }
      }
      if (reel.isFull()) {
        reel.heardAt = timers.steadyNow();
      }
      presenter.repeatKeyFrame();
      reel.refill();
    },

    /** Shows the picture of the clock's time, or why there is none. */
    show: () => {
      const now = state();
      if (now === 'inGap') {
        coverWith(NO_RECORDING);
      } else if (now === 'retrying' || now === 'failed') {
        coverWith(reel.failure);
      } else if (now === 'waiting' && isStalled()) {
        coverWith(null);
      } else if (!presenter.isShowing()) {
        startIfReady();
      }
      rejoinIfTrailing();
    },

    /** Whether the running clock should wait for this tile's next picture. */
    isAwaited: () =>
      !gap() && !reel.failure && quietMs() < APART_MS && lagMs() <= APART_MS,

    /** Whether pictures arrive that have yet to reach `position`. */
    isApproaching: position => {
      const expectedMs = (coveredTo() - reel.buffer.horizon) / speed;
      return !hasReached(position) && quietMs() < STALL_MS + expectedMs;
    },

    /** Another tile has shown that the recorder is back. */
    retryIfOffline: () => {
      if (reel.state === 'retrying' && isOffline(reel.failure)) {
        load();
      }
    },
  };
};
