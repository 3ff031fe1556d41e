// The list as an address book, and the checks that the app and the server make of one.
import {GENERAL_NAMES, parseName} from '../devices/names.js';
import {
  connectionOf,
  describeErrors,
  ENTRY_FIELDS,
  LATE_FIELDS,
  MAX_DEVICES,
  readEntry,
  RULES,
  typedChannelCount,
} from '../devices/rules.js';
import {AddressBookError} from './AddressBookError.js';

export const MAX_BOOK_BYTES = 4 * 1024 * 1024;
const MAX_BOOK_GROUPS = 2 * MAX_DEVICES;

// A count of one goes without saying, unless the path could serve more.
const sharesChannelCount = device =>
  typedChannelCount(device) > (device.mainPath?.includes('{channel}') ? 0 : 1);

/** Built from named fields, so that nothing else of a device can leave the phone. */
export const entryOf = (device, groupName) => ({
  name: device.name,
  groupName,
  ...connectionOf(device),
  streamType: device.streamType,
  ...(sharesChannelCount(device) && {channelCount: device.channelCount}),
});

/** `convert(device, groupName)` of each device, group by group. */
export const inDisplayOrder = ({groups, devices}, convert) => {
  const byGroup = new Map(groups.map(({id, name}) => [id, {name, items: []}]));
  for (const device of devices) {
    const {name, items} = byGroup.get(device.groupId);
    items.push(convert(device, name));
  }
  return [...byGroup.values()].flatMap(group => group.items);
};

/** The order of entries is the list's order. */
export const entriesOf = list => inDisplayOrder(list, entryOf);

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

/** For a server of the first release, which refuses the fields that came later. */
export const withoutLateFields = contents => ({
  ...contents,
  entries: contents.entries.map(entry =>
    Object.fromEntries(
      Object.entries(entry).filter(([field]) => !LATE_FIELDS.includes(field)),
    ),
  ),
});

/**
 * A download is read as untrusted, since a newer app may have written it. Gives
 * `{entries, groups, skipped}`: unknown fields are dropped, `groups` names every
 * group, and a skipped entry's `reason` is the rule that it breaks.
 */
export const readBook = downloaded => {
  const entries = [];
  const skipped = [];
  for (const raw of downloaded.entries) {
    const {value, errors} = readEntry(raw);
    if (errors) {
      skipped.push({
        name: parseName(raw?.name),
        reason: Object.values(errors)[0],
      });
    } else {
      entries.push(value);
    }
  }
  const names = new Set([
    GENERAL_NAMES[0],
    ...(downloaded.groups ?? []).slice(0, MAX_BOOK_GROUPS).map(parseName),
    ...entries.map(entry => entry.groupName),
  ]);
  return {entries, groups: [...names].filter(Boolean), skipped};
};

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
