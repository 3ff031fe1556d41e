// The Reolink driver against scripted firmware quirks.
import assert from 'node:assert/strict';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {describe, test} from 'node:test';
import {inspect} from 'node:util';
import {systemTimers} from '../../src/core/timers.js';
import {ptzMove} from '../../src/families/reolink/ptz.js';
import {kindOfFile} from '../../src/families/reolink/fileNames.js';
import {skipWithout} from '../support/needs.js';
import {H264, INDEX_FIRST, encodeFile} from '../support/recordingFiles.js';
import {collectingSink, driverAgainst} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

const PASSWORD = 'Marker=9@x';
const MIDNIGHT = Date.parse('2026-04-17T00:00Z');
const DAY = {channel: 2, startMs: MIDNIGHT, endMs: MIDNIGHT + 86400000};

const timeOf = ms => {
  const [year, mon, day, hour, min, sec] = new Date(ms)
    .toISOString()
    .match(/\d+/g)
    .map(Number);
  return {year, mon, day, hour, min, sec};
};
const refusal = (rspCode, more) => ({code: 1, error: {rspCode, ...more}});
const success = value => ({code: 0, value});

/** One file, which begins three seconds before midnight and is listed only on that day. */
const listing =
  nameFor =>
  ({Search: {streamType, StartTime}}) => {
    const entry = {
      StartTime: timeOf(MIDNIGHT - 3000),
      EndTime: timeOf(MIDNIGHT + 3597000),
      PlaybackTime: timeOf(MIDNIGHT - 7203000),
      name: nameFor(streamType),
    };
    return success({SearchResult: StartTime.day === 16 ? {File: [entry]} : {}});
  };

const USUAL = {
  GetDevInfo: () =>
    success({DevInfo: {model: 'RLN8-410', type: 'NVR', channelNum: 2}}),
  GetTime: () => success({Time: {...timeOf(Date.now()), timeZone: 0}}),
  Search: listing(() => undefined),
};

/**
 * `commands` answer by name, given their `param`. `intercept(request, response)`
 * returns true for a request that it has answered. Other files are not found.
 */
const start = async (
  t,
  {commands, intercept, context, password = PASSWORD, connect = true} = {},
) => {
  const heard = [];
  const tokens = new Set();
  const session = {
    Login() {
      const name = `token${heard.length}`;
      tokens.add(name);
      return success({Token: {name, leaseTime: 3600}});
    },
    Logout: (param, token) => success(tokens.delete(token)),
  };
  const server = createServer(async (incoming, response) => {
    const {pathname, searchParams} = new URL(incoming.url, 'http://device');
    const body = await text(incoming);
    const request = {
      name: searchParams.get('cmd') ?? pathname,
      url: incoming.url,
      token: searchParams.get('token'),
      body,
    };
    heard.push(request);
    if (intercept?.(request, response)) {
      return;
    }
    const answers = {...session, ...USUAL, ...commands};
    const answer = ({cmd, param}) =>
      cmd === 'Login' || tokens.has(request.token)
        ? (answers[cmd]?.(param, request.token) ?? refusal(-9))
        : refusal(-6);
    response.statusCode = body ? 200 : 404;
    response.end(body && JSON.stringify(JSON.parse(body).map(answer)));
  });
  const driver = await driverAgainst(t, 'reolink', server, {
    login: {userId: 'admin', password},
    trust: {allowBasic: true},
    ...context,
  });
  return {
    driver,
    heard,
    tokens,
    names: () => heard.map(({name}) => name),
    facts: connect && (await driver.connect()),
  };
};

const serving =
  (route, body) =>
  ({name}, response) =>
    name === route && response.end(body);

