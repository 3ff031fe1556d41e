// A centred card that asks one question, with two equal buttons.
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_RADIUS, GUTTER} from '../../assets/styles/themes';
import {PillButton} from '../components/PillButton';
import {ignore} from '../core/waiting';
import {ModalFrame} from './ModalFrame';

// On a phone held sideways, width makes up for the missing height.
const SHORT_SCREEN = 480;

/**
 * `children`, such as a field, go between the message and the buttons. Once
 * `busy`, the answer is on its way, so there is no cancelling it.
 */
export const ConfirmModal = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  busy = false,
  confirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const {height} = useWindowDimensions();

  return (
    <ModalFrame
      visible={visible}
      onClose={busy ? ignore : onCancel}
      animationIn="fadeIn"
      animationOut="fadeOut"
      style={styles.frame}>
      <View
        style={[
          styles.card,
          height < SHORT_SCREEN && styles.wide,
          {backgroundColor: colors.sheet, marginVertical: top + GUTTER},
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Text variant="titleMedium" role="heading">
            {title}
          </Text>
          {Boolean(message) && <Text variant="bodyLarge">{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <PillButton
            mode="outlined"
            label={cancelLabel ?? t('common.cancel')}
            disabled={busy}
            style={styles.button}
            onPress={onCancel}
          />
          <PillButton
            label={confirmLabel}
            danger={danger}
            busy={busy}
            disabled={confirmDisabled}
            style={styles.button}
            onPress={onConfirm}
          />
        </View>
      </View>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: {justifyContent: 'center', paddingHorizontal: GUTTER},
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: CARD_RADIUS,
  },
  wide: {maxWidth: 640},
  content: {padding: 20, paddingBottom: 4, gap: 12},
  buttons: {flexDirection: 'row', gap: 12, padding: GUTTER},
  button: {flex: 1, paddingHorizontal: 8},
});
