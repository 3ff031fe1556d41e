// The address book in memory, with the client's calls, for tests of the screens.
// One contract test runs against both this and the real server.
import {v4 as uuid} from 'uuid';
import {checkNewLogin, parseEmail} from '../../src/addressBook/accountRules.js';
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {TIMEOUT_MS} from '../../src/addressBook/client.js';
import {checkUpload} from '../../src/addressBook/entries.js';

const copyOf = value => JSON.parse(JSON.stringify(value));

/** Set `switches.delayMs`, `switches.failing` or `switches.unauthorized` at any time. */
export const createStandIn = () => {
  const switches = {delayMs: 0, failing: false, unauthorized: false};
  const accounts = new Map();
  const emailsByToken = new Map();

  const call =
    work =>
    async (server, ...args) => {
      const {delayMs, failing} = switches;
      if (delayMs > 0) {
        await new Promise(resolve =>
          setTimeout(resolve, Math.min(delayMs, TIMEOUT_MS)),
        );
      }
      if (failing || delayMs >= TIMEOUT_MS) {
        throw new AddressBookError('unreachable');
      }
      return work(...args);
    };

  const signedInCall = work =>
    call((token, ...args) => {
      const account = accounts.get(emailsByToken.get(token));
      if (switches.unauthorized || !account) {
        throw new AddressBookError('signedOut');
      }
      return work({account, token}, ...args);
    });

  const admit = ({email, uid}) => {
    const token = uuid();
    emailsByToken.set(token, email);
    return {token, uid};
  };

  return {
    switches,

    signUp: call(login => {
      const email = checkNewLogin(login);
      if (accounts.has(email)) {
        throw new AddressBookError('emailTaken');
      }
      const book = {entries: [], uploadedAt: null, etag: uuid()};
      accounts.set(email, {email, uid: uuid(), password: login.password, book});
      return admit(accounts.get(email));
    }),

    signIn: call(({email, password}) => {
      const account = accounts.get(parseEmail(email));
      if (!account || account.password !== password) {
        throw new AddressBookError('wrongLogin');
      }
      return admit(account);
    }),

    signOut: signedInCall(({token}) => {
      emailsByToken.delete(token);
    }),

    deleteAccount: signedInCall(({account}, password) => {
      if (account.password !== password) {
        throw new AddressBookError('wrongPassword');
      }
      accounts.delete(account.email);
      [...emailsByToken]
        .filter(([, email]) => email === account.email)
        .forEach(([token]) => emailsByToken.delete(token));
    }),

    download: signedInCall(({account}) => copyOf(account.book)),

    upload: signedInCall(({account}, uploaded, etag) => {
      const contents = checkUpload(uploaded);
      if (etag !== account.book.etag) {
        throw new AddressBookError('bookChanged');
      }
      const stamp = {uploadedAt: new Date().toISOString(), etag: uuid()};
      account.book = {...contents, ...stamp};
      return stamp;
    }),
  };
};
