import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {describe, test} from 'node:test';
import {inspect} from 'node:util';
import {startAddressBook} from '../../services/address-book/index.js';
import {parseServer} from '../../src/addressBook/accountRules.js';
import {addressBookClient} from '../../src/addressBook/client.js';
import {createStandIn} from '../support/addressBookStandIn.js';
import {ipEntry} from '../support/bookEntries.js';
import {PASSWORD} from '../support/bookServer.js';

const LOGIN = {email: 'owner@example.com', password: PASSWORD};

const BACKENDS = {
  'the real server': async t => {
    const {url, close} = await startAddressBook({database: ':memory:'});
    t.after(close);
    return [addressBookClient, url];
  },
  'the stand-in': () => [createStandIn(), 'https://book.example'],
};

for (const [name, open] of Object.entries(BACKENDS)) {
  test(`an account's whole life, on ${name}`, async t => {
    const [client, server] = await open(t);
    await assert.rejects(client.signIn(server, LOGIN), {
      code: 'wrongLogin',
      message: 'Wrong e-mail or password',
    });
    await assert.rejects(client.signUp(server, {...LOGIN, password: 'short'}), {
      code: 'badPassword',
    });
    const {token, uid} = await client.signUp(server, LOGIN);
    await assert.rejects(client.signUp(server, LOGIN), {code: 'emailTaken'});

    const empty = await client.download(server, token);
    assert.deepEqual([empty.entries, empty.uploadedAt], [[], null]);
    const contents = {entries: [ipEntry('Shop')], groups: ['General', 'Empty']};
    const stamp = await client.upload(server, token, contents, empty.etag);
    await assert.rejects(
      client.upload(server, token, {entries: []}, empty.etag),
      {
        code: 'bookChanged',
      },
    );
    await assert.rejects(
      client.upload(
        server,
        token,
        {entries: [ipEntry('Shop', {password: 'x'})]},
        stamp.etag,
      ),
      {code: 'badEntry'},
    );

    const second = await client.signIn(server, {
      ...LOGIN,
      email: ' OWNER@example.com',
    });
    assert.equal(second.uid, uid);
    await client.signOut(server, token);
    await assert.rejects(client.download(server, token), {code: 'signedOut'});
    assert.deepEqual(await client.download(server, second.token), {
      ...contents,
      ...stamp,
    });

    await assert.rejects(client.deleteAccount(server, second.token, 'other'), {
      code: 'wrongPassword',
    });
    await client.deleteAccount(server, second.token, PASSWORD);
    await assert.rejects(client.download(server, second.token), {
      code: 'signedOut',
    });
  });
}

test("the stand-in's switches give a delay, a failure and a 401", async t => {
  const standIn = createStandIn();
  const {token} = await standIn.signUp('', LOGIN);
  const download = switches => {
    Object.assign(
      standIn.switches,
      {delayMs: 0, failing: false, unauthorized: false},
      switches,
    );
    return standIn.download('', token);
  };
  await assert.rejects(download({failing: true}), {code: 'unreachable'});
  await assert.rejects(download({unauthorized: true}), {code: 'signedOut'});
  t.mock.timers.enable({apis: ['setTimeout']});
  const [slow, tooSlow] = [
    download({delayMs: 3000}),
    download({delayMs: 60000}),
  ];
  t.mock.timers.tick(15000);
  assert.deepEqual((await slow).entries, []);
  await assert.rejects(tooSlow, {code: 'unreachable'});
});

describe('against a server that is not well', () => {
  const serve = async (t, answer) => {
    const server = createServer(answer).listen(0, '127.0.0.1');
    t.after(() => server.close().closeAllConnections());
    await once(server, 'listening');
    return {server, url: `http://127.0.0.1:${server.address().port}`};
  };

  test('a reply that never ends is given up at 15 s, with no password in the error', async t => {
    const {server, url} = await serve(t, (request, response) =>
      response.write('{'),
    );
    t.mock.timers.enable({apis: ['setTimeout']});
    let error = null;
    const signingIn = addressBookClient
      .signIn(url, LOGIN)
      .catch(failure => (error = failure));
    await once(server, 'request');
    t.mock.timers.tick(14_999);
    await new Promise(setImmediate);
    assert.equal(error, null);
    t.mock.timers.tick(1);
    await signingIn;
    assert.equal(error.code, 'unreachable');
    assert.ok(!inspect(error, {depth: 10}).includes(PASSWORD));
  });

  for (const [what, status, body, expected] of [
    [
      'a Wi-Fi login page',
      200,
      '<html>Log in</html>',
      {code: 'notAddressBook'},
    ],
    [
      'JSON with no entries',
      200,
      '{"uploadedAt": null}',
      {code: 'notAddressBook'},
    ],
    [
      'a date that is none',
      200,
      '{"entries": [], "uploadedAt": "soon"}',
      {code: 'notAddressBook'},
    ],
    ['a redirect', 307, '', {code: 'notAddressBook'}],
    [
      "a proxy's error page",
      502,
      '<html>Bad gateway</html>',
      {code: 'unreachable'},
    ],
    ["a proxy's size limit", 413, '<html>Too large</html>', {code: 'tooLarge'}],
    [
      'a lock',
      429,
      '{"code": "tooManyTries", "message": "Wait"}',
      {details: {secondsLeft: 840}},
    ],
    [
      'a refusal with a new code',
      403,
      '{"code": "unpaid", "message": "Call us"}',
      {code: 'refused', message: 'Call us'},
    ],
  ]) {
    test(`${what} is never taken for a book`, async t => {
      const paths = [];
      const {url} = await serve(t, (request, response) => {
        paths.push(request.url);
        response
          .writeHead(status, {
            ETag: '"1"',
            Location: '/elsewhere',
            'Retry-After': 840,
          })
          .end(body);
      });
      await assert.rejects(addressBookClient.download(url, 'token'), expected);
      assert.deepEqual(paths, ['/addressbook']);
    });
  }

  test('an endless book is cut off', async t => {
    const {url} = await serve(t, (request, response) =>
      response.write(' '.repeat(9 * 1024 * 1024)),
    );
    // With the 15 s limit out of the way, only the size limit can end this.
    const realTimeout = setTimeout;
    t.mock.method(globalThis, 'setTimeout', (task, ms) =>
      realTimeout(task, ms === 15_000 ? 2 ** 30 : ms),
    );
    await assert.rejects(addressBookClient.download(url, 'token'), {
      code: 'unreachable',
    });
  });
});

test('a server address has one spelling, and is HTTPS except on loopback', () => {
  for (const [typed, expected] of [
    [' Book.Example ', 'https://book.example'],
    ['HTTPS://book.example:443/', 'https://book.example'],
    ['ｂｏｏｋ．ｅｘａｍｐｌｅ：８４４３', 'https://book.example:8443'],
    ['https://[2001:DB8:0::5]:8443/dvr/', 'https://[2001:db8::5]:8443/dvr'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    ['http://[::1]', 'http://[::1]'],
    ['http://book.example', null],
    ['http://127.0.0.1.example', null],
    ['http://localhost@book.example', null],
    ['https://me:secret@book.example', null],
    ['https://book.example/?next=1', null],
    ['https://book.example:70000', null],
    ['rtsp://book.example', null],
    ['', null],
  ]) {
    assert.equal(parseServer(typed), expected, typed);
    assert.equal(parseServer(expected ?? ''), expected);
  }
});
