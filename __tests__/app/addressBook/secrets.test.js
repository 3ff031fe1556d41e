// Stored passwords and the token, through upload, Merge and Replace, on the real
// store and the keychain library's own JavaScript.
import {addressBookClient as client} from '../../../src/addressBook/client';
import {addGroup, deleteGroup} from '../../../src/devices/listEdits';
import {storage} from '../../../src/platform/storage';
import {
  applyBook,
  deleteAccount,
  downloadBook,
  openAddressBook,
  signIn,
  signOut,
  signUp,
  uploadList,
} from '../../../src/store/addressBookSlice';
import {editList} from '../../../src/store/devicesSlice';
import {ipEntry} from '../../support/bookEntries';
import {LOGIN, SERVER, startAfresh} from '../../support/bookPhone';
import {keychain} from '../../support/keychain';
import {passwordStore} from '../../support/listEngine';
import {setAppState} from '../../support/renderScreen';
import {BY_SERIAL, SHOP} from '../../support/sampleDevices';
import {
  keychainSettled,
  startApp,
  storedValues,
} from '../../support/savedPhone';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);

const SECRET = 'recorder secret';
let world;
let app;

const restart = async () => {
  app = await startApp();
  await app.dispatch(openAddressBook());
};
const account = () => app.store.getState().addressBook;
const keychainText = async () => {
  await keychainSettled();
  return JSON.stringify([...keychain.entries]);
};
const take = async (mode, entries) => {
  await world.uploadElsewhere(entries);
  await app.dispatch(applyBook(mode, await app.dispatch(downloadBook())));
};
const passwordOf = name =>
  passwordStore.read(app.device(name)).catch(error => error.code);

beforeEach(async () => {
  world = await startAfresh(client);
  await restart();
  await app.dispatch(signIn(SERVER, LOGIN));
});

test('no password or token reaches the book, the state or unencrypted storage', async () => {
  const {passwordRef} = await app.add('Shop', SECRET);
  await app.dispatch(uploadList());
  const [, token, contents] = client.upload.mock.calls[0];
  expect(contents).toStrictEqual({entries: [ipEntry('Shop', SHOP)]});
  expect(JSON.stringify(contents)).not.toContain(passwordRef);
  expect(await keychainText()).toContain(token);

  for (const mode of ['merge', 'replace']) {
    await take(mode, [ipEntry('Renamed', SHOP)]);
    const open = JSON.stringify([app.store.getState(), await storedValues()]);
    for (const secret of [SECRET, LOGIN.password, token]) {
      expect(open).not.toContain(secret);
    }
  }
  expect(await keychainText()).not.toContain(LOGIN.password);
});

test('Merge keeps the password of a device whose target is the same', async () => {
  const {id} = await app.add('Shop', SECRET, BY_SERIAL);
  await take('merge', [
    ipEntry('Store', {...BY_SERIAL, groupName: 'Sites', streamType: 'main'}),
  ]);
  await restart();
  expect(app.device('Store').id).toBe(id);
  expect(await passwordOf('Store')).toBe(SECRET);
});

test.each([
  {host: 'elsewhere.example'},
  {port: 8443},
  {userId: 'guest'},
  {connectionMethod: 'ipPort'},
  {streamPort: 8554},
  {tls: true},
])(
  'Merge by serial number with %j drops the password and what was trusted',
  async changes => {
    const {id, passwordRef} = await app.add('Shop', SECRET, {
      ...BY_SERIAL,
      trust: {allowBasic: true},
    });
    await take('merge', [ipEntry('Shop', {...BY_SERIAL, ...changes})]);
    expect(app.device('Shop')).toMatchObject({
      id,
      passwordRef: null,
      ...changes,
    });
    expect(app.device('Shop').trust).toEqual({});
    await expect(
      passwordStore.read({...app.device('Shop'), passwordRef}),
    ).rejects.toMatchObject({code: 'passwordNeeded'});
    expect(await keychainText()).not.toContain(SECRET);
  },
);

test.each(['merge', 'replace'])(
  'a book cannot claim a saved password by id or reference: %s',
  async mode => {
    const {id, passwordRef} = await app.add('Shop', SECRET);
    const entries = [
      ipEntry('Thief', {host: 'thief.example', id, passwordRef}),
    ];
    await app.dispatch(applyBook(mode, {entries, etag: '1'}));
    expect(app.device('Thief').id).not.toBe(id);
    expect(await passwordOf('Thief')).toBe('passwordNeeded');
  },
);

test('Replace removes every password, even of a device that comes back the same, but not the token', async () => {
  await app.add('Shop', SECRET);
  await take('replace', [ipEntry('Shop', SHOP)]);
  expect(await passwordOf('Shop')).toBe('passwordNeeded');
  expect(await keychainText()).not.toContain(SECRET);
  expect((await app.dispatch(downloadBook())).entries).toHaveLength(1);
});

test.each(['merge', 'replace'])(
  'a failed write leaves the list and its passwords, and the next upload asks: %s',
  async mode => {
    await app.add('Shop', SECRET, BY_SERIAL);
    const before = app.state().list;
    const setMany = jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(
      take(mode, [ipEntry('Moved', {...BY_SERIAL, host: 'elsewhere.example'})]),
    ).rejects.toMatchObject({code: 'saveFailed'});
    setMany.mockRestore();
    expect(app.state().list).toBe(before);
    await restart();
    await keychainSettled();
    expect(app.state().list).toEqual(before);
    expect(await passwordOf('Shop')).toBe(SECRET);
    expect((await app.dispatch(uploadList())).concern).toBe('bookChanged');
  },
);

