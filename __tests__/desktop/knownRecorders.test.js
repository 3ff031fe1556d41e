import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {dvrViewer} from '../support/commandLine.js';

test('a certificate is pinned at first use, and another gets no password until accepted', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-known-'));
  const recorder = {type: 'reolink', channels: 1, tls: true, password: 'right'};
  let simulator = await startSimulator(recorder);
  const {port} = simulator;
  t.after(() =>
    simulator.close().then(() => rmSync(folder, {recursive: true})),
  );
  const run = async (password, ...args) => {
    const device = ['--type', 'reolink', '--user', 'admin', '--tls'];
    const {json} = await dvrViewer(
      [...args, ...device, '--host', '127.0.0.1', '--port', port],
      {DVR_PASSWORD: password, XDG_CONFIG_HOME: folder},
    );
    return json;
  };
  assert.equal((await run('wrong', 'probe')).error, 'authFailed');

  await simulator.close();
  simulator = await startSimulator({...recorder, port});
  const addToLink = ['link', 'add', '--data-dir', folder, '--name', ' 창고 '];
  const {error, message} = await run('wrong', 'probe');
  assert.equal(error, 'identityChanged');
  assert.equal((await run('wrong', ...addToLink)).error, 'identityChanged');
  assert.equal(simulator.recorder.failedLogins, 0);

  const accept = /--accept-certificate \w+/.exec(message)[0].split(' ');
  assert.equal((await run('right', 'probe', ...accept)).channels.length, 1);
  assert.equal((await run('right', ...addToLink)).name, '창고');
});
