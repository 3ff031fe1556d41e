// What sheets and dialogs share: the backdrop, the back button, rotation, room
// for the keyboard, and deafness to the second tap of a double tap.
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {Portal} from 'react-native-paper';

const ANIMATION_MS = 200;
const DISMISSAL_MS = ANIMATION_MS + 150;
const DOUBLE_TAP_MS = 400;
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

/** True for as long as a double tap lasts after each change of `isShown`. */
const useHasJustChanged = isShown => {
  const [last, setLast] = useState({isShown: false, isRecent: false});
  if (last.isShown !== isShown) {
    setLast({isShown, isRecent: true});
  }
  useEffect(() => {
    const timer =
      last.isRecent &&
      setTimeout(setLast, DOUBLE_TAP_MS, {...last, isRecent: false});
    return () => clearTimeout(timer);
  }, [last]);
  return last.isRecent;
};

const TapShield = () => (
  <View
    collapsable={false}
    style={StyleSheet.absoluteFill}
    onStartShouldSetResponder={() => true}
  />
);

export const ModalFrame = ({visible, onClose, style, children, ...motion}) => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const isShown = useTurnToShow(visible);
  const hasJustChanged = useHasJustChanged(isShown);

  return (
    <>
      <Modal
        isVisible={isShown}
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
        {(hasJustChanged || !isShown) && <TapShield />}
      </Modal>
      {hasJustChanged && (
        <Portal>
          <TapShield />
        </Portal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0},
  area: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
});
