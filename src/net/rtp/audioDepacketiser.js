// Audio packets to frames: AAC (RFC 3640, RFC 6416), and bare samples (RFC 3551).
import {AAC_FRAME_SAMPLES, splitAdts} from '../aac.js';
import {ByteQueue} from '../ByteQueue.js';

const MAX_SIZE_BITS = 16;
const USUAL_HEADER_BITS = 16;
const MAX_AAC_BYTES = 2 ** MAX_SIZE_BITS;

const readBits = (bytes, offset, count) => {
  const at = offset >> 3;
  const window = (bytes[at] << 16) | (bytes[at + 1] << 8) | bytes[at + 2];
  return (window >> (24 - (offset & 7) - count)) & ((1 << count) - 1);
};

const readSizes = (payload, headerBits, {sizeBits, indexBits}) => {
  const stated = sizeBits + Math.max(indexBits, 0);
  const step = headerBits % stated === 0 ? stated : USUAL_HEADER_BITS;
  const sizes = [];
  if (sizeBits > 0 && sizeBits <= MAX_SIZE_BITS) {
    for (let bit = 0; bit + sizeBits <= headerBits; bit += step) {
      sizes.push(readBits(payload, 16 + bit, sizeBits));
    }
  }
  return sizes;
};

// Each gives a packet's whole frames, or null while one is unfinished in `pending`.
const AAC_READERS = {
  'MPEG4-GENERIC'({payload, marker}, pending, format) {
    const headerBits = readBits(payload, 0, 16);
    const data = payload.subarray(2 + Math.ceil(headerBits / 8));
    if (data.length === 0) {
      // Some cameras send ADTS with no headers of RTP's.
      return splitAdts(payload)?.frames ?? [];
    }
    const sizes = readSizes(payload, headerBits, format);
    pending.push(data);
    if (sizes.length === 1 && pending.length < sizes[0] && !marker) {
      return null;
    }
    const frames = [];
    for (const size of sizes) {
      if (size === 0 || size > pending.length) {
        break;
      }
      const frame = pending.take(size);
      frames.push(...(splitAdts(frame)?.frames ?? [frame]));
    }
    return frames;
  },

  'MP4A-LATM'({payload, marker}, pending) {
    pending.push(payload);
    if (!marker && pending.length < MAX_AAC_BYTES) {
      return null;
    }
    const bytes = pending.take(pending.length);
    const frames = [];
    // A frame's size is the sum of the bytes up to the first that is not 255.
    for (let at = 0, size = 0; at < bytes.length; at++) {
      size += bytes[at];
      if (bytes[at] !== 0xff) {
        if (size > 0 && at + size < bytes.length) {
          frames.push(bytes.subarray(at + 1, at + 1 + size));
        }
        at += size;
        size = 0;
      }
    }
    return frames;
  },
};

/** Gives `push(packet, time)`, and `gap()` for lost packets. */
export const createAudioDepacketiser = (format, onFrame) => {
  const readAac = AAC_READERS[format.encoding];
  const frameMs = (AAC_FRAME_SAMPLES * 1000) / format.track.sampleRate;
  const pending = new ByteQueue();
  let pendingTimestamp = null;
  const gap = () => pending.skip(pending.length);

  const emit = (data, laterMs, {timeMs, recordedAt}) => {
    const frame = {kind: 'audio', data, timeMs: timeMs + laterMs};
    if (recordedAt !== undefined) {
      frame.recordedAt = recordedAt + laterMs;
    }
    onFrame(frame);
  };

  const pushSamples = ({payload}, time) => {
    if (payload.length > 0) {
      emit(payload, 0, time);
    }
  };

  const pushAac = (packet, time) => {
    if (packet.timestamp !== pendingTimestamp) {
      gap();
    }
    pendingTimestamp = packet.timestamp;
    const frames = readAac(packet, pending, format);
    if (frames) {
      gap();
      frames.forEach((data, index) => emit(data, index * frameMs, time));
    }
  };

  return {push: readAac ? pushAac : pushSamples, gap};
};
