// The listening ports, and the unguessable addresses on them. Any app on the
// device can reach loopback, so each address has a random token of its own.
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {ignore} from '../../core/waiting.js';
import {serveHttp} from './httpExchange.js';

const TOKEN_BYTES = 16;

export const createLoopbackHost = ({sockets, streamsPerPort, allowOrigin}) => {
  const handlers = new Map();
  const connections = new Set();
  let ports = [];

  const route = (path, reply) => {
    const [, token, name] = path.split('/');
    const handler = handlers.get(token);
    if (!handler?.(name, reply)) {
      reply.notFound();
    }
  };

  const accept = socket => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
    serveHttp(socket, {allowOrigin}, route);
  };

  const openPort = () => {
    const port = {streamCount: 0, listening: sockets.listen(accept)};
    ports.push(port);
    // The streams on it report the failure. The next one tries afresh.
    port.listening.catch(() => {
      ports = ports.filter(other => other !== port);
    });
    return port;
  };

  return {
    /** Room for one stream. A browser makes only six connections to a port. */
    reserve() {
      const port =
        ports.find(({streamCount}) => streamCount < streamsPerPort) ??
        openPort();
      port.streamCount++;
      let token = null;
      return {
        /**
         * Replaces the stream's address, and resolves to the new one.
         * `handler(name, reply)` says whether it had a file of that name.
         */
        async publish(handler) {
          handlers.delete(token);
          const ownToken = bytesToHex(randomBytes(TOKEN_BYTES));
          token = ownToken;
          handlers.set(token, handler);
          return `http://127.0.0.1:${(await port.listening).port}/${ownToken}`;
        },
        release() {
          handlers.delete(token);
          port.streamCount--;
        },
      };
    },

    close() {
      connections.forEach(socket => socket.destroy());
      return Promise.all(
        ports
          .splice(0)
          .map(({listening}) => listening.then(open => open.close(), ignore)),
      );
    },
  };
};
