// Dahua's file finder: how it counts channels, and how it fails.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  A_FILE,
  DAY,
  filesEvery,
  firstPicture,
  HOUR_MS,
  listed,
  MANY_FILES,
  NOON,
  opener,
  playNoon,
} from '../support/cgiDrivers.js';
import {until} from '../support/until.js';

const open = opener('dahua');
const EVENTS = filesEvery(16000, 5000, DAY.startMs);
const fileOf = channel => ({
  startMs: NOON,
  endMs: NOON + channel * 60000,
  kind: 'normal',
});
// Channel 3 has nothing.
const FOOTAGE = [1, 2, 4].map(channel => ({channel, ...fileOf(channel)}));

describe('Dahua’s search', {concurrency: 4}, () => {
  for (const quirks of [
    {channelsFromZero: true},
    {resultsFromOne: true},
    {zeroMeansOne: true},
    {resultsFromOne: true, zeroMeansOne: true},
  ]) {
    test(`whichever row is asked for first is that camera’s, with ${Object.keys(quirks)}`, async t => {
      for (const channel of [1, 2, 3, 4]) {
        const {driver} = await open(t, quirks, {footage: FOOTAGE});
        assert.deepEqual(
          await listed(driver, {channel}),
          channel === 3 ? [] : [fileOf(channel)],
        );
      }
    });
  }

  for (const videoFromZero of [true, false]) {
    test(`an XVR that counts from 0, and its video from ${videoFromZero ? 0 : 1}, shows and moves the right camera`, async t => {
      const {driver, recorder} = await open(
        t,
        {channelsFromZero: true, videoFromZero},
        {footage: FOOTAGE, now: NOON + HOUR_MS, timeZone: 'UTC'},
      );
      const {channels} = await driver.describe({});
      assert.deepEqual(
        channels.map(({ptz}) => ptz),
        [true, true, false, false],
      );
      await driver.ptz({channel: 2, pan: 1, tilt: 0, zoom: 0});
      assert.deepEqual(
        [
          recorder.ptzLog[0].channel,
          (await firstPicture(driver.openLive, {channel: 2})).channel,
          (await playNoon(driver, {channel: 2})).channel,
        ],
        [2, 2, 2],
      );
      assert.ok(recorder.still(2).equals(await driver.still({channel: 2})));
    });
  }

  test('where the first camera has no footage, stills show that the firmware counts from 0', async t => {
    const {driver} = await open(
      t,
      {channelsFromZero: true, videoFromZero: true},
      {footage: FOOTAGE.slice(1)},
    );
    assert.deepEqual(
      await Promise.all([1, 2].map(channel => listed(driver, {channel}))),
      [[], [fileOf(2)]],
    );
  });

  test('an empty row beside others costs no further search', async t => {
    const {driver, asked} = await open(t, {}, {footage: FOOTAGE});
    await Promise.all([3, 4].map(channel => listed(driver, {channel})));
    assert.equal(asked('findFile').length, 2);
  });

  test('a DHI-NVR5464’s still of every second is not paged through', async t => {
    const {driver, asked} = await open(t, {listsPictures: 3600});
    assert.deepEqual(await listed(driver), A_FILE);
    assert.equal(asked('findNextFile').length, 3);
  });

  test('firmware that refuses the type filter still lists its video', async t => {
    const footage = filesEvery(60000, 3);
    const {driver} = await open(
      t,
      {listsPictures: 150, noTypeFilter: true},
      {footage},
    );
    assert.deepEqual(await listed(driver), footage);
  });

  test('a finder that lapses in the middle of a list loses nothing', async t => {
    const {driver} = await open(t, {finderLifePages: 1}, {footage: MANY_FILES});
    assert.deepEqual(await listed(driver), MANY_FILES);
  });

  test('files that were found and are not listed are no empty day', async t => {
    const {driver, recorder} = await open(t);
    for (const status of [200, 400, 501]) {
      recorder.quirks.failingCalls = {findNextFile: status};
      await assert.rejects(listed(driver), {code: 'badReply'});
    }
  });

  for (const maxSearches of [undefined, 1]) {
    test(`5,000 events are listed whole, by ${maxSearches ?? 6} at once`, async t => {
      const {driver, recorder, asked} = await open(
        t,
        {maxSearches},
        {footage: EVENTS},
      );
      const rows = await Promise.all(
        [1, 2].map(channel => listed(driver, {channel})),
      );
      assert.deepEqual(rows, [EVENTS, EVENTS]);
      assert.equal(asked('findFile').length, 2 * (1 + 6));
      assert.ok(recorder.peak.searches <= 6);
      await until(() => recorder.open.searches === 0);
    });
  }
});
