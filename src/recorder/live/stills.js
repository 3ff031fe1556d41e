// A live tile's stills: while it waits for a key frame, and where it cannot have video.
import {keepTrying} from '../../core/retry.js';
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';

const INTERVAL_MS = 1000;
const WAITING_INTERVAL_MS = 2000;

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

  const refresh = async (
    signal,
    {small, firstTurn, intervalMs, onStill, onFailure},
  ) => {
    for (let inTurn = firstTurn; ; inTurn = stillTurns.repeated) {
      const askedAt = timers.steadyNow();
      const url = await keepTrying(
        {timers, signal, onFailure},
        ({failuresInARow}) =>
          fetchUrl(
            failuresInARow ? stillTurns.repeated : inTurn,
            small,
            signal,
          ),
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
      firstTurn: stillTurns.besideVideo,
      intervalMs: WAITING_INTERVAL_MS,
      onStill: tile.showConnecting,
    });
  };

  return {
    stop,

    /** Rejects when stopped, or when stills prove impossible. */
    showInstead: options =>
      refresh(begin(), {
        firstTurn: stillTurns.atOnce,
        intervalMs: INTERVAL_MS,
        ...options,
      }),

    // The video that is on its way reports any failure that matters.
    showWhileWaiting: videoOpened =>
      showAfterVideo(begin(), videoOpened).catch(ignore),

    close: () => {
      stop();
      output?.close();
    },
  };
};
