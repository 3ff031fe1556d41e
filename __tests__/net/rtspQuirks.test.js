// RTSP and SDP as cameras write them, from other clients' notes and tests.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {keepAlive} from '../../src/net/rtsp/keepAlive.js';
import {readDescription, readSetup} from '../../src/net/rtsp/sdp.js';
import {H265_KEY_FRAME, interleaved, rtpPacket} from '../support/rtpPackets.js';
import {createReceiver} from '../support/rtpReceiving.js';
import {
  CAMERA,
  SDP,
  keyFrameOn,
  open,
  reply,
  setupReply,
} from '../support/scriptedCamera.js';
import {until} from '../support/until.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const urlOf = head => head.split(' ')[1];
const bytesOf = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));
const setUpOnlyAt = url => head =>
  urlOf(head) === url ? setupReply() : reply(404);
const redirectTo = location => head =>
  urlOf(head).endsWith('/s')
    ? reply(302, `Location: ${location}\r\n`)
    : CAMERA.DESCRIBE();

const PLAYING = {
  'a greeting and a stale packet before the first reply': {
    DESCRIBE: () => bytesOf(keyFrameOn(0), 'hello\r\n\0', CAMERA.DESCRIBE()),
  },
  'a Content-Length that stops short of the body': {
    DESCRIBE: () => `${CAMERA.DESCRIBE()}a=recvonly\r\n\0`,
  },
  'bare line feeds, a folded header and no reason': {
    SETUP: () =>
      'RTSP/1.0 200\nSession: $1$\nTransport: RTP/AVP/TCP;\n interleaved=10-11\n\n',
  },
  '100 Continue before a reply': {SETUP: () => reply(100) + setupReply()},
  'channel 200': {
    SETUP: () => reply(200, 'Transport: RTP/AVP/TCP;interleaved=200-201\r\n'),
    PLAY: () => bytesOf(reply(200), keyFrameOn(200)),
  },
  'a Content-Base that the camera itself does not know': {
    SETUP: setUpOnlyAt('rtsp://127.0.0.1:554/s/v'),
    PLAY: head => (urlOf(head).endsWith('/s') ? CAMERA.PLAY() : reply(404)),
  },
  'a control that is a whole path': {
    DESCRIBE: () => reply(200, '', SDP.replace(':v', ':/live/v')),
    SETUP: setUpOnlyAt('rtsp://127.0.0.1:554/live/v'),
  },
  'a camera that knows itself only by its inside address': {
    DESCRIBE: () => reply(200, 'Content-Base: rtsp://192.168.1.64/s/\r\n', SDP),
    SETUP: setUpOnlyAt('rtsp://192.168.1.64/s/v'),
  },
  'a refusal of any Range': {
    PLAY: head => (head.includes('Range') ? reply(457) : CAMERA.PLAY()),
  },
  'a redirect to another path': {
    DESCRIBE: redirectTo('rtsp://127.0.0.1:554/t'),
  },
  'a relative redirect': {DESCRIBE: redirectTo('t?x=1')},
};
for (const [name, answers] of Object.entries(PLAYING)) {
  test(`video plays despite ${name}`, async t => {
    const {play, events} = await open(t, answers);
    await play();
    await until(() => events.length > 0);
    assert.deepEqual(events, ['video']);
  });
}

const REFUSED = [
  ['UDP only, by 406', {SETUP: () => reply(406)}, 'unsupported udpOnly'],
  ['UDP only, by 461', {SETUP: () => reply(461)}, 'unsupported udpOnly'],
  [
    'UDP set up unasked',
    {SETUP: () => reply(200, 'Transport: RTP/AVP;client_port=0-1\r\n')},
    'unsupported udpOnly',
  ],
  [
    'SRTP',
    {DESCRIBE: () => reply(200, '', SDP.replace('AVP', 'SAVP'))},
    'unsupported srtp',
  ],
  [
    'an MJPEG sub stream',
    {DESCRIBE: () => reply(200, '', 'm=video 0 RTP/AVP 26\n')},
    'unsupportedCodec mjpeg',
  ],
  ['a PLAY that fails', {PLAY: () => reply(500)}, 'badReply streamRefused'],
  [
    'a redirect to another host',
    {DESCRIBE: redirectTo('rtsp://admin:secret@camera.invalid/t')},
    'unsupported redirect',
  ],
  [
    'a redirect to itself',
    {DESCRIBE: redirectTo('/s')},
    'badReply streamRefused',
  ],
];
for (const [name, answers, expected] of REFUSED) {
  test(`${name} is named, and no cable is blamed`, async t => {
    const {play} = await open(t, answers);
    const {code, details, message} = await play().catch(error => error);
    assert.equal(`${code} ${details.reason}`, expected);
    assert.ok(details.asked && details.got);
    assert.doesNotMatch(message + JSON.stringify(details), /secret/);
  });
}

test('a redirect to another port of the saved host dials that port', async t => {
  const {play, context, requests} = await open(t, {
    DESCRIBE: redirectTo('rtsp://127.0.0.1:8555/t'),
  });
  const dial = t.mock.method(context, 'dial');
  await play();
  assert.equal(dial.mock.calls[1].arguments[1].reportedPort, 8555);
  assert.equal(urlOf(requests[1]), 'rtsp://127.0.0.1:8555/t');
});

test('a camera that wants OPTIONS first gets it', async t => {
  const {play, methods} = await open(t, {
    DESCRIBE: () =>
      methods().includes('OPTIONS') ? CAMERA.DESCRIBE() : reply(455),
  });
  await play();
  assert.equal(methods().join(), 'DESCRIBE,OPTIONS,DESCRIBE,SETUP,PLAY');
});

