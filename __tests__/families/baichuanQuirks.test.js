// Reolink devices on their port 9000, alone or beside the web port.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {RecorderError} from '../../src/core/RecorderError.js';
import {systemTimers} from '../../src/core/timers.js';
import {speaksBaichuan} from '../../src/families/reolink/index.js';
import {MIDNIGHT, NOON, disk, slowClips} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';
import {
  THE_DAY,
  firstPicture,
  openReolink,
  picturesIn,
} from '../support/reolink.js';
import {throughLink} from '../support/site.js';
import {until} from '../support/until.js';

const WRITE_PORTS = 36;
const WITH_EVENT = disk(NOON, [0, 60], [60, 90, 1, 'event']);
const THE_EVENT = {startMs: NOON + 60000, endMs: NOON + 90000, kind: 'event'};

const open = (t, quirks, options) =>
  openReolink(t, {baichuan: 'only', ...quirks}, options);
const failureOf = promise =>
  promise.then(assert.fail, ({code, details}) => [code, details.reason]);
const minutes = (count, kind) =>
  disk(
    MIDNIGHT,
    ...Array.from({length: count}, (_, at) => [at * 60, at * 60 + 30, 1, kind]),
  );

describe('Reolink on port 9000', {concurrency: 4}, () => {
  for (const [device, quirks] of [
    ['an RLC-410 with no cipher', {cipher: 'none'}],
    [
      'a Swann with the mask and UTC in its frames',
      {cipher: 'mask', frameTimes: 'utc'},
    ],
    [
      'an E1 with AES for documents alone',
      {cipher: 'aes', form: 'camera', unsupportedCalls: [143]},
    ],
    ['a camera whose data has no tag', {form: 'camera', untaggedData: true}],
    ['a Home Hub, which labels H.265 as H.264', {form: 'hub', h265: 'main'}],
    ['a recorder that plays only by name', {unsupportedCalls: [143]}],
    [
      'a camera that plays only by time',
      {form: 'camera', unsupportedCalls: [5]},
    ],
    ['a port that meets HTTP with silence', {ignoresHttp: true}],
  ]) {
    test(`${device} gives live video, a still and footage`, async t => {
      const {driver, recorder, live, play} = await open(t, quirks, {
        timeZone: 'Asia/Seoul',
        context: () => ({trust: {}}),
      });
      assert.equal(
        (await live(1, 'main')).codec,
        quirks.h265 ? 'h265' : 'h264',
      );
      assert.deepEqual(
        Buffer.from(await driver.still({channel: 1})),
        recorder.still(1),
      );
      const played = await play(NOON + 1000);
      const pictures = await until(
        () => picturesIn(played).length > 60 && picturesIn(played),
      );
      assert.deepEqual([pictures[0].timeMs, played.source.notices], [NOON, []]);
      assert.ok(pictures.every(each => each.recordedAt === each.timeMs));
      assert.ok(!recorder.baichuanLog.has(WRITE_PORTS));
    });
  }

  test('the port is recognised without a login, and a web port is not taken for it', async t => {
    let dial;
    const context = given => {
      dial = given.dial;
    };
    const {recorder} = await open(
      t,
      {baichuan: 'beside'},
      {context, connect: false},
    );
    recorder.login = assert.fail;
    const speaks = async service =>
      speaksBaichuan(await dial(service), {timers: systemTimers});
    assert.deepEqual(
      [await speaks('media'), await speaks('control')],
      [true, false],
    );
  });

  test('an E1 as it ships is found on 9000 when 443 is closed, unless 443 has been seen', async t => {
    const asked = [];
    const saved =
      trust =>
      ({dial}) => ({
        device: {port: 443, tls: true},
        trust,
        dial: async (service, {reportedPort}) => {
          asked.push(reportedPort ?? service);
          if (service === 'control') {
            throw new RecorderError('unreachable', 'Closed', {
              reason: 'refused',
            });
          }
          return dial('control');
        },
      });
    await assert.rejects(open(t, {}, {context: saved({peerKey: 'pinned'})}), {
      code: 'unreachable',
    });
    assert.deepEqual(asked.splice(0), ['control']);
    const {facts} = await open(t, {}, {context: saved({})});
    assert.deepEqual([asked, facts.channels.length], [['control', 9000], 4]);
  });

  test('an account device, a locked one and a full one are each named', async t => {
    assert.deepEqual(await failureOf(open(t, {accountDevice: true})), [
      'authFailed',
      'accountDevice',
    ]);
    const {recorder, live} = await open(
      t,
      {maxConnections: 1},
      {context: () => ({memory: {isBaichuan: true}})},
    );
    await assert.rejects(live(1, 'sub'), {code: 'busy'});
    Object.assign(recorder, {locked: true}).quirks.maxConnections = undefined;
    await assert.rejects(live(1, 'sub'), {code: 'lockedOut'});
  });

  test('a Home Hub that is slow to list its cameras shows them at once, and is searched once it has', async t => {
    const {driver, facts} = await open(
      t,
      {form: 'hub', channelListDelayMs: 1000},
      {channels: [1, 2, 4]},
    );
    assert.deepEqual(
      facts.channels.map(({number, name}) => `${number} ${name}`),
      ['1 Entrance', '2 Car park', '4 Loading bay'],
    );
    assert.equal((await driver.segments({...THE_DAY, channel: 4})).length, 1);
  });

  test('an E1 Outdoor, which seeks to the next key frame, loses none of a 40 s GOP', async t => {
    const {play} = await open(t, {
      form: 'camera',
      seeksForward: true,
      clip: slowClips(t, 0.5),
    });
    for (const seconds of [30, 41, 119]) {
      const played = await play(NOON + seconds * 1000);
      const {timeMs, recordedAt} = await firstPicture(played);
      assert.ok(timeMs <= NOON + seconds * 1000 && recordedAt === timeMs);
      await played.source.close();
    }
  });

  test('a Home Hub’s encrypted recording is named', async t => {
    const {play} = await open(t, {form: 'hub', encryptedRecordings: true});
    assert.deepEqual(await failureOf(play(NOON)), [
      'unsupported',
      'encryptedRecording',
    ]);
  });

  test('frames with no time are played as estimated, and a recorder marks the end', async t => {
    const {play} = await open(t, {frameTimes: 'none'}, disk(NOON, [0, 4]));
    const {source, ends} = await play(NOON + 3000);
    await until(() => ends.length > 0);
    assert.deepEqual([source.notices, ends], [['timeEstimated'], [undefined]]);
  });

  test('the second 01:28 in New York plays by name, or is called ambiguous', async t => {
    const secondPass = Date.parse('2025-11-02T01:00-05:00');
    const wantedMs = secondPass + 28 * 60000;
    const {play, recorder} = await open(
      t,
      {},
      {
        ...disk(secondPass, [-3600, 0], [0, 3600]),
        timeZone: 'America/New_York',
      },
    );
    const {timeMs, recordedAt} = await firstPicture(await play(wantedMs));
    assert.deepEqual([timeMs, recordedAt], [wantedMs, wantedMs]);
    recorder.quirks.unsupportedCalls = [5];
    assert.deepEqual((await play(wantedMs)).source.notices, ['hourAmbiguous']);
  });

  test('a list that ends in a refusal is whole, and a refusal in place of a list is an error', async t => {
    const {driver, recorder} = await open(
      t,
      {listEndsRefused: true, maxSearches: 1},
      minutes(80),
    );
    const lists = await Promise.all(
      [1, 2].map(channel => driver.segments({...THE_DAY, channel})),
    );
    assert.deepEqual(
      lists.map(({length}) => length),
      [80, 0],
    );
    recorder.quirks.failingCalls = [15];
    await assert.rejects(driver.segments(THE_DAY), {code: 'badReply'});
    Object.assign(recorder.quirks, {failingCalls: [], stuckPaging: true});
    await assert.rejects(driver.segments(THE_DAY), {code: 'badReply'});
  });

  test('events come page by page, and firmware without them has none', async t => {
    const {driver, recorder} = await open(t, {}, minutes(70, 'event'));
    assert.equal((await driver.eventPeriods(THE_DAY)).length, 70);
    recorder.quirks.failingCalls = [273];
    await assert.rejects(driver.eventPeriods(THE_DAY), {code: 'badReply'});
    recorder.quirks.unsupportedCalls = [272];
    assert.deepEqual(await driver.eventPeriods(THE_DAY), []);
  });

  test('a siren’s state is the device’s, or unknown', async t => {
    const {driver, recorder, simulator} = await open(t, {}, {alarmOutputs: 2});
    const reads = wanted =>
      until(
        async () => `${await driver.readAlarms().catch(String)}` === wanted,
      );
    await reads('false,false');
    await recorder.setAlarm(0, true);
    assert.deepEqual(await driver.readAlarms(), [true, false]);
    recorder.quirks.noSirenReports = true;
    await driver.setAlarm(1, true);
    assert.deepEqual(
      [await driver.readAlarms(), recorder.alarms],
      [
        [true, null],
        [true, true],
      ],
    );
    simulator.dropConnections();
    await reads(',');
  });
});

