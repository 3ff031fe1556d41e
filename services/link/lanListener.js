// Lets phones on the site's own network find and call the link, with no rendezvous.
import {once} from 'node:events';
import {createServer} from 'node:net';
import {ignore} from '../../src/core/waiting.js';
import {linkProbe} from '../../src/p2p/lanSearch.js';
import {lineOverSocket} from '../../src/p2p/line.js';

const MAX_CONNECTIONS = 256;
const CALL_LIFETIME_MS = 30_000;

export const listenOnLan = async ({udp, onLine}) => {
  const server = createServer({noDelay: true}, socket => {
    const timer = setTimeout(() => socket.destroy(), CALL_LIFETIME_MS).unref();
    socket.on('error', ignore).on('close', () => clearTimeout(timer));
    socket.on('finish', () => socket.destroy());
    onLine(lineOverSocket(socket), socket.remoteAddress);
  });
  server.maxConnections = MAX_CONNECTIONS;
  // The same number as for UDP suits a firewall; a second link takes any other.
  await once(server.listen(linkProbe.port, '0.0.0.0'), 'listening').catch(() =>
    once(server.listen(0, '0.0.0.0'), 'listening'),
  );
  const {port} = server.address();
  const beacon = await udp
    .open({
      port: linkProbe.port,
      onMessage: (bytes, host, fromPort) => {
        const reply = linkProbe.replyTo(bytes, port);
        return reply && beacon.send(reply, host, fromPort);
      },
    })
    .catch(error => {
      server.close();
      throw error;
    });
  return {
    close: () => {
      beacon.close();
      server.close();
    },
  };
};
