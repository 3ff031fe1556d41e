// What sheets and dialogs share: the backdrop, the back button, rotation and
// room for the keyboard.
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';

const ANIMATION_MS = 200;
const DISMISSAL_MS = ANIMATION_MS + 150;
let lastDismissalEndsAt = 0;

// iOS drops a modal that is presented while another is still leaving, as when
// a choice on a sheet opens a dialog.
const useTurnToShow = visible => {
  const [hasTurn, setHasTurn] = useState(false);

  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') {
      return undefined;
    }
    const waitMs = Math.min(lastDismissalEndsAt - Date.now(), DISMISSAL_MS);
    const timer = waitMs > 0 && setTimeout(setHasTurn, waitMs, true);
    setHasTurn(!timer);
    return () => {
      clearTimeout(timer);
      setHasTurn(false);
      lastDismissalEndsAt = Date.now() + DISMISSAL_MS;
    };
  }, [visible]);

  return visible && (hasTurn || Platform.OS !== 'ios');
};

export const ModalFrame = ({visible, onClose, style, children, ...motion}) => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();

  return (
    <Modal
      isVisible={useTurnToShow(visible)}
      onBackButtonPress={onClose}
      backdropOpacity={0.4}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
      {...motion}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.area, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0},
  area: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
});
