// SADP, by which a Hikvision device tells the local network its serial number.
import {v4 as uuid} from 'uuid';
import {toBytes, toText} from '../../net/bytes.js';
import {parseXml, textOf} from '../../net/xml.js';

export const hikvisionProbe = {
  port: 37020,
  // Replies may come to the sender or to the group.
  replyPort: 37020,
  group: '239.255.255.250',
  labelIsPartOfSerial: true,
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
        }
      : null;
  },
};
