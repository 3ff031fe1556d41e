import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import fc from 'fast-check';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {aacTrack} from '../../src/net/aac.js';
import {readMp4} from '../support/mp4Samples.js';
import {skipWithout} from '../support/needs.js';
import {
  decodeAudio,
  encodeTone,
  encodeVideo,
  interleave,
  pictureChecksums,
  pictureTimes,
  pitchOf,
  shifted,
  shownShape,
} from '../support/testMedia.js';
import {writeMp4} from './writeMp4.js';

const skip = skipWithout('ffmpeg', 'ffprobe');
const SEEDED = {seed: 20260301, numRuns: 150};

const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not within ${tolerance} of ${expected}`,
  );

describe('video', {skip}, () => {
  const CLIPS = {
    'H.264 Baseline': {extra: '-profile:v baseline', fps: 10},
    'H.264 High with B-frames': {bFrames: 3, fps: 30},
    'interlaced H.264': {size: '176x100', extra: '-flags +ildct'},
    'H.264 4:2:2 with scaling lists': {
      size: '162x94',
      extra: '-pix_fmt yuv422p -x264-params cqm=jvt',
    },
    'H.265': {codec: 'h265', size: '162x94'},
    '10-bit H.265 with B-frames': {
      codec: 'h265',
      bFrames: 3,
      extra: '-pix_fmt yuv420p10le',
    },
  };

  for (const [name, options] of Object.entries(CLIPS)) {
    test(`${name} decodes to the source's pictures, at their times`, () => {
      const {frames, checksums} = encodeVideo(options);
      const file = writeMp4(shifted(frames, 987654321));
      assert.deepEqual(pictureChecksums(file), checksums);

      const {info, video, isUnbroken} = readMp4(file);
      assert.ok(isUnbroken);
      assert.equal(info.duration, 0);
      video.forEach((sample, index) => {
        assertNear(sample.showMs, frames[index].timeMs, 0.02);
        assert.equal(sample.isKey, frames[index].key);
      });
      const {width, height, codecs} = describeVideo(frames[0]);
      assert.equal(`${width}x${height}`, options.size ?? '160x90');
      assert.equal(codecs, info.videoTracks[0].codec);
    });
  }

  for (const [codec, size, shape] of [
    ['h264', '960x1080', '16:9'],
    ['h265', '1296x1944', '4:3'],
    ['h264', '1280x1440', '16:9'],
    ['h264', '1080x1920', '9:16'],
  ]) {
    test(`${codec} at ${size} is shown as ${shape}`, () => {
      const {frames} = encodeVideo({codec, size, count: 1});
      assert.equal(shownShape(writeMp4(frames)), shape);
    });
  }

  let clip;
  before(() => {
    clip = encodeVideo();
  });

  test('frames before the first key frame are dropped', () => {
    const file = writeMp4(clip.frames.slice(5));
    assert.deepEqual(pictureChecksums(file), clip.checksums.slice(25));
  });

  test('SEI stays in the sample, and parameter sets do not', () => {
    const sei = Buffer.from('\x06\x05\x14sixteen byte idsmark\x80', 'latin1');
    const [first] = clip.frames;
    const file = writeMp4([{...first, nals: [sei, ...first.nals]}]);
    const sample = Buffer.from(readMp4(file).video[0].data);
    assert.ok(sample.includes(sei));
    assert.ok(!sample.includes(first.nals.find(nal => (nal[0] & 31) === 7)));
  });

  test('a file goes on through a change of resolution', () => {
    const larger = encodeVideo({size: '320x180', count: 5});
    const frames = [...clip.frames, ...shifted(larger.frames, 2000)];
    const file = writeMp4([...frames, ...shifted(clip.frames, 2200)]);
    const checksums = pictureChecksums(file);
    assert.equal(checksums.length, 105);
    assert.deepEqual(checksums.slice(55), clip.checksums);
  });

  for (const jumpMs of [3600000, -3600000, -600, 2 ** 32 / 90]) {
    test(`a jump of ${Math.round(jumpMs)} ms takes one frame's time`, () => {
      const after = shifted(clip.frames.slice(25), jumpMs);
      const file = writeMp4([...clip.frames.slice(0, 25), ...after]);
      pictureTimes(file).forEach((ms, index) =>
        assertNear(ms, index * 40, 0.1),
      );
    });
  }

  const showTimesOf = timesMs =>
    readMp4(
      writeMp4(
        timesMs.map((timeMs, index) => ({...clip.frames[index], timeMs})),
      ),
    ).video.map(({showMs}) => Math.round(showMs));

  test('Hikvision at 1/16 fps, with a minute between key frames, keeps its timing', () => {
    const timesMs = [0, 16000, 32010, 47990, 64000];
    assert.deepEqual(showTimesOf(timesMs), timesMs);
  });

  test('one long step is a stall, and a second is a new frame rate', () => {
    assert.deepEqual(
      showTimesOf([0, 40, 5040, 5080, 9080, 13080]),
      [0, 40, 80, 120, 160, 4160],
    );
  });

  test('given durations are kept exactly', () => {
    const durations = [500, 1, 250, 125];
    const frames = durations.map((durationMs, index) => ({
      ...clip.frames[0],
      timeMs: index * 300,
      durationMs,
    }));
    const {video} = readMp4(writeMp4(frames));
    assert.deepEqual(
      video.map(({showMs, endMs}) => [showMs, endMs]),
      [
        [0, 500],
        [500, 501],
        [501, 751],
        [751, 876],
      ],
    );
  });

  test('decode time passes 32 bits, after 13 hours', () => {
    const frames = [0, 1, 2].map(() => ({...clip.frames[0], durationMs: 3e7}));
    assert.ok(readMp4(writeMp4(frames)).isUnbroken);
  });

  test('whatever the timestamps, both tracks are unbroken and level', () => {
    const step = fc.oneof(
      {arbitrary: fc.integer({min: 0, max: 80}), weight: 12},
      fc.integer({min: -2000, max: 2000}),
      fc.integer({min: -1e9, max: 1e9}),
    );
    const track = aacTrack(Uint8Array.of(0x14, 0x08));
    const sound = {kind: 'audio', data: new Uint8Array(20)};
    const events = fc.array(fc.tuple(fc.boolean(), step), {size: 'large'});
    fc.assert(
      fc.property(events, list => {
        const clocks = {video: 0, audio: 0};
        let count = 0;
        const frames = list.map(([isVideo, stepMs]) => {
          const frame = isVideo ? clip.frames[++count % 50] : sound;
          return {...frame, timeMs: (clocks[frame.kind] += stepMs)};
        });
        const file = writeMp4([clip.frames[0], ...frames], track);
        const {video, audio, isUnbroken} = readMp4(file);
        assert.ok(isUnbroken);
        assert.equal(video.length, count + 1);
        video.forEach(sample =>
          assertNear(sample.showMs, sample.decodeMs, 6000),
        );
        assertNear(audio.at(-1).endMs, video.at(-1).endMs, 6000);
      }),
      SEEDED,
    );
  });

  for (const codec of ['h264', 'h265']) {
    test(`a cut or garbled ${codec} header is read, or named as bad`, () => {
      const [key] = encodeVideo({codec, count: 1}).frames;
      const damage = fc.record({
        length: fc.nat(60),
        changes: fc.array(fc.tuple(fc.nat(40), fc.nat(255))),
      });
      let refusals = 0;
      fc.assert(
        fc.property(damage, ({length, changes}) => {
          const nals = key.nals.map(nal => {
            const copy = Uint8Array.from(nal.subarray(0, length + 2));
            changes.forEach(([at, byte]) => (copy[at + 2] = byte));
            return copy;
          });
          try {
            assert.ok(describeVideo({...key, nals}).width > 0);
          } catch (error) {
            assert.equal(error.code, 'badReply');
            refusals++;
          }
        }),
        {...SEEDED, numRuns: 1000},
      );
      assert.ok(refusals > 0);
    });
  }
});

