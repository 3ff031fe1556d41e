// The web port of a recorder, plain or with a self-signed certificate.
import {createServer} from 'node:http';
import {createServer as createTlsServer} from 'node:https';
import {buffer} from 'node:stream/consumers';
import {makeCertificate} from '../../node/certificate.js';
import {INSIDE_HOST, serve} from './tcpServer.js';

const readRequest = async (incoming, scheme, {insideAddress}) => {
  const {method, headers, url: target} = incoming;
  const url = new URL(`${scheme}://${headers.host}${target}`);
  return {
    method,
    headers,
    target,
    path: url.pathname,
    query: url.searchParams,
    body: (await buffer(incoming)).toString(),
    // How the recorder names itself in replies.
    hostName: insideAddress ? INSIDE_HOST : url.hostname,
    origin: insideAddress ? `${scheme}://${INSIDE_HOST}` : url.origin,
  };
};

/**
 * `handle(request, response)` gives `{status, type, headers, body}`, or nothing
 * once it has taken over Node's `response` to stream. `tunnels` come from the
 * RTSP server.
 */
export const startHttpServer = (
  recorder,
  {port, tls, tunnels = []},
  handle,
) => {
  const openTunnels = () => (recorder.quirks.noTunnel ? [] : tunnels);

  const answer = async (incoming, response) => {
    if (openTunnels().some(tunnel => tunnel.takeRequest?.(incoming))) {
      return;
    }
    const release = recorder.hold('requests');
    try {
      const scheme = tls ? 'https' : 'http';
      const request = await readRequest(incoming, scheme, recorder.quirks);
      recorder.emit('request', request);
      await recorder.delay(recorder.quirks.replyDelayMs);
      const reply = await handle(request, response);
      if (reply) {
        const {status = 200, type = 'text/plain', headers, body = ''} = reply;
        response.writeHead(status, {
          'Content-Type': type,
          'Content-Length': Buffer.byteLength(body),
          ...headers,
        });
        response.end(body);
      }
    } catch (error) {
      response.statusCode = 500;
      response.end(error.message);
    } finally {
      release();
    }
  };

  const server = tls
    ? createTlsServer(makeCertificate('recorder'), answer)
    : createServer(answer);
  // A tunnel's POST never ends.
  server.requestTimeout = 0;
  server.on('upgrade', (incoming, socket, firstBytes) => {
    const takes = tunnel => tunnel.takeUpgrade?.(incoming, firstBytes);
    socket.on('error', () => socket.destroy());
    socket.on('end', () => socket.destroy());
    if (!openTunnels().some(takes)) {
      socket.end('HTTP/1.1 404 Not Found\r\nContent-Length: 0\r\n\r\n');
    }
    socket.resume();
  });
  if (tls) {
    recorder.on('replaceCertificate', () =>
      server.setSecureContext(makeCertificate('recorder')),
    );
  }
  return serve(recorder, server, port);
};
