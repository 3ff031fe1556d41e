// The native half of react-native-udp under Jest, on a network made of loopback
// addresses. Replies seem to come from 127.0.0.1, the one host that the TCP
// stand-in dials. Without `mayMulticast` it is an iPhone that lacks the entitlement.
import {loopbackUdp} from './loopbackUdp';

const isForMany = host => Number(host.split('.')[0]) >= 224;

export const createNativeUdpSockets = emit => {
  const sockets = new Map();
  const network = {
    hosts: [],
    mayMulticast: true,
    busyPorts: [],
    downHosts: [],
    joined: [],
  };

  const close = id => {
    sockets.get(id)?.close();
    sockets.delete(id);
  };

  const nativeModule = {
    createSocket: () => {},
    bind: async (id, port, address, options, done) => {
      const socket = await loopbackUdp(network.hosts).open({
        onMessage: bytes =>
          emit(`udp-${id}-data`, {
            data: bytes.toString('base64'),
            address: '127.0.0.1',
          }),
      });
      sockets.set(id, socket);
      done(network.busyPorts.includes(port) ? 'EADDRINUSE' : null, {
        address,
        port,
      });
    },
    setBroadcast: (id, isOn, done) => done(null),
    addMembership: (id, group) => network.joined.push(group),
    send: (id, base64, port, host, done) => {
      if (
        isForMany(host)
          ? !network.mayMulticast
          : network.downHosts.includes(host)
      ) {
        // GCDAsyncUdpSocket closes after any failed send, and says nothing more.
        close(id);
      }
      if (!sockets.has(id)) {
        return;
      }
      const to = isForMany(host) ? '255.255.255.255' : host;
      sockets.get(id).send(Buffer.from(base64, 'base64'), to, port);
      done(null);
    },
    close: (id, done) => {
      close(id);
      done(null);
    },
  };

  return {nativeModule, network, openCount: () => sockets.size};
};
