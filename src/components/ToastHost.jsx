// Short messages over any screen.
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {CARD_RADIUS, CONTENT_WIDTH} from '../../assets/styles/themes';

// Below the header, so that it never covers Back.
const TOP_OFFSET = 68;

const show = (type, message) => {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
};

export const showError = message => show('error', message);
export const showSuccess = message => show('success', message);

const Message = ({type, text1, icon}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.toast,
        {backgroundColor: colors.sheet, borderColor: colors[type]},
      ]}>
      <Icon source={icon} size={22} color={colors[type]} />
      <Text variant="bodyLarge" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
};

const LAYOUTS = {
  error: props => <Message {...props} icon="alert-circle-outline" />,
  success: props =>
    props.text1 && <Message {...props} icon="check-circle-outline" />,
};

export const ToastHost = () => (
  <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
);

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  text: {flex: 1},
});
