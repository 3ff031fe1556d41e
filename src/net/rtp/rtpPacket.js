// RTP and RTCP packets (RFC 3550), with ONVIF's replay extension.
import {partOf} from '../bytes.js';

const REPLAY_EXTENSIONS = [0xabac, 0xabad];
const LAST_FRAME = 0x10;
const SENDER_REPORT = 200;
const RECEIVER_REPORT = 201;
const SOURCE_DESCRIPTION = 202;
const GOODBYE = 203;
const LAST_RTCP_TYPE = 204;
const OUR_SOURCE = [0x44, 0x56, 0x52, 0x56];

/** Says only that the receiver is still there, under the name "-". */
export const EMPTY_RECEIVER_REPORT = Uint8Array.from([
  ...[0x80, RECEIVER_REPORT, 0, 1, ...OUR_SOURCE],
  ...[0x81, SOURCE_DESCRIPTION, 0, 2, ...OUR_SOURCE, 1, 1, 0x2d, 0],
]);

const uint16 = (bytes, at) => (bytes[at] << 8) | bytes[at + 1];
const uint32 = (bytes, at) =>
  ((uint16(bytes, at) << 16) | uint16(bytes, at + 2)) >>> 0;

const readStamp = extension => {
  const seconds = uint32(extension, 0);
  const fraction = uint32(extension, 4) / 2 ** 32;
  const isLast = (extension[8] & LAST_FRAME) !== 0;
  return seconds > 0 ? {seconds, fraction, isLast} : null;
};

/** Some cameras send RTCP on the RTP channel. */
export const isRtcp = bytes =>
  bytes[1] >= SENDER_REPORT && bytes[1] <= LAST_RTCP_TYPE;

/** Null for bytes that are not a whole RTP packet. */
export const parseRtp = bytes => {
  const {length} = bytes;
  const flags = bytes[0];
  let start = 12 + (flags & 0x0f) * 4;
  let stamp = null;
  if (flags & 0x10) {
    const end = start + 4 + uint16(bytes, start + 2) * 4;
    if (REPLAY_EXTENSIONS.includes(uint16(bytes, start))) {
      stamp = readStamp(bytes.subarray(start + 4, end));
    }
    start = end;
  }
  if (flags >> 6 !== 2 || start > length) {
    return null;
  }
  const padding = flags & 0x20 ? bytes[length - 1] : 0;
  return {
    marker: bytes[1] >= 0x80,
    payloadType: bytes[1] & 0x7f,
    sequence: uint16(bytes, 2),
    // Signed, which engines keep as a small integer. Only differences matter.
    timestamp: (uint16(bytes, 4) << 16) | uint16(bytes, 6),
    stamp,
    // A count that cannot be right means that the padding bit is wrong.
    payload: partOf(
      bytes,
      start,
      start + padding <= length ? length - padding : length,
    ),
  };
};

/** Whether a compound RTCP packet says that the stream is over. */
export const holdsGoodbye = bytes => {
  for (
    let at = 0;
    at + 4 <= bytes.length;
    at += 4 + uint16(bytes, at + 2) * 4
  ) {
    if (bytes[at + 1] === GOODBYE) {
      return true;
    }
  }
  return false;
};
