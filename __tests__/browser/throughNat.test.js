// The whole way, between two NATs: address book, password, live video, playback.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {openLinkStore} from '../../services/link/store.js';
import {writeCertificate} from '../support/bookServer.js';
import {skipWithoutBrowser} from '../support/browser.js';
import {followGuide} from '../support/guide.js';
import {skipWithoutMachines} from '../support/machine.js';
import {createNamespaces} from '../support/namespaces.js';
import {
  buildNatBed,
  RECORDER_HOST,
  RECORDER_PASSWORD,
  RENDEZVOUS,
  skipWithoutNat,
} from '../support/natBed.js';
import {enrolServer, LOGIN} from '../support/tunnel.js';

const skip = skipWithoutNat || skipWithoutBrowser;
const script = name =>
  fileURLToPath(new URL(`../support/${name}.js`, import.meta.url));

const playsOnSecondPhone = async (phone, {code, bookUrl, route, env}) => {
  const {json} = await phone.node(
    [script('phoneBehindNat'), JSON.stringify(code), bookUrl ?? []].flat(),
    {DVR_PASSWORD: RECORDER_PASSWORD, ...env},
  );
  assert.deepEqual(json.errors, []);
  assert.deepEqual(json.live.channels, [1, 2, 3, 4]);
  assert.deepEqual(json.playback.channels, [1, 2, 3, 4]);
  assert.ok(json.live.text.includes(route), json.live.text);
};

const byGuide = {skip: skip || skipWithoutMachines};

test(
  'the guide, with no certificate, behind NATs that force the relay',
  byGuide,
  async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const {phone, code} = await followGuide(namespaces, {
      nat: 'random',
      type: 'dahua',
    });
    assert.match(code.serverKey, /^[0-9a-f]{64}$/);
    await playsOnSecondPhone(phone, {code, route: 'Through a relay'});
  },
);

test(
  'the guide, with the server’s address book, behind NATs that keep ports',
  byGuide,
  async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const certificate = await writeCertificate(
      namespaces.folder,
      RENDEZVOUS.host,
    );
    const {phone, code} = await followGuide(namespaces, {
      nat: 'plain',
      type: 'hikvision',
      certificate,
    });
    assert.equal(code.serverKey, undefined);
    await playsOnSecondPhone(phone, {
      code,
      bookUrl: `https://${code.host}:${code.port}`,
      route: 'Direct connection',
      env: {NODE_EXTRA_CA_CERTS: certificate.cert},
    });
  },
);

test(
  'a downloaded entry plays behind a network that blocks UDP',
  {skip},
  async t => {
    const namespaces = createNamespaces();
    t.after(namespaces.close);
    const bed = await buildNatBed(namespaces, 'noUdp');
    const link = await bed.startLink();
    const code = await bed.addRecorder('xiongmai');
    await link.until(new RegExp(`Registered.*${code.serialNumber}`));
    await playsOnSecondPhone(bed.phone, {
      code,
      route: 'Through a relay',
      env: bed.env,
    });
  },
);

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
