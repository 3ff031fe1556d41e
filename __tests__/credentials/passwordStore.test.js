import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {createPasswordStore} from '../../src/credentials/passwordStore.js';
import {BY_SERIAL, SHOP} from '../support/sampleDevices.js';

const NEEDED = {code: 'passwordNeeded'};
const PAIRING = {pairId: 'one', key: 'ab'.repeat(32)};
const SERVER = 'https://book.example';

const openStore = () => {
  const keystore = createMemoryKeystore();
  const store = createPasswordStore(keystore);
  const saved = async (device, password = 'secret', profile = 'phone') => ({
    ...device,
    passwordRef: await store.forScreens.save(profile, device, password),
  });
  return {keystore, ...store, saved};
};

test('any password comes back exactly', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async password => {
      const {read, saved} = openStore();
      assert.equal(await read(await saved(SHOP, password)), password);
    }),
    {seed: 18},
  ));

test('a password is given only to the target that it was typed for', async () => {
  const {read, saved} = openStore();
  const shop = await saved(SHOP);
  const bySerial = await saved(BY_SERIAL);
  const camera = await saved({...SHOP, type: 'rtsp', mainPath: '/a'});
  for (const device of [
    {...shop, type: 'dahua'},
    {...shop, connectionMethod: 'p2p'},
    {...shop, host: 'other.example'},
    {...shop, port: 81},
    {...shop, streamPort: 555},
    {...shop, tls: true},
    {...shop, userId: 'Admin'},
    {...shop, passwordRef: null},
    {...shop, passwordRef: bySerial.passwordRef},
    {...bySerial, serialNumber: 'ZZ12345678'},
    {...bySerial, host: 'other.example'},
    {...camera, subPath: '/b?key={password}'},
  ]) {
    await assert.rejects(read(device), NEEDED, JSON.stringify(device));
  }
  assert.equal(
    await read({...shop, name: 'New', groupId: 'x', streamType: 'main'}),
    'secret',
  );
  assert.equal(await read({...camera, mainPath: '/other'}), 'secret');
});

test('the screens can copy a password but not read one, even as a token', async () => {
  const {read, saved, forScreens} = openStore();
  const shop = await saved(SHOP);
  const moved = {...SHOP, port: 81};
  const passwordRef = await forScreens.copy('phone', shop, moved);
  assert.equal(await read({...moved, passwordRef}), 'secret');
  await assert.rejects(
    forScreens.copy('phone', {...shop, port: 82}, moved),
    NEEDED,
  );
  assert.equal(await forScreens.readToken(shop.passwordRef, SERVER), null);
  assert.deepEqual(Object.keys(forScreens), [
    'save',
    'copy',
    'checkPaths',
    'sweep',
    'saveToken',
    'readToken',
    'forgetToken',
    'startSending',
    'addToSend',
    'finishSending',
    'startReceiving',
    'openReceived',
    'saveReceived',
    'endHandover',
  ]);
});

test('a pairing key is bound and swept like the password, even if it came first', async () => {
  const {keystore, saved, readPairing, savePairing, forScreens} = openStore();
  await savePairing(BY_SERIAL, PAIRING);
  const device = await saved(BY_SERIAL);
  assert.deepEqual(await readPairing(device), PAIRING);
  assert.equal(await readPairing({...device, userId: 'other'}), null);
  assert.equal(await readPairing(await saved(BY_SERIAL)), null);
  await forScreens.sweep('phone', [device.passwordRef]);
  assert.deepEqual(await readPairing(device), PAIRING);
  await forScreens.sweep('phone', []);
  assert.deepEqual(await keystore.list(), []);
});

test("one browser profile's sweep leaves the entries of another", async () => {
  const {read, saved, forScreens} = openStore();
  const mine = await saved(SHOP, 'mine', 'one');
  const theirs = await saved(SHOP, 'theirs', 'onetwo');
  await forScreens.saveToken('onetwo', SERVER, 'token');
  await forScreens.sweep('one', []);
  await assert.rejects(read(mine), NEEDED);
  assert.equal(await read(theirs), 'theirs');
  assert.equal(await forScreens.readToken('onetwo', SERVER), 'token');
  assert.equal(await forScreens.readToken('one', SERVER), null);
});

test('a token goes only to its server, and a late 401 leaves a newer one', async () => {
  const {read, saved, forScreens: tokens} = openStore();
  const shop = await saved(SHOP);
  await tokens.saveToken('phone', SERVER, 'new');
  assert.equal(await tokens.readToken('phone', 'https://other.example'), null);
  await tokens.forgetToken('phone', SERVER, 'old');
  await tokens.sweep('phone', [shop.passwordRef]);
  assert.equal(await tokens.readToken('phone', SERVER), 'new');
  await tokens.forgetToken('phone', SERVER, 'new');
  assert.equal(await tokens.readToken('phone', SERVER), null);
  assert.equal(await read(shop), 'secret');
});

test('an entry in a newer format counts as none saved, and is left alone', async () => {
  const {keystore, read, saved} = openStore();
  const shop = await saved(SHOP);
  const [name] = await keystore.list();
  const newer = JSON.stringify({
    ...JSON.parse(await keystore.get(name)),
    version: 2,
  });
  await keystore.set(name, newer);
  await assert.rejects(read(shop), NEEDED);
  assert.equal(await keystore.get(name), newer);
});

test("a keystore's error text is not passed on", async () => {
  const {keystore, saved} = openStore();
  keystore.set = async (name, value) => {
    throw new Error(`Could not write ${value}`);
  };
  await assert.rejects(
    saved(SHOP),
    error => error.code === 'saveFailed' && !error.stack.includes('secret'),
  );
});
