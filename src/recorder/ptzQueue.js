// Sends PTZ commands one at a time: a stop that overtook its move would leave
// the camera turning.
import {isOffline} from '../core/failures.js';
import {ignore} from '../core/waiting.js';

const STOP = {pan: 0, tilt: 0, zoom: 0};

export const createPtzQueue = session => {
  // Channels whose last move has not been followed by a stop that got through.
  const moving = new Set();
  let last = Promise.resolve();
  let outage = null;

  const command = (channel, move) =>
    session.call('ptz', {channel, ...STOP, ...move}).catch(error => {
      outage = isOffline(error) ? error : outage;
      throw error;
    });

  const stop = async channel => {
    await command(channel).catch(() => command(channel));
    moving.delete(channel);
  };

  const inTurn = action => {
    const sent = last.then(action);
    last = sent.catch(ignore);
    return sent;
  };

  const send = (channel, move) => {
    const outageBefore = outage;
    return inTurn(() => {
      // What queued up behind a dead link would turn the camera long after the press.
      const isStale = outage !== outageBefore;
      if (move === 'stop') {
        return isStale && !moving.has(channel) ? undefined : stop(channel);
      }
      if (isStale) {
        throw outage;
      }
      moving.add(channel);
      return command(channel, move);
    });
  };

  /** Stops whatever still moves once the commands before it are through. */
  const stopAll = () =>
    inTurn(() => Promise.all([...moving].map(stop))).catch(ignore);

  return {send, stopAll};
};
