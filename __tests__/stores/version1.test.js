// The files in version1/ were written by the first release, commit e5eb807, against
// a simulator. They must open whole in every later one: never edit or remake them.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {createNodeEngine} from '../../desktop/nodeEngine.js';
import {startAddressBook} from '../../services/address-book/index.js';
import {addressBookClient} from '../../src/addressBook/client.js';
import {readQrPayload} from '../../src/devices/qrPayload.js';
import {connectionOf} from '../../src/devices/rules.js';
import {startSimulator} from '../../simulator/index.js';
import {createMemoryStorage, openPhone} from '../support/memoryPhone.js';
import {startSite} from '../support/site.js';

const STORES = fileURLToPath(new URL('version1', import.meta.url));
const WRITTEN_AT = Date.parse('2027-01-09T07:00Z');
const PASSWORDS = {
  Shop: 'shop password',
  ガレージ: '',
  Home: ' 비밀 %40 ',
  Encoder: 'door password',
  창고: 'link password',
};

const read = name => JSON.parse(readFileSync(join(STORES, `${name}.json`)));
const DEVICES = JSON.parse(read('storage')['list.b.devices.0']);

const oldKeystore = (rewrite = String) => {
  const keystore = {...createMemoryKeystore(), shared: false};
  for (const [name, value] of Object.entries(read('keystore'))) {
    keystore.set(name, rewrite(value));
  }
  return keystore;
};

const openOldPhone = client =>
  openPhone({
    client,
    storage: createMemoryStorage(read('storage')),
    keystore: oldKeystore(),
  });

test('the list, its statuses and its passwords', async () => {
  const {readList, statuses, passwordStore, keystore} = await openOldPhone();
  const {groups, devices} = await readList();
  assert.deepEqual(
    groups.map(({name}) => name),
    ['General', '고객', 'Empty', '一般 (2)'],
  );
  assert.deepEqual([devices.length, devices], [6, DEVICES]);
  assert.deepEqual(Object.values(statuses), ['reachable', 'unreachable']);
  for (const [name, password] of Object.entries(PASSWORDS)) {
    const device = devices.find(one => one.name === name);
    assert.equal(await passwordStore.read(device), password);
  }
  assert.deepEqual(await keystore.list(), Object.keys(read('keystore')));
});

test('QR codes', () => {
  assert.deepEqual(read('codes').map(readQrPayload), DEVICES.map(connectionOf));
});

test('the database, the token, and which devices were in the book', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-stores-'));
  cpSync(join(STORES, 'address-book'), folder, {recursive: true});
  const {url, close} = await startAddressBook({
    database: join(folder, 'book.db'),
    now: () => WRITTEN_AT,
  });
  t.after(() => close().then(() => rmSync(folder, {recursive: true})));
  // The server has another port now; the stored one is not dialled.
  const phone = await openOldPhone({
    download: (server, token) => addressBookClient.download(url, token),
  });
  const {entries, etag} = await phone.account.download();
  assert.deepEqual(
    DEVICES.map(({name}) =>
      connectionOf(entries.find(one => one.name === name)),
    ),
    DEVICES.map(connectionOf),
  );
  assert.equal((await phone.account.lastSeen()).etag, etag);

  const login = {email: 'owner@example.com', password: 'correct horse'};
  const {token} = await addressBookClient.signIn(url, login);
  entries[0].port = 8081;
  await addressBookClient.upload(url, token, {entries}, etag);
  const {devices} = (await phone.merge()).list;
  assert.deepEqual(
    [devices.length, devices[0].id, devices[0].port],
    [6, DEVICES[0].id, 8081],
  );
  assert.equal(devices.find(({type}) => type === 'rtsp').channelCount, 4);
});

test("the link's and the rendezvous's folders, and a phone's pairing", async t => {
  const password = PASSWORDS.창고;
  const {serialNumber: serial, host, port} = DEVICES.at(-1);
  const simulator = await startSimulator({
    type: 'dahua',
    channels: 4,
    serial,
    password,
  });
  t.after(() => simulator.close());
  const site = await startSite(t);
  await site.stopRendezvous();
  cpSync(join(STORES, 'link'), site.dataDir, {recursive: true});
  cpSync(join(STORES, 'rendezvous'), site.claimsDir, {recursive: true});
  // Only the addresses differ from the day on which these were written.
  const [recorder] = read('link/recorders');
  writeFileSync(
    join(site.dataDir, 'recorders.json'),
    JSON.stringify([
      {...recorder, port: simulator.port, streamPort: simulator.streamPort},
    ]),
  );
  const keystore = oldKeystore(value =>
    value
      .replace(host, site.address.host)
      .replace(`,${port},`, `,${site.address.port},`),
  );
  await site.restartRendezvous();
  await site.startLink();

  const pairingName = `pairing.${DEVICES.at(-1).passwordRef}`;
  const pairing = await keystore.get(pairingName);
  for (const [options, request] of [[{keystore}], [{}, {password}]]) {
    const client = createNodeEngine(options).createClient({
      ...DEVICES.at(-1),
      ...site.address,
    });
    const info = await client.connect(request).finally(client.close);
    assert.equal(info.channels.length, 4);
  }
  assert.equal(await keystore.get(pairingName), pairing);
});
