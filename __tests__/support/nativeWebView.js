// Plays the part of react-native-webview's native view and module in Jest tests.
// The library's JavaScript is the real thing.
/* eslint-env jest */
import {Component} from 'react';
import {NativeModules, Platform} from 'react-native';

export const webViewNative = {
  postMessage: jest.fn(),
  shouldStartLoadWithLockIdentifier: jest.fn(),
};
const callableModules = {};
const views = new Set();

class NativeView extends Component {
  componentDidMount() {
    views.add(this);
  }

  componentWillUnmount() {
    views.delete(this);
  }

  render() {
    return null;
  }
}

/** For `jest.mock('react-native-webview', ...)`. */
export const loadLibrary = () => {
  NativeModules.RNCWebViewModule = webViewNative;
  jest.doMock('react-native/Libraries/Core/registerCallableModule', () => ({
    default: (name, methods) => (callableModules[name] = methods),
  }));
  jest.doMock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
    __esModule: true,
    default: NativeView,
    Commands: webViewNative,
  }));
  return jest.requireActual('react-native-webview/src');
};

/** The props of each native view, as the library hands them over. */
export const nativeWebViews = () => [...views].map(({props}) => props);

/** iOS raises an event on the view, and Android calls a module by the view's name. */
export const sendFromPage = data => {
  for (const {onMessage, messagingModuleName} of nativeWebViews()) {
    if (Platform.OS === 'ios') {
      onMessage({nativeEvent: {data}});
    } else {
      callableModules.RNCWebViewMessagingModule.onMessage({
        nativeEvent: {data},
        messagingModuleName,
      });
    }
  }
};
