// Listening sockets that are counted, and that end with their recorder.
import {once} from 'node:events';
import {createServer} from 'node:net';

/** What replies call the recorder under the `insideAddress` quirk. */
export const INSIDE_HOST = '192.168.1.64';

/** Starts any `net.Server`. Gives `{port, close}`. */
export const serve = async (recorder, server, port) => {
  const sockets = new Set();
  server.on('connection', socket => {
    const release = recorder.hold('connections');
    sockets.add(socket);
    socket.setNoDelay().setMaxListeners(0);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      release();
    });
  });
  const drop = () =>
    Promise.all(
      Array.from(
        sockets,
        socket =>
          new Promise(resolve => socket.once('close', resolve).destroy()),
      ),
    );
  const close = () =>
    Promise.all([new Promise(resolve => server.close(resolve)), drop()]);

  await once(server.listen(port, recorder.listen), 'listening');
  recorder.on('dropConnections', drop);
  recorder.onClose(close);
  return {port: server.address().port, close};
};

/** `onSocket(socket, {overLimit})`: overLimit is true beyond `maxConnections`. */
export const startTcpServer = (recorder, {port}, onSocket) => {
  let admitted = 0;
  const server = createServer(socket => {
    const overLimit = admitted >= (recorder.quirks.maxConnections ?? Infinity);
    if (!overLimit) {
      admitted++;
      socket.on('close', () => admitted--);
    }
    onSocket(socket, {overLimit});
  });
  return serve(recorder, server, port);
};
