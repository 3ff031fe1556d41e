// The web port of a recorder, plain or with a self-signed certificate.
import {createServer} from 'node:http';
import {createServer as createTlsServer} from 'node:https';
import {buffer} from 'node:stream/consumers';
import {makeCertificate} from './certificate.js';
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
 * once it has taken over Node's `response` to stream.
 */
export const startHttpServer = (recorder, {port, tls}, handle) => {
  const answer = async (incoming, response) => {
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
    ? createTlsServer(makeCertificate(), answer)
    : createServer(answer);
  if (tls) {
    recorder.on('replaceCertificate', () =>
      server.setSecureContext(makeCertificate()),
    );
  }
  return serve(recorder, server, port);
};
