// The documented quirks of Hikvision devices, against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  A_FILE,
  filesEvery,
  firstPicture,
  HOUR_MS,
  listed,
  NOON,
  opener,
  playFrom,
  playNoon,
} from '../support/cgiDrivers.js';
import {openRecorder} from '../support/openRecorder.js';
import {until} from '../support/until.js';

describe('Hikvision quirks', {concurrency: 4}, () => {
  const open = opener('hikvision');

  test('a recorder that stamps its frames in local time plays at the true time', async t => {
    const {driver} = await open(t, {localStamps: true});
    assert.deepEqual((await playNoon(driver)).notices, []);
  });

  test('footage whose sub stream is MJPEG plays from the main stream', async t => {
    const {driver} = await open(t, {mjpegSub: true});
    assert.equal((await playNoon(driver, {stream: 'sub'})).stream, 'main');
  });

  for (const timeZone of ['Asia/Seoul', 'America/New_York']) {
    for (const [form, utcTimes] of [
      ['nvr', true],
      ['nvr', false],
      ['camera', true],
      ['camera', false],
    ]) {
      test(`a ${form} in ${timeZone} whose Z is ${utcTimes ? 'UTC' : 'local'}, 12 minutes fast`, async t => {
        const recording = {startMs: Date.now() - 20 * HOUR_MS, endMs: Infinity};
        const {driver} = await open(
          t,
          {form, utcTimes},
          {
            timeZone,
            channels: 1,
            skewMs: 720000,
            footage: [...A_FILE, recording],
          },
        );
        assert.deepEqual(await listed(driver), A_FILE);
        await playNoon(driver);
      });
    }
  }

  test('footage that stopped hours ago does not change the meaning of Z', async t => {
    const stopped = {
      startMs: Date.now() - 10 * HOUR_MS,
      endMs: Date.now() - 9 * HOUR_MS + 300000,
      kind: 'event',
    };
    const {driver} = await open(t, {}, {footage: [...A_FILE, stopped]});
    assert.deepEqual(await listed(driver), A_FILE);
  });

  test('a hybrid lists both kinds of channel, whatever else it refuses', async t => {
    const quirks = {
      form: 'dvr',
      analogueInputs: 2,
      errorsUnder200: true,
      stillsByProxy: true,
      unsupportedCalls: ['capabilities', 'adminAccesses'],
    };
    const {driver} = await open(t, quirks, {channels: [1, 2, 17]});
    const {channels, alarmOutputCount} = await driver.describe({});
    assert.deepEqual(
      [channels.map(({number}) => number), alarmOutputCount],
      [[1, 2, 17], 0],
    );
    assert.equal((await driver.still({channel: 17}))[0], 0xff);
  });

  test('a DS-7108HQHI-K1, which calls itself IPC, lists its clips in local time', async t => {
    const {driver} = await open(
      t,
      {form: 'mislabelledDvr'},
      {timeZone: 'America/Bogota'},
    );
    assert.deepEqual(await listed(driver), A_FILE);
  });

  test('a hybrid whose list of IP cameras fails says so, and asks again', async t => {
    const {driver, facts, recorder} = await open(t, {
      form: 'dvr',
      analogueInputs: 2,
      failingCalls: {InputProxy: 500},
    });
    assert.deepEqual([facts.channels.length, facts.isIncomplete], [2, true]);
    recorder.quirks.failingCalls = {};
    const {channels, isIncomplete} = await driver.describe({});
    assert.deepEqual([channels.length, isIncomplete], [4, false]);
  });

  test('an NVR that counts no further than 4,000 matches is asked for the rest', async t => {
    const footage = filesEvery(10000, 4010);
    const {driver} = await open(t, {searchPageSize: 100}, {footage});
    assert.deepEqual(await listed(driver), footage);
  });

  test('an operator’s 401 for a missing right is no wrong password', async t => {
    const {facts} = await open(t, {
      forbiddenCalls: ['deviceInfo', 'Security'],
      forbiddenStatus: 401,
    });
    assert.equal(facts.channels.length, 4);
  });

  test('the first camera’s failing search fails no other’s', async t => {
    const {driver} = await open(t, {unsearchableChannels: [1]});
    await assert.rejects(listed(driver), {code: 'badReply'});
    assert.deepEqual(await listed(driver, {channel: 2}), A_FILE);
  });

  test('one output that does not answer is unknown beside the others', async t => {
    const {driver} = await open(
      t,
      {failingCalls: {'outputs/1/': 500}},
      {alarmOutputs: 2},
    );
    assert.deepEqual(await driver.readAlarms(), [null, false]);
  });

  test('a DS-9632NI-M8 with stream encryption names it, until it is switched off', async t => {
    const {driver, recorder} = await open(t, {streamEncryption: true});
    const named = {code: 'scrambled', message: /Platform Access/};
    await assert.rejects(firstPicture(driver.openLive), named);
    await assert.rejects(playNoon(driver), named);
    await until(
      () => recorder.open.liveStreams + recorder.open.playbacks === 0,
    );
    recorder.quirks.streamEncryption = false;
    await playNoon(driver);
  });

  test('a small still is the sub stream’s, or else the main stream’s', async t => {
    const {driver, recorder, asked} = await open(t);
    await driver.still({channel: 3, small: true});
    assert.deepEqual(asked('picture'), [
      '/ISAPI/Streaming/channels/302/picture',
    ]);
    recorder.quirks.unsupportedCalls = ['302/picture'];
    assert.equal((await driver.still({channel: 3, small: true}))[0], 0xff);
  });

  for (const quirks of [
    {form: 'camera'},
    {echoesPlayPosition: true},
    {streamPortClosed: true, undatedDownloads: true},
  ]) {
    test(`the time is estimated, but for a file's start, with ${JSON.stringify(quirks)}`, async t => {
      const {driver} = await open(t, quirks);
      assert.deepEqual((await playFrom(driver, NOON + 1000)).notices, [
        'timeEstimated',
      ]);
      assert.deepEqual((await playFrom(driver, A_FILE[0].startMs)).notices, []);
    });
  }

  for (const quirk of ['downloadNeedsPost', 'downloadsWholeFiles']) {
    test(`plays over the web port with ${quirk}`, async t => {
      const {play, watch} = await openRecorder(t, {
        type: 'hikvision',
        timeZone: 'Asia/Seoul',
        footage: A_FILE,
        quirks: {streamPortClosed: true, [quirk]: true},
      });
      const [first] = await watch((await play(NOON))[0], 1);
      assert.deepEqual([first.timeMs, first.recordedAt], [NOON, NOON]);
    });
  }
});
