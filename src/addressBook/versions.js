// Lines up the three versions of each device that a merge compares.
import {entryOf, inDisplayOrder} from './entries.js';
import {AS_EDITED, AS_IT_WAS, AS_STRANGERS, pairUp} from './pairing.js';

/**
 * @typedef {object} Versions One device as entries, any of which may be missing.
 * @property {object} [was] In the book that this phone last saw.
 * @property {object} [phone] In the list now, with its `device`.
 * @property {object} [book] In the book now.
 */

export const entriesWithDevices = list =>
  inDisplayOrder(list, (device, groupName) =>
    Object.assign(entryOf(device, groupName), {device}),
  );

/** Gives `{was, phone, book}`: the Versions that each has, in its own order. */
export const lineUp = (list, entries, lastSeen) => {
  const onPhone = entriesWithDevices(list);
  const byId = new Map(onPhone.map(entry => [entry.device.id, entry]));
  // With only their ids kept, the devices can be followed but not compared.
  const seen = lastSeen.ids.flatMap((id, at) => {
    const entry = lastSeen.entries?.[at] ?? byId.get(id);
    return entry ? {...entry, device: byId.get(id)?.device} : [];
  });

  const stillListed = seen.filter(was => was.device);
  // One that was deleted and then added again is still the same device.
  const phoneOf = pairUp(
    AS_IT_WAS,
    seen,
    onPhone,
    new Map(stillListed.map(was => [was, byId.get(was.device.id)])),
  );
  const wasOf = pairUp(AS_EDITED, entries, seen);
  const followed = [...wasOf]
    .map(([book, was]) => [book, phoneOf.get(was)])
    .filter(([, phone]) => phone);
  const matchOf = pairUp(
    AS_STRANGERS,
    entries.filter(book => !wasOf.has(book) || phoneOf.has(wasOf.get(book))),
    onPhone,
    new Map(followed),
  );

  const versionsOf = new Map();
  const join = (was, phone, book) => {
    const versions = {was: lastSeen.entries && was, phone, book};
    [was, phone, book].forEach(one => one && versionsOf.set(one, versions));
  };
  onPhone.forEach(phone => join(undefined, phone));
  phoneOf.forEach((phone, was) => join(was, phone));
  entries.forEach(book => join(wasOf.get(book), matchOf.get(book), book));

  const inOrderOf = side =>
    side.map(one => versionsOf.get(one)).filter(Boolean);
  return {
    was: inOrderOf(seen),
    phone: inOrderOf(onPhone),
    book: inOrderOf(entries),
  };
};
