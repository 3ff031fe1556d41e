import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {dvrViewer, startDvrViewer} from '../support/commandLine.js';
import {skipWithout} from '../support/needs.js';

const PASSWORD = 'p@ss 비밀#1';
const ENV = {DVR_PASSWORD: PASSWORD, TZ: 'America/Los_Angeles'};
const HALF_PAST = Date.parse('2026-03-01T00:30+09:00');
const skip = skipWithout('ffprobe');

describe(
  'the command line, in Los Angeles, on a recorder in Seoul',
  {concurrency: 4},
  () => {
    const folder = mkdtempSync(join(tmpdir(), 'dvr-viewer-'));
    let simulator;
    before(async () => {
      simulator = await startSimulator({
        type: 'onvif',
        channels: 2,
        password: PASSWORD,
        serial: 'SERIAL1234',
        timeZone: 'Asia/Seoul',
        footage: [
          {startMs: HALF_PAST - 3600000, endMs: HALF_PAST - 60000},
          {startMs: HALF_PAST - 60000, endMs: HALF_PAST + 60000},
        ],
      });
    });
    after(async () => {
      await simulator.close();
      rmSync(folder, {recursive: true});
    });

    const run = (command, more = [], env = ENV) =>
      dvrViewer(
        [
          command,
          '--type',
          'onvif',
          '--user',
          'admin',
          '--host',
          '127.0.0.1',
          '--port',
          simulator.port,
          ...more,
        ],
        env,
      );

    const save = async (name, more) => {
      const file = join(folder, name);
      const {status, stdout} = await run('save', [
        '--channel',
        2,
        '--seconds',
        2,
        '--out',
        file,
        ...more,
      ]);
      assert.equal(status, 0, stdout);
      const probeArguments = [
        '-v',
        'error',
        '-of',
        'json',
        '-show_streams',
        '-show_format',
        file,
      ];
      const {streams, format} = JSON.parse(
        execFileSync('ffprobe', probeArguments),
      );
      assert.ok(Math.abs(format.duration - 2) < 0.2, `${format.duration} s`);
      return {
        kinds: streams.map(s => s.codec_type),
        stamps: readStamps(readFileSync(file)),
      };
    };

    test('probe', async () => {
      const {model, ...facts} = (await run('probe')).json;
      assert.equal(typeof model, 'string');
      assert.deepEqual(facts, {
        serialNumber: 'SERIAL1234',
        utcOffsetMinutes: 540,
        supportsReverse: true,
        alarmOutputCount: 4,
        channels: [1, 2].map(number => ({number, name: null, ptz: true})),
      });
    });

    test('days and segments', async () => {
      assert.deepEqual((await run('days', ['--month', '2026-3'])).json, [
        '2026-03-01',
      ]);
      assert.deepEqual(
        (await run('segments', ['--date', '2026-02-28'])).json,
        [1, 2].map(channel => ({
          channel,
          start: '2026-02-28T23:30:00+09:00',
          end: '2026-03-01T00:00:00+09:00',
          kind: 'normal',
        })),
      );
    });

    test('save, live', {skip}, async () => {
      const {kinds, stamps} = await save('live.mp4', ['--stream', 'sub']);
      assert.deepEqual(kinds, ['video', 'audio']);
      assert.ok(
        stamps.every(s => s.live && s.channel === 2 && s.stream === 'sub'),
      );
    });

    for (const [options, lastSecond, kinds] of [
      [[], 2, ['video', 'audio']],
      [['--speed', 2], 4, ['video']],
      [['--speed', 8], 14, ['video']],
      [['--speed', 8, '--reverse'], -14, ['video']],
    ]) {
      test(`save --from ${options.join(' ')}`, {skip}, async () => {
        const saved = await save(`${lastSecond}.mp4`, [
          '--from',
          '2026-03-01T00:30:00',
          ...options,
        ]);
        assert.deepEqual(saved.kinds, kinds);
        assert.equal(saved.stamps[0].timeMs, HALF_PAST);
        assert.equal(
          Math.round((saved.stamps.at(-1).timeMs - HALF_PAST) / 1000),
          lastSecond,
        );
      });
    }

    test('a failed save leaves an earlier file as it was, and nothing else', async () => {
      const file = join(mkdtempSync(join(folder, 'kept-')), 'kept.mp4');
      writeFileSync(file, 'earlier');
      const late = ['--from', '2026-03-01T09:00:00'];
      const {status, json} = await run('save', [
        '--channel',
        1,
        '--seconds',
        1,
        '--out',
        file,
        ...late,
      ]);
      assert.deepEqual([status, json.error], [1, 'noRecording']);
      assert.equal(readFileSync(file, 'utf8'), 'earlier');
      assert.deepEqual(readdirSync(join(file, '..')), ['kept.mp4']);
    });

    test('failures are JSON with a name and status 1, and never show the password', async () => {
      for (const [command, more, env, error, message] of [
        ['probe', [], {DVR_PASSWORD: 'MARKER-wrong'}, 'authFailed', /./],
        ['probe', [], {}, 'passwordNeeded', /DVR_PASSWORD/],
        [
          'probe',
          ['--port', 70000],
          ENV,
          'badInput',
          /port must be from 1 to 65535/,
        ],
        ['probe', ['--type', 'nokia'], ENV, 'badInput', /type must be one of/],
        [
          'probe',
          ['--host', 'http://a:MARKER@127.0.0.1'],
          ENV,
          'badInput',
          /DVR_PASSWORD/,
        ],
        [
          'segments',
          ['--date', '2026-02-30'],
          ENV,
          'badInput',
          /a date such as/,
        ],
        [
          'probe',
          ['--password=MARKER'],
          ENV,
          'badInput',
          /option '--password'/,
        ],
        ['days', [], ENV, 'badInput', /--month/],
        [
          'save',
          ['--channel', 7, '--seconds', 1, '--out', join(folder, 'x')],
          ENV,
          'badInput',
          /channels are 1, 2/,
        ],
      ]) {
        const {status, json, stdout, stderr} = await run(command, more, env);
        assert.deepEqual([status, json.error], [1, error]);
        assert.match(json.message, message);
        assert.doesNotMatch(stdout + stderr, /MARKER/);
      }
    });

    test('simulate runs a recorder that probe can log in to, and Basic takes --allow-basic', async t => {
      const {line, stop} = await startDvrViewer(
        [
          'simulate',
          '--type',
          'dahua',
          '--port',
          0,
          '--channels',
          3,
          '--serial',
          'ABCDEFGH1',
        ],
        {env: ENV},
      );
      t.after(() => stop());
      const pasted = ` http://${/127\.0\.0\.1:\d+/.exec(line)[0]}/doc/login.asp `;
      const probe = (host, ...more) =>
        dvrViewer(
          [
            'probe',
            '--type',
            'dahua',
            '--user',
            'admin',
            '--host',
            host,
            ...more,
          ],
          ENV,
        );
      const {json} = await probe(pasted);
      assert.deepEqual(
        [json.serialNumber, json.channels.length],
        ['ABCDEFGH1', 3],
      );

      const old = await startSimulator({
        type: 'dahua',
        password: PASSWORD,
        quirks: {basicOnly: true},
      });
      t.after(old.close);
      assert.equal(
        (await probe(`127.0.0.1:${old.port}`)).json.error,
        'consentNeeded',
      );
      assert.equal(
        (await probe(`127.0.0.1:${old.port}`, '--allow-basic')).status,
        0,
      );
    });
  },
);
