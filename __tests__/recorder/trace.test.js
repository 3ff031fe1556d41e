// A report tells what went on, on every family and protocol, and gives nothing away.
import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {simulatorConnection} from '../../desktop/demo.js';
import {nodeSockets} from '../../node/sockets.js';
import {startSimulator} from '../../simulator/index.js';
import {systemTimers} from '../../src/core/timers.js';
import {hashPassword} from '../../src/families/xiongmai/login.js';
import {createLog} from '../../src/recorder/trace/log.js';
import {createMask} from '../../src/recorder/trace/mask.js';
import {writeReport} from '../../src/recorder/trace/report.js';
import {dvrViewer} from '../support/commandLine.js';
import {openRecorder} from '../support/openRecorder.js';
import {BAICHUAN_ONLY} from '../support/reolink.js';

const PASSWORD = 'Zebra!crossing';
const SERIAL = 'K98765432';
const CLOSED = {streamPortClosed: true};
const SECRET_ON_WIRE =
  /(?:response="|nonce="|Basic |token=|cookie: |Session: |:Password [^>]*>|:Nonce [^>]*>)([\w+/=-]{8,})/gi;

const assertKeepsSecrets = (report, sent = '') => {
  const onWire = Array.from(sent.matchAll(SECRET_ON_WIRE), match => match[1]);
  for (const secret of [
    'Zebra',
    'crossing',
    hashPassword(PASSWORD),
    btoa(`admin:${PASSWORD}`),
    SERIAL,
    'Entrance',
    ...onWire,
  ]) {
    assert.ok(!report.toLowerCase().includes(secret.toLowerCase()), secret);
  }
  // An address, a hash, or bytes of a picture.
  assert.doesNotMatch(report, /127\.0\.0|192\.168|[\da-f]{24}|\ufffd/i);
};

describe('the report of a session', {concurrency: 4}, () => {
  for (const [name, settings, ...told] of [
    [
      'hikvision',
      {},
      /GET \/ISAPI\/System\/deviceInfo/,
      /<model>DS-/,
      /a=rtpmap:96 H264/,
    ],
    [
      'hikvision through HTTP',
      {quirks: CLOSED},
      /x-rtsp-tunnelled/,
      /> DESCRIBE/,
    ],
    [
      'dahua with Basic',
      {quirks: {basicOnly: true}, device: {trust: {allowBasic: true}}},
      /Authorization: Basic/,
      /action=findNextFile/,
    ],
    ['dahua through a WebSocket', {quirks: CLOSED}, /< 101/, /> PLAY/],
    ['hanwha', {}, /msubmenu=deviceinfo/, /Model=[A-Z]{3}-/],
    ['uniview', {}, /\/LAPI\/V1\.0\//, /"StatusCode":0/],
    [
      'onvif',
      {quirks: {soapLogin: 'token'}},
      /GetProfilesResponse/,
      /<wsse:Password .*?><\d+></,
    ],
    ['xiongmai', {}, /> DVRIP 1413 OPMonitor/, /"Ret":100/],
    ['reolink', {}, /cmd=Login/, /token=<\d+>/],
    ['reolink by FLV', {quirks: CLOSED}, /GET \/flv\?/],
    [
      'reolink on Baichuan',
      BAICHUAN_ONLY,
      /< Baichuan 80, status 200/,
      /<firmwareVersion>/,
    ],
    [
      'rtsp with the password in its path',
      {
        device: {
          subPath: '/channel1/sub?a={password}',
          trust: {allowBasic: true},
        },
      },
      /> SETUP/,
    ],
  ]) {
    test(name, async t => {
      let sent = '';
      const connect = async target => {
        const socket = await nodeSockets.connect(target);
        const write = socket.write.bind(socket);
        socket.write = bytes => {
          sent += Buffer.from(bytes);
          return write(bytes);
        };
        return socket;
      };
      const {client, info, watch} = await openRecorder(t, {
        ...settings,
        type: name.split(' ')[0],
        channels: 1,
        password: PASSWORD,
        serial: SERIAL,
        reach: async (_, options, simulator) => ({
          device: simulatorConnection(options, simulator),
          engineOptions: {sockets: {...nodeSockets, connect}},
        }),
      });
      await watch(await client.liveStream(1, 'sub'), 2);
      if (info.supportsPlayback) {
        await client.segments(new Date().toISOString().slice(0, 10), [1]);
      }
      await client.close();
      const report = await client.report();
      assertKeepsSecrets(report, sent);
      for (const pattern of [
        ...told,
        /h264 key frame, NAL type:bytes .*7:\d+/,
      ]) {
        assert.ok(pattern.test(report), String(pattern));
      }
    });
  }
});

test('--trace is written when the command fails too, and names the cause', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-trace-'));
  const {port, close, recorder} = await startSimulator({
    type: 'dahua',
    serial: SERIAL,
    password: 'other',
  });
  t.after(() => close().then(() => rmSync(folder, {recursive: true})));
  const probe = file =>
    dvrViewer(
      `probe --type dahua --user admin --host 127.0.0.1:${port} --trace`
        .split(' ')
        .concat(join(folder, file)),
      {DVR_PASSWORD: PASSWORD},
    );
  assert.equal((await probe('no/such.txt')).json.error, 'badInput');
  assert.equal(recorder.failedLogins, 0);
  assert.equal((await probe('trace.txt')).json.error, 'authFailed');
  const report = readFileSync(join(folder, 'trace.txt'), 'utf8');
  assertKeepsSecrets(report);
  assert.match(report, /Authorization: Digest[^]*< 401[^]*code: authFailed/);
});

