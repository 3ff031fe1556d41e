// The rendezvous: passes signalling between phones and site links. It has no
// user accounts, and neither side trusts it.
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Server} from 'socket.io';
import {systemTimers as timers} from '../../src/core/timers.js';
import {ignore} from '../../src/core/waiting.js';
import {MAX_MESSAGE_BYTES} from '../../src/p2p/line.js';
import {LINKS_NAMESPACE} from '../../src/p2p/rendezvousClient.js';
import {openDataFolder} from '../dataFolder.js';
import {servePhones} from './calls.js';
import {createDirectory} from './directory.js';
import {serveLinks} from './links.js';

/** A web server with no pages. Gives `{server, close}`. */
const listenAlone = async ({port = 0, listen = '127.0.0.1', tls}) => {
  const notFound = (request, response) => response.writeHead(404).end();
  const server = tls
    ? https.createServer(tls, notFound)
    : http.createServer(notFound);
  await once(server.listen(port, listen), 'listening');
  const close = () => {
    server.close();
    server.closeAllConnections();
  };
  return {server, close};
};

/**
 * `turn` is `{url, secret}`. Without `dataDir`, claims last for this run.
 * `startWeb(settings)` gives the `{server, close}` whose port it shares.
 */
export const startRendezvous = async ({
  dataDir,
  startWeb = listenAlone,
  log = ignore,
  ...settings
}) => {
  if (dataDir) {
    openDataFolder(dataDir).create();
  }
  const web = await startWeb(settings);
  const path = dataDir ?? mkdtempSync(join(tmpdir(), 'dvr-rendezvous-'));
  const folder = openDataFolder(path);
  const io = new Server(web.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 10_000,
    // Often enough to keep a router's mapping, and to notice a lost link soon.
    pingInterval: 15_000,
    pingTimeout: 15_000,
  });
  const shared = {...settings, folder, timers, log};
  const directory = createDirectory(shared);
  const stopWatching = serveLinks(io.of(LINKS_NAMESPACE), {
    ...shared,
    directory,
  });
  servePhones(io.of('/'), {...shared, directory});
  return {
    port: web.server.address().port,
    close: async () => {
      stopWatching();
      io.of(LINKS_NAMESPACE).disconnectSockets(true);
      io.engine.close();
      directory.close();
      if (!dataDir) {
        rmSync(path, {recursive: true, force: true});
      }
      await web.close();
    },
  };
};
