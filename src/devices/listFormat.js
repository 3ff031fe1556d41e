// How the list lies in async-storage; docs/storage.md shows the keys.
//
// Revisions alternate between two slots, so the one before stays whole as the
// last good copy. A slot is split over several values, since Android cannot
// read one of more than 2 MB, and is written with its header in one transaction.
import {RecorderError} from '../core/RecorderError.js';
import {ignore} from '../core/waiting.js';
import {GENERAL_GROUP_ID, withOneGeneral} from './listEdits.js';
import {MAX_DEVICES} from './rules.js';

const FORMAT_VERSION = 1;
const HEADER_KEY = 'list';
const STATUSES_KEY = 'statuses';
const DEVICES_PER_VALUE = 250;
// At three bytes a character, still under Android's limit.
const MAX_VALUE_LENGTH = 650_000;

/** The keys of the values that hold up to MAX_DEVICES records between them. */
export const partKeys = prefix =>
  Array.from(
    {length: MAX_DEVICES / DEVICES_PER_VALUE},
    (_, part) => `${prefix}.${part}`,
  );

export const inParts = (prefix, records) =>
  Object.fromEntries(
    partKeys(prefix).map((key, part) => {
      const start = part * DEVICES_PER_VALUE;
      return [
        key,
        JSON.stringify(records.slice(start, start + DEVICES_PER_VALUE)),
      ];
    }),
  );

const slotOf = revision => `${HEADER_KEY}.${revision % 2 ? 'b' : 'a'}`;

const slotKeys = revision => [
  `${slotOf(revision)}.groups`,
  ...partKeys(`${slotOf(revision)}.devices`),
];

const damaged = () =>
  new RecorderError('listDamaged', 'The saved list is damaged.');

const readValues = async (storage, keys) => {
  try {
    const values = await storage.getMany(keys);
    return keys.map(key => values[key] ?? null);
  } catch {
    throw new RecorderError('listUnreadable', 'The saved list was not read.');
  }
};

const parseOrNull = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** `{profile, revision}`, or null when nothing has ever been saved. */
export const readHeader = async storage => {
  const [text] = await readValues(storage, [HEADER_KEY]);
  if (text === null) {
    const [groups] = await readValues(storage, [slotKeys(0)[0]]);
    if (groups === null) {
      return null;
    }
  }
  const {version, profile, revision} = parseOrNull(text) ?? {};
  if (version > FORMAT_VERSION) {
    throw new RecorderError('listTooNew', 'A newer app saved the list.');
  }
  if (version !== FORMAT_VERSION || !profile || !Number.isInteger(revision)) {
    throw damaged();
  }
  return {profile, revision};
};

const isNamedRecord = record =>
  typeof record?.id === 'string' && typeof record.name === 'string';

export const readList = async (storage, revision) => {
  const parts = (await readValues(storage, slotKeys(revision))).map(
    parseOrNull,
  );
  if (!parts.every(part => Array.isArray(part) && part.every(isNamedRecord))) {
    throw damaged();
  }
  const [groups, ...deviceParts] = parts;
  const devices = deviceParts.flat();
  const groupIds = new Set(groups.map(group => group.id));
  if (
    !groupIds.has(GENERAL_GROUP_ID) ||
    !devices.every(device => groupIds.has(device.groupId))
  ) {
    throw damaged();
  }
  return withOneGeneral({groups, devices});
};

export const writeList = async (storage, header, {groups, devices}) => {
  const slot = slotOf(header.revision);
  const values = {
    [HEADER_KEY]: JSON.stringify({version: FORMAT_VERSION, ...header}),
    [`${slot}.groups`]: JSON.stringify(groups),
    ...inParts(`${slot}.devices`, devices),
  };
  if (
    devices.length > MAX_DEVICES ||
    Object.values(values).some(value => value.length > MAX_VALUE_LENGTH)
  ) {
    throw new RecorderError('listFull', 'The list is at its limit.');
  }
  try {
    await storage.setMany(values);
  } catch {
    throw new RecorderError('saveFailed', 'The list was not saved.');
  }
};

// Statuses change at every connect and cost nothing to lose, so they lie apart
// from the list, and a failure to read or write them is not an error.

export const readStatuses = async storage => {
  const text = await storage.getItem(STATUSES_KEY).catch(() => null);
  const saved = parseOrNull(text);
  return (saved?.version === FORMAT_VERSION && saved.statuses) || {};
};

export const writeStatuses = (storage, statuses) =>
  storage
    .setItem(STATUSES_KEY, JSON.stringify({version: FORMAT_VERSION, statuses}))
    .catch(ignore);
