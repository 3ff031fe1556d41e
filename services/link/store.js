// A site link's folder. It is as sensitive as the recorders' passwords.
import {randomHex} from '../../src/p2p/handshake.js';
import {openDataFolder} from '../dataFolder.js';

/**
 * @typedef {object} EnrolledLogin
 * @property {string} userId
 * @property {string} secret See `loginSecret`.
 * @property {string} pairingSeed Every pairing key derives from it, so a new one revokes all.
 * @property {string} [firstPasswordTag] Of the enrolled password, once a phone has brought another.
 *
 * @typedef {object} EnrolledRecorder `{serial, type, model, host, port, tls, streamPort, mediaPort?}`, and:
 * @property {string} [peerKey] Its TLS key at enrolment.
 * @property {string} [hardwareAddress] Where it is on the link's own network.
 * @property {boolean} [allowBasic]
 * @property {string} enrolmentId What guesses are counted under.
 * @property {EnrolledLogin[]} logins
 */

export const loginOf = (recorder, userId) =>
  recorder?.logins.find(login => login.userId === userId);

export const openLinkStore = dataDir => {
  const {json} = openDataFolder(dataDir);
  const recorders = json('recorders', []);
  const identity = json('identity');

  return {
    recorders,
    guesses: json('guesses'),
    /** Only `link run` writes the phones, and only `link forget` the forgotten. */
    phones: json('phones'),
    forgotten: json('forgotten', []),
    /** `{address, token, site}`, once `link setup` has joined a server. */
    membership: json('membership'),
    /** The server last used, for the code that `link add` prints. */
    rendezvous: json('rendezvous'),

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

    /** `changesTo(recorder)` gives the fields that change. */
    amend: (serial, changesTo) =>
      recorders.write(
        recorders
          .read()
          .map(one =>
            one.serial === serial ? {...one, ...changesTo(one)} : one,
          ),
      ),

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
