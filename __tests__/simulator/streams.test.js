// The simulator's RTSP side: live through ffmpeg, and replay on a raw socket.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {findProgram} from '../../scripts/findProgram.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {skipWithout} from '../support/needs.js';

const skip = skipWithout('ffmpeg', 'ffprobe');
const NOON = Date.parse('2026-03-01T12:00:00Z');
const FOOTAGE = [
  {startMs: NOON, endMs: NOON + 4000},
  {startMs: NOON + 4000, endMs: NOON + 6000, kind: 'event'},
  {startMs: NOON + 20_000, endMs: NOON + 24_000},
];

const start = async (t, type, quirks) => {
  const simulator = await startSimulator({
    type,
    password: 'pw',
    footage: FOOTAGE,
    quirks,
  });
  t.after(simulator.close);
  return simulator;
};

const run = async (program, {streamPort}, path, options, password = 'pw') => {
  const input = `rtsp://admin:${password}@127.0.0.1:${streamPort}${path}`;
  const args = `-v error -rtsp_transport tcp -i ${input} ${options}`.split(' ');
  return promisify(execFile)(findProgram(program), args, {encoding: 'buffer'});
};

for (const [quirks, path, expected] of [
  [{}, '/channel3/main', 'h264,640,360 aac,16000'],
  [
    {audioCodec: 'pcmu', basicOnly: true},
    '/channel16/sub',
    'h264,320,180 pcm_mulaw,8000',
  ],
  [
    {audioCodec: 'pcma', h265: 'main'},
    '/channel1/main',
    'hevc,640,360 pcm_alaw,8000',
  ],
]) {
  test(`ffprobe finds ${expected}`, {skip}, async t => {
    const simulator = await start(t, 'rtsp', {keyFrameOnOpen: true, ...quirks});
    const {stdout} = await run(
      'ffprobe',
      simulator,
      path,
      '-fpsprobesize 0 -show_entries stream=codec_name,width,height,sample_rate -of csv=p=0',
    );
    const found = stdout
      .toString()
      .trim()
      .replace(/,?\s+/g, ' ')
      .replace(/,$/, '');
    assert.equal(found, expected);
  });
}

test(
  'live frames decode cleanly, and an MP4 of them keeps their stamps',
  {skip},
  async t => {
    const simulator = await start(t, 'onvif', {keyFrameOnOpen: true});
    const beforeMs = simulator.recorder.now();
    const {stdout, stderr} = await run(
      'ffmpeg',
      simulator,
      '/live?channel=7&stream=main',
      '-frames:v 30 -an -c copy -movflags empty_moov -f mp4 - -t 1 -f null -',
    );
    assert.equal(stderr.toString(), '');
    const stamps = readStamps(stdout);
    const firstMs = stamps[0].timeMs;
    assert.ok(firstMs >= beforeMs && firstMs <= simulator.recorder.now());
    assert.deepEqual(
      stamps,
      Array.from({length: 30}, (_, index) => ({
        channel: 7,
        stream: 'main',
        live: true,
        key: index === 0,
        timeMs: firstMs + index * 40,
      })),
    );
  },
);

test(
  'ffprobe is refused a wrong password and a dead channel',
  {skip},
  async t => {
    const simulator = await start(t, 'rtsp', {deadChannels: [2]});
    const probe = (path, password) =>
      run('ffprobe', simulator, path, '-show_streams', password);
    await assert.rejects(probe('/channel1/main', 'wrong'), /401/);
    await assert.rejects(probe('/channel2/main'), /404/);
    assert.equal(simulator.recorder.failedLogins, 1);
  },
);

