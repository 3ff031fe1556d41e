// Reolink's documented quirks, through RecorderClient against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {NOON, disk, slowClips} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';
import {
  THE_DAY,
  firstPicture,
  openReolink,
  picturesIn,
} from '../support/reolink.js';
import {until} from '../support/until.js';

const open = (t, quirks, options) =>
  openRecorder(t, {
    type: 'reolink',
    timeZone: 'UTC',
    footage: [{startMs: NOON - 600000, endMs: NOON + 600000, kind: 'event'}],
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });

describe('Reolink quirks', {concurrency: 6}, () => {
  for (const [what, quirks, stream] of [
    [
      'by the FLV service',
      {playbackRoute: 'flv', timesFromFileStart: true},
      'main',
    ],
    [
      'an H.265 camera’s sub stream',
      {form: 'camera', h265: 'main', codecInPaths: true},
      'sub',
    ],
    [
      'through failed batches and 502s',
      {batchesFail: true, badGatewayEvery: 4},
      'main',
    ],
  ]) {
    test(`plays back ${what}`, async t => {
      const {play, watch, tile} = await open(t, quirks, {password: 'plain@9'});
      const [id] = await play(NOON + 1000);
      const [first] = await watch(id, 1);
      assert.equal(
        tile(id).notices.includes('mainUnplayable'),
        stream === 'sub',
      );
      assert.deepEqual(
        [first.stream, first.timeMs, first.recordedAt],
        [stream, NOON, NOON],
      );
    });
  }

  test('a grid falls back to the main stream where only that is recorded', async t => {
    const {play, watch} = await open(t, {mainOnlyRecording: true});
    for (const id of await play(NOON, {channels: [1, 2]})) {
      assert.equal((await watch(id, 1))[0].stream, 'main');
    }
  });

  test('a camera’s events come from its file names', async t => {
    const {client, info} = await open(t, {form: 'camera'}, {channels: 1});
    assert.deepEqual(info.channels, [{number: 1, name: 'Entrance', ptz: true}]);
    assert.equal((await client.segments('2026-06-11', [1]))[0].kind, 'event');
  });

  test('without GetRtspUrl, live finds its path', async t => {
    for (const codecInPaths of [true, false]) {
      const {client, watch} = await open(t, {
        codecInPaths,
        h265: 'main',
        unsupportedCalls: ['GetRtspUrl'],
      });
      for (const stream of ['main', 'sub']) {
        assert.equal(
          (await watch(await client.liveStream(2, stream), 1))[0].stream,
          stream,
        );
      }
    }
  });

  test('one session is enough for trips to the background', async t => {
    const {client, recorder} = await open(t, {maxSessions: 1});
    for (const channel of [1, 2, 3]) {
      await client.suspend();
      assert.equal((await client.segments('2026-06-11', [channel])).length, 1);
    }
    await client.close();
    assert.equal(recorder.tokens.size, 0);
  });
});

