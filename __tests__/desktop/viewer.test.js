// Only the viewer's own page, with this launch's token, can use the desktop host.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {get} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {createBirpc} from 'birpc';
import {WebSocket} from 'ws';
import {startDemo} from '../../desktop/demo.js';
import {startViewer} from '../../desktop/viewer.js';
import {rpcOptions} from '../../src/platform/engine/rpc.js';
import {until} from '../support/until.js';

const start = async t => {
  const webRoot = mkdtempSync(join(tmpdir(), 'dvr-viewer-'));
  writeFileSync(join(webRoot, 'index.html'), 'the page');
  const demo = await startDemo([{type: 'onvif', name: 'Shop', channels: 1}]);
  const {keystore, demoDevices} = demo;
  const viewer = await startViewer({webRoot, keystore, demoDevices});
  t.after(async () => {
    await viewer.close();
    await demo.close();
    rmSync(webRoot, {recursive: true});
  });
  const {origin, host, hash} = new URL(viewer.url);
  const dial = ({token = hash.slice(1), ...headers} = {}) =>
    new WebSocket(`ws://${host}/engine?${token}`, {
      headers: {origin, ...headers},
    });
  return {demo, origin, dial};
};

test('another origin, another host name or another token is turned away', async t => {
  const {origin, dial} = await start(t);
  for (const wrong of [
    {origin: 'http://127.0.0.1:1'},
    {origin: 'null'},
    {host: 'rebound.example'},
    {token: ''},
    {token: 'A'.repeat(32)},
  ]) {
    await assert.rejects(once(dial(wrong), 'open'), /401/);
  }
  const statusFor = async headers =>
    (await once(get(origin, {headers}), 'response'))[0].resume().statusCode;
  assert.equal(await statusFor({}), 200);
  assert.equal(await statusFor({host: 'rebound.example'}), 403);
});

test('the page cannot read a password or send one elsewhere, and its streams end with it', async t => {
  const {demo, dial} = await start(t);
  const socket = dial();
  await once(socket, 'open');
  const rpc = createBirpc(
    {onEvent: () => {}},
    {
      ...rpcOptions,
      post: text => socket.send(text),
      on: receive => socket.on('message', receive),
    },
  );
  const [device] = await rpc.demoDevices();
  await assert.rejects(rpc.callPasswords('read', [device]), {code: 'badInput'});
  await rpc.createClient(1, {...device, port: device.streamPort});
  await assert.rejects(rpc.callClient(1, 'connect', []), {
    code: 'passwordNeeded',
  });

  const {open} = demo.simulators[0].recorder;
  await rpc.createClient(2, device);
  await rpc.callClient(2, 'connect', []);
  await rpc.callClient(2, 'liveStream', [1, 'sub']);
  await until(() => open.liveStreams === 1);
  socket.terminate();
  await until(() => open.liveStreams === 0 && open.connections === 0);
});
