// A client's side of WebSocket framing (RFC 6455). The platform's own WebSocket
// cannot run over `dial`, which pins certificates and leads through a site link.
import {randomBytes} from '@noble/hashes/utils.js';
import {ByteQueue} from '../ByteQueue.js';
import {concatBytes, viewOf} from '../bytes.js';

export const TEXT = 1;
export const BINARY = 2;
export const PONG = 10;
const CLOSE = 8;
const PING = 9;
const FINAL = 0x80;
const EXTENSION_BITS = 0x70;
const MASKED = 0x80;
const LENGTH_IN_2_BYTES = 126;
const LENGTH_IN_8_BYTES = 127;
const LONGEST_HEADER = 10;

const writeLength = length => {
  if (length < LENGTH_IN_2_BYTES) {
    return [MASKED | length];
  }
  const bytes = [length >> 24, length >> 16, length >> 8, length];
  return length <= 0xffff
    ? [MASKED | LENGTH_IN_2_BYTES, ...bytes.slice(2)]
    : [MASKED | LENGTH_IN_8_BYTES, 0, 0, 0, 0, ...bytes];
};

export const writeFrame = (opcode, payload) => {
  const mask = randomBytes(4);
  return concatBytes([
    [FINAL | opcode, ...writeLength(payload.length)],
    mask,
    payload.map((byte, index) => byte ^ mask[index & 3]),
  ]);
};

/** Null until the whole header has come. */
const readHeader = bytes => {
  const stated = bytes[1] & 0x7f;
  if (stated < LENGTH_IN_2_BYTES) {
    return bytes.length < 2 ? null : {size: 2, length: stated};
  }
  if (stated === LENGTH_IN_2_BYTES) {
    return bytes.length < 4
      ? null
      : {size: 4, length: (bytes[2] << 8) | bytes[3]};
  }
  const view = viewOf(bytes);
  return bytes.length < LONGEST_HEADER
    ? null
    : {
        size: LONGEST_HEADER,
        length: view.getUint32(2) * 2 ** 32 + view.getUint32(6),
      };
};

/**
 * Gives `push(bytes)`. `onData(bytes, endsMessage)` gets the messages' bytes as they
 * come, so none is held whole. `onEnd` follows a close frame or a broken one.
 */
export const createFrameReader = ({onData, onPing, onEnd}) => {
  const queue = new ByteQueue();
  let dataLeft = 0;
  let isFinal = false;

  const readNext = () => {
    if (dataLeft > 0) {
      const data = queue.take(dataLeft);
      dataLeft -= data.length;
      onData(data, isFinal && dataLeft === 0);
      return true;
    }
    const start = queue.peek(LONGEST_HEADER);
    const header = readHeader(start);
    if (!header) {
      return false;
    }
    const {size, length} = header;
    const opcode = start[0] & 0x0f;
    const isBroken =
      start[0] & EXTENSION_BITS ||
      start[1] & MASKED ||
      (opcode > CLOSE && length >= LENGTH_IN_2_BYTES);
    if (isBroken || opcode === CLOSE) {
      onEnd();
      return false;
    }
    if (opcode < CLOSE) {
      queue.skip(size);
      dataLeft = length;
      isFinal = Boolean(start[0] & FINAL);
      return true;
    }
    if (queue.length < size + length) {
      return false;
    }
    const payload = queue.take(size + length).subarray(size);
    if (opcode === PING) {
      onPing(payload);
    }
    return true;
  };

  return bytes => {
    queue.push(bytes);
    while (queue.length > 0 && readNext()) {
      // Each turn consumes a header, a control frame or some data.
    }
  };
};
