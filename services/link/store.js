// A site link's folder. It is as sensitive as the recorders' passwords.
// `link add` and `link remove` write the recorders; `link run` writes the rest.
import {readFileSync, unwatchFile, watchFile} from 'node:fs';
import {join} from 'node:path';
import {RecorderError} from '../../src/core/RecorderError.js';
import {randomHex} from '../../src/p2p/handshake.js';
import {writePrivateFile} from '../privateFile.js';

const WATCH_INTERVAL_MS = 500;

const jsonFile = (path, whenMissing) => ({
  read: () => {
    try {
      return JSON.parse(readFileSync(path, 'utf8'));
    } catch (error) {
      if (error.code === 'ENOENT') {
        return whenMissing;
      }
      // A parser's message quotes the file.
      const cause = error.code ?? 'it is damaged';
      throw new RecorderError('badInput', `Cannot read ${path}: ${cause}`);
    }
  },
  write: value => writePrivateFile(path, JSON.stringify(value, null, 2)),
  /** Gives the way to stop. */
  watch: onChange => {
    watchFile(path, {interval: WATCH_INTERVAL_MS}, onChange);
    return () => unwatchFile(path, onChange);
  },
});

/**
 * A recorder is `{serial, type, model, host, port, tls, peerKey, streamPort,
 * mediaPort?, enrolmentId, logins: [{userId, secret, pairingSeed}]}`.
 */
export const openLinkStore = dataDir => {
  const file = (name, whenMissing) =>
    jsonFile(join(dataDir, `${name}.json`), whenMissing);
  const recorders = file('recorders', []);
  const identity = file('identity', null);

  return {
    recorders,
    guesses: file('guesses', {}),
    /** Where `link run` last registered, for the code that `link add` prints. */
    rendezvous: file('rendezvous', null),

    secretKey: () => {
      if (!identity.read()) {
        identity.write({secretKey: randomHex()});
      }
      return identity.read().secretKey;
    },

    /** Other users' logins stay. This one's pairing keys are revoked. */
    enrol: (recorder, login) => {
      const all = recorders.read();
      const isSame = ({serial}) => serial === recorder.serial;
      const logins = (all.find(isSame)?.logins ?? [])
        .filter(({userId}) => userId !== login.userId)
        .concat({...login, pairingSeed: randomHex()});
      recorders.write([
        ...all.filter(other => !isSame(other)),
        {...recorder, enrolmentId: randomHex(8), logins},
      ]);
    },

    /** Whether it was enrolled. */
    remove: serial => {
      const all = recorders.read();
      const kept = all.filter(recorder => recorder.serial !== serial);
      if (kept.length < all.length) {
        recorders.write(kept);
      }
      return kept.length < all.length;
    },
  };
};
