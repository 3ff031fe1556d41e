// The ONVIF driver's replay against GStreamer's server. That has no SOAP, so the
// simulator answers the search, and the saved stream port leads to GStreamer.
import assert from 'node:assert/strict';
import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {writeMp4} from '../media/writeMp4.js';
import {skipWithout} from '../support/needs.js';
import {openDriver} from '../support/openDriver.js';
import {openRecorder} from '../support/openRecorder.js';
import {pictureChecksums} from '../support/testMedia.js';
import {until} from '../support/until.js';

const SOURCE = fileURLToPath(
  new URL('../support/replayServer.c', import.meta.url),
);
const START_MS = Date.parse('2026-01-01T00:00:00Z');
const FRAME_MS = 100;
const footage = [{startMs: START_MS, endMs: START_MS + 60000, kind: 'normal'}];
const flags = spawnSync(
  'pkg-config',
  ['--cflags', '--libs', 'gstreamer-rtsp-server-1.0'],
  {encoding: 'utf8'},
).stdout;
const skip =
  skipWithout('cc', 'ffmpeg') ||
  (!flags?.trim() && 'install libgstrtspserver-1.0-dev');

describe('GStreamer ONVIF replay', {skip}, () => {
  let folder, server, recorder, checksums;
  before(async () => {
    folder = mkdtempSync(join(tmpdir(), 'dvr-replay-'));
    const [program, clip] = ['server', 'clip.mp4'].map(name =>
      join(folder, name),
    );
    execFileSync('cc', [SOURCE, '-o', program, ...flags.trim().split(/\s+/)]);
    const encode =
      '-v error -f lavfi -i testsrc2=size=320x180:rate=10 -t 60 -c:v libx264 -preset ultrafast -g 10 -movflags faststart';
    execFileSync('ffmpeg', [...encode.split(' '), clip]);
    checksums = pictureChecksums(readFileSync(clip));
    server = spawn(program, [clip, START_MS / 1000], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const [port] = await once(server.stdout, 'data');
    recorder = {
      type: 'onvif',
      channels: 1,
      timeZone: 'UTC',
      now: START_MS + 3600000,
      footage,
      device: {streamPort: Number(port)},
    };
  });
  after(() => {
    server?.kill('SIGKILL');
    rmSync(folder, {recursive: true});
  });

  /** The frames' offsets into the file, each proved by its decoded picture. */
  const replay = async (t, request, count) => {
    const {driver} = await openDriver(t, recorder);
    const frames = [];
    const source = await driver.openPlayback(
      {
        channel: 1,
        stream: 'main',
        speed: 1,
        untilMs: START_MS + 60000,
        ...request,
      },
      {frame: frame => frames.push(frame), end: () => {}},
    );
    await until(
      () => frames.length >= count,
      () => frames.length,
    );
    await source.close();
    const taken = frames.slice(0, count);
    const file = writeMp4(
      taken.map((frame, index) => ({...frame, timeMs: index * FRAME_MS})),
    );
    const offsets = taken.map(({recordedAt}) => recordedAt - START_MS);
    assert.deepEqual(
      pictureChecksums(file),
      offsets.map(ms => checksums[ms / FRAME_MS]),
    );
    return offsets;
  };
  const series = (first, step, length) =>
    Array.from({length}, (_, index) => first + index * step);

  test('a seek starts at the key frame before the time', async t => {
    assert.deepEqual(
      await replay(t, {fromMs: START_MS + 30500}, 15),
      series(30000, FRAME_MS, 15),
    );
  });

  test('an unpaced playback gives every frame, at its own time', async t => {
    const request = {fromMs: START_MS + 10000, unpaced: true};
    assert.deepEqual(
      await replay(t, request, 400),
      series(10000, FRAME_MS, 400),
    );
  });

  test('4x gives key frames only, in order', async t => {
    const request = {fromMs: START_MS + 10000, speed: 4, keyFramesOnly: true};
    assert.deepEqual(await replay(t, request, 20), series(10000, 1000, 20));
  });

  test('reverse gives key frames, newest first', async t => {
    const request = {
      fromMs: START_MS + 30500,
      untilMs: START_MS,
      reverse: true,
    };
    assert.deepEqual(await replay(t, request, 20), series(30000, -1000, 20));
  });

  for (const [direction, sign] of [
    ['forward', 1],
    ['reverse', -1],
  ]) {
    test(`the client plays ${direction} at four seconds of footage a second`, async t => {
      const {play, watch} = await openRecorder(t, recorder);
      const [id] = await play(START_MS + 30000, {direction, speed: 4});
      const pictures = await watch(id, 9);
      const [first, last] = [pictures[0], pictures[8]];
      const gainedMs = sign * (last.recordedAt - first.recordedAt);
      assert.ok(Math.abs(first.recordedAt - START_MS - 30000) <= 1000);
      assert.ok(
        gainedMs >= 4 * (last.outputMs - first.outputMs) - 1000,
        `${gainedMs} ms`,
      );
    });
  }
});