describe('Reolink login', {concurrency: true}, () => {
  for (const [what, options, expected] of [
    [
      'without TLS or consent',
      {context: {trust: {}}},
      {code: 'consentNeeded', reason: 'basic'},
    ],
    [
      'to a router’s page',
      {intercept: (request, response) => response.end('<html>Sign in</html>')},
      {code: 'wrongType', reason: 'webPage'},
    ],
    [
      'when it is too long',
      {password: PASSWORD.padEnd(32)},
      {code: 'badInput', reason: 'password'},
    ],
  ]) {
    test(`the password is not sent ${what}`, async t => {
      const {driver, heard} = await start(t, {...options, connect: false});
      const {code, details} = await driver.connect().catch(thrown => thrown);
      assert.deepEqual({code, reason: details.reason}, expected);
      await driver.close();
      assert.doesNotMatch(JSON.stringify(heard), /Marker|Logout/);
    });
  }

  test('a lock-out gives its time, is not tried again, and does not echo the password', async t => {
    const Login = () =>
      refusal(-502, {
        detail: PASSWORD,
        auth_warning_info: {remain_times: 0, unlock_time: 240},
      });
    const {driver, names} = await start(t, {commands: {Login}, connect: false});
    const error = await driver.connect().catch(thrown => thrown);
    await assert.rejects(driver.still({channel: 1}), {
      code: 'lockedOut',
      details: {secondsLeft: 240},
    });
    assert.deepEqual(names(), ['GetDevInfo', 'Login']);
    assert.doesNotMatch(inspect(error), /Marker/);
  });

  test('one token serves every call, is renewed early or when forgotten, and is logged out', async t => {
    let nowMs = Date.now();
    const {driver, tokens, names} = await start(t, {
      context: {timers: {...systemTimers, now: () => nowMs}},
    });
    const searchThrice = () =>
      Promise.all([1, 2, 3].map(() => driver.segments(DAY)));
    nowMs += 56 * 60000;
    await searchThrice();
    assert.equal(tokens.size, 1);
    tokens.clear();
    await searchThrice();
    await driver.close();
    assert.equal(tokens.size, 0);
    assert.deepEqual(
      names().filter(name => name.startsWith('Log')),
      ['Login', 'Logout', 'Login', 'Login', 'Logout'],
    );
  });

  test('a login still in flight at close gives its token back', async t => {
    let closing;
    const intercept = ({name}) => {
      closing ??= name === 'Login' ? driver.close() : undefined;
    };
    const {driver, tokens, names} = await start(t, {intercept, connect: false});
    await driver.connect().catch(() => {});
    await closing;
    assert.deepEqual([names().includes('Logout'), tokens.size], [true, 0]);
  });

  test('connect outlives a 502, a batch that fails whole, and calls that the device lacks', async t => {
    const overloaded = new Set(['Login']);
    const intercept = ({name, body}, response) =>
      JSON.parse(body).length > 1
        ? response.end(JSON.stringify([refusal(-8)]))
        : overloaded.delete(name) && response.writeHead(502).end();
    const {facts} = await start(t, {intercept});
    assert.deepEqual(
      [facts.model, facts.serialNumber, facts.channels.length],
      ['RLN8-410', null, 2],
    );
  });
});

test('every trigger in a file name is an event, and a hub’s second version has them one bit later', () => {
  const eventBits = (opening, digits) =>
    Array.from({length: digits * 4}, (_, bit) => bit)
      .filter(bit => {
        const flags = (1n << BigInt(digits * 4 - 1 - bit)).toString(16);
        const name = `Mp4Record/2024-08-27/${opening}_${flags.padStart(digits, '0')}_61B6F0.mp4`;
        return kindOfFile(name) === 'event';
      })
      .join(' ');
  const camera = '17 18 19 20 24 25 26 27';
  assert.equal(eventBits('RecM03_20240827_090302_090334', 7), camera);
  assert.equal(eventBits('RecS0A_DST20240827_090302_090334_0', 14), camera);
  assert.equal(
    eventBits('RecM01_20240827_090302_090334_0_800_800', 10),
    `${camera} 35 36 37`,
  );
  assert.equal(
    eventBits('RecM04_DST20240827_090302_090334_0_800_800', 10),
    '17 18 19 20 21 22 25 26 27 35 36 37',
  );
  assert.equal(kindOfFile('1-0-0120'), 'normal');
});

