// How a Reolink device makes itself known without a login: its broadcast, and its web port.
import {equalBytes, toBytes} from '../../net/bytes.js';
import {paddedText} from '../shared/signs.js';

const PING = toBytes('aaaa0000', 'hex');
const REPLY_BYTES = 388;
const PING_AT = 104;
const NAME_AT = 132;
const MAC_AT = 164;
const UID_AT = 228;
const TEXT_BYTES = 32;

const textAt = (bytes, offset) => paddedText(bytes, offset, TEXT_BYTES);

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
    return serialNumber
      ? {
          serialNumber,
          model: textAt(bytes, NAME_AT),
          hardwareAddress: textAt(bytes, MAC_AT),
        }
      : null;
  },
};

export const reolinkSign = {
  request: {
    method: 'POST',
    path: '/cgi-bin/api.cgi?cmd=GetDevInfo',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify([{cmd: 'GetDevInfo', action: 0, param: {}}]),
  },
  // "Please log in first."
  isIn: ({text}) => /^\s*\[/.test(text) && /"rspCode"\s*:\s*-6\b/.test(text),
};
