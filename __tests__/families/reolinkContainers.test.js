// The FLV and MP4 readers, on files that ffmpeg wrote and against what ffmpeg reads in them.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {toAnnexB} from '../../simulator/core/clips.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {createFlvReader} from '../../src/media/containers/flv.js';
import {createContainerReader} from '../../src/media/containers/index.js';
import {createMp4Reader} from '../../src/media/containers/mp4.js';
import {skipWithout} from '../support/needs.js';
import {H264, INDEX_FIRST, encodeFile} from '../support/recordingFiles.js';
import {feedInPieces, pieceSizes} from '../support/splits.js';
import {pictureChecksums, pictureTimes} from '../support/testMedia.js';

const SEEDED = {seed: 1935, numRuns: 30};
const H265 =
  '-c:v libx265 -preset ultrafast -x265-params log-level=none:open-gop=0 -tag:v hvc1';

const demux = (createReader, file, sizes = [file.length]) => {
  const found = {video: [], audio: [], track: null};
  const output = {
    video: frame => found.video.push(frame),
    audio(track, frame) {
      found.track = track;
      found.audio.push(frame);
    },
  };
  feedInPieces(file, sizes, createReader(output));
  return found;
};

const soundOf = file =>
  execFileSync(
    'ffmpeg',
    '-v error -i - -map 0:a -c copy -f data -'.split(' '),
    {input: file},
  );

const flvTag = (timeMs, data) => {
  const header = Buffer.alloc(15);
  header[4] = 9;
  header.writeUIntBE(data.length, 5, 3);
  header.writeUIntBE(timeMs % 2 ** 24, 8, 3);
  header[11] = timeMs / 2 ** 24;
  return Buffer.concat([header, data]);
};
const FLV_HEADER = Buffer.from('464c56010000000009', 'hex');

