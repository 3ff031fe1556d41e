import assert from 'node:assert/strict';
import {
  createDecipheriv,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import {test} from 'node:test';
import {inflateRawSync} from 'node:zlib';
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {
  createPartCollector,
  writeKeyCode,
} from '../../src/credentials/handoverCodes.js';
import {createPasswordStore} from '../../src/credentials/passwordStore.js';
import * as sealedBox from '../../src/credentials/sealedBox.js';
import {manyEntries} from '../support/bookEntries.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {AWKWARD_PASSWORDS, SHOP} from '../support/sampleDevices.js';

const START_AGAIN = {code: 'badInput', details: {reason: 'handover'}};

const openStore = changes => {
  const keystore = {...createMemoryKeystore(), ...changes};
  const {read, forScreens} = createPasswordStore(keystore, () => sealedBox);
  return {read, ...forScreens};
};

/** Gives the codes for `[record, password]` pairs. */
const send = async (keyCode, items) => {
  const store = openStore();
  await store.startSending('old', keyCode);
  for (const [record, password] of items) {
    await store.addToSend(
      'old',
      record,
      await store.save('old', record, password),
    );
  }
  return store.finishSending('old');
};
const boxOf = codes => codes.map(createPartCollector()).at(-1).box;

test('2,000 passwords arrive exactly, from codes read in any order', async () => {
  const items = manyEntries(2000).map((entry, at) => [
    entry,
    AWKWARD_PASSWORDS[at] ?? randomBytes(9).toString('base64'),
  ]);
  const store = openStore();
  const codes = await send(await store.startReceiving('new'), items);
  assert.ok(codes.length < 200, `${codes.length} codes`);
  const seen = [...codes.filter((_, at) => at % 3), ...codes.toReversed()];
  const records = await store.openReceived('new', boxOf(seen));
  assert.deepEqual(records, manyEntries(2000));
  for (const [index, [device, password]] of items.entries()) {
    const passwordRef = await store.saveReceived('new', index, device);
    assert.equal(await store.read({...device, passwordRef}), password);
  }
});

test('a password stays bound to its target at both ends, and replaces none', async () => {
  const [old, store] = [openStore(), openStore()];
  const elsewhere = {...SHOP, host: 'other.example'};
  const ref = await old.save('old', SHOP, 'secret');
  await old.startSending('old', await store.startReceiving('new'));
  assert.equal(await old.addToSend('old', SHOP, ref), true);
  assert.equal(await old.addToSend('old', elsewhere, ref), false);
  await store.openReceived('new', boxOf(await old.finishSending('old')));
  const passwordRef = await store.save('new', SHOP, 'newer');
  for (const [index, device] of [
    [0, elsewhere],
    [0, {...SHOP, userId: 'guest'}],
    [0, {...SHOP, passwordRef}],
    [1, elsewhere],
  ]) {
    assert.equal(await store.saveReceived('new', index, device), null);
  }
  assert.ok(await store.saveReceived('new', 0, {...SHOP, passwordRef: 'lost'}));
  await store.endHandover('new');
  await assert.rejects(store.saveReceived('new', 0, SHOP), START_AGAIN);
});

test('a box opens once, whole, and only on the phone that it was sealed for', async () => {
  const [store, other] = [openStore(), openStore()];
  const box = boxOf(
    await send(await store.startReceiving('new'), [[SHOP, 'x']]),
  );
  await other.startReceiving('new');
  await assert.rejects(other.openReceived('new', box), START_AGAIN);
  await assert.rejects(
    store.openReceived('new', box.slice(0, -8)),
    START_AGAIN,
  );
  await store.openReceived('new', box);
  await assert.rejects(store.openReceived('new', box), START_AGAIN);
});

test('nothing is sealed without the unlock', async () => {
  const store = openStore({
    confirmOwner: () => Promise.reject(new Error('No')),
  });
  const keyCode = await openStore().startReceiving('new');
  await assert.rejects(store.startSending('old', keyCode), /No/);
  await assert.rejects(store.addToSend('old', SHOP, 'ref'), START_AGAIN);
  await assert.rejects(store.finishSending('old'), START_AGAIN);
});

test('parts of two boxes are not mixed, and other codes are passed over', () => {
  const collect = createPartCollector();
  collect('DVRBOX1:AAAAAAAA:1/2:a');
  assert.equal(collect('DVRBOX1:BBBBBBBB:2/2:d').box, null);
  for (const text of ['', '{}', 'DVRBOX1:BBBBBBBB:3/2:x']) {
    assert.equal(collect(text), null);
  }
  assert.equal(collect('DVRBOX1:BBBBBBBB:1/2:c').box, 'cd');
});

test("Node's own ciphers open a box by the documented recipe", async () => {
  const {publicKey, privateKey} = generateKeyPairSync('x25519');
  const jwk = publicKey.export({format: 'jwk'});
  const ownKey = Buffer.from(jwk.x, 'base64url');
  const codes = await send(writeKeyCode(ownKey), [[SHOP, 'secret']]);
  const box = Buffer.from(boxOf(codes), 'base64');
  const senderKey = box.subarray(0, 32);
  const sender = {
    format: 'jwk',
    key: {...jwk, x: senderKey.toString('base64url')},
  };
  const shared = diffieHellman({
    privateKey,
    publicKey: createPublicKey(sender),
  });
  const salt = Buffer.concat([senderKey, ownKey]);
  const key = hkdfSync('sha256', shared, salt, 'dvr-viewer handover 1', 32);
  const cipher = createDecipheriv('chacha20-poly1305', key, Buffer.alloc(12));
  cipher.setAuthTag(box.subarray(-16));
  const packed = Buffer.concat([
    cipher.update(box.subarray(32, -16)),
    cipher.final(),
  ]);
  assert.deepEqual(JSON.parse(inflateRawSync(packed)), [[SHOP, 'secret']]);
});

test(
  'Hermes opens and seals boxes too',
  {skip: skipWithoutHermes},
  async () => {
    const keyPair = sealedBox.createKeyPair();
    const box = await runInHermes(
      new URL('sealedBoxOnPhone.js', import.meta.url),
      {
        box: sealedBox.seal(AWKWARD_PASSWORDS, keyPair.publicKey),
        keyPair,
      },
    );
    assert.deepEqual(sealedBox.open(box, keyPair), AWKWARD_PASSWORDS);
  },
);
