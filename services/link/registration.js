// Keeps a link registered at its rendezvous, through restarts of either.
import {systemTimers as timers} from '../../src/core/timers.js';
import {ignore} from '../../src/core/waiting.js';
import {createLine} from '../../src/p2p/line.js';
import {
  connectToRendezvous,
  LINKS_NAMESPACE,
} from '../../src/p2p/rendezvousClient.js';
import {retryDelayMs} from '../../src/core/retry.js';
import {signChallenge} from '../rendezvous/linkIdentity.js';

const REPLY_TIMEOUT_MS = 10_000;
// The operator may free a serial number that another link held.
const RENEW_MS = 10_000;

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

/** `firstTry` resolves to the first attempt's error, or to null. */
export const keepRegistered = ({
  address,
  token,
  secretKey,
  serials,
  onLine,
  log,
}) => {
  const running = new AbortController();
  const {signal} = running;
  const firstTry = {};
  firstTry.promise = new Promise(resolve => Object.assign(firstTry, {resolve}));
  let socket = null;
  let lastStatus = null;

  const report = status => {
    if (status !== lastStatus && !signal.aborted) {
      lastStatus = status;
      log(status);
    }
  };

  const register = async () => {
    const ask = (...args) =>
      socket.timeout(REPLY_TIMEOUT_MS).emitWithAck(...args);
    const proof = signChallenge(secretKey, await ask('challenge'));
    const wanted = serials();
    const held = await ask('register', {...proof, serials: wanted});
    const taken = wanted.filter(serial => !held.includes(serial));
    report(
      taken.length > 0
        ? `Another link holds ${taken.join(', ')}: run "dvr-viewer rendezvous free" at the rendezvous`
        : `Registered at the rendezvous: ${wanted.join(', ') || 'no recorder yet'}`,
    );
  };
  const renew = () =>
    socket?.connected && register().catch(() => socket.close());

  const run = async () => {
    for (let failures = 0; !signal.aborted; failures++) {
      try {
        const options = {namespace: LINKS_NAMESPACE, auth: {token}, signal};
        socket = await connectToRendezvous(address, options);
        const gone = new Promise(resolve => socket.once('disconnect', resolve));
        takeCalls(socket, onLine);
        await register();
        firstTry.resolve(null);
        failures = 0;
        await gone;
        report('Lost the rendezvous; trying again');
      } catch (error) {
        socket?.close();
        firstTry.resolve(error);
        report(error.message);
      }
      await timers.sleep(retryDelayMs(timers, failures), signal).catch(ignore);
    }
  };
  const timer = setInterval(renew, RENEW_MS);
  run();

  return {
    firstTry: firstTry.promise,
    renew,
    close: () => {
      running.abort();
      clearInterval(timer);
      socket?.close();
    },
  };
};
