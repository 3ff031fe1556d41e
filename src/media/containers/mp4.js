// Reads a camera's MP4 file while it downloads, which needs its index to come first.
import {ByteQueue} from '../../net/ByteQueue.js';
import {viewOf} from '../../net/bytes.js';
import {MAX_FRAME_BYTES} from '../../core/limits.js';
import {RecorderError} from '../../core/RecorderError.js';
import {readFragment, readMovie, typeOf} from './mp4Index.js';
import {malformed} from './samples.js';

const HEADER_BYTES = 8;
const TO_END_OF_FILE = 0;
const LONG_SIZE = 1;

// A box that is missing or cut short shows as a read past the end of something.
const readIndex = (read, ...args) => {
  try {
    return read(...args);
  } catch (error) {
    throw error instanceof RecorderError ? error : malformed('MP4 index');
  }
};

/** Yields the `[offset, length]` it wants next, always further on, and is given those bytes. */
function* readFile(output) {
  let tracks = null;
  let samples = [];
  for (let offset = 0; ;) {
    const header = yield [offset, HEADER_BYTES];
    const type = typeOf(header);
    let size = viewOf(header).getUint32(0);
    if (size === LONG_SIZE) {
      const view = viewOf(yield [offset + HEADER_BYTES, 8]);
      size = view.getUint32(0) * 2 ** 32 + view.getUint32(4);
    } else if (size === TO_END_OF_FILE) {
      size = Infinity;
    }
    const body = [offset + HEADER_BYTES, size - HEADER_BYTES];
    if (type === 'moov') {
      ({tracks, samples} = readIndex(readMovie, yield body));
    } else if (!tracks && (type === 'moof' || type === 'mdat')) {
      throw new RecorderError(
        'unsupported',
        'The recording has its index at the end.',
      );
    } else if (type === 'moof') {
      samples = readIndex(readFragment, yield body, offset, tracks);
    } else if (type === 'mdat') {
      samples.sort((a, b) => a.offset - b.offset);
      for (const {track, timeMs, ...sample} of samples.splice(0)) {
        const data = yield [sample.offset, sample.size];
        const frame = track.toFrame?.(data, timeMs);
        if (frame) {
          output.video(frame);
        } else if (track.audio) {
          output.audio(track.audio, {kind: 'audio', data, timeMs});
        }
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
      [offset, length] = file.next(queue.take(length)).value;
      if (!(offset >= position && length >= 0 && length <= MAX_FRAME_BYTES)) {
        throw malformed('MP4 index');
      }
    }
  };
};
