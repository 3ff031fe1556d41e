// The engine's UDP on Node. A computer often has several networks, so a
// broadcast or multicast goes out on each.
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {networkInterfaces} from 'node:os';
import ipaddr from 'ipaddr.js';
import {ignore} from '../src/core/waiting.js';
import {BROADCAST} from '../src/p2p/lanSearch.js';

const localNetworks = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(
      ({family, internal, cidr}) => family === 'IPv4' && !internal && cidr,
    );

const open = async ({port, group, onMessage}) => {
  const socket = createSocket({type: 'udp4', reuseAddr: true});
  try {
    await once(socket.bind(port), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }
  socket.setBroadcast(true);
  socket.on('error', ignore);
  socket.on('message', (bytes, from) =>
    onMessage(bytes, from.address, from.port),
  );

  // In turn, since the multicast interface is a setting of the whole socket.
  // One network that is down must not stop the others.
  let steps = Promise.resolve();
  const inTurn = step => {
    steps = steps.then(step).catch(ignore);
  };
  if (group) {
    localNetworks().forEach(({address}) =>
      inTurn(() => socket.addMembership(group, address)),
    );
  }

  const send = (bytes, host, toPort) => {
    const sendTo = (address, prepare) =>
      inTurn(() => {
        prepare?.();
        return new Promise(sent => socket.send(bytes, toPort, address, sent));
      });
    if (host === group) {
      localNetworks().forEach(({address}) =>
        sendTo(group, () => socket.setMulticastInterface(address)),
      );
      return;
    }
    sendTo(host);
    if (host === BROADCAST) {
      localNetworks().forEach(({cidr}) =>
        sendTo(String(ipaddr.IPv4.broadcastAddressFromCIDR(cidr))),
      );
    }
  };

  return {send, close: () => inTurn(() => socket.close())};
};

export const nodeUdp = {open};
