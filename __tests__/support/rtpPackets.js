// Hand-built RTP, for the cases that no well-behaved server sends.

export const rtpPacket = ({
  sequence,
  timestamp = 0,
  marker,
  type = 96,
  payload,
}) => {
  const header = Buffer.alloc(12);
  header.writeUInt16BE(0x8000 | (marker ? 0x80 : 0) | type);
  header.writeUInt16BE(sequence & 0xffff, 2);
  header.writeUInt32BE(timestamp >>> 0, 4);
  return Buffer.concat([header, Buffer.from(payload)]);
};

export const interleaved = (channel, packet) =>
  Buffer.concat([
    Buffer.of(0x24, channel, packet.length >> 8, packet.length),
    packet,
  ]);

export const SPS = [0x67, 0x42, 0x00, 0x1e, 0xda];
export const PPS = [0x68, 0xce, 0x38, 0x80];
export const KEY = [0x65, 0x88, 0x84, 8];
export const DELTA = [0x41, 0x9a, 9];
export const H265_KEY_FRAME = [
  [0x40, 1, 0x0c, 1, 0xff, 0xff],
  [0x42, 1, 1],
  [0x44, 1, 0xc1],
  [0x26, 1, 0xaf, 5],
];
