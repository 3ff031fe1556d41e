// Plans a download: the list that Merge or Replace would give, and what changes.
// Committing that list is what drops the password of a device whose target moved.
import {sameTarget} from '../credentials/target.js';
import {
  createDevice,
  GENERAL_GROUP_ID,
  withoutConnection,
} from '../devices/listEdits.js';
import {groupKey} from '../devices/names.js';
import {connectionOf, MAX_DEVICES} from '../devices/rules.js';
import {arrange} from './arrange.js';
import {entryOf, readBook} from './entries.js';
import {NEVER_SEEN} from './lastSeen.js';
import {differences, differingFields, mergeEntry} from './mergeEntry.js';
import {lineUp} from './versions.js';

/**
 * @typedef {{field: string, phone: *, book: *}} Difference
 *
 * @typedef {object} Change
 * @property {string} kind 'added', 'updated', 'replaced', or a key of USUAL_SIDES.
 * @property {string} key Names it in `choices`.
 * @property {string} [name] The device's, or else it has:
 * @property {object} [group]
 * @property {Difference[]} differences
 * @property {'phone' | 'book' | 'both'} [side] Who has their way, if there is a choice.
 * @property {boolean} [losesPassword]
 *
 * @typedef {object} Plan
 * @property {object} list
 * @property {Change[]} changes
 * @property {{name: string | null, reason: string}[]} skipped
 * @property {{added, updated, unchanged, removed, passwordsLost}} counts
 * @property {import('./lastSeen.js').LastSeen} lastSeen To keep once the list is saved.
 */

/** Who has their way until the user says otherwise. No conflict deletes by default. */
const USUAL_SIDES = {
  editedHere: 'phone',
  deletedHere: 'phone',
  deletedThere: 'book',
  reordered: 'book',
  editedOnBoth: 'phone',
  addedOnBoth: 'book',
  editedButDeleted: 'phone',
  deletedButEdited: 'book',
  reorderedOnBoth: 'phone',
};

const isSameBook = (book, {entries, groups}) =>
  book.entries.length === entries?.length &&
  book.groups.length === groups.length &&
  entries.every(
    (was, at) => differingFields(was, book.entries[at]).length === 0,
  );

const deviceFor = (before, entry, placed) => {
  const {streamType, channelCount} = entry;
  const fields = Object.assign(connectionOf(entry), placed, {
    streamType,
    ...(channelCount && {channelCount}),
  });
  return before
    ? Object.assign(withoutConnection(before), fields)
    : createDevice(fields);
};

/** A Map from each device's Versions to its entry, or to null if it has none. */
const mergeAll = (lined, ask, skipped) => {
  // An entry that this app cannot read has not been deleted.
  const unreadNames = new Set(skipped.map(({name}) => name));
  const merged = new Map();
  const merge = (versions, key) => {
    const {name} = versions.phone ?? versions.book;
    let side;
    const entry = mergeEntry(versions, (kind, found) => {
      side = ask({kind, key, name, differences: found});
      return side;
    });
    merged.set(versions, entry);
    return side;
  };
  lined.book.forEach((versions, at) => {
    if (merge(versions, `entry ${at}`) === 'both') {
      lined.book[at] = {book: versions.book};
      merged.set(lined.book[at], versions.book);
    }
  });
  for (const versions of lined.phone.filter(({book}) => !book)) {
    if (unreadNames.has(versions.was?.name)) {
      merged.set(versions, versions.phone);
    } else {
      merge(versions, versions.phone.device.id);
    }
  }

  let room = MAX_DEVICES - lined.phone.filter(one => merged.get(one)).length;
  for (const versions of lined.book.filter(({phone}) => !phone)) {
    if (merged.get(versions) && room-- <= 0) {
      merged.delete(versions);
      skipped.push({name: versions.book.name, reason: 'listFull'});
    }
  }
  return merged;
};

const isSameArray = (one, other) =>
  one.length === other.length && one.every((item, at) => item === other[at]);