describe('Reolink with port 9000 beside its web port', {concurrency: 4}, () => {
  const BESIDE = {baichuan: 'beside'};

  test('an RLN16-410 gains events and sirens, and connecting costs no second login', async t => {
    const {driver, recorder} = await open(t, BESIDE, WITH_EVENT);
    await until(async () => (await driver.describe({})).alarmOutputCount === 4);
    assert.equal(recorder.baichuanLog.size, 0);
    assert.deepEqual(await driver.eventPeriods(THE_DAY), [THE_EVENT]);
    await driver.setAlarm(2, true);
    assert.deepEqual(await driver.readAlarms(), [false, false, true, false]);
  });

  test('with RTSP and RTMP off, as it ships, video comes through the link’s third port', async t => {
    const {client, watch, play} = await openRecorder(t, {
      type: 'reolink',
      ...WITH_EVENT,
      reach: throughLink(),
      quirks: {
        ...BESIDE,
        rtspOff: true,
        rtmpOff: true,
        playbackRoute: 'flv',
        keyFrameOnOpen: true,
      },
    });
    assert.equal(
      (await watch(await client.liveStream(2, 'sub'), 1))[0].channel,
      2,
    );
    assert.equal(
      (await watch((await play(NOON + 2000))[0], 1))[0].timeMs,
      NOON + 2000,
    );
  });

  test('a web server on that port costs only the events and sirens', async t => {
    const context = ({ports}) => {
      ports.media = ports.control;
    };
    const {driver} = await open(t, BESIDE, {...WITH_EVENT, context});
    await until(async () => (await driver.describe({})).alarmOutputCount);
    assert.deepEqual(
      [await driver.eventPeriods(THE_DAY), await driver.readAlarms()],
      [[], []],
    );
  });

  for (const [what, stranger, failedLogins] of [
    ['another password', {password: 'other'}, 1],
    ['the same password', {serial: '9527000NEIGHBOUR'}, 0],
  ]) {
    test(`a neighbour on that port with ${what} is left alone`, async t => {
      const other = await open(
        t,
        {},
        {...WITH_EVENT, ...stranger, connect: false},
      );
      const context = ({ports}) => {
        ports.media = other.simulator.port;
      };
      const {driver, live} = await open(t, BESIDE, {context});
      await until(async () => (await driver.describe({})).alarmOutputCount);
      for (let search = 0; search < 3; search++) {
        assert.deepEqual(await driver.eventPeriods(THE_DAY), []);
      }
      await assert.rejects(driver.setAlarm(0, true), {code: 'unsupported'});
      assert.equal((await live(1, 'sub')).channel, 1);
      assert.equal(other.recorder.failedLogins, failedLogins);
    });
  }
});
