// From a serial number to a route: decides which secret may be used, and when.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {systemTimers as timers} from '../core/timers.js';
import {RecorderError} from '../core/RecorderError.js';
import {ignore} from '../core/waiting.js';
import {createBareRecorder} from './bareRecorder.js';
import {callThroughRendezvous, findWay} from './findWay.js';
import {loginSecret, randomHex} from './handshake.js';
import {openTunnelRoute} from './tunnelRoute.js';

// Sixteen tiles retry by turns, and a rendezvous limits calls.
const RETRY_SPACING_MS = 1500;

const pairingRefused = () =>
  new RecorderError(
    'authFailed',
    'The site link no longer knows this device: connect again to use the password',
    {reason: 'pairing'},
  );

const notPaired = () =>
  new RecorderError('linkOffline', 'The site link is back: connect again', {
    reason: 'unpaired',
  });

/**
 * Gives one device's `openRoute`. `udp` is null where the local network is off
 * limits. `pairings` is `{read(), save(pairing), refusedIds}`, where the set of
 * refused IDs outlives this router.
 */
export const createSerialRouter = ({
  device,
  family,
  sockets,
  udp,
  loadPeerConnection,
  pairings,
  openAt,
}) => {
  const {serialNumber: serial, userId, host, port} = device;
  const rendezvous = host ? {host, port} : null;
  const bare = createBareRecorder({device, family, sockets, openAt});
  let pairing = null;
  let lastTriedAt = 0;

  const enter = async (call, {trust, passwordTag}) => {
    const PeerConnection = await loadPeerConnection().catch(error => {
      call.close();
      throw error;
    });
    const {pairing: given, ...accepted} = await call.confirm(call);
    trust.hasPaired = true;
    if (call.localHost) {
      trust.linkHost = call.localHost;
    }
    if (given) {
      pairing = {pairId: given.pairId, key: given.key, passwordTag};
      // If it cannot be saved, the next visit pairs again.
      pairings.save(pairing).catch(ignore);
    }
    const isLocal = Boolean(call.localHost);
    return openTunnelRoute({...accepted, PeerConnection, isLocal});
  };

  const pairedLogin = () => ({
    serial,
    userId,
    pairId: pairing.pairId,
    secret: pairing.key,
  });

  /** `onCall(call)` gives the route through a link that has answered. */
  const open = async (login, request, onCall) => {
    const {trust} = request;
    const way = await findWay({
      sockets,
      udp,
      probe: family.probe,
      rendezvous,
      login,
      knownHosts: [trust.localAddress?.host, trust.linkHost].filter(Boolean),
      isTrusted: recorder => bare.isTrusted(trust, recorder),
    });
    if (!way.call) {
      return way.recorder ? bare.open(trust) : bare.fallBack(request, way);
    }
    try {
      return await onCall(way.call);
    } catch (error) {
      // A false link on this Wi-Fi must not keep a paired phone from the real one.
      if (!way.call.localHost || !rendezvous || !pairing) {
        throw error;
      }
      const call = await callThroughRendezvous(rendezvous, pairedLogin()).catch(
        () => Promise.reject(error),
      );
      return enter(call, request);
    }
  };

  return async request => {
    const {password, userAsked} = request;
    if (!userAsked) {
      const sinceMs = Math.max(Date.now() - lastTriedAt, 0);
      await timers.sleep(Math.max(RETRY_SPACING_MS - sinceMs, 0));
    }
    lastTriedAt = Date.now();
    bare.hear(request);

    // A pairing stands for one password: another must be put to the link.
    const secret = loginSecret({serial, userId, password});
    const passwordTag = bytesToHex(sha256(hexToBytes(secret)));
    if (pairing?.passwordTag !== passwordTag) {
      const saved = await pairings.read();
      pairing = saved?.passwordTag === passwordTag ? saved : null;
    }

    const attempt = {...request, passwordTag};
    const signIn = login => open(login, attempt, call => enter(call, attempt));
    if (pairing) {
      const {pairId} = pairing;
      try {
        return await signIn(pairedLogin());
      } catch (error) {
        if (error.code !== 'authFailed') {
          throw error;
        }
        // The user is told first: a link's word alone never draws the password.
        if (!userAsked || !pairings.refusedIds.has(pairId)) {
          pairings.refusedIds.add(pairId);
          throw pairingRefused();
        }
      }
    }
    if (userAsked) {
      return signIn({serial, userId, secret});
    }
    return open({serial, userId, secret: randomHex()}, attempt, call => {
      call.close();
      throw notPaired();
    });
  };
};