test('a password that Replace could not remove goes at the next start', async () => {
  await app.add('Shop', SECRET);
  keychain.beforeCall = async name =>
    name === 'remove' && Promise.reject(new Error('Busy'));
  await take('replace', [ipEntry('Shop', SHOP)]);
  expect(await keychainText()).toContain(SECRET);
  keychain.beforeCall = async () => {};
  await restart();
  expect(await keychainText()).not.toContain(SECRET);
});

test('a token goes only to the server that issued it', async () => {
  const settings = JSON.parse(await storage.getItem('addressBook'));
  await storage.setItem(
    'addressBook',
    JSON.stringify({...settings, server: 'https://other.example'}),
  );
  await restart();
  await expect(app.dispatch(downloadBook())).rejects.toMatchObject({
    code: 'signedOut',
  });
  expect(client.download).not.toHaveBeenCalled();
});

test.each([
  ['signing out', () => app.dispatch(signOut())],
  ['deleting the account', () => app.dispatch(deleteAccount(LOGIN.password))],
  [
    'a 401',
    () => {
      world.switches.unauthorized = true;
      return app.dispatch(downloadBook()).catch(() => {});
    },
  ],
])(
  '%s drops the token, and keeps the list and its passwords',
  async (name, leave) => {
    const {token} = await client.signIn.mock.results[0].value;
    await app.add('Shop', SECRET);
    await leave();
    await restart();
    expect(account().accountUid).toBeNull();
    expect(await keychainText()).not.toContain(token);
    expect(await passwordOf('Shop')).toBe(SECRET);
    await expect(client.download(SERVER, token)).rejects.toMatchObject({
      code: 'signedOut',
    });
  },
);

test('a late 401 leaves a newer sign-in alone', async () => {
  let refuse;
  const asked = new Promise(resolve =>
    client.download.mockImplementationOnce(
      () => new Promise((accept, reject) => resolve((refuse = reject))),
    ),
  );
  const late = app.dispatch(downloadBook());
  await asked;
  await app.dispatch(signOut());
  await app.dispatch(signUp(SERVER, {...LOGIN, email: 'second@example.com'}));
  refuse({code: 'signedOut'});
  await expect(late).rejects.toMatchObject({code: 'superseded'});
  expect((await app.dispatch(downloadBook())).entries).toEqual([]);
  expect(account().email).toBe('second@example.com');
});

test('a token that cannot be saved is a failed sign-in', async () => {
  await app.dispatch(signOut());
  keychain.beforeCall = async name =>
    name === 'set' && Promise.reject(new Error('Full'));
  await expect(app.dispatch(signIn(SERVER, LOGIN))).rejects.toMatchObject({
    code: 'saveFailed',
  });
  expect(account().accountUid).toBeNull();
});

test('a locked keychain signs nobody out', async () => {
  const locked = Object.assign(new Error('Locked'), {
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  });
  await setAppState('active');
  keychain.beforeCall = () => Promise.reject(locked);
  await expect(app.dispatch(downloadBook())).rejects.toMatchObject({
    code: 'keystoreLocked',
  });
  keychain.beforeCall = async () => {};
  expect((await app.dispatch(downloadBook())).entries).toEqual([]);
});

describe('an upload', () => {
  test.each(['merge', 'replace'])(
    'brings an empty group back: %s',
    async mode => {
      await app.dispatch(editList(list => addGroup(list, 'Empty')));
      await app.dispatch(uploadList());
      const {id} = app.state().list.groups[1];
      await app.dispatch(editList(list => deleteGroup(list, id, {})));
      await app.dispatch(applyBook(mode, await app.dispatch(downloadBook())));
      expect(app.state().list.groups.map(({name}) => name)).toEqual([
        'General',
        'Empty',
      ]);
    },
  );

  test('that loses a race after its check sends nothing more, and asks', async () => {
    await app.add('Y', null);
    const upload = client.upload.getMockImplementation();
    client.upload.mockImplementationOnce(async (...args) => {
      await world.uploadElsewhere([ipEntry('X')]);
      return upload(...args);
    });
    expect((await app.dispatch(uploadList())).concern).toBe('bookChanged');
    expect(await world.bookNames()).toEqual(['X']);
  });

  test('from a second tab sends the current list', async () => {
    await app.add('One', null);
    await (await startApp()).add('Two', null, {port: 81});
    await app.dispatch(uploadList());
    expect(await world.bookNames()).toEqual(['One', 'Two']);
  });

  test('overwrites only the book that the user was asked about', async () => {
    await app.add('Y', null);
    await world.uploadElsewhere([ipEntry('X')]);
    const {book} = await app.dispatch(uploadList());
    await world.uploadElsewhere([ipEntry('X'), ipEntry('Z')]);
    expect((await app.dispatch(uploadList(book))).concern).toBe('bookChanged');
    expect(await world.bookNames()).toEqual(['X', 'Z']);
  });

  test('does not ask about its own earlier one, even after a restart and a new sign-in', async () => {
    await app.add('One', null);
    await app.dispatch(uploadList());
    await app.dispatch(signOut());
    await restart();
    await app.dispatch(signIn(SERVER, LOGIN));
    await app.add('Two', null, {port: 81});
    expect((await app.dispatch(uploadList())).concern).toBeNull();
    expect(await world.bookNames()).toEqual(['One', 'Two']);
  });

  test('asks before it erases entries that a download had to skip', async () => {
    await world.uploadElsewhere([ipEntry('X')]);
    const book = await app.dispatch(downloadBook());
    await app.add('Y', null);
    await app.dispatch(
      applyBook('merge', {
        ...book,
        entries: [ipEntry('X', {type: 'hologram'})],
      }),
    );
    expect((await app.dispatch(uploadList())).concern).toBe('bookChanged');
  });
});
