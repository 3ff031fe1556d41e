// What the kinds of H.264 units are, and how their headers start (ITU-T H.264 7.3).
import {
  badHeader,
  createBitReader,
  readUnit,
  unescapeNal,
} from './bitReader.js';

const IDR = 5;
const SEI = 6;
const SPS = 7;
const PPS = 8;
const SLICE_TYPES = ['P', 'B', 'I', 'P', 'I'];
const CHROMA_444 = 3;
const PLAIN_PROFILES = [66, 77, 88];
const PROFILES_WITH_CHROMA = [
  44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244,
];
const MOST_FRAME_NUMBER_BITS = 16;
const LAST_PICTURE_SET_ID = 255;

const skipScalingList = (reader, size) => {
  let scale = 8;
  for (let index = 0; index < size && scale !== 0; index++) {
    scale = (scale + reader.signed() + 256) % 256;
  }
};

const readSampleFormat = reader => {
  const chromaFormat = reader.unsigned();
  if (chromaFormat === CHROMA_444) {
    reader.skip(1);
  }
  const lumaExtraBits = reader.unsigned();
  const chromaExtraBits = reader.unsigned();
  reader.skip(1);
  if (reader.flag()) {
    const listCount = chromaFormat === CHROMA_444 ? 12 : 8;
    for (let list = 0; list < listCount; list++) {
      if (reader.flag()) {
        skipScalingList(reader, list < 6 ? 16 : 64);
      }
    }
  }
  return {chromaFormat, lumaExtraBits, chromaExtraBits};
};

/** Leaves `reader` at the picture order type. */
export const readSpsStart = sps => {
  const reader = createBitReader(unescapeNal(sps));
  reader.skip(8); // NAL header
  const profile = reader.bits(8);
  reader.skip(16); // constraints, level
  reader.unsigned(); // id
  const format = PROFILES_WITH_CHROMA.includes(profile)
    ? readSampleFormat(reader)
    : null;
  const frameNumberBits = reader.unsigned() + 4;
  const isKnown = format || PLAIN_PROFILES.includes(profile);
  if (!isKnown || frameNumberBits > MOST_FRAME_NUMBER_BITS) {
    throw badHeader();
  }
  return {reader, format, frameNumberBits};
};

/** `type` is I, P or B. Leaves `reader` at the frame number. */
export const readSliceStart = slice => {
  const reader = readUnit(slice, 1);
  const isFirst = reader.unsigned() === 0;
  const typeCode = reader.unsigned();
  const pictureSetId = reader.unsigned();
  if (
    typeCode >= 2 * SLICE_TYPES.length ||
    pictureSetId > LAST_PICTURE_SET_ID
  ) {
    throw badHeader();
  }
  const type = SLICE_TYPES[typeCode % SLICE_TYPES.length];
  return {reader, isFirst, type, pictureSetId};
};

const typeOf = nal => nal[0] & 0x1f;

/** @type {import('./units.js').UnitRules} */
export const h264Units = {
  headerLength: 1,
  typeOf,
  parameterSets: [SPS, PPS],
  leadingSei: SEI,
  isSlice: type => type >= 1 && type <= IDR,
  isKey: type => type === IDR,
  isClosedKey: type => type === IDR,
  isEnding: type => type === 10 || type === 11,

  isReadable: slice => readSliceStart(slice).isFirst,

  isReadableKey(slice, [sps], pictureSets) {
    const {frameNumberBits} = readSpsStart(sps);
    const {reader, isFirst, type, pictureSetId} = readSliceStart(slice);
    const isWellFormed =
      typeOf(slice) !== IDR ||
      (type === 'I' && reader.bits(frameNumberBits) === 0);
    return isFirst && pictureSets.has(pictureSetId) && isWellFormed;
  },
};
