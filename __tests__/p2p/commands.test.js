// rendezvous, link and qr, as an installer types them. Everything is on loopback.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import jsQR from 'jsqr';
import {startSimulator} from '../../simulator/index.js';
import {readQrPayload} from '../../src/devices/qrPayload.js';
import {writeCertificate} from '../support/bookServer.js';
import {dvrViewer, startDvrViewer} from '../support/commandLine.js';
import {skipWithout} from '../support/needs.js';
import {until} from '../support/until.js';

const ENV = {DVR_PASSWORD: 'correct horse', DVR_RENDEZVOUS_TOKEN: 'a token'};
const HIKVISION = ['--type', 'hikvision', '--user', 'admin'];
const SERIAL = 'J12345678';

const setUp = async t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-commands-'));
  const simulator = await startSimulator({
    type: 'hikvision',
    channels: 2,
    password: ENV.DVR_PASSWORD,
  });
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await simulator.close();
    rmSync(folder, {recursive: true});
  });
  const dataDir = ['--data-dir', join(folder, 'link')];
  const link = (args, env) =>
    dvrViewer(['link', ...args, ...dataDir], {...ENV, ...env});
  const address = ['--host', '127.0.0.1', '--port', simulator.port];
  return {
    folder,
    simulator,
    dataDir,
    link,
    add: (args = [], env) =>
      link(['add', ...HIKVISION, ...address, ...args], env),
    serve: async (args, env) =>
      servers[
        servers.push(await startDvrViewer(args, {env: {...ENV, ...env}})) - 1
      ],
  };
};

describe('the peer-to-peer commands', {concurrency: 2}, () => {
  test(
    'from nothing to a saved picture, over TLS',
    {skip: skipWithout('openssl')},
    async t => {
      const {folder, simulator, dataDir, link, add, serve} = await setUp(t);
      const {cert, key} = await writeCertificate(folder);
      const trusting = {...ENV, NODE_EXTRA_CA_CERTS: cert};
      const claims = ['--data-dir', join(folder, 'claims')];
      const {line} = await serve([
        'rendezvous',
        '--port',
        0,
        '--cert',
        cert,
        '--key',
        key,
        ...claims,
      ]);
      const port = Number(line.split(':').pop());
      const running = await serve(
        [
          'link',
          'run',
          ...dataDir,
          '--no-lan',
          '--rendezvous',
          `127.0.0.1:${port}`,
        ],
        trusting,
      );

      const added = await add();
      assert.deepEqual(added.json, {
        type: 'hikvision',
        connectionMethod: 'p2p',
        host: '127.0.0.1',
        port,
        serialNumber: SERIAL,
        userId: 'admin',
      });
      assert.match(added.stderr, /[▀▄█]{3}/);
      const [listed] = (await link(['list'])).json;
      assert.equal(
        listed.streamPort,
        simulator.streamPort,
        'learnt from the recorder',
      );
      assert.doesNotMatch(JSON.stringify(listed), /secret|Seed/);

      const device = [
        ...HIKVISION,
        '--serial',
        SERIAL,
        '--host',
        '127.0.0.1',
        '--port',
        port,
        '--no-lan',
      ];
      const probe = env => dvrViewer(['probe', ...device], env);
      await until(async () => (await probe(trusting)).status === 0);
      const out = join(folder, 'clip.mp4');
      const save = [
        'save',
        ...device,
        '--channel',
        2,
        '--seconds',
        1,
        '--out',
        out,
      ];
      assert.equal((await dvrViewer(save, trusting)).status, 0);
      assert.ok(statSync(out).size > 1000);
      assert.equal(
        (await probe(ENV)).json.error,
        'rendezvousUnreachable',
        'an unknown certificate',
      );

      assert.equal((await link(['remove', SERIAL.toLowerCase()])).status, 0);
      await until(
        async () => (await probe(trusting)).json.error === 'linkOffline',
      );
      const free = () => dvrViewer(['rendezvous', 'free', SERIAL, ...claims]);
      assert.deepEqual([(await free()).status, (await free()).status], [0, 1]);
      assert.deepEqual(await running.stop('SIGTERM'), [0, null]);
    },
  );

  test('link add checks the login and the label, and refuses an empty password', async t => {
    const {link, add} = await setUp(t);
    assert.equal(
      (await add([], {DVR_PASSWORD: 'wrong'})).json.error,
      'authFailed',
    );
    assert.match(
      (await add([], {DVR_PASSWORD: ''})).json.message,
      /a password first/,
    );
    assert.match(
      (await add(['--label', 'J12345679'])).json.message,
      /does not match/,
    );
    assert.deepEqual((await link(['list'])).json, []);
    assert.equal(
      (await add(['--label', 'rrj12345678'])).json.serialNumber,
      'RRJ12345678',
    );
  });

  test('servers refuse settings that are unsafe or of no use', async t => {
    const {dataDir} = await setUp(t);
    const rendezvous = ['rendezvous', '--port', 0];
    const run = ['link', 'run', ...dataDir, '--no-lan'];
    for (const [args, message, env] of [
      [rendezvous, /Set DVR_RENDEZVOUS_TOKEN/, {DVR_RENDEZVOUS_TOKEN: ''}],
      [[...rendezvous, '--turn', 'turn:127.0.0.1:3478'], /Set DVR_TURN_SECRET/],
      [[...rendezvous, '--turn', 'http://127.0.0.1'], /turn:example/],
      [[...rendezvous, '--listen', '0.0.0.0'], /needs TLS/],
      [run, /give --rendezvous/],
      [[...run, '--rendezvous', '127.0.0.1'], /HOST:PORT/],
    ]) {
      const {json, status} = await dvrViewer(args, {...ENV, ...env});
      assert.deepEqual([json.error, status], ['badInput', 1]);
      assert.match(json.message, message);
    }
  });

  test(
    'qr saves a code that the app reads, with no password asked for',
    {skip: skipWithout('ffmpeg')},
    async t => {
      const out = join((await setUp(t)).folder, 'code.png');
      const {json} = await dvrViewer([
        ...[
          'qr',
          '--type',
          'dahua',
          '--user',
          '관리자',
          '--serial',
          'abcd12345678',
        ],
        ...['--host', 'meet.example', '--port', 8443, '--out', out],
      ]);
      const pixels = execFileSync('ffmpeg', [
        ...[
          '-v',
          'error',
          '-i',
          out,
          '-f',
          'rawvideo',
          '-pix_fmt',
          'rgba',
          '-',
        ],
      ]);
      const side = Math.sqrt(pixels.length / 4);
      const scanned = readQrPayload(
        jsQR(new Uint8ClampedArray(pixels), side, side).data,
      );
      assert.deepEqual(scanned, json);
      assert.deepEqual(
        [scanned.serialNumber, scanned.userId],
        ['ABCD12345678', '관리자'],
      );
    },
  );
});
