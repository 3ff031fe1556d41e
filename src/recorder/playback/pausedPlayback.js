// A playback that stands at one moment, which frame steps and scrubbing move.
import pLimit from 'p-limit';
import {ignore, unlessAborted} from '../../core/waiting.js';
import {APART_MS} from './movingTile.js';
import {createTurns} from './slots.js';
import {createStandingTile} from './standingTile.js';

// A seek that takes longer is dropped for the finger's newer place.
const SCRUB_PATIENCE_MS = 2000;

/** Takes `startPlayback`'s options. `moving` holds the members of the playback that was paused, if one was. */
export const startPausedPlayback = (services, options) => {
  const {tiles, start, moving = [], emit} = options;
  const {search, timers} = services;
  const isSingle = tiles.length === 1;
  const running = new AbortController();
  const {signal} = running;
  const oneStepAtATime = pLimit(1);
  /** @type {'seeking' | 'standing' | 'scrubbing'} */
  let state = 'standing';
  let {timeMs} = options;
  // Whether the moment becomes that of the picture found for it.
  let followsPicture = false;
  let nextScrubMs = null;
  let stopScrubTimer = ignore;
  let onChanged = ignore;

  const isSettled = () =>
    members.every(each => each.state() !== 'seeking' || each.reel.failure);

  const setTime = nextMs => {
    timeMs = nextMs;
    emit({type: 'clock', time: timeMs});
  };

  const arrive = () => {
    // A tile that has failed may yet bring the picture.
    state = members.some(each => each.state() === 'seeking')
      ? state
      : 'standing';
    const shown = members.filter(member => member.state() === 'shown');
    if (followsPicture && shown.length > 0) {
      setTime(Math.max(...shown.map(member => member.shownMs())));
    } else if (members.every(member => member.gap())) {
      const next = Math.min(...members.map(member => member.gap().due));
      const nextTime = next === Infinity ? null : next;
      emit({type: 'playbackGap', time: timeMs, nextTime});
    }
  };

  const onChange = () => {
    if (state === 'seeking' && isSettled()) {
      arrive();
    } else if (state === 'scrubbing' && isSettled()) {
      scrubOn();
    }
    onChanged();
  };

  const shared = {tileCount: tiles.length, inTurn: createTurns(), onChange};
  const members = tiles.map((tile, index) =>
    createStandingTile(services, {
      ...options,
      ...shared,
      tile,
      presenter: moving[index]?.presenter,
    }),
  );

  const move = (moved, nextState, how) => {
    // Tiles that answer at once are not to be taken for all of them.
    state = 'standing';
    moved.forEach(member => member.moveTo(timeMs, how));
    state = nextState;
    onChange();
  };

  const seek = (slackMs, moved = members) =>
    move(moved, 'seeking', {slackMs, readsAhead: isSingle});

  const scrubOn = () => {
    stopScrubTimer();
    state = 'standing';
    if (nextScrubMs !== null) {
      timeMs = nextScrubMs;
      nextScrubMs = null;
      stopScrubTimer = timers.after(SCRUB_PATIENCE_MS, scrubOn);
      move(members, 'scrubbing', {slackMs: Infinity, readsAhead: false});
    }
  };

  const until = async isSo => {
    while (!isSo()) {
      await unlessAborted(
        new Promise(resolve => (onChanged = resolve)),
        signal,
      );
    }
  };

  /** A time whose picture is the next that way, across a gap too; infinite if there is none. */
  const findNeighbour = async ({tile, reel}, fromMs, way) => {
    const held = () => reel.buffer.pictureBeside(fromMs, way);
    if (way > 0) {
      await until(() => held() < Infinity || reel.state !== 'reading');
      if (held() === Infinity && reel.failure) {
        throw reel.failure;
      }
      return held() < Infinity ? held() : reel.buffer.coveredTo;
    }
    if (held() > -Infinity) {
      return held();
    }
    const backwards = {reverse: true, isBetweenFiles: true, signal};
    const stretch = await search.findStretch(tile.channel, fromMs, backwards);
    return stretch ? stretch.fromMs - 2 : -Infinity;
  };

  const stepFrame = async way => {
    await until(isSettled);
    const [member] = members;
    if (!signal.aborted && member.state() !== 'seeking') {
      const fromMs = member.state() === 'shown' ? member.shownMs() : timeMs;
      const nextMs = await findNeighbour(member, fromMs, way);
      if (Number.isFinite(nextMs) && !signal.aborted) {
        timeMs = nextMs;
        followsPicture = true;
        seek(0);
        await until(isSettled);
      }
    }
    return timeMs;
  };

  // In a split the players stop by themselves, each on the picture that it has.
  const isHeld = ({presenter}) => !isSingle && presenter.isShowing();
  members.filter(isHeld).forEach(member => member.hold(timeMs));
  followsPicture = start !== 'exact';
  seek(
    {exact: 0, near: APART_MS, keyFrame: isSingle ? Infinity : APART_MS}[start],
    members.filter(member => !isHeld(member)),
  );

  return {
    members,
    isOver: () => false,
    time: () => nextScrubMs ?? timeMs,

    stop: () => {
      running.abort();
      stopScrubTimer();
      members.forEach(member => member.stop());
    },

    /** A player runs on for a moment after a pause, and the readout must stop where it does. */
    onSeen: () => {
      const seen = members
        .filter(member => member.state() === 'held')
        .flatMap(({presenter}) => presenter.seen ?? []);
      if (seen.length > 0 && Math.max(...seen) !== timeMs) {
        setTime(Math.max(...seen));
      }
    },

    /** Fetches the pictures that are not on screen again. */
    retry: () =>
      seek(
        0,
        members.filter(({presenter}) => !presenter.isShowing()),
      ),

    /** Resolves to the time of the picture shown. */
    stepFrame: way => oneStepAtATime(stepFrame, way),

    /** One seek at a time, and only the newest waits. */
    scrub: scrubMs => {
      nextScrubMs = scrubMs;
      if (state !== 'scrubbing') {
        scrubOn();
      }
    },
  };
};
