// Moves passwords to another phone. The screens lead it a device at a time, and
// carry only a public key and a sealed box; the passwords stay in here.
import {RecorderError} from '../core/RecorderError.js';
import {toBytes} from '../net/bytes.js';
import {readKeyCode, writeKeyCode, writePartCodes} from './handoverCodes.js';
import {maskedPaths} from './pathPassword.js';
import {sameTarget} from './target.js';

const startAgain = () =>
  new RecorderError('badInput', 'These codes belong to no handover here.', {
    reason: 'handover',
  });

/** `read(device)` gives its password or null; `loadSealedBox()` gives that module. */
export const createHandover = ({keystore, read, save, loadSealedBox}) => {
  // For each profile, one of `{outgoing}`, `{keyPair}` and `{received}`.
  const states = new Map();
  const stateOf = (profile, step) => {
    if (!states.get(profile)?.[step]) {
      throw startAgain();
    }
    return states.get(profile)[step];
  };

  const openBox = async (box, keyPair) => {
    const {open} = await loadSealedBox();
    try {
      return open(toBytes(box, 'base64'), keyPair).map(
        ([record, password]) => ({
          record: {...record},
          password: typeof password === 'string' ? password : null,
        }),
      );
    } catch {
      // The parser's own message is dropped, as it could quote a password.
      throw startAgain();
    }
  };

  return {
    /** Asks for the phone's own unlock, in the words `{title, cancel}`. */
    startSending: async (profile, keyCode, words) => {
      states.delete(profile);
      const receiverKey = readKeyCode(keyCode);
      if (!receiverKey) {
        throw startAgain();
      }
      await keystore.confirmOwner(words);
      states.set(profile, {outgoing: {receiverKey, items: []}});
    },

    /** Adds the password that is bound to this record's target, if there is one. */
    addToSend: async (profile, record, passwordRef) => {
      const {items} = stateOf(profile, 'outgoing');
      const password = await read({...record, passwordRef});
      items.push([record, password]);
      return password !== null;
    },

    /** Gives the codes to show. */
    finishSending: async profile => {
      const {receiverKey, items} = stateOf(profile, 'outgoing');
      states.delete(profile);
      return writePartCodes((await loadSealedBox()).seal(items, receiverKey));
    },

    /** Gives the code of a key that opens one box. */
    startReceiving: async profile => {
      const keyPair = (await loadSealedBox()).createKeyPair();
      states.set(profile, {keyPair});
      return writeKeyCode(keyPair.publicKey);
    },

    /** Gives the records that were sent, without their passwords. */
    openReceived: async (profile, box) => {
      const received = await openBox(box, stateOf(profile, 'keyPair'));
      states.set(profile, {received});
      return received.map(({record}) => record);
    },

    /**
     * Saves the password of record `index` for a device with its target, and gives
     * the `passwordRef`. Gives null for any other, or one whose own still reads.
     */
    saveReceived: async (profile, index, device) => {
      const {record, password} = stateOf(profile, 'received')[index];
      const isWanted =
        password !== null &&
        sameTarget(record, device) &&
        Object.keys(maskedPaths(device, password)).length === 0 &&
        (await read(device)) === null;
      return isWanted ? save(profile, device, password) : null;
    },

    endHandover: async profile => {
      states.delete(profile);
    },
  };
};
