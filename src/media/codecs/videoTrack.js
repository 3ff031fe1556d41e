// Describes a video track from its first key frame.
import {equalBytes} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {nalType} from '../../net/videoFrames.js';
import {badHeader} from '../../net/video/bitReader.js';
import {h264} from './h264.js';
import {h265} from './h265.js';
import {pixelWidthOf} from './pixelShape.js';

const CODECS = {h264, h265};
const MAX_SIDE = 16384;
const MAX_PARAMETER_SET_BYTES = 4096;

const isUsable = nals =>
  nals.length > 0 && nals.every(nal => nal.length <= MAX_PARAMETER_SET_BYTES);

export const describeVideo = keyFrame => {
  const {codec} = keyFrame;
  if (!CODECS[codec]) {
    throw new RecorderError('unsupportedCodec', `Cannot play ${codec} video.`);
  }
  const {sampleEntry, parameterSetTypes, spsType, describe} = CODECS[codec];
  const nalsOfType = (frame, type) =>
    frame.nals.filter(nal => nalType(codec, nal) === type);

  const lists = parameterSetTypes.map(type => nalsOfType(keyFrame, type));
  if (!lists.every(isUsable)) {
    throw badHeader();
  }
  const description = describe(lists);
  const sides = [description.width, description.height];
  if (!sides.every(side => side > 0 && side <= MAX_SIDE)) {
    throw badHeader();
  }

  const declared = lists.flat().map(nal => Uint8Array.from(nal));
  const isDeclared = nal => declared.some(known => equalBytes(known, nal));

  return {
    ...description,
    pixelWidth: pixelWidthOf(description),
    sampleEntry,
    isDeclared,
    isParameterSet: nal => parameterSetTypes.includes(nalType(codec, nal)),
    /**
     * Whether a player that was set up for this track can go on with that key
     * frame. A new PPS alone does not count: some encoders send one each GOP.
     */
    fits: frame =>
      frame.codec === codec && nalsOfType(frame, spsType).every(isDeclared),
  };
};
