// What Hikvision, Dahua and Hanwha have in common, against their simulators.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {PRESETS} from '../../simulator/core/presets.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {
  A_FILE,
  firstPicture,
  HOUR_MS,
  listed,
  MANY_FILES,
  NOON,
  opener,
  playFrom,
  playNoon,
} from '../support/cgiDrivers.js';
import {openRecorder} from '../support/openRecorder.js';
import {collectingSink} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

for (const [type, secondsLeft] of [
  ['hikvision', 1800],
  ['dahua', 1800],
  ['hanwha'],
]) {
  const open = opener(type);
  describe(`${type} over CGI`, {concurrency: 4}, () => {
    test('a lock-out says how long, where the device does', async t => {
      const {driver, recorder} = await open(t, {}, {connect: false});
      recorder.locked = true;
      await assert.rejects(
        driver.connect({}),
        ({code, details}) =>
          code === 'lockedOut' && details.secondsLeft === secondsLeft,
      );
    });

    test('a search reads every page', async t => {
      const {driver} = await open(
        t,
        {
          searchPageSize: 40,
          errorEndsSearch: true,
          listsPictures: true,
          listsSubFiles: true,
        },
        {footage: MANY_FILES},
      );
      assert.deepEqual(await listed(driver), MANY_FILES);
    });

    test('a single camera searches and plays', async t => {
      const {driver, facts} = await open(t, {form: 'camera'}, {channels: 1});
      assert.deepEqual(
        [facts.channels.length, facts.supportsReverse],
        [1, true],
      );
      await playNoon(driver);
    });

    test('live video comes through the web port, where there is a tunnel', async t => {
      const {driver, recorder} = await open(t, {streamPortClosed: true});
      const request = {channel: 2, stream: 'sub'};
      const {channel, stream} = await firstPicture(
        driver.openLiveOnWebPort,
        request,
      );
      assert.deepEqual({channel, stream}, request);
      recorder.quirks.noTunnel = true;
      await assert.rejects(firstPicture(driver.openLiveOnWebPort), {
        code: 'unsupported',
      });
    });

    test('presets are listed without commands or unused places, and gone to', async t => {
      const {driver, recorder} = await open(t);
      assert.deepEqual(await driver.presets({channel: 2}), PRESETS);
      await driver.goToPreset({channel: 2, id: 5});
      assert.deepEqual(recorder.presetLog, [{channel: 2, id: 5}]);
    });

    test('a camera plays in reverse', async t => {
      const {play, pictures} = await openRecorder(t, {
        type,
        channels: 1,
        footage: A_FILE,
        quirks: {form: 'camera'},
      });
      const [id] = await play(NOON, {direction: 'reverse', speed: 8});
      await until(() => pictures(id).at(-1)?.timeMs <= NOON - 6000);
    });

    test('the sub stream plays where it is recorded, else the main', async t => {
      for (const mainOnlyRecording of [false, true]) {
        const {driver} = await open(t, {mainOnlyRecording});
        assert.equal(
          (await playNoon(driver, {stream: 'sub'})).stream,
          mainOnlyRecording ? 'main' : 'sub',
        );
      }
    });
  });
}

for (const type of ['hikvision', 'dahua']) {
  test(`${type}: an SDK port that resets is the wrong type`, async t => {
    const {driver} = await opener(type)(
      t,
      {sdkPort: 'resets'},
      {connect: false},
    );
    await assert.rejects(driver.connect({}), {code: 'wrongType'});
  });

  for (const streamPortClosed of [false, true]) {
    const way = `${type} by ${streamPortClosed ? 'download' : 'RTSP'}`;

    test(`${way}: the key frame before the time asked for keeps its own time`, async t => {
      const {driver} = await opener(type)(t, {streamPortClosed});
      const {timeMs, recordedAt, notices} = await playFrom(driver, NOON + 1000);
      assert.deepEqual([timeMs, recordedAt, notices], [NOON, NOON, []]);
    });

    test(`${way}: New York's second 01:28 is said to be ambiguous, and 02:28 is not`, async t => {
      const firstMs = Date.parse('2026-11-01T00:00-04:00');
      const footage = [0, 1, 2, 3].map(hour => ({
        startMs: firstMs + hour * HOUR_MS,
        endMs: firstMs + (hour + 1) * HOUR_MS,
      }));
      const {driver} = await opener(type)(
        t,
        {streamPortClosed},
        {timeZone: 'America/New_York', footage},
      );
      const isAmbiguous = async time =>
        (
          await playFrom(driver, Date.parse(`2026-11-01T${time}-05:00`))
        ).notices.includes('hourAmbiguous');
      assert.deepEqual(
        [await isAmbiguous('01:28'), await isAmbiguous('02:28')],
        [true, false],
      );
    });
  }

  test(`${type}: a scrambled download is named`, async t => {
    const {driver} = await opener(type)(t, {
      streamPortClosed: true,
      scrambled: true,
    });
    await assert.rejects(playNoon(driver), {code: 'scrambled'});
  });

  test(`${type}: a download keeps true time across a hole in the footage`, async t => {
    const footage = [0, 47000].map(ms => ({
      startMs: NOON + ms,
      endMs: NOON + ms + 2000,
    }));
    const {driver} = await opener(type)(t, {streamPortClosed: true}, {footage});
    const sink = collectingSink();
    const segment = {startMs: NOON, endMs: NOON + 49000};
    await driver.openPlayback(
      {channel: 1, segment, fromMs: NOON, untilMs: segment.endMs, speed: 1},
      sink,
    );
    await until(() => sink.ends.length > 0);
    assert.equal(sink.frames.length, 100);
    assert.deepEqual(
      sink.frames.map(({recordedAt}) => Math.round(recordedAt)),
      sink.frames.map(({nals}) => nals.flatMap(readStamps)[0].timeMs),
    );
  });

  for (const quirks of [
    {ignoresSearchPosition: true},
    {largestPage: 64},
    {largestPage: 20},
  ]) {
    test(`${type}: a search is whole with ${JSON.stringify(quirks)}`, async t => {
      const {driver} = await opener(type)(t, quirks, {footage: MANY_FILES});
      assert.deepEqual(await listed(driver), MANY_FILES);
    });
  }
}
