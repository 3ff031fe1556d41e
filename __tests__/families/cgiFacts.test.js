// Hikvision, Dahua and Hanwha: what one failed, refused or slow answer costs.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {isOffline} from '../../src/core/failures.js';
import {A_FILE, firstPicture, listed, opener} from '../support/cgiDrivers.js';
import {openRecorder, PASSWORD} from '../support/openRecorder.js';
import {until} from '../support/until.js';

const CALLS = {
  hikvision: {
    identity: 'deviceInfo',
    channels: ['inputs/channels', 'InputProxy', 'Streaming/channels'],
    clock: 'System/time',
    outputs: 'System/capabilities',
    ptz: 'PTZCtrl',
    search: 'ContentMgmt/search',
    requestsToOpenSearch: 16,
  },
  dahua: {
    identity: 'magicBox',
    channels: ['Encode', 'ChannelTitle'],
    clock: 'getCurrentTime',
    outputs: 'getOutSlots',
    ptz: 'ptz.cgi',
    search: 'findFile',
    requestsToOpenSearch: 36,
  },
  hanwha: {
    identity: 'deviceinfo',
    channels: ['videosource', 'cameraregister'],
    clock: 'msubmenu=date',
    outputs: 'eventstatus',
    ptz: 'attributes',
    search: 'timeline',
    requestsToOpenSearch: 14,
  },
};

const ptzOf = ({channels}) => channels.map(({ptz}) => ptz);

for (const [type, calls] of Object.entries(CALLS)) {
  const open = opener(type);

  describe(`${type}'s facts`, {concurrency: 4}, () => {
    test('a failed answer is unknown, costs no other, and alone is asked for again', async t => {
      const failingCalls = {[calls.clock]: 500, [calls.outputs]: 503};
      const {driver, facts, recorder, asked} = await open(t, {failingCalls});
      const before = await driver.describe({});
      assert.deepEqual(
        [facts.clock, before.clock, before.alarmOutputCount, ptzOf(before)],
        [null, null, null, [true, true, false, false]],
      );
      assert.equal((await firstPicture(driver.openLive)).channel, 1);
      await assert.rejects(listed(driver), {code: 'badReply'});

      recorder.quirks.failingCalls = {};
      const count = asked().length;
      const after = await driver.describe({});
      assert.deepEqual(
        [
          after.clock.zone.offsetMinutes,
          after.alarmOutputCount,
          asked().length - count,
        ],
        [540, 4, 2],
      );
    });

    test('PTZ that is not answered is unknown, and PTZ that is declined is none', async t => {
      const {driver, recorder} = await open(t, {
        failingCalls: {[calls.ptz]: 503},
        unsupportedCalls: [calls.ptz],
      });
      assert.deepEqual(ptzOf(await driver.describe({})), Array(4).fill(null));
      recorder.quirks.failingCalls = {};
      assert.deepEqual(ptzOf(await driver.describe({})), Array(4).fill(false));
    });

    test('an account that may not ask what the recorder is still watches and searches', async t => {
      const {driver, facts} = await open(t, {forbiddenCalls: [calls.identity]});
      assert.equal(facts.channels.length, 4);
      assert.equal(
        (await firstPicture(driver.openLive, {channel: 3})).channel,
        3,
      );
      assert.deepEqual(await listed(driver), A_FILE);
    });

    test('an account that may list no channels gets those entered by hand', async t => {
      const {facts} = await open(
        t,
        {forbiddenCalls: calls.channels},
        {device: {channelCount: 3}},
      );
      assert.deepEqual(
        facts.channels.map(({number}) => number),
        [1, 2, 3],
      );
    });

    test('an account that may ask nothing is forbidden, and no other kind of device', async t => {
      const {driver, asked} = await open(
        t,
        {forbiddenCalls: ['/']},
        {connect: false},
      );
      await assert.rejects(driver.connect({}), {code: 'forbidden'});
      // The challenge, and two that carry the password.
      assert.equal(asked().length, 3);
    });

    test('channel lists that fail are not taken for one camera', async t => {
      const failingCalls = Object.fromEntries(
        calls.channels.map(part => [part, 500]),
      );
      const {driver} = await open(t, {failingCalls}, {connect: false});
      await assert.rejects(driver.connect({}), {code: 'badReply'});
    });

    test('a recorder that is starting is offline', async t => {
      for (const status of [200, 500, 502, 503]) {
        const {driver} = await open(
          t,
          {failingCalls: {'/': status}},
          {connect: false},
        );
        await assert.rejects(
          driver.connect({}),
          error => error.code === 'unreachable' && isOffline(error),
        );
      }
    });

    test('a search that fails or is forbidden is no empty day', async t => {
      const {driver, recorder} = await open(t, {
        forbiddenCalls: [calls.search],
      });
      await assert.rejects(listed(driver), {code: 'forbidden'});
      for (const status of [404, 500, 501, 503]) {
        recorder.quirks.failingCalls = {[calls.search]: status};
        await assert.rejects(
          listed(driver),
          ({details}) =>
            details.asked.includes(calls.search) &&
            details.got === `HTTP ${status}`,
        );
      }
    });

    test('an output switched at the recorder reads as it is', async t => {
      const {driver, recorder} = await open(t, {}, {alarmOutputs: 2});
      await driver.describe({});
      assert.deepEqual(await driver.readAlarms(), [false, false]);
      recorder.alarms[1] = true;
      assert.deepEqual(await driver.readAlarms(), [false, true]);
    });

    test('a page turned after the password was changed costs two failed logins at most', async t => {
      const {client, recorder, info, watch, tile} = await openRecorder(t, {
        type,
        channels: 17,
        quirks: {lockAfter: 99, keyFrameOnOpen: true},
      });
      await watch(await client.liveStream(1, 'sub'), 3);
      recorder.password = 'changed';
      const ids = await Promise.all(
        info.channels
          .slice(1)
          .map(({number}) => client.liveStream(number, 'sub')),
      );
      await until(() => ids.every(id => tile(id)?.state === 'authFailed'));
      assert.ok(
        [1, 2].includes(recorder.failedLogins),
        `${recorder.failedLogins} failed`,
      );
    });

    test(`connecting and opening Search take ${calls.requestsToOpenSearch} requests`, async t => {
      const {client, recorder} = await openRecorder(t, {
        type,
        timeZone: 'Asia/Seoul',
        footage: [{startMs: Date.now() - 48 * 3600000, endMs: Infinity}],
        connect: false,
      });
      const targets = [];
      recorder.on('request', ({target}) => targets.push(target));
      const connecting = client.connect({password: PASSWORD});
      client.prepareSearch([1, 2, 3, 4]);
      await connecting;
      const today = recorder.localClock.format(recorder.now()).slice(0, 10);
      await client.segments(today, [1, 2, 3, 4]);
      await until(() => recorder.open.searches === 0);
      assert.equal(
        targets.length,
        calls.requestsToOpenSearch,
        targets.join('\n'),
      );
    });
  });
}
