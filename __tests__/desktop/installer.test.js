// The command line as it is really typed: asked for help, mistyped and interrupted.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {BIN, dvrViewer} from '../support/commandLine.js';
import {AN_HOUR} from '../support/footage.js';
import {readMp4} from '../support/mp4Samples.js';
import {until} from '../support/until.js';

const ENV = {DVR_PASSWORD: 'secret'};

const setUp = async (t, quirks) => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-viewer-'));
  const {port, recorder, close} = await startSimulator({
    ...AN_HOUR,
    type: 'dahua',
    channels: 1,
    password: ENV.DVR_PASSWORD,
    quirks,
  });
  t.after(async () => {
    await close();
    rmSync(folder, {recursive: true});
  });
  const save = (out, seconds, ...more) => [
    ...`save --type dahua --user admin --host 127.0.0.1:${port}`.split(' '),
    ...['--channel', '1', '--seconds', `${seconds}`, '--out', out, ...more],
  ];
  return {folder, recorder, save};
};

describe('the command line, as typed', {concurrency: 3}, () => {
  test('help lists every command, and each one has its own', async () => {
    const {status, stdout} = await dvrViewer(['--help']);
    assert.equal(status, 0);
    const names = Array.from(
      stdout.matchAll(/^ {2}([a-z-]{2,}) /gm),
      m => m[1],
    );
    const commands = names.filter(name => !/^(-|help)/.test(name));
    assert.ok(commands.includes('probe') && commands.includes('link'));
    const unknown = await dvrViewer(['prob']);
    assert.deepEqual([unknown.status, unknown.json.error], [1, 'badInput']);
    assert.ok(unknown.json.message.endsWith(commands.join(', ')));
    for (const args of [
      ['help', 'save'],
      ['save', '--help'],
    ]) {
      assert.match((await dvrViewer(args)).stdout, /--seconds/);
    }
  });

  test('an --out that cannot be written is named before any login', async t => {
    const {folder, recorder, save} = await setUp(t);
    for (const out of [folder, join(folder, 'missing', 'a.mp4')]) {
      const {status, json} = await dvrViewer(save(out, 1), ENV);
      assert.deepEqual([status, json.error], [1, 'badInput']);
      assert.ok(json.message.startsWith(`Cannot write ${out}: `));
    }
    assert.equal(recorder.peak.connections, 0);
  });

  for (const [signal, status] of [
    ['SIGINT', 130],
    ['SIGTERM', 143],
  ]) {
    test(`${signal} gives the slot back and leaves no file`, async t => {
      const {folder, recorder, save} = await setUp(t, {
        slotsNeedTeardown: true,
      });
      const args = save(
        join(folder, 'a.mp4'),
        600,
        '--from',
        '2026-06-11T12:00',
      );
      const child = spawn(process.execPath, [BIN, ...args], {
        env: {...process.env, ...ENV},
        stdio: 'ignore',
      });
      t.after(() => child.kill('SIGKILL'));
      await until(() => recorder.open.playbacks === 1);
      child.kill(signal);
      assert.equal((await once(child, 'exit'))[0], status);
      await until(() => recorder.open.playbacks === 0);
      assert.deepEqual(readdirSync(folder), []);
    });
  }

  test("a jump of the camera's clock does not cut a save short", async t => {
    const {folder, recorder, save} = await setUp(t, {keyFrameOnOpen: true});
    const out = join(folder, 'a.mp4');
    const saving = dvrViewer(save(out, 3), ENV);
    await until(() =>
      readdirSync(folder).some(name => readFileSync(join(folder, name)).length),
    );
    recorder.quirks.timestampJumpMs = 3600000;
    assert.equal((await saving).json.seconds, 3);
    assert.ok(readMp4(readFileSync(out)).video.length >= 74);
  });
});
