// What the rendezvous and a link show to callers that have no password, and
// what a phone shows to a link that has none.
import assert from 'node:assert/strict';
import {createHmac} from 'node:crypto';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {openDataFolder} from '../../services/dataFolder.js';
import {keepRegistered} from '../../services/link/registration.js';
import {openLinkStore} from '../../services/link/store.js';
import {openClaims} from '../../services/rendezvous/claims.js';
import {PASSWORD_DIALS_TO_SERIAL} from '../../services/rendezvous/dialLimits.js';
import {signChallenge} from '../../services/rendezvous/linkIdentity.js';
import {
  loginSecret,
  randomHex,
  startHandshake,
} from '../../src/p2p/handshake.js';
import {dialLink} from '../../src/p2p/linkCall.js';
import {
  connectToRendezvous,
  lineThroughRendezvous,
  LINKS_NAMESPACE,
} from '../../src/p2p/rendezvousClient.js';
import {startSite, TOKEN} from '../support/site.js';
import {enrolServer, LOGIN, ON_NODE, openTunnel} from '../support/tunnel.js';
import {until} from '../support/until.js';

// No offer is made in these tests, so nothing is sent to this relay.
const TURN = {url: 'turn:127.0.0.1:3478', secret: 'turn secret'};
const RECORDER = {host: '127.0.0.1', port: 9};
const {serial, userId} = LOGIN;

const setUp = async (t, options) => {
  const site = await startSite(t, options);
  enrolServer(site.store, RECORDER);
  await site.startLink();
  return site;
};

/** Gives the outcome of a handshake, and every message that the caller got. */
const call = async ({address}, password) => {
  const line = await lineThroughRendezvous(address, ON_NODE);
  const heard = [];
  const nextWithin = async (...args) =>
    heard[heard.push(await line.nextWithin(...args)) - 1];
  const secret = loginSecret({...LOGIN, password});
  const outcome = await dialLink(
    {...line, nextWithin},
    {serial, userId, secret},
    ON_NODE,
  )
    .then(({confirm}) => confirm({}))
    .catch(error => error);
  line.close();
  return {outcome, heard};
};

describe('the rendezvous', {concurrency: 3}, () => {
  test('a stranger gets a share and a refusal; only an accepted phone gets the relay', async t => {
    const site = await setUp(t, {turn: TURN});
    const {heard} = await call(site, 'a guess');
    assert.match(heard[0].share, /^[0-9a-f]{64}$/);
    assert.deepEqual(heard, [
      {type: 'answer', share: heard[0].share},
      {type: 'ended', error: 'authFailed'},
    ]);

    const [stun, relay] = (await call(site, LOGIN.password)).outcome.iceServers;
    assert.deepEqual(stun.urls, ['stun:127.0.0.1:3478']);
    assert.deepEqual(relay.urls, [TURN.url, `${TURN.url}?transport=tcp`]);
    assert.equal(
      relay.credential,
      createHmac('sha1', TURN.secret).update(relay.username).digest('base64'),
    );
    assert.ok(parseInt(relay.username, 10) <= Date.now() / 1000 + 300);
  });

  test('malformed dials end their own call, and nothing else', async t => {
    const site = await setUp(t);
    const dial = {
      type: 'dial',
      serial,
      userId,
      sid: randomHex(16),
      share: 'zz',
    };
    for (const message of [
      null,
      'dial',
      {serial},
      dial,
      {...dial, share: '00'.repeat(32)},
      {...dial, share: {}},
      {...dial, share: JSON.parse('['.repeat(1000) + ']'.repeat(1000))},
      {...dial, sid: 7},
      {...dial, pairId: []},
      {...dial, userId: null},
      {...dial, serial: '../claims'},
      {...dial, share: 'f'.repeat(100000)},
    ]) {
      const line = await lineThroughRendezvous(site.address, ON_NODE);
      line.send(message);
      assert.equal((await line.next()).type, 'ended');
      line.close();
    }
    assert.ok((await call(site, LOGIN.password)).outcome.pairing);
  });

  test('a false link looks like a wrong password, and cannot answer the proof', async t => {
    const site = await startSite(t);
    const heard = [];
    const impostor = keepRegistered({
      address: site.address,
      token: TOKEN,
      secretKey: randomHex(),
      serials: () => [serial],
      timers: ON_NODE.timers,
      log: () => {},
      onLine: async line => {
        const dial = await line.next();
        const handshake = startHandshake({...dial, secret: randomHex()});
        line.send({type: 'answer', share: handshake.share});
        heard.push(dial, await line.next());
        line.send({type: 'accept', box: handshake.finish(dial.share).seal({})});
        heard.push(await line.next(), await line.next());
      },
    });
    t.after(impostor.close);
    await impostor.firstTry;
    const loadPeerConnection = async () => assert.fail;
    await assert.rejects(openTunnel(site.address, {loadPeerConnection}), {
      code: 'authFailed',
    });
    await until(() => heard.length === 4);
    assert.deepEqual(heard.map(Object.keys), [
      ['type', 'serial', 'userId', 'sid', 'share'],
      ['type', 'box'],
      ['type', 'iceServers'],
      ['type'],
    ]);
  });

  test('a link needs the token, and a signature for this connection', async t => {
    const site = await startSite(t);
    for (const token of ['another', undefined, {toString: 1}]) {
      await assert.rejects(site.startLink({token}), /DVR_RENDEZVOUS_TOKEN/);
    }
    const socket = await connectToRendezvous(site.address, {
      ...ON_NODE,
      namespace: LINKS_NAMESPACE,
      auth: {token: TOKEN},
    });
    const proof = signChallenge(randomHex(), 'an earlier challenge');
    await assert.rejects(
      socket.emitWithAck('register', {...proof, serials: [serial]}),
    );
    assert.equal(
      (await call(site, LOGIN.password)).outcome.code,
      'linkOffline',
    );
  });

  test('the first link keeps a serial across restarts, until it is freed', async t => {
    const site = await setUp(t);
    await site.stopLinks();
    await site.stopRendezvous();
    await site.restartRendezvous();
    const dataDir = join(site.folder, 'second');
    enrolServer(openLinkStore(dataDir), RECORDER);
    await site.startLink({dataDir});
    assert.match(site.log.at(-1), /Another link holds PLAINTCP1/);
    assert.equal(
      (await call(site, LOGIN.password)).outcome.code,
      'linkOffline',
    );

    assert.ok(openClaims(openDataFolder(site.claimsDir)).free(serial));
    await until(() => site.log.at(-1).startsWith('Registered'));
    assert.ok((await call(site, LOGIN.password)).outcome.pairing);
  });

  test('too many dials are refused, but not those of paired phones', async t => {
    const site = await setUp(t);
    const dial = async fields => {
      const line = await lineThroughRendezvous(site.address, ON_NODE);
      line.send({type: 'dial', serial, ...fields});
      return (await line.next()).error;
    };
    const errors = await Promise.all(
      Array.from({length: PASSWORD_DIALS_TO_SERIAL + 1}, dial),
    );
    assert.equal(errors.filter(error => error === 'busy').length, 1);
    assert.equal(await dial({pairId: randomHex(16)}), 'linkOffline');
  });
});