const countPasswords = devices => devices.filter(one => one.passwordRef).length;

/**
 * A three-way merge of the list and a downloaded book, against `lastSeen`.
 * `choices` maps a Change's key, or a whole kind, to a side.
 * @returns {Plan}
 */
export const planMerge = (
  list,
  downloaded,
  lastSeen = NEVER_SEEN,
  choices = {},
) => {
  const {skipped, ...book} = readBook(downloaded);
  const changes = [];
  // A book with no news is merged only to get back what was deleted.
  const usual = isSameBook(book, lastSeen)
    ? {...USUAL_SIDES, deletedHere: 'book'}
    : USUAL_SIDES;
  const ask = ({kind, ...change}) => {
    const key = `${kind} ${change.key}`;
    const side = choices[key] ?? choices[kind] ?? usual[kind];
    changes.push({differences: [], ...change, kind, key, side});
    return side;
  };

  const lined = lineUp(list, book.entries, lastSeen);
  const merged = mergeAll(lined, ask, skipped);
  const sections = arrange({
    list,
    lined,
    merged,
    groupNames: {was: lastSeen.groups, book: book.groups},
    ask: (kind, group) => ask({kind, key: groupKey(group.name), group}),
  });

  const updatedAt = new Date().toISOString();
  const settle = ({versions, name}, group) => {
    const {phone} = versions;
    const entry = merged.get(versions);
    if (entry === phone && name === phone.name) {
      return phone.device;
    }
    const before = phone?.device;
    const device = deviceFor(before, entry, {
      name,
      groupId: group.id,
      updatedAt,
    });
    const found = phone ? differences(phone, entryOf(device, group.name)) : [];
    if (phone && found.length === 0) {
      return before;
    }
    changes.push({
      kind: phone ? 'updated' : 'added',
      key: device.id,
      name: phone?.name ?? name,
      differences: found,
      losesPassword:
        Boolean(before?.passwordRef) && !sameTarget(before, device),
    });
    return device;
  };
  const deviceOf = new Map(
    sections.flatMap(({group, places}) =>
      places.map(place => [place.versions, settle(place, group)]),
    ),
  );

  const groups = sections.map(({group}) => group);
  const devices = [...deviceOf.values()];
  const devicesIn = all => all.map(({phone}) => phone.device);
  const removed = devicesIn(lined.phone.filter(one => !deviceOf.has(one)));
  const [added, updated] = ['added', 'updated'].map(
    kind => changes.filter(change => change.kind === kind).length,
  );
  const takenIn = lined.book.filter(versions => merged.has(versions));
  return {
    list:
      isSameArray(groups, list.groups) &&
      isSameArray(devices, devicesIn(lined.phone))
        ? list
        : {groups, devices},
    changes,
    skipped,
    counts: {
      added,
      updated,
      unchanged: devices.length - added - updated,
      removed: removed.length,
      passwordsLost:
        countPasswords(removed) +
        changes.filter(one => one.losesPassword).length,
    },
    lastSeen: {
      // Skipped entries are only in the book, so the next upload still has to ask.
      etag: skipped.length > 0 ? null : downloaded.etag,
      groups: book.groups,
      entries: takenIn.map(versions => versions.book),
      ids: takenIn.map(versions => deviceOf.get(versions)?.id ?? null),
    },
  };
};

/**
 * The same for Replace. Every device is new, so no password carries over.
 * @returns {Plan}
 */
export const planReplace = ({groups, devices}, downloaded) => {
  const general = groups.filter(({id}) => id === GENERAL_GROUP_ID);
  const plan = planMerge({groups: general, devices: []}, downloaded);
  const replaced = devices.map(({id, name}) => ({
    kind: 'replaced',
    key: id,
    name,
    differences: [],
  }));
  return {
    ...plan,
    changes: [...replaced, ...plan.changes],
    counts: {
      ...plan.counts,
      removed: devices.length,
      passwordsLost: countPasswords(devices),
    },
  };
};
