// Reads the bit fields and Exp-Golomb numbers of codec headers.
import {RecorderError} from '../../core/RecorderError.js';
import {concatBytes} from '../bytes.js';

const MAX_GOLOMB_ZEROS = 31;
const FIRST_FIELDS_BYTES = 16;

export const badHeader = () =>
  new RecorderError('badReply', 'The stream has a damaged codec header.');

/** For a `read` of headers that may be damaged: false if they are. */
export const unlessDamaged = read => {
  try {
    return read();
  } catch (error) {
    if (error instanceof RecorderError) {
      return false;
    }
    throw error;
  }
};

/** A NAL unit without the 0x03 that follows each pair of zero bytes; the same array if it has none. */
export const unescapeNal = nal => {
  const parts = [];
  let start = 0;
  for (let at = nal.indexOf(3); at !== -1; at = nal.indexOf(3, at + 1)) {
    if (nal[at - 1] === 0 && nal[at - 2] === 0) {
      parts.push(nal.subarray(start, at));
      start = at + 1;
    }
  }
  return start > 0 ? concatBytes([...parts, nal.subarray(start)]) : nal;
};

export const createBitReader = bytes => {
  let position = 0;

  const skip = count => {
    position += count;
    if (position > bytes.length * 8) {
      throw badHeader();
    }
  };

  const bits = count => {
    const start = position;
    skip(count);
    let value = 0;
    for (let at = start; at < position; at++) {
      value = value * 2 + ((bytes[at >> 3] >> (7 - (at & 7))) & 1);
    }
    return value;
  };

  const flag = () => bits(1) === 1;

  const unsigned = () => {
    let zeros = 0;
    while (!flag()) {
      if (++zeros > MAX_GOLOMB_ZEROS) {
        throw badHeader();
      }
    }
    return 2 ** zeros - 1 + bits(zeros);
  };

  const signed = () => {
    const code = unsigned();
    return code % 2 ? (code + 1) / 2 : -code / 2;
  };

  return {skip, bits, flag, unsigned, signed, position: () => position};
};

/** A reader of the first few fields after a unit's NAL header. */
export const readUnit = (nal, headerLength) =>
  createBitReader(unescapeNal(nal.subarray(headerLength, FIRST_FIELDS_BYTES)));
