// One phone's dealings with its address-book account: the token, what the phone
// last knew of the book, and the checks that come before an upload.
import {ignore} from '../core/waiting.js';
import {parseEmail} from './accountRules.js';
import {AddressBookError} from './AddressBookError.js';
import {contentsOf, isEmptyBook} from './entries.js';

const SETTINGS_KEY = 'addressBook';
const SETTINGS_VERSION = 1;
const NEVER_SYNCED = {uid: null, etag: null, sharedIds: []};
const SIGNED_OUT = {accountUid: null, lastUploadAt: null, entryCount: null};
const FIRST_SETTINGS = {
  server: '',
  email: '',
  ...SIGNED_OUT,
  synced: NEVER_SYNCED,
};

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
      synced: settings.synced.uid === uid ? settings.synced : NEVER_SYNCED,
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

  const markSynced = (etag, sharedIds) =>
    change({synced: {uid: settings.accountUid, etag, sharedIds}});

  const concernAbout = (contents, book) => {
    if (isEmptyBook(book)) {
      return null;
    }
    if (contents.entries.length === 0 && book.entries.length > 0) {
      return 'emptyList';
    }
    // An upload that timed out may still have landed; then nothing would be lost.
    const isKnown =
      book.etag === settings.synced.etag || textOf(book) === textOf(contents);
    return isKnown ? null : 'bookChanged';
  };

  const upload = async (list, agreedBook) => {
    const contents = contentsOf(list);
    const book = agreedBook ?? (await download());
    const concern = !agreedBook && concernAbout(contents, book);
    if (concern) {
      return {concern, book};
    }
    try {
      const {uploadedAt, etag} = await callWithToken(
        'upload',
        contents,
        book.etag,
      );
      await change({
        lastUploadAt: uploadedAt,
        entryCount: contents.entries.length,
      });
      await markSynced(
        etag,
        list.devices.map(device => device.id),
      );
      return null;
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
      await change({email: '', synced: NEVER_SYNCED});
    },

    download,

    /**
     * Gives null once uploaded. If entries in the book could be lost, it sends
     * nothing and gives `{concern: 'emptyList' | 'bookChanged', book}`. To
     * overwrite exactly that book, call again with it as `agreedBook`.
     */
    upload,

    sharedIds: () => settings.synced.sharedIds,

    /** Skipped entries are only in the book, so the next upload still has to ask. */
    markApplied: (book, plan) =>
      markSynced(plan.skipped.length > 0 ? null : book.etag, plan.sharedIds),
  };
};
