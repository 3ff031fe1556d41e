// The ONVIF driver against the simulator's quirks. What all families share is in the contract suite.
import assert from 'node:assert/strict';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {describe, test} from 'node:test';
import {systemTimers} from '../../src/core/timers.js';
import {usernameToken} from '../../src/families/onvif/envelope.js';
import {offsetMinutesAt} from '../../src/core/zone.js';
import {openDriver} from '../support/openDriver.js';
import {driverAgainst} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

const HOUR_MS = 3600000;
const DAY_MS = Date.parse('2026-06-10T00:00:00Z');
const DAY = {startMs: DAY_MS, endMs: DAY_MS + 24 * HOUR_MS};
const file = (from, to, kind, channel = 2) => ({
  channel,
  startMs: DAY_MS + from * HOUR_MS,
  endMs: DAY_MS + to * HOUR_MS,
  kind,
});
const FOOTAGE = [
  file(-1, 1, 'normal'),
  file(1, 2, 'event'),
  file(2, 3, 'normal'),
  file(5, 6, 'event'),
  file(8, 9, 'normal', 3),
];
const STILL = {pan: 0, tilt: 0, zoom: 0};

const open = (t, quirks, more) =>
  openDriver(t, {
    type: 'onvif',
    timeZone: 'UTC',
    now: DAY_MS + 48 * HOUR_MS,
    footage: FOOTAGE,
    quirks,
    ...more,
  });

const hoursOf = segments =>
  segments.map(
    ({startMs, endMs, kind}) =>
      `${(startMs - DAY_MS) / HOUR_MS}-${(endMs - DAY_MS) / HOUR_MS} ${kind}`,
  );

const firstFrame = async opening => {
  const frames = [];
  const source = await opening({
    frame: frame => frames.push(frame),
    end: () => {},
  });
  await until(() => frames.length > 0);
  await source.close();
  return Buffer.concat(frames[0].nals).toString('latin1');
};

