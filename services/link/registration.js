// Joins a link to its server, and keeps it registered through restarts of either.
import {nodeSockets as sockets} from '../../node/sockets.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {keepTrying} from '../../src/core/retry.js';
import {ignore} from '../../src/core/waiting.js';
import {parseName} from '../../src/devices/names.js';
import {createLine} from '../../src/p2p/line.js';
import {
  connectToRendezvous,
  LINKS_NAMESPACE as namespace,
} from '../../src/p2p/rendezvousClient.js';
import {siteTokenFor} from '../rendezvous/invitation.js';
import {signChallenge} from '../rendezvous/linkIdentity.js';

const REPLY_TIMEOUT_MS = 10_000;
// The operator may free a serial number that another link held.
const CLAIM_AGAIN_MS = 10_000;

export const isTurnedAway = ({details}) => details?.reason === 'token';

export const describeTaken = serials =>
  `Another link holds ${serials.join(', ')}: at the server, revoke its site or run "dvr-viewer rendezvous free"`;

const serverLost = () =>
  new RecorderError('rendezvousUnreachable', 'Lost the server');

const ask = (socket, ...question) =>
  socket
    .timeout(REPLY_TIMEOUT_MS)
    .emitWithAck(...question)
    .catch(() => Promise.reject(serverLost()));

/** Gives those of `serials` that another link holds. */
const claim = async (socket, event, {secretKey, serials}) => {
  const proof = signChallenge(secretKey, await ask(socket, 'challenge'));
  const held = await ask(socket, event, {...proof, serials});
  return serials.filter(serial => !held.includes(serial));
};

const takeCalls = (socket, onLine) => {
  const lines = new Map();
  socket.on('call', callId => {
    const line = createLine({
      send: message => socket.send(callId, message),
      close: () => {
        lines.delete(callId);
        socket.emit('hangUp', callId);
      },
    });
    lines.set(callId, line);
    onLine(line);
  });
  socket.on('message', (callId, message) =>
    lines.get(callId)?.receive(message),
  );
  socket.on('hangUp', callId => lines.get(callId)?.close());
  socket.on('disconnect', () => lines.forEach(line => line.close()));
};

/** Spends an invitation, and reserves `serials`. Gives those that another link holds. */
export const joinServer = async ({store, invitation, serials, timers}) => {
  const {address, secret} = invitation;
  const secretKey = store.secretKey();
  const token = siteTokenFor(secret, secretKey);
  const auth = {token, invitation: secret};
  const socket = await connectToRendezvous(address, {
    namespace,
    auth,
    sockets,
    timers,
  }).catch(error => {
    throw isTurnedAway(error)
      ? new RecorderError('authFailed', error.message)
      : error;
  });
  try {
    const site = parseName(await ask(socket, 'site')) ?? address.host;
    store.membership.write({address, token, site});
    store.rendezvous.write(address);
    return await claim(socket, 'reserve', {secretKey, serials});
  } finally {
    socket.close();
  }
};

/** `firstTry` resolves to the first attempt's error, or to null. */
export const keepRegistered = ({
  address,
  token,
  secretKey,
  serials,
  onLine,
  onTurnedAway = ignore,
  timers,
  log,
}) => {
  const running = new AbortController();
  const {signal} = running;
  let onFirstTry;
  const firstTry = new Promise(resolve => (onFirstTry = resolve));
  let socket = null;
  let taken = [];
  let spreadMs = 0;
  let lastStatus = null;

  const report = status => {
    if (status !== lastStatus && !signal.aborted) {
      lastStatus = status;
      log(status);
    }
  };

  const register = async () => {
    const wanted = serials();
    taken = await claim(socket, 'register', {secretKey, serials: wanted});
    report(
      taken.length > 0
        ? describeTaken(taken)
        : `Registered at the server: ${wanted.join(', ') || 'no recorder yet'}`,
    );
  };

  const renew = () => {
    const used = socket;
    // The next connection registers afresh.
    return used?.connected && register().catch(() => used.close());
  };

  const stayRegistered = async ({markWorking}) => {
    // A server with many links asks them never to come all at once.
    await timers.sleep(spreadMs * timers.random(), signal);
    socket = await connectToRendezvous(address, {
      namespace,
      auth: {token},
      sockets,
      timers,
      signal,
    });
    const gone = new Promise(resolve => socket.once('disconnect', resolve));
    socket.on('spread', ms => (spreadMs = ms));
    takeCalls(socket, onLine);
    await register();
    markWorking();
    onFirstTry(null);
    await gone;
    throw serverLost();
  };

  const onFailure = error => {
    socket?.close();
    onFirstTry(error);
    report(error.message);
    if (isTurnedAway(error)) {
      onTurnedAway();
    }
  };

  // Only closing ends it.
  keepTrying({timers, signal, onFailure}, stayRegistered).catch(ignore);
  const stopClaiming = timers.every(
    CLAIM_AGAIN_MS,
    () => taken.length > 0 && renew(),
  );

  return {
    firstTry,
    renew,
    close: () => {
      running.abort();
      stopClaiming();
      socket?.close();
    },
  };
};
