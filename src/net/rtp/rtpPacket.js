// The RTP header (RFC 3550), with ONVIF's replay extension.
import {partOf, viewOf} from '../bytes.js';

const NTP_TO_UNIX_SECONDS = 2208988800;
const REPLAY_EXTENSIONS = [0xabac, 0xabad];
const LAST_FRAME = 0x10;
const RTCP_BYE = 203;

const readReplayExtension = (bytes, at) => {
  const view = viewOf(bytes);
  // Unsigned, so that the count's wrap in 2036 reads as 2036.
  const seconds = (view.getUint32(at) - NTP_TO_UNIX_SECONDS) >>> 0;
  const fraction = view.getUint32(at + 4) / 2 ** 32;
  return {
    recordedAt: Math.round((seconds + fraction) * 1000),
    last: (bytes[at + 8] & LAST_FRAME) !== 0,
  };
};

const uint16 = (bytes, at) => (bytes[at] << 8) | bytes[at + 1];

/** Null for bytes that are not a whole RTP packet. */
export const parseRtp = bytes => {
  let start = 12 + (bytes[0] & 0x0f) * 4;
  let replay = null;
  if (bytes[0] & 0x10) {
    const id = uint16(bytes, start);
    const length = uint16(bytes, start + 2) * 4;
    start += 4 + length;
    const hasTime =
      REPLAY_EXTENSIONS.includes(id) &&
      length >= 12 &&
      start <= bytes.length &&
      (uint16(bytes, start - length) || uint16(bytes, start - length + 2));
    replay = hasTime ? readReplayExtension(bytes, start - length) : null;
  }
  const {length: size} = bytes;
  const end = size - (bytes[0] & 0x20 ? bytes[size - 1] : 0);
  if (bytes[0] >> 6 !== 2 || start > end) {
    return null;
  }
  return {
    marker: bytes[1] >= 0x80,
    payloadType: bytes[1] & 0x7f,
    sequence: uint16(bytes, 2),
    timestamp: ((uint16(bytes, 4) << 16) | uint16(bytes, 6)) >>> 0,
    replay,
    payload: partOf(bytes, start, end),
  };
};

/** Whether a compound RTCP packet says that the stream is over. */
export const holdsGoodbye = bytes => {
  for (
    let at = 0;
    at + 4 <= bytes.length;
    at += 4 + uint16(bytes, at + 2) * 4
  ) {
    if (bytes[at + 1] === RTCP_BYE) {
      return true;
    }
  }
  return false;
};
