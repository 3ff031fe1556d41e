// The list as an address book, and the check that the server makes of one.
import {parseName} from '../devices/names.js';
import {
  connectionOf,
  describeErrors,
  ENTRY_FIELDS,
  MAX_DEVICES,
  readEntry,
  RULES,
} from '../devices/rules.js';
import {AddressBookError} from './AddressBookError.js';

export const MAX_BOOK_BYTES = 4 * 1024 * 1024;
export const MAX_BOOK_GROUPS = 2 * MAX_DEVICES;

/** Built from named fields, so that nothing else of a device can leave the phone. */
export const entryOf = (device, groupName) => ({
  name: device.name,
  groupName,
  ...connectionOf(device),
  streamType: device.streamType,
});

/** In display order, group by group: the order of entries is the list's order. */
export const entriesOf = ({groups, devices}) => {
  const byGroup = new Map(
    groups.map(({id, name}) => [id, {name, entries: []}]),
  );
  for (const device of devices) {
    const {name, entries} = byGroup.get(device.groupId);
    entries.push(entryOf(device, name));
  }
  return [...byGroup.values()].flatMap(group => group.entries);
};

/**
 * `{entries, groups?}`. Entries name their own groups, so `groups`, the names of
 * all in order, is there only if one is empty. The first, General, is on every phone.
 */
export const contentsOf = list => {
  const usedIds = new Set(list.devices.map(device => device.groupId));
  const hasEmptyGroup = list.groups.slice(1).some(({id}) => !usedIds.has(id));
  return {
    entries: entriesOf(list),
    ...(hasEmptyGroup && {groups: list.groups.map(group => group.name)}),
  };
};

export const isEmptyBook = ({entries, groups = []}) =>
  entries.length + groups.length === 0;

const checkEntry = (raw, index) => {
  const refusal = why =>
    new AddressBookError('badEntry', `Entry ${index + 1}: ${why}`);
  const unknown = Object.keys(raw).find(key => !ENTRY_FIELDS.includes(key));
  if (unknown !== undefined) {
    throw refusal(`"${unknown.slice(0, 40)}" is not a field of an entry`);
  }
  const {value, errors} = readEntry(raw);
  if (errors) {
    throw refusal(describeErrors(errors));
  }
  return value;
};

const checkGroup = (raw, index) => {
  const name = parseName(raw);
  if (name === null) {
    throw new AddressBookError('badEntry', `Group ${index + 1} ${RULES.name}`);
  }
  return name;
};

/** An upload's contents in their stored spelling. Throws at the first fault. */
export const checkUpload = ({entries, groups}) => {
  if (entries.length > MAX_DEVICES || groups?.length > MAX_BOOK_GROUPS) {
    throw new AddressBookError('tooLarge');
  }
  return {
    entries: entries.map(checkEntry),
    ...(groups && {groups: groups.map(checkGroup)}),
  };
};
