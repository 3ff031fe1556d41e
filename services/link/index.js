// The site link: runs beside the recorders, and carries a phone's connections
// to them over WebRTC, with no port forwarded.
import {
  guardAgainstMiscount,
  loadNodePeerConnection,
} from '../../node/webRtc.js';
import {systemTimers as timers} from '../../src/core/timers.js';
import {ignore} from '../../src/core/waiting.js';
import {isLoopback} from '../../src/net/hosts.js';
import {passwordTagOf} from '../../src/p2p/handshake.js';
import {createAdmission} from './admit.js';
import {checkLogin} from './enrol.js';
import {createGuessLimit} from './guesses.js';
import {listenOnLan} from './lanListener.js';
import {createPasswordCheck} from './passwordChange.js';
import {createPhoneRecords} from './phones.js';
import {createReach} from './reach.js';
import {isTurnedAway, keepRegistered} from './registration.js';
import {loginOf, openLinkStore} from './store.js';
import {createTunnels} from './tunnels.js';

/**
 * Registers at `rendezvous` with `token`, or else at the server that the folder has
 * joined, if any. Without `udp`, it keeps off the local network.
 */
export const startLink = async ({
  dataDir,
  rendezvous,
  token,
  udp,
  log = ignore,
}) => {
  const PeerConnection = await loadNodePeerConnection();
  guardAgainstMiscount(PeerConnection);
  const store = openLinkStore(dataDir);
  const server = rendezvous
    ? {address: rendezvous, token}
    : store.membership.read();
  let recorders = store.recorders.read();
  let registration = null;
  let isClosed = false;

  const logError = error => log(error.message);
  const enrolled = {
    find: serial => recorders.find(one => one.serial === serial),
    amend: (serial, changesTo) => {
      store.amend(serial, changesTo);
      reload();
    },
  };
  const phones = createPhoneRecords({store, log});
  const guesses = createGuessLimit({file: store.guesses, log});
  const parts = {enrolled, phones, guesses, timers, log};
  const reach = createReach({...parts, udp});
  const checkPassword = createPasswordCheck({
    ...parts,
    logIn: (recorder, login) => checkLogin(recorder, login, reach),
  });
  const admit = createAdmission({...parts, checkPassword});
  const tunnels = createTunnels({PeerConnection, timers, reach});

  const isStillAllowed = ({serial, login, pairId, passwordTag}) => {
    const present = loginOf(enrolled.find(serial), login.userId);
    return (
      present?.pairingSeed === login.pairingSeed &&
      passwordTagOf(present.secret) === passwordTag &&
      !phones.isForgotten(pairId)
    );
  };

  const reload = () => {
    try {
      recorders = store.recorders.read();
      tunnels.closeWhere(caller => !isStillAllowed(caller));
      registration?.renew();
    } catch (error) {
      logError(error);
    }
  };

  const serve = async (line, host, isThroughServer = false) => {
    try {
      const caller = await admit(line, {isLoopback: isLoopback(host)});
      if (caller && !isClosed && isStillAllowed(caller)) {
        tunnels.open(line, {...caller, isThroughServer});
        return;
      }
    } catch (error) {
      logError(error);
    }
    line.close();
  };

  store.rendezvous.write(server?.address ?? null);
  const secretKey = store.secretKey();
  const lan = udp && (await listenOnLan({udp, onLine: serve}));
  registration =
    server &&
    keepRegistered({
      ...server,
      secretKey,
      serials: () => recorders.map(({serial}) => serial),
      onLine: line => serve(line, server.address.host, true),
      onTurnedAway: () => tunnels.closeWhere(caller => caller.isThroughServer),
      timers,
      log,
    });
  const watching = [store.recorders, store.forgotten].map(file =>
    file.watch(reload),
  );
  recorders.forEach(one => reach.learnHardwareAddress(one).catch(logError));

  const close = async () => {
    isClosed = true;
    watching.forEach(stop => stop());
    registration?.close();
    lan?.close();
    await tunnels.closeWhere(() => true);
  };

  // A server that is down may come up, but a wrong token stays wrong.
  // A revoked site still serves the phones on its own network.
  const failure = await registration?.firstTry;
  if (failure && isTurnedAway(failure) && (rendezvous || !lan)) {
    await close();
    throw failure;
  }
  return {close};
};
