// A camera's recording as an MP4 file: H.264 alone, a fragment for each picture.
import {avcRecordOf} from './flv.js';

const words = (...values) => {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
};

const box = (type, ...parts) => {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  return Buffer.concat([words(body.length + 8), Buffer.from(type), body]);
};

const zeros = count => Buffer.alloc(count);
const UNIT_MATRIX = words(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const [TRACK_ID, TICKS_A_SECOND] = [1, 1000];
const [BASE_IS_MOOF, HAS_OFFSET_DURATION_AND_SIZE] = [0x20000, 0x301];

const movie = ({width, height}, avcRecord) => {
  const entry = box(
    'avc1',
    words(0, 1),
    zeros(16),
    words((width << 16) | height),
    zeros(50),
    box('avcC', avcRecord),
  );
  const tables = box(
    'stbl',
    box('stsd', words(0, 1), entry),
    ...['stts', 'stsc', 'stco'].map(type => box(type, zeros(8))),
    box('stsz', zeros(12)),
  );
  const medium = box(
    'mdia',
    box('mdhd', words(0, 0, 0, TICKS_A_SECOND, 0, 0)),
    box('hdlr', zeros(8), 'vide', zeros(13)),
    box('minf', tables),
  );
  return box(
    'moov',
    box(
      'mvhd',
      words(0, 0, 0, TICKS_A_SECOND),
      zeros(20),
      UNIT_MATRIX,
      zeros(28),
    ),
    box(
      'trak',
      box('tkhd', words(3, 0, 0, TRACK_ID), zeros(24), UNIT_MATRIX, zeros(8)),
      medium,
    ),
    box('mvex', box('trex', words(0, TRACK_ID, 1, 0, 0, 0))),
  );
};

const fragment = ({nals, fps}, sequence) => {
  const sample = Buffer.concat(nals.flatMap(nal => [words(nal.length), nal]));
  const header = offset =>
    box(
      'moof',
      box('mfhd', words(0, sequence)),
      box(
        'traf',
        box('tfhd', words(BASE_IS_MOOF, TRACK_ID)),
        box(
          'trun',
          words(
            HAS_OFFSET_DURATION_AND_SIZE,
            1,
            offset,
            Math.round(TICKS_A_SECOND / fps),
            sample.length,
          ),
        ),
      ),
    );
  return Buffer.concat([header(header(0).length + 8), box('mdat', sample)]);
};

/** Starts the reply, under the label that the devices misspell, and gives `write(frame)`. */
export const startMp4 = response => {
  let sequence = 0;
  response.writeHead(200, {'Content-Type': 'apolication/octet-stream'});
  response.write(box('ftyp', 'iso5', zeros(4)));
  return frame => {
    if (frame.kind === 'video') {
      if (sequence === 0) {
        response.write(movie(frame, avcRecordOf(frame.nals)));
      }
      response.write(fragment(frame, ++sequence));
    }
  };
};
