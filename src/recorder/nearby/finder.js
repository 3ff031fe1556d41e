// What the screens ask of the network before a device exists. Like
// RecorderClient, it deals in plain data, so that the browser can reach it over RPC.
import {detect} from './detect.js';
import {discover} from './discover.js';

export const createFinder = host => {
  const listeners = new Set();
  const closing = new AbortController();
  const services = {...host, signal: closing.signal};

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** A `nearby` event has the `recorders` that have answered so far. */
    discover: () =>
      discover(services, recorders =>
        listeners.forEach(listener => listener({type: 'nearby', recorders})),
      ),
    detect: address => detect(services, address),
    close: async () => closing.abort(),
  };
};
