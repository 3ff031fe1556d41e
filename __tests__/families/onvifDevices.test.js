// The ONVIF driver against devices as public reports describe them.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {systemTimers} from '../../src/core/timers.js';
import {offsetMinutesAt} from '../../src/core/zone.js';
import {
  countRequests,
  driverOpener,
  failureOf,
  firstPicture,
  playFrom,
  watch,
} from '../support/driverSteps.js';
import {AN_HOUR, NOON} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';
import {until} from '../support/until.js';

const JULY = Date.parse('2026-07-01T10:00Z');
const AROUND_NOON = {startMs: NOON - 60000, endMs: NOON + 60000};
const WRONG = {userId: 'admin', password: 'wrong'};

const open = driverOpener('onvif');

describe('ONVIF clocks', {concurrency: 4}, () => {
  const openInJuly = (t, quirks, {context, ...more} = {}) => {
    const aheadMs = JULY - Date.now();
    const timers = {...systemTimers, now: () => Date.now() + aheadMs};
    return open(
      t,
      {soapLogin: 'token', ...quirks},
      {
        timeZone: 'Europe/Berlin',
        now: JULY,
        context: {timers, ...context},
        ...more,
      },
    );
  };

  for (const [device, quirks, failedLogins] of [
    ['OpenIPC, which gives local time as UTC', {utcIncludes: 'zone'}, 0],
    [
      'the same with no local time',
      {utcIncludes: 'zone', noLocalTime: true},
      1,
    ],
    ['Dahua, which counts summer time in UTC', {utcIncludes: 'summer'}, 1],
  ]) {
    test(`${device}: connects in its true zone, and next time at no cost`, async t => {
      const context = {memory: {}};
      const {facts, recorder} = await openInJuly(t, quirks, {context});
      assert.equal(offsetMinutesAt(facts.clock.zone, JULY), 120);
      assert.ok(Math.abs(facts.clock.skewMs) < 60000);
      const again = await openInJuly(t, quirks, {context});
      assert.deepEqual(
        [recorder.failedLogins, again.recorder.failedLogins],
        [failedLogins, 0],
      );
    });
  }

  for (const [clock, quirks, skewMs, failedLogins] of [
    ['misstates UTC', {utcIncludes: 'zone'}, 0, 2],
    ['is an hour fast', {}, 3600000, 1],
    ['is fast by its offset', {}, 7200000, 1],
  ]) {
    test(`a wrong password costs ${failedLogins} where the clock ${clock}`, async t => {
      const {driver, recorder} = await openInJuly(t, quirks, {
        skewMs,
        connect: false,
        context: {login: WRONG},
      });
      assert.deepEqual(
        [await failureOf(driver.connect({})), recorder.failedLogins],
        ['authFailed', failedLogins],
      );
    });
  }
});

for (const soapLogin of ['digest', 'token']) {
  describe(`ONVIF accounts, by ${soapLogin}`, {concurrency: 2}, () => {
    test('a Hikvision media user is refused only what it may not do', async t => {
      const {driver, facts, recorder} = await open(t, {
        soapLogin,
        openCalls: ['GetServices'],
        forbiddenCalls: [
          'GetDeviceInformation',
          'SetSynchronizationPoint',
          'SetRelayOutputState',
          'FindEvents',
          'Profile_3_',
        ],
        stillsHaveOwnUsers: true,
      });
      const extras = () => [
        driver.still({channel: 1}),
        driver.requestKeyFrame({channel: 1, stream: 'sub'}),
      ];
      const refused = [
        ...extras(),
        watch(driver, 3),
        driver.setAlarm(0, true),
        driver.segments({channel: 1, ...AROUND_NOON}),
      ];
      assert.deepEqual(
        await Promise.all(refused.map(failureOf)),
        Array(5).fill('forbidden'),
      );
      assert.deepEqual(
        [facts.model, (await watch(driver, 2)).channel],
        [null, 2],
      );
      const asked = [];
      recorder.on('request', ({path, body}) => asked.push(path + body));
      await Promise.allSettled(extras());
      assert.doesNotMatch(asked.join(), /\/snapshot|Synchronization/);
    });

    test('a page turn after the password was changed costs two failed logins at most', async t => {
      const {client, recorder, tile, ...opened} = await openRecorder(t, {
        type: 'onvif',
        channels: 16,
        quirks: {soapLogin},
      });
      await opened.watch(await client.liveStream(1, 'sub'), 15);
      recorder.password = 'changed';
      const ids = await Promise.all(
        [2, 3, 4, 5, 6, 7, 8, 9, 10].map(channel =>
          client.liveStream(channel, 'sub'),
        ),
      );
      await until(() => ids.every(id => tile(id).state === 'authFailed'));
      assert.ok(recorder.failedLogins <= 2, `${recorder.failedLogins}`);
    });
  });
}

