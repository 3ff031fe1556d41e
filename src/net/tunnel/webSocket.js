// A WebSocket on a socket of the engine's own.
import {randomBytes} from '@noble/hashes/utils.js';
import {toText} from '../bytes.js';
import {shakeHands} from './handshake.js';
import {PONG, createFrameReader, writeFrame} from './webSocketFrames.js';

/** The status decides: servers such as MediaMTX do not echo the subprotocol. */
const isOpen = ({status}) => status === 101;

/** Gives `{socket, read({onData, onEnd})}`; see `createFrameReader`. */
export const openWebSocket = async (link, protocol) => {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': 13,
    'Sec-WebSocket-Key': toText(randomBytes(16), 'base64'),
    'Sec-WebSocket-Protocol': protocol,
  };
  const {socket, read} = await shakeHands(link, headers, isOpen);
  const onPing = payload => socket.write(writeFrame(PONG, payload));
  return {
    socket,
    read: listeners => read(createFrameReader({...listeners, onPing})),
  };
};
