// The listening ports, and the unguessable addresses on them. Any app on the
// device can reach loopback, so each address has a random token of its own.
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {ignore} from '../../core/waiting.js';
import {serveHttp} from './httpExchange.js';

const TOKEN_BYTES = 16;

export const createLoopbackHost = ({sockets, allowOrigin}) => {
  const handlers = new Map();
  const connections = new Set();
  let listening = null;

  const route = (path, reply) => {
    const [, token, ...names] = path.split('/');
    const handler = handlers.get(token);
    if (!handler?.(names, reply)) {
      reply.notFound();
    }
  };

  const accept = socket => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
    serveHttp(socket, {allowOrigin}, route);
  };

  const listen = () => {
    const attempt = sockets.listen(accept);
    // Those who wait for it report the failure. The next one tries afresh.
    attempt.catch(() => {
      listening = listening === attempt ? null : listening;
    });
    return attempt;
  };

  return {
    /** Room for one address at a time. */
    reserve() {
      let token = null;
      const release = () => handlers.delete(token);

      /** Replaces the address. `handler(names, reply)` says whether it had that path. */
      const serve = handler => {
        release();
        token = bytesToHex(randomBytes(TOKEN_BYTES));
        handlers.set(token, handler);
      };

      const address = async () => {
        const ownToken = token;
        listening ??= listen();
        return `http://127.0.0.1:${(await listening).port}/${ownToken}`;
      };

      const publish = handler => {
        serve(handler);
        return address();
      };

      return {serve, address, publish, release};
    },

    async close() {
      const closing = listening;
      listening = null;
      connections.forEach(socket => socket.destroy());
      // A port that never opened needs no closing.
      await closing?.then(port => port.close(), ignore);
    },
  };
};
