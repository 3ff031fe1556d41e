// The link's and the server's limits, and a phone that waits for a link.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  createGuessLimit,
  GUESS_INTERVAL_MS,
} from '../../services/link/guesses.js';
import {createPasswordCheck} from '../../services/link/passwordChange.js';
import {
  createDialLimits,
  DIALS_FROM_NETWORK,
} from '../../services/rendezvous/dialLimits.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {keepTrying} from '../../src/core/retry.js';
import {ignore} from '../../src/core/waiting.js';
import {endedBecause} from '../../src/p2p/callFailures.js';
import {loginSecret, passwordTagOf} from '../../src/p2p/handshake.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const LOGIN = {serial: 'SERIAL01', userId: 'admin'};
const tagOf = password => passwordTagOf(loginSecret({...LOGIN, password}));

/** A link that enrolled the password 'first', and the recorder behind it. */
const createSite = () => {
  const secret = loginSecret({...LOGIN, password: 'first'});
  let stored = {...LOGIN, enrolmentId: 'id', logins: [{...LOGIN, secret}]};
  const lastTags = new Map();
  const site = {
    nowMs: 1e12,
    password: 'first',
    isDown: false,
    logins: 0,
    refusals: 0,
  };
  const guesses = createGuessLimit({
    file: {read: ignore, write: ignore},
    now: () => site.nowMs,
  });
  const check = createPasswordCheck({
    enrolled: {
      find: () => stored,
      amend: (serial, changesTo) =>
        (stored = {...stored, ...changesTo(stored)}),
    },
    phones: {lastPasswordTag: pairId => lastTags.get(pairId)},
    guesses,
    log: ignore,
    logIn: async (recorder, {password}) => {
      if (site.isDown) {
        throw new RecorderError('unreachable', 'Down');
      }
      site.logins++;
      if (password !== site.password) {
        site.refusals++;
        throw new RecorderError('authFailed', 'Refused');
      }
    },
  });
  return Object.assign(site, {
    guesses,
    heldTag: () => passwordTagOf(stored.logins[0].secret),
    call: (pairId, hello) =>
      check({...LOGIN, pairId}, hello).then(
        tag => lastTags.set(pairId, tag) && 'in',
        ({code}) => code,
      ),
  });
};

test('twenty phones that bring one new password cost one login', async () => {
  const site = Object.assign(createSite(), {password: 'second'});
  const calls = Array.from({length: 20}, (_, phone) =>
    site.call(phone, {password: 'second'}),
  );
  assert.deepEqual(await Promise.all(calls), Array(20).fill('in'));
  assert.equal(site.logins, 1);
});

test('a phone left behind gets three guesses, however it words them', async () => {
  for (const guess of [
    password => ({password}),
    password => ({passwordTag: tagOf(password)}),
  ]) {
    const site = Object.assign(createSite(), {password: 'second'});
    assert.equal(await site.call('first release', {}), 'in');
    await site.call('owner', {password: 'second'});
    assert.equal(await site.call('first release', {}), 'authFailed');
    site.isDown = true;
    const guesses = ['a', 'b', 'c', 'second'].map((password, phone) =>
      site.call(phone, guess(password)),
    );
    assert.equal((await Promise.all(guesses)).at(-1), 'lockedOut');
    assert.equal(await site.call('owner', guess('second')), 'in');
    assert.equal(site.guesses.secondsLeft('id', 1), 0, 'new phones can pair');
  }
});

test('an empty password is never taken', async () => {
  const site = Object.assign(createSite(), {password: ''});
  assert.equal(await site.call('owner', {password: ''}), 'badInput');
  assert.equal(site.heldTag(), tagOf('first'));
});

test('whatever paired phones send, only a true password gets in, and the recorder is not locked', async () => {
  const password = fc.constantFrom('first', 'second', 'third', 'never right');
  const hello = fc.oneof(
    fc.record({password}),
    fc.record({passwordTag: password.map(tagOf)}),
  );
  const step = fc.record({
    changeTo: fc.constantFrom(null, null, null, 'first', 'second', 'third'),
    isDown: fc.boolean(),
    waitMs: fc.constantFrom(0, 0, 0, GUESS_INTERVAL_MS / 2),
    phone: fc.nat(3),
    hello,
  });
  const property = fc.asyncProperty(
    fc.array(step, {maxLength: 30, size: 'max'}),
    async steps => {
      const site = createSite();
      const startMs = site.nowMs;
      for (const {changeTo, isDown, waitMs, phone, hello: sent} of steps) {
        Object.assign(site, {
          password: changeTo ?? site.password,
          isDown,
          nowMs: site.nowMs + waitMs,
        });
        const before = site.heldTag();
        if ((await site.call(phone, sent)) === 'in') {
          assert.equal(
            sent.passwordTag ?? tagOf(sent.password),
            site.heldTag(),
          );
        }
        assert.ok([before, tagOf(site.password)].includes(site.heldTag()));
        assert.ok(
          site.refusals <= 3 + (site.nowMs - startMs) / GUESS_INTERVAL_MS,
        );
      }
    },
  );
  await fc.assert(property, {seed: 16, numRuns: 150});
});

test('a network may wait for a link without end, but not scan or flood', () => {
  const mayDial = createDialLimits(createVirtualTimers());
  const allowed = (network, dial) =>
    Array.from({length: 500}, (_, n) => mayDial(network, dial(n))).filter(
      Boolean,
    ).length;
  assert.equal(
    allowed('a', () => ({serial: 'down'})),
    500,
  );
  assert.equal(
    allowed('a', serial => ({serial, isOnline: true})),
    DIALS_FROM_NETWORK,
  );
  assert.equal(
    allowed('b', serial => ({serial})),
    DIALS_FROM_NETWORK,
  );
  assert.equal(
    allowed('b', serial => ({serial, isOnline: true})),
    0,
  );
});

test('twenty phones behind one address dial within 3 s of a link’s return', async () => {
  const LOCAL_SEARCH_MS = 1500;
  const BACK_AT_MS = 100000;
  const timers = createVirtualTimers();
  const mayDial = createDialLimits(timers);
  const dial = async () => {
    const isOnline = timers.steadyNow() >= BACK_AT_MS;
    const isAllowed = mayDial('shop', {...LOGIN, pairId: 'id', isOnline});
    if (!isOnline || !isAllowed) {
      await timers.sleep(LOCAL_SEARCH_MS);
      throw endedBecause(isAllowed ? {since: 0} : {error: 'busy'});
    }
  };
  await timers.resultOf(
    Promise.all(Array.from({length: 20}, () => keepTrying({timers}, dial))),
  );
  assert.ok(timers.steadyNow() - BACK_AT_MS <= 3000);
});
