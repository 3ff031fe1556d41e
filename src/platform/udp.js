// The engine's UDP on a phone, for finding recorders and site links.
import dgram from 'react-native-udp';
import {ignore} from '../net/waiting';

const open = ({port, group, onMessage}) =>
  new Promise((resolve, reject) => {
    const socket = dgram.createSocket({type: 'udp4', reusePort: true});
    // An iPhone without the multicast entitlement fails those sends, and goes on.
    socket.on('error', ignore);
    socket.on('message', (bytes, from) => onMessage(bytes, from.address));
    socket.bind(port, error => {
      if (error) {
        socket.close();
        reject(error);
        return;
      }
      socket.setBroadcast(true);
      if (group) {
        socket.addMembership(group);
      }
      resolve({
        send: (bytes, host, toPort) =>
          socket.send(bytes, undefined, undefined, toPort, host, ignore),
        close: () => socket.close(),
      });
    });
  });

export const phoneUdp = {open};
