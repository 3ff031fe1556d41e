// Which recorded footage `save` writes, and what it says that it wrote.
import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {dvrViewer} from '../support/commandLine.js';
import {disk, NOON} from '../support/footage.js';
import {readMp4} from '../support/mp4Samples.js';

const password = 'secret';
const FRAME_MS = 40;
const BY_DOWNLOAD = {streamPortClosed: true, audioCodec: 'aac'};

const save = async (t, recorder, from, seconds) => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-save-'));
  const {port, close} = await startSimulator({
    channels: 2,
    password,
    ...recorder,
  });
  t.after(() => close().then(() => rmSync(folder, {recursive: true})));
  const device = `--type ${recorder.type} --user admin --host 127.0.0.1 --port ${port}`;
  const command = `save ${device} --channel 1 --from ${from} --seconds ${seconds} --out`;
  const {json, status, stdout} = await dvrViewer(
    [...command.split(' '), join(folder, 'saved.mp4')],
    {DVR_PASSWORD: password},
  );
  assert.equal(status, 0, stdout);
  const file = readFileSync(json.file);
  return {...json, file, times: readStamps(file).map(({timeMs}) => timeMs)};
};

const frameTimes = (start, end) =>
  Array.from(
    {length: ((end - start) * 1000) / FRAME_MS},
    (_, index) => NOON + start * 1000 + index * FRAME_MS,
  );

describe('save --from', {concurrency: 2}, () => {
  for (const [type, quirks] of [
    ['onvif', {}],
    ['hikvision', BY_DOWNLOAD],
    ['dahua', BY_DOWNLOAD],
  ]) {
    test(`${type}: footage that comes faster than it plays is whole, across a join and a gap`, async t => {
      const footage = disk(NOON, [0, 20], [20, 40], [100, 200]);
      const recorder = {type, quirks, ...footage};
      const saved = await save(t, recorder, '2026-06-11T12:00', 60);
      assert.deepEqual(saved.times, [
        ...frameTimes(0, 40),
        ...frameTimes(100, 120),
      ]);
      assert.equal(saved.end, '2026-06-11T12:02:00+00:00');
      const {video, audio} = readMp4(saved.file);
      assert.ok(
        video.every(({showMs}, at) => Math.round(showMs) === at * FRAME_MS),
      );
      assert.ok(Math.abs(audio.at(-1).endMs - 60000) < 200);
    });
  }

  test('a time in a gap gives the next footage, and says when that starts', async t => {
    const recorder = {type: 'onvif', ...disk(NOON, [0, 60])};
    const {start, times} = await save(t, recorder, '2026-06-10T10:00', 1);
    assert.deepEqual([start, times[0]], ['2026-06-11T12:00:00+00:00', NOON]);
  });

  test('an offset, as segments prints it, picks the second of two like hours', async t => {
    const from = '2026-11-01T01:30:00-05:00';
    const recorder = {
      type: 'onvif',
      ...disk(Date.parse(from), [-7200, 60]),
      timeZone: 'America/New_York',
    };
    const {start, times} = await save(t, recorder, from, 1);
    assert.deepEqual([start, times[0]], [from, Date.parse(from)]);
  });
});
