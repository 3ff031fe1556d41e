// Outages, logins, facts and alarms, through the real client.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {channelsUpTo, openVirtualLive} from '../support/virtualLive.js';
import {failure} from '../support/virtualRecorder.js';

const openPlaying = async (count, settings) => {
  const live = await openVirtualLive(settings);
  const ids = await live.openTiles(channelsUpTo(count));
  const allPlay = withinMs =>
    live.until(() => ids.every(id => live.tile(id).feed), withinMs);
  await allPlay();
  return {...live, ids, allPlay};
};

const causesIn = events => [
  ...new Set(
    events
      .filter(event => event.failure)
      .map(({failure: {code, reason}}) => `${code} ${reason}`),
  ),
];

describe('the cause shown is the true one', () => {
  test('a recorder that restarts is offline through every stage of it', async () => {
    const {timers, recorder, events, allPlay} = await openPlaying(2, {
      sub: {bitsPerSecond: 1e4, fps: 1, gopMs: 2000},
    });
    await timers.advance(400000);
    recorder.isStreamPortClosed = true;
    recorder.isDown = true;
    recorder.cut();
    await timers.advance(20000);
    recorder.isDown = false;
    for (const connect of [
      failure('unreachable', {reason: 'tls'}),
      failure('wrongType', {reason: 'otherProtocol'}),
      failure('busy'),
      null,
    ]) {
      recorder.failing = {connect};
      await timers.advance(20000);
    }
    recorder.isStreamPortClosed = false;
    await allPlay(12000);
    assert.deepEqual(causesIn(events), [
      'unreachable closed',
      'unreachable lost',
    ]);
  });

  test('a recorder that never worked has its settings doubted, and a full one is busy', async () => {
    const failing = {connect: failure('wrongType')};
    const {timers, client} = await openVirtualLive({connect: false, failing});
    const connect = () => timers.resultOf(client.connect());
    await assert.rejects(connect, {code: 'wrongType'});
    failing.connect = null;
    await connect();
    failing.connect = failure('busy');
    await assert.rejects(connect, {code: 'busy'});
  });

  test('opened during an outage, the client finds the recorder unasked', async () => {
    const live = await openVirtualLive({connect: false, isDown: true});
    const {timers, client, recorder, events} = live;
    await assert.rejects(timers.resultOf(client.connect()), {
      code: 'unreachable',
    });
    await timers.advance(60000);
    recorder.isDown = false;
    await live.until(() => events.some(({type}) => type === 'info'), 9000);
  });

  test('an answer that cannot be read is not tried again with the password', async () => {
    const failing = {connect: failure('badReply')};
    const live = await openVirtualLive({connect: false, failing});
    await assert.rejects(live.timers.resultOf(live.client.connect()));
    await live.timers.advance(60000);
    assert.equal(live.callsOf('connect').length, 1);
  });
});

describe('the app never locks an account', () => {
  for (const count of [1, 4, 9, 16]) {
    test(`a page of ${count} turned after the password changed costs two failed logins`, async () => {
      const live = await openPlaying(count, {channelCount: 32});
      const {timers, client, recorder, tile} = live;
      recorder.password = 'changed';
      live.ids.forEach(client.closeStream);
      const ids = await live.openTiles(channelsUpTo(2 * count, count + 1));
      await assert.rejects(timers.resultOf(client.readAlarms()));
      await timers.resultOf(client.reconnect());
      await timers.advance(60000);
      assert.ok(ids.every(id => tile(id).state === 'authFailed'));
      assert.equal(recorder.failedLogins, 2);

      await timers.resultOf(client.connect({password: 'changed'}));
      await live.until(() => ids.every(id => tile(id).feed));
    });
  }

  test('a stream port that refuses the login is tried by one stream at a time, and twice in all', async () => {
    const failing = {openLive: failure('authFailed')};
    const live = await openVirtualLive({failing});
    const ids = await live.openTiles(channelsUpTo(16));
    await live.timers.advance(60000);
    assert.equal(live.callsOf('openLive').length, 2);
    assert.ok(ids.every(id => live.tile(id).failure.code === 'forbidden'));
    assert.equal(live.tile(ids[8]).failure.reason, 'video');
    assert.ok(live.events.every(({type}) => type !== 'failure'));
  });

  test('cameras that this user may not see are forbidden, and the others play', async () => {
    const live = await openVirtualLive({forbiddenChannels: [1, 3, 4]});
    const ids = await live.openTiles(channelsUpTo(5));
    await live.timers.advance(60000);
    assert.deepEqual(
      ids.map(id => live.tile(id).failure?.code ?? live.tile(id).state),
      ['forbidden', 'playing', 'forbidden', 'forbidden', 'playing'],
    );
    assert.equal(live.callsOf('openLive').length, 5);
  });
});

describe('one failed answer costs only its own fact', () => {
  const UNTOLD = ['ptz7', 'alarms', 'clock'];

  test('what is unknown is null, and is asked for until it is known', async () => {
    const live = await openVirtualLive({untold: UNTOLD});
    const {timers, recorder, info, events, callsOf} = live;
    const factsOf = ({channels, alarmOutputCount, zone}) => [
      channels[0].ptz,
      channels[6].ptz,
      alarmOutputCount,
      zone && zone.offsetMinutes,
    ];
    assert.deepEqual(factsOf(info), [true, null, null, null]);
    await timers.advance(5000);
    recorder.untold = [];
    await live.until(() => events.at(-1).info.zone);
    assert.deepEqual(factsOf(events.at(-1).info), [true, true, 2, 540]);
    const count = callsOf('describe').length;
    await timers.advance(60000);
    assert.equal(callsOf('describe').length, count);
  });

  test('a call that needs an unknown fact asks at once, and never takes it for none', async () => {
    const {timers, client, recorder} = await openVirtualLive({untold: UNTOLD});
    const read = () => timers.resultOf(client.readAlarms(), 200);
    await assert.rejects(read, {code: 'badReply'});
    recorder.untold = [];
    assert.deepEqual(await read(), [false, false]);
  });

  test('a switch that went through is no failure for want of its reading', async () => {
    const failing = {readAlarms: failure('busy')};
    const {timers, client, recorder} = await openVirtualLive({failing});
    assert.deepEqual(await timers.resultOf(client.setAlarm(1, true)), [
      null,
      null,
    ]);
    assert.deepEqual(recorder.alarms, [false, true]);
  });
});
