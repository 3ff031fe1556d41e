// The documented quirks of Hanwha devices, against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  A_FILE,
  firstPicture,
  HOUR_MS,
  listed,
  NOON,
  opener,
  playNoon,
} from '../support/cgiDrivers.js';
import {openRecorder} from '../support/openRecorder.js';
import {collectingSink} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

describe('Hanwha quirks', {concurrency: 4}, () => {
  const open = opener('hanwha');

  test('the newest of several timelines plays, listed in UTC', async t => {
    const {driver} = await open(t, {overlappedIds: [0, 7, 12], utcTimes: true});
    assert.deepEqual(await listed(driver), A_FILE);
    await playNoon(driver);
  });

  test('with no disk there are no recordings, and no error', async t => {
    const {driver} = await open(t, {noDisk: true});
    assert.deepEqual(
      [await listed(driver), await driver.days({channel: 1, month: '2026-06'})],
      [[], []],
    );
  });

  test('sixteen tiles play, though listed as ConnectFail', async t => {
    const {driver, facts, recorder} = await open(
      t,
      {staleConnectFail: true},
      {channels: 16},
    );
    await Promise.all(
      facts.channels.map(({number}) =>
        driver.openLive({channel: number, stream: 'sub'}, collectingSink()),
      ),
    );
    await until(() => recorder.open.liveStreams === 16);
  });

  test('an alarm switches by the short form where the long one is refused', async t => {
    const {driver} = await open(t, {noManualDuration: true}, {alarmOutputs: 2});
    await driver.describe({});
    await driver.setAlarm(1, true);
    assert.deepEqual(await driver.readAlarms(), [false, true]);
  });

  test('an XRN-6410B2 whose clock stepped back 6 s lists and plays both timelines', async t => {
    const {client, play, pictures} = await openRecorder(t, {
      type: 'hanwha',
      timeZone: 'UTC',
      footage: [
        {startMs: NOON - HOUR_MS, endMs: NOON + 6000, timeline: 36},
        {startMs: NOON, endMs: NOON + HOUR_MS, timeline: 37},
      ],
      quirks: {overlappedIds: [37, 36]},
    });
    assert.deepEqual(await client.segments('2026-06-11', [1]), [
      {channel: 1, start: NOON - HOUR_MS, end: NOON + HOUR_MS, kind: 'normal'},
    ]);
    const [id] = await play(NOON - 2000, {speed: 8});
    await until(() => pictures(id).some(({timeMs}) => timeMs === NOON + 8000));
  });

  test('an HRX-1634’s Deactive slots are no cameras, and its buzzer is no output', async t => {
    const {driver} = await open(t, {}, {channels: [1, 2, 5], alarmOutputs: 4});
    const {channels, alarmOutputCount} = await driver.describe({});
    assert.deepEqual(
      [channels.map(({number}) => number), alarmOutputCount],
      [[1, 2, 5], 4],
    );
  });

  test('frames carry their own time, which SETUP must ask for', async t => {
    const {driver, recorder} = await open(t);
    const required = [];
    recorder.on(
      'rtspRequest',
      ({method, headers}) => headers.require && required.push(method),
    );
    assert.deepEqual((await playNoon(driver)).notices, []);
    assert.deepEqual(required, ['SETUP', 'PLAY']);
  });

  test('a camera with several sensors plays the one asked for', async t => {
    const {driver} = await open(t, {
      form: 'camera',
      unsupportedCalls: ['streamuri'],
    });
    assert.equal(
      (await firstPicture(driver.openLive, {channel: 3})).channel,
      3,
    );
    assert.equal((await playNoon(driver, {channel: 3})).channel, 3);
  });

  test('a key frame and a small still are asked of the sub stream’s profile', async t => {
    const {driver, recorder, asked} = await open(t);
    await driver.requestKeyFrame({channel: 2, stream: 'sub'});
    assert.deepEqual(recorder.keyFrameRequests, [{channel: 2, stream: 'sub'}]);
    await driver.still({channel: 2, small: true});
    assert.match(asked('snapshot')[0], /Channel=1&Profile=10$/);
    recorder.quirks.unsupportedCalls = ['Profile='];
    assert.equal((await driver.still({channel: 2, small: true}))[0], 0xff);
  });

  test('a camera whose only other profile is MJPEG has no sub stream', async t => {
    const {driver} = await open(t, {mjpegSubProfile: true});
    await assert.rejects(firstPicture(driver.openLive, {stream: 'sub'}), {
      code: 'unsupported',
    });
  });

  test('a camera that was unplugged at first gets its sub stream once it is back', async t => {
    const {driver, recorder} = await open(t, {deadChannels: [1]});
    await assert.rejects(firstPicture(driver.openLive, {stream: 'sub'}), {
      code: 'noSignal',
    });
    recorder.quirks.deadChannels = [];
    assert.equal(
      (await firstPicture(driver.openLive, {stream: 'sub'})).stream,
      'sub',
    );
  });
});
