// The phone's socket code, with the means to play its native side.
export {phoneSockets} from '../../../src/platform/engine/sockets.js';
export {emit, NativeModules} from '../scriptedPhone/reactNative.js';
