// A live tile's stills: while it waits for a key frame, and where it cannot have video.
import pLimit from 'p-limit';
import {keepTrying} from '../../core/retry.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';

const INTERVAL_MS = 1000;
const WAITING_INTERVAL_MS = 2000;
// The recorder's other places are left to the requests that start video.
const FIRST_STILLS_AT_ONCE = 2;
// A dead channel can take 15 s to refuse.
const LONGEST_TURN_MS = 1000;
// Past this, the queue hurries, so that no picture gets ten seconds old.
const LONGEST_WAIT_MS = 6000;

/**
 * The turns that one client's tiles take. Later stills go one at a time: they never
 * stop coming, and each one under way when the password changes is a failed login.
 */
export const createStillTurns = timers => {
  const oneAtATime = pLimit(1);
  const later = ask =>
    new Promise((resolve, reject) => {
      const overdueAt = timers.steadyNow() + LONGEST_WAIT_MS;
      oneAtATime(() => {
        const answered = ask().then(resolve, reject);
        const isOverdue = timers.steadyNow() > overdueAt;
        return isOverdue || timers.settledWithin(answered, LONGEST_TURN_MS);
      });
    });
  return {first: pLimit(FIRST_STILLS_AT_ONCE), later};
};

export const createStills = ({session, media, timers, stillTurns}, tile) => {
  let output = null;
  let running = new AbortController();

  const fetchUrl = async (inTurn, small, signal) => {
    const ask = async () => {
      throwIfAborted(signal);
      return session.call('still', {channel: tile.channel, small, signal});
    };
    const jpeg = await unlessAborted(inTurn(ask), signal);
    throwIfAborted(signal);
    output ??= media.openStill();
    return output.write(jpeg);
  };

  const refresh = async (signal, {small, intervalMs, onStill, onFailure}) => {
    for (let inTurn = stillTurns.first; ; inTurn = stillTurns.later) {
      const askedAt = timers.steadyNow();
      const url = await keepTrying(
        {timers, signal, onFailure},
        ({failuresInARow}) =>
          fetchUrl(failuresInARow ? stillTurns.later : inTurn, small, signal),
      );
      throwIfAborted(signal);
      onStill(url);
      await timers.sleep(askedAt + intervalMs - timers.steadyNow(), signal);
    }
  };

  const stop = () => running.abort();

  const begin = () => {
    stop();
    running = new AbortController();
    return running.signal;
  };

  /** A still that led the way past the login guard would keep the video waiting. */
  const showAfterVideo = async (signal, videoOpened) => {
    const {loginGuard} = await unlessAborted(session.connection(), signal);
    await Promise.race([loginGuard.whenProven(signal), videoOpened]);
    await refresh(signal, {
      small: true,
      intervalMs: WAITING_INTERVAL_MS,
      onStill: tile.showConnecting,
    });
  };

  return {
    stop,

    /** Rejects when stopped, or when stills prove impossible. */
    showInstead: options =>
      refresh(begin(), {intervalMs: INTERVAL_MS, ...options}),

    // The video that is on its way reports any failure that matters.
    showWhileWaiting: videoOpened =>
      showAfterVideo(begin(), videoOpened).catch(ignore),

    close: () => {
      stop();
      output?.close();
    },
  };
};
