// The simulated Hikvision, checked with curl and ffmpeg.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  HALF_PAST,
  decodePictures,
  probeCodecs,
  skipWithoutClients as skip,
  startForClients,
} from '../support/outsideClients.js';

const start = (t, options) => startForClients(t, 'hikvision', options);
const all = (text, name) =>
  Array.from(text.matchAll(`<${name}>(.*?)</${name}>`), match => match[1]);

const search = (
  curl,
  {id = '88c2cd4d-d3fa-4ad4-bd80-555c18205dcc', from = 0} = {},
) =>
  curl(
    '/ISAPI/ContentMgmt/search',
    '--data',
    `<CMSearchDescription><searchID>${id}</searchID><trackList><trackID>501</trackID></trackList><timeSpanList><timeSpan><startTime>2026-02-28T00:00:00Z</startTime><endTime>2026-03-01T23:59:59Z</endTime></timeSpan></timeSpanList><maxResults>1</maxResults><searchResultPostion>${from}</searchResultPostion></CMSearchDescription>`,
  );

const download = (curl, uri) =>
  curl(
    '/ISAPI/ContentMgmt/download',
    '--request',
    'GET',
    '--data',
    `<downloadRequest><playbackURI>${uri}</playbackURI></downloadRequest>`,
  );

describe('simulated Hikvision', {skip, concurrency: 4}, () => {
  test('a hybrid splits its channels over two lists, and gives summer digits a winter offset', async t => {
    const {curl} = await start(t, {
      timeZone: 'America/New_York',
      now: Date.parse('2026-07-01T16:00:00Z'),
      quirks: {form: 'dvr', analogueInputs: 4, deadChannels: [2]},
    });
    const analogue = (await curl('/ISAPI/System/Video/inputs/channels')).text;
    assert.deepEqual(all(analogue, 'resDesc'), ['1080P25', 'NO VIDEO']);
    const networked = (await curl('/ISAPI/ContentMgmt/InputProxy/channels'))
      .text;
    assert.deepEqual(all(networked, 'id'), ['5']);
    const {text} = await curl('/ISAPI/System/time');
    assert.match(all(text, 'localTime')[0], /^2026-07-01T12:0\d:\d\d-05:00$/);
    assert.deepEqual(all(text, 'timeZone'), [
      'CST+5:00:00DST01:00:00,M3.2.0/02:00:00,M11.1.0/02:00:00',
    ]);
  });

  test('refused logins count down to a lock-out', async t => {
    const {curl} = await start(t, {quirks: {lockAfter: 2}});
    const refuse = () => curl('/ISAPI/System/deviceInfo', '--user', 'admin:no');
    assert.deepEqual(all((await refuse()).text, 'retryLoginTime'), ['1']);
    await refuse();
    const {status, text} = await curl('/ISAPI/System/deviceInfo');
    assert.deepEqual([status, ...all(text, 'unlockTime')], [401, '1800']);
  });

  for (const [form, startTime, count] of [
    ['nvr', '2026-03-01T00:30:00Z', '2'],
    ['camera', '2026-02-28T15:30:00Z', '1'],
  ]) {
    test(`the ${form} pages its search, and plays the address in it`, async t => {
      const {curl, rtspUrl} = await start(t, {quirks: {form}});
      const first = (await search(curl)).text;
      assert.deepEqual(
        ['responseStatusStrg', 'startTime', 'numOfMatches'].flatMap(name =>
          all(first, name),
        ),
        ['MORE', startTime, count],
      );
      assert.match((await search(curl, {from: 1})).text, />OK<.*\/motion</);
      assert.match((await search(curl, {id: 'one'})).text, /badXmlContent/);
      const path = all(first, 'playbackURI')[0]
        .replace('rtsp://127.0.0.1', '')
        .replaceAll('&amp;', '&');
      const {stamps, complaints} = await decodePictures(rtspUrl(path), 5);
      assert.deepEqual(
        [stamps[0].channel, stamps[0].timeMs, complaints],
        [5, HALF_PAST, ''],
      );
    });
  }

  test('live has video and audio', async t => {
    const {rtspUrl} = await start(t, {quirks: {h265: 'main'}});
    assert.deepEqual(await probeCodecs(rtspUrl('/Streaming/channels/201')), [
      'hevc',
      'pcm_mulaw',
    ]);
  });

  for (const [quirks, codecs, firstMs] of [
    [{}, ['h264', 'pcm_mulaw'], HALF_PAST + 4000],
    [
      {h265: 'main', audioCodec: 'aac', downloadsWholeFiles: true},
      ['hevc', 'aac'],
      HALF_PAST,
    ],
  ]) {
    test(`a download is MPEG-PS with ${codecs}`, async t => {
      const {curl} = await start(t, {quirks});
      const [uri] = all((await search(curl)).text, 'playbackURI');
      const {bytes} = await download(curl, uri.replace('T003000Z', 'T003005Z'));
      assert.equal(bytes.toString('hex', 64, 68), '000001ba');
      assert.deepEqual(await probeCodecs(bytes), codecs);
      const {stamps, complaints} = await decodePictures(bytes, 100);
      assert.deepEqual(
        [stamps.length, stamps[0].timeMs, complaints],
        [100, firstMs, ''],
      );
    });
  }

  test('PTZ and alarm outputs reach the recorder', async t => {
    const {curl, recorder} = await start(t);
    const put = (path, body) =>
      curl(`/ISAPI/${path}`, '--request', 'PUT', '--data', body);
    const move =
      '<PTZData><pan>40</pan><tilt>-40</tilt><zoom>0</zoom></PTZData>';
    await put('PTZCtrl/channels/2/continuous', move);
    assert.equal(
      (await put('PTZCtrl/channels/5/continuous', move)).status,
      403,
    );
    assert.deepEqual(recorder.ptzLog, [
      {channel: 2, pan: 1, tilt: -1, zoom: 0},
    ]);
    await put(
      'System/IO/outputs/2/trigger',
      '<IOPortData><outputState>high</outputState></IOPortData>',
    );
    assert.deepEqual(
      all((await curl('/ISAPI/System/IO/outputs/2/status')).text, 'ioState'),
      ['active'],
    );
  });

  for (const [sdkPort, code] of [
    ['resets', 56],
    ['hangs', 28],
  ]) {
    test(`the SDK port ${sdkPort}`, async t => {
      const {curl} = await start(t, {quirks: {sdkPort}});
      const limit = sdkPort === 'hangs' ? '0.5' : '60';
      await assert.rejects(
        curl('/ISAPI/System/deviceInfo', '--max-time', limit),
        {code},
      );
    });
  }
});
