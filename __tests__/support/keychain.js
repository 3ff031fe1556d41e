// The phone's keychain in Jest tests, installed by jest.setup.js.
import {NativeModules, Platform} from 'react-native';
import {createNativeKeychain} from './nativeKeychain';

export const keychain = createNativeKeychain(Platform.OS);
NativeModules.RNKeychainManager = keychain.nativeModule;
