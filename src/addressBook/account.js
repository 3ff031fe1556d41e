// One phone's dealings with its address-book account: the token, what the phone
// last knew of the book, and the checks that come before an upload.
import {ignore} from '../core/waiting.js';
import {parseEmail} from './accountRules.js';
import {AddressBookError} from './AddressBookError.js';
import {contentsOf, isEmptyBook, withoutLateFields} from './entries.js';
import {
  NEVER_SEEN,
  readLastSeen,
  seenAsUploaded,
  writeLastSeen,
} from './lastSeen.js';

const SETTINGS_KEY = 'addressBook';
const SETTINGS_VERSION = 1;
const SIGNED_OUT = {accountUid: null, lastUploadAt: null, entryCount: null};
const FIRST_SETTINGS = {server: '', email: '', ...SIGNED_OUT};

const textOf = ({entries, groups}) => JSON.stringify([entries, groups]);

const readSettings = async storage => {
  try {
    const {version, ...settings} = JSON.parse(
      await storage.getItem(SETTINGS_KEY),
    );
    return version === SETTINGS_VERSION ? settings : FIRST_SETTINGS;
  } catch {
    return FIRST_SETTINGS;
  }
};

/**
 * `client` is the real one or the stand-in, and `tokens` the password store's
 * `forScreens`. `onChange` hears each new `summary()`.
 */
export const openAccount = async ({
  client,
  tokens,
  storage,
  profile,
  onChange,
}) => {
  let settings = await readSettings(storage);

  const summary = () => {
    const {synced, ...shown} = settings;
    return shown;
  };

  // Losing this write costs a sign-in, or a question before the next upload.
  const change = async changes => {
    settings = {...settings, ...changes};
    onChange(summary());
    const text = JSON.stringify({version: SETTINGS_VERSION, ...settings});
    await storage.setItem(SETTINGS_KEY, text).catch(ignore);
  };

  // Counts sign-ins and sign-outs, so that a late reply leaves a newer one alone.
  let visit = 0;

  const leave = async token => {
    visit++;
    const forgotten = tokens.forgetToken(profile, settings.server, token);
    await Promise.allSettled([forgotten, change(SIGNED_OUT)]);
  };

  const callWithToken = async (method, ...args) => {
    const {server} = settings;
    const startedIn = visit;
    const token = await tokens.readToken(profile, server);
    try {
      if (token === null) {
        throw new AddressBookError('signedOut');
      }
      const reply = await client[method](server, token, ...args);
      if (visit === startedIn) {
        return reply;
      }
    } catch (error) {
      if (visit === startedIn) {
        if (error.code === 'signedOut') {
          await leave(token);
        }
        throw error;
      }
    }
    throw new AddressBookError('superseded');
  };

  const enterBy = method => async (server, login) => {
    const {token, uid} = await client[method](server, login);
    await tokens.saveToken(profile, server, token);
    visit++;
    await change({
      ...SIGNED_OUT,
      server,
      email: parseEmail(login.email),
      accountUid: uid,
    });
  };

  const download = async () => {
    const book = await callWithToken('download');
    await change({
      lastUploadAt: book.uploadedAt,
      entryCount: book.entries.length,
    });
    return book;
  };

  const lastSeen = async () => {
    const {accountUid, synced} = settings;
    // The first release kept only this much, among the settings.
    const inSettings =
      synced?.uid === accountUid
        ? {...NEVER_SEEN, etag: synced.etag, ids: synced.sharedIds}
        : NEVER_SEEN;
    return (await readLastSeen(storage, accountUid)) ?? inSettings;
  };

  // Losing this write costs questions at the next upload or merge, and no data.
  const markSeen = seen =>
    writeLastSeen(storage, settings.accountUid, seen).catch(ignore);

  const concernAbout = async (contents, book) => {
    if (isEmptyBook(book)) {
      return null;
    }
    if (contents.entries.length === 0 && book.entries.length > 0) {
      return 'emptyList';
    }
    // An upload that timed out may still have landed; then nothing would be lost.
    const isKnown =
      book.etag === (await lastSeen()).etag ||
      textOf(book) === textOf(contents);
    return isKnown ? null : 'bookChanged';
  };

  const put = (contents, etag) =>
    callWithToken('upload', contents, etag).catch(async error => {
      const plainer = withoutLateFields(contents);
      if (error.code !== 'badEntry' || textOf(plainer) === textOf(contents)) {
        throw error;
      }
      return {...(await put(plainer, etag)), isServerOld: true};
    });

  const upload = async (readList, agreedBook) => {
    const book = agreedBook ?? (await download());
    const list = await readList();
    const contents = contentsOf(list);
    const concern = !agreedBook && (await concernAbout(contents, book));
    if (concern) {
      return {concern, book};
    }
    try {
      const {uploadedAt, etag, isServerOld} = await put(contents, book.etag);
      await markSeen(seenAsUploaded(list, etag));
      await change({
        lastUploadAt: uploadedAt,
        entryCount: contents.entries.length,
      });
      return {concern: null, isServerOld};
    } catch (error) {
      if (error.code !== 'bookChanged') {
        throw error;
      }
      return {concern: 'bookChanged', book: await download()};
    }
  };

  return {
    /** `{server, email, accountUid, lastUploadAt, entryCount}` */
    summary,

    signUp: enterBy('signUp'),
    signIn: enterBy('signIn'),

    /** Works without the server, whose copy of the token then expires by itself. */
    signOut: async () => {
      const {server} = settings;
      const token = await tokens.readToken(profile, server).catch(() => null);
      await leave();
      if (token) {
        client.signOut(server, token).catch(ignore);
      }
    },

    deleteAccount: async password => {
      await callWithToken('deleteAccount', password);
      await leave();
      await change({email: ''});
      await markSeen(NEVER_SEEN);
    },

    download,

    /**
     * Uploads the list that `readList()` gives. If entries in the book could be
     * lost, it sends nothing and gives `{concern: 'emptyList' | 'bookChanged',
     * book}`; to overwrite exactly that book, call again with it as `agreedBook`.
     * `isServerOld` says that fields had to be left out.
     */
    upload,

    lastSeen,
    markSeen,
  };
};
