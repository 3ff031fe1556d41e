import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRtspClient} from '../../src/net/rtsp/rtspClient.js';
import {createRtspDriver} from '../../src/families/rtsp/index.js';
import {KEY, interleaved, rtpPacket} from '../support/rtpPackets.js';
import {startScriptedServer} from '../support/scriptedServer.js';
import {until} from '../support/until.js';

const SDP =
  'm=video 0 RTP/AVP 96\na=rtpmap:96 H264/90000\na=fmtp:96 sprop-parameter-sets=Z0IAHg==,aM44gA==\na=control:v\nm=audio 0 RTP/AVP 8\na=control:a\n';
const FRAME = interleaved(
  10,
  rtpPacket({sequence: 1, payload: KEY, marker: true}),
);

const reply = (status, headers = '', body = '') =>
  `RTSP/1.0 ${status} X\r\n${headers}Content-Length: ${body.length}\r\n\r\n${body}`;
const setupReply = (session = 'first') =>
  reply(200, `Session: ${session}\r\nTransport: RTP/AVP;interleaved=10\r\n`);
const CAMERA = {
  DESCRIBE: () =>
    reply(200, 'Content-Base: rtsp://rtsp://192.168.1.64/s?x=1\r\n', SDP),
  SETUP: head =>
    head.includes('/v ') ? setupReply() : reply(200, 'Session: second\r\n'),
  PLAY: () => Buffer.concat([FRAME, Buffer.from(reply(200))]),
};

const open = async (t, answers, changes) => {
  const camera = {...CAMERA, ...answers};
  const server = await startScriptedServer(
    t,
    (head, socket) =>
      (camera[head.split(' ')[0]] ?? (() => reply(200)))(head, socket),
    changes,
  );
  const rtsp = createRtspClient(server.context);
  const events = [];
  const sink = {
    frame: ({kind}) => events.push(kind),
    end: error => events.push(error?.code ?? 'end'),
  };
  t.after(rtsp.close);
  return {
    ...server,
    events,
    methods: () => server.requests.map(head => head.split(' ')[0]),
    play: options => rtsp.openSource({path: '/s', ...options}, sink),
  };
};

test('the handshake keeps the saved host, the first session and the channels of the reply', async t => {
  const {play, requests, events} = await open(t);
  const source = await play({audio: true, reportedPort: 8554});
  await source.close();
  const base = 'rtsp://127.0.0.1:8554/s';
  assert.deepEqual(
    requests.map(head => head.split(' RTSP/')[0]),
    [
      `DESCRIBE ${base}`,
      `SETUP ${base}?x=1/v`,
      `SETUP ${base}?x=1/a`,
      `PLAY ${base}?x=1`,
      `TEARDOWN ${base}?x=1`,
    ],
  );
  assert.ok(
    requests.slice(2).every(head => head.includes('Session: first\r\n')),
  );
  assert.deepEqual([source.audio.codec, events], ['pcma', ['video']]);
});

test('audio is set up only when asked for, and its refusal keeps the picture', async t => {
  const {play, methods} = await open(t, {
    SETUP: head => (head.includes('/v ') ? setupReply() : reply(500)),
  });
  assert.equal((await play()).audio, null);
  assert.deepEqual(methods(), ['DESCRIBE', 'SETUP', 'PLAY']);
  assert.equal((await play({audio: true})).audio, null);
});

for (const held of ['SETUP', 'PLAY']) {
  test(`an abort during ${held} still sends TEARDOWN`, async t => {
    const controller = new AbortController();
    const {play, methods, events} = await open(t, {
      [held]: head => controller.abort() ?? CAMERA[held](head),
    });
    await assert.rejects(play({signal: controller.signal}), {
      code: 'cancelled',
    });
    await until(() => methods().includes('TEARDOWN'));
    assert.deepEqual([methods().at(-2), events], [held, []]);
  });
}

