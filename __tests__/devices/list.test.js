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
import {listRows, placeAt} from '../../src/devices/listRows.js';
import {filterByName} from '../../src/devices/nameFilter.js';
import {GENERAL_NAMES, nameKey, parseName} from '../../src/devices/names.js';
import {read} from '../support/projectFiles.js';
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

test('a dropped row belongs under the heading above it', () => {
  const list = twoGroups();
  const [general, home] = list.groups.map(({id}) => id);
  const [heading, shop, ...rest] = listRows(list, {query: '', collapsed: {}});
  const places = [0, 1, 2, 3, 5].map(index =>
    Object.values(placeAt([heading, ...rest].toSpliced(index, 0, shop), index)),
  );
  assert.deepEqual(places, [
    [general, 0],
    [general, 0],
    [general, 1],
    [home, 0],
    [home, 2],
  ]);
});

test("no group takes General's name in any language", () => {
  const labels = ['en', 'ko', 'ja'].map(
    language =>
      JSON.parse(read(`src/locales/${language}/devices.json`)).general,
  );
  assert.deepEqual(labels, GENERAL_NAMES);
  assert.deepEqual(shown(labels.reduce(addGroup, createEmptyList())), [
    'General',
    'General (2)',
    '일반 (2)',
    '一般 (2)',
  ]);
});

test('spaces count in the filter, except beside Korean or Japanese letters', () => {
  const devices = ['Garage', 'Parking  Area', '지하 주차장', '正面玄関'].map(
    name => ({name}),
  );
  for (const [query, at] of [
    ['gar', 0],
    ['g ar', 1],
    ['하주', 2],
    ['正面　玄', 3],
  ]) {
    assert.deepEqual(filterByName(devices, query), [devices[at]], query);
  }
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
