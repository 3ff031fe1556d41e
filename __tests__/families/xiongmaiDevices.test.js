// The Xiongmai driver against devices as public reports and clients describe them.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  countRequests,
  driverOpener,
  failureOf,
  firstPicture,
  playFrom,
  watch,
} from '../support/driverSteps.js';
import {disk, NOON} from '../support/footage.js';
import {collectingSink} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

const AROUND_NOON = {channel: 1, startMs: NOON, endMs: NOON + 60000};

const open = driverOpener('xiongmai');

/** How a playback ends, before or after it has opened. */
const endOf = async opening => {
  const sink = collectingSink();
  await opening(sink).catch(sink.end);
  await until(() => sink.ends.length > 0);
  return sink.ends[0]?.code;
};

describe('Xiongmai devices', {concurrency: 4}, () => {
  test('connecting and one row of Search take 8 requests', async t => {
    const {driver, recorder} = await open(t, {}, {connect: false});
    const count = await countRequests(recorder, async () => {
      await driver.connect({isSearchWaiting: () => true});
      await driver.segments(AROUND_NOON);
      await driver.describe({});
    });
    assert.equal(count, 8);
  });

  test('V5.06 firmware, which takes the login and nothing else, is unsupported', async t => {
    const {driver} = await open(t, {encryptedFirmware: true}, {connect: false});
    assert.equal(await failureOf(driver.connect()), 'unsupported firmware');
  });

  test('a camera whose key frames are marked 0xFE plays', async t => {
    const {driver} = await open(t, {keysAsPictures: true});
    assert.equal((await watch(driver)).key, true);
  });

  for (const quirks of [{subStreamOff: true}, {refusedCalls: {Claim: 103}}]) {
    test(`${JSON.stringify(quirks)}: the sub stream is unsupported`, async t => {
      const {driver} = await open(t, quirks);
      assert.equal(await failureOf(watch(driver)), 'unsupported');
    });
  }

  test('a user who may read no setting still watches and searches', async t => {
    const names = [
      'SystemInfo',
      'System.TimeZone',
      'General.Location',
      'ChannelTitle',
    ];
    const {driver, facts} = await open(t, {
      refusedCalls: Object.fromEntries(names.map(name => [name, 107])),
    });
    await watch(driver);
    assert.equal(facts.channels.length, 4);
    assert.equal((await driver.segments(AROUND_NOON)).length, 1);
  });

  test('a clock that cannot be read is unknown, and only that is asked again', async t => {
    const {driver, facts, recorder} = await open(
      t,
      {refusedCalls: {OPTimeQuery: 101}},
      {timeZone: 'Asia/Seoul'},
    );
    assert.deepEqual([facts.clock, facts.channels[0].name], [null, 'Entrance']);
    recorder.quirks.refusedCalls = {};
    assert.equal(await countRequests(recorder, driver.describe), 3);
    assert.equal((await driver.describe()).clock.zone.offsetMinutes, 540);
  });

  test('a search that fails is no empty day', async t => {
    const {driver} = await open(t, {refusedCalls: {OPFileQuery: 101}});
    assert.equal(await failureOf(driver.segments(AROUND_NOON)), 'badReply');
  });

  for (const [what, quirks, code] of [
    ['a file that cannot be read to its end', {fileEnd: 'error'}, 'badReply'],
    ['a refused seek', {refusedCalls: {Locate: 103}}, 'badReply'],
    ['a refused speed', {refusedCalls: {Fast: 103}}, 'unsupported'],
  ]) {
    test(`${what} ends playback with ${code}`, async t => {
      const {driver} = await open(t, quirks, disk(NOON, [-600, 4]));
      assert.equal(
        await endOf(playFrom(driver, {fromMs: NOON, speed: 8})),
        code,
      );
    });
  }

  for (const [statedFps, notices] of [
    [25, []],
    [0, ['timeEstimated']],
  ]) {
    test(`a stated frame rate of ${statedFps} gives the notices [${notices}]`, async t => {
      const {driver} = await open(t, {statedFps, cameraClockMs: -6923000});
      const picture = await firstPicture(playFrom(driver, {fromMs: NOON}));
      assert.deepEqual(
        [picture.timeMs, picture.recordedAt, picture.notices],
        [NOON, NOON, notices],
      );
    });
  }

  test('presets are listed by channel, and gone to', async t => {
    const {driver, recorder} = await open(t);
    assert.deepEqual(await driver.presets({channel: 3}), []);
    const preset = (await driver.presets({channel: 2})).at(-1);
    await driver.goToPreset({channel: 2, id: preset.id});
    await until(() => recorder.presetLog);
    assert.deepEqual(
      [preset.name, recorder.presetLog],
      ['Yard', [{channel: 2, id: 5}]],
    );
  });
});
