// Turns packets of sound into AudioBuffers.
import {createPcmDecoder} from '../../media/codecs/pcm.js';
import {AAC_FRAME_SAMPLES} from '../../net/aac.js';
import {concatBytes} from '../../net/bytes.js';

const ADTS_HEADER_BYTES = 7;
const ADTS_LOW_COMPLEXITY = 1;
// An AAC frame overlaps the one before, and Apple's reader drops the first 2112 samples.
const RUN_UP_FRAMES = 4;

const adtsHeader = ({config, channels}, frame) => {
  const rateIndex = ((config[0] & 7) << 1) | (config[1] >> 7);
  const length = ADTS_HEADER_BYTES + frame.length;
  return Uint8Array.of(
    0xff,
    0xf1,
    (ADTS_LOW_COMPLEXITY << 6) | (rateIndex << 2) | (channels >> 2),
    (channels << 6) | (length >> 11),
    length >> 3,
    (length << 5) | 0x1f,
    0xfc,
  );
};

// Most iPhones lack AudioDecoder, so each few frames are decoded as a small file.
const createAacDecoder = (context, format) => {
  let runUp = [];
  return async packets => {
    const frames = [...runUp, ...packets];
    runUp = frames.slice(-RUN_UP_FRAMES);
    const file = concatBytes(
      frames.flatMap(frame => [adtsHeader(format, frame), frame]),
    );
    const decoded = await context.decodeAudioData(file.buffer);
    return Array.from({length: decoded.numberOfChannels}, (_, channel) =>
      decoded
        .getChannelData(channel)
        .subarray(-packets.length * AAC_FRAME_SAMPLES),
    );
  };
};

const createSampleDecoder = format => {
  const {channels} = format;
  const toSamples = createPcmDecoder(format);
  return packets => {
    const samples = toSamples(concatBytes(packets));
    return Array.from({length: channels}, (_, channel) =>
      new Float32Array(Math.floor(samples.length / channels)).map(
        (zero, at) => samples[at * channels + channel] / 0x8000,
      ),
    );
  };
};

/** `context` runs at the format's own sample rate. */
export const createSoundDecoder = (context, format) => {
  const decode =
    format.codec === 'aac'
      ? createAacDecoder(context, format)
      : createSampleDecoder(format);
  return async packets => {
    const channels = await decode(packets);
    const buffer = context.createBuffer(
      channels.length,
      channels[0].length,
      format.sampleRate,
    );
    channels.forEach((samples, index) => buffer.copyToChannel(samples, index));
    return buffer;
  };
};
