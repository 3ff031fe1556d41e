// Phones, a site link and a rendezvous on loopback: who gets in, and what
// happens when one of them goes away.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {
  createGuessLimit,
  GUESS_INTERVAL_MS,
} from '../../services/link/guesses.js';
import {forgetPhone, listPhones} from '../../services/link/phones.js';
import {startSimulator} from '../../simulator/index.js';
import {openRecorder} from '../support/openRecorder.js';
import {linkedRecorder as setUp} from '../support/linkedRecorder.js';
import {outcomeOf} from '../support/phone.js';
import {throughLink} from '../support/site.js';
import {until} from '../support/until.js';

const WRONG = {password: 'wrong horse'};
const NOT_LET_IN = {code: 'authFailed', reason: 'unpaired'};

describe('a site link', {concurrency: 4}, () => {
  test('a wrong password or user ID causes no connection to the recorder', async t => {
    const {recorder, newPhone} = await setUp(t);
    const phone = await newPhone();
    const stranger = await newPhone({userId: 'nobody'});
    assert.deepEqual(await phone.connect(WRONG), NOT_LET_IN);
    assert.deepEqual(await stranger.connect(), NOT_LET_IN);
    assert.equal(recorder.peak.connections, 0);

    const client = phone.openClient();
    const {route, encrypted} = await client.connect();
    assert.deepEqual([route, encrypted], ['direct', true]);
  });

  test('twelve guesses at once get five tries, and cannot lock out a paired phone', async t => {
    const {newPhone, restartLink} = await setUp(t);
    const [owner, guesser] = [await newPhone(), await newPhone()];
    await owner.connect();
    const guesses = await Promise.all(
      Array.from({length: 12}, (_, n) => guesser.connect({password: `${n}`})),
    );
    assert.deepEqual(guesses.map(({code}) => code).sort(), [
      ...Array(5).fill('authFailed'),
      ...Array(7).fill('lockedOut'),
    ]);

    await restartLink();
    const {code, secondsLeft} = await guesser.connect();
    assert.equal(code, 'lockedOut');
    assert.ok(secondsLeft > 600 && secondsLeft <= 900);
    owner.restartApp();
    assert.equal((await owner.connect()).route, 'direct');
  });

  test('after five guesses there is one every 15 minutes, whatever the clock does', () => {
    let time = 1e12;
    const file = {read: () => ({}), write: () => {}};
    const guesses = createGuessLimit({file, now: () => time});
    const guessAll = () => {
      let count = 0;
      for (; guesses.secondsLeft('a') === 0; count++) {
        guesses.countFailure('a');
      }
      return count;
    };
    assert.equal(guessAll(), 5);
    assert.equal(guesses.secondsLeft('b'), 0);
    time += GUESS_INTERVAL_MS;
    assert.equal(guessAll(), 1);
    time = 0;
    assert.equal(guesses.secondsLeft('a'), 900);
  });

  test('enrolling again cuts phones off, and only the user sends the password again', async t => {
    const {enrol, newPhone} = await setUp(t);
    const phone = await newPhone();
    const client = phone.openClient();
    await client.connect();
    await client.liveStream(1, 'sub');
    await enrol();
    const {failure} = await until(() =>
      client.events.find(e => e.type === 'failure'),
    );
    assert.deepEqual([failure.code, failure.reason], ['authFailed', 'pairing']);
    await client.close();

    phone.restartApp();
    assert.deepEqual(await phone.connect(), {
      code: 'authFailed',
      reason: 'pairing',
    });
    assert.equal((await phone.connect()).route, 'direct');
    phone.restartApp();
    assert.equal((await phone.connect()).route, 'direct');
  });

  test('the failures are told apart, and a retry never uses the password', async t => {
    const {site, recorder, simulator, newPhone} = await setUp(t);
    const homeOnly = await newPhone({host: null, port: null});
    assert.equal((await homeOnly.connect()).code, 'notFoundLocally');

    const client = (await newPhone()).openClient();
    const failureOfTile = () => client.events.at(-1).failure ?? {};
    await site.stopLinks();
    await site.stopRendezvous();
    assert.equal((await outcomeOf(client)).code, 'rendezvousUnreachable');
    await client.liveStream(1, 'sub');
    await site.restartRendezvous();
    await until(() => failureOfTile().code === 'linkOffline');
    await site.startLink();
    await until(() => failureOfTile().reason === 'unpaired');
    assert.equal(recorder.peak.connections, 0);
    assert.equal((await outcomeOf(client)).route, 'direct');

    await simulator.close();
    assert.deepEqual(await outcomeOf(client), {
      code: 'unreachable',
      reason: 'behindLink',
    });
  });

  test('tiles resume unasked after the link restarts, and outlive the rendezvous', async t => {
    let site;
    const {client, watch, pictures, outputsOf, tile} = await openRecorder(t, {
      type: 'hikvision',
      reach: throughLink(started => (site = started)),
    });
    const ids = await Promise.all(
      [1, 2, 3].map(c => client.liveStream(c, 'sub')),
    );
    await Promise.all(ids.map(id => watch(id, 1)));
    await site.stopLinks();
    await until(() => ids.every(id => tile(id).state === 'offline'));
    await site.startLink();
    await until(() =>
      ids.every(id => tile(id).feed && outputsOf(id).length === 2),
    );

    await site.stopRendezvous();
    await watch(ids[0], pictures(ids[0]).length + 20);
    assert.equal(outputsOf(ids[0]).length, 2);
    site.log.length = 0;
    await site.restartRendezvous();
    await until(() => site.log.some(line => line.startsWith('Registered')));
    assert.equal((await client.connect()).route, 'direct');
  });

  test('with no tile open, a search works again after the link restarts', async t => {
    const {newPhone, restartLink} = await setUp(t);
    const client = (await newPhone()).openClient();
    await client.connect();
    await restartLink();
    const month = new Date(Date.now() - 86400000).toISOString().slice(0, 7);
    assert.ok((await client.searchDays(month, [1])).length > 0);
  });

  test('the link pins a TLS recorder’s certificate', async t => {
    const {simulator, recorder, newPhone} = await setUp(t, {
      type: 'reolink',
      tls: true,
    });
    simulator.replaceCertificate();
    recorder.password = 'any login now would be counted';
    assert.deepEqual(await (await newPhone()).connect(), {
      code: 'unreachable',
      reason: 'linkCertificate',
    });
    assert.equal(recorder.failedLogins, 0);
  });

  test('one link serves several recorders, each to its own login', async t => {
    const {site, newPhone} = await setUp(t);
    const options = {type: 'xiongmai', password: 'another'};
    const second = await startSimulator(options);
    t.after(second.close);
    const device = await site.enrol(options, second);
    await until(() => site.log.at(-1).includes(device.serialNumber));
    const phone = await newPhone(device);
    assert.equal((await phone.connect()).code, 'authFailed');
    assert.equal((await phone.connect(options)).channels.length, 16);
    assert.equal((await (await newPhone()).connect()).channels.length, 2);
  });

  test('one phone is forgotten at once, and the other plays on', async t => {
    const {site, newPhone, restartLink} = await setUp(t);
    const [kept, lost] = [await newPhone(), await newPhone()];
    const [keptClient, lostClient] = [kept.openClient(), lost.openClient()];
    await keptClient.connect();
    await lostClient.connect();
    await lostClient.liveStream(1, 'sub');
    const [latest, first] = listPhones(site.store);
    assert.ok(forgetPhone(site.store, latest.id));
    await until(() =>
      lostClient.events.some(e => e.failure?.reason === 'pairing'),
    );
    await keptClient.searchDays('2026-03', [1]);
    assert.deepEqual(listPhones(site.store), [first], 'on its first tunnel');

    await restartLink();
    assert.equal((await kept.connect()).route, 'direct');
    const [again] = listPhones(site.store);
    assert.equal(again.firstUsedAt, first.firstUsedAt);
    assert.ok(again.lastUsedAt > first.lastUsedAt);
    assert.equal((await lost.connect()).route, 'direct', 'by the password');
    assert.notEqual(listPhones(site.store)[0].id, latest.id);
    assert.equal(forgetPhone(site.store, latest.id), false);
  });

  test('damaged notes do not stop it from starting, or from counting guesses', async t => {
    const {site, newPhone, restartLink} = await setUp(t);
    const phone = await newPhone();
    const [{enrolmentId}] = site.store.recorders.read();
    for (const text of ['', 'null', `{"${enrolmentId}": "soon"}`]) {
      for (const name of ['guesses.json', 'phones.json']) {
        writeFileSync(join(site.dataDir, name), text);
      }
      await restartLink();
      assert.deepEqual(await phone.connect(WRONG), NOT_LET_IN);
      assert.ok(site.store.guesses.read()[enrolmentId] > Date.now());
    }
  });

  test('its files are private, and hold no password', async t => {
    const {site, newPhone} = await setUp(t);
    await (await newPhone()).connect(WRONG);
    await (await newPhone()).connect();
    const files = readdirSync(site.dataDir).map(name =>
      join(site.dataDir, name),
    );
    assert.equal(files.length, 5);
    for (const file of files) {
      assert.equal(statSync(file).mode & 0o777, 0o600);
      assert.doesNotMatch(readFileSync(file, 'utf8'), /horse/);
    }
  });
});
