// G.711, G.726 or PCM as uncompressed FLAC (RFC 9639). No player takes those in
// an MP4, all take FLAC, and the samples stay exactly as they were.
import {fullBox, u16, u32, zeros} from '../mp4/boxes.js';
import {createPcmDecoder} from './pcm.js';

// 20 ms at 8 kHz, which divides the packets of nearly every recorder.
const BLOCK_SIZE = 160;
const BITS_PER_SAMPLE = 16;
const MAX_SAMPLE_RATE = 48000;
const FIXED_BLOCK_SYNC = [0xff, 0xf8];
const SIZE_FOLLOWS_HEADER = 0x60;
const SIXTEEN_BITS = 0x08;
const VERBATIM = 0x02;
const LAST_METADATA_BLOCK = 0x80;

const crcOf = (width, polynomial) => {
  const mask = 2 ** width - 1;
  const table = Uint16Array.from({length: 256}, (_, byte) => {
    let crc = byte << (width - 8);
    for (let bit = 0; bit < 8; bit++) {
      crc = ((crc << 1) ^ (crc >> (width - 1) ? polynomial : 0)) & mask;
    }
    return crc;
  });
  return (bytes, length) => {
    let crc = 0;
    for (let at = 0; at < length; at++) {
      crc = ((crc << 8) ^ table[(crc >> (width - 8)) ^ bytes[at]]) & mask;
    }
    return crc;
  };
};
const crc8 = crcOf(8, 0x07);
const crc16 = crcOf(16, 0x8005);

/** FLAC numbers its frames in the manner of UTF-8. */
const codeNumber = number => {
  if (number < 0x80) {
    return [number];
  }
  const tail = [];
  let rest = number;
  do {
    tail.unshift(0x80 | (rest & 0x3f));
    rest >>= 6;
  } while (rest >= 0x40 >> tail.length);
  return [((0xff80 >> tail.length) & 0xff) | rest, ...tail];
};

const writeFrame = (number, samples, channels) => {
  const header = [
    ...FIXED_BLOCK_SYNC,
    SIZE_FOLLOWS_HEADER,
    ((channels - 1) << 4) | SIXTEEN_BITS,
    ...codeNumber(number),
    BLOCK_SIZE - 1,
  ];
  header.push(crc8(header, header.length));
  const frame = new Uint8Array(
    header.length + channels + samples.length * 2 + 2,
  );
  frame.set(header);
  let at = header.length;
  for (let channel = 0; channel < channels; channel++) {
    frame[at++] = VERBATIM;
    for (let index = channel; index < samples.length; index += channels) {
      frame[at++] = samples[index] >> 8;
      frame[at++] = samples[index];
    }
  }
  frame.set(u16(crc16(frame, at)), at);
  return frame;
};

const createFramer = (decode, channels) => {
  const block = new Int16Array(BLOCK_SIZE * channels);
  let filled = 0;
  let frameCount = 0;
  const takeBlock = () => {
    filled = 0;
    return writeFrame(frameCount++, block, channels);
  };
  return {
    frames(data) {
      const frames = [];
      const samples = decode(data);
      for (let at = 0; at < samples.length; at++) {
        block[filled++] = samples[at];
        if (filled === block.length) {
          frames.push(takeBlock());
        }
      }
      return frames;
    },
    silence() {
      block.fill(0, filled);
      return takeBlock();
    },
  };
};

const streamInfo = (sampleRate, channels) => [
  ...u16(BLOCK_SIZE, BLOCK_SIZE),
  ...zeros(6), // frame sizes: unknown
  ...u32(
    (sampleRate << 12) | ((channels - 1) << 9) | ((BITS_PER_SAMPLE - 1) << 4),
  ),
  ...zeros(20), // length and checksum: unknown
];

export const describeAsFlac = format => {
  const {sampleRate, channels} = format;
  const isUsable =
    createPcmDecoder(format) &&
    sampleRate > 0 &&
    sampleRate <= MAX_SAMPLE_RATE &&
    [1, 2].includes(channels);
  if (!isUsable) {
    return null;
  }
  const info = streamInfo(sampleRate, channels);
  return {
    sampleEntry: 'fLaC',
    codecs: 'fLaC',
    configBox: fullBox(
      'dfLa',
      0,
      [LAST_METADATA_BLOCK, 0, ...u16(info.length)],
      info,
    ),
    sampleRate,
    channels,
    samplesPerFrame: BLOCK_SIZE,
    createFramer: () => createFramer(createPcmDecoder(format), channels),
  };
};
