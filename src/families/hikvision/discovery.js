// How a Hikvision device makes itself known without a login: SADP, and its web port.
import {v4 as uuid} from 'uuid';
import {toBytes, toText} from '../../net/bytes.js';
import {parseXml, textOf} from '../../net/xml.js';
import {realmOf} from '../shared/signs.js';
import {readIdentity} from './replies.js';

export const hikvisionProbe = {
  port: 37020,
  // Replies may come to the sender or to the group.
  replyPort: 37020,
  group: '239.255.255.250',
  labelIsPartOfSerial: true,
  labelOf: serialNumber =>
    readIdentity({DeviceInfo: {serialNumber}}).serialNumber,
  request: () =>
    toBytes(
      `<?xml version="1.0" encoding="utf-8"?><Probe><Uuid>${uuid().toUpperCase()}</Uuid><Types>inquiry</Types></Probe>`,
    ),
  readReply: bytes => {
    const {ProbeMatch: match} = parseXml(toText(bytes));
    const serialNumber = textOf(match?.DeviceSN);
    return serialNumber
      ? {
          serialNumber,
          model: textOf(match.DeviceDescription),
          // CommandPort is the SDK's.
          port: Number(textOf(match.HttpPort)) || undefined,
          hardwareAddress: textOf(match.MAC),
        }
      : null;
  },
};

export const hikvisionSign = {
  request: {path: '/ISAPI/System/deviceInfo'},
  isIn: reply =>
    /<userCheck[\s>]/.test(reply.text) ||
    (reply.status === 401 &&
      (/^(App-webs\/|(DNVRS|DVRDVS|Hikvision)-Webs)/.test(
        reply.headers.server,
      ) ||
        /^(IP Camera\(|i?DS-|Hikvision)/.test(realmOf(reply)))),
};