describe(
  'recording containers',
  {skip: skipWithout('ffmpeg', 'ffprobe')},
  () => {
    for (const [name, createReader, options, audioCodec] of [
      [
        'FLV with B-frames and AAC',
        createFlvReader,
        `${H264} -c:a aac -f flv`,
        'aac',
      ],
      [
        'FLV with G.711',
        createFlvReader,
        `${H264} -c:a pcm_alaw -ar 8000 -f flv`,
        'pcma',
      ],
      [
        'MP4 with its index first',
        createMp4Reader,
        `${H264} ${INDEX_FIRST}`,
        'aac',
      ],
      ['MP4 with its index last', createMp4Reader, `${H264} -f mp4`, 'aac'],
      ['MP4 with H.265', createMp4Reader, `${H265} ${INDEX_FIRST}`, 'aac'],
      [
        'fragmented MP4',
        createMp4Reader,
        `${H264} -movflags frag_keyframe -f mp4`,
        'aac',
      ],
      [
        'fragmented MP4 with relative offsets',
        createMp4Reader,
        `${H264} -movflags frag_keyframe+empty_moov+default_base_moof -f mp4`,
        'aac',
      ],
    ]) {
      test(name, () => {
        const file = encodeFile(options);
        const whole = demux(createReader, file);
        const {video, audio, track} = whole;
        assert.equal(video.filter(({key}) => key).length, 2);
        assert.deepEqual(
          pictureChecksums(toAnnexB(video.flatMap(({nals}) => nals))),
          pictureChecksums(file),
        );
        const times = video.map(({timeMs}) => timeMs - video[0].timeMs);
        assert.deepEqual(
          times.sort((a, b) => a - b).map(Math.round),
          pictureTimes(file).map(Math.round),
        );
        assert.deepEqual(
          [track.codec, track.sampleRate],
          [audioCodec, audioCodec === 'aac' ? 16000 : 8000],
        );
        assert.deepEqual(
          Buffer.concat(audio.map(({data}) => data)),
          soundOf(file),
        );

        fc.assert(
          fc.property(pieceSizes, sizes =>
            assert.deepEqual(demux(createReader, file, sizes), whole),
          ),
          SEEDED,
        );

        const damage = fc.array(fc.tuple(fc.nat(2500), fc.nat(255)), {
          minLength: 1,
        });
        fc.assert(
          fc.property(damage, changes => {
            const damaged = Buffer.from(file);
            changes.forEach(([at, value]) => damaged.writeUInt8(value, at));
            try {
              assert.ok(
                demux(createReader, damaged).video.length <= video.length,
              );
            } catch (error) {
              assert.ok(error instanceof RecorderError, error.stack);
            }
          }),
          {...SEEDED, numRuns: 200},
        );
      });
    }

    test('FLV carries H.265 under codec 12 and in the enhanced form, past 24 bits of time', () => {
      const file = encodeFile(`${H265} -an ${INDEX_FIRST}`);
      const {video} = demux(createMp4Reader, file);
      const record = file.subarray(
        file.indexOf('hvcC') + 4,
        file.indexOf('stts'),
      );
      const sample = ({nals}) =>
        nals.flatMap(nal => [
          Buffer.from(nal.length.toString(16).padStart(8, '0'), 'hex'),
          nal,
        ]);
      const lateMs = 2 ** 24;
      for (const [recordHead, sampleHead] of [
        ['1c00000000', '1c01000000'],
        ['9068766331', '9168766331000000'],
        ['9068766331', '9368766331'],
      ]) {
        const tag = (timeMs, head, parts) =>
          flvTag(timeMs, Buffer.concat([Buffer.from(head, 'hex'), ...parts]));
        const flv = Buffer.concat([
          FLV_HEADER,
          tag(0, recordHead, [record]),
          ...video.map(frame =>
            tag(lateMs + frame.timeMs, sampleHead, sample(frame)),
          ),
        ]);
        assert.deepEqual(
          demux(createFlvReader, flv).video,
          video.map(frame => ({...frame, timeMs: lateMs + frame.timeMs})),
        );
      }
    });

    test('a container is chosen by its bytes, however they are divided', () => {
      for (const [name, options, leadIn = ''] of [
        ['flv', '-an -f flv'],
        ['mp4', INDEX_FIRST],
        ['mp4', '-c:a pcm_alaw -f mov'],
        ['programStream', '-an -f vob', 'IMKH'.padEnd(40, '\0')],
      ]) {
        const file = Buffer.concat([
          Buffer.from(leadIn),
          encodeFile(`${H264} ${options}`),
        ]);
        const chooses = sizes => {
          const reader = createContainerReader({video() {}, audio() {}});
          feedInPieces(file, sizes, reader.push);
          return reader.name() === name;
        };
        fc.assert(fc.property(pieceSizes, chooses), SEEDED);
      }
      assert.throws(
        () => createContainerReader({}).push(Buffer.alloc(2 ** 21, 'x')),
        {code: 'badReply'},
      );
    });

    test('a fragmented MP4 keeps a gap between its fragments', () => {
      const file = encodeFile(
        `${H264} -bf 0 -an -movflags frag_keyframe+empty_moov -video_track_timescale 1000 -f mp4`,
      );
      file.writeBigUInt64BE(60000n, file.lastIndexOf('tfdt') + 8);
      const keys = demux(createMp4Reader, file).video.filter(({key}) => key);
      assert.deepEqual(
        keys.map(({timeMs}) => timeMs),
        [0, 60000],
      );
    });

    test('another codec, and an index after more than 64 MB, are named', () => {
      assert.throws(
        () => demux(createFlvReader, encodeFile('-c:v flv1 -an -f flv')),
        {code: 'unsupportedCodec'},
      );
      assert.throws(
        () => demux(createMp4Reader, encodeFile(`-c:v mpeg4 ${INDEX_FIRST}`)),
        {code: 'unsupportedCodec'},
      );
      assert.throws(
        () => demux(createMp4Reader, Buffer.from('\x04\0\0\x01mdat')),
        {
          code: 'unsupported',
        },
      );
    });
  },
);
