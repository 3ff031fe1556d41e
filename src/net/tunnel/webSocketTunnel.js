// RTSP in binary WebSocket messages, as the makers' own web players carry it.
import {randomBytes} from '@noble/hashes/utils.js';
import {toText} from '../bytes.js';
import {shakeHands} from './handshake.js';
import {TunnelSocket} from './TunnelSocket.js';
import {
  BINARY,
  PONG,
  createFrameReader,
  writeFrame,
} from './webSocketFrames.js';

/** The status decides: servers such as MediaMTX do not echo the subprotocol. */
const isOpen = ({status}) => status === 101;

export const openWebSocketTunnel = async (link, {protocol}) => {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': 13,
    'Sec-WebSocket-Key': toText(randomBytes(16), 'base64'),
    'Sec-WebSocket-Protocol': protocol,
  };
  const {socket, read} = await shakeHands(link, headers, isOpen);
  const tunnel = new TunnelSocket([socket], bytes =>
    socket.write(writeFrame(BINARY, bytes)),
  );
  read(
    createFrameReader({
      onData: bytes => tunnel.emit('data', bytes),
      onPing: payload => socket.write(writeFrame(PONG, payload)),
      onEnd: () => tunnel.destroy(),
    }),
  );
  return tunnel;
};
