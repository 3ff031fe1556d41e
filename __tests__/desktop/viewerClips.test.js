// The viewer's temporary clips are served whole, and none outlives its use.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {openViewerClips} from '../../desktop/viewerClips.js';
import {until} from '../support/until.js';

const root = mkdtempSync(join(tmpdir(), 'dvr-test-'));
process.env.TMPDIR = root;
after(() => rmSync(root, {recursive: true}));

test('a download that has started outlasts the removal of its clip', async t => {
  const clips = await openViewerClips();
  const data = Buffer.alloc(1e6, 7);
  const file = await clips.openFile();
  await file.append(data);
  const url = await file.finish(Buffer.from('head'), {
    dataBytes: data.length,
    isWhole: true,
  });
  const response = new PassThrough();
  await new Promise(writeHead =>
    clips.serve(url, Object.assign(response, {writeHead})),
  );

  t.mock.timers.enable({apis: ['setTimeout']});
  clips.forPages.release(url);
  assert.ok(clips.has(url));
  t.mock.timers.runAll();
  t.mock.timers.reset();
  await until(() => readdirSync(root, {recursive: true}).length === 1);
  assert.ok(!clips.has(url));
  assert.ok(
    (await buffer(response)).equals(Buffer.concat([Buffer.from('head'), data])),
  );

  await clips.close();
  assert.deepEqual(readdirSync(root), []);
});

test("a start removes a crashed viewer's clips, and leaves a running one's", async () => {
  const {pid: ended} = spawnSync(process.execPath, ['--version']);
  const running = `dvr-viewer-clips-${process.pid}-a`;
  mkdirSync(join(root, `dvr-viewer-clips-${ended}-a`));
  mkdirSync(join(root, running));
  await (await openViewerClips()).close();
  assert.deepEqual(readdirSync(root), [running]);
});
