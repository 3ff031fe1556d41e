// Opens a live source on the stream port or, where that is closed, through the web port.
import {isDeclined, isOffline} from '../../core/failures.js';

const NO_TUNNEL_MS = 60000;

const saysNoTunnel = error =>
  isDeclined(error) || isOffline(error) || error.code === 'badReply';

export const createLiveOpener = timers => {
  const tunnels = new WeakMap();

  return async (driver, request, sink) => {
    if (tunnels.get(driver)?.works) {
      return driver.openLiveOnWebPort(request, sink);
    }
    try {
      return await driver.openLive(request, sink);
    } catch (portError) {
      if (
        portError.code !== 'streamPortClosed' ||
        !driver.openLiveOnWebPort ||
        timers.steadyNow() - tunnels.get(driver)?.failedAt < NO_TUNNEL_MS
      ) {
        throw portError;
      }
      try {
        const source = await driver.openLiveOnWebPort(request, sink);
        tunnels.set(driver, {works: true});
        return source;
      } catch (error) {
        if (tunnels.get(driver)?.works || !saysNoTunnel(error)) {
          throw error;
        }
        tunnels.set(driver, {failedAt: timers.steadyNow()});
        throw portError;
      }
    }
  };
};
