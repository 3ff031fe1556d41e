// The phones that have paired with a link. A pairing key is derived and not
// stored, so this is only a record of use, beside a list of those forgotten.
import {openNotes} from '../dataFolder.js';
import {digestOf} from '../digest.js';
import {loginOf} from './store.js';

// Each run of a command pairs anew.
const MAX_PHONES = 1000;
const SHORT_ID_LENGTH = 8;

const seedIdOf = ({pairingSeed}) => digestOf(pairingSeed).slice(0, 16);

export const createPhoneRecords = ({store, log}) => {
  const {entries, save} = openNotes(store.phones, log);
  return {
    isForgotten: pairId => store.forgotten.read().includes(pairId),
    lastPasswordTag: pairId => entries.get(pairId)?.passwordTag,
    noteUse: ({serial, login, pairId, passwordTag}) => {
      const lastUsedAt = new Date().toISOString();
      const {firstUsedAt = lastUsedAt} = entries.get(pairId) ?? {};
      entries.delete(pairId);
      entries.set(pairId, {
        serial,
        userId: login.userId,
        seedId: seedIdOf(login),
        passwordTag,
        firstUsedAt,
        lastUsedAt,
      });
      if (entries.size > MAX_PHONES) {
        const [longestUnused] = entries.keys();
        entries.delete(longestUnused);
      }
      save();
    },
  };
};

const pairedPhones = store => {
  const recorders = store.recorders.read();
  const forgotten = store.forgotten.read();
  const isStillPaired = ([pairId, {serial, userId, seedId}]) => {
    const login = loginOf(
      recorders.find(one => one.serial === serial),
      userId,
    );
    return login && seedIdOf(login) === seedId && !forgotten.includes(pairId);
  };
  return Object.entries(store.phones.read() ?? {}).filter(isStillPaired);
};

const shortIdOf = pairId => pairId.slice(0, SHORT_ID_LENGTH);

/** The last used comes first. */
export const listPhones = store =>
  pairedPhones(store)
    .map(([pairId, {serial, userId, firstUsedAt, lastUsedAt}]) => ({
      id: shortIdOf(pairId),
      serialNumber: serial,
      userId,
      firstUsedAt,
      lastUsedAt,
    }))
    .reverse();

/** Whether `id` was a paired phone's. */
export const forgetPhone = (store, id) => {
  const pairIds = pairedPhones(store)
    .map(([pairId]) => pairId)
    .filter(pairId => shortIdOf(pairId) === id);
  if (pairIds.length > 0) {
    store.forgotten.write([...store.forgotten.read(), ...pairIds]);
  }
  return pairIds.length > 0;
};
