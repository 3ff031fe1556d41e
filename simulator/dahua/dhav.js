// Dahua's DHAV container: each frame between a 24-byte header and an 8-byte tail.
import {toAnnexB} from '../core/clips.js';
import {framedAudio} from '../core/download.js';
import {packDate} from '../core/localClock.js';

const [AUDIO, INFO, DELTA, KEY] = [0xf0, 0xf1, 0xfc, 0xfd];
const HEADER_BYTES = 24;
const TAIL_BYTES = 8;
const CODECS = {h264: 0x08, h265: 0x0c, pcmu: 0x0a, pcma: 0x0e, aac: 0x1a};
const RATE_INDEXES = {8000: 2, 16000: 4};

const videoExtensions = ({codec, width, height, fps}) => {
  const size = Buffer.from([0x82, 0, 0, 0, 0, 0, 0, 0]);
  size.writeUInt16LE(width, 4);
  size.writeUInt16LE(height, 6);
  return [...size, 0x81, 0, CODECS[codec], fps];
};

export const createDhav = (recorder, channel) => {
  const tone = recorder.audio();
  const counts = {video: 0, audio: 0};

  const wrap = (type, {kind, timeMs}, extensions, payload) => {
    const length =
      HEADER_BYTES + extensions.length + payload.length + TAIL_BYTES;
    const header = Buffer.alloc(HEADER_BYTES);
    header.write('DHAV');
    header[4] = type;
    header[6] = channel - 1;
    header.writeUInt32LE(counts[kind], 8);
    header.writeUInt32LE(length, 12);
    header.writeUInt32LE(packDate(recorder.localClock.parts(timeMs)), 16);
    // Milliseconds that wrap, and whose zero has nothing to do with the date's.
    header.writeUInt16LE(Math.round(timeMs) % 0x10000, 20);
    header[22] = extensions.length;
    header[23] = header.reduce((sum, byte) => sum + byte);
    const tail = Buffer.alloc(TAIL_BYTES, 'dhav');
    tail.writeUInt32LE(length, 4);
    return Buffer.concat([header, Buffer.from(extensions), payload, tail]);
  };

  return {
    pack(frame) {
      counts[frame.kind]++;
      if (frame.kind === 'audio') {
        const format = [
          0x83,
          1,
          CODECS[tone.codec],
          RATE_INDEXES[tone.sampleRate],
        ];
        return wrap(AUDIO, frame, format, framedAudio(frame, tone));
      }
      const picture = toAnnexB(frame.nals);
      return frame.key
        ? Buffer.concat([
            wrap(KEY, frame, videoExtensions(frame), picture),
            wrap(INFO, frame, [], Buffer.alloc(8)),
          ])
        : wrap(DELTA, frame, [], picture);
    },
  };
};
