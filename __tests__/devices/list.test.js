import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addGroup,
  createDevice,
  createEmptyList,
  deleteGroup,
  GENERAL_GROUP_ID,
  putDevice,
  renameGroup,
  reorderDevice,
  updateDevice,
} from '../../src/devices/listEdits.js';
import {listRows, positionInGroup} from '../../src/devices/listRows.js';
import {filterByName} from '../../src/devices/nameFilter.js';
import {nameKey, parseName} from '../../src/devices/names.js';
import {SHOP} from '../support/sampleDevices.js';

const pick = (items, number) => items[number % items.length];
const add = (list, name, groupId) =>
  putDevice(list, createDevice({...SHOP, name, groupId}));
const shown = (list, view) =>
  listRows(list, {query: '', collapsed: {}, ...view}).map(
    row => (row.device ?? row.group).name,
  );

const twoGroups = () => {
  const list = addGroup(createEmptyList(), 'Home');
  const home = list.groups[1].id;
  return [['Shop'], ['Garage', home], ['Office'], ['shop', home]].reduce(
    (now, device) => add(now, ...device),
    list,
  );
};

test('no run of edits loses a device, doubles a name or removes General', () => {
  const EDITS = {
    add: (list, {name, group}) => add(list, name, group),
    addGroup: (list, {name}) => addGroup(list, name),
    rename: (list, {name, group}) => renameGroup(list, group, name),
    deleteGroup: (list, {group}) =>
      deleteGroup(list, group, {keepDevices: true}),
    move: (list, {device, group}) =>
      updateDevice(list, device, {groupId: group}),
    reorder: (list, {device, number}) =>
      reorderDevice(list, device, (number % 6) - 1),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom('Shop', 'SHOP', 'Shop (2)', 'general', '가'.repeat(40)),
    fc.nat(),
    fc.nat(),
  );
  const isUnique = records =>
    new Set(records.map(({name}) => nameKey(name))).size === records.length;
  fc.assert(
    fc.property(fc.array(step, {size: 'medium'}), steps => {
      const {groups, devices} = steps.reduce(
        (list, [kind, name, number, other]) =>
          EDITS[kind](list, {
            name,
            number,
            group: pick(list.groups, number).id,
            device: pick(list.devices, other)?.id,
          }),
        createEmptyList(),
      );
      const members = groups.map(({id}) =>
        devices.filter(({groupId}) => groupId === id),
      );
      assert.equal(
        members.flat().length,
        steps.filter(([kind]) => kind === 'add').length,
      );
      assert.ok([groups, ...members].every(isUnique));
      assert.ok(
        [...groups, ...devices].every(({name}) => parseName(name) === name),
      );
      assert.deepEqual(
        [groups[0].id, groups[0].name],
        [GENERAL_GROUP_ID, 'General'],
      );
    }),
    {seed: 7, numRuns: 300},
  );
});

test('deleting a group moves its devices to General, or deletes them', () => {
  const list = twoGroups();
  const without = keepDevices =>
    shown(deleteGroup(list, list.groups[1].id, {keepDevices}));
  assert.deepEqual(without(true), [
    'General',
    'Shop',
    'Office',
    'Garage',
    'shop (2)',
  ]);
  assert.deepEqual(without(false), ['General', 'Shop', 'Office']);
});

test('a row dropped in another group goes to the near end of its own', () => {
  const list = twoGroups();
  const [general, shop, ...rest] = listRows(list, {query: '', collapsed: {}});
  const position = positionInGroup([general, ...rest, shop], shop.device);
  assert.deepEqual(shown(reorderDevice(list, shop.key, position)), [
    'General',
    'Office',
    'Shop',
    'Home',
    'Garage',
    'shop',
  ]);
});

test('the filter opens folded groups and hides those with no match', () => {
  const list = twoGroups();
  const collapsed = {[list.groups[1].id]: true};
  assert.deepEqual(shown(list, {collapsed}), [
    'General',
    'Shop',
    'Office',
    'Home',
  ]);
  assert.deepEqual(shown(list, {collapsed, query: 'GAR'}), ['Home', 'Garage']);
});

test('a name stays in view at every stage of typing it', () => {
  const stages = {
    차고: ['ㅊ', '차', '착', '차고'],
    화장실: [
      'ㅎ',
      '호',
      '화',
      '홪',
      '화자',
      '화장',
      '화장ㅅ',
      '화장시',
      '화장실',
    ],
    물건: ['물', '묽', '물거', '물건'],
    ガレージ: ['か', 'が', 'がｒ', 'がれ', 'がれーｊ', 'ｶﾞﾚｰｼﾞ'],
    ショップ: ['しよ', 'しょ', 'しょっｐ'],
    '倉庫 2': ['倉', '倉庫２'],
    'Café Door': ['cafe', 'ＣＡＦÉ d'],
  };
  const devices = Object.keys(stages).map(name => ({name}));
  for (const [name, queries] of Object.entries(stages)) {
    for (const query of queries) {
      assert.deepEqual(filterByName(devices, query), [{name}], query);
    }
  }
  assert.deepEqual(filterByName(devices, '.*'), []);
});
