// Xiongmai's own media frames, cut from the joined payloads of media packets.
import {ByteQueue} from '../../../net/ByteQueue.js';
import {viewOf} from '../../../net/bytes.js';
import {MAX_FRAME_BYTES} from '../../../net/limits.js';
import {readPackedTime} from '../shared/packedTime.js';

const KEY = 0xfc;
const KINDS = {
  [KEY]: {kind: 'key', headerBytes: 16},
  0xfd: {kind: 'delta', headerBytes: 8},
  0xfa: {kind: 'audio', headerBytes: 8, shortLength: true},
  0xf9: {kind: 'info', headerBytes: 8, shortLength: true},
  0xfe: {kind: 'picture', headerBytes: 16},
};
const MARK_BYTES = 4;
const SEARCH_WINDOW_BYTES = 4096;
const VIDEO_CODECS = {2: 'h264', 3: 'h265'};
const AUDIO_CODECS = {0x0e: 'pcma', 0x0a: 'pcmu'};
const SAMPLE_RATES = {2: 8000, 4: 16000};

const markAt = (bytes, at = 0) =>
  bytes[at] === 0 && bytes[at + 1] === 0 && bytes[at + 2] === 1
    ? bytes[at + 3]
    : undefined;

/** The header that `bytes` start with, or null if they hold no whole one. */
export const readFrameHeader = bytes => {
  const {kind, headerBytes, shortLength} = KINDS[markAt(bytes)] ?? {};
  if (!kind || bytes.length < headerBytes) {
    return null;
  }
  const view = viewOf(bytes);
  const length = shortLength
    ? view.getUint16(6, true)
    : view.getUint32(headerBytes - 4, true);
  const header = {kind, headerBytes, length};
  if (kind === 'audio') {
    header.codec = AUDIO_CODECS[bytes[4]] ?? null;
    header.sampleRate = SAMPLE_RATES[bytes[5]] ?? 8000;
  } else if (kind === 'key') {
    header.codec = VIDEO_CODECS[bytes[4] & 15] ?? null;
    header.fps = bytes[5] & 31;
    header.width = (((bytes[4] >> 4) & 3) * 256 + bytes[6]) * 8;
    header.height = ((bytes[4] >> 6) * 256 + bytes[7]) * 8;
    header.stamp = readPackedTime(view.getUint32(8, true));
  }
  return header;
};

/** How far to skip to the next mark, keeping a tail that could begin one. */
const bytesBeforeMark = bytes => {
  let one = bytes.indexOf(1, 3);
  while (one >= 0 && !KINDS[markAt(bytes, one - 2)]) {
    one = bytes.indexOf(1, one + 1);
  }
  return one < 0 ? bytes.length - (MARK_BYTES - 1) : one - 2;
};

/**
 * Gives a function to call with each media payload. `onFrame` gets a header
 * with its `data`, and `{kind: 'gap'}` where bytes had to be thrown away.
 */
export const createFrameReader = onFrame => {
  const queue = new ByteQueue();
  let header = null;

  const discard = count => {
    queue.skip(count);
    header = null;
    onFrame({kind: 'gap'});
  };

  const readNext = () => {
    if (header) {
      if (queue.length < header.length) {
        return false;
      }
      const frame = {...header, data: queue.take(header.length)};
      header = null;
      onFrame(frame);
      return true;
    }
    if (queue.length < MARK_BYTES) {
      return false;
    }
    const kind = KINDS[markAt(queue.peek(MARK_BYTES))];
    if (kind && queue.length < kind.headerBytes) {
      return false;
    }
    header = kind && readFrameHeader(queue.peek(kind.headerBytes));
    if (header && header.length <= MAX_FRAME_BYTES) {
      queue.skip(header.headerBytes);
    } else {
      discard(bytesBeforeMark(queue.peek(SEARCH_WINDOW_BYTES)));
    }
    return true;
  };

  return payload => {
    // A seek can cut a frame short. No NAL unit starts with this mark.
    if (header && header.kind !== 'audio' && markAt(payload) === KEY) {
      discard(queue.length);
    }
    queue.push(payload);
    let progressed = true;
    while (progressed) {
      progressed = readNext();
    }
  };
};

/** Some recorders send blocks of their own as delta frames, which stop Apple's decoder. */
export const couldBeVideo = (codec, [first, second]) => {
  if (codec === 'h264') {
    return first < 0x80 && (first & 31) >= 1 && (first & 31) <= 15;
  }
  const layerId = ((first & 1) << 5) | (second >> 3);
  return first >> 1 <= 40 && layerId === 0 && (second & 7) > 0;
};
