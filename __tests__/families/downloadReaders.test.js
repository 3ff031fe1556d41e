// The MPEG-PS and DHAV readers: against ffmpeg, and on split and damaged bytes.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {toAnnexB} from '../../simulator/core/clips.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {createDhavReader} from '../../src/media/containers/dhav.js';
import {createProgramStreamReader} from '../../src/media/containers/programStream.js';
import {createStampClock} from '../../src/media/containers/stampClock.js';
import {readStreamMap} from '../../src/media/containers/streamMap.js';
import {
  skipWithoutClients as skip,
  startForClients,
} from '../support/outsideClients.js';
import {pictureChecksums} from '../support/testMedia.js';

const SEEDED = {seed: 20260301, numRuns: 60};
const CONTAINERS = {
  hikvision: {
    createReader: createProgramStreamReader,
    request: [
      '/ISAPI/ContentMgmt/download',
      '--data',
      '<downloadRequest><playbackURI>rtsp://127.0.0.1/Streaming/tracks/101/?starttime=20260301T003006Z&amp;endtime=20260301T003010Z</playbackURI></downloadRequest>',
    ],
  },
  dahua: {
    createReader: createDhavReader,
    request: [
      '/cgi-bin/loadfile.cgi?action=startLoad&channel=1&startTime=2026-03-01%2000:30:06&endTime=2026-03-01%2000:30:10&subtype=0',
    ],
  },
};

const readAll = (createReader, parts) => {
  const read = {pictures: [], sounds: []};
  const reader = createReader({
    video: frame => read.pictures.push(frame),
    audio: (track, frame) => read.sounds.push({track, ...frame}),
  });
  parts.forEach(reader.push);
  reader.flush?.();
  return read;
};

for (const [type, {createReader, request}] of Object.entries(CONTAINERS)) {
  const download = async (t, quirks) =>
    (await (await startForClients(t, type, {quirks})).curl(...request)).bytes;
  const placeIn = bytes => fc.nat(bytes.length - 1);

  describe(`${type} downloads`, {skip}, () => {
    for (const [h265, audioCodec] of [
      [undefined, 'pcma'],
      ['main', 'aac'],
    ]) {
      test(`${h265 ? 'H.265' : 'H.264'} with ${audioCodec} gives the pictures that ffmpeg finds`, async t => {
        const bytes = await download(t, {h265, audioCodec});
        const {pictures, sounds} = readAll(createReader, [bytes]);
        assert.deepEqual(
          pictures.map(({timeMs}) => Math.round(timeMs)),
          Array.from({length: 100}, (_, index) => index * 40),
        );
        assert.deepEqual(
          pictureChecksums(toAnnexB(pictures.flatMap(({nals}) => nals))),
          pictureChecksums(bytes),
        );
        assert.equal(sounds[0].track.codec, audioCodec);
        assert.ok(Math.abs(sounds.at(-1).timeMs - 4000) < 100);
      });
    }

    test('where reads are split changes nothing', async t => {
      const bytes = await download(t);
      const whole = readAll(createReader, [bytes]);
      fc.assert(
        fc.property(
          fc.array(placeIn(bytes), {maxLength: 300, size: 'max'}),
          places => {
            const cuts = [0, ...places.sort((a, b) => a - b)];
            const parts = cuts.map((at, index) =>
              bytes.subarray(at, cuts[index + 1]),
            );
            assert.deepEqual(readAll(createReader, parts), whole);
          },
        ),
        SEEDED,
      );
    });

    test('a stream that opens anywhere reaches its last key frame', async t => {
      const bytes = await download(t);
      const lastKey = ({pictures}) => pictures.findLast(({key}) => key).nals;
      const expected = lastKey(readAll(createReader, [bytes]));
      fc.assert(
        fc.property(fc.nat(bytes.length >> 2), start => {
          assert.deepEqual(
            lastKey(readAll(createReader, [bytes.subarray(start)])),
            expected,
          );
        }),
        SEEDED,
      );
    });

    test('damaged bytes give frames or a named failure', async t => {
      const bytes = (await download(t)).subarray(0, 30000);
      const damage = fc.tuple(
        fc.oneof(fc.nat(200), placeIn(bytes)),
        fc.nat(255),
      );
      fc.assert(
        fc.property(fc.array(damage, {maxLength: 40, size: 'max'}), changes => {
          const damaged = Uint8Array.from(bytes);
          changes.forEach(([at, value]) => (damaged[at] = value));
          try {
            const {pictures, sounds} = readAll(createReader, [damaged]);
            return [...pictures, ...sounds].every(({timeMs}) =>
              Number.isFinite(timeMs),
            );
          } catch (error) {
            return error instanceof RecorderError;
          }
        }),
        {...SEEDED, numRuns: 500},
      );
    });
  });
}

test('one picture in 16 seconds keeps its spacing', () => {
  const times = [0, 16000, 32000, 48000, 64000, 80000];
  const clock = createStampClock(2 ** 16);
  assert.deepEqual(
    times.map(ms => clock.video(ms % 2 ** 16)),
    times,
  );
});

test('a stream map gives the time, and G.726 or PCM with its rate', () => {
  const time = '400e484b0100134ed23d632700ffffff';
  const mapWith = (type, rates) =>
    readStreamMap(
      Buffer.from(
        `000001bc002ae0ff0010${time}0010${type}c0000c430a0140fe${rates}ff00000000`,
        'hex',
      ),
    );
  assert.deepEqual(mapWith('90', '007d0303e803').localTime, {
    year: 2019,
    month: 4,
    day: 29,
    hour: 20,
    minute: 35,
    second: 53,
    millisecond: 100,
  });
  assert.deepEqual(
    [
      ['96', '007d0300fa03'],
      ['9c', '00fa030fa003'],
      ['92', '00fa0300fa03'],
    ].map(([type, rates]) => mapWith(type, rates).formats.get(0xc0)),
    [
      {codec: 'g726le', sampleRate: 8000, bitsPerCode: 2},
      {codec: 'pcm16le', sampleRate: 16000},
      {codec: undefined, sampleRate: 16000},
    ],
  );
});

test('DHAV carries PCM', () => {
  const frame = Buffer.alloc(40);
  frame.write('DHAV\xf0', 'latin1');
  frame.writeUInt32LE(frame.length, 12);
  frame.set([4, 0, 0x83, 1, 0x10, 4, 1, 2, 3, 4], 22);
  const [{track, data}] = readAll(createDhavReader, [frame]).sounds;
  assert.deepEqual(
    [track.codec, track.sampleRate, [...data]],
    ['pcm16le', 16000, [1, 2, 3, 4]],
  );
});

test('time runs on where stamps wrap, and where they jump at a join', () => {
  const clock = createStampClock(2 ** 16);
  assert.deepEqual(
    [65456, 65496, 0, 40, 30000, 30040].map(clock.video),
    [0, 40, 80, 120, 160, 200],
  );
  assert.equal(clock.audio(30060), 220);
});
