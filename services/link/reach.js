// Connects to an enrolled recorder and to nothing else, wherever DHCP has put it.
import {nodeSockets} from '../../node/sockets.js';
import {throwIfAborted} from '../../src/core/waiting.js';
import {FAMILIES} from '../../src/families/index.js';
import {recorderUnreachable} from '../../src/p2p/callFailures.js';
import {findRecorders} from '../../src/p2p/findWay.js';
import {hardwareAddressOf} from './hardwareAddress.js';

// Short enough to search and connect again while the phone still waits.
const CONNECT_TIMEOUT_MS = 4000;
const SEARCH_SPACING_MS = 5000;
const MAX_CANDIDATES = 8;

const targetOf = ({host, port, tls, streamPort, mediaPort}, service) => {
  if (service === 'control') {
    return {host, port, tls};
  }
  const other =
    service === 'media' ? mediaPort : service === 'stream' && streamPort;
  return other ? {host, port: other} : null;
};

const isProvable = ({tls, hardwareAddress}) => Boolean(tls || hardwareAddress);

/** Sends nothing but a TLS handshake before it has checked who answers. */
const connectChecked = async (recorder, service, signal) => {
  const target = targetOf(recorder, service);
  if (!target) {
    throw recorderUnreachable();
  }
  const socket = await nodeSockets
    .connect({...target, timeoutMs: CONNECT_TIMEOUT_MS, signal})
    .catch(() => Promise.reject(recorderUnreachable()));
  const {tls, peerKey, hardwareAddress} = recorder;
  const isOther = tls
    ? target.tls && socket.peerKey !== peerKey
    : hardwareAddress &&
      hardwareAddressOf(socket.remoteAddress) !== hardwareAddress;
  if (isOther) {
    socket.destroy();
    throw recorderUnreachable(tls && 'certificate');
  }
  return socket;
};

/** Without `udp`, a recorder is not looked for. */
export const createReach = ({enrolled, udp, timers, log}) => {
  const searches = new Map();

  const hostsClaiming = async ({serial, type}) => {
    const {probe} = FAMILIES[type];
    const {recorders} = await findRecorders({udp, timers, probe, serial});
    return [...new Set(recorders.map(({host}) => host))].slice(
      0,
      MAX_CANDIDATES,
    );
  };

  const answersAt = (recorder, host) =>
    connectChecked({...recorder, host}, 'control').then(
      socket => Boolean(socket.destroy()),
      () => false,
    );

  const follow = async recorder => {
    const {serial} = recorder;
    const hosts = await hostsClaiming(recorder);
    const proofs = await Promise.all(
      hosts.map(one => answersAt(recorder, one)),
    );
    const host = hosts[proofs.indexOf(true)];
    if (host && host !== recorder.host) {
      enrolled.amend(serial, () => ({host}));
      log(`${serial} has moved from ${recorder.host} to ${host}`);
    } else if (!host && hosts.length > 0) {
      log(
        `${hosts.join(', ')} claims to be ${serial}, but did not prove it. If it is, run "link add" again`,
      );
    }
    return Boolean(host);
  };

  /** Whether it was found. Sixteen tiles share one search. */
  const search = recorder => {
    const {serial} = recorder;
    if (!searches.has(serial)) {
      const allowNext = () =>
        timers.after(SEARCH_SPACING_MS, () => searches.delete(serial));
      searches.set(serial, follow(recorder).finally(allowNext));
    }
    return searches.get(serial);
  };

  const connectTo = async (serial, service, signal) => {
    const recorder = enrolled.find(serial);
    if (!recorder) {
      throw recorderUnreachable();
    }
    return connectChecked(recorder, service, signal);
  };

  return {
    /** `service` picks one of the recorder's ports; nothing else names a host or a port. */
    connect: (serial, service, signal) =>
      connectTo(serial, service, signal).catch(async error => {
        throwIfAborted(signal);
        const recorder = enrolled.find(serial) ?? {};
        const maySearch = udp && service === 'control' && isProvable(recorder);
        if (!(maySearch && (await search(recorder)))) {
          throw error;
        }
        return connectTo(serial, service, signal);
      }),

    /** The first release kept none. The enrolled address is trusted already. */
    learnHardwareAddress: async recorder => {
      const {serial, type, host} = recorder;
      const isThere =
        udp &&
        FAMILIES[type] &&
        !isProvable(recorder) &&
        (await hostsClaiming(recorder)).includes(host) &&
        (await answersAt(recorder, host));
      const hardwareAddress = isThere && hardwareAddressOf(host);
      if (hardwareAddress) {
        enrolled.amend(serial, () => ({hardwareAddress}));
      }
    },
  };
};
