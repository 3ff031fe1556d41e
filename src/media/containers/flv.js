// An FLV demuxer. The header's flags are ignored, as Reolink leaves them empty.
import {aacTrack} from '../../net/aac.js';
import {ByteQueue} from '../../net/ByteQueue.js';
import {toText, viewOf} from '../../net/bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {unknownCodec} from './unknownCodec.js';
import {createSampleFramer, malformed} from './samples.js';

const FILE_HEADER_BYTES = 9;
// A tag's own 11 bytes, after the 4 that give the size of the tag before.
const TAG_HEADER_BYTES = 15;
const AUDIO_TAG = 8;
const VIDEO_TAG = 9;
// 12 is the number that makers agreed on before FLV had names for codecs.
const VIDEO_CODECS = {7: 'h264', 12: 'h265', avc1: 'h264', hvc1: 'h265'};
const G711_CODECS = {7: 'pcma', 8: 'pcmu'};
const AAC = 10;
const CONFIGURATION = 0;
const SAMPLE = 1;
const SAMPLE_WITHOUT_DELAY = 3;
const SHORTEST_VIDEO_TAG = 8;

const readVideoTag = data => {
  const isEnhanced = data[0] >= 0x80;
  const type = isEnhanced ? data[0] & 15 : data[1];
  const name = isEnhanced
    ? toText(data.subarray(1, 5), 'latin1')
    : data[0] & 15;
  const bodyAt = isEnhanced && type === SAMPLE ? 8 : 5;
  return {
    codec: VIDEO_CODECS[name],
    type,
    // The three bytes before the body, signed.
    delayMs:
      type === SAMPLE ? (viewOf(data).getInt32(bodyAt - 4) << 8) >> 8 : 0,
    body: data.subarray(bodyAt),
  };
};

/** Gives a function to call with each read. It calls `output.video(frame)` and `output.audio(track, frame)`. */
export const createFlvReader = output => {
  const queue = new ByteQueue();
  let toFrame = null;
  let track = null;
  let wanted = FILE_HEADER_BYTES;
  let next;

  const readVideo = (data, timeMs) => {
    const {codec, type, delayMs, body} = readVideoTag(data);
    if (!codec) {
      throw unknownCodec();
    }
    if (type === CONFIGURATION) {
      toFrame = createSampleFramer(codec, body);
    } else if (type === SAMPLE || type === SAMPLE_WITHOUT_DELAY) {
      const frame = toFrame?.(body, timeMs + delayMs);
      if (frame) {
        output.video(frame);
      }
    }
  };

  const readAudio = (data, timeMs) => {
    const format = data[0] >> 4;
    if (G711_CODECS[format]) {
      output.audio(
        {codec: G711_CODECS[format], sampleRate: 8000, channels: 1},
        {kind: 'audio', data: data.subarray(1), timeMs},
      );
    } else if (format === AAC && data[1] === CONFIGURATION) {
      track = aacTrack(data.subarray(2));
    } else if (format === AAC && track) {
      output.audio(track, {kind: 'audio', data: data.subarray(2), timeMs});
    }
  };

  const expect = (count, read) => {
    if (count < 0 || count > MAX_FRAME_BYTES) {
      throw count < 0 ? malformed('FLV header') : frameTooLarge();
    }
    wanted = count;
    next = read;
  };

  const expectTag = () =>
    expect(TAG_HEADER_BYTES, header => {
      const view = viewOf(header);
      const type = header[4] & 31;
      const timeMs = (view.getUint32(8) >>> 8) + header[11] * 2 ** 24;
      expect(view.getUint32(4) & 0xffffff, data => {
        expectTag();
        if (type === VIDEO_TAG && data.length >= SHORTEST_VIDEO_TAG) {
          readVideo(data, timeMs);
        } else if (type === AUDIO_TAG && data.length > 2) {
          readAudio(data, timeMs);
        }
      });
    });

  next = header =>
    expect(viewOf(header).getUint32(5) - FILE_HEADER_BYTES, expectTag);

  return bytes => {
    queue.push(bytes);
    while (queue.length >= wanted) {
      next(queue.take(wanted));
    }
  };
};
