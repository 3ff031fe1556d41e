// Xiongmai's documented quirks, through RecorderClient against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {openRecorder} from '../support/openRecorder.js';

const NOON = Date.parse('2026-06-11T12:00Z');
const open = (t, quirks, options) =>
  openRecorder(t, {
    type: 'xiongmai',
    timeZone: 'UTC',
    footage: [
      {startMs: NOON - 600000, endMs: NOON + 2000},
      {startMs: NOON + 2000, endMs: NOON + 600000},
    ],
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });

describe('Xiongmai quirks', {concurrency: 6}, () => {
  test('with ten connections, nine of sixteen tiles play and the rest are busy', async t => {
    const {client, info, tile, until} = await open(
      t,
      {maxConnections: 10},
      {channels: 16},
    );
    const ids = await Promise.all(
      info.channels.map(({number}) => client.liveStream(number, 'sub')),
    );
    const count = state =>
      ids.filter(id => (tile(id).failure?.code ?? tile(id).state) === state)
        .length;
    await until(() => count('playing') === 9 && count('busy') === 7);
  });

  test('an output that is switched on, and off after the background, gets the owner’s mode back', async t => {
    const {client, recorder} = await open(t, {}, {alarmOutputs: 1});
    const owners = [{AlarmOutType: 'AUTO', AlarmOutStatus: 'CLOSE'}];
    recorder.alarmSettings = owners;
    await client.setAlarm(0, true);
    await client.suspend();
    await client.setAlarm(0, false);
    assert.deepEqual(recorder.alarmSettings, owners);
  });

  test('a stop that a stalled link swallows is sent again, though none is ever answered', async t => {
    const link = {};
    const {client, recorder, proxy, until} = await open(
      t,
      {silentControls: true},
      {link},
    );
    await client.ptz(1, {pan: 1, tilt: 0, zoom: 0});
    await until(() => recorder.ptzLog.length > 0);
    link.isStalled = true;
    await assert.rejects(client.ptz(1, 'stop'), {code: 'unreachable'});
    proxy.cut();
    link.isStalled = false;
    await client.reconnect();
    await until(() => recorder.ptzLog.at(-1).pan === 0);
  });

  test('of five playbacks four play', async t => {
    const {play, tile, until} = await open(t, {}, {channels: 5});
    const ids = await play(NOON + 10000, {channels: [1, 2, 3, 4, 5]});
    const states = () =>
      ids.map(id => tile(id).failure?.code ?? tile(id).state);
    await until(
      () => String(states().sort()) === 'busy,playing,playing,playing,playing',
    );
  });

  for (const fileEnd of ['flag', 'empty', 'silence']) {
    test(`playback crosses a file end marked by ${fileEnd}, with the camera’s clock two hours off`, async t => {
      const quirks = {
        fileEnd,
        cameraClockMs: -6923000,
        silentControls: true,
        privateBlocks: true,
        opensMidFrame: true,
        h265: 'main',
      };
      const {play, watch} = await open(t, quirks);
      const pictures = (await watch((await play(NOON))[0], 60)).slice(0, 60);
      assert.deepEqual(
        pictures.map(({timeMs, recordedAt}) => [timeMs, recordedAt]),
        pictures.map((_, index) => Array(2).fill(NOON + index * 40)),
      );
    });
  }

  test('where Fast is ignored, playback steps instead', async t => {
    const {play, pictures, recorder, until} = await open(t, {
      ignoresFast: true,
    });
    const [id] = await play(NOON + 2000, {speed: 8});
    await until(() => pictures(id).at(-1)?.timeMs > NOON + 20000);
    assert.ok(recorder.playbackLog.length > 2);
  });

  test('a camera with no calendar and a silent call still connects and searches', async t => {
    const {client, info} = await open(
      t,
      {form: 'camera', noCalendar: true, silentCalls: ['ChannelTitle']},
      {channels: [{number: 1, ptz: false}]},
    );
    assert.deepEqual(info.channels, [{number: 1, name: null, ptz: false}]);
    assert.deepEqual(await client.searchDays('2026-06', [1]), ['2026-06-11']);
  });
});
