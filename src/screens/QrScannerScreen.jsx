// Reads a recorder's QR code into the Device Form.
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {GUTTER} from '../../assets/styles/themes';
import {Notice} from '../components/Notice';
import {readQrPayload} from '../devices/qrPayload';
import {openCameraSettings, QrCamera} from '../platform/widgets/QrCamera';
import {useForeground} from '../hooks/useForeground';

// The message stays for this long after a wrong code was last in view.
const WRONG_CODE_MS = 2500;

const CameraProblem = ({problem, onRetry}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const opensSettings = problem === 'denied' && openCameraSettings;
  return (
    <Notice
      icon="camera-off-outline"
      title={t(`devices.scan.${problem}.title`)}
      hint={t(`devices.scan.${problem}.hint`)}
      actionLabel={
        opensSettings ? t('devices.scan.openSettings') : t('common.retry')
      }
      onAction={opensSettings || onRetry}
      style={{backgroundColor: colors.background}}
    />
  );
};

const Viewfinder = ({isWrongCode}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const side = Math.min(width * 0.7, height * 0.5, 320);
  const borderColor = isWrongCode ? colors.error : colors.onVideo;
  return (
    <SafeAreaView edges={['bottom']} style={styles.viewfinder}>
      <View style={[styles.frame, {width: side, height: side, borderColor}]} />
      <Text
        variant="bodyLarge"
        style={[
          styles.message,
          {backgroundColor: colors.overVideo, color: colors.onVideo},
        ]}>
        {isWrongCode ? t('devices.scan.wrongCode') : t('devices.scan.hint')}
      </Text>
    </SafeAreaView>
  );
};

export const QrScannerScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const inFront = useForeground();
  const [problem, setProblem] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [isWrongCode, setIsWrongCode] = useState(false);
  const wrongCodeTimer = useRef(null);
  const isDone = useRef(false);

  useEffect(() => () => clearTimeout(wrongCodeTimer.current), []);
  useEffect(() => {
    if (isWrongCode) {
      AccessibilityInfo.announceForAccessibility(t('devices.scan.wrongCode'));
    }
  }, [isWrongCode, t]);

  const onCodes = texts => {
    // Frames keep coming while the screen slides away.
    if (isDone.current || texts.length === 0) {
      return;
    }
    const scanned = texts.map(readQrPayload).find(Boolean);
    if (scanned) {
      isDone.current = true;
      navigation.popTo('DeviceForm', {scanned}, {merge: true});
      return;
    }
    setIsWrongCode(true);
    clearTimeout(wrongCodeTimer.current);
    wrongCodeTimer.current = setTimeout(setIsWrongCode, WRONG_CODE_MS, false);
  };

  const retry = () => {
    setProblem(null);
    setAttempt(attempt + 1);
  };

  return (
    <View style={styles.screen}>
      <QrCamera
        key={attempt}
        active={isFocused && inFront}
        onCodes={onCodes}
        onProblem={setProblem}
      />
      {problem ? (
        <CameraProblem problem={problem} onRetry={retry} />
      ) : (
        <Viewfinder isWrongCode={isWrongCode} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
  },
  frame: {borderWidth: 3, borderRadius: 20},
  message: {
    textAlign: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: 20,
    overflow: 'hidden',
  },
});
