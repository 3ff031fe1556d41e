// A file's sound track: AAC as the recorder sends it, and anything else encoded as AAC.
import {AAC_FRAME_SAMPLES, plainAacConfig} from '../../net/aac.js';
import {describeAac} from '../codecs/aac.js';
import {createPcmDecoder} from '../codecs/pcm.js';
import {createAudioTimeline} from '../mp4/audioTimeline.js';
import {canEncodeAac, createAacEncoder} from './aacEncoder.js';

const encodedTrack = format => {
  const {sampleRate, channels} = format;
  const decode = createPcmDecoder(format);
  if (!decode || !canEncodeAac(format)) {
    return null;
  }
  const encode = createAacEncoder(format);
  const block = new Int16Array(AAC_FRAME_SAMPLES * channels);
  let filled = 0;

  const takeBlock = () => {
    block.fill(0, filled);
    filled = 0;
    return encode(block);
  };

  const frames = data => {
    const encoded = [];
    for (let rest = decode(data); rest.length > 0;) {
      const part = rest.subarray(0, block.length - filled);
      block.set(part, filled);
      filled += part.length;
      rest = rest.subarray(part.length);
      if (filled === block.length) {
        encoded.push(takeBlock());
      }
    }
    return encoded;
  };

  return {
    ...describeAac({config: plainAacConfig(sampleRate, channels)}),
    createFramer: () => ({frames, silence: takeBlock}),
    delaySamples: AAC_FRAME_SAMPLES,
    heldMs: () => (filled / channels / sampleRate) * 1000,
  };
};

/** Null for sound that cannot be kept. `onSample(data)` takes each AAC frame. */
export const createFileSound = (format, onSample) => {
  const track =
    format.codec === 'aac' ? describeAac(format) : encodedTrack(format);
  if (!track) {
    return null;
  }
  const {delaySamples = 0, heldMs = () => 0, sampleRate} = track;
  const timeline = createAudioTimeline(track, (_, data) => onSample(data));

  return {
    track,
    delaySamples,
    keepUpWith: timeline.keepUpWith,

    fits: ({codec, channels, sampleRate: rate}) =>
      codec === format.codec &&
      channels === format.channels &&
      rate === format.sampleRate,

    write: ({data, timeMs}, videoEndMs) =>
      timeline.write(data, timeMs - heldMs(), videoEndMs),

    // Half a frame more, as the timeline rounds to the nearest.
    end: endMs =>
      timeline.fillTo(endMs + (1.5 * delaySamples * 1000) / sampleRate),
  };
};
