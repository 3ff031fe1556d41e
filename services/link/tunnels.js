// A link's open tunnels, each to the one recorder that its caller was admitted to.
import {createPeers} from '../../src/p2p/peers.js';
import {forward} from './forward.js';

const MAX_TUNNELS = 64;
const MAX_CHANNELS_A_TUNNEL = 256;

export const createTunnels = ({PeerConnection, timers, reach}) => {
  const callers = new Map();

  const open = (line, caller) => {
    if (callers.size >= MAX_TUNNELS) {
      const [oldest] = callers.keys();
      oldest.close();
    }
    const peers = createPeers({
      ...caller,
      PeerConnection,
      timers,
      line,
      iceServers: [],
    });
    let channelCount = 0;
    callers.set(peers, caller);
    peers.on('close', () => callers.delete(peers));
    peers.on('socket', (channel, service) => {
      channel.once('close', () => channelCount--);
      return ++channelCount > MAX_CHANNELS_A_TUNNEL
        ? channel.destroy()
        : forward(channel, signal =>
            reach.connect(caller.serial, service, signal),
          );
    });
  };

  const closeWhere = isUnwanted =>
    Promise.all(
      [...callers].map(
        ([peers, caller]) => isUnwanted(caller) && peers.close(),
      ),
    );

  return {open, closeWhere};
};
