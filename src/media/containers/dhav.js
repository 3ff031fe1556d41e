// DHAV, the container in which Dahua devices send downloads.
import {ByteQueue} from '../../net/ByteQueue.js';
import {toBytes, viewOf} from '../../net/bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {createVideoFramer, splitAnnexB} from '../../net/videoFrames.js';
import {passAudio} from './audioPackets.js';
import {readPackedTime} from './packedTime.js';
import {skipToMark} from './resync.js';
import {createStampClock} from './stampClock.js';
import {unknownCodec} from './unknownCodec.js';

const MARK = toBytes('DHAV');
const HEADER_BYTES = 24;
const TRAILER_BYTES = 8;
const VIDEO_TYPES = [0xfd, 0xfc];
const AUDIO_TYPE = 0xf0;
const VIDEO_CODECS = {0x02: 'h264', 0x04: 'h264', 0x08: 'h264', 0x0c: 'h265'};
const AUDIO_CODECS = {
  0x07: 'pcm8signed',
  0x0a: 'pcmu',
  0x0c: 'pcm16le',
  0x0e: 'pcma',
  0x10: 'pcm16le',
  0x16: 'pcmu',
  0x1a: 'aac',
};
const SAMPLE_RATES = [
  8000, 4000, 8000, 11025, 16000, 20000, 22050, 32000, 44100, 48000,
];
const VIDEO_FIELD = 0x81;
const AUDIO_FIELD = 0x83;
const LONG_AUDIO_FIELD = 0x8c;
// A field does not state its length: these have eight bytes, and the rest four.
const LONG_FIELDS = [
  0x82, 0x88, 0x8c, 0x91, 0x92, 0x93, 0x95, 0x9a, 0x9b, 0xb3,
];

/** The codecs named in the fields between a frame's header and its payload. */
const readFormats = fields => {
  const formats = {};
  for (
    let at = 0;
    at < fields.length;
    at += LONG_FIELDS.includes(fields[at]) ? 8 : 4
  ) {
    if (fields[at] === VIDEO_FIELD) {
      formats.video = fields[at + 2];
    } else if (fields[at] === AUDIO_FIELD || fields[at] === LONG_AUDIO_FIELD) {
      const codecAt = at + (fields[at] === AUDIO_FIELD ? 2 : 3);
      formats.audio = {
        codec: AUDIO_CODECS[fields[codecAt]],
        sampleRate: SAMPLE_RATES[fields[codecAt + 1]],
      };
    }
  }
  return formats;
};

/** Video frames also have `localTime`, the recorder's clock in whole seconds. */
export const createDhavReader = frames => {
  const queue = new ByteQueue();
  const clock = createStampClock(2 ** 16);
  const formats = {};
  // One download can hold files from before and after a change of codec.
  const framers = {};

  const readVideo = (payload, stampMs, localTime) => {
    const codec = VIDEO_CODECS[formats.video];
    if (!codec) {
      throw unknownCodec();
    }
    const framer = (framers[codec] ??= createVideoFramer(codec));
    const frame = framer.frame(splitAnnexB(payload), clock.video(stampMs));
    if (frame) {
      frames.video({...frame, localTime});
    }
  };

  const readFrame = bytes => {
    const header = viewOf(bytes);
    const payloadAt = HEADER_BYTES + bytes[22];
    const payload = bytes.subarray(payloadAt, bytes.length - TRAILER_BYTES);
    const stampMs = header.getUint16(20, true);
    Object.assign(
      formats,
      readFormats(bytes.subarray(HEADER_BYTES, payloadAt)),
    );
    if (VIDEO_TYPES.includes(bytes[4]) && 'video' in formats) {
      readVideo(payload, stampMs, readPackedTime(header.getUint32(16, true)));
    } else if (bytes[4] === AUDIO_TYPE && formats.audio) {
      passAudio(frames, formats.audio, payload, clock.audio(stampMs));
    }
  };

  const push = bytes => {
    queue.push(bytes);
    while (skipToMark(queue, MARK) && queue.length >= HEADER_BYTES) {
      const length = viewOf(queue.peek(HEADER_BYTES)).getUint32(12, true);
      if (length > MAX_FRAME_BYTES) {
        throw frameTooLarge();
      }
      if (length < HEADER_BYTES + TRAILER_BYTES) {
        queue.skip(MARK.length);
      } else if (queue.length >= length) {
        readFrame(queue.take(length));
      } else {
        return;
      }
    }
  };

  return {push};
};
