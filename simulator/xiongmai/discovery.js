// DVRIP's search, message 1530. The answer is a broadcast, as a camera's is.
const PORT = 34569;

export const dvripSearch = {
  port: PORT,
  replyTo: () => ({address: '255.255.255.255', port: PORT}),
  answer(recorder, request, {host, port}) {
    const isSearch =
      request.length === 20 &&
      request[0] === 0xff &&
      request.readUInt16LE(14) === 1530;
    if (!isSearch) {
      return null;
    }
    const octets = Buffer.from(host.split('.').map(Number));
    const json = JSON.stringify({
      Name: 'NetWork.NetCommon',
      'NetWork.NetCommon': {
        HostIP: `0x${octets.reverse().toString('hex')}`,
        HostName: 'LocalHost',
        HttpPort: 80,
        MAC: '02:00:00:00:00:03',
        SN: recorder.serial.toLowerCase(),
        TCPPort: port,
      },
      Ret: 100,
      SessionID: '0x00000000',
    });
    const body = Buffer.from(`${json}\n\0`);
    const header = Buffer.alloc(20);
    header[0] = 0xff;
    header.writeUInt16LE(1531, 14);
    header.writeUInt32LE(body.length, 16);
    return Buffer.concat([header, body]);
  },
};
