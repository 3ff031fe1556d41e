// Apple's decoder holds back as many frames as the SPS allows it to reorder: up to
// sixteen where the SPS is silent, as cameras' often are. (ITU-T H.264 E.1.1)
import {readSps} from '../media/codecs/h264.js';
import {unescapeNal, unlessDamaged} from '../net/video/bitReader.js';
import {readSliceStart} from '../net/video/h264Units.js';
import {nalType} from '../net/videoFrames.js';

const H264_SLICE = 1;
const H264_SPS = 7;
const EXTENDED_ASPECT = 255;
const USUAL_VECTOR_BITS = 15;

const isBSlice = nal =>
  nalType('h264', nal) === H264_SLICE &&
  unlessDamaged(() => readSliceStart(nal).type === 'B');

export const isBFrame = ({codec, nals}) =>
  codec === 'h264' && nals.some(isBSlice);

const toBits = bytes =>
  Array.from(bytes, byte => byte.toString(2).padStart(8, '0')).join('');

const golomb = value => {
  const bits = (value + 1).toString(2);
  return '0'.repeat(bits.length - 1) + bits;
};

const toNal = bits => {
  const nal = [];
  for (const text of `${bits}1`.match(/.{1,8}/g)) {
    const byte = parseInt(text.padEnd(8, '0'), 2);
    const needsEscape = byte <= 3 && nal.at(-1) === 0 && nal.at(-2) === 0;
    nal.push(...(needsEscape ? [3, byte] : [byte]));
  }
  return Uint8Array.from(nal);
};

const skipShapeAndColour = reader => {
  if (reader.flag() && reader.bits(8) === EXTENDED_ASPECT) {
    reader.skip(32);
  }
  reader.skip(reader.flag() ? 1 : 0); // overscan
  if (reader.flag()) {
    reader.skip(4); // video format, range
    reader.skip(reader.flag() ? 24 : 0);
  }
};

// Timing is left out: its zeros need escapes, which older WebKit misreads.
const stateNoReordering = sps => {
  const {reader, referenceFrames} = readSps(sps);
  const bits = toBits(unescapeNal(sps));
  let kept = `${bits.slice(0, reader.position())}1000`;
  if (reader.flag()) {
    skipShapeAndColour(reader);
    kept = bits.slice(0, reader.position());
  }
  const absent = '00000'; // chroma location, timing, two HRDs, picture structure
  const vectors = [USUAL_VECTOR_BITS, USUAL_VECTOR_BITS];
  const limits = [0, 0, ...vectors, 0, referenceFrames].map(golomb).join('');
  return toNal(`${kept}${absent}11${limits}`);
};

/** The key frame of a stream without B-frames, saying so. H.265 always says. */
export const withoutReordering = keyFrame => ({
  ...keyFrame,
  nals: keyFrame.nals.map(nal =>
    keyFrame.codec === 'h264' && nalType('h264', nal) === H264_SPS
      ? stateNoReordering(nal)
      : nal,
  ),
});
