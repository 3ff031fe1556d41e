// The Devices tab, the form, the scanner and the prompts, in the whole app.
import {Picker} from '@react-native-picker/picker';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo, Linking, Platform} from 'react-native';
import {App} from '../../../App.jsx';
import {addGroup} from '../../../src/devices/listEdits';
import {storage} from '../../../src/platform/storage';
import {editList} from '../../../src/store/devicesSlice';
import {keychain} from '../../support/keychain';
import {passwordStore, recorders} from '../../support/listEngine';
import {camera, showCode} from '../../support/nativeCamera';
import {setAppState} from '../../support/renderScreen';
import {BY_SERIAL, SHOP} from '../../support/sampleDevices';
import {
  keychainSettled,
  startApp,
  storedValues,
  wipePhone,
} from '../../support/savedPhone';
import {
  gone,
  labelled,
  press,
  saveForm,
  see,
  type,
} from '../../support/userSteps';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));
// The animation is the library's business, and would only add waiting.
jest.mock(
  'react-native-modal',
  () =>
    ({isVisible, children}) =>
      isVisible ? children : null,
);
jest.mock('react-native-vision-camera', () =>
  require('../../support/nativeCamera').loadCameraLibrary(),
);

const {getMany, setMany} = storage;
const hold = async name => fireEvent(await labelled(name), 'longPress');
const valueOf = name => screen.getByLabelText(name).props.value;
const back = () =>
  act(async () =>
    fireEvent(
      screen.UNSAFE_getAllByType('RNSScreen').at(-1),
      'nativeDismissCancelled',
      {nativeEvent: {dismissCount: 1}},
    ),
  );
const saved = async name => (await startApp()).device(name);
const savedPassword = async name =>
  passwordStore.read(await saved(name)).catch(() => null);

const open = async (prepare = () => {}) => {
  await prepare(await startApp());
  render(<App />);
  await labelled('Add');
};
const openShop = async (action, password = 'right', changes = {}) => {
  await open(app => app.add('Shop', password, changes));
  await press(/^Shop,/, action);
};

beforeEach(async () => {
  Object.assign(storage, {getMany, setMany});
  await wipePhone();
  recorders.reset();
  camera.permission = 'granted';
});

