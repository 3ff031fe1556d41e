import assert from 'node:assert/strict';
import {test} from 'node:test';
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {createDevice, putDevice} from '../../src/devices/listEdits.js';
import {createStandIn} from '../support/addressBookStandIn.js';
import {openPhone} from '../support/memoryPhone.js';
import {SHOP} from '../support/sampleDevices.js';

const signedUp = async client => {
  const phone = await openPhone({client});
  const login = {email: 'owner@example.com', password: 'correct horse'};
  await phone.account.signUp('https://book.example', login);
  return phone;
};
const add = (phone, fields) =>
  phone.edit(list => putDevice(list, createDevice({...SHOP, ...fields})));

test("a second tab knows of the first one's upload, and asks nothing", async () => {
  const client = createStandIn();
  const first = await signedUp(client);
  const second = await openPhone({...first, client});
  await add(first, {name: 'One'});
  await first.upload();
  await add(first, {name: 'Two'});
  assert.equal((await second.upload()).concern, null);
  assert.equal((await first.account.download()).entries.length, 2);
});

test('a server of the first release gets what it can take, and that is said', async () => {
  const standIn = createStandIn();
  const upload = async (...args) => {
    if (args[2].entries.some(entry => 'channelCount' in entry)) {
      throw new AddressBookError('badEntry');
    }
    return standIn.upload(...args);
  };
  const phone = await signedUp({...standIn, upload});
  await add(phone, {name: 'Door', type: 'rtsp'});
  assert.ok(!(await phone.upload()).isServerOld);
  await add(phone, {name: 'Encoder', type: 'rtsp', channelCount: 4});
  assert.ok((await phone.upload()).isServerOld);
  const {list, changes} = await phone.merge();
  assert.deepEqual([list.devices[1].channelCount, changes], [4, []]);
});
