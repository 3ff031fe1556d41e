// The frames inside Baichuan's video messages, which they cross freely.
import {frameTooLarge, MAX_FRAME_BYTES} from '../../../core/limits.js';
import {passAudio} from '../../../media/containers/audioPackets.js';
import {createStampClock} from '../../../media/containers/stampClock.js';
import {AAC_FRAME_SAMPLES} from '../../../net/aac.js';
import {ByteQueue} from '../../../net/ByteQueue.js';
import {toText, viewOf} from '../../../net/bytes.js';
import {createVideoFramer, splitAnnexB} from '../../../net/videoFrames.js';
import {decodeAdpcm} from './adpcm.js';

const MARK = /100[12] \0\0\0|\d[01]dcH26[45]|0[15]wb/;
const MARK_BYTES = 8;
const SEARCH_BYTES = 4096;
const INFO_BYTES = 32;
const VIDEO_HEADER_BYTES = 24;
const AUDIO_HEADER_BYTES = 8;
const USUAL_SOUND_BYTES = 1024;
const ADPCM_HEADER_BYTES = 4;
const STAMP_WRAP_MS = 2 ** 32 / 1000;
const LATEST_SOUND_MS = 500;

const padded = count => Math.ceil(count / 8) * 8;

const audioLength = header =>
  AUDIO_HEADER_BYTES + padded(header.getUint16(4, true));

/** Whether a reply is one encrypted frame of sound, which costs as much to decrypt as a picture. */
export const isEncryptedSound = ({size, decryptedStart}) => {
  if (size <= AUDIO_HEADER_BYTES || size > USUAL_SOUND_BYTES) {
    return false;
  }
  const header = decryptedStart(AUDIO_HEADER_BYTES);
  return (
    /^0[15]wb/.test(toText(header, 'latin1')) &&
    audioLength(viewOf(header)) === size
  );
};

// A hub labels H.265 as H.264, so the parameter sets decide.
const codecOf = nals => {
  if (nals.some(nal => nal[0] === 0x40 && nal[1] === 1)) {
    return 'h265';
  }
  return nals.some(nal => (nal[0] & 0x9f) === 7) ? 'h264' : null;
};

/**
 * Gives a function to call with each payload. It calls `frames.video(frame)`,
 * `frames.audio(track, frame)`, and `frames.heardVideo()` for a picture that comes
 * before any key frame. A key frame may have `statedMs`, its time in whole seconds.
 */
export const createMediaReader = frames => {
  const queue = new ByteQueue();
  const clock = createStampClock(STAMP_WRAP_MS);
  let wantedBytes = MARK_BYTES;
  let codec = null;
  let framer = null;
  let previous = {};

  const readVideo = (bytes, isKey) => {
    const header = viewOf(bytes);
    const size = header.getUint32(8, true);
    const extraBytes = header.getUint32(12, true);
    const stampMs = header.getUint32(16, true) / 1000;
    // Cameras send a picture twice now and then.
    if (previous.stampMs === stampMs && previous.size === size) {
      return;
    }
    previous = {stampMs, size};
    const start = VIDEO_HEADER_BYTES + extraBytes;
    const nals = splitAnnexB(bytes.subarray(start, start + size));
    const found = isKey && codecOf(nals);
    if (found && found !== codec) {
      codec = found;
      framer = createVideoFramer(codec);
    }
    const frame = framer?.frame(nals, clock.video(stampMs));
    if (!frame) {
      frames.heardVideo();
      return;
    }
    if (isKey && extraBytes >= 4) {
      frame.statedMs = header.getUint32(VIDEO_HEADER_BYTES, true) * 1000;
    }
    frames.video(frame);
  };

  // Sound has no time of its own: it runs on from the last, and stays near the picture.
  let soundMs = -Infinity;
  const timedSound = {
    audio: (track, frame) => {
      const samples =
        track.codec === 'aac' ? AAC_FRAME_SAMPLES : frame.data.length / 2;
      soundMs = frame.timeMs + (samples * 1000) / track.sampleRate;
      frames.audio(track, frame);
    },
  };

  const readAudio = (bytes, isAac) => {
    const size = viewOf(bytes).getUint16(4, true);
    const data = bytes.subarray(AUDIO_HEADER_BYTES, AUDIO_HEADER_BYTES + size);
    const pictureMs = clock.audio(previous.stampMs);
    const timeMs = soundMs < pictureMs - LATEST_SOUND_MS ? pictureMs : soundMs;
    if (isAac) {
      passAudio(timedSound, {codec: 'aac'}, data, timeMs);
    } else {
      const samples = decodeAdpcm(data.subarray(ADPCM_HEADER_BYTES));
      passAudio(timedSound, {codec: 'pcm16le'}, samples, timeMs);
    }
  };

  const lengthOf = mark => {
    const header = viewOf(queue.peek(VIDEO_HEADER_BYTES));
    if (mark[2] === 'w') {
      return audioLength(header);
    }
    if (mark[2] !== 'd') {
      return INFO_BYTES;
    }
    return queue.length < VIDEO_HEADER_BYTES
      ? VIDEO_HEADER_BYTES
      : VIDEO_HEADER_BYTES +
          header.getUint32(12, true) +
          padded(header.getUint32(8, true));
  };

  const skipToMark = () => {
    const text = toText(queue.peek(SEARCH_BYTES), 'latin1');
    const at = text.search(MARK);
    queue.skip(at < 0 ? text.length - MARK_BYTES + 1 : at);
  };

  /** Gives the bytes that the next step needs. */
  const readNext = () => {
    const mark = String.fromCharCode.apply(null, queue.peek(MARK_BYTES));
    if (mark.search(MARK) !== 0) {
      skipToMark();
      return MARK_BYTES;
    }
    const length = lengthOf(mark);
    if (length > MAX_FRAME_BYTES) {
      throw frameTooLarge();
    }
    if (queue.length < length) {
      return length;
    }
    const bytes = queue.take(length);
    if (mark[2] === 'd') {
      readVideo(bytes, mark[1] === '0');
    } else if (mark[2] === 'w') {
      readAudio(bytes, mark[1] === '5');
    }
    return MARK_BYTES;
  };

  return bytes => {
    queue.push(bytes);
    while (queue.length >= wantedBytes) {
      wantedBytes = readNext();
    }
  };
};
