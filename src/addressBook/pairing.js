// Decides which entries stand for the same device. Entries carry no id, so this
// goes by what they hold, and many sites use one private address. Each pass pairs
// what is left, one to one, on weaker evidence than the last. Every pass is linear.
import {targetOf} from '../credentials/target.js';
import {parseSerial} from '../devices/address.js';
import {groupKey, nameKey} from '../devices/names.js';

/** The parts that keys are made of. One that is null pairs nothing. */
const candidateOf = entry => {
  const {type, connectionMethod, host, port, serialNumber, device} = entry;
  const byIp = connectionMethod === 'ipPort';
  const path = entry.mainPath ?? entry.subPath;
  const target = targetOf(entry);
  return {
    entry,
    partner: null,
    target,
    serial: serialNumber ? `${type} ${serialNumber}` : null,
    site: byIp ? `${type} ${host} ${path}` : null,
    address: byIp ? `${type} ${host} ${port} ${path}` : null,
    connection: `${target} ${serialNumber} ${path}`,
    group: groupKey(entry.groupName),
    name: nameKey(entry.name),
    serialAtAddress:
      byIp && (serialNumber ?? parseSerial(device?.trust?.serialNumber)),
  };
};

// A label may show only part of the serial number that a recorder reports.
const mayBeOneRecorder = ({serialAtAddress: one}, {serialAtAddress: other}) =>
  !one || !other || one.includes(other) || other.includes(one);

/** Pairs in order, where as many on each side share these parts. */
const by = (first, second, third) => ({
  keyOf: one => one[first] && `${one[first]}\n${one[second]}\n${one[third]}`,
});

/** Pairs only where nothing else, paired or not, shares these parts. */
const aloneBy = (...parts) => ({...by(...parts), mustBeAlone: true});

/** The same recorder under the same name. */
export const AS_IT_WAS = [
  by('connection', 'group', 'name'),
  by('serial', 'group', 'name'),
  by('address', 'group', 'name'),
];

/** An entry of one book, and what it has become in a later one. */
export const AS_EDITED = [
  by('connection', 'group', 'name'),
  aloneBy('connection'),
  ...AS_IT_WAS.slice(1),
  by('connection', 'name'),
  by('serial'),
  by('group', 'name'),
  by('site', 'name'),
  aloneBy('address'),
  by('address', 'group'),
  aloneBy('site'),
];

/** A device and an entry with no past in common: the same serial number or address. */
export const AS_STRANGERS = [
  ...AS_IT_WAS,
  by('serial', 'connection'),
  by('serial'),
  aloneBy('address', 'name'),
  aloneBy('address', 'group'),
  aloneBy('address'),
];

/** A device that is beyond doubt the one for which an entry's password was typed. */
export const AT_ONE_TARGET = [
  by('target', 'group', 'name'),
  aloneBy('target', 'name'),
  aloneBy('target', 'connection'),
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

const isFree = one => !one.partner;

const runPass = ({keyOf, mustBeAlone}, left, right) => {
  const rightByKey = indexBy(right, keyOf);
  indexBy(left, keyOf).forEach((rivals, key) => {
    const matches = rightByKey.get(key);
    if (
      matches?.length !== rivals.length ||
      (mustBeAlone && rivals.length > 1)
    ) {
      return;
    }
    rivals.forEach((one, at) => {
      const other = matches[at];
      if (isFree(one) && isFree(other) && mayBeOneRecorder(one, other)) {
        one.partner = other.entry;
        other.partner = one.entry;
      }
    });
  });
};

/**
 * Gives a Map from entries of `left` to entries of `right`, with the `known`
 * pairs in it. An entry may have the `device` that it stands for.
 */
export const pairUp = (passes, left, right, known = new Map()) => {
  if (known.size === Math.min(left.length, right.length)) {
    return known;
  }
  const everyone = [left, right].map(side => side.map(candidateOf));
  const partners = new Map(known);
  known.forEach((other, one) => partners.set(other, one));
  everyone.flat().forEach(one => {
    one.partner = partners.get(one.entry);
  });

  let free = everyone;
  for (const pass of passes) {
    free = free.map(side => side.filter(isFree));
    if (free.every(side => side.length > 0)) {
      runPass(pass, ...(pass.mustBeAlone ? everyone : free));
    }
  }
  return new Map(
    everyone[0].filter(one => one.partner).map(one => [one.entry, one.partner]),
  );
};
