// What the HTTP API does, on whichever database `createDatabase()` gives.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {TOKEN_LIFETIME_MS} from '../../services/address-book/accounts.js';
import {openDatabase} from '../../services/address-book/database.js';
import {startAddressBook} from '../../services/address-book/index.js';
import {ipEntry, manyEntries, p2pEntry} from '../support/bookEntries.js';
import {call, PASSWORD, signUp} from '../support/bookServer.js';

export const apiContract = createDatabase => {
  let database;
  let server;
  let owner;
  let skewMs = 0;

  before(async () => {
    database = await createDatabase();
    server = await startAddressBook({database, now: () => Date.now() + skewMs});
    owner = await signUp(server.url);
  });
  after(() => server.close());

  const enter = (how, email, password = PASSWORD) =>
    call(server.url, `POST /auth/${how}`, {body: {email, password}});
  const get = ({token}) => call(server.url, 'GET /addressbook', {token});
  const put = ({token}, body, etag) =>
    call(server.url, 'PUT /addressbook', {
      token,
      body,
      headers: etag && {'If-Match': etag},
    });
  const refusal = ({status, body}) => {
    assert.ok(body.message.length > 0);
    return [status, body.code];
  };
  const everyRow = async () => {
    const db = await openDatabase(database);
    const tables = ['accounts', 'tokens', 'books', 'tries'];
    const rows = await Promise.all(
      tables.map(table => db.selectFrom(table).selectAll().execute()),
    );
    await db.destroy();
    return JSON.stringify(rows);
  };

  test('a new book is empty, and has an ETag', async () => {
    const {status, body, etag} = await get(owner);
    assert.deepEqual([status, body], [200, {entries: [], uploadedAt: null}]);
    assert.match(etag, /^".+"$/);
  });

  test('an e-mail address matches without case or outer spaces', async () => {
    const spelt = ` ${owner.email.toUpperCase()} `;
    assert.deepEqual(refusal(await enter('signup', spelt)), [
      409,
      'emailTaken',
    ]);
    const {status, body} = await enter('signin', spelt);
    assert.deepEqual([status, body.uid], [200, owner.uid]);
    assert.notEqual(body.token, owner.token);
  });

  test('two sign-ups at once for one address make one account', async () => {
    const replies = await Promise.all(
      [1, 2].map(() => enter('signup', 'twin@example.com')),
    );
    assert.deepEqual(replies.map(({status}) => status).sort(), [201, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await enter('signin', owner.email, 'not the password');
    assert.deepEqual(refusal(wrong), [401, 'wrongLogin']);
    assert.deepEqual(
      (await enter('signin', 'nobody@example.com')).body,
      wrong.body,
    );
  });

  test('sign-up refuses a bad address, a short password and a wrong shape', async () => {
    assert.deepEqual(refusal(await enter('signup', 'a\0@b')), [
      400,
      'badEmail',
    ]);
    assert.deepEqual(refusal(await enter('signup', 'a@b.example', 'short')), [
      400,
      'badPassword',
    ]);
    assert.deepEqual(refusal(await enter('signup', 'a@b.example', 12345678)), [
      400,
      'badRequest',
    ]);
    assert.deepEqual(refusal(await enter('signin', 'x'.repeat(9000))), [
      413,
      'tooLarge',
    ]);
  });

  test('an upload comes back whole and in order, unused fields as null', async () => {
    const entries = [
      p2pEntry('倉庫 📹', 'ABCD12345678', {
        groupName: '고객',
        streamType: 'network',
      }),
      p2pEntry('Local only', 'ABCD87654321', {host: null, port: null}),
      ipEntry('Door', {
        type: 'rtsp',
        tls: true,
        streamPort: 8554,
        mainPath: '/{channel}',
        subPath: '/sub',
      }),
    ];
    const withoutNulls = JSON.stringify(
      {entries},
      (key, value) => value ?? undefined,
    );
    const stored = await put(owner, withoutNulls);
    const {body, etag} = await get(owner);
    assert.deepEqual(body, {entries, uploadedAt: stored.body.uploadedAt});
    assert.ok(Date.parse(body.uploadedAt) > 0);
    assert.equal(etag, stored.etag);
  });

  test('group names are checked, and come back until an upload has none', async () => {
    await put(owner, {entries: [], groups: ['General', ' Empty ']});
    for (const [groups, expected] of [
      [['x'.repeat(41)], [400, 'badEntry']],
      [[{name: 'A'}], [400, 'badRequest']],
      [Array(4001).fill('A'), [413, 'tooLarge']],
    ]) {
      assert.deepEqual(
        refusal(await put(owner, {entries: [], groups})),
        expected,
      );
    }
    assert.deepEqual((await get(owner)).body.groups, ['General', 'Empty']);
    await put(owner, {entries: []});
    assert.equal('groups' in (await get(owner)).body, false);
  });

  test('one bad entry, password or unknown field refuses the whole upload', async () => {
    const kept = await get(owner);
    for (const changes of [
      {password: 'secret'},
      {password: null},
      {passwordRef: 'a.b'},
      {port: 70000},
      {name: 'x'.repeat(41)},
      {host: 'admin:secret@shop.example'},
      {connectionMethod: 'p2p', serialNumber: 'ABCD12345678'},
      {type: 'rtsp', mainPath: '/live?password=secret'},
    ]) {
      const reply = await put(owner, {
        entries: [ipEntry('Good'), ipEntry('Bad', changes)],
      });
      assert.deepEqual(refusal(reply), [400, 'badEntry']);
      assert.match(reply.body.message, /^Entry 2: /);
      assert.doesNotMatch(reply.body.message, /secret/);
    }
    for (const body of [
      '{"entries": [',
      '',
      {},
      {entries: [null]},
      {entries: {}},
      {entries: [], more: 1},
    ]) {
      assert.deepEqual(refusal(await put(owner, body)), [400, 'badRequest']);
    }
    assert.equal((await get(owner)).etag, kept.etag);
  });

  test('2,000 entries fit; one more, or over 4 MB, is 413', async () => {
    assert.equal((await put(owner, {entries: manyEntries(2000)})).status, 200);
    assert.deepEqual(refusal(await put(owner, {entries: manyEntries(2001)})), [
      413,
      'tooLarge',
    ]);
    const padded = `{"entries": []${' '.repeat(4 * 1024 * 1024)}}`;
    assert.deepEqual(refusal(await put(owner, padded)), [413, 'tooLarge']);
    assert.equal((await get(owner)).body.entries.length, 2000);
  });

  test('of ten uploads over the same version, one wins', async () => {
    const {etag} = await get(owner);
    const books = manyEntries(10).map(entry => ({entries: [entry]}));
    const statuses = (
      await Promise.all(books.map(book => put(owner, book, etag)))
    ).map(({status}) => status);
    assert.deepEqual([...statuses].sort(), [200, ...Array(9).fill(412)]);
    assert.deepEqual(
      (await get(owner)).body.entries,
      books[statuses.indexOf(200)].entries,
    );
  });

  test('If-Match takes a list, a star, and a tag that a proxy made weak', async () => {
    for (const spell of [
      tag => `"other", ${tag}`,
      () => '*',
      tag => `W/${tag}`,
    ]) {
      const {etag} = await get(owner);
      assert.equal(
        (await put(owner, {entries: [ipEntry('Mine')]}, spell(etag))).status,
        200,
      );
    }
  });

  test("no account reads or writes another's book", async () => {
    const other = await signUp(server.url);
    const mine = await get(owner);
    assert.deepEqual((await get(other)).body.entries, []);
    assert.equal((await put(other, {entries: []}, mine.etag)).status, 412);
    assert.equal((await put(other, {entries: []})).status, 200);
    assert.deepEqual((await get(owner)).body, mine.body);
    for (const token of [undefined, owner.uid, `${owner.token}x`]) {
      assert.deepEqual(refusal(await get({token})), [401, 'signedOut']);
      assert.deepEqual(refusal(await put({token}, {entries: []})), [
        401,
        'signedOut',
      ]);
    }
  });

  test('signing out kills that token alone', async () => {
    const {body: second} = await enter('signin', owner.email);
    assert.equal(
      (await call(server.url, 'POST /auth/signout', second)).status,
      204,
    );
    assert.equal((await get(second)).status, 401);
    assert.equal((await get(owner)).status, 200);
  });

  test('the database holds no password, token or client address', async () => {
    const rows = await everyRow();
    assert.match(rows, /"scrypt\$32768\$8\$3\$/);
    for (const secret of [PASSWORD, owner.token, '127.0.0.1']) {
      assert.ok(!rows.includes(secret));
    }
  });

  test('deleting an account needs its password, and leaves nothing of it', async () => {
    const leaver = await signUp(server.url);
    await put(leaver, {entries: [ipEntry('Leaving')]});
    const remove = password =>
      call(server.url, 'DELETE /auth/account', {...leaver, body: {password}});
    assert.deepEqual(refusal(await remove('not the password')), [
      403,
      'wrongPassword',
    ]);
    assert.equal((await remove(PASSWORD)).status, 204);
    assert.equal((await get(leaver)).status, 401);
    assert.doesNotMatch(
      await everyRow(),
      new RegExp(`${leaver.uid}|${leaver.email}|Leaving`),
    );
  });

  test('a token expires', async () => {
    skewMs = TOKEN_LIFETIME_MS - 3600_000;
    assert.equal((await get(owner)).status, 200);
    skewMs = TOKEN_LIFETIME_MS;
    assert.deepEqual(refusal(await get(owner)), [401, 'signedOut']);
  });
};
