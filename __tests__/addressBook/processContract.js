// What holds across server processes that share the database of `createDatabase()`.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {openDatabase} from '../../services/address-book/database.js';
import {createTries, LIMITS} from '../../services/address-book/tries.js';
import {manyEntries} from '../support/bookEntries.js';
import {
  call,
  PASSWORD,
  signUp,
  spawnBookServer,
} from '../support/bookServer.js';
import {dvrViewer} from '../support/commandLine.js';
import {until} from '../support/until.js';

export const processContract = (createDatabase, {startTogether}) => {
  let database;
  let servers = [];
  const start = () => spawnBookServer('--database', database, '--behind-proxy');

  before(async () => {
    database = await createDatabase();
    servers = await Promise.all([
      startTogether ? start() : await start(),
      start(),
    ]);
  });
  after(() => Promise.all(servers.map(server => server.stop())));

  const signIn = (n, email, password, from = '192.0.2.1') =>
    call(servers[n % 2].url, 'POST /auth/signin', {
      body: {email, password},
      headers: {'X-Forwarded-For': from},
    });

  const reset = address =>
    dvrViewer(
      ['address-book', 'reset-password', address, '--database', database],
      {DVR_PASSWORD: 'a new password'},
    );

  test('guesses are limited across processes, and lock only the guesser out, until a reset', async () => {
    const {email} = await signUp(servers[0].url);
    const limit = LIMITS.loginsToAccountFromNetwork;
    // The proxy appends the true address to whatever the client claims.
    const replies = await Promise.all(
      Array.from({length: limit + 4}, (_, n) =>
        signIn(n, email, `guess ${n}`, `198.51.100.${n}, 192.0.2.66`),
      ),
    );
    assert.deepEqual(replies.map(({status}) => status).sort(), [
      ...Array(limit).fill(401),
      ...Array(4).fill(429),
    ]);
    const held = await signIn(0, email, PASSWORD, '192.0.2.66');
    assert.equal(held.body.code, 'tooManyTries');
    assert.ok(Number(held.headers.get('Retry-After')) > 0);
    assert.equal((await signIn(1, email, PASSWORD)).status, 200);

    await reset(email);
    assert.equal(
      (await signIn(0, email, 'a new password', '192.0.2.66')).status,
      200,
    );
  });

  test('each limit holds, spares logins that succeed, and ends with its window', async t => {
    const db = await openDatabase(database);
    t.after(() => db.destroy());
    let time = Date.now();
    const tries = createTries(db, () => time);
    const allows = async (count, attempt) => {
      for (let n = 0; n < count; n++) {
        await attempt(n);
      }
      await assert.rejects(attempt(count), {code: 'tooManyTries'});
    };
    const wrong = () => false;
    await allows(LIMITS.signUpsFromNetwork, n =>
      tries.countSignUp(`2001:db8:0:1::${n + 1}`),
    );
    const refused = await call(servers[1].url, 'POST /auth/signup', {
      body: {email: 'late@example.com', password: PASSWORD},
      headers: {'X-Forwarded-For': '2001:db8:0:1::ffff'},
    });
    assert.equal(refused.status, 429);
    await allows(LIMITS.loginsFromNetwork, n =>
      tries.countLogin('192.0.2.7', `${n}@example.com`, wrong),
    );
    await allows(LIMITS.loginsToAccount, n =>
      tries.countLogin(`203.0.113.${n}`, 'one@example.com', wrong),
    );
    for (let n = 0; n <= LIMITS.loginsToAccountFromNetwork; n++) {
      assert.equal(
        await tries.countLogin('192.0.2.8', 'right@example.com', () => true),
        true,
      );
    }
    time += 15 * 60_000;
    await allows(LIMITS.signUpsFromNetwork, () =>
      tries.countSignUp('2001:db8:0:1::1'),
    );
  });

  test('reset-password sets the password and signs the account out', async () => {
    const {email, token} = await signUp(servers[0].url);
    assert.deepEqual((await reset(email.toUpperCase())).json, {
      email,
    });
    assert.equal(
      (await call(servers[1].url, 'GET /addressbook', {token})).status,
      401,
    );
    assert.equal((await signIn(0, email, PASSWORD)).status, 401);
    assert.equal((await signIn(1, email, 'a new password')).status, 200);
    assert.deepEqual((await reset('nobody@example.com')).json, {
      error: 'badInput',
      message: 'nobody@example.com has no account',
    });
  });

  test('a server killed among uploads keeps a whole book, and none older than it confirmed', async () => {
    const {token} = await signUp(servers[0].url);
    const bookOf = round =>
      manyEntries(2000).map(entry => ({...entry, userId: `round${round}`}));
    let confirmed = 0;
    for (let kills = 0; kills < 3; kills++) {
      const {url, stop} = servers[0];
      const target = confirmed + 2;
      const uploading = (async () => {
        for (;;) {
          const {status} = await call(url, 'PUT /addressbook', {
            token,
            body: {entries: bookOf(confirmed + 1)},
          });
          assert.equal(status, 200);
          confirmed++;
        }
      })();
      const cutOff = assert.rejects(uploading, TypeError);
      await until(() => confirmed >= target);
      await stop('SIGKILL');
      await cutOff;
      servers[0] = await start();
      const {entries} = (
        await call(servers[kills % 2].url, 'GET /addressbook', {token})
      ).body;
      const landed = entries[0].userId === `round${confirmed + 1}`;
      assert.deepEqual(entries, bookOf(confirmed + Number(landed)));
    }
  });
};
