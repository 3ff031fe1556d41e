// Dahua recorders that count their cameras, or keep their footage, in ways of their own.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {bestCopies} from '../../src/families/dahua/copies.js';
import {
  firstPicture,
  listed,
  MANY_FILES,
  NOON,
  opener,
  playNoon,
} from '../support/cgiDrivers.js';

const open = opener('dahua');

const secondCamera = async ({driver, recorder}, openLive = driver.openLive) => {
  const {channel, notices = []} = await firstPicture(openLive, {channel: 2});
  const still = await driver.still({channel: 2});
  return {channel, notices, isOwnStill: recorder.still(2).equals(still)};
};

describe('camera 2 is camera 2', {concurrency: 4}, () => {
  for (const [device, quirks, notices = []] of [
    [
      'a Lorex LHV2008, which counts only its stills from 0',
      {stillsFromZero: true},
    ],
    [
      'a recorder that counts only its video from 0',
      {videoFromZero: true},
      ['cameraAssumed'],
    ],
    ['a recorder that takes 0 for 1', {zeroMeansOne: true}],
  ]) {
    test(`on ${device}`, async t => {
      const opened = await open(t, quirks);
      const right = {channel: 2, notices, isOwnStill: true};
      const {openLiveOnWebPort} = opened.driver;
      assert.deepEqual(await secondCamera(opened), right);
      assert.deepEqual(await secondCamera(opened, openLiveOnWebPort), right);
    });

    test(`in the footage of ${device}`, async t => {
      const {driver} = await open(t, quirks);
      assert.equal((await playNoon(driver, {channel: 2})).channel, 2);
    });
  }

  test('on a recorder that takes 0 for 1, and whose last camera is offline', async t => {
    const opened = await open(t, {zeroMeansOne: true, deadChannels: [4]});
    assert.deepEqual(await secondCamera(opened), {
      channel: 2,
      notices: [],
      isOwnStill: true,
    });
  });
});

describe('no footage is hidden', {concurrency: 4}, () => {
  for (const quirks of [
    {emptyAbovePage: 64},
    {emptyAbovePage: 32},
    {largestPage: 8},
  ]) {
    test(`by a page limit of ${JSON.stringify(quirks)}`, async t => {
      const {driver} = await open(t, quirks, {footage: MANY_FILES});
      assert.deepEqual(await listed(driver), MANY_FILES);
    });
  }

  test('by an XVR that records the main stream only on motion', async t => {
    const footage = [
      {startMs: NOON - 60000, endMs: NOON - 20000, kind: 'event'},
      {startMs: NOON - 20000, endMs: NOON + 60000, kind: 'normal'},
    ];
    const {driver} = await open(t, {mainOnMotion: true}, {footage});
    assert.deepEqual(await listed(driver), footage);
    assert.equal((await playNoon(driver)).stream, 'sub');
  });

  test('and the sub stream fills only what the main one leaves open', () => {
    const file = (stream, from, to) => ({
      stream,
      kind: 'normal',
      startMs: from * 1000,
      endMs: to * 1000,
    });
    assert.deepEqual(
      bestCopies([
        file('sub', 100, 200),
        file('sub', 0, 100),
        file('main', 20, 30),
        file('main', 32, 198),
        file('sub', 300, 302),
      ]).map(
        ({stream, startMs, endMs}) =>
          `${stream} ${startMs / 1000}-${endMs / 1000}`,
      ),
      ['main 20-30', 'main 32-198', 'sub 0-20', 'sub 300-302'],
    );
  });
});
