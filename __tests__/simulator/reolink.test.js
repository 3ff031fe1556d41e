// The simulated Reolink, checked with curl and ffmpeg.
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
  const simulator = await startForClients(t, 'reolink', options);
  const post = async (cmd, param, token) => {
    const path = `/cgi-bin/api.cgi?cmd=${cmd}&token=${token}`;
    const body = JSON.stringify([{cmd, action: 0, param}]);
    const {text} = await simulator.curl(
      path,
      '--no-digest',
      '--basic',
      '--data',
      body,
    );
    return JSON.parse(text)[0];
  };
  const logIn = password =>
    post('Login', {User: {userName: 'admin', password}});
  const token = (await logIn('pw')).value.Token.name;
  return {
    ...simulator,
    logIn,
    token,
    call: (cmd, param) => post(cmd, param, token),
  };
};

const DAY = {year: 2026, mon: 3, day: 1};
const SEARCH = {
  channel: 4,
  onlyStatus: 0,
  streamType: 'sub',
  StartTime: {...DAY, hour: 0, min: 0, sec: 0},
  EndTime: {...DAY, hour: 23, min: 59, sec: 59},
};

describe('simulated Reolink', {skip, concurrency: 4}, () => {
  test('a token holds its session until it is logged out, and refusals count down', async t => {
    const {call, logIn} = await start(t, {quirks: {maxSessions: 1}});
    assert.equal((await logIn('pw')).error.rspCode, -5);
    await call('Logout');
    assert.equal((await call('GetDevInfo')).error.rspCode, -6);
    assert.equal((await logIn('no')).error.auth_warning_info.remain_times, 4);
  });

  test('live is RTSP at the reported address', async t => {
    const {call, rtspUrl} = await start(t, {
      quirks: {h265: 'main', codecInPaths: true},
    });
    const {mainStream} = (await call('GetRtspUrl', {channel: 1})).value.rtspUrl;
    const {pathname} = new URL(mainStream);
    assert.equal(pathname, '/h265Preview_02_main');
    assert.deepEqual(await probeCodecs(rtspUrl(pathname)), ['hevc', 'aac']);
  });

  for (const [playbackRoute, pathFor] of [
    [
      'command',
      token =>
        `/cgi-bin/api.cgi?cmd=Playback&start=20260301003000&source=20260228153000&playbackTime=20260228153000&token=${token}`,
    ],
    [
      'flv',
      () =>
        '/flv?port=1935&app=bcs&stream=playback.bcs&start=20260228153000&user=admin&password=pw',
    ],
  ]) {
    test(`a listed file plays as FLV by the ${playbackRoute} route`, async t => {
      const {call, curl, token} = await start(t, {quirks: {playbackRoute}});
      const {File, Status} = (await call('Search', {Search: SEARCH})).value
        .SearchResult;
      assert.equal(Status[0].table.slice(0, 3), '100');
      assert.deepEqual(
        [File[0].StartTime.hour, File[0].PlaybackTime.hour],
        [0, 15],
      );
      const {bytes} = await curl(`${pathFor(token)}&channel=4&type=1&seek=7`);
      assert.deepEqual(await probeCodecs(bytes), ['h264', 'aac']);
      const {stamps, complaints} = await decodePictures(bytes, 20);
      assert.deepEqual(
        [stamps.length, stamps[0].stream, stamps[0].timeMs, complaints],
        [20, 'sub', HALF_PAST + 6000, ''],
      );
    });
  }
});
