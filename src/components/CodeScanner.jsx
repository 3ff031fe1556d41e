// The camera behind a frame, looking for one kind of QR code.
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
import {Notice} from './Notice';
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

const Viewfinder = ({isWrongCode, text}) => {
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
        {text}
      </Text>
    </SafeAreaView>
  );
};

/** `onRead` gets what `read(text)` makes of a code, at every frame, unless that is null. */
export const CodeScanner = ({hint, wrongCodeText, read, onRead}) => {
  const isFocused = useIsFocused();
  const inFront = useForeground();
  const [problem, setProblem] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [isWrongCode, setIsWrongCode] = useState(false);
  const wrongCodeTimer = useRef(null);

  useEffect(() => () => clearTimeout(wrongCodeTimer.current), []);
  useEffect(() => {
    if (isWrongCode) {
      AccessibilityInfo.announceForAccessibility(wrongCodeText);
    }
  }, [isWrongCode, wrongCodeText]);

  const onCodes = texts => {
    const found = texts.map(read).find(Boolean);
    if (found) {
      setIsWrongCode(false);
      onRead(found);
    } else if (texts.some(Boolean)) {
      setIsWrongCode(true);
      clearTimeout(wrongCodeTimer.current);
      wrongCodeTimer.current = setTimeout(setIsWrongCode, WRONG_CODE_MS, false);
    }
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
        <Viewfinder
          isWrongCode={isWrongCode}
          text={isWrongCode ? wrongCodeText : hint}
        />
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
