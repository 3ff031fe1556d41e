// An AAC track: the recorder's frames go into the MP4 as they are.
import {AAC_FRAME_SAMPLES, aacTrack} from '../../net/aac.js';
import {fullBox, u32} from '../mp4/boxes.js';

const MAX_CONFIG_BYTES = 64;
const MPEG4_AUDIO = 0x40;
const AUDIO_STREAM = 0x15;

// By channel count: one element with no spectral bands, then the end marker.
const SILENT_FRAMES = {
  1: Uint8Array.of(0x01, 0x18, 0x20, 0x07),
  2: Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c),
};

const descriptor = (tag, ...body) => [tag, body.length, ...body];

const esds = config =>
  fullBox(
    'esds',
    0,
    descriptor(
      3,
      ...[0, 0, 0],
      ...descriptor(
        4,
        ...[MPEG4_AUDIO, AUDIO_STREAM, 0, 0, 0, ...u32(0, 0)],
        ...descriptor(5, ...config),
      ),
      ...descriptor(6, 2),
    ),
  );

/** Null for a layout whose gaps could not be filled, such as surround sound. */
export const describeAac = ({config}) => {
  const {sampleRate, channels} = (config && aacTrack(config)) ?? {};
  const silence = SILENT_FRAMES[channels];
  if (!silence || config.length > MAX_CONFIG_BYTES) {
    return null;
  }
  return {
    sampleEntry: 'mp4a',
    codecs: `mp4a.40.${config[0] >> 3}`,
    configBox: esds(config),
    sampleRate,
    channels,
    samplesPerFrame: AAC_FRAME_SAMPLES,
    createFramer: () => ({frames: data => [data], silence: () => silence}),
  };
};
