// The Address Book tab, against the stand-in.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AddressBookError} from '../../../src/addressBook/AddressBookError';
import {addressBookClient as client} from '../../../src/addressBook/client';
import {deleteDevice, updateDevice} from '../../../src/devices/listEdits';
import {AddressBookScreen} from '../../../src/screens/AddressBookScreen';
import {openAddressBook, signIn} from '../../../src/store/addressBookSlice';
import {editList, saveDevice} from '../../../src/store/devicesSlice';
import {storage} from '../../../src/platform/storage';
import {ipEntry} from '../../support/bookEntries';
import {LOGIN, SERVER, startAfresh} from '../../support/bookPhone';
import {passwordStore} from '../../support/listEngine';
import {renderScreen, setOffline} from '../../support/renderScreen';
import {SHOP} from '../../support/sampleDevices';
import {startApp} from '../../support/savedPhone';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);

let world;
let app;

beforeEach(async () => {
  setOffline(false);
  world = await startAfresh(client);
  app = await startApp();
});

const button = name => screen.getAllByLabelText(name).at(-1);
const press = async name => {
  await waitFor(() => expect(button(name)).toBeEnabled());
  fireEvent.press(button(name));
};
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const sees = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const listNames = () => app.state().list.devices.map(({name}) => name);

const openForm = async ({
  server = SERVER,
  email = LOGIN.email,
  password = LOGIN.password,
} = {}) => {
  renderScreen(AddressBookScreen, app);
  await screen.findByLabelText('Server');
  type('Server', server);
  type('E-mail', email);
  type('Account password', password);
};

const openSignedIn = async () => {
  await app.dispatch(openAddressBook());
  await app.dispatch(signIn(SERVER, LOGIN));
  renderScreen(AddressBookScreen, app);
  await sees(/^Devices: /);
};

test('the form names each bad field, and sends nothing', async () => {
  await openForm({
    server: 'http://book.example',
    email: 'owner',
    password: 'short',
  });
  await press('Sign in');
  await sees('Enter an address that starts with https://');
  await sees('Enter an e-mail address');
  await sees('Use 8 to 256 characters');
  expect(client.signIn).not.toHaveBeenCalled();
});

test("a refusal shows on the form, in the server's words if the app has none", async () => {
  await openForm({password: 'not the password'});
  await press('Sign in');
  await sees('Wrong e-mail or password');
  client.signIn.mockRejectedValueOnce(
    new AddressBookError('refused', 'Call the office'),
  );
  await press('Sign in');
  await sees('Call the office');
  client.signIn.mockRejectedValueOnce(
    new AddressBookError('tooManyTries', 'Wait', {secondsLeft: 830}),
  );
  await press('Sign in');
  await sees('Too many tries. Try again in 14 min.');
  await press('Create an account');
  expect(screen.queryAllByRole('alert').length).toBe(0);
  await press('I already have an account');
  type('Account password', LOGIN.password);
  await press('Sign in');
  await sees('Nothing uploaded yet');
});

test('sign up, upload, sign out', async () => {
  await app.add('Shop', 'secret');
  await openForm({server: ' Book.Example ', email: 'New@example.com'});
  await press('Create an account');
  await press('Sign up');
  await sees('new@example.com');
  expect(client.signUp.mock.calls[0][0]).toBe(SERVER);
  await press('Upload');
  await sees('Devices: 1 in the book, 1 on this phone');
  await sees(new RegExp(`, ${new Date().getFullYear()}, \\d`));
  await press('Sign out');
  expect(await screen.findByLabelText('Server')).toHaveDisplayValue(SERVER);
  expect(screen.getByLabelText('Account password')).toHaveDisplayValue('');
});

test('a download says what it will do and why it skips, and Cancel changes nothing', async () => {
  await app.add('Shop', 'secret');
  await openSignedIn();
  client.download.mockResolvedValue({
    entries: [
      ipEntry('Store', {type: 'hikvision', userId: 'guest'}),
      ipEntry('New'),
      ipEntry('Future', {type: 'hologram'}),
    ],
    uploadedAt: '2026-03-01T00:00:00Z',
    etag: '1',
  });
  await press('Download');
  await press('Merge');
  await sees('1 saved password is removed. You will be asked for it again.');
  for (const line of ['Add: 1', 'Update: 1', 'Remove: 0', 'Skip: 1']) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
  await sees('Skipped: this version of the app lacks their type');
  await sees('Future');
  await sees(
    'Shop · Name: Shop → Store · User ID: admin → guest · password removed',
  );
  await sees('New');
  await press('Cancel');
  expect(listNames()).toEqual(['Shop']);
});