describe('ONVIF driver', {concurrency: 4}, () => {
  test('a token matches the one that npm onvif makes', () => {
    const token = usernameToken(
      {userId: 'a<b', password: 'test-only'},
      Date.parse('2027-01-06T06:09:57.496Z'),
      Buffer.from('BTxIukEKNH0EqK/GEzDEsg==', 'base64'),
    );
    assert.ok(
      token.includes('>lqY1Jrlu4vKnCYQFbx8eTIoCRNM=<') &&
        token.includes('>a&lt;b<'),
    );
  });

  for (const quirks of [
    {soapLogin: 'digest', offersSha256: true},
    {soapLogin: 'digest', clockNeedsLogin: true},
    {soapLogin: 'token'},
    {soapLogin: 'token', clockNeedsLogin: true},
  ]) {
    test(`${JSON.stringify(quirks)}: no failed login, and one for a wrong password`, async t => {
      // Only the clock call can tell a token's client the time.
      const clock = quirks.clockNeedsLogin ? {now: Date.now} : {};
      const right = await open(t, quirks, clock);
      assert.equal(right.facts.channels.length, 4);
      assert.equal(right.recorder.failedLogins, 0);

      const login = {userId: 'admin', password: 'wrong'};
      const wrong = await open(t, quirks, {
        ...clock,
        connect: false,
        context: {login},
      });
      await assert.rejects(wrong.driver.connect({}), {code: 'authFailed'});
      await assert.rejects(wrong.driver.connect({}), {code: 'authFailed'});
      assert.equal(wrong.recorder.failedLogins, 1);
    });
  }

  test('tokens follow a clock that jumps after connect', async t => {
    let jumpMs = 0;
    const context = {timers: {...systemTimers, now: () => Date.now() + jumpMs}};
    const {driver} = await open(t, {soapLogin: 'token'}, {context});
    jumpMs = HOUR_MS;
    assert.match(
      await firstFrame(sink =>
        driver.openLive({channel: 1, stream: 'sub'}, sink),
      ),
      /1,sub,live/,
    );
  });

  for (const quirks of [
    {mediaVersion: 1},
    {mediaVersion: 2},
    {brokenMedia2: true},
    {brokenMedia2: 'streams'},
    {noGetServices: true},
    {bareProfiles: true},
  ]) {
    test(`${JSON.stringify(quirks)}: channels, both streams, a still and a key frame`, async t => {
      const {driver, facts, recorder} = await open(
        t,
        {...quirks, keyFrameOnOpen: true},
        {channels: [2, 5, 11]},
      );
      const {channels, alarmOutputCount, supportsReverse} = {
        ...facts,
        ...(await driver.describe({})),
      };
      assert.deepEqual(
        channels.map(({number, ptz}) => [number, ptz]),
        [
          [2, true],
          [5, false],
          [11, false],
        ],
      );
      assert.deepEqual([alarmOutputCount, supportsReverse], [4, true]);
      for (const stream of ['main', 'sub']) {
        const frame = await firstFrame(sink =>
          driver.openLive({channel: 5, stream}, sink),
        );
        assert.ok(frame.includes(`5,${stream},live`));
      }
      assert.deepEqual(
        Buffer.from(await driver.still({channel: 5})),
        recorder.still(5),
      );
      await driver.requestKeyFrame({channel: 5, stream: 'sub'});
      assert.equal(recorder.keyFrameRequests.length, 1);
    });
  }

  for (const quirks of [{}, {noUtcTime: true}, {noLocalTime: true}]) {
    test(`${JSON.stringify(quirks)}: January's connect knows July's offset`, async t => {
      const now = Date.parse('2027-01-15T12:00Z');
      const {facts} = await open(t, quirks, {
        timeZone: 'America/New_York',
        now,
        context: {timers: {...systemTimers, now: () => now - 720000}},
      });
      const {zone, skewMs} = facts.clock;
      assert.deepEqual(
        [offsetMinutesAt(zone, now), offsetMinutesAt(zone, DAY_MS)],
        [-300, -240],
      );
      assert.equal(Math.floor(skewMs / 60000), 12);
    });
  }

  for (const quirks of [
    {},
    {recordingLink: 'source'},
    {recordingLink: 'none'},
    {searchPageSize: 1, queuedSearch: true},
    {maxSearches: 1},
  ]) {
    test(`${JSON.stringify(quirks)}: each channel's own footage, with motion as events`, async t => {
      const {driver, recorder} = await open(t, quirks);
      const days = await Promise.all(
        [1, 2, 3].map(channel => driver.segments({channel, ...DAY})),
      );
      assert.deepEqual(
        days.map(day => [...new Set(hoursOf(day))]),
        [
          [],
          ['0-1 normal', '1-2 event', '2-3 normal', '5-6 event'],
          ['8-9 normal'],
        ],
      );
      assert.equal(recorder.open.searches, 0);
    });
  }

  test('without stored motion all footage is normal', async t => {
    const {driver} = await open(t, {noMotionSearch: true});
    assert.deepEqual(hoursOf(await driver.segments({channel: 2, ...DAY})), [
      '0-3 normal',
      '5-6 normal',
    ]);
  });

  test('a month is one search', async t => {
    const {driver, recorder} = await open(t);
    const {hold} = recorder;
    let searches = 0;
    recorder.hold = kind => {
      searches += kind === 'searches' ? 1 : 0;
      return hold(kind);
    };
    assert.deepEqual(await driver.days({channel: 2, month: '2026-06'}), [
      '2026-06-09',
      '2026-06-10',
    ]);
    assert.equal(searches, 1);
  });

  test('closing the driver ends a search that is under way', async t => {
    const {driver, recorder} = await open(t, {
      searchPageSize: 1,
      replyDelayMs: 50,
    });
    const refused = assert.rejects(driver.segments({channel: 2, ...DAY}), {
      code: 'cancelled',
    });
    await until(() => recorder.open.searches === 1);
    await driver.close();
    await refused;
    assert.equal(recorder.open.searches, 0);
  });

  for (const [quirks, played] of [
    [{}, 'sub'],
    [{mainOnlyRecording: true}, 'main'],
  ]) {
    test(`${JSON.stringify(quirks)}: a request for the sub stream plays the ${played} recording`, async t => {
      const {driver} = await open(t, quirks);
      const request = {
        channel: 2,
        stream: 'sub',
        speed: 1,
        fromMs: DAY_MS,
        untilMs: DAY.endMs,
      };
      const frame = await firstFrame(sink =>
        driver.openPlayback(request, sink),
      );
      assert.ok(frame.includes(`2,${played},playback,key,${DAY_MS}`));
    });
  }

  test('ten connections play ten of sixteen channels, and the rest are busy', async t => {
    const {driver} = await open(t, {maxConnections: 10}, {channels: 16});
    const sink = {frame: () => {}, end: () => {}};
    const openLive = channel =>
      driver.openLive({channel, stream: 'sub'}, sink).then(
        () => 'playing',
        ({code}) => code,
      );
    const first = await openLive(1);
    const others = await Promise.all(
      Array.from({length: 15}, (_, index) => openLive(index + 2)),
    );
    assert.deepEqual([first, ...others].sort(), [
      ...Array(6).fill('busy'),
      ...Array(10).fill('playing'),
    ]);
  });

  test('a device without Profile G is live only', async t => {
    const {facts} = await open(t, {noRecording: true});
    assert.deepEqual(
      [facts.supportsPlayback, facts.supportsReverse],
      [false, false],
    );
  });

  for (const quirks of [
    {ptzStop: 'refused'},
    {ptzStop: 'ignored'},
    {oneAxisAtATime: true},
  ]) {
    test(`${JSON.stringify(quirks)}: the camera does as the last command says`, async t => {
      const {driver, recorder} = await open(t, quirks);
      for (const move of [
        {pan: 1, tilt: -1},
        {zoom: 1},
        {pan: -1, zoom: -1},
        {},
      ]) {
        const command = {channel: 1, ...STILL, ...move};
        await driver.ptz(command);
        assert.deepEqual(recorder.ptzLog.at(-1), command);
      }
    });
  }

  test('a zoom-only camera is never asked to turn', async t => {
    const {driver, recorder} = await open(t, {zoomOnlyChannels: [1]});
    await driver.ptz({channel: 1, pan: 1, tilt: 0, zoom: 1});
    assert.deepEqual(recorder.ptzLog, [{channel: 1, ...STILL, zoom: 1}]);
  });

  for (const [quirks, states] of [
    [{needsReferenceParameters: true}, [false, true]],
    [{noRelayEvents: true}, [null, null]],
  ]) {
    test(`${JSON.stringify(quirks)}: a switched relay reads ${states[1]}`, async t => {
      const {driver, recorder} = await open(t, quirks, {alarmOutputs: 2});
      await driver.setAlarm(1, true);
      assert.deepEqual(recorder.alarms, [false, true]);
      assert.deepEqual(await driver.readAlarms(), states);
    });
  }
});

