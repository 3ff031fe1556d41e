// Joins a phone's channel to the enrolled recorder. The channel's label picks
// one of its ports; nothing that the phone sends names a host or a port.
import {nodeSockets} from '../../node/sockets.js';

const targetOf = ({host, port, tls, streamPort, mediaPort}, label) => {
  if (label === 'control') {
    return {host, port, tls};
  }
  const other =
    label === 'media' ? mediaPort : label === 'stream' && streamPort;
  return other ? {host, port: other} : null;
};

const pipe = (from, to) => {
  from.on('data', bytes => to.write(bytes) || from.pause());
  to.on('drain', () => from.resume());
  from.once('close', () => to.end());
};

export const forward = async (channel, label, recorder) => {
  const fail = failed => {
    channel.notify({failed});
    channel.destroy();
  };
  const target = targetOf(recorder, label);
  if (!target) {
    fail('service');
    return;
  }
  const connecting = new AbortController();
  channel.once('close', () => connecting.abort());
  const socket = await nodeSockets
    .connect({...target, signal: connecting.signal})
    .catch(() => null);
  if (!socket) {
    fail('unreachable');
  } else if (target.tls && socket.peerKey !== recorder.peerKey) {
    socket.destroy();
    fail('certificate');
  } else {
    channel.notify({connected: true});
    pipe(socket, channel);
    pipe(channel, socket);
    channel.once('close', () => socket.destroySoon());
  }
};
