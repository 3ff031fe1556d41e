// Xiongmai's own media frames, cut from the joined payloads of media packets.
import {ByteQueue} from '../../net/ByteQueue.js';
import {viewOf} from '../../net/bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {readPackedTime} from '../../media/containers/packedTime.js';
import {skipToMark} from '../../media/containers/resync.js';

const KEY = 0xfc;
const PICTURE = 0xfe;
const KINDS = {
  [KEY]: {kind: 'key', headerBytes: 16},
  0xfd: {kind: 'delta', headerBytes: 8},
  0xfa: {kind: 'audio', headerBytes: 8, shortLength: true},
  0xf9: {kind: 'info', headerBytes: 8, shortLength: true},
  [PICTURE]: {kind: 'jpeg', headerBytes: 16},
};
const START_CODE = [0, 0, 1];
const MARK_BYTES = 4;
const VIDEO_CODECS = {2: 'h264', 3: 'h265'};
const AUDIO_CODECS = {0x0e: 'pcma', 0x0a: 'pcmu'};
const SAMPLE_RATES = [
  4000, 8000, 11025, 16000, 20000, 22050, 32000, 44100, 48000,
];

const markAt = bytes =>
  START_CODE.every((byte, at) => bytes[at] === byte) ? bytes[3] : undefined;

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
    header.sampleRate = SAMPLE_RATES[bytes[5] - 1] ?? 8000;
  } else if (
    kind === 'key' ||
    (kind === 'jpeg' && VIDEO_CODECS[bytes[4] & 15])
  ) {
    // Some cameras send their key frames under the mark of a JPEG.
    header.kind = 'key';
    header.codec = VIDEO_CODECS[bytes[4] & 15] ?? null;
    header.fps = bytes[5] & 31;
    header.width = (((bytes[4] >> 4) & 3) * 256 + bytes[6]) * 8;
    header.height = ((bytes[4] >> 6) * 256 + bytes[7]) * 8;
    header.stamp = readPackedTime(view.getUint32(8, true));
  }
  return header;
};

/** Drops bytes until the queue starts with a frame's mark, and gives that kind of frame if one has come. */
const skipToFrame = queue => {
  while (skipToMark(queue, START_CODE) && queue.length >= MARK_BYTES) {
    const kind = KINDS[markAt(queue.peek(MARK_BYTES))];
    if (kind) {
      return kind;
    }
    queue.skip(START_CODE.length);
  }
  return null;
};

/**
 * Gives a function to call with each media payload. `onFrame` gets a header
 * with its `data`, and `{kind: 'gap'}` where bytes had to be thrown away.
 */
export const createFrameReader = onFrame => {
  const queue = new ByteQueue();
  let header = null;

  const takeHeader = () => {
    const queuedBytes = queue.length;
    const kind = skipToFrame(queue);
    if (queue.length < queuedBytes) {
      onFrame({kind: 'gap'});
    }
    if (!kind || queue.length < kind.headerBytes) {
      return null;
    }
    const taken = readFrameHeader(queue.take(kind.headerBytes));
    if (taken.length > MAX_FRAME_BYTES) {
      throw frameTooLarge();
    }
    return taken;
  };

  return payload => {
    // A seek can cut a frame short. No NAL unit starts with these marks.
    const startsAnew = [KEY, PICTURE].includes(markAt(payload));
    if (header && header.kind !== 'audio' && startsAnew) {
      queue.skip(queue.length);
      header = null;
      onFrame({kind: 'gap'});
    }
    queue.push(payload);
    header ??= takeHeader();
    while (header && queue.length >= header.length) {
      onFrame({...header, data: queue.take(header.length)});
      header = takeHeader();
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
