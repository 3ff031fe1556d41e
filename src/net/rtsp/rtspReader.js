// Splits an RTSP connection's bytes into messages and interleaved packets.
import {ByteQueue} from '../ByteQueue.js';
import {toText} from '../bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {collectHeaders, otherProtocol} from '../messages.js';
import {RecorderError} from '../../core/RecorderError.js';

const DOLLAR = 0x24;
const CR = 0x0d;
const LF = 0x0a;
const MAX_HEAD_BYTES = 16 * 1024;
const STATUS_LINE = /^RTSP\/\d\.\d +(\d{3})/;
const REQUEST_LINE = /^([A-Z_]+) \S+ RTSP\/\d\.\d/;

const splitHeader = line => {
  const colon = line.indexOf(':');
  return colon > 0 ? [[line.slice(0, colon), line.slice(colon + 1)]] : [];
};

/**
 * Returns `push(bytes)`, which throws on bytes that are not RTSP. A message is
 * `{status, headers, text}`, or has `method` if it is the server's own request.
 */
export const createRtspReader = ({onMessage, onPacket}) => {
  const queue = new ByteQueue();
  let speaksRtsp = false;
  let head = null;
  let searched = 0;

  const malformed = () =>
    speaksRtsp
      ? new RecorderError('badReply', 'The RTSP stream is malformed')
      : otherProtocol('RTSP');

  const readPacket = prefix => {
    const length = (prefix[2] << 8) | prefix[3];
    if (prefix.length < 4 || queue.length < 4 + length) {
      return false;
    }
    onPacket(prefix[1], queue.take(4 + length).subarray(4));
    return true;
  };

  const takeLine = () => {
    const bytes = queue.peek(MAX_HEAD_BYTES);
    const end = bytes.indexOf(LF, searched);
    searched = end === -1 ? bytes.length : 0;
    if (searched + (head?.size ?? 0) >= MAX_HEAD_BYTES) {
      throw malformed();
    }
    return end === -1 ? null : toText(queue.take(end + 1));
  };

  const startHead = line => {
    const status = STATUS_LINE.exec(line)?.[1];
    const method = REQUEST_LINE.exec(line)?.[1];
    if (!status && !method) {
      throw malformed();
    }
    speaksRtsp = true;
    head = {status: status && Number(status), method, pairs: [], size: 0};
  };

  const endHead = () => {
    head.headers = collectHeaders(head.pairs);
    head.bodyLength = parseInt(head.headers['content-length'] ?? '0', 10);
    if (!(head.bodyLength >= 0 && head.bodyLength <= MAX_REPLY_BYTES)) {
      throw malformed();
    }
  };

  const readLine = () => {
    const line = takeLine();
    if (line === null) {
      return false;
    }
    if (!head) {
      startHead(line);
    } else if (line.trim() === '') {
      endHead();
    } else {
      head.size += line.length;
      head.pairs.push(...splitHeader(line));
    }
    return true;
  };

  const readBody = () => {
    const {status, method, headers, bodyLength} = head;
    if (queue.length < bodyLength) {
      return false;
    }
    head = null;
    onMessage({status, method, headers, text: toText(queue.take(bodyLength))});
    return true;
  };

  const readNext = () => {
    if (head) {
      return head.headers ? readBody() : readLine();
    }
    const prefix = queue.peek(4);
    const first = prefix[0];
    if (first === undefined) {
      return false;
    }
    if (first === DOLLAR && speaksRtsp) {
      return readPacket(prefix);
    }
    // Stray line ends, and the NUL that some servers put after the SDP.
    if (first === CR || first === LF || (first === 0 && speaksRtsp)) {
      queue.skip(1);
      return true;
    }
    if (first < 0x41 || first > 0x5a) {
      throw malformed();
    }
    return readLine();
  };

  /** Nearly every read is whole packets, which need no queue. Gives where they end. */
  const readWholePackets = bytes => {
    const {buffer, byteOffset, length} = bytes;
    let at = 0;
    while (at + 4 <= length && bytes[at] === DOLLAR) {
      const size = (bytes[at + 2] << 8) | bytes[at + 3];
      if (at + 4 + size > length) {
        break;
      }
      onPacket(
        bytes[at + 1],
        new Uint8Array(buffer, byteOffset + at + 4, size),
      );
      at += 4 + size;
    }
    return at;
  };

  return bytes => {
    const isBetweenItems = speaksRtsp && !head && queue.length === 0;
    const used = isBetweenItems ? readWholePackets(bytes) : 0;
    if (used === bytes.length) {
      return;
    }
    queue.push(bytes.subarray(used));
    while (readNext()) {
      // Each turn consumes a line, a body or a packet.
    }
  };
};
