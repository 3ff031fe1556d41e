// The simulated Dahua, checked with curl and ffmpeg.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  HALF_PAST,
  decodePictures,
  probeCodecs,
  skipWithoutClients as skip,
  startForClients,
} from '../support/outsideClients.js';

const start = async (t, options) => {
  const simulator = await startForClients(t, 'dahua', options);
  const call = (file, action, ...more) =>
    simulator.curl(`/cgi-bin/${file}.cgi?action=${action}`, ...more);
  return {...simulator, call};
};

describe('simulated Dahua', {skip, concurrency: 4}, () => {
  test('titles list unused slots, and only cameras have an encoder', async t => {
    const {call} = await start(t);
    const config = async name =>
      (await call('configManager', `getConfig&name=${name}`)).text;
    assert.match(
      await config('ChannelTitle'),
      /^table\.ChannelTitle\[2\]\.Name=Channel3\r$/m,
    );
    const encoders = new Set(
      (await config('Encode')).match(/(?<=Encode\[)\d+/g),
    );
    assert.deepEqual([...encoders], ['0', '1', '4']);
    assert.equal((await call('magicBox', 'reboot')).status, 501);
  });

  test('a lock-out is 403 with the seconds left', async t => {
    const {call} = await start(t, {quirks: {lockAfter: 1}});
    assert.equal(
      (await call('magicBox', 'getSerialNo', '--user', 'admin:no')).status,
      401,
    );
    const {status, text} = await call('magicBox', 'getSerialNo');
    assert.deepEqual([status, JSON.parse(text).RmLock], [403, 1800]);
  });

  test('the finder pages, and holds its slot until it is destroyed', async t => {
    const {call, recorder} = await start(t);
    const [id] = (await call('mediaFileFind', 'factory.create')).text.match(
      /\d+/,
    );
    const step = (action, rest = '') =>
      call('mediaFileFind', `${action}&object=${id}${rest}`);
    const find = channel =>
      step(
        'findFile',
        `&condition.Channel=${channel}&condition.StartTime=2026-03-01%2000:00:00&condition.EndTime=2026-03-01%2023:59:59`,
      );
    const next = async () => (await step('findNextFile', '&count=1')).text;
    assert.equal((await find(0)).status, 400);
    assert.equal((await find(5)).text, 'OK\r\n');
    assert.match(
      await next(),
      /Channel=4\r.*=Timing\r.*StartTime=2026-03-01 00:30:00\r/s,
    );
    assert.match(await next(), /items\[0\]\.Flags\[0\]=Event\r/);
    assert.equal(await next(), 'found=0\r\n');
    await step('close');
    assert.equal(recorder.open.searches, 1);
    await step('destroy');
    assert.equal(recorder.open.searches, 0);
  });

  test('RTSP plays live, and a recording by local time', async t => {
    const {rtspUrl} = await start(t);
    assert.deepEqual(
      await probeCodecs(rtspUrl('/cam/realmonitor?channel=2&subtype=1')),
      ['h264', 'pcm_alaw'],
    );
    const {stamps} = await decodePictures(
      rtspUrl(
        '/cam/playback?channel=5&starttime=2026_03_01_00_30_05&endtime=2026_03_01_00_31_00',
      ),
      5,
    );
    assert.deepEqual(
      [stamps[0].channel, stamps[0].timeMs],
      [5, HALF_PAST + 4000],
    );
  });

  for (const [quirks, codecs] of [
    [{}, ['h264', 'pcm_alaw']],
    [{h265: 'main', audioCodec: 'aac'}, ['hevc', 'aac']],
  ]) {
    test(`a download is DHAV with ${codecs}`, async t => {
      const {call} = await start(t, {quirks});
      const load = end =>
        call(
          'loadfile',
          `startLoad&channel=1&startTime=2026-03-01%2000:30:06&endTime=2026-03-01%20${end}&subtype=0`,
        );
      assert.equal((await load('08:30:00')).status, 400);
      const {bytes} = await load('00:30:10');
      assert.deepEqual(await probeCodecs(bytes), codecs);
      const {stamps, complaints} = await decodePictures(bytes, 100);
      assert.deepEqual(
        [stamps.length, stamps[0].timeMs, complaints],
        [100, HALF_PAST + 6000, ''],
      );
    });
  }

  test('PTZ moves, and an alarm mode is a stored setting', async t => {
    const {call, recorder} = await start(t);
    await call('ptz', 'start&channel=1&code=LeftUp&arg1=4&arg2=4&arg3=0');
    assert.deepEqual(recorder.ptzLog, [
      {channel: 1, pan: -1, tilt: 1, zoom: 0},
    ]);
    await call('configManager', 'setConfig&AlarmOut[1].Mode=1');
    await call('configManager', 'setConfig&AlarmOut[0].Mode=2');
    assert.equal((await call('alarm', 'getOutState')).text, 'result=2\r\n');
    assert.deepEqual(recorder.alarmModes, [2, 1, 0, 0]);
  });
});
