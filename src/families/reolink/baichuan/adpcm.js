// IMA ADPCM, the sound of the cheaper cameras, as 16-bit samples.
import {viewOf} from '../../../net/bytes.js';

const STATE_BYTES = 4;
const INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const STEPS = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45,
  50, 55, 60, 66, 73, 80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230,
  253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963,
  1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327,
  3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442,
  11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794,
  32767,
];

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** A block opens with the decoder's state, and each byte's high half comes first. */
export const decodeAdpcm = block => {
  const count = Math.max(block.length - STATE_BYTES, 0) * 2;
  const samples = new Int16Array(count);
  let sample = count && viewOf(block).getInt16(0, true);
  let index = block[2];
  for (let at = 0; at < count; at++) {
    const code = block[STATE_BYTES + (at >> 1)] >> (at & 1 ? 0 : 4);
    index = clamp(index, 0, STEPS.length - 1);
    const step = STEPS[index];
    const change =
      (step >> 3) +
      (code & 4 ? step : 0) +
      (code & 2 ? step >> 1 : 0) +
      (code & 1 ? step >> 2 : 0);
    sample = clamp(sample + (code & 8 ? -change : change), -32768, 32767);
    samples[at] = sample;
    index += INDEX_CHANGES[code & 7];
  }
  return new Uint8Array(samples.buffer);
};