test('Hanwha, by any type: of a track for each codec, the one that flows is played', async t => {
  const sdp = ['98 H264', '26 JPEG', '99 H265']
    .map(
      (map, at) =>
        `m=video 0 RTP/AVP ${parseInt(map, 10)}\na=rtpmap:${map}/90000\na=control:${at}\n`,
    )
    .join('');
  const packets = H265_KEY_FRAME.map((payload, sequence) =>
    interleaved(2, rtpPacket({sequence, type: 99, payload, marker: true})),
  );
  const {play, events, methods} = await open(t, {
    DESCRIBE: () => reply(200, '', sdp),
    SETUP: () => reply(200, 'Session: 1\r\n'),
    PLAY: () => bytesOf(reply(200), ...packets),
  });
  await play();
  await until(() => events.includes('video'));
  assert.equal(methods().join(), 'DESCRIBE,SETUP,SETUP,PLAY');
});

test('stray bytes that resemble a long packet of another channel swallow no video', async t => {
  const stray = [0x24, 7, 0xf0, 0, 0, 0x24, 7, 0xf0, 0, 0x80];
  const {play, events} = await open(t, {
    PLAY: () => bytesOf(reply(200), stray, keyFrameOn(10)),
  });
  await play();
  await until(() => events.includes('video'));
});

test('an encoder that sends two codecs at once is shown by its first track', () => {
  const {addVideo, push, frames, wait} = createReceiver({
    codec: 'h265',
    sets: [],
  });
  addVideo(4, {
    codec: 'h264',
    payloadType: 98,
    otherTypes: [],
    clockRate: 90000,
  });
  H265_KEY_FRAME.forEach((payload, sequence) => {
    push(0, rtpPacket({sequence, type: 96, payload, marker: true}));
    push(
      4,
      rtpPacket({sequence, type: 98, payload: [0x41, 0x9a], marker: true}),
    );
  });
  wait();
  assert.deepEqual(
    frames.map(({codec}) => codec),
    ['h265'],
  );
});

test('Tapo: a listed keep-alive that is refused is not sent again; reports go every 5 s', async () => {
  const timers = createVirtualTimers();
  const sent = [];
  let reportCount = 0;
  const stop = keepAlive(timers, 15, {
    report: () => reportCount++,
    request: async method => {
      sent.push(method[0]);
      return method === 'OPTIONS'
        ? {status: 200, headers: {public: 'SET_PARAMETER'}}
        : {status: 400};
    },
  });
  await timers.advance(25000);
  stop();
  assert.deepEqual(
    [sent.join(''), reportCount, timers.pendingCount()],
    ['OSOOO', 5, 0],
  );
});

const describe = text =>
  readDescription({headers: {}, text: text.replaceAll('|', '\r\n')}, '/s');
const SETS = 'sprop-parameter-sets=Z0IAHto=,aM44gA==';

for (const [name, text] of Object.entries({
  'odd spaces and capitals': ` m=video  0/2 RTP/AVP 96 |a=RTPMAP: 96  h264/90000 |a=Fmtp:96 ;${SETS};`,
  'TP-Link, with no number on its m= line': `m=video 0 RTP/AVP smart/1/90000|a=rtpmap:96 H264/0|a=fmtp:96 ${SETS}`,
  'JPEG listed first': `m=video 0 RTP/AVP 26 96|a=rtpmap:96 H264|a=fmtp:96 ${SETS}`,
  'no rtpmap': `m=video 0 RTP/AVP 96|a=fmtp:96 ${SETS}`,
  'the fmtp line under the audio': `m=video 0 RTP/AVP 96|a=rtpmap:96 H264/90000|m=audio 0 RTP/AVP 0|a=fmtp:96 ${SETS}`,
})) {
  test(`video is found in an SDP with ${name}`, () => {
    const {codec, payloadType, clockRate, parameterSets} = describe(text).video;
    assert.deepEqual(
      [codec, payloadType, clockRate, parameterSets.length],
      ['h264', 96, 90000, 2],
    );
  });
}

for (const [lines, expected] of [
  // A Hikvision recorder.
  ['104|a=rtpmap:104 MPEG4-GENERIC/90000|a=fmtp:97 config=1408', 'aac 16000 1'],
  ['97|a=rtpmap:97 mpeg4-generic/44100/2', 'aac 44100 2'],
  [
    '97|a=rtpmap:97 MP4A-LATM/90000|a=fmtp:97 cpresent=0;config=400026203fc0',
    'aac 24000 2',
  ],
  ['97|a=rtpmap:97 G726-16/8000', 'g726le 8000 1 2'],
  ['97|a=rtpmap:97 AAL2-G726-40/8000', 'g726be 8000 1 5'],
  ['2', 'g726le 8000 1 4'],
  ['10', 'pcm16be 44100 2'],
  ['11|a=rtpmap:11 PCM/16000', 'pcm16le 16000 1'],
  ['9 8', 'pcma 8000 1'],
]) {
  test(`audio ${lines} is ${expected}`, () => {
    const {config, ...track} = describe(`m=audio 0 RTP/AVP ${lines}`).audio
      .track;
    assert.equal(Object.values(track).join(' '), expected);
  });
}

test('a Session header that comes twice, and spaces in Transport', () => {
  const headers = {
    session: 'ab ; Timeout = 30, ab',
    transport: 'RTP/AVP/TCP ; interleaved = 4',
  };
  assert.deepEqual(readSetup({headers}), {
    sessionId: 'ab',
    timeoutSeconds: 30,
    channel: 4,
  });
});
