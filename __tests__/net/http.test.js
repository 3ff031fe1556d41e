import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createHttpClient} from '../../src/net/http/httpClient.js';
import {wrongType} from '../../src/net/http/httpFailures.js';
import {
  answerChallenge,
  chooseChallenge,
} from '../../src/net/login/challenges.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {startScriptedServer} from '../support/scriptedServer.js';
import {until} from '../support/until.js';

const reply = (status, body = '', header = 'Server: test') =>
  `HTTP/1.1 ${status} X\r\n${header}\r\nContent-Length: ${body.length}\r\n\r\n${body}`;
const challenge = (nonce, more = '') =>
  reply(
    401,
    '',
    `WWW-Authenticate: Digest realm="r", qop="auth", nonce="${nonce}"${more}`,
  );
const nonceOf = head => / nonce="(\w+)"/.exec(head)?.[1];

const open = async (t, answer, {options, ...changes} = {}) => {
  const server = await startScriptedServer(t, answer, changes);
  const http = createHttpClient(server.context, options);
  t.after(http.close);
  return {...server, http, get: more => http.request({path: '/', ...more})};
};

test("digest answers are RFC 7616's examples, from challenges joined by a comma", () => {
  const offer = algorithm =>
    `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v", opaque="o"`;
  const answer = algorithm =>
    answerChallenge(
      chooseChallenge(
        `Basic realm="a, b", ${offer('UNKNOWN')}, ${offer(algorithm)}`,
      ),
      {userId: 'Mufasa', password: 'Circle of Life'},
      {
        method: 'GET',
        uri: '/dir/index.html',
        cnonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
      },
    );
  assert.match(
    answer('MD5'),
    /response="8ca523f5e9506fed4657c9700eebdbec".*opaque="o"/,
  );
  assert.match(
    answer('SHA-256'),
    /response="753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1"/,
  );
});

for (const [name, more, recovery] of [
  ['called stale', ', stale=true', ['two']],
  [
    'silently replaced',
    ', stale="FALSE"',
    [undefined, 'two', undefined, 'two'],
  ],
]) {
  test(`a nonce is reused on one connection, and one that is ${name} is no refusal`, async t => {
    let nonce = 'one';
    const {get, requests, sockets, context} = await open(t, head =>
      nonceOf(head) === nonce
        ? reply(200)
        : challenge(nonce, nonceOf(head) ? more : ''),
    );
    await get();
    await get();
    nonce = 'two';
    assert.equal((await get()).status, 200);
    assert.deepEqual(requests.map(nonceOf), [
      undefined,
      'one',
      'one',
      'one',
      ...recovery,
    ]);
    assert.deepEqual([sockets.length, context.trust], [1, {usedDigest: true}]);
  });
}

test('sixteen requests with a wrong password send it once', async t => {
  let count = 0;
  const {get, requests} = await open(t, () => challenge(`n${count++}`));
  await Promise.all(
    Array.from({length: 16}, () => assert.rejects(get(), {code: 'authFailed'})),
  );
  assert.equal(requests.filter(nonceOf).length, 1);
});

test('a lock-out found by the family stops all logins; a forbidden path does not', async t => {
  const inspect = ({text}) => {
    if (text === 'locked') {
      throw new RecorderError('lockedOut', 'Locked');
    }
  };
  const {get, requests} = await open(
    t,
    head =>
      !nonceOf(head) || head.includes('/admin')
        ? challenge('n')
        : reply(200, head.includes('/late') ? 'locked' : ''),
    {options: {inspect}},
  );
  await get();
  await assert.rejects(get({path: '/admin'}), {
    code: 'forbidden',
  });
  await assert.rejects(get({path: '/late'}), {code: 'lockedOut'});
  await assert.rejects(get(), {code: 'lockedOut'});
  assert.match(requests.at(-1), /^GET \/late/);
});

test('Basic goes only with consent, in UTF-8', async t => {
  const login = {userId: 'admin', password: '비밀:1'};
  const {get, requests, context} = await open(
    t,
    head =>
      head.includes('Authorization')
        ? reply(200)
        : reply(401, '', 'WWW-Authenticate: Basic realm="r"'),
    {login},
  );
  await assert.rejects(get(), {
    code: 'consentNeeded',
    details: {reason: 'basic', asked: 'GET /'},
  });
  context.trust.usedDigest = true;
  await assert.rejects(get(), {
    code: 'consentNeeded',
    details: {reason: 'downgrade', asked: 'GET /'},
  });
  assert.doesNotMatch(requests.join(), /Authorization/);
  context.trust.allowBasic = true;
  await get();
  assert.ok(
    requests.at(-1).includes(Buffer.from('admin:비밀:1').toString('base64')),
  );
});

test('no path or user ID adds a header line', async t => {
  const login = {userId: 'a"\r\nX: y', password: ''};
  const {get, requests} = await open(t, () => challenge('n'), {login});
  await assert.rejects(get({path: '/a b\r\nX: y'}), {code: 'badInput'});
  assert.deepEqual(
    requests.map(head => head.split('\r\n')[0]),
    ['GET /a%20b%0D%0AX:%20y HTTP/1.1'],
  );
});

