// The documented quirks of Hikvision, Dahua and Hanwha, against their simulators.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readStamps} from '../../simulator/frameStamp.js';
import {openDriver} from '../support/openDriver.js';
import {openRecorder} from '../support/openRecorder.js';
import {collectingSink} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

const HOUR_MS = 3600000;
const NOON = Date.parse('2026-06-11T12:00Z');
const DAY = {
  channel: 1,
  startMs: NOON - 12 * HOUR_MS,
  endMs: NOON + 12 * HOUR_MS,
};
const A_FILE = [{startMs: NOON - 20000, endMs: NOON + 60000, kind: 'normal'}];
const MANY_FILES = Array.from({length: 250}, (_, index) => ({
  startMs: NOON + index * 60000,
  endMs: NOON + index * 60000 + 30000,
  kind: index % 2 ? 'event' : 'normal',
}));

const opener = type => (t, quirks, options) =>
  openDriver(t, {
    type,
    timeZone: 'Asia/Seoul',
    footage: A_FILE,
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });
const listed = async (driver, search = DAY) =>
  (await driver.segments(search))
    .map(({startMs, endMs, kind}) => ({startMs, endMs, kind}))
    .sort((a, b) => a.startMs - b.startMs);

/** Plays from noon, and checks that the first picture knows when it was recorded. */
const playNoon = async (driver, stream = 'main') => {
  const [segment] = await driver.segments(DAY);
  const sink = collectingSink();
  const request = {
    channel: 1,
    stream,
    fromMs: NOON,
    untilMs: segment.endMs,
    segment,
    speed: 1,
  };
  const source = await driver.openPlayback(request, sink);
  const frame = await until(
    () => sink.frames[0],
    () => sink.ends,
  );
  await source.close();
  const [stamp] = frame.nals.flatMap(readStamps);
  assert.equal(frame.recordedAt, stamp.timeMs);
  return stamp;
};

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
        [1, false],
      );
      assert.equal((await playNoon(driver)).timeMs, NOON);
    });

    test('the sub stream plays where it is recorded, else the main', async t => {
      for (const mainOnlyRecording of [false, true]) {
        const {driver} = await open(t, {mainOnlyRecording});
        assert.equal(
          (await playNoon(driver, 'sub')).stream,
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

const playsOverWebPort = (type, quirks) =>
  test(`plays over the web port with ${JSON.stringify(quirks)}`, async t => {
    const {play, watch} = await openRecorder(t, {
      type,
      timeZone: 'Asia/Seoul',
      footage: A_FILE,
      quirks: {streamPortClosed: true, ...quirks},
    });
    const [first] = await watch((await play(NOON))[0], 1);
    assert.deepEqual([first.timeMs, first.recordedAt], [NOON, NOON]);
  });

describe('Hikvision quirks', {concurrency: 4}, () => {
  const open = opener('hikvision');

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
        assert.equal((await playNoon(driver)).timeMs, NOON);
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

  playsOverWebPort('hikvision', {downloadNeedsPost: true});
  playsOverWebPort('hikvision', {downloadsWholeFiles: true});
});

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

  test('firmware that counts channels from 0 is searched and steered', async t => {
    const {driver, recorder} = await open(
      t,
      {form: 'camera', channelsFromZero: true, olderFirmware: true},
      {channels: 1},
    );
    assert.equal((await driver.describe({})).channels[0].ptz, true);
    await driver.ptz({channel: 1, pan: 1, tilt: 0, zoom: 0});
    assert.deepEqual(recorder.ptzLog, [{channel: 1, pan: 1, tilt: 0, zoom: 0}]);
    assert.deepEqual(await listed(driver), A_FILE);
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

  playsOverWebPort('dahua', {h265: 'main'});
});

describe('Hanwha quirks', {concurrency: 4}, () => {
  const open = opener('hanwha');

  test('the newest of several timelines plays, listed in UTC', async t => {
    const {driver} = await open(t, {overlappedIds: [0, 7, 12], utcTimes: true});
    assert.deepEqual(await listed(driver), A_FILE);
    assert.equal((await playNoon(driver)).timeMs, NOON);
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
    await driver.setAlarm(1, true);
    assert.deepEqual(await driver.readAlarms(), [false, true]);
  });
});