describe('ONVIF devices', {concurrency: 4}, () => {
  for (const [device, soapAction] of [
    ['Pelco', 'needed'],
    ['Illustra', 'refused'],
  ]) {
    test(`${device}, where the action in Content-Type is ${soapAction}, plays`, async t => {
      const {driver, facts} = await open(t, {soapAction});
      assert.ok(facts.clock);
      assert.equal((await watch(driver)).live, true);
    });
  }

  for (const [soapLogin, most] of [
    ['digest', 11],
    ['token', 11],
  ]) {
    test(`connecting by ${soapLogin} and one row of Search take ${most} requests`, async t => {
      const {driver, recorder} = await open(t, {soapLogin}, {connect: false});
      const count = await countRequests(recorder, async () => {
        await driver.connect({isSearchWaiting: () => true});
        await driver.segments({channel: 1, ...AROUND_NOON});
        await driver.describe({});
      });
      assert.equal(count, most);
    });
  }

  test('each failed answer leaves its own fact unknown, and only that is asked again', async t => {
    const {driver, facts, recorder} = await open(
      t,
      {failingCalls: ['GetSystemDateAndTime', 'GetRelayOutputs']},
      {alarmOutputs: 0},
    );
    const {clock, alarmOutputCount, channels} = await driver.describe({});
    assert.deepEqual(
      [facts.clock, clock, alarmOutputCount, channels[0].ptz],
      [null, null, null, true],
    );
    await watch(driver);
    recorder.quirks.failingCalls = [];
    assert.equal(await countRequests(recorder, () => driver.describe({})), 2);
    const known = await driver.describe({});
    assert.deepEqual(
      [known.clock.zone.offsetMinutes, known.alarmOutputCount],
      [0, 0],
    );
  });

  test('a search that fails is an error, and a page size that is refused is dropped', async t => {
    const {driver, recorder} = await open(t, {
      failingCalls: ['GetEventSearchResults'],
      largestPage: 100,
    });
    const search = () => driver.segments({channel: 1, ...AROUND_NOON});
    assert.equal(await failureOf(search()), 'badReply');
    recorder.quirks.failingCalls = [];
    assert.equal((await search()).length, 1);
  });

  for (const [told, quirks, notices] of [
    ['a search by source tells', {}, []],
    ['nothing tells', {ignoresSourceScope: true}, ['cameraAssumed']],
  ]) {
    test(`where ${told} whose a recording is, the notices are [${notices}]`, async t => {
      const {driver} = await open(t, {
        recordingLink: 'none',
        recordingsReversed: true,
        ...quirks,
      });
      const picture = await firstPicture(
        playFrom(driver, {channel: 2, fromMs: NOON}),
      );
      assert.deepEqual([picture.channel, picture.notices], [2, notices]);
    });
  }

  test('a DVC recorder’s pulse reads off once it is over', async t => {
    const {driver, recorder} = await open(
      t,
      {monostableMs: 50},
      {alarmOutputs: 2},
    );
    await driver.setAlarm(0, true);
    await until(() => !recorder.alarms[0]);
    await recorder.setAlarm(1, true);
    assert.deepEqual(await driver.readAlarms(), [false, true]);
    recorder.quirks.failingCalls = ['PullMessages'];
    assert.deepEqual(await driver.readAlarms(), [null, null]);
  });

  test('a DVC recorder, which has no reverse of its own, is stepped backwards', async t => {
    const {play, pictures, recorder} = await openRecorder(t, {
      type: 'onvif',
      ...AN_HOUR,
      quirks: {noReverse: true},
    });
    const [id] = await play(NOON, {direction: 'reverse', speed: 8});
    await until(() => pictures(id).at(-1)?.timeMs <= NOON - 4000);
    assert.ok(recorder.playbackLog.every(({reverse}) => !reverse));
  });

  test('a sub profile with no stream behind it is unsupported', async t => {
    const {driver} = await open(t, {noSubAddress: true});
    assert.equal(await failureOf(watch(driver)), 'unsupported');
  });

  test('of 300 listed presets, those in use are offered', async t => {
    const {driver, recorder} = await open(t, {listsUnusedPresets: true});
    const presets = await driver.presets({channel: 2});
    assert.deepEqual(
      presets.map(({name}) => name),
      ['Gate', 'Door', 'Yard'],
    );
    await driver.goToPreset({channel: 2, id: presets[2].id});
    assert.deepEqual(recorder.presetLog, [{channel: 2, id: 5}]);
  });

  for (const quirks of [{}, {mediaVersion: 1}, {webSocketOnly: true}]) {
    test(`${JSON.stringify(quirks)}: live video comes through the web port`, async t => {
      const {driver} = await open(t, {
        streamPortClosed: true,
        insideAddress: true,
        ...quirks,
      });
      const {channel, stream} = await firstPicture(sink =>
        driver.openLiveOnWebPort({channel: 3, stream: 'sub'}, sink),
      );
      assert.deepEqual([channel, stream], [3, 'sub']);
    });
  }
});
