// Plans a download: the list that Merge or Replace would give, and what changes.
// Committing that list is what drops the password of a device whose target moved.
import {sameTarget} from '../credentials/target.js';
import {
  createDevice,
  createGroup,
  GENERAL_GROUP_ID,
  withoutConnection,
} from '../devices/listEdits.js';
import {createNamer, nameKey, parseName} from '../devices/names.js';
import {connectionOf, MAX_DEVICES, readEntry} from '../devices/rules.js';
import {entryOf, MAX_BOOK_GROUPS} from './entries.js';
import {isNumbered, pairEntries, settingsOf} from './pairing.js';

// A download is read as untrusted, since a newer app may have written it. Unknown
// fields are dropped. `reason` is the rule that the entry breaks.
const readEntries = downloaded => {
  const entries = [];
  const skipped = [];
  for (const raw of downloaded) {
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
  return {entries, skipped};
};

/** Adds the book's groups that the list lacks, the empty ones too, in their order. */
const withGroups = (list, downloaded) => {
  const taken = new Set(list.groups.map(group => nameKey(group.name)));
  const added = [];
  for (const name of downloaded.slice(0, MAX_BOOK_GROUPS).map(parseName)) {
    if (name !== null && !taken.has(nameKey(name))) {
      taken.add(nameKey(name));
      added.push(createGroup(name));
    }
  }
  return added.length > 0
    ? {...list, groups: [...list.groups, ...added]}
    : list;
};

const asEntries = ({groups, devices}, sharedIds) => {
  const groupNames = new Map(groups.map(({id, name}) => [id, name]));
  const shared = new Set(sharedIds);
  return devices.map(device =>
    Object.assign(entryOf(device, groupNames.get(device.groupId)), {
      device,
      isShared: shared.has(device.id),
    }),
  );
};

/**
 * Sets `name` on each of one group's placements. A device that already has the
 * wanted name keeps it, free names go next, and only then are numbers given out.
 */
const giveNames = (placements, otherNames) => {
  const taken = new Set(otherNames.map(nameKey));
  const offer = nameFor => {
    for (const placement of placements) {
      const name = placement.name
        ? null
        : nameFor(placement.entry.name, placement.heldName);
      if (name && !taken.has(nameKey(name))) {
        placement.name = name;
        taken.add(nameKey(name));
      }
    }
  };
  offer((wanted, held) => held === wanted && held);
  offer(wanted => wanted);
  offer((wanted, held) => held && isNumbered(held, wanted) && held);
  const clashing = placements.filter(placement => !placement.name);
  const freeName = createNamer(clashing.length > 0 ? [...taken] : []);
  for (const placement of clashing) {
    placement.name = freeName(placement.entry.name);
  }
};

/** Gives each entry its group, made if need be, and a name that is free there. */
const place = (list, entries, pairs) => {
  const slotFor = group => ({group, placements: [], otherNames: []});
  const slots = new Map(
    list.groups.map(group => [nameKey(group.name), slotFor(group)]),
  );
  const placements = entries.map(entry => {
    const key = nameKey(entry.groupName);
    if (!slots.has(key)) {
      slots.set(key, slotFor(createGroup(entry.groupName)));
    }
    const {group, placements: inGroup} = slots.get(key);
    const before = pairs.get(entry)?.device;
    const heldName = before?.groupId === group.id ? before.name : null;
    const placement = {entry, before, groupId: group.id, heldName, name: null};
    inGroup.push(placement);
    return placement;
  });

  const paired = new Set(placements.map(({before}) => before));
  const slotsById = new Map(
    [...slots.values()].map(slot => [slot.group.id, slot]),
  );
  for (const device of list.devices.filter(one => !paired.has(one))) {
    slotsById.get(device.groupId).otherNames.push(device.name);
  }
  slots.forEach(slot => giveNames(slot.placements, slot.otherNames));
  return {groups: [...slots.values()].map(slot => slot.group), placements};
};

const deviceFor = ({entry, before, groupId, heldName, name}, updatedAt) => {
  if (name === heldName && settingsOf(before) === settingsOf(entry)) {
    return before;
  }
  const {streamType} = entry;
  const fields = Object.assign(connectionOf(entry), {
    name,
    groupId,
    streamType,
    updatedAt,
  });
  return before
    ? Object.assign(withoutConnection(before), fields)
    : createDevice(fields);
};

/**
 * Gives `{list, sharedIds, added, updated, unchanged, removed, passwordsLost,
 * skipped: [{name, reason}]}`. `sharedIds` names the devices that are in the book:
 * as this phone last knew going in, and as of this download coming out.
 */
export const planMerge = (
  saved,
  downloaded,
  sharedIds = [],
  groupNames = [],
) => {
  const list = withGroups(saved, groupNames);
  const {entries, skipped} = readEntries(downloaded);
  const pairs = pairEntries(entries, asEntries(list, sharedIds));
  let room = MAX_DEVICES - list.devices.length;
  const fitting = [];
  for (const entry of entries) {
    if (pairs.has(entry) || room-- > 0) {
      fitting.push(entry);
    } else {
      skipped.push({name: entry.name, reason: 'listFull'});
    }
  }

  const {groups, placements} = place(list, fitting, pairs);
  const updatedAt = new Date().toISOString();
  const plan = {
    sharedIds: [],
    added: 0,
    updated: 0,
    unchanged: 0,
    removed: 0,
    passwordsLost: 0,
    skipped,
  };
  // A device keeps its position, unless it is new to its group: then it goes last.
  const devices = new Map(list.devices.map(device => [device.id, device]));
  for (const placement of placements) {
    const {before} = placement;
    const device = deviceFor(placement, updatedAt);
    if (!before) {
      plan.added++;
    } else if (device === before) {
      plan.unchanged++;
    } else {
      plan.updated++;
      plan.passwordsLost +=
        before.passwordRef && !sameTarget(before, device) ? 1 : 0;
    }
    if (before?.groupId !== device.groupId) {
      devices.delete(device.id);
    }
    devices.set(device.id, device);
    plan.sharedIds.push(device.id);
  }
  const isChanged = plan.added + plan.updated > 0;
  return {
    ...plan,
    list: isChanged ? {groups, devices: [...devices.values()]} : list,
  };
};

/** The same for Replace. Every device is new, so no password carries over. */
export const planReplace = (list, downloaded, groupNames) => ({
  ...planMerge(
    {
      groups: list.groups.filter(({id}) => id === GENERAL_GROUP_ID),
      devices: [],
    },
    downloaded,
    [],
    groupNames,
  ),
  removed: list.devices.length,
  passwordsLost: list.devices.filter(device => device.passwordRef).length,
});
