// DVRIP's broadcast, by which a Xiongmai device tells the local network its serial number.
import {toBytes, toText, viewOf} from '../../net/bytes.js';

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
    const text = toText(bytes.subarray(HEADER_BYTES));
    const reply = JSON.parse(text.slice(0, text.lastIndexOf('}') + 1));
    const {SN, HostName, TCPPort} = reply['NetWork.NetCommon'];
    return typeof SN === 'string'
      ? {
          serialNumber: SN,
          // The reply names no model.
          model: HostName && String(HostName),
          port: Number(TCPPort) || undefined,
        }
      : null;
  },
};
