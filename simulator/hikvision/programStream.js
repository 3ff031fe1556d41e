// An MPEG program stream (ISO 13818-1) behind Hikvision's 64-byte file header.
import {toAnnexB} from '../core/clips.js';
import {framedAudio} from '../core/download.js';

const STREAM_TYPES = {
  h264: 0x1b,
  h265: 0x24,
  aac: 0x0f,
  pcma: 0x90,
  pcmu: 0x91,
};
const [STREAM_MAP, PRIVATE, AUDIO, VIDEO] = [0xbc, 0xbd, 0xc0, 0xe0];
const FILE_HEADER_BYTES = 64;
// Small enough that key frames are split, as a recorder's are.
const PES_PAYLOAD_BYTES = 5000;
const MUX_RATE = 20000;

/** Packs `[bitCount, value]` fields, most significant first. */
const bits = (...fields) => {
  const digits = fields
    .map(([count, value]) => value.toString(2).padStart(count, '0'))
    .join('');
  return Buffer.from(digits.match(/.{8}/g).map(byte => parseInt(byte, 2)));
};

const MARKER = [1, 1];

const clockFields = timeMs => {
  const ticks = Math.round(timeMs * 90) % 2 ** 33;
  return [
    [3, Math.floor(ticks / 2 ** 30)],
    MARKER,
    [15, Math.floor(ticks / 2 ** 15) % 2 ** 15],
    MARKER,
    [15, ticks % 2 ** 15],
    MARKER,
  ];
};

const packHeader = timeMs =>
  Buffer.concat([
    bits([32, 0x1ba], [2, 1], ...clockFields(timeMs), [9, 0], MARKER),
    bits([22, MUX_RATE], [2, 3], [5, 31], [3, 6]),
    Buffer.alloc(6, 0xff),
  ]);

const packet = (streamId, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([bits([24, 1], [8, streamId], [16, body.length]), body]);
};

const crc32 = bytes =>
  bytes.reduce((sum, byte) => {
    let crc = sum ^ (byte << 24);
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc << 1) ^ (crc < 0 ? 0x04c11db7 : 0);
    }
    return crc;
  }, -1) >>> 0;

/** The maker's descriptor of the local time, laid out as in real devices' streams. */
const timeDescriptor = ({year, month, day, hour, minute, second}, timeMs) =>
  Buffer.concat([
    Buffer.from('400e484b0100', 'hex'),
    bits(
      [8, year - 2000],
      [4, month],
      [5, day],
      [5, hour],
      [6, minute],
      [6, second],
      MARKER,
      [10, Math.floor(timeMs % 1000)],
      [3, 7],
    ),
    Buffer.from('00ffffff', 'hex'),
  ]);

const streamMap = (tracks, descriptors) => {
  const entries = Buffer.from(
    tracks.flatMap(([codec, streamId]) => [
      STREAM_TYPES[codec],
      streamId,
      0,
      0,
    ]),
  );
  const map = packet(
    STREAM_MAP,
    bits([16, 0xe0ff], [16, descriptors.length]),
    descriptors,
    bits([16, entries.length]),
    entries,
    Buffer.alloc(4),
  );
  map.writeUInt32BE(crc32(map.subarray(0, -4)), map.length - 4);
  return map;
};

/** Only a frame's first packet has its time. */
const pes = (streamId, payload, timeMs) =>
  packet(
    streamId,
    timeMs === undefined
      ? Buffer.from([0x88, 0x00, 2, 0xff, 0xff])
      : bits([24, 0x8c8005], [4, 2], ...clockFields(timeMs)),
    payload,
  );

function* videoPayloads(nals) {
  for (const nal of nals) {
    const bytes = toAnnexB([nal]);
    for (let at = 0; at < bytes.length; at += PES_PAYLOAD_BYTES) {
      yield bytes.subarray(at, at + PES_PAYLOAD_BYTES);
    }
  }
}

export const createProgramStream = recorder => {
  const {localClock, quirks} = recorder;
  const tone = recorder.audio();
  const descriptorsAt = timeMs =>
    quirks.undatedDownloads
      ? Buffer.alloc(0)
      : timeDescriptor(localClock.parts(timeMs), timeMs);
  const opening = Buffer.alloc(FILE_HEADER_BYTES);
  opening.write('IMKH');

  const packVideo = ({codec, key, nals, timeMs}) => {
    const tracks = [[codec, VIDEO], ...(tone ? [[tone.codec, AUDIO]] : [])];
    return Buffer.concat([
      packHeader(timeMs),
      ...(key ? [streamMap(tracks, descriptorsAt(timeMs))] : []),
      ...Array.from(videoPayloads(nals), (payload, index) =>
        pes(VIDEO, payload, index === 0 ? timeMs : undefined),
      ),
      // The maker's own data, which a reader has to step over.
      ...(key ? [pes(PRIVATE, Buffer.alloc(16, 0x02), timeMs)] : []),
    ]);
  };

  return {
    opening,
    pack: frame =>
      frame.kind === 'video'
        ? packVideo(frame)
        : pes(AUDIO, framedAudio(frame, tone), frame.timeMs),
  };
};
