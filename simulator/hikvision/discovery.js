// SADP. HttpPort is read by other clients, but is not in the one real sample.
import {identityOf} from './device.js';
import {readField} from './xml.js';

const GROUP = {address: '239.255.255.250', port: 37020};

export const sadp = {
  port: GROUP.port,
  group: GROUP.address,
  replyTo: (sender, quirks) => (quirks.repliesToGroup ? GROUP : sender),
  answer(recorder, request, {host, port}) {
    const text = request.toString();
    if (!text.includes('<Probe>') || readField(text, 'Types') !== 'inquiry') {
      return null;
    }
    const {model, serialNumber} = identityOf(recorder);
    const fields = Object.entries({
      Uuid: readField(text, 'Uuid'),
      Types: 'inquiry',
      DeviceType: 46672,
      DeviceDescription: model,
      DeviceSN: serialNumber,
      CommandPort: 8000,
      HttpPort: port,
      MAC: '02-00-00-00-00-01',
      IPv4Address: host,
      IPv4SubnetMask: '255.255.255.0',
    }).map(([name, value]) => `<${name}>${value}</${name}>\n`);
    return `<?xml version="1.0" encoding="UTF-8" ?>\n<ProbeMatch>\n${fields.join('')}</ProbeMatch>\n`;
  },
};
