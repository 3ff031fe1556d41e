// Video as FLV and MP4 both hold it: a configuration record, then samples of
// NAL units that each follow their length.
import {RecorderError} from '../../core/RecorderError.js';
import {createVideoFramer} from '../../net/videoFrames.js';

const HEVC_LISTS_AT = 22;

export const malformed = what =>
  new RecorderError('badReply', `The recording has a malformed ${what}.`);

const createCursor = (bytes, start) => {
  let at = start;
  const take = count => {
    at += count;
    if (at > bytes.length) {
      throw malformed('video sample');
    }
    return bytes.subarray(at - count, at);
  };
  const number = count =>
    take(count).reduce((sum, byte) => sum * 256 + byte, 0);
  return {
    number,
    unit: lengthBytes => take(number(lengthBytes)),
    left: () => bytes.length - at,
  };
};

const repeat = (count, read) => Array.from({length: count}, read).flat();

/** avcC and hvcC, of ISO/IEC 14496-15. */
const readRecord = (codec, record) => {
  const isAvc = codec === 'h264';
  const cursor = createCursor(record, isAvc ? 4 : HEVC_LISTS_AT - 1);
  const units = count => repeat(count, () => [cursor.unit(2)]);
  const lengthBytes = (cursor.number(1) & 3) + 1;
  const parameterSets = isAvc
    ? [...units(cursor.number(1) & 31), ...units(cursor.number(1))]
    : repeat(cursor.number(1), () => units(cursor.number(3) & 0xffff));
  return {lengthBytes, parameterSets};
};

/** Gives `(sample, timeMs)`, which makes a video frame or null. */
export const createSampleFramer = (codec, record) => {
  const {lengthBytes, parameterSets} = readRecord(codec, record);
  const framer = createVideoFramer(codec, parameterSets);
  return (sample, timeMs) => {
    const cursor = createCursor(sample, 0);
    const nals = [];
    while (cursor.left() > lengthBytes) {
      nals.push(cursor.unit(lengthBytes));
    }
    return framer.frame(nals, timeMs);
  };
};
