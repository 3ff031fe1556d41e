// The book as this phone last uploaded it or took it in, against which a merge
// tells who changed what. It is read at each use, since browser tabs share it.
import {inParts, partKeys} from '../devices/listFormat.js';
import {entriesOf, inDisplayOrder} from './entries.js';

/**
 * @typedef {object} LastSeen
 * @property {string | null} etag
 * @property {string[]} groups
 * @property {(string | null)[]} ids The device that stood for each entry.
 * @property {object[]} [entries] The first release kept none.
 */

const KEY = 'addressBook.seen';
const VERSION = 1;

/** @type {LastSeen} */
export const NEVER_SEEN = {etag: null, groups: [], ids: []};

/** @returns {LastSeen} */
export const seenAsUploaded = (list, etag) => ({
  etag,
  groups: list.groups.map(({name}) => name),
  ids: inDisplayOrder(list, ({id}) => id),
  entries: entriesOf(list),
});

/** Null if there is none for this account; a merge then asks about every difference. */
export const readLastSeen = async (storage, accountUid) => {
  try {
    const values = await storage.getMany([KEY, ...partKeys(KEY)]);
    const {version, uid, ...header} = JSON.parse(values[KEY]);
    const entries = partKeys(KEY).flatMap(key => JSON.parse(values[key]));
    return version === VERSION && uid === accountUid
      ? {...header, entries}
      : null;
  } catch {
    return null;
  }
};

export const writeLastSeen = (storage, uid, {entries = [], ...header}) =>
  storage.setMany({
    [KEY]: JSON.stringify({version: VERSION, uid, ...header}),
    ...inParts(KEY, entries),
  });
