// Decides which saved device, if any, each downloaded entry stands for.
//
// Candidates share a type and a serial number, or, by IP, a type and host:port.
// Many sites use one private address, so each pass below pairs what is left, one
// to one, on weaker evidence than the pass before. Every pass is linear.
import {targetOf} from '../credentials/target.js';
import {nameKey, withSuffix} from '../devices/names.js';

const NUMBER_SUFFIX = / \(\d+\)$/;
const MASKS = [' (0)', ' (00)', ' (000)', ' (0000)'];

// A part of a key, from an entry or a device in the same form. Null pairs nothing.
const serial = ({type, serialNumber}) =>
  serialNumber ? `${type} ${serialNumber}` : null;
const address = ({type, connectionMethod, host, port}) =>
  connectionMethod === 'ipPort' ? `${type} ${host} ${port}` : null;
const group = entry => nameKey(entry.groupName);
const name = entry => nameKey(entry.name);
const spelling = entry => entry.name;

/** Equal for two entries that differ at most in name and group. */
export const settingsOf = entry =>
  `${targetOf(entry)} ${entry.serialNumber} ${entry.mainPath} ${entry.subPath} ${entry.streamType}`;

const maskNumber = text =>
  text.replace(NUMBER_SUFFIX, suffix => suffix.replace(/\d/g, '0'));

/** Whether `given` is what a clash makes of `wanted`, as "Shop (2)" of "Shop". */
export const isNumbered = (given, wanted) => {
  const [suffix] = NUMBER_SUFFIX.exec(given) ?? [];
  return suffix !== undefined && withSuffix(wanted, suffix) === given;
};

const keyFrom = parts => entry => {
  let key = '';
  for (const part of parts) {
    const text = part(entry);
    if (text === null) {
      return null;
    }
    key += `${text}\n`;
  }
  return key;
};

const same = (...parts) => ({deviceKey: keyFrom(parts)});

// These pair only when no other device or entry, paired or not, has the same key.
const alone = (...parts) => ({...same(...parts), mustBeAlone: true});

// The device got a number at an earlier merge. A long name loses as many
// characters as the number takes, so each width is a pass.
const numbered = (...parts) =>
  MASKS.map(mask => ({
    deviceKey: keyFrom([
      device =>
        NUMBER_SUFFIX.test(device.name) &&
        maskNumber(device.name).endsWith(mask)
          ? maskNumber(device.name)
          : null,
      ...parts,
    ]),
    entryKey: keyFrom([entry => withSuffix(entry.name, mask), ...parts]),
  }));

const PASSES = [
  // What an earlier merge left must pair first, or a second would change it.
  same(settingsOf, group, spelling),
  ...numbered(settingsOf, group),
  same(serial, group, name),
  same(serial, targetOf),
  same(address, group, name),
  same(serial),
  ...numbered(address, group),
  alone(address, name),
  alone(address, group),
  alone(address),
  // A device that was in the book, and is no longer under that name, was renamed
  // there. One that never was is another site, which the book must not overwrite.
  {...same(address, group), onlyShared: true},
  {...same(address), onlyShared: true},
];

const indexBy = (items, keyOf) => {
  const index = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== null && !index.get(key)?.push(item)) {
      index.set(key, [item]);
    }
  }
  return index;
};

/**
 * `saved` holds the devices in the form of entries, each with `isShared` if it
 * was in the book when this phone last read or wrote it. Gives a Map from entry
 * to its element of `saved`.
 */
export const pairEntries = (entries, saved) => {
  const pairs = new Map();
  const taken = new Set();
  let freeEntries = entries;
  let freeSaved = saved;

  for (const {
    deviceKey,
    entryKey = deviceKey,
    mustBeAlone,
    onlyShared,
  } of PASSES) {
    if (freeEntries.length === 0 || freeSaved.length === 0) {
      break;
    }
    const devicesByKey = indexBy(
      mustBeAlone
        ? saved
        : freeSaved.filter(one => one.isShared || !onlyShared),
      deviceKey,
    );
    if (devicesByKey.size === 0) {
      continue;
    }
    for (const [key, rivals] of indexBy(
      mustBeAlone ? entries : freeEntries,
      entryKey,
    )) {
      const devices = devicesByKey.get(key) ?? [];
      if (mustBeAlone && (rivals.length > 1 || devices.length > 1)) {
        continue;
      }
      rivals.slice(0, devices.length).forEach((entry, at) => {
        if (!pairs.has(entry) && !taken.has(devices[at])) {
          pairs.set(entry, devices[at]);
          taken.add(devices[at]);
        }
      });
    }
    freeEntries = freeEntries.filter(entry => !pairs.has(entry));
    freeSaved = freeSaved.filter(one => !taken.has(one));
  }
  return pairs;
};
