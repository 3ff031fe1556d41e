import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  loginSecret,
  randomHex,
  startHandshake,
} from '../../src/p2p/handshake.js';
import {run} from '../support/cpaceVector.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';

// The standard's own test vector, in base64.
const VECTOR = {
  PRS: 'UGFzc3dvcmQ=',
  CI: 'b2MLQl9yZXNwb25kZXILQV9pbml0aWF0b3I=',
  sid: 'fktHkdao7wGbk2x5+38sVw==',
  ya: '2j0jcAqeVpkliu+U3AYN/aXrth8Cpep3+tU/T/CXbQg=',
  yb: '0jFrRUcYw1Ni2D1p32Mg84V47VmEZRQ14pSXYtkAuA0=',
  ADa: 'QURh',
  ADb: 'QURi',
  invalid: [
    'KzxrjE84AOeu9oZAJbTteb1ZkRfkJ8Qb1H2T1lS0pRw=',
    `${'A'.repeat(43)}=`,
  ],
};
const KEY =
  'TFRpoWsjZMS5ROvBp55R0WdK1H2ybocYFU9Z+uv6pS2DRvMKpYN3EX6yDVJ/LLxcdjgff9Ny6J34I5+H8uAu0Q==';
const EXPECTED = {
  shares: [
    '1A+yZaer6u55OdkaWF/ln3BT+YLCluxBPGJMZpMI+Ho=',
    'CLz26Xd6nDE6PbbapRDy05hAMxnCNBvVBqkuZy634wc=',
  ],
  keys: [KEY, KEY],
  refused: [true, true],
  opened: '안녕',
};

test('CPace matches its test vector, and refuses the invalid points', () =>
  assert.deepEqual(run(VECTOR), EXPECTED));

test('CPace does the same in Hermes', {skip: skipWithoutHermes}, async () => {
  const entry = new URL('../support/cpaceVector.js', import.meta.url);
  assert.deepEqual(await runInHermes(entry, VECTOR), EXPECTED);
});

const LOGIN = {serial: 'ABCD12345', userId: 'admin', password: 'secret'};

const meet = (changes = {}) => {
  const sid = randomHex(16);
  const start = (login, isPhone) =>
    startHandshake({sid, ...login, secret: loginSecret(login), isPhone});
  const [phone, link] = [start(LOGIN, true), start({...LOGIN, ...changes})];
  return {phone: phone.finish(link.share), link: link.finish(phone.share)};
};

test('a box opens only with the same password, user, serial and session', () => {
  for (const changes of [
    {password: 'Secret'},
    {userId: 'admins', password: 'ecret'},
    {serial: 'ABCD12346'},
    {sid: randomHex(16)},
  ]) {
    const {phone, link} = meet(changes);
    assert.throws(() => link.open(phone.seal('hello')));
  }
});

test('a box that is replayed, reordered, reflected or altered does not open', () => {
  const misuses = [
    ({link}, [first]) => [link.open(first), link.open(first)],
    ({link}, [, second]) => link.open(second),
    ({phone}, [first]) => phone.open(first),
    ({link}, [first]) =>
      link.open((first[0] === 'A' ? 'B' : 'A') + first.slice(1)),
  ];
  for (const misuse of misuses) {
    const ends = meet();
    const boxes = [ends.phone.seal('offer'), ends.phone.seal('candidate')];
    assert.throws(() => misuse(ends, boxes));
  }
  const {phone, link} = meet();
  assert.deepEqual([1, 2].map(phone.seal).map(link.open), [1, 2]);
  assert.equal(phone.open(link.seal(3)), 3);
});