test('PTZ sends a speed only where it is taken, and no diagonal to a four-way camera', () => {
  const move = {pan: 1, tilt: -1, zoom: 0};
  assert.deepEqual(ptzMove(move, {takesSpeed: true}), {
    op: 'RightDown',
    speed: 32,
  });
  assert.deepEqual(ptzMove(move, {hasDiagonals: false}), {
    op: 'Right',
  });
  assert.deepEqual(ptzMove({...move, pan: 0, tilt: 0}, {takesSpeed: true}), {
    op: 'Stop',
  });
});

describe(
  'Reolink playback',
  {skip: skipWithout('ffmpeg'), concurrency: true},
  () => {
    const play = async (driver, request) => {
      const [segment] = await driver.segments(DAY);
      const sink = collectingSink();
      const source = await driver.openPlayback(
        {
          channel: 2,
          stream: 'main',
          segment,
          fromMs: MIDNIGHT + 58500,
          ...request,
        },
        sink,
      );
      await until(() => sink.ends.length > 0);
      assert.deepEqual(sink.ends, [undefined]);
      return {
        source,
        frames: sink.frames,
        firstMs: sink.frames[0].recordedAt - segment.startMs,
      };
    };
    const flv = (options = '') =>
      encodeFile(`${H264} -bf 0 -c:a aac ${options}-f flv`);

    for (const [clock, options] of [
      ['the seek', ''],
      ['the file’s start', '-output_ts_offset 60 '],
    ]) {
      test(`the Playback command plays yesterday’s last file, with times that count from ${clock}`, async t => {
        const {driver, heard} = await start(t, {
          intercept: serving('Playback', flv(options)),
        });
        const {source, firstMs} = await play(driver, {audio: true});
        assert.deepEqual([source.audio.codec, firstMs], ['aac', 60000]);
        assert.deepEqual(source.notices, options ? [] : ['timeEstimated']);
        assert.match(
          heard.at(-1).url,
          /&channel=1&type=0&start=20260416235957&seek=60&source=20260416215957&playbackTime=20260416215957&token=/,
        );
      });
    }

    test('the FLV service is the second route, is remembered, and is busy when it turns one more away', async t => {
      const files = [flv(), flv()];
      const intercept = ({name}, response) =>
        name === '/flv' &&
        (files.length > 0 ? response.end(files.pop()) : response.destroy());
      const {driver, heard, names} = await start(t, {intercept});
      await play(driver);
      await play(driver);
      await assert.rejects(play(driver), {code: 'busy'});
      assert.equal(names().filter(name => name === 'Playback').length, 1);
      assert.ok(
        heard
          .findLast(({name}) => name === '/flv')
          .url.endsWith(
            `&start=20260416215957&seek=60&user=admin&password=${PASSWORD}`,
          ),
      );
    });

    test('with no route left, the message says what to change', async t => {
      const {driver, names} = await start(t, {password: 'Marker#1'});
      await assert.rejects(play(driver), {
        code: 'badInput',
        details: {reason: 'password'},
      });
      assert.ok(!names().includes('/flv'));
      const error = await play((await start(t)).driver).catch(thrown => thrown);
      assert.match(error.message, /RTMP/);
      assert.doesNotMatch(inspect(error), /Marker/);
    });

    test('an H.265 camera plays its sub-stream MP4, which can go at any speed', async t => {
      const file = encodeFile(`${H264} ${INDEX_FIRST}`);
      const {driver, heard} = await start(t, {
        commands: {
          GetEnc: () => success({Enc: {mainStream: {vType: 'h265'}}}),
          Search: listing(stream => `Mp4Record/${stream}.mp4`),
        },
        intercept: ({name}, response) =>
          name === 'Download' && response.end(file),
      });
      const {frames, firstMs} = await play(driver);
      assert.deepEqual(
        [frames.length, firstMs, driver.playback.speeds],
        [50, 0, [1, 2, 4, 8]],
      );
      assert.match(
        heard.at(-1).url,
        /cmd=Download&source=Mp4Record\/sub\.mp4&/,
      );
    });
  },
);
