// The whole app on the real engine, with marker passwords that must turn up
// nowhere but in the keychain and on the way to the recorder.
import {execFile, fork, spawn} from 'node:child_process';
import {once} from 'node:events';
import {devNull} from 'node:os';
import {cleanup, render, screen, waitFor} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {App} from '../../../App.jsx';
import {addressBookClient} from '../../../src/addressBook/client';
import {loginSecret} from '../../../src/p2p/handshake';
import {storage} from '../../../src/platform/storage';
import {FAMILIES} from '../../../src/families';
import {hashPassword} from '../../../src/families/xiongmai/login';
import {engine} from '../../../src/platform/engine';
import {LOGIN, SERVER, startAfresh} from '../../support/bookPhone';
import {keychain} from '../../support/keychain';
import {nativeVideos} from '../../support/nativeVideo';
import {
  emitFromNative,
  phoneDisk,
  tcpSockets,
} from '../../support/phoneModules';
import {keychainSettled, startApp} from '../../support/savedPhone';
import {until} from '../../support/until';
import {press, saveForm, see, type} from '../../support/userSteps';
import {note, seen} from './witness';

const RIGHT = 'Mk7 right@/+qZ';
const WRONG = 'Mk7 wrong@/+qZ';
const BIN = 'bin/dvr-viewer.js';

jest.mock(
  'react-native-modal',
  () =>
    ({isVisible, children}) =>
      isVisible ? children : null,
);
// An iPhone falls back to its native players at once, and waits for no silent page.
jest.mock('react-native-webview', () => {
  const {useEffect} = require('react');
  const nativeEvent = {data: '{"type": "noWebCodecs"}'};
  const WebView = ({onMessage}) => {
    useEffect(() => {
      const timer = setTimeout(onMessage, 0, {nativeEvent});
      return () => clearTimeout(timer);
    }, [onMessage]);
    return null;
  };
  return {WebView};
});
jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  const witness = store => next => action => {
    const result = next(action);
    require('./witness').note('Redux', [action, store.getState()]);
    return result;
  };
  return {
    ...toolkit,
    configureStore: options =>
      toolkit.configureStore({
        ...options,
        middleware: defaults => options.middleware(defaults).concat(witness),
      }),
  };
});
jest.mock('@react-navigation/native', () => {
  const navigation = jest.requireActual('@react-navigation/native');
  return {
    ...navigation,
    NavigationContainer: props => (
      <navigation.NavigationContainer
        {...props}
        onStateChange={state => require('./witness').note('navigation', state)}
      />
    ),
  };
});
// Every failure as it is made, whether or not it reaches a screen.
jest.mock('../../../src/core/RecorderError.js', () => {
  const errors = jest.requireActual('../../../src/core/RecorderError.js');
  const construct = (target, args, newTarget) => {
    require('./witness').note('error', args);
    return Reflect.construct(target, args, newTarget);
  };
  return {
    ...errors,
    RecorderError: new Proxy(errors.RecorderError, {construct}),
  };
});

// Whatever the phone sends to a rendezvous or gets from it, as the server reads it.
jest.mock('socket.io-client', () => ({
  io: (...args) => {
    const noteIt = (...message) =>
      require('./witness').note('rendezvous', message);
    noteIt(...args);
    const {io} = jest.requireActual('socket.io-client');
    return io(...args)
      .onAny(noteIt)
      .onAnyOutgoing(noteIt);
  },
}));
jest.mock('react-native-webrtc', () =>
  jest.requireActual('react-native-webrtc/src'),
);

/** Base64 depends on where in a longer text the password starts. */
const base64Forms = password =>
  [0, 1, 2].map(shift =>
    Buffer.from(' '.repeat(shift) + password)
      .toString('base64')
      .slice(4, -4),
  );

