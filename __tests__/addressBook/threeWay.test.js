// A merge against the book that the phone last saw.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {contentsOf, entriesOf} from '../../src/addressBook/entries.js';
import {planMerge, planReplace} from '../../src/addressBook/merge.js';
import {
  addGroup,
  createDevice,
  createEmptyList,
  deleteDevice,
  putDevice,
  renameGroup,
  reorderDevice,
  updateDevice,
} from '../../src/devices/listEdits.js';
import {ipEntry, p2pEntry} from '../support/bookEntries.js';
import {SHOP} from '../support/sampleDevices.js';

const ENTRIES = [
  ipEntry('Shop'),
  ipEntry('Home', {host: 'home.example'}),
  p2pEntry('Far', 'ABCD12345'),
  ipEntry('Cam', {
    groupName: 'Doors',
    type: 'rtsp',
    mainPath: '/{channel}',
    channelCount: 4,
  }),
];
const {list: downloaded, lastSeen} = planReplace(createEmptyList(), {
  entries: ENTRIES,
});
const START = {
  ...downloaded,
  devices: downloaded.devices.map(one => ({...one, passwordRef: one.name})),
};
const [shop, home, far, cam] = START.devices.map(({id}) => id);
const doors = START.groups[1].id;

const set = (id, changes) => list => updateDevice(list, id, changes);
const remove = id => list => deleteDevice(list, id);
const toTop = id => list => reorderDevice(list, id, 0);
const add = fields => list =>
  putDevice(list, createDevice({...SHOP, ...fields}));
const after = edits => edits.reduce((list, edit) => edit(list), START);

const merge = (here, there, choices) => {
  const plan = planMerge(
    after(here),
    contentsOf(after(there)),
    lastSeen,
    choices,
  );
  return {
    ...plan,
    names: entriesOf(plan.list)
      .map(one => `${one.groupName[0]}/${one.name}`)
      .join(' '),
    told: plan.changes.map(one => `${one.kind} ${one.name ?? one.group.name}`),
    device: id => plan.list.devices.find(one => one.id === id),
  };
};

test("a phone's edits, moves and deletions stay beside another's new device", () => {
  const {names, counts, told, device} = merge(
    [set(shop, {port: 81}), set(home, {groupId: doors}), remove(far)],
    [add({name: 'New'})],
  );
  assert.equal(names, 'G/Shop G/New D/Cam D/Home');
  assert.deepEqual([device(shop).port, counts.passwordsLost], [81, 0]);
  assert.deepEqual(told, [
    'editedHere Shop',
    'editedHere Home',
    'deletedHere Far',
    'added New',
  ]);
});

test('a corrected port is one device, and the plan says how it changes', () => {
  const {names, changes} = merge([], [set(shop, {port: 8080})]);
  assert.equal(names, 'G/Shop G/Home G/Far D/Cam');
  assert.deepEqual(changes, [
    {
      kind: 'updated',
      key: shop,
      name: 'Shop',
      differences: [{field: 'port', phone: 80, book: 8080}],
      losesPassword: true,
    },
  ]);
});

test('one field changed on both sides asks, and the other fields merge', () => {
  const sides = [
    [set(shop, {port: 81, name: 'Store'})],
    [set(shop, {port: 82, streamType: 'main'})],
  ];
  const {key} = merge(...sides).changes.find(
    one => one.kind === 'editedOnBoth',
  );
  for (const [side, expected] of [
    [undefined, 81],
    ['book', 82],
  ]) {
    const {name, port, streamType} = merge(...sides, {[key]: side}).device(
      shop,
    );
    assert.deepEqual([name, port, streamType], ['Store', expected, 'main']);
  }
  assert.deepEqual(merge(sides[0], sides[0]).told, []);
});

test('a deletion is taken in, but never over an edit unless chosen', () => {
  const edit = [set(home, {name: 'House'})];
  assert.equal(merge([], [remove(home)]).counts.passwordsLost, 1);
  assert.equal(merge([], [remove(home)], {deletedThere: 'phone'}).list, START);
  assert.deepEqual(merge(edit, [remove(home)]).told, [
    'editedButDeleted House',
  ]);
  assert.match(merge(edit, [remove(home)]).names, /House/);
  assert.match(merge([remove(home)], edit).names, /House/);
  assert.doesNotMatch(
    merge([remove(home)], edit, {deletedButEdited: 'phone'}).names,
    /House/,
  );
});

test('a book with no news brings a deleted device back, unless it was added again', () => {
  assert.equal(merge([remove(home)], []).names, 'G/Shop G/Home G/Far D/Cam');
  const again = add({name: 'Shop', type: 'onvif'});
  assert.deepEqual(merge([remove(shop), again], []).told, []);
});

test('a rendezvous stays unless the user lets it go', () => {
  const cleared = [set(far, {host: null, port: null})];
  assert.equal(merge([], cleared).list, START);
  assert.equal(
    merge([], cleared, {editedOnBoth: 'book'}).device(far).host,
    null,
  );
  const unseen = planMerge(START, contentsOf(after(cleared)));
  assert.deepEqual([unseen.list, unseen.changes], [START, []]);
});

test('two ways to connect are never mixed', () => {
  const byIp = {connectionMethod: 'ipPort', host: 'far.example'};
  const {device, told} = merge([set(far, {port: 9})], [set(far, byIp)]);
  assert.deepEqual(
    [told, device(far).host],
    [['editedOnBoth Far'], 'meet.example'],
  );
});

test('order and groups merge too', () => {
  assert.equal(
    merge([add({name: 'New'})], [toTop(far)]).names,
    'G/Far G/Shop G/Home G/New D/Cam',
  );
  assert.equal(
    merge([toTop(far)], [add({name: 'New'})]).names,
    'G/Far G/Shop G/Home G/New D/Cam',
  );
  assert.deepEqual(merge([toTop(home)], [toTop(far)]).told, [
    'reorderedOnBoth General',
  ]);
  for (const name of ['Gates', 'DOORS']) {
    const {list, device} = merge(
      [now => addGroup(now, 'Empty')],
      [now => renameGroup(now, doors, name)],
    );
    assert.deepEqual(
      list.groups.map(one => one.name).sort(),
      ['Empty', 'General', name].sort(),
    );
    assert.equal(device(cam).passwordRef, 'Cam');
  }
});

test('a channel count travels, and outlives an upload by the first release', () => {
  assert.equal(START.devices[3].channelCount, 4);
  assert.equal(
    merge([], [set(cam, {channelCount: 1})]).device(cam).channelCount,
    1,
  );
  const entries = ENTRIES.map(({channelCount, ...entry}) => entry);
  assert.equal(planMerge(START, {entries}, lastSeen).list, START);
});

test('an entry that this app cannot read is not taken for a deletion', () => {
  const entries = ENTRIES.with(0, ipEntry('Shop', {type: 'hologram'}));
  assert.equal(planMerge(START, {entries}, lastSeen).list, START);
});
