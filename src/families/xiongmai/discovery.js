// How a Xiongmai device makes itself known without a login: DVRIP's broadcast,
// its own port, and its web page.
import {toBytes, viewOf} from '../../net/bytes.js';
import {encodePacket, MESSAGE, parsePayload} from './packets.js';

const HEADER_BYTES = 20;
const SEARCH = 'ff00000000000000000000000000fa0500000000';
const REPLY_ID = 1531;

export const xiongmaiProbe = {
  port: 34569,
  replyPort: 34569,
  request: () => toBytes(SEARCH, 'hex'),
  readReply: bytes => {
    if (viewOf(bytes).getUint16(14, true) !== REPLY_ID) {
      return null;
    }
    const reply = parsePayload(bytes.subarray(HEADER_BYTES));
    const {SN, HostName, TCPPort, MAC} = reply['NetWork.NetCommon'];
    return typeof SN === 'string'
      ? {
          serialNumber: SN,
          // The reply names no model.
          model: HostName && String(HostName),
          port: Number(TCPPort) || undefined,
          hardwareAddress: MAC && String(MAC),
        }
      : null;
  },
};

/** A keep-alive with no session is turned down, and counts as no login. */
export const dvripGreeting = {
  request: () =>
    encodePacket({
      id: MESSAGE.keepAlive,
      session: 0,
      sequence: 0,
      body: {Name: 'KeepAlive', SessionID: '0x00000000'},
    }),
  replyBytes: HEADER_BYTES,
  isReply: bytes =>
    bytes[0] === 0xff &&
    viewOf(bytes).getUint16(14, true) === MESSAGE.keepAlive + 1,
};

export const xiongmaiSign = {
  request: {path: '/'},
  isIn: ({headers, text}) =>
    /^uc-httpd/.test(headers.server) ||
    /<title>NETSurveillance WEB/i.test(text),
};