for (const [status, code] of [
  [453, 'busy'],
  [457, 'noRecording'],
  [490, 'lockedOut'],
  [551, 'unsupported'],
]) {
  test(`PLAY ${status} is ${code}, and the session is ended`, async t => {
    const {play, methods} = await open(t, {PLAY: () => reply(status)});
    await assert.rejects(play(), {
      code,
      details: {
        status,
        method: 'PLAY',
        asked: 'RTSP PLAY',
        got: `RTSP ${status}`,
      },
    });
    await until(() => methods().includes('TEARDOWN'));
  });
}

for (const [name, answer, code] of [
  ['MJPEG', reply(200, '', 'm=video 0 RTP/AVP 26\n'), 'unsupportedCodec'],
  ['a web server', 'HTTP/1.1 400 Bad Request\r\n\r\n', 'wrongType'],
]) {
  test(`${name} is ${code}`, async t => {
    const {play} = await open(t, {DESCRIBE: () => answer});
    await assert.rejects(play(), {code});
  });
}

test('a hang-up without a word is another protocol, or busy if other streams play', async t => {
  let hangsUp = true;
  const {play} = await open(t, {
    DESCRIBE: (head, socket) =>
      hangsUp ? !socket.destroy() : CAMERA.DESCRIBE(),
  });
  await assert.rejects(play(), {code: 'wrongType'});
  hangsUp = false;
  const source = await play();
  hangsUp = true;
  await assert.rejects(play(), {code: 'busy'});
  await source.close();
});

test('garbage ends the stream once, by name, with a TEARDOWN', async t => {
  const {play, sockets, events, methods} = await open(t);
  await play();
  sockets[0].write(Buffer.of(0xff, 0xfe));
  await until(() => sockets[0].destroyed);
  assert.deepEqual(
    [events, methods().at(-1)],
    [['video', 'badReply'], 'TEARDOWN'],
  );
});

test('keep-alive starts with OPTIONS and moves to a listed method; a ping is answered', async t => {
  const {play, methods, sockets} = await open(t, {
    SETUP: () => setupReply('first; timeout=1'),
    OPTIONS: () => reply(200, 'Public: OPTIONS, GET_PARAMETER\r\n'),
    'RTSP/1.0': () => {},
  });
  await play();
  await until(() => methods().includes('GET_PARAMETER'));
  assert.equal(methods()[3], 'OPTIONS');
  sockets[0].write('OPTIONS * RTSP/1.0\r\nCSeq: 7\r\n\r\n');
  await until(() => methods().includes('RTSP/1.0'));
});

test('sixteen streams with a wrong password send it once', async t => {
  const {play, requests} = await open(t, {
    DESCRIBE: () =>
      reply(401, 'WWW-Authenticate: Digest realm="r", nonce="n"\r\n'),
  });
  await Promise.all(
    Array.from({length: 16}, () =>
      assert.rejects(play(), {code: 'authFailed'}),
    ),
  );
  assert.equal(
    requests.filter(head => head.includes('Authorization')).length,
    1,
  );
});

test('the rtsp family fills in its path, and names a wrong one without the password', async t => {
  const login = {userId: 'admin', password: 'p@ss#1&'};
  const {context, requests} = await open(
    t,
    {DESCRIBE: () => reply(404)},
    {login, trust: {allowBasic: true}},
  );
  const connect = device => createRtspDriver({...context, device}).connect({});
  const {channels} = await connect({
    mainPath: '/u={user}&p={password}&c={channel}',
    channelCount: 3,
  });
  assert.equal(channels.length, 3);
  assert.match(requests[0], /\/u=admin&p=p%40ss%231%26&c=1 /);
  await assert.rejects(connect({mainPath: '/{password}', channelCount: 3}), {
    code: 'noSignal',
    message: 'The device has no stream at this path',
  });
});

test('a password goes into a path only with consent or TLS', async t => {
  const {context, requests} = await open(t, {}, {trust: {}});
  const connect = device => createRtspDriver({...context, device}).connect({});
  const device = {mainPath: '/main', subPath: '/sub?key={password}'};
  await assert.rejects(connect(device), {code: 'consentNeeded'});
  assert.deepEqual(requests, []);
  assert.equal((await connect({...device, tls: true})).channels.length, 1);
});
