// The only code that reads a stored password. The engine gets `read`; the
// screens get `forScreens`, which can save and drop passwords but never see one.
//
// A `profile` names one install of the app, or one browser profile. Entries
// are `password.<profile>.<id>`, `pairing.<profile>.<id>` and `token.<profile>`,
// and `<profile>.<id>` is a device's `passwordRef`.
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {RecorderError} from '../core/RecorderError.js';
import {createHandover} from './handover.js';
import {hasPaths, refusePasswordInPath} from './pathPassword.js';
import {targetOf} from './target.js';
import {createVault} from './vault.js';

const REF_BYTES = 12;

const entryName = (kind, key) => `${kind}.${key}`;

/** `loadSealedBox()` gives `sealedBox.js`, which a host may load late. */
export const createPasswordStore = (keystore, loadSealedBox) => {
  const vault = createVault(keystore);
  // A link pairs during the first login, before that password has a reference.
  const pairingsAwaitingRef = new Map();

  const readBound = async (kind, device) =>
    device.passwordRef
      ? vault.read(entryName(kind, device.passwordRef), targetOf(device))
      : null;

  const read = async device => {
    const password = await readBound('password', device);
    if (password === null) {
      throw new RecorderError('passwordNeeded', 'No password is saved.');
    }
    return password;
  };

  const savePairing = async (device, pairing) => {
    const target = targetOf(device);
    pairingsAwaitingRef.set(target, pairing);
    if (device.passwordRef) {
      const name = entryName('pairing', device.passwordRef);
      await vault.write(name, target, pairing);
    }
  };

  // Always under a new reference: iOS overwrites by deleting and then adding.
  const save = async (profile, device, password) => {
    if (!profile) {
      throw new RecorderError('badInput', 'A password needs a profile.');
    }
    refusePasswordInPath(device, password);
    const ref = `${profile}.${bytesToHex(randomBytes(REF_BYTES))}`;
    const target = targetOf(device);
    await vault.write(entryName('password', ref), target, password);
    // A pairing outlives the password, since it is what brings the link a new one.
    const pairing =
      device.connectionMethod === 'p2p' &&
      (pairingsAwaitingRef.get(target) ?? (await readBound('pairing', device)));
    if (pairing) {
      await vault.write(entryName('pairing', ref), target, pairing);
      pairingsAwaitingRef.delete(target);
    }
    return ref;
  };

  const checkPaths = async (saved, edited) => {
    if (hasPaths(edited)) {
      refusePasswordInPath(edited, await readBound('password', saved));
    }
  };

  const sweep = (profile, refsInUse) => {
    const inUse = new Set([
      entryName('token', profile),
      ...refsInUse.flatMap(ref => [
        entryName('password', ref),
        entryName('pairing', ref),
      ]),
    ]);
    // On a phone, another profile's entries are what an uninstall left behind.
    const isOurs = name => !keystore.shared || name.split('.')[1] === profile;
    return vault.removeWhere(name => isOurs(name) && !inUse.has(name));
  };

  return {
    /** The password typed for exactly this target; else rejects `passwordNeeded`. */
    read,
    /** `{pairId, key}` as it was saved (plain JSON), or null. */
    readPairing: device => readBound('pairing', device),
    savePairing,
    forScreens: {
      /** Binds `password` to the device's target, and gives its `passwordRef`. */
      save,
      /** Saves the password of `from` for `to` as well. Ask the user first. */
      copy: async (profile, from, to) => save(profile, to, await read(from)),
      /** Rejects if a stream path of `edited` holds the password of `saved`. */
      checkPaths,
      /** Removes the profile's entries that no device uses. */
      sweep,
      saveToken: (profile, server, token) =>
        vault.write(entryName('token', profile), server, token),
      /** The token if `server` issued it, else null. Rejects while locked. */
      readToken: (profile, server) =>
        vault.read(entryName('token', profile), server),
      /** After a 401, pass the token that was sent: a newer one is then kept. */
      forgetToken: (profile, server, token) =>
        vault.remove(entryName('token', profile), server, token ?? undefined),
      ...createHandover({
        keystore,
        read: device => readBound('password', device),
        save,
        loadSealedBox,
      }),
    },
  };
};
