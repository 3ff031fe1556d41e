// A local network of loopback addresses, for the engine's `udp` and `sockets`.
// Only what a test has put there is ever dialled or sent to.
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {nodeSockets} from '../../node/sockets.js';
import {startSimulator} from '../../simulator/index.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {randomLoopbackHost} from './loopbackUdp.js';

const unreachable = reason =>
  Promise.reject(new RecorderError('unreachable', 'Cannot connect', {reason}));

/** Without `mayBroadcast`, the engine is on an iPhone. */
export const createLoopbackLan = ({mayBroadcast = true} = {}) => {
  const prefix = randomLoopbackHost().replace(/\d+$/, '');
  const own = `${prefix}50`;
  /** By host, the real port behind each that is dialled. */
  const hosts = new Map();
  const simulators = [];

  const forward = (host, port, realPort) =>
    hosts.set(host, {...hosts.get(host), [port]: realPort});

  const connect = ({host, port, ...options}) => {
    const realPort = hosts.get(host)?.[port];
    return realPort
      ? nodeSockets.connect({...options, host, port: realPort})
      : unreachable(hosts.has(host) ? 'refused' : 'timeout');
  };

  const open = async ({port, group, onMessage}) => {
    const socket = createSocket('udp4').bind(port, own);
    await once(socket, 'listening');
    socket.on('message', (bytes, {address}) => onMessage(bytes, address));
    const send = (bytes, host, toPort) => {
      const isForAll = [group, '255.255.255.255'].includes(host);
      [...hosts.keys()]
        .filter(each => (isForAll ? mayBroadcast : each === host))
        .forEach(each => socket.send(bytes, toPort, each, () => {}));
    };
    return {send, close: () => socket.close()};
  };

  /** Starts a simulator at an address of its own. It is also reached on `usualPort`. */
  const add = async ({octet = 51 + hosts.size, usualPort, ...options}) => {
    const host = `${prefix}${octet}`;
    const simulator = await startSimulator({
      channels: 2,
      discovery: true,
      ...options,
      listen: host,
    });
    simulators.push(simulator);
    const {port, streamPort} = simulator;
    forward(host, port, port);
    forward(host, streamPort, streamPort);
    forward(host, usualPort, port);
    return {...simulator, host};
  };

  return {
    add,
    forward,
    hostAt: octet => `${prefix}${octet}`,
    sockets: {...nodeSockets, connect},
    udp: {
      open,
      subnetToSweep: async () =>
        !mayBroadcast && {address: own, netmask: '255.255.255.0'},
    },
    close: () => Promise.all(simulators.map(({close}) => close())),
  };
};
