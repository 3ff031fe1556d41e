// Feeds a parser the same bytes in arbitrary pieces, as a socket would.
import fc from 'fast-check';

export const pieceSizes = fc.array(fc.integer({min: 1, max: 700}), {
  minLength: 1,
  maxLength: 12,
});

/** Calls `push` with pieces whose sizes go round `sizes`. */
export const feedInPieces = (bytes, sizes, push) => {
  for (let at = 0, turn = 0; at < bytes.length; turn++) {
    push(bytes.subarray(at, (at += sizes[turn % sizes.length])));
  }
};
