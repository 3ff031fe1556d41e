// Chooses a download's reader by its first bytes. Neither the address, the file's
// name nor its label says what a recorder really sends.
import {RecorderError} from '../../core/RecorderError.js';
import {ByteQueue} from '../../net/ByteQueue.js';
import {toText} from '../../net/bytes.js';
import {createDhavReader} from './dhav.js';
import {createFlvReader} from './flv.js';
import {createMp4Reader} from './mp4.js';
import {createProgramStreamReader} from './programStream.js';

const MARK_BYTES = 8;
const OPENING_BYTES = 4096;
const LONGEST_LEAD_IN_BYTES = 1024 * 1024;

// Files, whose mark is at their start.
const FILES = [
  {
    name: 'flv',
    matches: opening => opening.startsWith('FLV'),
    createReader: frames => ({push: createFlvReader(frames)}),
  },
  {
    name: 'mp4',
    matches: opening => /^\0[^]{3}(ftyp|moov|mdat|free)/.test(opening),
    createReader: frames => ({push: createMp4Reader(frames)}),
  },
];
// Streams, which may follow a maker's own header or open in the middle of a packet.
const STREAMS = [
  {name: 'dhav', mark: 'DHAV', createReader: createDhavReader},
  {
    name: 'programStream',
    mark: '\x00\x00\x01\xba',
    createReader: createProgramStreamReader,
  },
];

export const unknownContainer = opening =>
  new RecorderError('badReply', 'The download is not a recording.', {
    got: `bytes that start ${toText(opening.subarray(0, MARK_BYTES), 'hex')}`,
  });

const firstStreamIn = text =>
  STREAMS.map(stream => ({...stream, at: text.indexOf(stream.mark)}))
    .filter(({at}) => at >= 0)
    .sort((a, b) => a.at - b.at)[0];

/**
 * Calls `frames.video(frame)` and `frames.audio(track, frame)`. Until `name()` is
 * known, `opening()` holds the first bytes, which may be a refusal.
 */
export const createContainerReader = frames => {
  const opening = new ByteQueue();
  const unread = new ByteQueue();
  let skippedBytes = 0;
  let container = null;
  let reader = null;

  const recognise = () => {
    const head = toText(opening.peek(MARK_BYTES), 'latin1');
    const file = FILES.find(({matches}) => matches(head));
    while (!file && unread.length >= MARK_BYTES) {
      const window = unread.peek(OPENING_BYTES);
      const stream = firstStreamIn(toText(window, 'latin1'));
      // A mark may lie across the window's end.
      const count = stream?.at ?? window.length - MARK_BYTES / 2;
      unread.skip(count);
      skippedBytes += count;
      if (skippedBytes > LONGEST_LEAD_IN_BYTES) {
        throw unknownContainer(opening.peek(MARK_BYTES));
      }
      if (stream) {
        return stream;
      }
    }
    return file;
  };

  return {
    push(bytes) {
      if (reader) {
        reader.push(bytes);
        return;
      }
      opening.push(bytes.subarray(0, OPENING_BYTES - opening.length));
      unread.push(bytes);
      container = recognise();
      reader = container?.createReader(frames);
      reader?.push(unread.take(unread.length));
    },
    /** For a download that is whole: passes on a last picture that nothing follows. */
    flush: () => reader?.flush?.(),
    name: () => container?.name ?? null,
    opening: () => opening.peek(OPENING_BYTES),
  };
};
