// What the command line gives of a recorder that refuses a part of what is asked.
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {dvrViewer} from '../support/commandLine.js';
import {AN_HOUR} from '../support/footage.js';

const password = 'secret';

const commandsFor = async (t, recorder) => {
  const {port, close} = await startSimulator({
    channels: 2,
    password,
    ...AN_HOUR,
    ...recorder,
  });
  t.after(close);
  const device = `--type ${recorder.type} --user admin --host 127.0.0.1 --port ${port} --allow-basic`;
  return (...args) =>
    dvrViewer([...args, ...device.split(' ')], {DVR_PASSWORD: password});
};

test('a forbidden channel is left out by name, and never makes a day empty', async t => {
  const run = await commandsFor(t, {
    type: 'reolink',
    quirks: {forbiddenChannels: [2]},
  });
  const {status, json, stderr} = await run('segments', '--date', '2026-06-11');
  assert.deepEqual([status, json.map(({channel}) => channel)], [0, [1]]);
  assert.match(stderr, /Channel 2 was not searched \(forbidden\)/);

  const empty = await run('segments', '--date', '2026-06-10');
  assert.deepEqual([empty.status, empty.json.error], [1, 'forbidden']);
});

test('with the stream port closed, live video is saved through the web port', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-save-'));
  t.after(() => rmSync(folder, {recursive: true}));
  const run = await commandsFor(t, {
    type: 'onvif',
    quirks: {streamPortClosed: true},
  });
  const save = 'save --channel 1 --seconds 1 --out'.split(' ');
  const {status, json} = await run(...save, join(folder, 'live.mp4'));
  assert.deepEqual([status, json.seconds], [0, 1]);
});