const formsOf = password => [
  password,
  encodeURI(password),
  encodeURIComponent(password),
  new URLSearchParams({password}).toString().split('=')[1],
  hashPassword(password),
  ...base64Forms(password),
];
const holdsMarker = (text, secrets = []) =>
  [...[RIGHT, WRONG].flatMap(formsOf), ...secrets].some(form =>
    text.includes(form),
  );

const watch = (object, methods, where) =>
  methods.forEach(method => {
    const real = object[method];
    object[method] = (...args) => {
      note(where, args);
      return where === 'log' ? undefined : real(...args);
    };
  });

let stopRecorder;

beforeAll(() => {
  watch(console, ['debug', 'log', 'info', 'warn', 'error'], 'log');
  watch(storage, ['setItem', 'setMany'], 'storage');
  const {createClient} = engine;
  engine.createClient = device => {
    const client = createClient(device);
    client.subscribe(event => note('client event', event));
    return client;
  };
});
afterEach(async () => {
  stopRecorder?.();
  cleanup();
  await until(() => tcpSockets.openCount() === 0);
  await keychainSettled();
});

const startRecorder = async family => {
  const tls = FAMILIES[family].defaultTls;
  const simulator = spawn(
    process.execPath,
    [
      BIN,
      'simulate',
      '--type',
      family,
      '--port',
      '0',
      ...(tls ? ['--tls'] : []),
    ],
    {
      env: {DVR_PASSWORD: RIGHT},
    },
  );
  stopRecorder = () => simulator.kill();
  const [line] = await once(simulator.stdout, 'data');
  const [, port, streamPort] = /:(\d+)(?:, stream port (\d+))?/
    .exec(line)
    .map(Number);
  return {
    type: family,
    host: '127.0.0.1',
    port,
    ...(streamPort && {streamPort}),
    ...(tls && {tls}),
    ...(family === 'rtsp' && {
      channelCount: 16,
      mainPath: '/channel{channel}/sub?key={password}',
      trust: {allowBasic: true},
    }),
  };
};

/** A recorder behind a site link and a rendezvous. */
const startSite = async () => {
  const site = fork(require.resolve('../phone/outsideSite.js'), [RIGHT], {
    execArgv: [],
  });
  stopRecorder = () => site.connected && site.disconnect();
  const [{linked}] = await once(site, 'message');
  return linked;
};

const probe = (connection, password) => {
  const {type: family, host, port, tls, mainPath} = connection;
  const {serialNumber, serverKey} = connection;
  const args = [
    ...['--type', family, '--user', 'admin', '--host', host, '--port', port],
    ...(tls ? ['--tls'] : []),
    ...(mainPath ? ['--main-path', mainPath, '--allow-basic'] : []),
    ...(serialNumber ? ['--serial', serialNumber, '--no-lan'] : []),
    ...(serverKey ? ['--server-key', serverKey] : []),
  ];
  return new Promise(resolve =>
    execFile(
      process.execPath,
      [BIN, 'probe', ...args],
      // No folder can be made there, so no certificate is pinned.
      {env: {DVR_PASSWORD: password, XDG_CONFIG_HOME: devNull}},
      (error, stdout, stderr) => {
        note('command output', stdout + stderr);
        resolve(JSON.parse(stdout).error);
      },
    ),
  );
};

const noteScreen = () =>
  note('screen', JSON.stringify(screen.toJSON(), ['children']));

test('the search finds a password in each of its forms', () => {
  for (const leak of [
    btoa(`admin:${RIGHT}`),
    btoa(`root:${RIGHT}`),
    `?p=${encodeURIComponent(WRONG)}&`,
    hashPassword(RIGHT),
  ]) {
    expect(holdsMarker(leak)).toBe(true);
  }
});

/**
 * Uploads, is refused, corrects the password, watches a 16-split, and loses the
 * recorder. Gives the kinds of keychain entry that were read for the split.
 */
