// What an MP4 needs to know of an H.264 stream (ITU-T H.264 7.3.2.1.1).
import {bytesToHex} from '@noble/hashes/utils.js';
import {box, u16} from '../mp4/boxes.js';
import {readSpsStart} from '../../net/video/h264Units.js';
import {readCroppedSize} from './cropping.js';

const SPS = 7;
const PPS = 8;
const MACROBLOCK = 16;

const skipPictureOrder = reader => {
  const orderType = reader.unsigned();
  if (orderType === 0) {
    reader.unsigned();
  } else if (orderType === 1) {
    reader.skip(1);
    reader.signed();
    reader.signed();
    for (let left = reader.unsigned(); left > 0; left--) {
      reader.signed();
    }
  }
};

/** Leaves `reader` at the flag that says whether a VUI follows. */
export const readSps = sps => {
  const {reader, format} = readSpsStart(sps);
  skipPictureOrder(reader);
  const referenceFrames = reader.unsigned();
  reader.skip(1);
  const columns = reader.unsigned() + 1;
  const rows = reader.unsigned() + 1;
  const fields = reader.flag() ? 1 : 2;
  reader.skip(fields); // adaptive field coding if interlaced, 8x8 inference
  const coded = {
    width: columns * MACROBLOCK,
    height: rows * fields * MACROBLOCK,
  };
  const chromaFormat = format?.chromaFormat ?? 1;
  return {
    reader,
    format,
    referenceFrames,
    ...readCroppedSize(reader, coded, chromaFormat, fields),
  };
};

const withLengths = nals => nals.flatMap(nal => [u16(nal.length), nal]);

export const h264 = {
  sampleEntry: 'avc1',
  parameterSetTypes: [SPS, PPS],
  spsType: SPS,

  /** Takes one list of NAL units for each of `parameterSetTypes`. */
  describe([spsList, ppsList]) {
    const {format, width, height} = readSps(spsList[0]);
    const profileAndLevel = spsList[0].subarray(1, 4);
    const configBox = box(
      'avcC',
      [1, ...profileAndLevel, 0xff, 0xe0 | spsList.length],
      ...withLengths(spsList),
      [ppsList.length],
      ...withLengths(ppsList),
      format
        ? [
            0xfc | format.chromaFormat,
            0xf8 | format.lumaExtraBits,
            0xf8 | format.chromaExtraBits,
            0,
          ]
        : [],
    );
    const codecs = `avc1.${bytesToHex(profileAndLevel)}`;
    return {width, height, codecs, configBox};
  },
};
