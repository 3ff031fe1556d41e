// Lists drawn from few names and addresses, so that nearly every one has clashes.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {startAddressBook} from '../../services/address-book/index.js';
import {isNumbered} from '../../src/addressBook/arrange.js';
import {addressBookClient} from '../../src/addressBook/client.js';
import {contentsOf, entriesOf} from '../../src/addressBook/entries.js';
import {planMerge, planReplace} from '../../src/addressBook/merge.js';
import {
  addGroup,
  createDevice,
  createEmptyList,
  findDevice,
  putDevice,
} from '../../src/devices/listEdits.js';
import {nameKey, parseName} from '../../src/devices/names.js';
import {connectionOf, readEntry} from '../../src/devices/rules.js';
import {signUp} from '../support/bookServer.js';

const SEED = 20260301;
const RUNS = Number(process.env.DVR_PROPERTY_RUNS ?? 1500);
const oneOf = fc.constantFrom;
const LONG = 'x'.repeat(35);

const anyEntry = fc
  .record({
    name: fc.oneof(
      {
        weight: 6,
        arbitrary: oneOf(
          'A',
          'a',
          'A (2)',
          'A (3)',
          'B',
          `${LONG}12345`,
          `${LONG}1 (2)`,
          `${LONG}1234`,
        ),
      },
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 8}),
    ),
    groupName: oneOf('General', 'general', 'Shops', '고객'),
    type: oneOf('dahua', 'dahua', 'dahua', 'rtsp'),
    connectionMethod: oneOf('ipPort', 'ipPort', 'p2p'),
    host: oneOf('192.168.1.64', '192.168.1.64', '2001:DB8::5', null),
    port: oneOf(80, 80, 80, 8443),
    serialNumber: oneOf(null, null, 'SERIAL001', 'serial002'),
    userId: oneOf('admin', 'admin', 'admin', ''),
    streamType: oneOf('auto', 'auto', 'auto', 'main'),
    tls: oneOf(null, null, null, true),
    streamPort: oneOf(null, null, null, 8554),
    mainPath: oneOf(null, '/{channel}?pw={password}'),
  })
  .map(raw => readEntry(raw).value)
  .filter(Boolean);
const anyBook = fc.array(anyEntry, {maxLength: 14, size: 'max'});

// Built with the list's own edits, as a user would, and not by the code under test.
const anyList = anyBook.map(entries =>
  entries.reduce((before, entry) => {
    const groupIn = ({groups}) =>
      groups.find(({name}) => nameKey(name) === nameKey(entry.groupName));
    const list = groupIn(before) ? before : addGroup(before, entry.groupName);
    const {name, streamType} = entry;
    const fields = {
      name,
      streamType,
      groupId: groupIn(list).id,
      passwordRef: 'ref',
      channelCount: 9,
    };
    return putDevice(list, createDevice({...connectionOf(entry), ...fields}));
  }, createEmptyList()),
);

const anyMerge = fc.tuple(anyList, anyBook).map(([list, book]) => ({
  list,
  book,
  plan: planMerge(list, {entries: book}),
}));

const forAnyMerge = check =>
  fc.assert(fc.property(anyMerge, check), {seed: SEED, numRuns: RUNS});
const assertDistinct = keys => assert.equal(new Set(keys).size, keys.length);

test('an upload and a Replace on another phone reproduce the list', async t => {
  const {url, close} = await startAddressBook({database: ':memory:'});
  t.after(close);
  const {token} = await signUp(url);
  const shown = ({groups, devices}) =>
    groups.map(group => [
      group.name,
      devices
        .filter(device => device.groupId === group.id)
        .map(device => [device.name, device.streamType, connectionOf(device)]),
    ]);
  // Deleting the first devices leaves empty groups, also ahead of full ones.
  const thinnedList = fc
    .tuple(anyList, fc.nat(8))
    .map(([list, count]) => ({...list, devices: list.devices.slice(count)}));
  await fc.assert(
    fc.asyncProperty(thinnedList, anyList, async (first, second) => {
      await addressBookClient.upload(url, token, contentsOf(first), '*');
      const {entries, groups} = await addressBookClient.download(url, token);
      const {list} = planReplace(second, {entries, groups});
      assert.deepEqual(shown(list), shown(first));
      assert.ok(list.devices.every(device => device.passwordRef === null));
    }),
    {seed: SEED, numRuns: 100},
  );
});

test('a first merge loses nothing: every device stays, and every entry has one of its own', () => {
  forAnyMerge(({list, book, plan}) => {
    assertDistinct(plan.lastSeen.ids);
    book.forEach((entry, at) => {
      const device = findDevice(plan.list, plan.lastSeen.ids[at]);
      const group = plan.list.groups.find(({id}) => id === device.groupId);
      for (const [field, value] of Object.entries(connectionOf(entry))) {
        assert.ok(value === null || device[field] === value, field);
      }
      assert.equal(device.streamType, entry.streamType);
      assert.equal(nameKey(group.name), nameKey(entry.groupName));
      assert.ok(
        device.name === entry.name || isNumbered(device.name, entry.name),
      );
    });
    for (const before of list.devices) {
      const device = findDevice(plan.list, before.id);
      assert.equal(device.channelCount, 9);
      assert.ok(device === before || plan.lastSeen.ids.includes(before.id));
    }
    assert.equal(
      plan.list.devices.length,
      list.devices.length + plan.counts.added,
    );
  });
});

test('a device changes only into an entry with its serial, or its address by IP', () => {
  forAnyMerge(({list, plan}) => {
    for (const before of list.devices) {
      const after = findDevice(plan.list, before.id);
      const sameSerial =
        before.serialNumber !== null &&
        before.serialNumber === after.serialNumber;
      const sameAddress =
        [before, after].every(device => device.connectionMethod === 'ipPort') &&
        before.host === after.host &&
        before.port === after.port;
      assert.ok(before.type === after.type && (sameSerial || sameAddress));
    }
  });
});

test("a merge doubles nothing: the phone's own entries, among others, change no device", () => {
  forAnyMerge(({list, book}) => {
    const others = book.map(entry => ({...entry, groupName: 'Elsewhere'}));
    const {counts} = planMerge(list, {
      entries: [...others, ...entriesOf(list)],
    });
    assert.deepEqual([counts.added, counts.updated], [others.length, 0]);
    assert.equal(planMerge(list, contentsOf(list)).list, list);
  });
});

test('after a merge, names are valid and unique', () => {
  forAnyMerge(({plan: {list}}) => {
    assertDistinct(list.groups.map(group => nameKey(group.name)));
    assertDistinct(
      list.devices.map(device => `${device.groupId} ${nameKey(device.name)}`),
    );
    list.devices.forEach(({name}) => assert.equal(parseName(name), name));
  });
});

test('merging twice changes nothing', () => {
  forAnyMerge(({book, plan}) => {
    assert.equal(
      planMerge(plan.list, {entries: book}, plan.lastSeen).list,
      plan.list,
    );
  });
});

test('any JSON is added or skipped, and never throws', () => {
  const mangled = fc.tuple(
    anyEntry,
    fc.dictionary(
      oneOf('name', 'type', 'host', 'port', 'tls', 'userId'),
      fc.jsonValue(),
    ),
  );
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(
          fc.jsonValue(),
          mangled.map(parts => Object.assign({}, ...parts)),
        ),
      ),
      book => {
        const plan = planMerge(createEmptyList(), {entries: book});
        assert.equal(plan.counts.added + plan.skipped.length, book.length);
      },
    ),
    {seed: SEED, numRuns: 300},
  );
});
