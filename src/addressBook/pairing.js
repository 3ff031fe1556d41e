// Decides which saved device, if any, each downloaded entry stands for.
//
// Candidates share a type and a serial number, or, by IP, a type and host:port.
// Many sites use one private address, so each pass below pairs what is left, one
// to one, on weaker evidence than the pass before. Every pass is linear.
import {targetOf} from '../credentials/target.js';
import {nameKey, withSuffix} from '../devices/names.js';

const NUMBER_SUFFIX = / \(\d+\)$/;
const MASKS = [' (0)', ' (00)', ' (000)', ' (0000)'];

/** Equal for two entries that differ at most in name and group. */
export const settingsOf = entry =>
  `${targetOf(entry)} ${entry.serialNumber} ${entry.mainPath} ${entry.subPath} ${entry.streamType}`;

const suffixOf = name => NUMBER_SUFFIX.exec(name)?.[0] ?? '';

/** Whether `given` is what a clash makes of `wanted`, as "Shop (2)" of "Shop". */
export const isNumbered = (given, wanted) =>
  suffixOf(given) !== '' && withSuffix(wanted, suffixOf(given)) === given;

/** The parts that keys are made of. One that is null pairs nothing. */
const candidateOf = entry => {
  const {type, connectionMethod, host, port, serialNumber, name} = entry;
  const suffix = suffixOf(name);
  return {
    entry,
    partner: null,
    serial: serialNumber ? `${type} ${serialNumber}` : null,
    address: connectionMethod === 'ipPort' ? `${type} ${host} ${port}` : null,
    settings: settingsOf(entry),
    group: nameKey(entry.groupName),
    name: nameKey(name),
    mask: suffix && suffix.replace(/\d/g, '0'),
  };
};

const by = keyOf => ({deviceKey: keyOf, entryKey: keyOf});

// These pair only when no other device or entry, paired or not, has the same key.
const aloneBy = keyOf => ({...by(keyOf), mustBeAlone: true});

const sharedBy = keyOf => ({
  deviceKey: one => one.entry.isShared && keyOf(one),
  entryKey: keyOf,
});

// The device got a number at an earlier merge. A long name loses as many
// characters as the number takes, so each width is a pass.
const numberedBy = part =>
  MASKS.map(mask => {
    const keyOf = (one, name) =>
      one[part] && `${one[part]}\n${one.group}\n${name}`;
    return {
      deviceKey: one =>
        one.mask === mask &&
        keyOf(one, one.entry.name.slice(0, -mask.length) + mask),
      entryKey: one => keyOf(one, withSuffix(one.entry.name, mask)),
    };
  });

const PASSES = [
  // What an earlier merge left must pair first, or a second would change it.
  by(one => `${one.settings}\n${one.group}\n${one.entry.name}`),
  ...numberedBy('settings'),
  by(one => one.serial && `${one.serial}\n${one.group}\n${one.name}`),
  by(one => one.serial && `${one.serial}\n${targetOf(one.entry)}`),
  by(one => one.address && `${one.address}\n${one.group}\n${one.name}`),
  by(one => one.serial),
  ...numberedBy('address'),
  aloneBy(one => one.address && `${one.address}\n${one.name}`),
  aloneBy(one => one.address && `${one.address}\n${one.group}`),
  aloneBy(one => one.address),
  // A device that was in the book, and is no longer under that name, was renamed
  // there. One that never was is another site, which the book must not overwrite.
  sharedBy(one => one.address && `${one.address}\n${one.group}`),
  sharedBy(one => one.address),
];

const indexBy = (candidates, keyOf) => {
  const index = new Map();
  candidates.forEach(one => {
    const key = keyOf(one);
    if (index.has(key)) {
      index.get(key).push(one);
    } else if (key) {
      index.set(key, [one]);
    }
  });
  return index;
};

const runPass = ({deviceKey, entryKey, mustBeAlone}, entries, devices) => {
  const devicesByKey = indexBy(devices, deviceKey);
  if (devicesByKey.size === 0) {
    return;
  }
  indexBy(entries, entryKey).forEach((rivals, key) => {
    const matches = devicesByKey.get(key);
    if (!matches || (mustBeAlone && rivals.length + matches.length > 2)) {
      return;
    }
    rivals.forEach((entry, at) => {
      const device = matches[at];
      if (device && !device.partner && !entry.partner) {
        entry.partner = device;
        device.partner = entry;
      }
    });
  });
};

const isFree = one => !one.partner;

/**
 * `saved` holds the devices in the form of entries, each with `isShared` if it
 * was in the book when this phone last read or wrote it. Gives a Map from entry
 * to its element of `saved`.
 */
export const pairEntries = (entries, saved) => {
  const everyone = [entries, saved].map(side => side.map(candidateOf));
  let free = everyone;
  for (const pass of PASSES) {
    if (free.every(side => side.length > 0)) {
      runPass(pass, ...(pass.mustBeAlone ? everyone : free));
      free = free.map(side => side.filter(isFree));
    }
  }
  const pairs = new Map();
  everyone[0].forEach(
    ({entry, partner}) => partner && pairs.set(entry, partner.entry),
  );
  return pairs;
};
