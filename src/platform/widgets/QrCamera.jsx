// The back camera, reading QR codes.
import {useEffect, useState} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';

export const openCameraSettings = () => Linking.openSettings();

/**
 * `onCodes(texts)` fires for every frame that holds a code. `onProblem` gets
 * 'denied', 'noCamera', or null once the permission has been given in Settings.
 */
export const QrCamera = ({active, onCodes, onProblem}) => {
  const {hasPermission, requestPermission} = useCameraPermission();
  const [hasAsked, setHasAsked] = useState(hasPermission);
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => onCodes(codes.map(code => code.value ?? '')),
  });

  useEffect(() => {
    if (!hasAsked) {
      const asked = () => setHasAsked(true);
      requestPermission().then(asked, asked);
    }
  }, [hasAsked, requestPermission]);

  useEffect(() => {
    if (hasPermission) {
      onProblem(device ? null : 'noCamera');
    } else if (hasAsked) {
      onProblem('denied');
    }
  }, [hasPermission, hasAsked, device, onProblem]);

  return hasPermission && device ? (
    <Camera
      device={device}
      isActive={active}
      codeScanner={codeScanner}
      style={StyleSheet.absoluteFill}
      onError={() => onProblem('noCamera')}
    />
  ) : null;
};