test('a digest that is refused by a fault, and not by 401, is sent once', async t => {
  const envelope = body => `<Envelope><Body>${body}</Body></Envelope>`;
  const OPEN_TO_ALL = {
    GetSystemDateAndTime: '',
    GetServices:
      '<Service><Namespace>http://www.onvif.org/ver10/media/wsdl</Namespace><XAddr>http://camera/media</XAddr></Service>',
  };
  let refusals = 0;
  const server = createServer(async (request, response) => {
    const [, name] = /Body><\w+:(\w+)/.exec(await text(request));
    if (name in OPEN_TO_ALL) {
      response.end(
        envelope(`<${name}Response>${OPEN_TO_ALL[name]}</${name}Response>`),
      );
    } else if (request.headers.authorization) {
      refusals += 1;
      response
        .writeHead(400)
        .end(
          envelope('<Fault><Code><Value>NotAuthorized</Value></Code></Fault>'),
        );
    } else {
      response
        .writeHead(401, {'WWW-Authenticate': 'Digest realm="r", nonce="n"'})
        .end();
    }
  });
  const driver = await driverAgainst(t, 'onvif', server);
  await assert.rejects(driver.connect({}), {code: 'authFailed'});
  await assert.rejects(driver.readAlarms(), {code: 'authFailed'});
  assert.equal(refusals, 1);
});
