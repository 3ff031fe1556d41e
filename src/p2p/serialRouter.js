// From a serial number to a route: decides which secret may be used, and when.
import {RecorderError} from '../core/RecorderError.js';
import {ignore} from '../core/waiting.js';
import {createBareRecorder} from './bareRecorder.js';
import {callThroughRendezvous, findWay} from './findWay.js';
import {loginSecret, passwordTagOf, randomHex} from './handshake.js';
import {openTunnelRoute} from './tunnelRoute.js';

/**
 * @typedef {object} Pairing
 * @property {string} pairId
 * @property {string} key
 * @property {string | null} passwordTag Of the password that the link last took
 *   from this phone; null once the link is known to hold another.
 */

// Sixteen tiles retry by turns.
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
  timers,
  loadPeerConnection,
  pairings,
  openAt,
}) => {
  const {serialNumber: serial, userId, host, port, serverKey} = device;
  const rendezvous = host ? {host, port, serverKey} : null;
  const bare = createBareRecorder({device, family, sockets, openAt});
  /** @type {Pairing | null} */
  let pairing = null;
  let nextRetryAt = 0;

  const keep = given => {
    pairing = given;
    // If it cannot be saved, the next visit uses the password again.
    pairings.save(pairing).catch(ignore);
  };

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
    if (given || pairing.passwordTag !== passwordTag) {
      const {pairId, key} = given ?? pairing;
      keep({pairId, key, passwordTag});
    }
    const isLocal = Boolean(call.localHost);
    return openTunnelRoute({...accepted, PeerConnection, timers, isLocal});
  };

  /** `onCall(call, request)` gives the route through a link that has answered. */
  const open = async (secrets, request, onCall = enter) => {
    const {trust} = request;
    const login = {serial, userId, ...secrets};
    const way = await findWay({
      sockets,
      udp,
      timers,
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
      return await onCall(way.call, request);
    } catch (error) {
      // A false link on this Wi-Fi must not keep a paired phone from the real one.
      const mayBeFalse = way.call.localHost && !error.isSealed;
      if (!mayBeFalse || !rendezvous || !login.pairId) {
        throw error;
      }
      const call = await callThroughRendezvous(rendezvous, login, {
        sockets,
        timers,
      })
        // With no second opinion to be had, the first stands.
        .catch(() => Promise.reject(error));
      return enter(call, request);
    }
  };

  /** A password that the link has not taken from this phone goes to it sealed. */
  const openPaired = request => {
    const {password, passwordTag} = request;
    const {pairId, key: secret} = pairing;
    const isNew = pairing.passwordTag !== passwordTag;
    const hello = {passwordTag, ...(isNew && {password})};
    return open({pairId, secret, hello}, request);
  };

  /** Throws, unless the password may now be tried in place of the pairing. */
  const hearRefusal = (error, {userAsked, passwordTag}) => {
    if (error.isSealed && pairing.passwordTag === passwordTag) {
      keep({...pairing, passwordTag: null});
    }
    if (error.isSealed || error.code !== 'authFailed') {
      throw error;
    }
    // The user is told first: a link's word alone never draws the password.
    if (!userAsked || !pairings.refusedIds.has(pairing.pairId)) {
      pairings.refusedIds.add(pairing.pairId);
      throw pairingRefused();
    }
  };

  return async asked => {
    const {password, userAsked, signal} = asked;
    if (!userAsked) {
      await timers.sleep(Math.max(nextRetryAt - timers.steadyNow(), 0), signal);
    }
    nextRetryAt = timers.steadyNow() + RETRY_SPACING_MS;
    bare.hear(asked);

    const secret = loginSecret({serial, userId, password});
    const request = {...asked, passwordTag: passwordTagOf(secret)};
    pairing ??= await pairings.read();
    if (pairing && (userAsked || pairing.passwordTag === request.passwordTag)) {
      try {
        return await openPaired(request);
      } catch (error) {
        hearRefusal(error, request);
      }
    }
    if (userAsked) {
      return open({secret}, request);
    }
    return open({secret: randomHex()}, request, call => {
      call.close();
      throw notPaired();
    });
  };
};
