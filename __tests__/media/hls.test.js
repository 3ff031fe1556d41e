import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {openHls} from '../support/hlsPlaylist.js';
import {openOutput, startServer} from '../support/mediaOutput.js';
import {readMp4} from '../support/mp4Samples.js';
import {skipWithout} from '../support/needs.js';
import {
  decodeAudio,
  encodeTone,
  encodeVideo,
  interleave,
  looped,
  pictureChecksums,
  pitchOf,
} from '../support/testMedia.js';

describe('HLS', {skip: skipWithout('ffmpeg', 'ffprobe')}, () => {
  let clip;
  before(() => {
    clip = encodeVideo({gop: 50});
  });

  /** The idle timer runs only when the test says so. */
  const open = (t, {audio, ...options} = {}) => {
    const timer = t.mock.method(globalThis, 'setInterval', () => null);
    const opened = openOutput(
      startServer(t, {format: 'hls', ...options}),
      audio,
    );
    const load = async index => openHls((await opened.source(index)).url);
    return {
      ...opened,
      load,
      /** Nothing is cut into segments until a player has asked. */
      play: async ([first, ...rest]) => {
        opened.send([first]);
        await load();
        opened.send(rest);
      },
      idle: ms => {
        const [check, intervalMs] = timer.mock.calls.find(
          call => call.arguments[1] === 500,
        ).arguments;
        Array.from({length: ms / intervalMs}, check);
      },
    };
  };

  test('the first key frame alone makes a playlist that a player starts on', async t => {
    const {send, load} = open(t);
    send([clip.frames[0]]);
    const {target, segments, download} = await (await load()).reload();
    assert.equal(target, 1);
    assert.deepEqual(
      segments.map(({seconds}) => seconds),
      Array(6).fill(0.5),
    );
    assert.deepEqual(
      pictureChecksums(await download()),
      Array(6).fill(clip.checksums[0]),
    );
  });

  for (const [codec, sound, codecs] of [
    ['h264', 'pcma', /^avc1\.\w{6},fLaC$/],
    ['h265', 'aac', /^hvc1\.1\.6\.L\d+\.90,mp4a\.40\.2$/],
  ]) {
    test(`${codec} and ${sound} follow the lead-in in half-second segments`, async t => {
      const {frames, checksums} = encodeVideo({
        codec,
        gop: 50,
        count: 52,
        bFrames: 2,
      });
      const tone = encodeTone({codec: sound, hz: 500, seconds: 2});
      const {play, load, idle} = open(t, {audio: tone.track});
      await play(interleave(frames, tone.frames));
      idle(3000);
      const hls = await load();
      assert.match(hls.codecs, codecs);
      const {segments, download} = await hls.reload();
      segments
        .slice(0, -1)
        .forEach(({seconds}) => assert.ok(seconds >= 0.5 && seconds < 0.7));
      const file = await download();
      assert.deepEqual(pictureChecksums(file).slice(6), checksums);
      const samples = decodeAudio(file);
      assert.ok(samples.subarray(0, 22000).every(value => value === 0));
      assert.ok(
        Math.abs(pitchOf(samples.subarray(28000, 36000), 8000) - 500) < 5,
      );
    });
  }

  test('recorded time counts from the first playlist that the player loaded', async t => {
    const {output, send, load, sources} = open(t);
    const frames = looped(clip.frames, 10).map(frame => ({
      ...frame,
      recordedAt: 9e6 + frame.timeMs,
    }));
    send(frames.slice(0, 1));
    const hls = await load();
    await hls.reload();
    send(frames.slice(1));
    const {sequence, segments} = await hls.reload();
    assert.equal(segments.length, 12);
    assert.deepEqual(
      [0, 2.9, 3, 4, 20].map(seconds => output.recordedAt(seconds) - 9e6),
      [0, 0, 0, 1000, 17000],
    );

    await (await load()).reload();
    assert.equal(output.recordedAt(0) - 9e6, (sequence - 6) * 520);
    const gone = new URL('0.m4s', sources[0].url);
    assert.equal((await fetch(gone)).status, 404);
  });

  for (const stepMs of [1, 450, 1000, 1190, 5000]) {
    test(`frames ${stepMs} ms apart keep to the target duration`, async t => {
      const {play, load} = open(t);
      await play(
        looped(clip.frames, 20).map((frame, index) => ({
          ...frame,
          timeMs: index * stepMs,
        })),
      );
      const {segments} = await (await load()).reload();
      assert.ok(segments.every(({seconds}) => seconds < 1.5));
      assert.ok(segments.length > 6);
    });
  }

  test('a stream that goes idle ends, and the next frame opens another that lacks none', async t => {
    const {send, load, idle, sources} = open(t);
    const frames = looped(clip.frames, 2);
    send(frames.slice(0, 20));
    const first = await load();
    idle(2000);
    assert.equal((await first.reload()).hasEnded, false);
    idle(1000);
    const ended = await first.reload();
    assert.equal(ended.hasEnded, true);
    assert.equal(readMp4(await ended.download()).video.length, 6 + 20);

    send(frames.slice(20, 40));
    const second = await (await load(1)).reload();
    assert.equal(second.hasEnded, false);
    assert.deepEqual(
      pictureChecksums(await second.download()).slice(6, 36),
      clip.checksums.slice(0, 30),
    );
    assert.notEqual(sources[0].url, sources[1].url);
  });

  test('segments can be made to start on key frames', async t => {
    const {play, load} = open(t, {keyFrameSegmentSeconds: 2});
    await play(looped(clip.frames, 4));
    const {target, segments, download} = await (await load()).reload();
    assert.equal(target, 2);
    assert.deepEqual(
      segments.slice(6).map(({seconds}) => seconds),
      [2, 2, 2],
    );
    for (const segment of segments) {
      assert.ok(readMp4(await download([segment])).video[0].isKey);
    }
  });
});
