// Keeps one tile live: reconnects, and steps down from the main stream to the
// sub stream to stills when the player or the port allows no better.
import {isUnplayable, needsUser} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {playerFailure} from '../playerFailure.js';
import {retryDelayMs} from '../../core/retry.js';
import {createBacklogMeter} from './backlog.js';
import {showStills} from './stills.js';

const STREAM_PORT_RETRY_MS = 31000;
const STEADY_AFTER_MS = 5000;

export const startLiveStream = ({
  session,
  sources,
  media,
  timers,
  tile,
  stream: wanted,
  audio,
}) => {
  const {channel} = tile;
  let stream = wanted;
  let running = null;
  let stills = null;
  let activeFeed = null;

  const stopStills = () => {
    stills?.abort();
    stills = null;
  };

  const startStills = cause => {
    if (!media.openStill) {
      tile.showFailure(cause);
    } else if (!stills) {
      stills = new AbortController();
      showStills({session, media, timers, tile, cause, signal: stills.signal});
    }
  };

  const play = signal => {
    const isBehind = createBacklogMeter();
    let output = null;
    return sources.read({
      signal,
      open: (driver, sink, openSignal) =>
        driver.openLive({channel, stream, audio, signal: openSignal}, sink),
      onOpen: (driver, hasVideo) =>
        hasVideo || driver.requestKeyFrame?.({channel, stream}).catch(ignore),
      onFrame: (frame, feed) => {
        if (!output && frame.key) {
          stopStills();
          activeFeed = feed;
          output = tile.openOutput({audio: feed.audio, onFailure: feed.finish});
        }
        output?.write(frame);
        if (
          frame.kind === 'video' &&
          isBehind(frame.timeMs, timers.steadyNow())
        ) {
          feed.finish(new RecorderError('noSignal', 'The link is too slow'));
        }
      },
    });
  };

  const keepPlaying = async signal => {
    let failures = 0;
    for (;;) {
      const startedAt = timers.steadyNow();
      const error = await play(signal).then(
        () => new RecorderError('noSignal', 'The recorder ended the stream'),
        caught => caught,
      );
      if (signal.aborted) {
        return;
      }
      if (activeFeed && timers.steadyNow() - startedAt > STEADY_AFTER_MS) {
        failures = 0;
      }
      activeFeed = null;
      if (isUnplayable(error) && stream === 'main') {
        stream = 'sub';
        tile.showConnecting();
      } else if (isUnplayable(error)) {
        tile.showConnecting();
        startStills(error);
        return;
      } else if (error.code === 'streamPortClosed') {
        startStills(error);
        await timers.sleep(STREAM_PORT_RETRY_MS, signal);
      } else {
        stopStills();
        tile.showFailure(error);
        if (needsUser(error)) {
          return;
        }
        await timers.sleep(retryDelayMs(timers, failures++), signal);
      }
    }
  };

  const stop = () => {
    running?.abort();
    stopStills();
  };

  const restart = () => {
    stop();
    tile.showConnecting();
    running = new AbortController();
    keepPlaying(running.signal).catch(ignore);
  };

  restart();

  return {
    stop,
    restart,
    onPlayerFailure: reason => activeFeed?.finish(playerFailure(reason)),
  };
};
