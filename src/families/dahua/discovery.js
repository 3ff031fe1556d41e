// How a Dahua device makes itself known without a login: DHIP discovery, and its web port.
import {concatBytes, toBytes, toText, viewOf} from '../../net/bytes.js';
import {realmOf} from '../shared/signs.js';

const HEADER_BYTES = 32;
const SEARCH = {method: 'DHDiscover.search', params: {mac: '', uni: 1}};

export const dahuaProbe = {
  port: 37810,
  replyPort: 37810,
  group: '239.255.255.251',
  request: () => {
    const json = toBytes(JSON.stringify(SEARCH));
    const header = new Uint8Array(HEADER_BYTES);
    header.set(toBytes(' \0\0\0DHIP'));
    viewOf(header).setUint32(16, json.length, true);
    viewOf(header).setUint32(24, json.length, true);
    return concatBytes([header, json]);
  },
  readReply: bytes => {
    const text = toText(bytes.subarray(HEADER_BYTES));
    const {method, params, mac} = JSON.parse(
      text.slice(0, text.lastIndexOf('}') + 1),
    );
    const {SerialNo, DeviceType, HttpPort} = params?.deviceInfo ?? {};
    return method === 'client.notifyDevInfo' && typeof SerialNo === 'string'
      ? {
          serialNumber: SerialNo,
          model: DeviceType && String(DeviceType),
          // Port is the SDK's.
          port: Number(HttpPort) || undefined,
          hardwareAddress: mac && String(mac),
        }
      : null;
  },
};

export const dahuaSign = {
  request: {path: '/cgi-bin/magicBox.cgi?action=getDeviceType'},
  // "Login to" is followed by the serial number, or a hash.
  isIn: reply =>
    /^(Login to (?=.*\d)[\da-z]{12,}|Device_CGI)$/i.test(realmOf(reply)),
};
