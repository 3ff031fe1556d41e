// The engine's UDP on a phone, for finding recorders and site links.
import NetInfo from '@react-native-community/netinfo';
import ipaddr from 'ipaddr.js';
import {Platform} from 'react-native';
import dgram from 'react-native-udp';
import {ignore} from '../../core/waiting';

// Android drops broadcast replies too, unless the app has joined some group.
const ALL_HOSTS = '224.0.0.1';

const isForMany = host =>
  ipaddr.isValid(host) &&
  ['broadcast', 'multicast'].includes(ipaddr.parse(host).range());

const bind = (socket, port) =>
  new Promise((resolve, reject) =>
    socket.bind(port, error => (error ? reject(error) : resolve())),
  );

const open = async ({port, group, isForOneHost, onMessage}) => {
  const createSocket = () =>
    dgram
      .createSocket({type: 'udp4', reusePort: true})
      // A probe that cannot be sent is like one that nobody answers.
      .on('error', ignore)
      .on('message', (bytes, from) => onMessage(bytes, from.address));
  // An iPhone without the multicast entitlement closes a socket that sends to many.
  const toOne = createSocket();
  const toMany = isForOneHost ? null : createSocket();
  const close = () => [toOne, toMany].forEach(socket => socket?.close());
  try {
    await bind(toOne, port);
    await (toMany && bind(toMany, port));
  } catch (error) {
    close();
    throw error;
  }
  toMany?.setBroadcast(true);
  toMany?.addMembership(group ?? ALL_HOSTS);

  const send = (bytes, host, toPort) => {
    const socket = isForMany(host) ? toMany : toOne;
    socket.send(bytes, undefined, undefined, toPort, host, ignore);
  };
  return {send, close};
};

/** An iPhone is not told that its broadcast went nowhere, so it always asks each address too. */
const subnetToSweep = async () => {
  const {details} = Platform.OS === 'ios' ? await NetInfo.fetch('wifi') : {};
  return details && {address: details.ipAddress, netmask: details.subnet};
};

export const phoneUdp = {open, subnetToSweep};
