// What an MP4 needs to know of an H.265 stream (ITU-T H.265 7.3.2.2).
import {box, u16} from '../mp4/boxes.js';
import {createBitReader, unescapeNal} from '../../net/video/bitReader.js';
import {readCroppedSize} from './cropping.js';

const VPS = 32;
const SPS = 33;
const PPS = 34;
const PARAMETER_SET_TYPES = [VPS, SPS, PPS];
const CHROMA_444 = 3;
const PROFILE_START = 3;
const PROFILE_LENGTH = 12;
const FOUR_BYTE_LENGTHS = 3;

const skipSubLayers = (reader, count) => {
  if (count === 0) {
    return;
  }
  let bitCount = 0;
  for (let layer = 0; layer < count; layer++) {
    bitCount += (reader.flag() ? 88 : 0) + (reader.flag() ? 8 : 0);
  }
  reader.skip(2 * (8 - count) + bitCount);
};

const readSps = sps => {
  const bytes = unescapeNal(sps);
  const reader = createBitReader(bytes);
  reader.skip(20); // NAL header, VPS id
  const subLayerCount = reader.bits(3);
  const isNested = reader.bits(1);
  reader.skip(PROFILE_LENGTH * 8);
  skipSubLayers(reader, subLayerCount);
  reader.unsigned(); // id
  const chromaFormat = reader.unsigned();
  if (chromaFormat === CHROMA_444) {
    reader.skip(1);
  }
  const coded = {width: reader.unsigned(), height: reader.unsigned()};
  return {
    ...readCroppedSize(reader, coded, chromaFormat),
    lumaExtraBits: reader.unsigned(),
    chromaExtraBits: reader.unsigned(),
    chromaFormat,
    layering: ((subLayerCount + 1) << 3) | (isNested << 2),
    profile: bytes.subarray(PROFILE_START, PROFILE_START + PROFILE_LENGTH),
  };
};

const hex = value => value.toString(16).toUpperCase();

/** ISO/IEC 14496-15 E.3, such as "hvc1.1.6.L93.B0". */
const codecString = profile => {
  const reader = createBitReader(profile);
  const space = ['', 'A', 'B', 'C'][reader.bits(2)];
  const tier = reader.flag() ? 'H' : 'L';
  const number = reader.bits(5);
  let compatibility = 0;
  for (let bit = 0; bit < 32; bit++) {
    compatibility += reader.bits(1) * 2 ** bit;
  }
  const constraints = Array.from(profile.subarray(5, 11), hex);
  const level = `${tier}${profile[11]}`;
  return [
    'hvc1',
    `${space}${number}`,
    hex(compatibility),
    level,
    ...constraints,
  ]
    .join('.')
    .replace(/(\.0)+$/, '');
};

export const h265 = {
  sampleEntry: 'hvc1',
  parameterSetTypes: PARAMETER_SET_TYPES,
  spsType: SPS,

  /** Takes one list of NAL units for each of `parameterSetTypes`. */
  describe(lists) {
    const sps = readSps(lists[1][0]);
    const configBox = box(
      'hvcC',
      [1, ...sps.profile, 0xf0, 0, 0xfc, 0xfc | sps.chromaFormat],
      [0xf8 | sps.lumaExtraBits, 0xf8 | sps.chromaExtraBits, 0, 0],
      [sps.layering | FOUR_BYTE_LENGTHS, lists.length],
      ...lists.flatMap((nals, index) => [
        [0x80 | PARAMETER_SET_TYPES[index], ...u16(nals.length)],
        ...nals.flatMap(nal => [u16(nal.length), nal]),
      ]),
    );
    const {width, height} = sps;
    return {width, height, codecs: codecString(sps.profile), configBox};
  },
};
