// SEI units, in which makers put their own data, not always soundly.
import {unescapeNal} from './bitReader.js';

export const RECOVERY_POINT = 6;
const USER_DATA = 5;
const USER_DATA_ID_BYTES = 16;
const STOP_BIT = 0x80;

/** H.264's word that the next picture can be decoded with nothing before it. */
export const RECOVERY_POINT_UNIT = Uint8Array.of(
  6,
  RECOVERY_POINT,
  1,
  0xc4,
  STOP_BIT,
);

/** The types of a unit's messages, or null if their sizes do not add up. */
export const readSeiTypes = (nal, headerLength) => {
  const bytes = unescapeNal(nal);
  const types = [];
  let at = headerLength;
  let end = bytes.length - 1;
  while (bytes[end] === 0) {
    end--;
  }
  const readNumber = () => {
    const start = at;
    while (bytes[at] === 0xff) {
      at++;
    }
    return (at - start) * 0xff + bytes[at++];
  };
  while (at < end) {
    const type = readNumber();
    const size = readNumber();
    if (type === USER_DATA && size < USER_DATA_ID_BYTES) {
      return null;
    }
    types.push(type);
    at += size;
  }
  return at === end && bytes[end] === STOP_BIT && types.length > 0
    ? types
    : null;
};
