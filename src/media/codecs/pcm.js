// Turns every kind of audio but AAC into 16-bit samples.
import {concatBytes} from '../../net/bytes.js';
import {G711_SAMPLES} from './g711.js';
import {createG726Decoder} from './g726.js';

const byTable = table => () => data => {
  const samples = new Int16Array(data.length);
  for (let at = 0; at < data.length; at++) {
    samples[at] = table[data[at]];
  }
  return samples;
};

const eightBit = zero =>
  byTable(Int16Array.from({length: 256}, (_, byte) => (byte ^ zero) << 8));

/** Each sample is `size` bytes, of which the top two are at `high` and `low`. */
const linear = (size, high, low) => () => {
  // A container's packet can end in the middle of a sample.
  let rest = [];
  return data => {
    const bytes = rest.length > 0 ? concatBytes([rest, data]) : data;
    const samples = new Int16Array(Math.floor(bytes.length / size));
    for (let index = 0, at = 0; index < samples.length; index++, at += size) {
      samples[index] = (bytes[at + high] << 8) | bytes[at + low];
    }
    rest = bytes.subarray(samples.length * size);
    return samples;
  };
};

const DECODERS = {
  pcmu: byTable(G711_SAMPLES.pcmu),
  pcma: byTable(G711_SAMPLES.pcma),
  pcm8: eightBit(0x80),
  pcm8signed: eightBit(0),
  pcm16le: linear(2, 1, 0),
  pcm16be: linear(2, 0, 1),
  pcm24be: linear(3, 0, 1),
  g726le: ({bitsPerCode}) => createG726Decoder(bitsPerCode, true),
  g726be: ({bitsPerCode}) => createG726Decoder(bitsPerCode, false),
};

/**
 * A decoder is for one stream, in order. Channels come out interleaved.
 * @param {import('../../core/shapes.js').AudioFormat} format
 * @returns {((data: Uint8Array) => Int16Array) | null} Null for another codec.
 */
export const createPcmDecoder = format =>
  DECODERS[format.codec]?.(format) ?? null;
