// Connects a phone or a site link to the owner's rendezvous server.
import {io} from 'socket.io-client';
import {formatHostPort, isLoopback} from '../net/hosts.js';
import {RecorderError} from '../core/RecorderError.js';
import {throwIfAborted, unlessAborted} from '../core/waiting.js';
import {createLine} from './line.js';
import {pinnedTransport} from './pinnedTransport.js';

/**
 * @typedef {object} ServerAddress
 * @property {string} host
 * @property {number} port
 * @property {string} [serverKey] The only key to accept. Without it, the
 *   system must trust the server's certificate.
 */

export const LINKS_NAMESPACE = '/links';
const CONNECT_TIMEOUT_MS = 8000;

const connectTo = async (url, transport, {auth, timers, signal}) => {
  throwIfAborted(signal);
  const socket = io(url, {
    auth,
    transports: [transport],
    forceNew: true,
    reconnection: false,
  });
  const unreachable = (cause, reason) =>
    new RecorderError(
      'rendezvousUnreachable',
      `Cannot use the server at ${url}: ${cause}`,
      {reason},
    );
  const connected = new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', ({message, description: cause, data}) =>
      reject(
        unreachable(
          cause?.message ?? message,
          (cause?.details ?? data)?.reason,
        ),
      ),
    );
  });
  try {
    await timers.withDeadline(
      unlessAborted(connected, signal),
      CONNECT_TIMEOUT_MS,
      () => unreachable('no answer'),
    );
    return socket;
  } catch (error) {
    socket.close();
    throw error;
  }
};

/**
 * Gives a connected socket.io socket. Plain text is tried on loopback only.
 * @param {ServerAddress} address
 */
export const connectToRendezvous = (address, {namespace = '', ...via}) => {
  const over = (scheme, transport = 'websocket') =>
    connectTo(
      `${scheme}://${formatHostPort(address)}${namespace}`,
      transport,
      via,
    );
  if (address.serverKey) {
    return over('wss', pinnedTransport(address, via));
  }
  // Where both fail, the likelier one's failure is told.
  return isLoopback(address.host)
    ? over('ws').catch(error => over('wss').catch(() => Promise.reject(error)))
    : over('wss');
};

export const lineThroughRendezvous = async (address, via) => {
  const socket = await connectToRendezvous(address, via);
  const line = createLine({
    send: message => socket.send(message),
    close: () => socket.close(),
  });
  socket.on('message', line.receive).on('disconnect', line.close);
  return line;
};
