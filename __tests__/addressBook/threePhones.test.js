// Three phones edit, upload and merge in any order. Each edit writes a value of its
// own, and each device has a tag in its sub-stream path, which pairing never reads.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {contentsOf, entriesOf} from '../../src/addressBook/entries.js';
import {
  addGroup,
  createDevice,
  deleteDevice,
  putDevice,
  reorderDevice,
  updateDevice,
} from '../../src/devices/listEdits.js';
import {createStandIn} from '../support/addressBookStandIn.js';
import {openPhone} from '../support/memoryPhone.js';
import {SHOP} from '../support/sampleDevices.js';

const LOGIN = {email: 'owner@example.com', password: 'correct horse'};
const CONFLICT = /OnBoth|But/;

const camera = (number, host) =>
  createDevice({
    ...SHOP,
    type: 'rtsp',
    name: `Added ${number}`,
    host,
    mainPath: '/{channel}',
    subPath: `/tag${number}`,
    passwordRef: `ref${number}`,
  });

const VALUES = {
  name: number => `Name ${number}`,
  groupName: number => `Group ${number}`,
  port: number => 1000 + number,
  userId: number => `user${number}`,
  channelCount: number => number,
};

const withValue = (list, id, field, value) => {
  if (field !== 'groupName') {
    return updateDevice(list, id, {[field]: value});
  }
  const grown = addGroup(list, value);
  return updateDevice(grown, id, {groupId: grown.groups.at(-1).id});
};

const play = async steps => {
  const client = createStandIn();
  await client.signUp('', LOGIN);
  const phones = await Promise.all([0, 1, 2].map(() => openPhone({client})));
  const standing = new Map();
  const deleted = new Set();
  const editors = new Map();
  const excused = new Set();
  const tagsByName = new Map();

  const merge = async (phone, side) => {
    const before = await phone.readList();
    const {counts, list} = await phone.merge(({changes}) => {
      const conflicts = changes.filter(({kind}) => CONFLICT.test(kind));
      for (const {name, differences} of conflicts.filter(one => one.name)) {
        const tag = tagsByName.get(name.replace(/ \(\d+\)$/, ''));
        assert.ok(editors.get(tag).size > 1, `${name} is no true conflict`);
        differences.forEach(({field}) => excused.add(`${tag} ${field}`));
        if (differences.length === 0) {
          excused.add(tag);
        }
      }
      const sides = conflicts.map(({key}) => [key, side]);
      return {deletedHere: 'phone', ...Object.fromEntries(sides)};
    });
    const [had, has] = [before, await phone.readList()].map(
      ({devices}) => devices.filter(one => one.passwordRef).length,
    );
    assert.equal(had - has, counts.passwordsLost);
    assert.equal(
      list.devices.length - before.devices.length,
      counts.added - counts.removed,
    );
  };

  const upload = async (phone, side) => {
    if ((await phone.upload()).concern) {
      await merge(phone, side);
      assert.equal((await phone.upload()).concern, null);
    }
  };

  const add = (phone, number, host) => {
    const device = camera(number, host);
    const {name: value, subPath: tag} = device;
    tagsByName.set(value, tag);
    editors.set(tag, new Set());
    standing.set(`${tag} name ${value}`, {tag, field: 'name', value});
    return phone.edit(list => putDevice(list, device));
  };

  const change = (phone, action, pick, number) => list => {
    const {id, subPath: tag, host} = list.devices[pick % list.devices.length];
    const shown = entriesOf({
      ...list,
      devices: list.devices.filter(one => one.id === id),
    })[0];
    // What a user has in front of them and changes is not lost.
    const giveUp = field => standing.delete(`${tag} ${field} ${shown[field]}`);
    if (action === 'reorder') {
      return reorderDevice(list, id, 0);
    }
    // One device stays, and sites at one address have only their names to go by.
    if (tag === '/tag0' || (action === 'name' && host === SHOP.host)) {
      return list;
    }
    editors.get(tag).add(phone);
    if (action === 'delete') {
      Object.keys(VALUES).forEach(giveUp);
      deleted.add(tag);
      return deleteDevice(list, id);
    }
    const value = VALUES[action](number);
    giveUp(action);
    tagsByName.set(value, tag);
    standing.set(`${tag} ${action} ${value}`, {tag, field: action, value});
    return withValue(list, id, action, value);
  };

  for (let number = 0; number < 6; number++) {
    await add(
      phones[0],
      number,
      number < 3 ? SHOP.host : `site${number}.example`,
    );
  }
  for (const phone of phones) {
    await phone.account.signIn('https://book.example', LOGIN);
    await upload(phone);
  }
  for (const [at, [who, action, pick]] of steps.entries()) {
    const [phone, number] = [phones[who], at + 6];
    const sync = {merge, upload}[action];
    if (sync) {
      await sync(phone, pick % 2 ? 'phone' : 'book');
    } else if (action === 'add') {
      await add(phone, number, `site${number}.example`);
    } else {
      await phone.edit(change(phone, action, pick, number));
    }
  }
  for (const phone of [...phones, ...phones]) {
    await upload(phone, 'book');
  }

  const [first, ...others] = await Promise.all(
    phones.map(one => one.readList()),
  );
  others.forEach(list => assert.deepEqual(contentsOf(list), contentsOf(first)));
  const withTag = tag => entriesOf(first).filter(one => one.subPath === tag);
  for (const [edit, {tag, field, value}] of standing) {
    const wasAsked = excused.has(tag) || excused.has(`${tag} ${field}`);
    assert.ok(wasAsked || withTag(tag).some(one => one[field] === value), edit);
  }
  for (const tag of [...editors.keys()].filter(one => !excused.has(one))) {
    assert.equal(withTag(tag).length, deleted.has(tag) ? 0 : 1, tag);
  }
};

test('no edit is lost unasked, only true conflicts ask, and the phones end alike', () => {
  const action = fc.constantFrom(
    ...Object.keys(VALUES),
    ...['add', 'delete', 'reorder', 'merge', 'upload', 'upload'],
  );
  const step = fc.tuple(fc.nat(2), action, fc.nat(20));
  return fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 40, size: 'max'}), play),
    {seed: 13, numRuns: Number(process.env.DVR_PROPERTY_RUNS ?? 100)},
  );
});
