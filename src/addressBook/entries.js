// The list as address-book entries, and the check that the server makes of them.
import {
  connectionOf,
  describeErrors,
  ENTRY_FIELDS,
  MAX_DEVICES,
  readEntry,
} from '../devices/rules.js';
import {AddressBookError} from './AddressBookError.js';

export const MAX_BOOK_BYTES = 4 * 1024 * 1024;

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

/** An upload's entries in their stored spelling. Throws at the first bad one. */
export const checkUpload = entries => {
  if (entries.length > MAX_DEVICES) {
    throw new AddressBookError('tooLarge');
  }
  return entries.map(checkEntry);
};
