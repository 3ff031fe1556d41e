// socket.io's WebSocket transport on the engine's own TLS, for a server that is
// known by its key. A phone's WebSocket can neither pin a key nor accept one
// that no authority has signed.
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {WebSocket as WebSocketTransport} from 'engine.io-client';
import {RecorderError} from '../core/RecorderError.js';
import {concatBytes, toBytes, toText} from '../net/bytes.js';
import {formatHostPort} from '../net/hosts.js';
import {splitUrl} from '../net/messages.js';
import {openWebSocket} from '../net/tunnel/webSocket.js';
import {TEXT, writeFrame} from '../net/tunnel/webSocketFrames.js';
import {MAX_MESSAGE_BYTES} from './line.js';

// The server adds a call's ID, or the relay's credentials, to what it passes on.
const MAX_PACKET_BYTES = 2 * MAX_MESSAGE_BYTES;

/**
 * An RSA key's two numbers are all that iOS, Android and Node report alike.
 * Both count: with an exponent of 1, anyone could sign for the modulus.
 */
export const fingerprintOf = ({modulus, exponent}) =>
  bytesToHex(sha256(toBytes(`${modulus} ${exponent}`.toLowerCase())));

const connectPinned = async ({host, port, serverKey}, sockets, signal) => {
  const socket = await sockets.connect({host, port, tls: true, signal});
  if (!socket.rsaKey || fingerprintOf(socket.rsaKey) !== serverKey) {
    socket.destroy();
    throw new RecorderError('rendezvousUnreachable', 'it shows another key', {
      reason: 'key',
    });
  }
  return socket;
};

const readTexts = ({socket, read}, onText) => {
  const parts = [];
  let length = 0;
  const onData = (bytes, endsMessage) => {
    length += bytes.length;
    parts.push(bytes);
    if (length > MAX_PACKET_BYTES) {
      socket.destroy();
    } else if (endsMessage) {
      length = 0;
      onText(toText(concatBytes(parts.splice(0))));
    }
  };
  read({onData, onEnd: () => socket.destroy()});
};

/** As much of a browser's WebSocket as the transport uses. */
const createPinnedWebSocket = (url, address, {sockets, timers}) => {
  const opening = new AbortController();
  const {signal} = opening;
  let socket = null;
  const webSocket = {
    send: text => socket.write(writeFrame(TEXT, toBytes(text))),
    close: () => {
      opening.abort();
      socket?.destroy();
    },
  };
  openWebSocket({
    dial: async () => (socket = await connectPinned(address, sockets, signal)),
    authenticate: (request, send) => send(),
    authority: formatHostPort(address),
    uri: splitUrl(url).path,
    timers,
    signal,
  }).then(
    opened => {
      // A phone gets the last message and the close in one turn. socket.io passes
      // messages on a turn later, and would drop that one.
      socket.once('close', () => timers.after(0, () => webSocket.onclose()));
      webSocket.onopen();
      readTexts(opened, data => webSocket.onmessage({data}));
    },
    error => webSocket.onerror(error),
  );
  return webSocket;
};

/** `address` is `{host, port, serverKey}`. Nothing is sent to any other key. */
export const pinnedTransport = (address, via) =>
  class extends WebSocketTransport {
    createSocket(url) {
      return createPinnedWebSocket(url, address, via);
    }
  };