const reportOf = (...entries) => {
  const log = createLog(systemTimers);
  entries.forEach(entry => log.add({title: 'entry', ...entry}));
  return writeReport(log.entries(), createMask({secrets: [], identifiers: []}));
};

test('a secret that we were never told of is hidden, wherever the reply is cut', () =>
  fc.assert(
    fc.property(
      fc.stringMatching(/^Qz7x[a-zA-Z\d]{4,20}$/),
      fc.constantFrom(
        'wpaPsk',
        'PassWord',
        'Token',
        'x',
        'name',
        'verificationCode',
      ),
      fc.nat(200),
      (secret, name, cutAt) => {
        const bodies = [
          `<a ${name}="${secret}"><${name}>${secret}</${name}><b/>${secret}<![CDATA[${secret}]]></a>`,
          `{"model":"A","${name}":"${secret}","list":["${secret}"]}`,
          `table.A[0].${name}=${secret}\r\n${secret}\r\n`,
          `v=0\r\na=crypto:1 inline:${secret}\r\na=control:rtsp://u:${secret}@h/${secret}\r\n`,
          `<uri>rtsp://h/a?${name}=${secret}&amp;b=1</uri>`,
        ];
        assert.doesNotMatch(
          reportOf(
            {
              target: `/${secret}/a?${name}=${secret}`,
              fields: {[name]: secret, 'set-cookie': `a=${secret}`},
            },
            ...bodies.map(body => ({body: body.slice(0, cutAt)})),
          ),
          /Qz7x/,
        );
      },
    ),
    {seed: 12, numRuns: 200},
  ));

test('a long session keeps its beginning and its end, in under a megabyte', () => {
  const log = createLog(systemTimers);
  const body = new Uint8Array(1024 * 1024);
  for (let count = 1; count <= 5000; count++) {
    log.add({title: `entry ${count}`, body});
  }
  const entries = log.entries();
  assert.deepEqual(
    [entries[0].title, entries.at(-1).title],
    ['entry 1', 'entry 5000'],
  );
  assert.ok(
    entries.reduce(
      (bytes, entry) => bytes + (entry.body?.buffer.byteLength ?? 0),
      0,
    ) < 1e6,
  );
});
