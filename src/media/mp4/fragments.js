// Writes one sample as a `moof` and `mdat` pair. Every frame of every tile comes
// through here, so it fills in a ready-made header and copies the data once.
import {concatBytes} from '../../net/bytes.js';
import {box, fullBox, u32, zeros} from './boxes.js';
import {AUDIO_TRACK, VIDEO_TRACK} from './initSegment.js';

const VERSION_1 = 0x01000000;
const BASE_IS_MOOF = 0x020000;
// Data offset, then the sample's duration, size, flags and composition offset.
const RUN_FIELDS = 0x000f01;
const SYNC_SAMPLE = 0x02000000;
const DEPENDENT_SAMPLE = 0x01010000;

const SEQUENCE_AT = 20;
const DECODE_TIME_AT = 60;
const SAMPLE_AT = 88;
const SAMPLE_BYTES = 16;
const BOX_HEAD_BYTES = 8;
const NAL_LENGTH_BYTES = 4;
const HEADER_BYTES = SAMPLE_AT + SAMPLE_BYTES + BOX_HEAD_BYTES;

const blankHeader = trackId =>
  concatBytes([
    box(
      'moof',
      fullBox('mfhd', 0, zeros(4)),
      box(
        'traf',
        fullBox('tfhd', BASE_IS_MOOF, u32(trackId)),
        fullBox('tfdt', VERSION_1, zeros(8)),
        fullBox(
          'trun',
          VERSION_1 | RUN_FIELDS,
          u32(1, HEADER_BYTES),
          zeros(SAMPLE_BYTES),
        ),
      ),
    ),
    box('mdat'),
  ]);

const VIDEO_HEADER = blankHeader(VIDEO_TRACK);
const AUDIO_HEADER = blankHeader(AUDIO_TRACK);

const put32 = (bytes, at, value) => {
  bytes[at] = value >> 24;
  bytes[at + 1] = value >> 16;
  bytes[at + 2] = value >> 8;
  bytes[at + 3] = value;
};

const startFragment = (header, dataBytes, sequence, decodeTime, duration) => {
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  bytes.set(header);
  put32(bytes, SEQUENCE_AT, sequence);
  if (decodeTime > 0xffffffff) {
    put32(bytes, DECODE_TIME_AT, decodeTime / 2 ** 32);
  }
  put32(bytes, DECODE_TIME_AT + 4, decodeTime);
  put32(bytes, SAMPLE_AT, duration);
  put32(bytes, SAMPLE_AT + 4, dataBytes);
  put32(bytes, HEADER_BYTES - BOX_HEAD_BYTES, BOX_HEAD_BYTES + dataBytes);
  return bytes;
};

/** `timing` is `{decodeTime, showTime, duration}` in the track's ticks. */
export const videoFragment = (sequence, timing, isKey, nals) => {
  const {decodeTime, showTime, duration} = timing;
  let dataBytes = 0;
  for (let index = 0; index < nals.length; index++) {
    dataBytes += NAL_LENGTH_BYTES + nals[index].length;
  }
  const bytes = startFragment(
    VIDEO_HEADER,
    dataBytes,
    sequence,
    decodeTime,
    duration,
  );
  put32(bytes, SAMPLE_AT + 8, isKey ? SYNC_SAMPLE : DEPENDENT_SAMPLE);
  put32(bytes, SAMPLE_AT + 12, showTime - decodeTime);
  let at = HEADER_BYTES;
  for (let index = 0; index < nals.length; index++) {
    const nal = nals[index];
    put32(bytes, at, nal.length);
    bytes.set(nal, at + NAL_LENGTH_BYTES);
    at += NAL_LENGTH_BYTES + nal.length;
  }
  return bytes;
};

export const audioFragment = (sequence, decodeTime, duration, data) => {
  const bytes = startFragment(
    AUDIO_HEADER,
    data.length,
    sequence,
    decodeTime,
    duration,
  );
  put32(bytes, SAMPLE_AT + 8, SYNC_SAMPLE);
  bytes.set(data, HEADER_BYTES);
  return bytes;
};
