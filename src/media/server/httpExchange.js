// As much of an HTTP/1.1 server as a player on the same machine needs.
import {concatBytes, toBytes, toText} from '../../net/bytes.js';

const MAX_REQUEST_BYTES = 8192;
const HEAD_END = '\r\n\r\n';
const REQUEST_LINE = /^GET (\/[^ ?]*)\S* HTTP\/1\.[01]\r\n/;

/**
 * Calls `onRequest(path, reply)` for each GET on the socket, which stays open
 * for the next one. Anything else closes it.
 */
export const serveHttp = (socket, {allowOrigin}, onRequest) => {
  const head = (status, ...lines) =>
    toBytes(
      [
        `HTTP/1.1 ${status}`,
        'Cache-Control: no-store',
        'X-Content-Type-Options: nosniff',
        ...(allowOrigin ? [`Access-Control-Allow-Origin: ${allowOrigin}`] : []),
        ...lines,
      ].join('\r\n') + HEAD_END,
    );

  const reply = {
    send(type, body) {
      const length = `Content-Length: ${body.length}`;
      socket.write(
        concatBytes([head('200 OK', `Content-Type: ${type}`, length), body]),
      );
    },
    sendText: (type, text) => reply.send(type, toBytes(text)),
    sendNothing() {
      socket.write(head('204 No Content'));
    },
    notFound() {
      socket.write(head('404 Not Found', 'Content-Length: 0'));
    },
    /** A body that lasts as long as the socket, so it needs no chunk framing. */
    startEndless(type, firstBytes) {
      socket.off('data', onData);
      const lines = [`Content-Type: ${type}`, 'Connection: close'];
      socket.write(concatBytes([head('200 OK', ...lines), firstBytes]));
      return socket;
    },
  };

  let request = '';
  const onData = bytes => {
    if (request.length + bytes.length > MAX_REQUEST_BYTES) {
      socket.destroy();
      return;
    }
    request += toText(bytes, 'latin1');
    if (!request.includes(HEAD_END)) {
      return;
    }
    const path = REQUEST_LINE.exec(request)?.[1];
    request = '';
    if (path) {
      onRequest(path, reply);
    } else {
      socket.destroy();
    }
  };
  socket.on('data', onData);
};
