// What Hikvision, Dahua and Hanwha have in common, against their simulators.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {PRESETS} from '../../simulator/core/presets.js';
import {
  A_FILE,
  firstPicture,
  listed,
  MANY_FILES,
  NOON,
  opener,
  playNoon,
} from '../support/cgiDrivers.js';
import {openRecorder} from '../support/openRecorder.js';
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
}