describe('Devices', () => {
  test('groups are added, refused if taken, renamed and deleted without losing a device', async () => {
    await open(app => app.add('Shop', 'one'));
    await press('Add', 'Add group');
    await type('Group name', ' general ');
    await press('Save');
    await see('A group of that name already exists');
    await type('Group name', 'Hone');
    await press('Save');
    await hold('Hone, devices: 0');
    await press('Rename');
    await type('Group name', 'Home');
    await press('Save');
    await hold(/^Shop,/);
    await press('Move to group', 'Home');
    await hold('Home, devices: 1');
    await press('Delete', 'Move its devices to General');
    await gone('Home');
    await hold('General, devices: 1');
    await see(/cannot be renamed or deleted/);
    expect(await savedPassword('Shop')).toBe('one');
  });

  test('deleting a device asks, and takes its password; a failed delete is shown', async () => {
    await open(app => app.add('Shop', 'one'));
    storage.setMany = () => Promise.reject(new Error('full'));
    await hold(/^Shop,/);
    await press('Delete', 'Delete');
    await see(/^Could not save/);
    expect(keychain.entries.size).toBe(1);

    storage.setMany = setMany;
    await hold(/^Shop,/);
    await press('Delete', 'Delete');
    await see('No recorders yet');
    await keychainSettled();
    expect(keychain.entries.size).toBe(0);
  });

  test('a row tells its way in and what it lacks; the filter opens groups and stops dragging', async () => {
    await open(async app => {
      await app.dispatch(editList(list => addGroup(list, 'Home')));
      await app.add('Shop', 'one');
      await app.add('차고', null, {
        ...BY_SERIAL,
        groupId: app.state().list.groups[1].id,
      });
    });
    await labelled(
      '차고, Hikvision · Serial AB12345678, Not connected yet, Needs its password',
    );
    await press('Home, devices: 1');
    await gone('차고');
    await type('Filter by name', '착');
    await see('차고');
    expect(screen.queryByText('Shop')).toBeNull();
    expect(screen.queryByLabelText(/^Reorder/)).toBeNull();
    await type('Filter by name', 'x');
    await see('No device matches “x”');
    expect([
      keychain.calls.filter(([call]) => call === 'get'),
      recorders.logins,
    ]).toEqual([[], []]);
  });

  test('a screen reader can reorder', async () => {
    await open(async app => [
      await app.add('Shop', null),
      await app.add('Home', null),
    ]);
    fireEvent(await labelled('Reorder Home'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    await waitFor(() =>
      expect(screen.getAllByText(/^(Shop|Home)$/)[0]).toHaveTextContent('Home'),
    );
  });

  test('a list that cannot be read shows Retry, and no way to add', async () => {
    await (await startApp()).add('Shop', 'one');
    storage.getMany = () => Promise.reject(new Error('busy'));
    render(<App />);
    await see('The list did not open');
    expect(screen.queryByLabelText(/^Add( device)?$/)).toBeNull();
    storage.getMany = getMany;
    await press('Retry');
    await see('Shop');
  });
});

describe('Device Form', () => {
  test('a pasted URL fills the fields, Test reports, and Save keeps what it learned', async () => {
    await open();
    await press('Add device');
    await type('Host', ' http://shop.example:8080/doc/login.asp ');
    expect([valueOf('Host'), valueOf('Port')]).toEqual([
      'shop.example',
      '8080',
    ]);
    await type('Password', 'wrong');
    await press('Test');
    await see(/^Wrong user ID or password/);
    await press('Done');
    await type('Password', 'right');
    await press('Test');
    await see('By IP address');
    await see(/^Not encrypted/);
    await press('Done');
    await saveForm();
    expect(await saved('shop.example')).toMatchObject({
      port: 8080,
      channelCount: 4,
      supportsPtz: true,
    });
    expect(await savedPassword('shop.example')).toBe('right');
    await labelled(/^shop.example,.*, Reachable$/);
    expect(recorders.clients.map(client => client.calls.at(-1))).toEqual([
      ['close'],
      ['close'],
    ]);
  });

  test('a pasted RTSP address keeps its path, which may not hold the password', async () => {
    await open();
    await press('Add device');
    await type('Host', 'rtsp://viewer:right@cam.example/live?pwd=right');
    expect(valueOf('Main stream path')).toBe('/live?pwd={password}');
    await type('Main stream path', '/live?pwd=right');
    await press('Save');
    await see('Write {password} in place of the password');
    await type('Main stream path', '/live?pwd={password}');
    await saveForm();
    expect(await saved('cam.example')).toMatchObject({
      type: 'rtsp',
      port: 554,
      userId: 'viewer',
      mainPath: '/live?pwd={password}',
    });
    expect(await savedPassword('cam.example')).toBe('right');
  });

  test('a type without peer-to-peer forces IP and port', async () => {
    await openShop('Edit', 'right', BY_SERIAL);
    await see(/needs a computer at the site/);
    if (Platform.OS === 'ios') {
      await press('Type');
    }
    await waitFor(() =>
      fireEvent(
        screen.UNSAFE_getAllByType(Picker).at(-1),
        'valueChange',
        'onvif',
      ),
    );
    expect(screen.getByLabelText('Peer-to-peer')).toBeDisabled();
    expect(screen.getByLabelText('IP and port')).toBeChecked();
    expect(valueOf('Host')).toBe('');
  });

  test('an edit during a Test discards its result', async () => {
    let answer;
    recorders.beforeAnswer = () => new Promise(resolve => (answer = resolve));
    await openShop('Edit');
    await press('Test');
    await waitFor(() => expect(recorders.logins).toHaveLength(1));
    await type('Port', '81');
    await act(async () => answer());
    expect(screen.queryByText('Reached')).toBeNull();
    expect(recorders.clients[0].calls[0]).toEqual(['close']);
    expect(screen.getByLabelText('Test')).toBeEnabled();
  });

  test('a sticker fills the serial number and finds its recorder, and its safety code goes nowhere', async () => {
    const serialNumber = '1A23456PAZ00001';
    const dahua = {type: 'dahua', port: 81, tls: false};
    recorders.nearby = [
      {...dahua, host: '10.0.0.7', model: 'IPC', serialNumber: 'ANOTHER01'},
      {...dahua, host: '10.0.0.8', model: 'NVR', serialNumber},
    ];
    await open();
    await press('Add device', 'Scan QR');
    await see('Hold the code in the frame');
    await showCode(`{SN:${serialNumber},DT:NVR,SC:L2SAFETY,NC:015}`);
    await labelled('Dahua NVR');
    expect(valueOf('Serial number')).toBe(serialNumber);
    expect(screen.queryByLabelText('Dahua IPC')).toBeNull();
    await press('Dahua NVR');
    await saveForm();
    expect(await saved('Dahua NVR')).toMatchObject({
      type: 'dahua',
      connectionMethod: 'ipPort',
      host: '10.0.0.8',
      port: 81,
      serialNumber,
    });
    expect(
      JSON.stringify([await storedValues(), ...keychain.entries]),
    ).not.toContain('L2SAFETY');

    await press('Add', 'Add device', 'Find on this Wi-Fi');
    await see('10.0.0.7:81');
    await see('10.0.0.8:81 · Already saved');
  });

  test('a blank password is saved as empty only once a test has shown it to be right', async () => {
    recorders.password = '';
    await open();
    for (const [host, steps, password] of [
      ['a.example', [], null],
      ['b.example', ['Test', 'Connect', 'Done'], ''],
    ]) {
      await press('Add', 'Add device');
      await type('Host', host);
      await press(...steps);
      await saveForm();
      expect(await savedPassword(host)).toBe(password);
    }
  });

  test('Edit keeps an untouched password, shows only what is typed, and masks it on leaving the front', async () => {
    await openShop('Edit');
    await press('Show password');
    const props = () => screen.getByLabelText('Password').props;
    expect(props()).toMatchObject({
      value: '',
      secureTextEntry: false,
      autoCorrect: false,
      spellCheck: false,
      autoCapitalize: 'none',
    });
    await setAppState('inactive');
    expect(props().secureTextEntry).toBe(true);
    await setAppState('active');
    await type('Name', 'Store');
    await saveForm();
    expect(keychain.calls.filter(([call]) => call === 'get')).toEqual([]);
    expect(await savedPassword('Store')).toBe('right');
  });

  test('the saved password goes to an edited address only once confirmed for that address', async () => {
    await openShop('Edit');
    await type('Host', 'b.example');
    await press('Test');
    await see('b.example:80');
    await press('Cancel');
    expect(recorders.logins).toEqual([]);
    await press('Test', 'Use it', 'Done');
    expect(recorders.logins).toEqual(['admin:right@b.example:80']);

    await type('Host', 'c.example');
    await press('Save');
    await see('c.example:80');
    await press('Use it');
    await gone('Scan QR');
    await keychainSettled();
    expect([keychain.entries.size, await savedPassword('Shop')]).toEqual([
      1,
      'right',
    ]);
  });

  test('the saved password is refused in a stream path, and one that a path already held is taken out', async () => {
    recorders.password = 'r@ght';
    await openShop('Live', null, {type: 'rtsp', mainPath: '/r%40ght/main'});
    await type('Password', 'r@ght');
    await press('Connect');
    await waitFor(() => expect(recorders.logins.length).toBeGreaterThan(1));
    expect((await saved('Shop')).mainPath).toBe('/{password}/main');

    screen.unmount();
    await open();
    await press(/^Shop,/, 'Edit', 'Advanced');
    await type('Sub stream path', '/r%40ght/sub');
    await press('Save');
    await see('Write {password} in place of the password');
    expect(JSON.stringify(await storedValues())).not.toContain('ght');
  });

  test('a failed save keeps the form and says so, and leaving asks first', async () => {
    await openShop('Edit');
    await type('Password', 'new');
    keychain.beforeCall = call =>
      call === 'set' && Promise.reject(new Error('full'));
    await press('Save');
    await see(/^Could not save/);
    expect(valueOf('Password')).toBe('new');
    await back();
    await press('Discard');
    await gone('Scan QR');
    expect(await savedPassword('Shop')).toBe('right');
  });
});

describe('QR Scanner', () => {
  test('a wrong code is told once; a right one fills the form, and the saved password cannot follow', async () => {
    await openShop('Edit');
    await type('Password', 'half typ');
    await press('Scan QR');
    AccessibilityInfo.announceForAccessibility.mockClear();
    for (let frame = 0; frame < 5; frame++) {
      await showCode('https://shop.example');
    }
    await see('Not a recorder code');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);

    await showCode(
      JSON.stringify({
        ...SHOP,
        host: 'other.example',
        password: 'planted',
        name: 'Planted',
      }),
    );
    await labelled('Host');
    expect(['Name', 'Host', 'Password'].map(valueOf)).toEqual([
      'Shop',
      'other.example',
      '',
    ]);
    expect(recorders.logins).toEqual([]);
    await press('Test');
    await see('Enter the password');
    await press('Cancel');
    await saveForm();
    expect(recorders.logins).toEqual([]);
    expect(await saved('Shop')).toMatchObject({
      host: 'other.example',
      passwordRef: null,
    });
  });

  test('a code fills fields that were not on screen, which survive being hidden and can be edited', async () => {
    const code = {...BY_SERIAL, streamPort: 10554};
    await open();
    await press('Add device', 'Scan QR');
    await showCode(JSON.stringify(code));
    await press('IP and port', 'Advanced', 'Peer-to-peer', 'Advanced');
    expect(
      ['Serial number', 'Server address', 'Stream port'].map(valueOf),
    ).toEqual(['AB12345678', 'meet.example', '10554']);
    await type('User ID', 'viewer');
    await type('Password', 'right');
    await saveForm();
    expect(await saved('AB12345678')).toMatchObject({
      ...code,
      userId: 'viewer',
    });
    expect(await savedPassword('AB12345678')).toBe('right');
  });

  test('without permission it offers Settings, and scans once that is given', async () => {
    camera.permission = 'denied';
    await open();
    await press('Add device', 'Scan QR', 'Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await setAppState('background');
    camera.permission = 'granted';
    await setAppState('active');
    await see('Hold the code in the frame');
    await showCode(JSON.stringify(SHOP));
    expect(valueOf('Host')).toBe('shop.example');
  });
});

describe('connecting', () => {
  test('a missing password is asked for with the address, and saved only once accepted', async () => {
    await openShop('Live', null);
    await see('shop.example:80');
    await see('admin');
    await type('Password', 'wrong');
    await press('Connect');
    await screen.findAllByText(/^Wrong user ID or password/);
    expect(keychain.entries.size).toBe(0);
    expect(valueOf('Password')).toBe('');
    await type('Password', 'right');
    await press('Connect');
    await waitFor(() => expect(keychain.entries.size).toBe(1));
    await act(keychainSettled);
    expect(recorders.logins).toEqual([
      'admin:wrong@shop.example:80',
      'admin:right@shop.example:80',
    ]);
    expect(recorders.clients).toHaveLength(1);
    expect(await savedPassword('Shop')).toBe('right');
  });

  test('a refused password offers Edit, and the corrected one logs in at once', async () => {
    await openShop('Live', 'stale');
    await see(/^Wrong user ID or password/);
    await press('Edit');
    await type('Password', 'right');
    await saveForm();
    await waitFor(() =>
      expect(recorders.logins).toEqual([
        'admin:stale@shop.example:80',
        'admin:right@shop.example:80',
      ]),
    );
  });

  test('a refusal is remembered and shown, and the password goes again only when told to', async () => {
    await openShop('Live', 'stale');
    await see(/^Wrong user ID or password/);
    for (const action of ['Search', 'Live']) {
      await act(keychainSettled);
      screen.unmount();
      await open();
      await press(/^Shop,.*, Password refused$/, action);
      await see('The saved password was refused');
    }
    await press('Cancel', 'Retry');
    expect(recorders.logins).toHaveLength(1);
    recorders.password = 'stale';
    await press('Send the saved one again');
    await waitFor(() => expect(recorders.logins).toHaveLength(2));
    await act(keychainSettled);
    expect((await saved('Shop')).refusal).toBeUndefined();
  });

  test('after a refusal, a passing Test and Save start Live with the same password', async () => {
    await openShop('Live', 'stale');
    await see(/^Wrong user ID or password/);
    await press('Edit');
    await see('The recorder refused the saved password');
    recorders.password = 'stale';
    await press('Test', 'Done');
    await saveForm();
    await waitFor(() =>
      expect(recorders.clients.at(-1).streams.size).toBeGreaterThan(0),
    );
  });

  test('a password that Test found wrong is saved as refused', async () => {
    await openShop('Edit');
    await type('Password', 'wrong');
    await press('Test', 'Done');
    expect((await saved('Shop')).refusal).toBeUndefined();
    await saveForm();
    await see('Password refused');
  });

  test.each([
    ['Log in across the internet?', {code: 'consentNeeded', reason: 'replay'}],
    [
      'Send the password unprotected?',
      {code: 'consentNeeded', reason: 'basic'},
    ],
    [
      'The login has become weaker',
      {code: 'consentNeeded', reason: 'downgrade'},
    ],
    [
      'The certificate has changed',
      {code: 'identityChanged', reason: 'certificate'},
    ],
    [
      'A different recorder answered',
      {code: 'identityChanged', reason: 'serial'},
    ],
    [
      '192.0.2.7:80',
      {code: 'confirmNeeded', model: 'NVR', host: '192.0.2.7', port: 80},
    ],
  ])(
    '"%s" stops the login until answered, and the answer is kept',
    async (text, question) => {
      recorders.question = question;
      await openShop('Live');
      await see(text);
      expect(recorders.logins).toEqual([]);
      await press('Connect');
      await waitFor(() => expect(recorders.logins).toHaveLength(1));
      await act(keychainSettled);
      expect((await saved('Shop')).trust).toEqual({[question.code]: true});
    },
  );

  test('a serial number that is not found asks for its local address', async () => {
    recorders.question = {code: 'notFoundLocally'};
    await openShop('Live');
    await see('Not found on this network');
    const connect = jest.spyOn(recorders.clients.at(-1), 'connect');
    const field = screen.getByLabelText('Local address');
    fireEvent.changeText(field, 'no such@host');
    await press('Connect');
    await see('Enter an IP address or a host name');
    expect(connect).not.toHaveBeenCalled();

    recorders.question = {code: 'notFoundLocally', reason: 'typed'};
    fireEvent.changeText(field, '192.0.2.8');
    await press('Connect');
    await see(/^That address does not lead/);
    const again = screen.getByDisplayValue('192.0.2.8');

    recorders.question = null;
    fireEvent.changeText(again, ' １９２.0.2.7:8080');
    await press('Connect');
    await waitFor(() => expect(recorders.logins).toHaveLength(1));
    expect(connect).toHaveBeenCalledWith({
      localAddress: {host: '192.0.2.7', port: 8080},
    });
  });

  test('a lock-out shows the time left', async () => {
    recorders.question = {code: 'lockedOut', secondsLeft: 1741};
    await openShop('Live');
    await see(/Try again in 30 min/);
  });
});
