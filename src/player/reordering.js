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
// Chroma location, timing, two buffer models and picture structure.
const LEFT_OUT = '00000';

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

const skipBufferModel = reader => {
  const rateCount = reader.unsigned() + 1;
  reader.skip(8);
  for (let left = rateCount; left > 0; left--) {
    reader.unsigned();
    reader.unsigned();
    reader.skip(1);
  }
  reader.skip(20);
  return true;
};

const skipToLimits = reader => {
  if (reader.flag()) {
    reader.unsigned(); // chroma locations
    reader.unsigned();
  }
  reader.skip(reader.flag() ? 65 : 0); // timing
  const models = [0, 1].filter(() => reader.flag() && skipBufferModel(reader));
  reader.skip(models.length > 0 ? 2 : 1); // low delay, picture structure
};

// Timing is left out: its zeros need escapes, which older WebKit misreads.
const restate = (sps, hasBFrames) => {
  const {reader, referenceFrames} = readSps(sps);
  const bits = toBits(unescapeNal(sps)).replace(/10*$/, '');
  const withEmptyVui = `${bits.slice(0, reader.position())}1000`;
  // Some cameras cut the VUI short.
  const stated = unlessDamaged(() => {
    if (!reader.flag()) {
      return false;
    }
    skipShapeAndColour(reader);
    const start = bits.slice(0, reader.position());
    skipToLimits(reader);
    return {start, limits: bits.slice(reader.position()) || '0'};
  });
  const {start, limits} = stated || {start: withEmptyVui, limits: '0'};
  const vectors = [USUAL_VECTOR_BITS, USUAL_VECTOR_BITS];
  const inOrder = [0, 0, ...vectors, 0, referenceFrames].map(golomb).join('');
  return toNal(`${start}${LEFT_OUT}${hasBFrames ? limits : `11${inOrder}`}`);
};

/** The key frame with an SPS that allows no more reordering than there is. H.265's always says. */
export const withTrueReordering = (keyFrame, hasBFrames) => ({
  ...keyFrame,
  nals: keyFrame.nals.map(nal =>
    keyFrame.codec === 'h264' && nalType('h264', nal) === H264_SPS
      ? restate(nal, hasBFrames)
      : nal,
  ),
});
