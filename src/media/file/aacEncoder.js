// Encodes 16-bit samples as AAC-LC, the only sound that every messenger and
// gallery takes in an MP4. The published encoders need WebAssembly, which Hermes
// lacks. This one is the plainest that the standard allows: long windows, one
// codebook, and one step size a frame, the finest that fits.
import {AAC_FRAME_SAMPLES} from '../../net/aac.js';
import {CODE_LENGTHS, CODES, ESCAPE} from './aacCodebook.js';
import {createMdct} from './mdct.js';

// How many scale factor bands make up a frame, by sample rate.
const BAND_COUNTS = {
  8000: 40,
  11025: 43,
  12000: 43,
  16000: 43,
  22050: 47,
  24000: 47,
  32000: 51,
  44100: 49,
  48000: 49,
};
// A decoder holds 6,144 bits a channel, headers included.
const MAX_CHANNEL_BYTES = 768;
const MAX_SPECTRUM_BITS = 6000;
// The gain that stands for a step of 1, and one whose noise is below a 16-bit sample's.
const UNIT_GAIN = 100;
const FINEST_GAIN = 128;
const COARSEST_GAIN = 255;
const MAX_MAGNITUDE = 8191;
const ROUNDING = 0.4054;
const SINGLE_CHANNEL = 0;
const CHANNEL_PAIR = 1;
const END = 7;
const CODEBOOK = 11;
const SECTION_GOES_ON = 31;

const createBitWriter = size => {
  const bytes = new Uint8Array(size);
  let at = 0;
  return {
    put: (value, count) => {
      for (let bit = count - 1; bit >= 0; bit--, at++) {
        bytes[at >> 3] |= ((value >> bit) & 1) << (7 - (at & 7));
      }
    },
    bytes: () => bytes.subarray(0, Math.ceil(at / 8)),
  };
};

const pairIndex = (a, b) =>
  Math.min(a, ESCAPE) * (ESCAPE + 1) + Math.min(b, ESCAPE);
const topBit = value => 31 - Math.clz32(value);
const scaleOf = gain => 2 ** ((-3 / 16) * (gain - UNIT_GAIN));

/** What follows the code for one magnitude: its sign, and its escape. */
const extraBits = magnitude => {
  if (magnitude < ESCAPE) {
    return magnitude > 0 ? 1 : 0;
  }
  return magnitude > MAX_MAGNITUDE ? Infinity : 2 * topBit(magnitude) - 2;
};

const bitsAt = (powers, gain) => {
  const scale = scaleOf(gain);
  let bits = 0;
  for (let index = 0; index < powers.length; index += 2) {
    const a = Math.floor(powers[index] * scale + ROUNDING);
    const b = Math.floor(powers[index + 1] * scale + ROUNDING);
    bits += CODE_LENGTHS[pairIndex(a, b)] + extraBits(a) + extraBits(b);
  }
  return bits;
};

const finestGain = powers => {
  let [low, high] = [FINEST_GAIN, COARSEST_GAIN];
  while (low < high) {
    const middle = (low + high) >> 1;
    [low, high] =
      bitsAt(powers, middle) <= MAX_SPECTRUM_BITS
        ? [low, middle]
        : [middle + 1, high];
  }
  return low;
};

const putEscape = (put, magnitude) => {
  if (magnitude >= ESCAPE) {
    const size = topBit(magnitude);
    put((1 << (size - 3)) - 2, size - 3);
    put(magnitude, size);
  }
};

const putChannel = (put, spectrum, bandCount) => {
  const powers = spectrum.map(value => Math.abs(value) ** 0.75);
  const gain = finestGain(powers);
  const scale = scaleOf(gain);
  put(gain, 8);
  put(0, 4); // a long sine window
  put(bandCount, 6);
  put(0, 1); // no prediction
  put(CODEBOOK, 4);
  put(SECTION_GOES_ON, 5);
  put(bandCount - SECTION_GOES_ON, 5);
  put(0, bandCount); // each band's step is that of the band before
  put(0, 3); // no pulses, noise shaping or gain control
  for (let index = 0; index < powers.length; index += 2) {
    const a = Math.floor(powers[index] * scale + ROUNDING);
    const b = Math.floor(powers[index + 1] * scale + ROUNDING);
    put(CODES[pairIndex(a, b)], CODE_LENGTHS[pairIndex(a, b)]);
    put(spectrum[index] < 0 ? 1 : 0, a > 0 ? 1 : 0);
    put(spectrum[index + 1] < 0 ? 1 : 0, b > 0 ? 1 : 0);
    putEscape(put, a);
    putEscape(put, b);
  }
};

export const canEncodeAac = ({sampleRate, channels}) =>
  sampleRate in BAND_COUNTS && [1, 2].includes(channels);

/** Gives `encode(block)` for 1,024 interleaved samples a channel. The sound comes out one frame late. */
export const createAacEncoder = ({sampleRate, channels}) => {
  const transform = createMdct();
  const histories = Array.from(
    {length: channels},
    () => new Int16Array(2 * AAC_FRAME_SAMPLES),
  );

  return block => {
    const {put, bytes} = createBitWriter(MAX_CHANNEL_BYTES * channels);
    put(channels === 1 ? SINGLE_CHANNEL : CHANNEL_PAIR, 3);
    put(0, channels === 1 ? 4 : 5); // the first such element; a pair shares no window
    histories.forEach((history, channel) => {
      history.copyWithin(0, AAC_FRAME_SAMPLES);
      for (let index = 0; index < AAC_FRAME_SAMPLES; index++) {
        history[AAC_FRAME_SAMPLES + index] = block[index * channels + channel];
      }
      putChannel(put, transform(history), BAND_COUNTS[sampleRate]);
    });
    put(END, 3);
    return bytes();
  };
};
