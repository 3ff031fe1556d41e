// Answers a family's search of the local network. On a loopback address it
// joins no group and answers the sender alone.
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {INSIDE_HOST} from './tcpServer.js';

/**
 * `protocol` is `{port, group?, replyTo(sender), answer(recorder, request, address)}`.
 * `replyTo` gives where a real device sends; `answer` gives bytes, or nothing.
 */
export const answerDiscovery = async (recorder, protocol, {port}) => {
  const {listen, quirks} = recorder;
  const isLoopback = listen.startsWith('127.');
  const socket = createSocket({type: 'udp4', reuseAddr: true});
  recorder.onClose(() => new Promise(resolve => socket.close(resolve)));
  await once(
    socket.bind(protocol.port, isLoopback ? listen : '0.0.0.0'),
    'listening',
  );
  if (!isLoopback) {
    socket.setBroadcast(true);
    if (protocol.group) {
      socket.addMembership(protocol.group, listen);
    }
  }

  let heard = 0;
  socket.on('message', (request, sender) => {
    const host = quirks.insideAddress ? INSIDE_HOST : listen;
    const reply = protocol.answer(recorder, request, {host, port});
    if (reply && ++heard > (quirks.missedProbes ?? 0)) {
      const to = protocol.replyTo(sender, quirks);
      const address = isLoopback ? sender.address : to.address;
      socket.send(reply, to.port, address, () => {});
    }
  });
};