test('"Merge, then upload" keeps the changes of both sides, and asks where they clash', async () => {
  const home = {host: 'home.example'};
  const [shop, old] = [
    await app.add('Shop', 'secret'),
    await app.add('Old', null, {port: 81}),
  ];
  const {id} = await app.add('Home', null, home);
  await openSignedIn();
  await press('Upload');
  await sees('Devices: 3 in the book, 3 on this phone');
  await world.uploadElsewhere([
    ipEntry('Shop', SHOP),
    ipEntry('Old', {...SHOP, port: 81}),
    ipEntry('House', {...SHOP, ...home}),
    ipEntry('New'),
  ]);
  await act(async () => {
    await app.dispatch(
      saveDevice({...shop, name: 'Store', port: 8080}, {copyFrom: shop}),
    );
    await app.dispatch(
      editList(list =>
        updateDevice(deleteDevice(list, old.id), id, {name: 'Flat'}),
      ),
    );
  });

  await press('Upload');
  await press('Merge, then upload');
  await sees('1 choice to make');
  await sees(/Name: “Flat” on this phone, “House” in the book/);
  await press('The book');
  await press('Merge');
  await waitFor(() => expect(client.upload).toHaveBeenCalledTimes(2));
  expect(await world.bookNames()).toEqual(['Store', 'House', 'New']);
  expect(await passwordStore.read(app.device('Store'))).toBe('secret');
});

test('Replace warns that passwords go, and shows a failed save', async () => {
  await app.add('Shop', 'secret');
  await world.uploadElsewhere([ipEntry('New')]);
  await openSignedIn();
  const replace = async () => {
    await press('Download');
    await press('Replace');
    await sees(/^1 saved password is removed/);
    await press('Replace');
  };
  const setMany = jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  await replace();
  await sees(/^Could not save/);
  setMany.mockRestore();
  expect(listNames()).toEqual(['Shop']);
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Replace').length).toBe(0),
  );
  await replace();
  await sees('List downloaded');
  expect(listNames()).toEqual(['New']);
});

test('a server out of reach leaves the list, and disables the buttons until Retry finds it', async () => {
  await app.add('Shop', 'secret');
  await openSignedIn();
  world.switches.failing = true;
  await press('Download');
  await press('Replace');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Could not reach server',
  );
  expect(listNames()).toEqual(['Shop']);
  ['Upload', 'Download', 'Delete account'].forEach(name =>
    expect(button(name)).toBeDisabled(),
  );
  world.switches.failing = false;
  await press('Retry');
  await waitFor(() => expect(button('Upload')).toBeEnabled());
});

test('an empty book replaces nothing', async () => {
  await app.add('Shop', 'secret');
  await openSignedIn();
  await press('Download');
  await press('Replace');
  await sees(/^The address book is empty/);
  expect(listNames()).toEqual(['Shop']);
});

test('with no network, the actions are disabled and nothing is sent', async () => {
  setOffline(true);
  await openForm();
  expect(button('Sign in')).toBeDisabled();
  screen.unmount();
  await app.dispatch(signIn(SERVER, LOGIN));
  renderScreen(AddressBookScreen, app);
  await sees('No network');
  ['Upload', 'Download', 'Sign out'].forEach(name =>
    expect(button(name)).toBeDisabled(),
  );
  expect(client.download).not.toHaveBeenCalled();
});

test('a 401 brings back the form', async () => {
  await openSignedIn();
  world.switches.unauthorized = true;
  await press('Upload');
  await sees('You were signed out. Sign in again.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(LOGIN.email);
});

test('an empty list goes over a full book only after a question', async () => {
  await world.uploadElsewhere([ipEntry('X'), ipEntry('Y')]);
  await openSignedIn();
  await press('Upload');
  await sees(/erases all 2 in the address book/);
  expect(await world.bookNames()).toEqual(['X', 'Y']);
  await press('Erase');
  await sees('List uploaded');
  expect(await world.bookNames()).toEqual([]);
});

test('deleting the account needs its password', async () => {
  await openSignedIn();
  await press('Delete account');
  await sees('Delete the account?');
  type('Account password', 'not the password');
  await press('Delete');
  await sees('Wrong password');
  type('Account password', LOGIN.password);
  const send = client.deleteAccount.getMockImplementation();
  const slow = new Promise(resolve =>
    client.deleteAccount.mockImplementationOnce((...args) =>
      new Promise(resolve).then(() => send(...args)),
    ),
  );
  await press('Delete');
  expect(button('Cancel')).toBeDisabled();
  (await slow)();
  await sees('Account deleted');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
  await expect(client.signIn(SERVER, LOGIN)).rejects.toMatchObject({
    code: 'wrongLogin',
  });
});

test('a list that did not load cannot be uploaded', async () => {
  await storage.setItem('list', '{damaged');
  renderScreen(AddressBookScreen, await startApp());
  await sees('The list did not open');
  expect(screen.queryByLabelText('Upload')).toBeNull();
});