describe('Reolink devices on their web port', {concurrency: 4}, () => {
  const CAMERA = {channels: 1};

  for (const mp4Command of ['Playback', 'Download']) {
    test(`an RLC-810A that answers ${mp4Command} with an MP4 plays, under its true times`, async t => {
      const quirks = {form: 'camera', rtmpOff: true, mp4Command};
      const {play} = await openReolink(t, quirks, {
        ...CAMERA,
        ...disk(NOON, [0, 6]),
      });
      const played = await play(NOON + 4000);
      await until(() => played.ends.length > 0);
      const pictures = picturesIn(played);
      assert.deepEqual(
        [played.ends, played.source.notices, pictures.length],
        [[undefined], [], 150],
      );
      assert.ok(pictures.every(each => each.recordedAt === each.timeMs));
    });
  }

  for (const form of ['camera', 'hub']) {
    test(`a Video Doorbell’s ring is an event in a ${form}’s list`, async t => {
      const footage = disk(NOON, [0, 60], [120, 180, 1, 'event']);
      const {driver} = await openReolink(
        t,
        {form, trigger: 'doorbell'},
        footage,
      );
      const kinds = (await driver.segments(THE_DAY)).map(({kind}) => kind);
      assert.deepEqual(kinds, ['normal', 'event']);
    });
  }

  test('an RLN8-410’s FLV with a 40 s GOP has its true time, or says that it is estimated', async t => {
    for (const timesFromFileStart of [true, false]) {
      const {play} = await openReolink(t, {
        clip: slowClips(t, 0.5),
        timesFromFileStart,
      });
      const played = await play(NOON + 30000);
      const {timeMs, recordedAt} = await firstPicture(played);
      assert.deepEqual(
        [timeMs, recordedAt, played.source.notices],
        timesFromFileStart
          ? [NOON, NOON, []]
          : [NOON, NOON + 30000, ['timeEstimated']],
      );
    }
  });

  test('a download of no stated length that is cut is not the end of the file', async t => {
    const {ends} = await (await openReolink(t, {cutAfterFrames: 5})).play(NOON);
    assert.equal((await until(() => ends[0])).code, 'unreachable');
  });

  test('a download that is cut in its last second still plays to its end', async t => {
    const {play, pictures} = await open(
      t,
      {cutAfterFrames: 30, audioCodec: 'none'},
      disk(NOON, [0, 2]),
    );
    const [id] = await play(NOON);
    await until(() => pictures(id).at(-1)?.timeMs === NOON + 1960);
  });

  test('a TrackMix’s second lens is a second channel, moved by the first', async t => {
    const quirks = {form: 'camera', secondLenses: {1: 2}};
    const {driver, recorder, facts, live} = await openReolink(t, quirks, {
      channels: 2,
    });
    assert.deepEqual(facts.channels[1], {
      number: 2,
      name: 'Entrance (2)',
      ptz: true,
    });
    assert.equal((await live(2, 'main')).channel, 2);
    await driver.ptz({channel: 2, pan: 1, tilt: 0, zoom: 0});
    assert.equal(recorder.ptzLog[0].channel, 1);
  });

  for (const baichuan of ['off', 'only']) {
    test(`a TrackMix on an RLN8-410 has its second lens after the slots (Baichuan ${baichuan})`, async t => {
      const {facts, live, play} = await openReolink(t, {
        baichuan,
        secondLenses: {2: 4},
      });
      assert.deepEqual(
        facts.channels.map(({number}) => number),
        [1, 2, 3, 4, 6],
      );
      for (const stream of ['main', 'sub']) {
        const recorded = await firstPicture(
          await play(NOON, {channel: 6, stream}),
        );
        for (const picture of [await live(6, stream), recorded]) {
          assert.deepEqual([picture.channel, picture.stream], [4, stream]);
        }
      }
    });

    test(`presets and small stills (Baichuan ${baichuan})`, async t => {
      const {driver, recorder} = await openReolink(t, {baichuan});
      const stills = [];
      recorder.on('still', each => stills.push(each.small));
      for (const small of [true, false]) {
        assert.deepEqual(
          Buffer.from(await driver.still({channel: 2, small})),
          recorder.still(2),
        );
      }
      assert.deepEqual(stills, [true, false]);
      assert.deepEqual(await driver.presets({channel: 2}), [
        {id: 0, name: 'Gate'},
        {id: 5, name: 'Yard & shed'},
      ]);
      await driver.goToPreset({channel: 2, id: 5});
      assert.deepEqual(recorder.ptzLog, [{channel: 2, preset: 5}]);
    });

    test(`a failed answer leaves its own fact unknown until it is asked again (Baichuan ${baichuan})`, async t => {
      const quirks = {
        baichuan,
        failingCalls: ['GetTime', 'GetAbility', 104, 199],
      };
      const {driver, recorder, facts} = await openReolink(t, quirks, {
        timeZone: 'Asia/Seoul',
      });
      assert.deepEqual(
        [facts.model, facts.clock, facts.alarmOutputCount, facts.channels[0]],
        ['RLN16-410', null, null, {number: 1, name: 'Entrance', ptz: null}],
      );
      recorder.quirks.failingCalls = ['GetDevInfo', 'Search', 80, 14];
      const {model, clock, channels, isIncomplete} = await driver.describe({});
      assert.deepEqual(
        [model, clock.zone.offsetMinutes, channels[0].ptz, isIncomplete],
        ['RLN16-410', 540, true, false],
      );
      await assert.rejects(driver.segments(THE_DAY), ({code}) =>
        ['busy', 'badReply'].includes(code),
      );
    });

    test(`a guest account is forbidden only what it may not do (Baichuan ${baichuan})`, async t => {
      const {driver, recorder, facts, live} = await openReolink(t, {
        baichuan,
        deniedCalls: [
          'GetDevInfo',
          'GetNetPort',
          'GetP2p',
          'GetRtspUrl',
          'PtzCtrl',
          114,
          18,
        ],
        forbiddenChannels: [3],
      });
      assert.deepEqual(
        [facts.serialNumber, facts.channels.length, facts.isIncomplete],
        [null, 4, false],
      );
      await assert.rejects(driver.ptz({channel: 1, pan: 1, tilt: 0, zoom: 0}), {
        code: 'forbidden',
      });
      await assert.rejects(driver.segments({...THE_DAY, channel: 3}), {
        code: 'forbidden',
      });
      assert.equal((await driver.segments(THE_DAY)).length, 1);
      assert.equal((await live(1, 'sub')).channel, 1);
      assert.equal(recorder.failedLogins, 0);
    });
  }

  test('an RLN16-410 whose API is still starting is offline', async t => {
    const {driver, recorder} = await openReolink(t, {rtmpOff: true});
    const [segment] = await driver.segments(THE_DAY);
    const request = {channel: 1, stream: 'main', segment, fromMs: NOON};
    const context = () => ({memory: {isBaichuan: true}});
    recorder.quirks.apiStarting = true;
    await Promise.all([
      assert.rejects(driver.segments(THE_DAY), {code: 'unreachable'}),
      assert.rejects(driver.openPlayback(request, {}), {code: 'unreachable'}),
      ...[{}, {context}].map(options =>
        assert.rejects(openReolink(t, {apiStarting: true}, options), {
          code: 'unreachable',
        }),
      ),
    ]);
  });

  for (const password of ['plain@9', 'not #plain']) {
    test(`live video comes as FLV with the password "${password}", and a dead camera is named`, async t => {
      const {live} = await openReolink(
        t,
        {deadChannels: [3], h265: 'main'},
        {password},
      );
      const onWebPort = (channel, stream) =>
        live(channel, stream, 'openLiveOnWebPort');
      await assert.rejects(onWebPort(3, 'sub'), {code: 'noSignal'});
      await assert.rejects(onWebPort(2, 'main'), {code: 'unsupportedCodec'});
      const {channel, live: isLive, recordedAt} = await onWebPort(2, 'sub');
      assert.deepEqual([channel, isLive, recordedAt], [2, true, undefined]);
    });
  }

  test('a password changed under FLV, which only hangs up, costs two failed logins', async t => {
    const {client, recorder, watch, tile} = await open(
      t,
      {rtspOff: true},
      {password: 'plain@9', channels: 9},
    );
    await watch(await client.liveStream(1, 'sub'), 1);
    recorder.password = 'changed';
    const ids = await Promise.all(
      [2, 3, 4, 5, 6, 7, 8, 9].map(channel =>
        client.liveStream(channel, 'sub'),
      ),
    );
    await until(() => ids.every(id => tile(id).state === 'authFailed'));
    assert.equal(recorder.failedLogins, 2);
  });
});
