// The simulated Hanwha, checked with curl and ffmpeg.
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
  const simulator = await startForClients(t, 'hanwha', options);
  const call = (name, rest = '', ...more) => {
    const [file, menu, action] = name.split('/');
    return simulator.curl(
      `/stw-cgi/${file}.cgi?msubmenu=${menu}&action=${action}${rest}`,
      ...more,
    );
  };
  const text = async (...args) => (await call(...args)).text;
  return {...simulator, call, text};
};

describe('simulated Hanwha', {skip, concurrency: 4}, () => {
  test('a recorder has no serial, lists unused summer rules, and refuses under 200', async t => {
    const {call, text} = await start(t);
    assert.doesNotMatch(await text('system/deviceinfo/view'), /SerialNumber/);
    assert.match(
      await text('system/date/view'),
      /DSTEnable=False\r\nPOSIXTimeZone=STWT-9STWST,M3/,
    );
    const {status, text: error} = await call('system/nothing/view');
    assert.equal(status, 200);
    assert.match(error, /^NG\r\nError Code: 600\r\n/);
  });

  test('a blocked account is 490', async t => {
    const {call} = await start(t, {quirks: {lockAfter: 1}});
    await call('system/date/view', '', '--user', 'admin:no');
    assert.equal((await call('system/date/view')).status, 490);
  });

  test('the calendar and the newest timeline count channels from 0', async t => {
    const {text} = await start(t, {quirks: {overlappedIds: [7, 8]}});
    assert.equal(
      await text(
        'recording/calendarsearch/view',
        '&Month=2026-03&ChannelIDList=4',
      ),
      `Channel.4.Result=1${'0'.repeat(30)}\r\n`,
    );
    const timeline = id =>
      text(
        'recording/timeline/view',
        `&ChannelIDList=4&FromDate=2026-03-01%2000:00:00&ToDate=2026-03-01%2023:59:59&Type=All&OverlappedID=${id}`,
      );
    assert.equal(await timeline(7), 'TotalCount=0\r\n');
    assert.match(
      await timeline(8),
      /^TotalCount=2\r\nChannel\.4\.Result\.0\.StartTime=2026-03-01 00:30:00\r/,
    );
  });

  for (const [form, recording] of [
    [
      'nvr',
      '/PlaybackChannel/0/media.smp/session=1&start=20260228T153005Z&end=20260228T153100Z&overlap=100',
    ],
    [
      'camera',
      '/recording/20260301003005-20260301003100/OverlappedID=100/play.smp',
    ],
  ]) {
    test(`the ${form} plays its stream address, and a recording`, async t => {
      const {text, rtspUrl} = await start(t, {quirks: {form}});
      const uri = await text(
        'media/streamuri/view',
        '&Channel=1&Profile=10&MediaType=Live',
      );
      const {pathname} = new URL(uri.replace('URI=', ''));
      assert.deepEqual(await probeCodecs(rtspUrl(pathname)), [
        'h264',
        'pcm_mulaw',
      ]);
      const {stamps} = await decodePictures(rtspUrl(recording), 5);
      assert.equal(stamps[0].timeMs, HALF_PAST + 4000);
    });
  }

  test('PTZ and alarm outputs reach the recorder', async t => {
    const {text, recorder} = await start(t);
    await text(
      'ptzcontrol/continuous/control',
      '&Channel=1&NormalizedSpeed=True&Pan=-50&Tilt=50&Zoom=0',
    );
    assert.deepEqual(recorder.ptzLog, [
      {channel: 2, pan: -1, tilt: 1, zoom: 0},
    ]);
    await text('io/alarmoutput/control', '&AlarmOutput.2.State=On');
    assert.match(
      await text('eventstatus/eventstatus/check'),
      /AlarmOutput\.1=False\r\nAlarmOutput\.2=True\r/,
    );
  });
});
