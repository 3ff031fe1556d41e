// The documented quirks of Dahua devices, against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  A_FILE,
  DAY,
  firstPicture,
  listed,
  MANY_FILES,
  NOON,
  opener,
  playNoon,
} from '../support/cgiDrivers.js';
import {openRecorder} from '../support/openRecorder.js';
import {until} from '../support/until.js';

describe('Dahua quirks', {concurrency: 4}, () => {
  const open = opener('dahua');

  test('a cancelled search destroys its object', async t => {
    const {driver, recorder} = await open(
      t,
      {searchPageSize: 10},
      {footage: MANY_FILES},
    );
    const cancel = new AbortController();
    recorder.on(
      'request',
      ({target}) => target.includes('findNextFile') && cancel.abort(),
    );
    await assert.rejects(driver.segments({...DAY, signal: cancel.signal}), {
      code: 'cancelled',
    });
    await until(
      () => recorder.peak.searches === 1 && recorder.open.searches === 0,
    );
  });

  test('an older Amcrest, which counts from 0, is watched, searched and steered', async t => {
    const {driver, recorder} = await open(
      t,
      {
        form: 'camera',
        channelsFromZero: true,
        videoFromZero: true,
        olderFirmware: true,
      },
      {channels: 1},
    );
    assert.equal((await driver.describe({})).channels[0].ptz, true);
    await driver.ptz({channel: 1, pan: 1, tilt: 0, zoom: 0});
    assert.deepEqual(recorder.ptzLog, [{channel: 1, pan: 1, tilt: 0, zoom: 0}]);
    assert.deepEqual(await listed(driver), A_FILE);
    assert.equal((await firstPicture(driver.openLive)).channel, 1);
    assert.equal((await driver.still({channel: 1}))[0], 0xff);
    await playNoon(driver);
  });

  test('a four-way head takes a diagonal as a pan', async t => {
    const {driver, recorder} = await open(t, {noDiagonals: true});
    await driver.describe({});
    await driver.ptz({channel: 1, pan: -1, tilt: 1, zoom: 0});
    assert.deepEqual(recorder.ptzLog, [
      {channel: 1, pan: -1, tilt: 0, zoom: 0},
    ]);
  });

  test('switching off restores the owner’s mode, or automatic if it is not known', async t => {
    const {driver, recorder} = await open(t, {}, {alarmOutputs: 3});
    recorder.alarmModes.splice(0, 3, 0, 2, 1);
    for (const index of [0, 1, 2]) {
      await driver.setAlarm(index, true);
      await driver.setAlarm(index, false);
    }
    assert.deepEqual(recorder.alarmModes.map(Number), [0, 2, 0]);
  });

  test('a device with no CGI, or that redirects to HTTPS, is named as such', async t => {
    for (const quirks of [{noCgi: true}, {redirectsToHttps: true}]) {
      const {driver} = await open(t, quirks, {connect: false});
      await assert.rejects(driver.connect({}), {code: 'wrongType'});
    }
  });

  for (const scale of ['ignored', 'refused']) {
    test(`8x steps where Scale is ${scale}`, async t => {
      const {play, pictures, recorder} = await openRecorder(t, {
        type: 'dahua',
        timeZone: 'UTC',
        footage: A_FILE,
        quirks: {scale},
      });
      const [id] = await play(NOON, {speed: 8});
      await until(() => pictures(id).at(-1)?.timeMs > NOON + 20000);
      assert.ok(recorder.playbackLog.length > 2);
    });
  }

  test('plays H.265 over the web port', async t => {
    await playNoon(
      (await open(t, {streamPortClosed: true, h265: 'main'})).driver,
    );
  });

  test('on, background, off restores the owner’s mode', async t => {
    const {client, recorder} = await openRecorder(t, {type: 'dahua'});
    recorder.alarmModes[1] = 2;
    await client.setAlarm(1, true);
    await client.suspend();
    await client.setAlarm(1, false);
    assert.equal(recorder.alarmModes[1], 2);
  });

  test('while its mode cannot be read, an output is switched off but not on', async t => {
    const {driver, recorder} = await open(t);
    await driver.setAlarm(0, true);
    recorder.quirks.failingCalls = {'name=AlarmOut': 503};
    await assert.rejects(driver.setAlarm(1, true), {code: 'busy'});
    await driver.setAlarm(0, false);
    assert.deepEqual(recorder.alarmModes, [0, 0, 0, 0]);
  });

  for (const fault of [503, 'silent']) {
    test(`one channel’s PTZ query (${fault}) leaves the other channels and the outputs`, async t => {
      const {driver} = await open(t, {failingCalls: {'Caps&channel=2': fault}});
      const {channels, alarmOutputCount} = await driver.describe({});
      assert.deepEqual(
        [channels.map(({ptz}) => ptz), alarmOutputCount],
        [[true, null, false, false], 4],
      );
    });
  }

  for (const [timeZone, minutes, offsetMinutes] of [
    ['America/Los_Angeles', 17, -480],
    ['Asia/Seoul', 26, 540],
    ['Asia/Kolkata', -24, 330],
  ]) {
    test(`a clock ${minutes} minutes off in ${timeZone} keeps its zone`, async t => {
      const {facts} = await open(t, {}, {timeZone, skewMs: minutes * 60000});
      const {zone, skewMs} = facts.clock;
      assert.deepEqual(
        [zone.offsetMinutes, Math.round(skewMs / 60000)],
        [offsetMinutes, minutes],
      );
    });
  }
});
