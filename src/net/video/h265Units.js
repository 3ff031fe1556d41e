// What the kinds of H.265 units are, and how their headers start (ITU-T H.265 7.3).
import {readUnit} from './bitReader.js';

const HEADER_LENGTH = 2;
const INTRA_SLICE = 2;
const LAST_PICTURE_SET_ID = 63;

const extraSliceBitsOf = pps => {
  const reader = readUnit(pps, HEADER_LENGTH);
  reader.unsigned(); // its id
  reader.unsigned(); // the SPS's
  reader.skip(2);
  return reader.bits(3);
};

/** @type {import('./units.js').UnitRules} */
export const h265Units = {
  headerLength: HEADER_LENGTH,
  typeOf: nal => (nal[0] >> 1) & 0x3f,
  parameterSets: [32, 33, 34],
  leadingSei: 39,
  trailingSei: 40,
  isSlice: type => type <= 9 || (type >= 16 && type <= 21),
  isKey: type => type >= 16 && type <= 21,
  isClosedKey: type => type === 19 || type === 20,
  isEnding: type => type === 36 || type === 37,

  isReadable(slice) {
    const reader = readUnit(slice, HEADER_LENGTH);
    return reader.flag() && reader.unsigned() <= LAST_PICTURE_SET_ID;
  },

  isReadableKey(slice, [vps], pictureSets) {
    const reader = readUnit(slice, HEADER_LENGTH);
    const isFirst = reader.flag();
    reader.skip(1);
    const pps = pictureSets.get(reader.unsigned());
    const hasReservedOnes = vps[4] === 0xff && vps[5] === 0xff;
    if (!isFirst || !pps || !hasReservedOnes) {
      return false;
    }
    reader.skip(extraSliceBitsOf(pps));
    return reader.unsigned() === INTRA_SLICE;
  },
};
