// Loads the list, and commits every change to it and to its passwords. The order
// is always: new passwords, then the list, then old passwords. A crash can thus
// leave an orphan for the next sweep, but never a device without its password.
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import {sameTarget} from '../credentials/target.js';
import {ignore} from '../core/waiting.js';
import {createEmptyList} from './listEdits.js';
import {
  readHeader,
  readList,
  readStatuses,
  writeList,
  writeStatuses,
} from './listFormat.js';

const PROFILE_BYTES = 6;

const byId = devices => new Map(devices.map(device => [device.id, device]));

const passwordRefs = list =>
  list.devices.map(device => device.passwordRef).filter(Boolean);

const withSortOrder = (record, sortOrder) =>
  record.sortOrder === sortOrder ? record : {...record, sortOrder};

const hasMoved = (before, device) =>
  before !== undefined && before !== device && !sameTarget(before, device);

// What was typed or learned for one target is not carried over to another.
const withoutOldSecrets = (before, device) => ({
  ...device,
  ...(device.passwordRef === before.passwordRef && {passwordRef: null}),
  ...(device.trust === before.trust && {trust: {}}),
});

const settle = (edited, previous) => {
  const counts = new Map();
  const devices = edited.devices.map(device => {
    const before = previous.get(device.id);
    const position = counts.get(device.groupId) ?? 0;
    counts.set(device.groupId, position + 1);
    return withSortOrder(
      hasMoved(before, device) ? withoutOldSecrets(before, device) : device,
      position,
    );
  });
  return {groups: edited.groups.map(withSortOrder), devices};
};

const statusesStillTrue = (statuses, list, previous) =>
  Object.fromEntries(
    list.devices
      .filter(({id}) => statuses[id])
      .filter(device => !hasMoved(previous.get(device.id), device))
      .map(({id}) => [id, statuses[id]]),
  );

/**
 * `passwords` is the password store's `forScreens`. `load`, `commit` and
 * `setStatus` run one at a time, and give `{profile, list, statuses}`.
 */
export const createSavedList = ({storage, passwords}) => {
  const inTurn = pLimit(1);
  let saved = null;

  // Not awaited, since a slow keystore takes seconds an entry; what a failed
  // sweep leaves is found by the next.
  const sweep = () => {
    passwords.sweep(saved.profile, passwordRefs(saved.list)).catch(ignore);
  };

  const write = async (profile, revision, list) => {
    await writeList(storage, {profile, revision}, list);
    return {profile, revision, list};
  };

  const open = async ({previousCopy}) => {
    const header = await readHeader(storage);
    if (!header) {
      const profile = bytesToHex(randomBytes(PROFILE_BYTES));
      // What an uninstall left goes before the header marks this install. An
      // entry that stays belongs to another profile, so it is never read.
      await passwords.sweep(profile, []).catch(ignore);
      return write(profile, 0, createEmptyList());
    }
    if (previousCopy) {
      const list = await readList(storage, header.revision + 1);
      return write(header.profile, header.revision + 2, list);
    }
    return {...header, list: await readList(storage, header.revision)};
  };

  const load = async (options = {}) => {
    saved = null;
    saved = {...(await open(options)), statuses: await readStatuses(storage)};
    sweep();
    return saved;
  };

  // Another browser tab, or a write that failed late, may have moved the list on.
  const catchUp = async () => {
    if (!saved || (await readHeader(storage))?.revision !== saved.revision) {
      await load();
    }
  };

  const commit = async edit => {
    await catchUp();
    const {profile, revision, list: before, statuses} = saved;
    const edited = await edit(before, {
      save: (device, password) => passwords.save(profile, device, password),
      copy: (from, to) => passwords.copy(profile, from, to),
    });
    if (edited === before) {
      return saved;
    }
    const previous = byId(before.devices);
    const list = settle(edited, previous);
    saved = {
      ...(await write(profile, revision + 1, list)),
      statuses: statusesStillTrue(statuses, list, previous),
    };
    if (Object.keys(saved.statuses).length < Object.keys(statuses).length) {
      await writeStatuses(storage, saved.statuses);
    }
    const inUse = new Set(passwordRefs(list));
    if (passwordRefs(before).some(ref => !inUse.has(ref))) {
      sweep();
    }
    return saved;
  };

  const setStatus = async (id, status) => {
    if (saved.statuses[id] !== status) {
      saved = {...saved, statuses: {...saved.statuses, [id]: status}};
      await writeStatuses(storage, saved.statuses);
    }
    return saved;
  };

  return {
    /** With `{previousCopy: true}`, goes back to the list before the last save. */
    load: options => inTurn(load, options),
    /**
     * `edit(list, {save, copy})` gives the next list, and may first get new
     * password references from `save(device, password)` or `copy(from, to)`.
     */
    commit: edit => inTurn(commit, edit),
    setStatus: (id, status) => inTurn(setStatus, id, status),
    /** Removes passwords that were saved for a test and never committed. */
    sweep: () => inTurn(() => catchUp().then(sweep)),
  };
};
