// Stands in for react-native-vision-camera 4's native modules and view, under the
// library's own JavaScript.
import {act, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

const lens = position => ({
  id: position,
  position,
  hardwareLevel: 'full',
  physicalDevices: ['wide-angle-camera'],
  formats: [],
});

/** `permission` is what the phone says, both before and after it asks. */
export const camera = {permission: 'granted'};

export const loadCameraLibrary = () => {
  Object.assign(NativeModules, {
    CameraView: {
      getCameraPermissionStatus: () => camera.permission,
      requestCameraPermission: async () => camera.permission,
    },
    CameraDevices: {
      getConstants: () => ({
        availableCameraDevices: ['front', 'back'].map(lens),
      }),
      addListener: () => {},
      removeListeners: () => {},
    },
  });
  return require('react-native-vision-camera/src');
};

/** One frame with this code in it. Only a running back camera that looks for QR sees it. */
export const showCode = value =>
  act(async () => {
    const {isActive, cameraId, codeScannerOptions, onCodeScanned} =
      screen.UNSAFE_getByType('CameraView').props;
    if (
      isActive &&
      cameraId === 'back' &&
      codeScannerOptions.codeTypes.includes('qr')
    ) {
      const frame = {width: 1920, height: 1080};
      onCodeScanned({nativeEvent: {codes: [{type: 'qr', value}], frame}});
    }
  });
