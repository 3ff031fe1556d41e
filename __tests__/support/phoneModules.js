// The native side of the phone's sockets, player and files in Jest tests, installed by
// jest.setup.js. The libraries' JavaScript is the real thing.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createNativeFiles} from './nativeFiles';
import {createNativeTcpSockets} from './nativeTcpSockets';

let isRunning = true;

/** An event that came after Jest had taken a file's modules away would end the whole run. */
export const emitFromNative = (name, event) =>
  isRunning && DeviceEventEmitter.emit(name, event);

export const tcpSockets = createNativeTcpSockets(Platform.OS, emitFromNative);

afterAll(() => {
  isRunning = false;
  tcpSockets.closeAll();
});

export const base64Codec = {
  base64FromArrayBuffer: jest.fn(buffer =>
    Buffer.from(buffer).toString('base64'),
  ),
  base64ToArrayBuffer: jest.fn(
    text => new Uint8Array(Buffer.from(text, 'base64')).buffer,
  ),
};

export const videoManager = {
  getCurrentPosition: jest.fn(async () => 0),
  setPlayerPauseStateCmd: jest.fn(),
};

const files = createNativeFiles(Platform.OS);
export const phoneDisk = files.disk;

Object.assign(NativeModules, {
  ...files.nativeModules,
  TcpSockets: tcpSockets.nativeModule,
  QuickBase64: base64Codec,
  VideoManager: videoManager,
});
