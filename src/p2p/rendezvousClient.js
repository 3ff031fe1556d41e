// Connects a phone or a site link to the owner's rendezvous server.
import {io} from 'socket.io-client';
import {formatHostPort, isLoopback} from '../net/hosts.js';
import {RecorderError} from '../core/RecorderError.js';
import {cancelled, onAbort, throwIfAborted} from '../core/waiting.js';
import {createLine} from './line.js';

export const LINKS_NAMESPACE = '/links';
const CONNECT_TIMEOUT_MS = 8000;

const connectTo = (url, {auth, signal}) =>
  new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const socket = io(url, {
      auth,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const stopWaiting = () => {
      clearTimeout(timer);
      stopWatching();
    };
    const fail = error => {
      stopWaiting();
      socket.close();
      reject(error);
    };
    const unreachable = ({message, description, data}) =>
      fail(
        new RecorderError(
          'rendezvousUnreachable',
          `Cannot use the rendezvous at ${url}: ${description?.message ?? message}`,
          {reason: data?.reason},
        ),
      );
    const timer = setTimeout(unreachable, CONNECT_TIMEOUT_MS, {
      message: 'no answer',
    });
    const stopWatching = onAbort(signal, () => fail(cancelled()));
    socket.once('connect_error', unreachable);
    socket.once('connect', () => {
      stopWaiting();
      resolve(socket);
    });
  });

/** Gives a connected socket.io socket. Plain text is tried on loopback only. */
export const connectToRendezvous = (address, {namespace = '', ...options}) => {
  const over = scheme =>
    connectTo(`${scheme}://${formatHostPort(address)}${namespace}`, options);
  return isLoopback(address.host)
    ? over('ws').catch(error => over('wss').catch(() => Promise.reject(error)))
    : over('wss');
};

export const lineThroughRendezvous = async (address, signal) => {
  const socket = await connectToRendezvous(address, {signal});
  const line = createLine({
    send: message => socket.send(message),
    close: () => socket.close(),
  });
  socket.on('message', line.receive).on('disconnect', line.close);
  return line;
};
