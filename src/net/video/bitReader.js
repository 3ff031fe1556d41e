// Reads the bit fields and Exp-Golomb numbers of codec headers.
import {RecorderError} from '../../core/RecorderError.js';

const MAX_GOLOMB_ZEROS = 31;

export const badHeader = () =>
  new RecorderError('badReply', 'The stream has a damaged codec header.');

/** A NAL unit without the 0x03 that follows each pair of zero bytes. */
export const unescapeNal = nal =>
  nal.filter(
    (byte, at) => !(byte === 3 && nal[at - 1] === 0 && nal[at - 2] === 0),
  );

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

  return {skip, bits, flag, unsigned, signed};
};
