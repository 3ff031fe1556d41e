// UDP for a network made of loopback addresses: a broadcast or multicast goes to
// each of `hosts`, and nothing leaves the machine.
import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';

export const randomLoopbackHost = () =>
  `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;

export const loopbackUdp = hosts => ({
  open: async ({group, onMessage}) => {
    const socket = createSocket('udp4').bind(0, '127.0.0.1');
    await once(socket, 'listening');
    socket.on('message', (bytes, {address}) => onMessage(bytes, address));
    return {
      send: (bytes, host, port) => {
        for (const to of [group, '255.255.255.255'].includes(host)
          ? hosts
          : [host]) {
          assert.match(to, /^127\./);
          socket.send(bytes, port, to, () => {});
        }
      },
      close: () => socket.close(),
    };
  },
});
