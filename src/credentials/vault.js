// Secrets in a keystore, each stored beside the one target it may be given to.
//
// A keystore is `{get(name) -> string | null, set(name, value), remove(name),
// list() -> names, confirmOwner(words), shared}`. It rejects with the code
// `keystoreLocked` while it is locked, and is `shared` when several browser
// profiles use it at once.
import pLimit from 'p-limit';
import {RecorderError} from '../core/RecorderError.js';

const ENTRY_VERSION = 1;
const READ_ATTEMPTS = 2;

export const createVault = keystore => {
  // One call at a time: on Android a delete can overtake an earlier save.
  const inTurn = pLimit(1);
  // Clean-up holds one place in that queue, so a read waits for one call at most.
  const inBackground = pLimit(1);

  const read = async (name, target) => {
    // Android now and then fails to decrypt a good entry.
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
      try {
        const entry = JSON.parse(await keystore.get(name));
        return entry?.version === ENTRY_VERSION && entry.target === target
          ? entry.secret
          : null;
      } catch (error) {
        if (error.code === 'keystoreLocked') {
          throw error;
        }
      }
    }
    return null;
  };

  const write = async (name, target, secret) => {
    try {
      // The wrapper also lets Android, which refuses '', hold an empty password.
      await keystore.set(
        name,
        JSON.stringify({version: ENTRY_VERSION, target, secret}),
      );
    } catch {
      // The keystore's own message is dropped, as it could quote the value.
      throw new RecorderError('saveFailed', 'The secure store did not save.');
    }
  };

  return {
    /** The secret, or null if it is missing, unreadable or for another target. */
    read: (name, target) => inTurn(read, name, target),
    write: (name, target, secret) => inTurn(write, name, target, secret),
    /** Removes the entry; with `secret`, only while it still holds that one. */
    remove: (name, target, secret) =>
      inTurn(async () => {
        if (secret === undefined || (await read(name, target)) === secret) {
          await keystore.remove(name);
        }
      }),
    /** Entries written after this call are safe from it. */
    removeWhere: async isOrphan => {
      const names = await inTurn(() => keystore.list());
      // One that will not go is found again by the next sweep.
      await Promise.allSettled(
        names
          .filter(isOrphan)
          .map(name => inBackground(inTurn, () => keystore.remove(name))),
      );
    },
  };
};
