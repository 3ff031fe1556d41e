// A merge with a book that the phone has never seen, and Replace.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {entriesOf} from '../../src/addressBook/entries.js';
import {seenAsUploaded} from '../../src/addressBook/lastSeen.js';
import {planMerge, planReplace} from '../../src/addressBook/merge.js';
import {createEmptyList} from '../../src/devices/listEdits.js';
import {ipEntry, manyEntries, p2pEntry} from '../support/bookEntries.js';

const merge = (list, entries, lastSeen) => planMerge(list, {entries}, lastSeen);

/** A list of these entries, each device with a password and 16 channels. */
const listOf = entries => {
  const {groups, devices} = planReplace(createEmptyList(), {entries}).list;
  const used = device => ({
    ...device,
    passwordRef: `ref ${device.name}`,
    channelCount: 16,
  });
  return {groups, devices: devices.map(used)};
};
const idsOf = list => list.devices.map(({id}) => id);
const namesOf = list =>
  entriesOf(list).map(({groupName, name}) => `${groupName}/${name}`);
const counts = ({counts: {added, updated, unchanged}}) => [
  added,
  updated,
  unchanged,
];
const times = (count, make) => Array.from({length: count}, (_, n) => make(n));
const atSite = (name, groupName = 'General') =>
  ipEntry(name, {groupName, host: '192.168.1.64'});

test('a match is updated, and keeps its id, channel count and password', () => {
  const list = listOf([ipEntry('Old'), ipEntry('Other', {port: 81})]);
  const plan = merge(list, [
    ipEntry('New', {groupName: 'Shops', streamType: 'main'}),
  ]);
  const {id, channelCount, passwordRef, streamType} = plan.list.devices.at(-1);
  assert.deepEqual(
    [id, channelCount, passwordRef, streamType],
    [list.devices[0].id, 16, 'ref Old', 'main'],
  );
  assert.deepEqual(namesOf(plan.list), ['General/Other', 'Shops/New']);
  assert.deepEqual(
    [...counts(plan), plan.counts.removed, plan.counts.passwordsLost],
    [0, 1, 1, 0, 0],
  );
});

for (const [what, saved, entry, isMatch] of [
  ['case in a host', ipEntry('A'), ipEntry('B', {host: 'SHOP.Example'}), true],
  [
    'IPv6 spelling',
    ipEntry('A', {host: '2001:db8::5'}),
    ipEntry('B', {host: '[2001:0DB8:0:0:0:0:0:5]'}),
    true,
  ],
  [
    'case in a serial',
    p2pEntry('A', 'ABCD12345'),
    p2pEntry('B', 'abcd12345'),
    true,
  ],
  [
    'a new rendezvous',
    p2pEntry('A', 'ABCD12345'),
    p2pEntry('B', 'ABCD12345', {host: 'new.example'}),
    true,
  ],
  [
    'a serial, across methods',
    ipEntry('A', {type: 'dahua', serialNumber: 'ABCD12345'}),
    p2pEntry('B', 'ABCD12345'),
    true,
  ],
  ['another type', ipEntry('A'), ipEntry('A', {type: 'dahua'}), false],
  [
    'another RTSP path',
    ipEntry('A', {type: 'rtsp', mainPath: '/one'}),
    ipEntry('A', {type: 'rtsp', mainPath: '/two'}),
    false,
  ],
  [
    'another serial at one address',
    ipEntry('A', {serialNumber: 'ABCD12345'}),
    ipEntry('A', {serialNumber: 'ABCD54321'}),
    false,
  ],
  ['another port', ipEntry('A'), ipEntry('A', {port: 81}), false],
  [
    'a serial of another type',
    p2pEntry('A', 'ABCD12345'),
    p2pEntry('A', 'ABCD12345', {type: 'reolink'}),
    false,
  ],
  [
    'blank serials',
    ipEntry('A'),
    ipEntry('A', {host: 'home.example', serialNumber: ''}),
    false,
  ],
  [
    'blank hosts',
    p2pEntry('A', 'ABCD12345', {host: null}),
    p2pEntry('A', 'ABCD54321', {host: ''}),
    false,
  ],
  [
    "a rendezvous at a recorder's address",
    ipEntry('A', {type: 'dahua', host: 'meet.example', port: 8443}),
    p2pEntry('A', 'ABCD12345'),
    false,
  ],
]) {
  test(`${what}: ${isMatch ? 'a match' : 'no match'}`, () => {
    assert.deepEqual(
      counts(merge(listOf([saved]), [entry])),
      isMatch ? [0, 1, 0] : [1, 0, 1],
    );
  });
}

test('a serial number that a login showed tells two sites apart, and so can the user', () => {
  const list = listOf([atSite('NVR')]);
  const entries = [{...atSite('NVR'), serialNumber: 'ABCD54321'}];
  assert.deepEqual(counts(merge(list, entries)), [0, 1, 0]);
  assert.deepEqual(
    counts(planMerge(list, {entries}, undefined, {addedOnBoth: 'both'})),
    [1, 0, 1],
  );
  list.devices[0].trust = {serialNumber: 'ABCD12345'};
  assert.deepEqual(counts(merge(list, entries)), [1, 0, 1]);
});

test('fifty peer-to-peer entries that share one rendezvous stay fifty', () => {
  const entries = times(50, n => p2pEntry(`Site ${n}`, `SERIAL${100 + n}`));
  const plan = merge(listOf(entries.slice(20)), entries);
  assert.deepEqual(counts(plan), [20, 0, 30]);
  assert.equal(
    new Set(plan.list.devices.map(one => one.serialNumber)).size,
    50,
  );
});