const goThroughApp = async (connection, channelCount) => {
  seen.length = 0;
  await startAfresh(addressBookClient);
  watch(addressBookClient, ['signIn', 'upload', 'download'], 'address book');
  await (await startApp()).add('Shop', WRONG, connection);
  const probes = Promise.all([
    probe(connection, RIGHT),
    probe(connection, WRONG),
  ]);
  render(<App />);

  await press('Address Book');
  await type('Server', SERVER);
  await type('E-mail', LOGIN.email);
  await type('Account password', LOGIN.password);
  await press('Sign in');
  await see('Nothing uploaded yet');
  await press('Upload');
  await see(/^Devices: 1 in the book/);

  await press('Devices', /^Shop,/, 'Live');
  await see(/^Wrong user ID or password/);
  noteScreen();
  await press('Edit');
  await type('Password', RIGHT);
  await press('Test');
  await see('Connected');
  phoneDisk.shared.length = 0;
  await press('Share report');
  await waitFor(() => expect(phoneDisk.shared).toHaveLength(1));
  const report = String(await phoneDisk.shared[0].read());
  expect(report).toMatch(/key frame/);
  note('report', report);
  await press('Done');
  keychain.calls.length = 0;
  await saveForm();
  await waitFor(() => expect(nativeVideos().length).toBeGreaterThan(0));
  await press('16-split');
  await waitFor(() => expect(nativeVideos().length).toBe(channelCount));
  note('player', nativeVideos());
  // Before it, Save may have read the old password to check the stream paths.
  const savedAt = keychain.calls.findIndex(([call]) => call === 'set');
  const reads = keychain.calls
    .slice(savedAt)
    .filter(([call]) => call === 'get');

  expect(await probes).toEqual([undefined, 'authFailed']);
  stopRecorder();
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/Offline/).length).toBeGreaterThan(0),
  );
  noteScreen();

  return reads.map(([, service]) => service.split('.')[1]);
};

const PLACES = [
  'Redux',
  'navigation',
  'error',
  'storage',
  'client event',
  'address book',
  'command output',
  'screen',
  'player',
  'report',
];

const expectNoLeak = (places, secrets) => {
  expect(holdsMarker(JSON.stringify([...keychain.entries]))).toBe(true);
  expect(seen.filter(([, text]) => holdsMarker(text, secrets))).toEqual([]);
  expect(seen.map(([where]) => where)).toEqual(expect.arrayContaining(places));
};

// Drivers are the same on both phones, so each platform takes half of the cases.
const families = Object.keys(FAMILIES).filter(
  (family, index) => index % 2 === Number(Platform.OS === 'ios'),
);

test.each(families)(
  '%s: no password leaks, and a 16-split reads one',
  async family => {
    expect(await goThroughApp(await startRecorder(family), 16)).toEqual([
      'password',
    ]);
    expectNoLeak(PLACES);
  },
);

if (Platform.OS === 'ios') {
  test('peer-to-peer: no password, hash of one or pairing key leaks, even to the rendezvous', async () => {
    const webRtc = require('../../support/nativeWebRtc').createNativeWebRtc(
      emitFromNative,
    );
    NativeModules.WebRTCModule = webRtc.nativeModule;
    const connection = await startSite();
    expect(await goThroughApp(connection, 2)).toEqual(['password', 'pairing']);
    cleanup();
    await until(() => webRtc.openCount() === 0);

    const [, pairing] = [...keychain.entries].find(([service]) =>
      service.includes('.pairing.'),
    );
    const {key, passwordTag} = JSON.parse(pairing.password).secret;
    const {serialNumber: serial, userId} = connection;
    const hashes = [RIGHT, WRONG].map(password =>
      loginSecret({serial, userId, password}),
    );
    expectNoLeak([...PLACES, 'rendezvous'], [key, passwordTag, ...hashes]);
    expect(seen).toContainEqual([
      'rendezvous',
      expect.stringContaining(serial),
    ]);
  });
}
