// Saved files, as ffmpeg and mp4box read them.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {openSavedFile} from '../../desktop/savedFile.js';
import {videoClip} from '../../simulator/core/clips.js';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {fileHead} from '../../src/media/file/fileHead.js';
import {createMp4File} from '../../src/media/file/mp4File.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {readMp4} from '../support/mp4Samples.js';
import {skipWithout} from '../support/needs.js';
import {run as writeClip} from './clipOnPhone.js';

const skip = skipWithout('ffmpeg');
const TAKEN_AT = '2026-06-11T12:00:00.000000Z';
const folder = mkdtempSync(join(tmpdir(), 'dvr-file-'));
after(() => rmSync(folder, {recursive: true}));

const run = (program, options, path, ...rest) =>
  execFileSync(program, ['-v', 'error', ...options.split(' '), path, ...rest], {
    maxBuffer: Infinity,
  });

const {parameterSets, pictures} = videoClip({}, 1, 'sub');
const keyFrame = {
  codec: 'h264',
  key: true,
  nals: [...parameterSets, ...pictures[0].slices],
};

const writeFile = async (name, endMs, fill, isWhole = true) => {
  const mp4 = createMp4File(
    await openSavedFile(join(folder, name)),
    assert.ifError,
  );
  fill(mp4);
  const {durationMs} = await mp4.end(endMs);
  return mp4.finish({durationMs, createdAt: Date.parse(TAKEN_AT), isWhole});
};

test(
  'B-frames decode as in their source, from an index that comes first',
  {skip},
  async () => {
    const original = join(folder, 'original.mp4');
    run(
      'ffmpeg',
      '-f lavfi -i testsrc=s=128x72:d=3 -pix_fmt yuv420p -bf 3 -g 25 -x264-params repeat-headers=1',
      original,
    );
    const {video} = readMp4(readFileSync(original));
    const nalsOf = data =>
      data.length === 0
        ? []
        : [
            data.subarray(4, 4 + data.readUInt32BE(0)),
            ...nalsOf(data.subarray(4 + data.readUInt32BE(0))),
          ];
    const path = await writeFile('copy.mp4', 3000, mp4 =>
      video.forEach(({data, isKey, showMs}) =>
        mp4.writePicture({
          codec: 'h264',
          key: isKey,
          nals: nalsOf(data),
          timeMs: showMs - video[0].showMs,
        }),
      ),
    );
    const decoded = file =>
      `${run('ffmpeg', '-xerror -i', file, '-f', 'framemd5', '-')}`.match(
        /^0,.*/gm,
      );
    assert.deepEqual(decoded(path), decoded(original));
    const {format} = JSON.parse(run('ffprobe', '-of json -show_format', path));
    assert.deepEqual(
      [Number(format.duration), format.tags.creation_time],
      [3, TAKEN_AT],
    );
    assert.deepEqual(
      readFileSync(path, 'latin1').match(/moov|moof|mvex|mdat/g),
      ['moov', 'mdat'],
    );
  },
);

for (const [sampleRate, channels] of [
  [8000, 1],
  [11025, 1],
  [16000, 2],
  [22050, 1],
  [32000, 1],
  [48000, 2],
]) {
  test(
    `PCM at ${sampleRate} Hz in ${channels} channel(s) becomes AAC, in step and within 30 dB`,
    {skip},
    async () => {
      const samples = Int16Array.from(
        {length: 4 * sampleRate * channels},
        (_, index) => {
          const seconds = Math.floor(index / channels) / sampleRate;
          return (
            30000 *
            Math.sin(
              2 *
                Math.PI *
                (200 + 150 * seconds) *
                (1 + (index % channels)) *
                seconds,
            )
          );
        },
      );
      const bytes = new Uint8Array(samples.buffer);
      const packetBytes = bytes.length / 100;
      const path = await writeFile(`${sampleRate}.mp4`, 4000, mp4 => {
        for (let index = 0; index < 100; index++) {
          const timeMs = index * 40;
          const data = bytes.subarray(
            index * packetBytes,
            (index + 1) * packetBytes,
          );
          mp4.writePicture({...keyFrame, timeMs});
          mp4.writeSound(
            {data, timeMs},
            {codec: 'pcm16le', sampleRate, channels},
            timeMs + 40,
          );
        }
      });
      const heard = run('ffmpeg', '-xerror -i', path, '-f', 's16le', '-');
      const power = errorAt =>
        samples.reduce(
          (sum, sample, index) => sum + errorAt(sample, index) ** 2,
          0,
        );
      const decibels =
        10 *
        Math.log10(
          power(sample => sample) /
            power((sample, index) => sample - heard.readInt16LE(2 * index)),
        );
      assert.ok(decibels > 30, `${decibels} dB`);
      assert.equal(
        readMp4(readFileSync(path)).info.audioTracks[0].codec,
        'mp4a.40.2',
      );
    },
  );
}

test('the index of a day-long file reaches past 4 GB', () => {
  const offset = 5 * 2 ** 30;
  const samples = {
    sizes: [10, 10],
    chunks: [
      {offset: 0, count: 1},
      {offset, count: 1},
    ],
    timesMs: [0, 43200000],
    keyNumbers: [1, 2],
  };
  const head = fileHead({
    video: {track: describeVideo(keyFrame), samples},
    dataBytes: offset + 10,
    durationMs: 86400000,
    createdAt: 0,
  });
  const bytes = Buffer.from(head);
  assert.equal(
    bytes.readBigUInt64BE(bytes.indexOf('co64') + 20),
    BigInt(head.length + offset),
  );
  assert.equal(bytes.readBigUInt64BE(head.length - 8), BigInt(offset + 26));
  assert.equal(readMp4(head).video[1].endMs, 86400000);
});

test('a file that lacks something never takes the place of an earlier one', async () => {
  writeFileSync(join(folder, 'kept.mp4'), 'earlier');
  const fill = mp4 => mp4.writePicture({...keyFrame, timeMs: 0});
  await writeFile('kept.mp4', 40, fill, false);
  await writeFile('kept.mp4', 40, fill, false);
  assert.equal(readFileSync(join(folder, 'kept.mp4'), 'utf8'), 'earlier');
  assert.deepEqual(
    readdirSync(folder).filter(name => name.startsWith('kept')),
    ['kept.mp4', 'kept.partial-2.mp4', 'kept.partial.mp4'],
  );
});

test(
  'Hermes writes the same clip as Node',
  {skip: skipWithoutHermes},
  async () => {
    const input = {
      nals: keyFrame.nals,
      sound: Uint8Array.from({length: 320}, (_, index) => index * 7),
    };
    const inNode = await writeClip(input);
    assert.equal(readMp4(inNode).audio.length, 17);
    assert.deepEqual(
      await runInHermes(new URL('./clipOnPhone.js', import.meta.url), input),
      inNode,
    );
  },
);
