// Stand-ins for the native modules. A test replaces one with its own jest.mock.
import {configure} from '@testing-library/react-native';
import './__tests__/support/keychain';
import './__tests__/support/phoneModules';

configure({asyncUtilTimeout: 20000});
// React takes a stack trace for every element, and Jest's are 100 frames deep.
Error.stackTraceLimit = 10;

// Paper's spinner is five animated views, and every connecting tile has one.
jest.mock('react-native-paper', () => ({
  ...jest.requireActual('react-native-paper'),
  ActivityIndicator: 'ActivityIndicator',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock'),
  getLocales: jest.fn(() => [{languageCode: 'en', languageTag: 'en-US'}]),
}));
jest.mock('react-native-edge-to-edge', () => ({SystemBars: 'SystemBars'}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
// Metro builds this file.
jest.mock('./dist/player/script.json', () => '', {virtual: true});
jest.mock('@sayem314/react-native-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-udp', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
