// The Uniview driver against devices as public clients describe them. What all families share is in the contract suite.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {offsetMinutesAt} from '../../src/core/zone.js';
import {
  countRequests,
  driverOpener,
  failureOf,
  firstPicture,
  playFrom,
  watch,
} from '../support/driverSteps.js';
import {AN_HOUR, NOON} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const AROUND_NOON = {channel: 1, startMs: NOON, endMs: NOON + 60000};

const open = driverOpener('uniview');

describe('Uniview logins', {concurrency: 4}, () => {
  for (const [device, quirks] of [
    [
      'an Alibi, which wants its Login call and challenges under HTTP 200',
      {loginCall: 'needed', challengeUnder200: true},
    ],
    ['an NVR302 with plain Digest only', {loginCall: 'absent'}],
  ]) {
    test(`${device}: a session that is displaced is opened again`, async t => {
      const {driver, recorder} = await open(t, quirks);
      recorder.sessions.clear();
      const rows = await Promise.all(
        [1, 2, 3].map(channel => driver.segments({...AROUND_NOON, channel})),
      );
      assert.deepEqual(
        [rows.flat().length, recorder.sessions.size, recorder.failedLogins],
        [3, 1, 0],
      );
    });

    test(`${device}: a wrong password costs one failed login`, async t => {
      const {driver, recorder} = await open(t, quirks, {
        connect: false,
        password: 'another',
      });
      assert.deepEqual(
        [await failureOf(driver.connect({})), recorder.failedLogins],
        ['authFailed', 1],
      );
    });
  }

  test('a locked account says for how long', async t => {
    const {driver, recorder} = await open(t, {}, {connect: false});
    recorder.locked = true;
    const {code, details} = await driver.connect({}).catch(error => error);
    assert.deepEqual([code, details.secondsLeft], ['lockedOut', 300]);
  });

  test('a user without playback rights still watches', async t => {
    const {driver} = await open(t, {
      forbiddenCalls: ['Record', 'DeviceInfo', 'DetailInfos', 'PTZ'],
    });
    assert.equal(await failureOf(driver.segments(AROUND_NOON)), 'forbidden');
    assert.equal((await driver.describe({})).channels[0].ptz, false);
    assert.equal((await watch(driver)).live, true);
  });
});

describe('Uniview devices', {concurrency: 4}, () => {
  test('the first row of Search shows after 7 requests', async t => {
    const {driver, recorder} = await open(t, {}, {connect: false});
    const count = await countRequests(recorder, async () => {
      await driver.connect({});
      await new Promise((onPage, reject) =>
        driver.segments({...AROUND_NOON, onPage}).catch(reject),
      );
    });
    assert.equal(count, 7);
  });

  test('an Alibi, which names the main stream whichever is asked for, plays the sub stream', async t => {
    const {driver} = await open(t, {namesMainStream: true});
    assert.equal((await watch(driver)).stream, 'sub');
    assert.equal(
      (await firstPicture(playFrom(driver, {fromMs: NOON, stream: 'sub'})))
        .stream,
      'sub',
    );
  });

  test('a BCS, which lists a day as one recording, gets its calendar and its events', async t => {
    const footage = [
      {startMs: NOON, endMs: NOON + 20000},
      {startMs: NOON + 20000, endMs: NOON + 30000, kind: 'event'},
    ];
    const {client} = await openRecorder(t, {
      type: 'uniview',
      timeZone: 'UTC',
      footage,
      channels: [1, 18],
      quirks: {olderSearch: true},
    });
    const date = new Date(NOON).toISOString().slice(0, 10);
    assert.deepEqual(await client.searchDays(date.slice(0, 7), [18]), [date]);
    assert.deepEqual(
      (await client.segments(date, [18])).map(({start, end, kind}) => [
        start - NOON,
        end - NOON,
        kind,
      ]),
      [
        [0, 20000, 'normal'],
        [20000, 30000, 'event'],
      ],
    );
  });

  test('a camera with loose JSON and no address call is live only, with PTZ and stills', async t => {
    const {driver, facts, recorder} = await open(
      t,
      {
        form: 'camera',
        looseJson: true,
        unsupportedCalls: ['LiveStreamURL', '1/Snapshot'],
      },
      {channels: 1},
    );
    assert.deepEqual(
      [facts.supportsPlayback, (await driver.describe({})).channels],
      [false, [{number: 1, name: 'Entrance', ptz: true}]],
    );
    assert.equal((await watch(driver)).stream, 'sub');
    const still = () => driver.still({channel: 1, small: true});
    assert.deepEqual(Buffer.from(await still()), recorder.still(1));
    assert.equal(await countRequests(recorder, still), 1);
  });

  test('without LAPI’s summer-time rule, ONVIF’s is taken', async t => {
    const {facts} = await open(
      t,
      {failingCalls: ['DST']},
      {timeZone: 'America/Chicago'},
    );
    assert.equal(offsetMinutesAt(facts.clock.zone, NOON), -300);
  });

  test('each failed answer leaves its own fact unknown, and only that is asked again', async t => {
    const {driver, recorder} = await open(t, {
      failingCalls: ['System/Time', '2/PTZ', 'Records'],
    });
    const ptzAndClock = async () => {
      const {channels, clock} = await driver.describe({});
      return [
        ...channels.map(({ptz}) => ptz),
        clock && clock.zone.offsetMinutes,
      ];
    };
    assert.deepEqual(await ptzAndClock(), [true, null, false, false, null]);
    assert.equal(await failureOf(driver.segments(AROUND_NOON)), 'badReply');
    recorder.quirks.failingCalls = [];
    assert.equal(await countRequests(recorder, ptzAndClock), 3);
    assert.deepEqual(await ptzAndClock(), [true, true, false, false, 0]);
  });

  test('playback that begins at an earlier key frame has that frame’s time', async t => {
    const {driver} = await open(t);
    const {timeMs, recordedAt, notices} = await firstPicture(
      playFrom(driver, {fromMs: NOON + 1500}),
    );
    assert.deepEqual([timeMs, recordedAt, notices], [NOON, NOON, []]);
  });

  test('where Scale is refused, playback steps instead', async t => {
    const {play, pictures, recorder, until} = await openRecorder(t, {
      type: 'uniview',
      ...AN_HOUR,
      quirks: {scale: 'refused'},
    });
    const [id] = await play(NOON, {speed: 8});
    await until(() => pictures(id).at(-1)?.timeMs >= NOON + 6000);
    assert.ok(recorder.playbackLog.every(({speed}) => speed === 1));
  });

  test('presets are listed, and gone to', async t => {
    const {driver, recorder} = await open(t);
    const preset = (await driver.presets({channel: 2})).at(-1);
    await driver.goToPreset({channel: 2, id: preset.id});
    assert.deepEqual(
      [preset.name, recorder.presetLog],
      ['Yard', [{channel: 2, id: 5}]],
    );
  });
});
