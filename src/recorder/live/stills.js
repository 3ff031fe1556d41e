// Refreshing stills, for a tile that cannot have video.
import {needsUser} from '../../core/failures.js';
import {ignore} from '../../core/waiting.js';
import {retryDelayMs} from '../../core/retry.js';

const STILL_INTERVAL_MS = 1000;

/** `cause` is why there is no video. Runs until `signal` aborts or stills prove impossible. */
export const showStills = async ({
  session,
  media,
  timers,
  tile,
  cause,
  signal,
}) => {
  const still = media.openStill();
  let failures = 0;
  tile.closeOutput();
  while (!signal.aborted) {
    const askedAt = timers.steadyNow();
    try {
      const request = {channel: tile.channel, signal};
      const url = await still.write(await session.call('still', request));
      failures = 0;
      if (!signal.aborted) {
        tile.showStill(url, cause);
      }
    } catch (error) {
      if (signal.aborted) {
        break;
      }
      const isFinal = needsUser(error) || error.code === 'unsupported';
      const saysMore = needsUser(error) || error.code === 'unreachable';
      tile.showFailure(saysMore ? error : cause);
      if (isFinal) {
        break;
      }
      await timers
        .sleep(retryDelayMs(timers, failures++), signal)
        .catch(ignore);
    }
    await timers
      .sleep(askedAt + STILL_INTERVAL_MS - timers.steadyNow(), signal)
      .catch(ignore);
  }
  still.close();
};
