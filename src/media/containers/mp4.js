// Reads a camera's MP4 file while it downloads. One whose index comes last is held until then.
import {ByteQueue} from '../../net/ByteQueue.js';
import {viewOf} from '../../net/bytes.js';
import {MAX_FRAME_BYTES} from '../../core/limits.js';
import {RecorderError} from '../../core/RecorderError.js';
import {readFragment, readMovie, typeOf} from './mp4Index.js';
import {malformed} from './samples.js';

const HEADER_BYTES = 8;
const TO_END_OF_FILE = 0;
const LONG_SIZE = 1;
const MAX_HELD_BYTES = 64 * 1024 * 1024;

// A box that is missing or cut short shows as a read past the end of something.
const readIndex = (read, ...args) => {
  try {
    return read(...args);
  } catch (error) {
    throw error instanceof RecorderError ? error : malformed('MP4 index');
  }
};

const indexComesTooLate = () =>
  new RecorderError(
    'unsupported',
    'The recording is over 64 MB, and has its index at the end.',
  );

const inFileOrder = samples => samples.sort((a, b) => a.offset - b.offset);

const passSample = (output, {track, timeMs}, data) => {
  const frame = track.toFrame?.(data, timeMs);
  if (frame) {
    output.video(frame);
  } else if (track.audio) {
    output.audio(track.audio, {kind: 'audio', data, timeMs});
  }
};

const passHeld = (output, samples, held) => {
  for (const sample of inFileOrder(samples)) {
    const start = sample.offset - held.offset;
    if (!(start >= 0 && start + sample.size <= held.bytes.length)) {
      throw malformed('MP4 index');
    }
    passSample(output, sample, held.bytes.subarray(start, start + sample.size));
  }
};

/** Yields the `[offset, length, limit?]` it wants next, always further on, and is given those bytes. */
function* readFile(output) {
  let tracks = null;
  let samples = [];
  let held = null;
  for (let offset = 0; ;) {
    const header = yield [offset, HEADER_BYTES];
    const type = typeOf(header);
    let size = viewOf(header).getUint32(0);
    const headerBytes = size === LONG_SIZE ? 2 * HEADER_BYTES : HEADER_BYTES;
    if (size === LONG_SIZE) {
      const view = viewOf(yield [offset + HEADER_BYTES, 8]);
      size = view.getUint32(0) * 2 ** 32 + view.getUint32(4);
    } else if (size === TO_END_OF_FILE) {
      size = Infinity;
    }
    const body = [offset + headerBytes, size - headerBytes];
    if (type === 'moov') {
      ({tracks, samples} = readIndex(readMovie, yield body));
      if (held) {
        passHeld(output, samples.splice(0), held);
        held = null;
      }
    } else if (!tracks && type === 'mdat') {
      if (size > MAX_HELD_BYTES) {
        throw indexComesTooLate();
      }
      held = {offset: body[0], bytes: yield [...body, MAX_HELD_BYTES]};
    } else if (type === 'moof') {
      samples = readIndex(readFragment, yield body, offset, tracks);
    } else if (type === 'mdat') {
      for (const sample of inFileOrder(samples.splice(0))) {
        passSample(output, sample, yield [sample.offset, sample.size]);
      }
    }
    offset += size;
  }
}

/** Gives a function to call with each read. It calls `output.video(frame)` and `output.audio(track, frame)`. */
export const createMp4Reader = output => {
  const queue = new ByteQueue();
  const file = readFile(output);
  let position = 0;
  let [offset, length] = file.next().value;

  return bytes => {
    queue.push(bytes);
    for (;;) {
      const skipped = Math.min(offset - position, queue.length);
      queue.skip(skipped);
      position += skipped;
      if (position < offset || queue.length < length) {
        return;
      }
      position += length;
      let limit;
      [offset, length, limit = MAX_FRAME_BYTES] = file.next(
        queue.take(length),
      ).value;
      if (!(offset >= position && length >= 0 && length <= limit)) {
        throw malformed('MP4 index');
      }
    }
  };
};
