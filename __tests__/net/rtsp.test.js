import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRtspDriver} from '../../src/families/rtsp/index.js';
import {CAMERA, open, reply, setupReply} from '../support/scriptedCamera.js';
import {until} from '../support/until.js';

test('the handshake keeps the saved host, the first session and the channels of the reply', async t => {
  const {play, requests, events} = await open(t);
  const source = await play({audio: true, reportedPort: 8554});
  await until(() => events.length > 0);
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

test('garbage without end ends the stream once, by name, with a TEARDOWN', async t => {
  const {play, sockets, events, methods} = await open(t);
  await play();
  await until(() => events.length > 0);
  sockets[0].write(Buffer.alloc(1100000, 0xfe));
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
