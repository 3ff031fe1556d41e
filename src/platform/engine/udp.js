// The engine's UDP on a phone, for finding recorders and site links.
import dgram from 'react-native-udp';
import {ignore} from '../../core/waiting';

// Android drops broadcast replies too, unless the app has joined some group.
const ALL_HOSTS = '224.0.0.1';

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
      socket.addMembership(group ?? ALL_HOSTS);
      resolve({
        send: (bytes, host, toPort) =>
          socket.send(bytes, undefined, undefined, toPort, host, ignore),
        close: () => socket.close(),
      });
    });
  });

export const phoneUdp = {open};