const openReplay = async ({streamPort}) => {
  const url = `rtsp://127.0.0.1:${streamPort}/replay?channel=4&stream=sub`;
  const socket = connect(streamPort, '127.0.0.1');
  let received = Buffer.alloc(0);
  let cseq = 0;
  socket.on('data', chunk => (received = Buffer.concat([received, chunk])));
  const until = async check => {
    while (!check()) {
      await once(socket, 'data');
    }
    return check();
  };
  const match = pattern => pattern.exec(received.toString('latin1'));

  const send = async (method, headers, target = url) => {
    const lines = Object.entries({
      CSeq: ++cseq,
      Authorization: `Basic ${btoa('admin:pw')}`,
      Require: 'onvif-replay',
      Session: match(/Session: (\d+)/)?.[1] ?? '',
      ...headers,
    }).map(([name, value]) => `${name}: ${value}\r\n`);
    socket.write(`${method} ${target} RTSP/1.0\r\n${lines.join('')}\r\n`);
    const reply = new RegExp(`RTSP/1.0 (\\d+) .*\r\nCSeq: ${cseq}\r\n`);
    return Number((await until(() => match(reply)))[1]);
  };

  return {
    send,
    status: await send(
      'SETUP',
      {Transport: 'RTP/AVP/TCP;unicast;interleaved=0-1'},
      `${url}/trackID=1`,
    ),
    bytes: () => received,
    async offsets(count) {
      await until(() => readStamps(received).length >= count);
      return readStamps(received).map(({timeMs}) => timeMs - NOON);
    },
  };
};

const everyTenth = (fromMs, untilMs) =>
  Array.from(
    {length: (untilMs - fromMs) / 100},
    (_, index) => fromMs + index * 100,
  );

for (const [name, headers, expected] of [
  [
    'from the key frame before, over a file join and a gap',
    {Range: 'clock=20260301T120003.5Z-'},
    [...everyTenth(2000, 6000), ...everyTenth(20_000, 24_000)],
  ],
  [
    'from inside a gap, to the end of the range',
    {Range: 'clock=20260301T120010Z-20260301T120021Z'},
    everyTenth(20_000, 21_000),
  ],
  [
    'key frames at 8x',
    {
      Range: 'clock=20260301T120000Z-',
      'Rate-Control': 'yes',
      Scale: '8.0',
      Frames: 'intra/4000',
    },
    [0, 4000, 20_000],
  ],
  [
    'key frames in reverse',
    {Range: 'clock=20260301T120022Z-', Scale: '-1.0', Frames: 'intra'},
    [22_000, 20_000, 4000, 2000, 0],
  ],
  [
    'whole groups in reverse, each in forward order',
    {Range: 'clock=20260301T120002.5Z-', Scale: '-1.0'},
    [...everyTenth(2000, 2600), ...everyTenth(0, 2000)],
  ],
]) {
  test(`replay sends ${name}`, async t => {
    const replay = await openReplay(await start(t, 'onvif', {basicOnly: true}));
    assert.equal(
      await replay.send('PLAY', {'Rate-Control': 'no', ...headers}),
      200,
    );
    assert.deepEqual(await replay.offsets(expected.length), expected);
  });
}

test('replay marks time, key frame, gap and end in the RTP extension', async t => {
  const replay = await openReplay(await start(t, 'onvif', {basicOnly: true}));
  await replay.send('PLAY', {
    Range: 'clock=20260301T120020Z-',
    'Rate-Control': 'no',
    Frames: 'intra',
  });
  await replay.offsets(2);
  const ntpSeconds = offsetSeconds =>
    (NOON / 1000 + offsetSeconds + 2208988800).toString(16);
  assert.deepEqual(
    replay
      .bytes()
      .toString('hex')
      .match(/abac0003.{24}/g),
    [
      `abac0003${ntpSeconds(20)}00000000a0020000`,
      `abac0003${ntpSeconds(22)}00000000d0020000`,
    ],
  );
});

test('a playback slot is taken at SETUP and freed at TEARDOWN', async t => {
  const simulator = await start(t, 'onvif', {basicOnly: true, maxPlaybacks: 1});
  const first = await openReplay(simulator);
  assert.equal((await openReplay(simulator)).status, 453);
  await first.send('TEARDOWN');
  assert.equal((await openReplay(simulator)).status, 200);
  await simulator.close();
  assert.equal(simulator.recorder.peak.playbacks, 1);
  assert.deepEqual(Object.values(simulator.recorder.open).filter(Boolean), []);
});

test('pause holds its place, and play goes on from it', async t => {
  const replay = await openReplay(await start(t, 'onvif', {basicOnly: true}));
  const manner = {Scale: '4.0'};
  await replay.send('PLAY', {...manner, Range: 'clock=20260301T120020Z-'});
  await replay.offsets(3);
  await replay.send('PAUSE');
  await replay.send('PLAY', manner);
  assert.deepEqual(await replay.offsets(40), everyTenth(20_000, 24_000));
});