test('ten sites at one private address stay ten, each with its own password', () => {
  const entries = times(10, n => atSite('NVR', `Site ${n}`));
  const list = listOf(entries);
  assert.equal(merge(list, [...entries].reverse()).list, list);
  assert.deepEqual(counts(merge(listOf(entries.slice(7)), entries)), [7, 0, 3]);

  const renamed = entries
    .map((entry, n) => ({...entry, name: `DVR ${n}`}))
    .reverse();
  const merged = merge(list, renamed).list;
  assert.deepEqual(idsOf(merged), idsOf(list));
  assert.deepEqual(
    namesOf(merged),
    times(10, n => `Site ${n}/DVR ${n}`),
  );
});

test('at one address, a name follows its device to another group', () => {
  const list = listOf([atSite('North'), atSite('South')]);
  const {devices} = merge(list, [
    atSite('South', 'B'),
    atSite('North', 'A'),
  ]).list;
  assert.deepEqual(
    devices.map(one => [one.name, one.passwordRef]),
    [
      ['South', 'ref South'],
      ['North', 'ref North'],
    ],
  );
});

test('at one address, a device that was in the book takes a new name, and one that never was survives', () => {
  const list = listOf([atSite('Kept'), atSite('Y')]);
  const book = [atSite('Kept'), atSite('X')];
  assert.deepEqual(namesOf(merge(list, book, seenAsUploaded(list)).list), [
    'General/Kept',
    'General/X',
  ]);
  assert.deepEqual(namesOf(merge(list, book).list), [
    'General/Kept',
    'General/Y',
    'General/X',
  ]);
});

test('one recorder saved by IP and by serial stays two', () => {
  const byIp = ipEntry('Near', {type: 'dahua', serialNumber: 'ABCD12345'});
  const far = p2pEntry('Far', 'ABCD12345');
  const plan = merge(listOf([byIp, far]), [
    {...far, name: 'Away'},
    {...byIp, name: 'Here'},
  ]);
  assert.deepEqual(
    plan.list.devices.map(one => [one.name, one.passwordRef]),
    [
      ['Here', 'ref Near'],
      ['Away', 'ref Far'],
    ],
  );
  assert.equal(plan.counts.passwordsLost, 0);
});

test('a clashing name gets a number within 40 characters, once', () => {
  const long = '📹'.repeat(40);
  const book = [
    ipEntry(long, {port: 81}),
    ipEntry('shop', {port: 82, groupName: 'GENERAL'}),
  ];
  const {list} = merge(
    listOf([ipEntry(long), ipEntry('Shop', {port: 83})]),
    book,
  );
  assert.deepEqual(
    list.devices.map(one => one.name),
    [long, 'Shop', `${'📹'.repeat(36)} (2)`, 'shop (2)'],
  );
  assert.equal(merge(list, book).list, list);
});

test('two devices can swap names', () => {
  const list = listOf([ipEntry('A'), ipEntry('B', {port: 81})]);
  assert.deepEqual(
    namesOf(merge(list, [ipEntry('B'), ipEntry('A', {port: 81})]).list),
    ['General/B', 'General/A'],
  );
});

test('an advanced field that the entry lacks is cleared, and the lost password counted', () => {
  const plan = merge(listOf([ipEntry('A', {tls: true, streamPort: 8554})]), [
    ipEntry('A'),
  ]);
  assert.deepEqual(entriesOf(plan.list), [ipEntry('A')]);
  assert.equal(plan.counts.passwordsLost, 1);
});

test('each skipped entry has its reason, and private fields of a download are ignored', () => {
  const plan = merge(createEmptyList(), [
    ipEntry('Future', {type: 'hologram'}),
    ipEntry('Far', {port: 0}),
    null,
    ipEntry('Good', {
      id: 'chosen',
      passwordRef: 'stolen',
      password: 'secret',
      trust: {allowBasic: true},
    }),
  ]);
  assert.deepEqual(plan.skipped, [
    {name: 'Future', reason: 'type'},
    {name: 'Far', reason: 'port'},
    {name: null, reason: 'name'},
  ]);
  assert.equal(plan.counts.added, 1);
  assert.doesNotMatch(
    JSON.stringify(plan.list),
    /chosen|stolen|secret|allowBasic/,
  );
});

test('a full list still takes updates, and skips what does not fit', () => {
  const entries = manyEntries(2002);
  const plan = merge(listOf(entries.slice(3)), [
    ...entries.slice(0, -1),
    {...entries.at(-1), name: 'Last'},
  ]);
  assert.deepEqual(counts(plan), [1, 1, 1998]);
  assert.deepEqual(
    plan.skipped.map(({reason}) => reason),
    ['listFull', 'listFull'],
  );
});

test('Replace removes every device, group and password', () => {
  const list = listOf([ipEntry('A'), ipEntry('B', {groupName: 'Old'})]);
  const plan = planReplace(list, {entries: [ipEntry('A')]});
  assert.deepEqual(
    [plan.counts.added, plan.counts.removed, plan.counts.passwordsLost],
    [1, 2, 2],
  );
  assert.deepEqual(plan.list.groups, list.groups.slice(0, 1));
  assert.equal(plan.list.devices[0].passwordRef, null);
  assert.ok(!idsOf(list).includes(plan.list.devices[0].id));
});

test("a merge adds the book's empty groups once, and passes over bad names", () => {
  const groups = ['General', 'SHOPS', 'Empty', 'empty', '', 7, null];
  const before = listOf([ipEntry('A', {groupName: 'Shops'})]);
  const {list} = planMerge(before, {entries: [], groups});
  assert.deepEqual(
    list.groups.map(({name}) => name),
    ['General', 'Shops', 'Empty'],
  );
  assert.equal(planMerge(list, {entries: [], groups}).list, list);
});