test('requests wait under the cap, but not an urgent one or a flowing stream', async t => {
  const answers = {
    '/hang': '',
    '/stream': 'HTTP/1.1 200 OK\r\n\r\nfirst',
    '/stop': reply(200),
  };
  const {http, get, requests, sockets} = await open(
    t,
    head => answers[head.split(' ')[1]],
    {options: {maxInFlight: 1}},
  );
  const stream = await http.stream({path: '/stream'});
  const controller = new AbortController();
  const waiting = [1, 2].map(() =>
    assert.rejects(get({path: '/hang', signal: controller.signal}), {
      code: 'cancelled',
    }),
  );
  await until(() => requests.length === 2);
  await get({path: '/stop', urgent: true});
  controller.abort();
  await Promise.all(waiting);
  assert.deepEqual(
    requests.map(head => head.split(' ')[1]),
    ['/stream', '/hang', '/stop'],
  );

  let body = '';
  sockets[0].end(' last');
  const error = await new Promise(end =>
    stream.read({data: bytes => (body += Buffer.from(bytes)), end}),
  );
  assert.deepEqual([body, error], ['first last', undefined]);
});

test('connections opened ahead carry the requests that follow the first', async t => {
  let release;
  const allAsked = new Promise(resolve => (release = resolve));
  const {get, requests, sockets} = await open(
    t,
    async head => {
      await (head.includes('/later') && allAsked);
      return reply(200);
    },
    {options: {maxInFlight: 3, openAhead: 3}},
  );
  await get();
  await until(() => sockets.length === 3);
  const later = [1, 2, 3].map(() => get({path: '/later'}));
  await until(() => requests.length === 4);
  release();
  await Promise.all(later);
  assert.equal(sockets.length, 3);
});

test('a paused stream holds the sender back', async t => {
  const {http, sockets} = await open(t, () =>
    Buffer.concat([
      Buffer.from('HTTP/1.1 200 OK\r\n\r\n'),
      Buffer.alloc(2 ** 25),
    ]),
  );
  const stream = await http.stream({path: '/'});
  let length = 0;
  stream.read({data: bytes => (length += bytes.length), end: () => {}});
  stream.pause();
  await assert.rejects(
    until(() => sockets[0].writableLength === 0, undefined, 200),
  );
  stream.resume();
  await until(() => length === 2 ** 25);
});

test('an idle connection that the recorder drops costs no failure', async t => {
  const served = new Set();
  const {get} = await open(t, (head, socket) => {
    if (served.has(socket)) {
      socket.destroy();
    }
    return served.add(socket) && reply(200, 'ok');
  });
  assert.deepEqual([(await get()).text, (await get()).text], ['ok', 'ok']);
});

for (const [name, answer, code, reason] of [
  ['binary', () => Buffer.of(0, 0, 0, 16), 'wrongType', 'otherProtocol'],
  ['RTSP', () => 'RTSP/1.0 400 Bad\r\n\r\n', 'wrongType', 'otherProtocol'],
  [
    'a reset',
    (head, socket) => !socket.resetAndDestroy(),
    'wrongType',
    'otherProtocol',
  ],
  [
    'a cut body',
    (head, socket) => !socket.end(reply(200, 'abc').slice(0, -1)),
    'unreachable',
    'closed',
  ],
  ['9 MB', () => reply(200, 'x'.repeat(9e6)), 'badReply'],
  [
    'an endless chunk header',
    () =>
      `HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n${'0'.repeat(1e6)}`,
    'badReply',
  ],
  [
    'a login page',
    () => reply(200, '<!DOCTYPE html><form>'),
    'wrongType',
    'webPage',
  ],
  [
    'a redirect to HTTPS',
    () => reply(302, '', 'Location: https://127.0.0.1/'),
    'wrongType',
    'httpsOnly',
  ],
]) {
  test(`${name} for an answer is ${code}`, async t => {
    const {get, requests} = await open(t, answer);
    const error = await get().then(wrongType, thrown => thrown);
    assert.deepEqual(
      [error.code, error.details.reason, requests.length],
      [code, reason, 1],
    );
  });
}

test('silence runs out', async t => {
  const {get} = await open(t, () => {});
  await assert.rejects(get({timeoutMs: 50}), {
    code: 'unreachable',
    details: {
      reason: 'timeout',
      connected: true,
      asked: 'GET /',
      got: 'no answer',
    },
  });
});

test('a cut or garbled reply gives a reply or a named error', async t => {
  const whole = Buffer.from(
    'HTTP/1.1 100 Continue\r\n\r\nHTTP/1.1 200 OK\r\nConnection: close\r\nTransfer-Encoding: chunked\r\n\r\n2\r\nab\r\n1\r\nc\r\n0\r\n\r\n',
  );
  let sent = whole;
  const {get} = await open(t, (head, socket) => !socket.end(sent));
  assert.equal((await get()).text, 'abc');
  const position = fc.nat(whole.length);
  await fc.assert(
    fc.asyncProperty(position, fc.nat(255), position, async (at, byte, cut) => {
      sent = Buffer.from(whole).subarray(0, whole.length - (cut >> 1));
      sent[at] = byte;
      const outcome = await get().catch(error => error);
      assert.ok(outcome instanceof RecorderError || outcome.status >= 200);
    }),
    {seed: 80, numRuns: 200},
  );
});