describe('audio', {skip}, () => {
  let video;
  before(() => {
    video = encodeVideo({count: 100}).frames;
  });
  const withVideo = (track, frames) =>
    writeMp4(interleave(video, frames), track);

  for (const [codec, format, channels] of [
    ['pcmu', 'mulaw', 1],
    ['pcma', 'alaw', 1],
    ['pcma', 'alaw', 2],
  ]) {
    test(`every ${codec} code comes back exactly, in ${channels} channel(s)`, () => {
      const {track, frames, raw} = encodeTone({
        codec,
        hz: 440,
        seconds: 4,
        channels,
      });
      raw.set(Uint8Array.from({length: 256}, (_, byte) => byte));
      assert.deepEqual(
        decodeAudio(withVideo(track, frames)),
        decodeAudio(raw, `-f ${format} -ar 8000 -ac ${channels}`),
      );
    });
  }

  test('FLAC frames stay valid as their numbers grow longer', () => {
    const track = {codec: 'pcmu', sampleRate: 8000, channels: 1};
    const file = writeMp4([{...video[0], durationMs: 45000}], track);
    assert.equal(decodeAudio(file).length, 45 * 8000);
  });

  for (const [codec, sampleRate, channels] of [
    ['aac', 16000, 1],
    ['aac', 44100, 2],
    ['pcmu', 8000, 1],
  ]) {
    test(`${codec} at ${sampleRate} Hz keeps its tone and its place across a gap`, () => {
      const {track, frames} = encodeTone({
        codec,
        hz: 600,
        seconds: 4,
        sampleRate,
        channels,
      });
      const heard = frames.filter(
        ({timeMs}) => timeMs < 1000 || timeMs >= 3000,
      );
      const samples = decodeAudio(withVideo(track, heard)).filter(
        (_, at) => at % channels === 0,
      );
      const between = (from, to) =>
        samples.subarray(from * sampleRate, to * sampleRate);
      assertNear(pitchOf(between(0.25, 0.75), sampleRate), 600, 6);
      assert.ok(between(1.25, 2.75).every(value => value === 0));
      assertNear(pitchOf(between(3.25, 3.75), sampleRate), 600, 6);
      assertNear(samples.length / sampleRate, 4, 0.2);
    });
  }

  for (const skewMs of [-700, 700, 1e7, -1e7]) {
    test(`audio stamped ${skewMs} ms off is still heard`, () => {
      const {track, frames} = encodeTone({codec: 'pcmu', hz: 600, seconds: 4});
      const skewed = interleave(video, frames).map(frame =>
        frame.kind === 'audio' ? shifted([frame], skewMs)[0] : frame,
      );
      const samples = decodeAudio(writeMp4(skewed, track));
      assertNear(pitchOf(samples.subarray(16000, 24000), 8000), 600, 6);
    });
  }

  test('audio that no player could take is left out', () => {
    const surround = aacTrack(Uint8Array.of(0x11, 0xb0));
    assert.equal(readMp4(writeMp4(video, surround)).info.tracks.length, 1);
  });
});
