// RTSP on the web port: over HTTP, or in a WebSocket. A tunnel is
// `{takeRequest?, takeUpgrade?}`, each true if it took the connection over.
import {STATUS_CODES} from 'node:http';
import {Duplex} from 'node:stream';
import {WebSocketServer, createWebSocketStream} from 'ws';
import {createHttpLogin} from './httpLogin.js';

const MEDIA_TYPE = 'application/x-rtsp-tunnelled';

const head = (status, lines = []) =>
  [`HTTP/1.0 ${status} ${STATUS_CODES[status]}`, ...lines, '', ''].join('\r\n');

/** Gives a check that answers a handshake itself if it lacks the login. */
const createDoor = recorder => {
  const login = createHttpLogin(recorder);
  return ({method, url: target, headers, socket}) => {
    const verdict = recorder.quirks.tunnelLogin
      ? login.check({method, target, headers})
      : 'ok';
    if (verdict !== 'ok') {
      const asHeader = challenge => `WWW-Authenticate: ${challenge}`;
      socket.end(head(401, login.challenges(verdict).map(asHeader)));
    }
    return verdict === 'ok';
  };
};

/** Each request is encoded alone, so padding can come anywhere. */
const createBase64Reader = onBytes => {
  let unread = '';
  return chunk => {
    unread += chunk.toString('latin1');
    const quads = unread.match(/.{4}/g) ?? [];
    unread = unread.slice(quads.length * 4);
    onBytes(Buffer.concat(quads.map(quad => Buffer.from(quad, 'base64'))));
  };
};

export const createHttpTunnel = (recorder, serveRtsp) => {
  const admits = createDoor(recorder);
  const byCookie = new Map();

  const takeGet = ({socket}, cookie) => {
    const connection = new Duplex({
      read() {},
      write: (bytes, encoding, done) => socket.write(bytes, () => done()),
      final: done => socket.end(done),
    });
    byCookie.set(cookie, connection);
    socket.on('close', () => connection.destroy());
    connection.on('close', () => {
      byCookie.delete(cookie);
      socket.destroy();
    });
    socket.write(head(200, [`Content-Type: ${MEDIA_TYPE}`]));
    serveRtsp(connection);
  };

  const takePost = (incoming, cookie) => {
    const {socket, headers} = incoming;
    const connection = byCookie.get(cookie);
    if (!connection || headers['content-type'] !== MEDIA_TYPE) {
      socket.end(head(400));
      return;
    }
    const read = createBase64Reader(bytes => connection.push(bytes));
    // The body outlasts its stated length, so Node's parser sees only its start.
    incoming.on('data', read);
    socket.removeAllListeners('data').on('data', read);
    connection.on('close', () => socket.destroy());
  };

  return {
    takeRequest(incoming) {
      const cookie = incoming.headers['x-sessioncookie'];
      if (cookie && admits(incoming)) {
        (incoming.method === 'GET' ? takeGet : takePost)(incoming, cookie);
      }
      return Boolean(cookie);
    },
  };
};

export const createWebSocketTunnel = (
  recorder,
  serveRtsp,
  {path, protocol},
) => {
  const admits = createDoor(recorder);
  const server = new WebSocketServer({noServer: true});
  const serve = webSocket => {
    const connection = createWebSocketStream(webSocket);
    connection.on('error', () => connection.destroy());
    webSocket.on('close', () => connection.destroy());
    serveRtsp(connection);
  };
  return {
    takeUpgrade(incoming, firstBytes) {
      const isOurs =
        incoming.url.split('?')[0] === path &&
        incoming.headers['sec-websocket-protocol'] === protocol;
      if (isOurs && admits(incoming)) {
        server.handleUpgrade(incoming, incoming.socket, firstBytes, serve);
      }
      return isOurs;
    },
  };
};
