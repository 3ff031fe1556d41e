// The whole way, between two NATs: address book, password, live video, playback.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {openLinkStore} from '../../services/link/store.js';
import {skipWithoutBrowser} from '../support/browser.js';
import {createNamespaces} from '../support/namespaces.js';
import {
  buildNatBed,
  RECORDER_HOST,
  RENDEZVOUS,
  skipWithoutNat,
} from '../support/natBed.js';
import {enrolServer, LOGIN} from '../support/tunnel.js';

const skip = skipWithoutNat || skipWithoutBrowser;
const script = name =>
  fileURLToPath(new URL(`../support/${name}.js`, import.meta.url));

for (const [network, nat, type, route] of [
  ['NATs that keep ports', 'plain', 'hikvision', 'Direct connection'],
  ['NATs that pick ports at random', 'random', 'dahua', 'Through a relay'],
  ['a network that blocks UDP', 'noUdp', 'xiongmai', 'Through a relay'],
]) {
  test(`a downloaded entry plays behind ${network}`, {skip}, async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const bed = await buildNatBed(namespaces, nat);
    const link = await bed.startLink();
    const code = await bed.addRecorder(type);
    await link.until(new RegExp(`Registered.*${code.serialNumber}`));

    const {json} = await bed.phone.node(
      [script('phoneBehindNat'), JSON.stringify(code)],
      bed.env,
    );
    assert.deepEqual(json.errors, []);
    assert.deepEqual(json.live.channels, [1, 2, 3, 4]);
    assert.deepEqual(json.playback.channels, [1, 2, 3, 4]);
    assert.ok(json.live.text.includes(route), json.live.text);
  });
}

const ECHO_SERVER = `require('net')
  .createServer(socket => socket.on('error', () => {}).pipe(socket))
  .listen(7, () => console.log('listening'))`;

test(
  'Chromium’s own WebRTC carries bytes both ways to a link',
  {skip},
  async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const bed = await buildNatBed(namespaces, 'noUdp');
    await bed.recorder
      .start([process.execPath, '--input-type=commonjs', '-e', ECHO_SERVER])
      .until(/listening/);
    enrolServer(openLinkStore(bed.dataDir), {host: RECORDER_HOST, port: 7});
    await bed.startLink();

    // Later rounds reuse the stream numbers of channels that have closed.
    const rounds = [[1e6, 1e6], ...Array(20).fill(Array(8).fill(3000))];
    const device = {
      ...RENDEZVOUS,
      serialNumber: LOGIN.serial,
      userId: LOGIN.userId,
    };
    const settings = JSON.stringify({device, password: LOGIN.password, rounds});
    const {json} = await bed.phone.node([script('chromiumPhone'), settings]);
    assert.deepEqual(json, {route: 'relay', intact: rounds.flat().length});
  },
);
