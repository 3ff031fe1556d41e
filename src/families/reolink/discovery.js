// The broadcast by which a Reolink device tells the local network its UID.
import {equalBytes, toBytes, toText} from '../../net/bytes.js';

const PING = toBytes('aaaa0000', 'hex');
const REPLY_BYTES = 388;
const PING_AT = 104;
const NAME_AT = 132;
const UID_AT = 228;
const TEXT_BYTES = 32;

const textAt = (bytes, offset) =>
  toText(bytes.subarray(offset, offset + TEXT_BYTES)).split('\0')[0];

export const reolinkProbe = {
  port: 2000,
  replyPort: 3000,
  request: () => PING,
  readReply: bytes => {
    const isReply =
      bytes.length >= REPLY_BYTES &&
      equalBytes(bytes.subarray(PING_AT, PING_AT + PING.length), PING);
    const serialNumber = isReply && textAt(bytes, UID_AT);
    // The reply names neither a model nor a port.
    return serialNumber ? {serialNumber, model: textAt(bytes, NAME_AT)} : null;
  },
};
