// RTSP in binary WebSocket messages, as the makers' own web players carry it.
import {TunnelSocket} from './TunnelSocket.js';
import {openWebSocket} from './webSocket.js';
import {BINARY, writeFrame} from './webSocketFrames.js';

export const openWebSocketTunnel = async (link, {protocol}) => {
  const {socket, read} = await openWebSocket(link, protocol);
  const tunnel = new TunnelSocket([socket], bytes =>
    socket.write(writeFrame(BINARY, bytes)),
  );
  read({
    onData: bytes => tunnel.emit('data', bytes),
    onEnd: () => tunnel.destroy(),
  });
  return tunnel;
};
