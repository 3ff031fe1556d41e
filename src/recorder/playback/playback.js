// Plays several channels by one clock. The clock waits for the slowest tile,
// and jumps the gaps that all of them share.
import {createStepTurns} from './stepping.js';
import {createTrack} from './track.js';

const TICK_MS = 20;
const LONGEST_TICK_MS = 1000;
const LATE_MS = 500;
// How long the first tile with a picture waits for the others to have one.
const CUE_PATIENCE_MS = 2500;

const defined = values => values.filter(value => value !== undefined);

export const startPlayback = (services, options) => {
  const {tiles, timeMs, reverse, speed, paused, emit} = options;
  const {timers} = services;
  const sign = reverse ? -1 : 1;
  // Nothing before this position is shown; null to start at the key frame before.
  let exactStart = options.exact ? sign * timeMs : null;
  let isCued = false;
  let firstPictureAt = null;
  let tickedAt = timers.steadyNow();
  let movedAt = -Infinity;
  let previousPosition = sign * timeMs;
  let onScreenMs = null;
  let isStopped = false;
  let wasPaused = false;

  const clock = {
    sign,
    speed,
    position: sign * timeMs,
    // With no tile left to move it, the clock stands, however lately it moved.
    isRunning: () =>
      timers.steadyNow() - movedAt < LONGEST_TICK_MS &&
      tracks.some(track => track.hasFootage()),
    lateBefore: () =>
      Math.max(previousPosition - LATE_MS * speed, exactStart ?? -Infinity),
  };
  const shared = {clock, tileCount: tiles.length, inTurn: createStepTurns()};
  const tracks = tiles.map(tile =>
    createTrack(services, {...options, ...shared, tile}),
  );

  const stop = () => {
    isStopped = true;
    stopTicking();
    tracks.forEach(track => track.stop());
  };

  const jumpTo = position => {
    clock.position = position;
    previousPosition = position;
  };

  // The clock starts at the earliest of the tiles' first key frames.
  const cue = () => {
    const firsts = tracks.map(track => track.cue(clock.position));
    if (defined(firsts).length === 0) {
      return;
    }
    firstPictureAt ??= timers.steadyNow();
    const isPatient = timers.steadyNow() - firstPictureAt < CUE_PATIENCE_MS;
    const isAwaited = (track, index) =>
      firsts[index] === undefined
        ? isPatient && track.isReading()
        : exactStart !== null && track.isApproaching();
    if (!tracks.some(isAwaited)) {
      isCued = true;
      jumpTo(Math.max(exactStart ?? -Infinity, Math.min(...defined(firsts))));
    }
  };

  const run = elapsedMs => {
    const limits = tracks
      .filter(track => track.isExpected())
      .map(track => track.horizon());
    const position = Math.min(clock.position + elapsedMs * speed, ...limits);
    if (position > clock.position) {
      clock.position = position;
      movedAt = timers.steadyNow();
    }
  };

  // A tile that is still looking, or soon back, may have footage in the gap.
  const jumpSharedGap = () => {
    const gapEnds = defined(tracks.map(track => track.gapEnd()));
    const isOpen = track => track.isReading() || track.isRetrying();
    if (gapEnds.length > 0 && !tracks.some(isOpen)) {
      jumpTo(Math.min(...gapEnds));
      tracks.forEach(track => track.release());
    }
  };

  const advance = elapsedMs => {
    if (!tracks.some(track => track.hasFootage())) {
      jumpSharedGap();
    } else if (isCued) {
      run(elapsedMs);
      tracks.forEach(track => track.showIfEmpty());
    }
    if (tracks.some(track => track.isRetrying())) {
      tracks.forEach(track => track.showIfEmpty());
    }
  };

  // Each tile gives its slot back once it has its picture, and a busy one takes it.
  const holdStill = () =>
    tracks.forEach(track => {
      const {presenter} = track;
      if (presenter.isShowing() && track.horizon() >= clock.position) {
        track.stop();
      } else if (!presenter.isShowing()) {
        track.showIfEmpty();
      }
    });

  const endIfFinished = () => {
    const finished = tracks.filter(track => track.isFinished());
    const isOver = track =>
      track.isLost() || (track.isFinished() && track.presenter.isSeen());
    if (finished.length === 0 || !tracks.every(isOver)) {
      return;
    }
    const lasts = defined(finished.map(t => t.presenter.newestPosition()));
    const last = lasts.length > 0 ? Math.max(...lasts) : clock.position;
    finished.forEach(
      track => track.presenter.isShowing() || track.showIfEmpty(),
    );
    stop();
    emit({type: 'playbackEnded', time: sign * last});
  };

  const step = elapsedMs => {
    previousPosition = clock.position;
    if (!(paused && isCued)) {
      advance(elapsedMs);
    }
    if (!isCued) {
      cue();
    }
    if (isCued) {
      tracks.forEach(track => track.release());
    }
    if (!(paused && isCued)) {
      endIfFinished();
      return;
    }
    holdStill();
    if (!tracks.some(track => track.isReading() || track.isRetrying())) {
      stop();
    }
  };

  // Key frames alone are repeated by the real clock, and cannot be hurried.
  const isAhead = track =>
    !track.presenter.keyFramesOnly() &&
    track.hasFootage() &&
    track.horizon() > clock.position;

  const tick = () => {
    const elapsedMs = Math.min(timers.steadyNow() - tickedAt, LONGEST_TICK_MS);
    tickedAt = timers.steadyNow();
    step(elapsedMs);
    while (options.unpaced && isCued && !isStopped && tracks.every(isAhead)) {
      step(TICK_MS);
    }
  };
  const stopTicking = timers.every(TICK_MS, tick);

  const trackOf = tile => tracks.find(track => track.tile === tile);
  const time = () => onScreenMs ?? sign * clock.position;

  return {
    stop,
    /** The player runs on for a moment, and the readout must stop where it does. */
    pause: () => {
      wasPaused ||= !isStopped;
      stop();
    },
    time,

    /** Opens every tile anew, at the picture on screen. */
    restart: () => {
      if (isStopped) {
        return;
      }
      if (isCued) {
        jumpTo(sign * time());
        exactStart = clock.position;
      }
      isCued = false;
      firstPictureAt = null;
      movedAt = -Infinity;
      tracks.forEach(track => track.restart());
    },

    closeTile: tile => {
      const track = trackOf(tile);
      if (track) {
        track.stop();
        tracks.splice(tracks.indexOf(track), 1);
      }
      if (tracks.length === 0) {
        stop();
      }
    },

    onPlayerFailure: (tile, reason) => trackOf(tile)?.onPlayerFailure(reason),

    /** The readout follows the picture on the first tile that has footage. */
    onPosition: (tile, seconds) => {
      const showing = tracks.filter(track => track.presenter.isShowing());
      const track = showing.find(each => each.tile === tile);
      const isFollowed = track && (!isStopped || wasPaused);
      const seenMs = isFollowed ? tile.recordedAt(seconds) : null;
      if (seenMs === null) {
        return;
      }
      track.presenter.onSeen(seenMs);
      const leading = showing.find(each => !each.isEmpty()) ?? showing[0];
      if (track === leading && seenMs !== onScreenMs) {
        onScreenMs = seenMs;
        emit({type: 'clock', time: seenMs});
      }
    },
  };
};
