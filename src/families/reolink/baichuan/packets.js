// Baichuan's messages on the wire: a header, an optional extension, and a payload.
import {MAX_REPLY_BYTES} from '../../../core/limits.js';
import {RecorderError} from '../../../core/RecorderError.js';
import {ByteQueue} from '../../../net/ByteQueue.js';
import {concatBytes, viewOf} from '../../../net/bytes.js';
import {otherProtocol} from '../../../net/messages.js';
import {MESSAGE} from './messages.js';

const MARK = 0x0abcdef0;
// Some firmware writes the mark's digits backwards.
const MARKS = [MARK, 0x0fedcba0];
const MARK_BYTES = 4;
const SHORT_HEADER_BYTES = 20;
const HEADER_BYTES = 24;
const REQUEST_CLASS = 0x6414;
const GREETING_CLASS = 0x6514;
const SHORT_CLASSES = [GREETING_CLASS, 0x6614];
const OFFERS_AES = 0xdc12;

/**
 * @typedef {object} Packet
 * @property {number} id A value of `MESSAGE`.
 * @property {number} tag Four bytes that replies echo. The first also keys the mask.
 * @property {number} status Meaningless in a packet that carries video.
 * @property {Uint8Array} extension
 * @property {Uint8Array} payload
 */

/** A login with no payload is the greeting, which asks for a nonce. */
export const writePacket = ({id, tag, extension, payload}) => {
  const isGreeting = id === MESSAGE.login && payload.length === 0;
  const header = new Uint8Array(HEADER_BYTES);
  const view = viewOf(header);
  view.setUint32(0, MARK, true);
  view.setUint32(4, id, true);
  view.setUint32(8, extension.length + payload.length, true);
  view.setUint32(12, tag, true);
  view.setUint16(16, isGreeting ? OFFERS_AES : 0, true);
  view.setUint16(18, isGreeting ? GREETING_CLASS : REQUEST_CLASS, true);
  view.setUint32(20, extension.length, true);
  return isGreeting
    ? header.subarray(0, SHORT_HEADER_BYTES)
    : concatBytes([header, extension, payload]);
};

const malformed = got =>
  new RecorderError('badReply', 'A Baichuan message is malformed.', {got});

/** Gives a function to call with each read, which calls `onPacket` with each whole one. */
export const createPacketReader = onPacket => {
  const queue = new ByteQueue();
  let hasReadOne = false;
  let wantedBytes = MARK_BYTES;

  const readNext = () => {
    const header = viewOf(queue.peek(HEADER_BYTES));
    if (!MARKS.includes(header.getUint32(0, true))) {
      throw hasReadOne ? malformed('no mark') : otherProtocol('Baichuan');
    }
    if (queue.length < SHORT_HEADER_BYTES) {
      return SHORT_HEADER_BYTES;
    }
    const id = header.getUint32(4, true);
    const bodyBytes = header.getUint32(8, true);
    // Recorders fill the class of a playback packet with a running value.
    const isShort =
      id === MESSAGE.login &&
      SHORT_CLASSES.includes(header.getUint16(18, true));
    const headerBytes = isShort ? SHORT_HEADER_BYTES : HEADER_BYTES;
    if (bodyBytes > MAX_REPLY_BYTES) {
      throw malformed('more than 8 MB');
    }
    if (queue.length < headerBytes + bodyBytes) {
      return headerBytes + bodyBytes;
    }
    const extensionBytes = isShort ? 0 : header.getUint32(20, true);
    if (extensionBytes > bodyBytes) {
      throw malformed('an extension longer than its message');
    }
    queue.skip(headerBytes);
    hasReadOne = true;
    onPacket({
      id,
      tag: header.getUint32(12, true),
      status: header.getUint16(16, true),
      extension: queue.take(extensionBytes),
      payload: queue.take(bodyBytes - extensionBytes),
    });
    return MARK_BYTES;
  };

  return bytes => {
    queue.push(bytes);
    while (queue.length >= wantedBytes) {
      wantedBytes = readNext();
    }
  };
};
