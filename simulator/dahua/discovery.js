// DHIP discovery. Bare JSON, or a header with wrong lengths, gets no answer.
import {modelOf} from './device.js';

const MAGIC = Buffer.from('20000000444849500000000000000000', 'hex');

const headerFor = length => {
  const lengths = Buffer.alloc(16);
  lengths.writeBigUInt64LE(BigInt(length), 0);
  lengths.writeBigUInt64LE(BigInt(length), 8);
  return Buffer.concat([MAGIC, lengths]);
};

export const dhipSearch = {
  port: 37810,
  group: '239.255.255.251',
  replyTo: sender => sender,
  answer(recorder, request, {host, port}) {
    const body = request.subarray(32);
    if (
      !request.subarray(0, 32).equals(headerFor(body.length)) ||
      !body.includes('"DHDiscover.search"')
    ) {
      return null;
    }
    const deviceInfo = {
      AlarmOutputChannels: recorder.alarms.length,
      DeviceType: modelOf(recorder),
      HttpPort: port,
      IPv4Address: {IPAddress: host, SubnetMask: '255.255.255.0'},
      Port: 37777,
      RemoteVideoInputChannels: recorder.channels.length,
      SerialNo: recorder.serial,
    };
    const json = JSON.stringify({
      mac: '02:00:00:00:00:02',
      method: 'client.notifyDevInfo',
      params: {deviceInfo},
    });
    const reply = Buffer.from(`${json}\n\0`);
    return Buffer.concat([headerFor(reply.length), reply]);
  },
};
