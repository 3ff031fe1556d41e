// Looks for a serial number on the local network and at the rendezvous at the
// same time. Nothing here uses a password in a way that could be checked.
import {isLoopback} from '../net/hosts.js';
import {ignore} from '../core/waiting.js';
import {isSerialOf, linkProbe, searchLan} from './lanSearch.js';
import {lineOverSocket} from './line.js';
import {dialLink} from './linkCall.js';
import {lineThroughRendezvous} from './rendezvousClient.js';

// A link on this network wins if it answers within this time.
const HEAD_START_MS = 250;
const LOCAL_CONNECT_MS = 2000;
const MAX_LOCAL_LINKS = 8;

/** `via` is `{sockets, timers, signal?}`. */
export const callThroughRendezvous = async (address, login, via) => ({
  ...(await dialLink(await lineThroughRendezvous(address, via), login, via)),
  isLoopback: isLoopback(address.host),
});

const callLocally = async ({host, port}, login, via) => {
  const {sockets, signal} = via;
  const timeoutMs = LOCAL_CONNECT_MS;
  const socket = await sockets.connect({host, port, timeoutMs, signal});
  return {
    ...(await dialLink(lineOverSocket(socket), login, via)),
    isLoopback: isLoopback(host),
    localHost: host,
  };
};

/**
 * Gives `{call}` for a link that answered, or `{recorder}` for a bare recorder
 * that `isTrusted`. Failing both, it gives `{recorders, others, failure}`: those
 * with this serial, those with another, and what the rendezvous said.
 */
export const findWay = ({
  sockets,
  udp,
  timers,
  probe,
  rendezvous,
  login,
  knownHosts,
  isTrusted,
}) =>
  new Promise((resolve, reject) => {
    const searching = new AbortController();
    const {signal} = searching;
    const via = {sockets, timers, signal};
    // The end of the search cuts it short.
    const headStart = timers
      .sleep(udp ? HEAD_START_MS : 0, signal)
      .catch(ignore);
    const seen = {recorders: [], others: [], failure: null};
    const localCalls = new Map();
    const trustedAnswers = [];

    const settle = way => {
      if (signal.aborted) {
        way.call?.close();
      } else {
        searching.abort();
        resolve(way);
      }
    };

    const onLink = link => {
      const key = `${link.host} ${link.port}`;
      if (!localCalls.has(key) && localCalls.size < MAX_LOCAL_LINKS) {
        // Any link nearby answers the probe, and those of other recorders hang up.
        const calling = callLocally(link, login, via);
        localCalls.set(
          key,
          calling.then(call => settle({call}), ignore),
        );
      }
    };

    const onRecorder = recorder => {
      if (!isSerialOf(probe, recorder.serialNumber, login.serial)) {
        seen.others.push(recorder);
      } else if (isTrusted(recorder)) {
        trustedAnswers.push(headStart.then(() => settle({recorder})));
      } else {
        seen.recorders.push(recorder);
      }
    };

    const search = (wanted, onFound) =>
      udp &&
      searchLan({udp, timers, probe: wanted, knownHosts, onFound, signal});

    const askRendezvous = async () => {
      try {
        const call = await callThroughRendezvous(rendezvous, login, via);
        await headStart;
        await Promise.all(trustedAnswers);
        settle({call});
      } catch (error) {
        seen.failure = error;
      }
    };

    Promise.all([
      search(linkProbe, onLink),
      search(probe, onRecorder),
      rendezvous && askRendezvous(),
    ])
      .then(() => Promise.all([...localCalls.values(), ...trustedAnswers]))
      .then(() => settle(seen), reject);
  });

/** One whole search for bare recorders. Gives `{recorders, others}`, as `findWay` does. */
export const findRecorders = async ({udp, timers, probe, serial}) => {
  const seen = {recorders: [], others: []};
  const onFound = found =>
    (isSerialOf(probe, found.serialNumber, serial)
      ? seen.recorders
      : seen.others
    ).push(found);
  const {signal} = new AbortController();
  await (udp &&
    searchLan({udp, timers, probe, knownHosts: [], onFound, signal}));
  return seen;
};
