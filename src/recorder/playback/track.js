// One tile of a playback: keeps its footage coming, hands it on as the clock
// reaches it, and comes back after a failure.
import {isOffline, isUnplayable, policyOf} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {playerFailure} from '../playerFailure.js';
import {retryDelayMs} from '../../core/retry.js';
import {createFootageBuffer} from './footageBuffer.js';
import {readFootage} from './footageReader.js';
import {createPresenter} from './presenter.js';

// How far tiles may be apart, and so how long one may keep the others waiting.
// An HLS stream survives a wait of this length.
const APART_MS = 2000;
// Key frames are far apart, and the clock need not wait for the next.
const KEY_FRAME_SLACK_MS = 2000;
const CATCH_UP_MS = 1000;
const FIRST_LEAD_MS = 1500;
const LONGEST_LEAD_MS = 20000;
const STEADY_AFTER_MS = 5000;
const FAILURES_AWAITED = 3;

const NO_RECORDING = new RecorderError(
  'noRecording',
  'Nothing was recorded at this time',
);

export const createTrack = (services, options) => {
  const {tile, clock, tileCount, audio, inTurn} = options;
  const {timers} = services;
  const {sign, speed} = clock;
  let stream = options.stream ?? (tileCount > 1 ? 'sub' : 'main');
  // 'reading', 'done', 'retrying' (soon), 'lost' (not worth waiting for) or 'stopped'.
  let status, buffer, running, startedAt, trailingSince;
  let failures = 0;
  let leadMs = FIRST_LEAD_MS;

  const keeps = frame => frame.key || !presenter.keyFramesOnly();

  const begin = nextStatus => {
    running?.abort();
    running = new AbortController();
    status = nextStatus;
    buffer = createFootageBuffer({clock, timers, keeps});
    trailingSince = null;
    presenter.reset();
    return running.signal;
  };

  const start = position => {
    const signal = begin('reading');
    startedAt = timers.steadyNow();
    const request = {
      channel: tile.channel,
      stream,
      speed,
      reverse: sign < 0,
      unpaced: options.unpaced,
      keyFramesOnly: presenter.keyFramesOnly(),
      audio: audio === tile.channel && sign * speed === 1,
    };
    const fromMs = Math.round(sign * position);
    const onStep = presenter.keepToKeyFrames;
    const reading = {request, fromMs, buffer, clock, inTurn, onStep, signal};
    readFootage(services, reading).then(
      () => {
        status = signal.aborted ? status : 'done';
      },
      error => signal.aborted || fail(error),
    );
  };

  // The others do not wait for a tile that joins late: it aims ahead of them.
  const rejoin = () =>
    start(clock.position + (clock.isRunning() ? leadMs * speed : 0));

  const reconnect = again => {
    tile.showConnecting();
    tile.closeOutput();
    again();
  };

  const fail = error => {
    if (status === 'stopped') {
      return;
    }
    if (isUnplayable(error) && stream === 'main') {
      stream = 'sub';
      reconnect(() => (tileCount > 1 ? rejoin() : start(clock.position)));
      return;
    }
    if (
      presenter.isShowing() &&
      timers.steadyNow() - startedAt > STEADY_AFTER_MS
    ) {
      failures = 0;
    }
    const isFinal = !policyOf(error).isRetried;
    const isAwaited =
      isOffline(error) || error.code === 'busy' || failures < FAILURES_AWAITED;
    const signal = begin(isAwaited && !isFinal ? 'retrying' : 'lost');
    tile.showFailure(error);
    if (!isFinal) {
      timers
        .sleep(retryDelayMs(timers, failures++), signal)
        .then(rejoin, ignore);
    }
  };

  const presenter = createPresenter({
    tile,
    clock,
    timers,
    tileCount,
    onFailure: fail,
  });

  const horizon = () =>
    buffer.horizon + (presenter.keyFramesOnly() ? KEY_FRAME_SLACK_MS : 0);
  const lagMs = () => (clock.position - horizon()) / speed;
  const isHeard = withinMs => timers.steadyNow() - buffer.heardAt < withinMs;
  const isInGap = () =>
    Boolean(buffer.peek()?.isGap) && buffer.peek().position > clock.position;
  const isReading = () => status === 'reading' && !isInGap();
  const isFinished = () => status === 'done' && !buffer.peek();

  // Frames that the clock has passed are held until they can go by in a blink.
  const isCatchingUp = () =>
    status === 'reading' &&
    !presenter.keyFramesOnly() &&
    buffer.horizon < clock.lateBefore() &&
    !buffer.isFull();

  // A first picture is shown a little early, so that tiles come up together.
  const isDue = item => {
    const isFirst = item.frame?.key && presenter.newestPosition() === undefined;
    const isAnyTime = options.paused || presenter.keyFramesOnly();
    const earlyMs = isAnyTime ? Infinity : APART_MS;
    return item.position <= clock.position + (isFirst ? earlyMs : 0);
  };

  /** A recorder that sends in real time never makes up a lag, so the tile seeks again. */
  const rejoinIfTrailing = () => {
    const isTrailing =
      isReading() &&
      clock.isRunning() &&
      Number.isFinite(buffer.horizon) &&
      lagMs() > APART_MS &&
      isHeard(CATCH_UP_MS);
    trailingSince = isTrailing ? (trailingSince ?? timers.steadyNow()) : null;
    if (isTrailing && timers.steadyNow() - trailingSince > CATCH_UP_MS) {
      leadMs = Math.min(leadMs + lagMs(), LONGEST_LEAD_MS);
      reconnect(rejoin);
    }
  };

  const release = () => {
    if (isCatchingUp()) {
      buffer.skipToKeyFrame(clock.position);
    } else {
      while (buffer.peek() && isDue(buffer.peek())) {
        const item = buffer.shift();
        if (item.isGap) {
          buffer.heardAt = timers.steadyNow();
        } else {
          presenter.take(item, buffer.audio);
        }
      }
    }
    presenter.repeatKeyFrame(isFinished());
    buffer.refill();
    rejoinIfTrailing();
  };

  start(clock.position);

  return {
    tile,
    presenter,
    release,
    horizon,
    isReading,
    isFinished,
    isRetrying: () => status === 'retrying',
    isLost: () => status === 'lost',
    isEmpty: () => isInGap() || isFinished(),
    gapEnd: () => (isInGap() ? buffer.peek().position : undefined),
    restart: () => reconnect(() => start(clock.position)),
    onPlayerFailure: reason => fail(playerFailure(reason)),

    stop: () => {
      status = 'stopped';
      running.abort();
      buffer = createFootageBuffer({clock, timers, keeps});
    },

    hasFootage: () =>
      !isInGap() &&
      (Boolean(buffer.peek()) || (isReading() && horizon() > clock.position)),

    /** Whether the running clock should wait for this tile's next frames. */
    isExpected: () => isReading() && isHeard(APART_MS) && lagMs() <= APART_MS,

    /** Whether frames arrive that have yet to reach the clock. */
    isApproaching: () =>
      Boolean(buffer.peek()?.frame) && isCatchingUp() && isHeard(APART_MS),

    /** The first picture's position: the key frame at or before `position`, if there is one. */
    cue: position => {
      buffer.skipToKeyFrame(position);
      return buffer.peek()?.frame && buffer.peek().position;
    },

    /** A tile without footage says so, once its player has shown what there was. */
    showIfEmpty: () => {
      if ((isInGap() || isFinished()) && presenter.isSeen()) {
        tile.showFailure(NO_RECORDING);
        presenter.reset();
      }
    },
  };
};
