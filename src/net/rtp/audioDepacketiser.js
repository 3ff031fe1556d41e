// G.711 (RFC 3551) and AAC (RFC 3640) packets to frames.
import {AAC_FRAME_SAMPLES, splitAdts} from '../aac.js';
import {ByteQueue} from '../ByteQueue.js';

const MAX_SIZE_BITS = 16;

const readBits = (bytes, offset, count) => {
  const at = offset >> 3;
  const window = (bytes[at] << 16) | (bytes[at + 1] << 8) | bytes[at + 2];
  return (window >> (24 - (offset & 7) - count)) & ((1 << count) - 1);
};

const readAacPacket = (payload, {sizeBits, indexBits}) => {
  const headerBits = readBits(payload, 0, 16);
  const data = payload.subarray(2 + Math.ceil(headerBits / 8));
  const sizes = [];
  if (data.length > 0 && sizeBits > 0 && sizeBits <= MAX_SIZE_BITS) {
    const step = sizeBits + Math.max(indexBits, 0);
    for (let bit = 0; bit + sizeBits <= headerBits; bit += step) {
      sizes.push(readBits(payload, 16 + bit, sizeBits));
    }
  }
  return {sizes, data};
};

const createAacDepacketiser = (description, onFrame) => {
  const frameMs = (AAC_FRAME_SAMPLES * 1000) / description.track.sampleRate;
  const pending = new ByteQueue();
  let pendingTimestamp = null;
  const lose = () => pending.skip(pending.length);

  const emit = (data, index, {timeMs, recordedAt}) =>
    onFrame({
      kind: 'audio',
      data,
      timeMs: timeMs + index * frameMs,
      ...(recordedAt !== undefined && {
        recordedAt: recordedAt + index * frameMs,
      }),
    });

  const push = ({payload, timestamp, marker}, time) => {
    const {sizes, data} = readAacPacket(payload, description);
    if (timestamp !== pendingTimestamp) {
      lose();
    }
    pendingTimestamp = timestamp;
    pending.push(data);
    if (sizes.length === 1 && pending.length < sizes[0] && !marker) {
      return;
    }
    const frames = [];
    for (const size of sizes) {
      if (size === 0 || size > pending.length) {
        break;
      }
      const frame = pending.take(size);
      frames.push(...(splitAdts(frame)?.frames ?? [frame]));
    }
    lose();
    frames.forEach((frame, index) => emit(frame, index, time));
  };

  return {push, lose};
};

/** `push(packet, time)` takes `time` as `{timeMs, recordedAt?}`; `lose()` reports a gap. */
export const createAudioDepacketiser = (description, onFrame) =>
  description.track.codec === 'aac'
    ? createAacDepacketiser(description, onFrame)
    : {
        push: ({payload}, time) => {
          if (payload.length > 0) {
            onFrame({kind: 'audio', data: payload, ...time});
          }
        },
        lose: () => {},
      };
