// Plays several channels by one clock. The clock waits for the slowest tile, never
// runs where no tile has footage, and jumps only the gaps that all of them share.
import {createMovingTile} from './movingTile.js';
import {createTurns} from './slots.js';
import {startPosition} from './startPosition.js';
import {createTicker} from './ticker.js';

// How long the first tile with a picture waits for the others to have one.
const CUE_PATIENCE_MS = 2500;
const RUNNING_WITHIN_MS = 1000;

/** For `start`, see `startPosition`. In a gap, footage beyond `latestMs` is offered, not played. */
export const startPlayback = (services, options) => {
  const {timeMs, reverse, speed, emit} = options;
  const {timers} = services;
  const sign = reverse ? -1 : 1;
  /** @type {'cueing' | 'running' | 'inGap' | 'ended' | 'stopped'} */
  let state = 'cueing';
  let {start} = options;
  let latest = sign * (options.latestMs ?? sign * Infinity);
  let firstPictureAt = null;
  let movedAt = -Infinity;
  // The furthest that any tile has been played. The clock may be ahead, waiting for a slow camera.
  let playedTo = sign * timeMs;
  // The picture of a moment was taken a little before it, and must not move the time back.
  const earliestReadout = start === 'exact' ? playedTo : -Infinity;
  let readout = null;

  const clock = {
    sign,
    speed,
    position: playedTo,
    isRunning: () =>
      state === 'running' && timers.steadyNow() - movedAt < RUNNING_WITHIN_MS,
  };
  const ticker = createTicker(timers, elapsedMs => tick(elapsedMs));
  const shared = {
    clock,
    tileCount: options.tiles.length,
    inTurn: createTurns(),
    onChange: ticker.wake,
  };
  const members = options.tiles.map(tile =>
    createMovingTile(services, {...options, ...shared, tile}),
  );

  const inState = (...states) =>
    members.filter(member => states.includes(member.state()));

  const setClock = position => {
    clock.position = position;
    playedTo = position;
  };

  const halt = nextState => {
    state = nextState;
    ticker.stop();
  };

  const pass = () => {
    members.forEach(member => member.pass());
    const reached = members.map(
      each => each.gap()?.position ?? each.presenter.newest,
    );
    playedTo = Math.min(clock.position, Math.max(playedTo, ...reached));
  };

  /** Whether some tile is in a gap, and no other can have footage for the clock's time. */
  const isInSharedGap = () => {
    const inGap = inState('inGap');
    // A busy tile cannot get the slot of one that already reads beyond its gap.
    const isSlotHeld = inGap.some(({reel}) => reel.buffer.bytesAhead() > 0);
    const hasHope = ({reel}) => !(isSlotHeld && reel.failure?.code === 'busy');
    return (
      inGap.length > 0 &&
      !inState('supplied', 'waiting', 'retrying').some(hasHope)
    );
  };

  const finish = (nextState, event) => {
    halt(nextState);
    members.forEach(({reel}) => reel.rest());
    emit(event);
  };

  const leaveGap = () => {
    const next = Math.min(...inState('inGap').map(each => each.gap().due));
    const last = Math.max(...members.map(({presenter}) => presenter.newest));
    const blank = members.filter(({presenter}) => !presenter.isShowing());
    if (next > latest) {
      blank.forEach(member => member.show());
      const nextTime = next === Infinity ? null : sign * next;
      finish('inGap', {type: 'playbackGap', time: timeMs, nextTime});
    } else if (next < Infinity) {
      setClock(next);
      pass();
    } else if (members.every(({presenter}) => presenter.isSeen())) {
      blank.forEach(member => member.show());
      readout = last === -Infinity ? clock.position : last;
      finish('ended', {type: 'playbackEnded', time: sign * readout});
    }
  };

  const cue = () => {
    const looking = inState('supplied', 'waiting');
    const cued = looking.filter(({reel}) => reel.buffer.keyAt(clock.position));
    if (cued.length === 0) {
      firstPictureAt = null;
      // These aimed ahead of a clock that has stopped since, and met a gap.
      inState('supplied').forEach(member => member.load());
      return;
    }
    if (firstPictureAt === null) {
      firstPictureAt = timers.steadyNow();
      inState('retrying').forEach(member => member.retryIfOffline());
    }
    const position = startPosition(cued, clock.position, start);
    const awaitsOthers =
      cued.length < inState('supplied', 'waiting').length &&
      timers.steadyNow() - firstPictureAt < CUE_PATIENCE_MS;
    if (!awaitsOthers && !cued.some(each => each.isApproaching(position))) {
      if (position < clock.position) {
        members.forEach(({reel}) => reel.buffer.seek(position));
      }
      setClock(position);
      state = 'running';
      start = 'exact';
      latest = Infinity;
    }
  };

  const run = elapsedMs => {
    const leading = inState('supplied', 'waiting');
    const limits = members.filter(member => member.isAwaited());
    const furthest = Math.max(...leading.map(member => member.coveredTo()));
    const position = Math.min(
      clock.position + elapsedMs * speed,
      furthest,
      ...limits.map(member => member.coveredTo()),
    );
    if (position > clock.position) {
      clock.position = position;
      movedAt = timers.steadyNow();
    } else if (furthest < clock.position) {
      // It ran on for a picture that seemed far off, and has turned out to be late.
      clock.position = Math.max(furthest, playedTo);
    }
    if (leading.length === 0 && inState('retrying').length > 0) {
      state = 'cueing';
      setClock(clock.position);
    }
  };

  /** Gives the time until something is next due. */
  const tick = elapsedMs => {
    if (state === 'running') {
      // With no picture on screen, no footage goes by unseen.
      const isResuming =
        !members.some(({presenter}) => presenter.isShowing()) &&
        members.some(member => member.isAboutToStart());
      run(isResuming ? 0 : elapsedMs);
    }
    pass();
    if (isInSharedGap()) {
      leaveGap();
    } else if (state === 'cueing') {
      cue();
    }
    if (state === 'running' && inState('supplied', 'waiting').length > 0) {
      members.forEach(member => member.show());
    } else if (inState('retrying', 'failed').length > 0) {
      inState('inGap', 'retrying', 'failed').forEach(member => member.show());
    }
    return Math.min(
      ...members.map(({reel, presenter}) => {
        const due =
          (state === 'running' && reel.buffer.next()?.due) || Infinity;
        return Math.min(
          (due - clock.position) / speed,
          presenter.repeatAt() - timers.steadyNow(),
        );
      }),
    );
  };

  ticker.start();

  return {
    members,
    isOver: () => state === 'ended',
    time: () => sign * (readout ?? playedTo),
    stop: () => halt('stopped'),

    /** The readout follows the newest picture on screen, unless that is shown early. */
    onSeen: () => {
      const seen = members.flatMap(({presenter}) => presenter.seen ?? []);
      const due = seen.filter(position => position <= clock.position);
      const isExact = members.some(each => !each.presenter.keyFramesOnly());
      const position = Math.max(
        isExact ? earliestReadout : -Infinity,
        Math.min(...seen),
        ...due,
      );
      if (state !== 'ended' && seen.length > 0 && position !== readout) {
        readout = position;
        emit({type: 'clock', time: sign * position});
      }
    },
  };
};
