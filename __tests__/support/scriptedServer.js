// A loopback server that answers HTTP or RTSP requests with whatever bytes a test likes.
import {nodeSockets} from '../../node/sockets.js';
import {loopbackContext} from './openDriver.js';

/**
 * `answer(head, socket)` gives the reply to a request without a body, or nothing.
 * Gives the requests so far, the sockets, and the context for a client.
 */
export const startScriptedServer = async (t, answer, changes) => {
  const requests = [];
  const sockets = [];
  const {port, close} = await nodeSockets.listen(socket => {
    let unread = '';
    sockets.push(socket);
    socket.on('data', bytes => {
      const heads = (unread + bytes).split('\r\n\r\n');
      unread = heads.pop();
      heads.forEach(async head => {
        requests.push(head);
        const reply = await answer(head, socket);
        if (reply) {
          socket.write(reply);
        }
      });
    });
  });
  t.after(close);
  return {requests, sockets, context: loopbackContext({port}, changes)};
};
