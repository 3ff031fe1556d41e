// A sheet that slides up from the bottom, and the rows of choices it may hold.
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_WIDTH, GUTTER} from '../../assets/styles/themes';
import {ModalFrame} from './ModalFrame';

/** `footer` holds buttons, in a row that stays in view. */
export const SheetModal = ({title, footer, children, ...frame}) => {
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();

  return (
    <ModalFrame {...frame} style={styles.frame}>
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.sheet,
            marginTop: top + GUTTER,
            paddingBottom: bottom,
          },
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {Boolean(title) && (
            <Text variant="titleMedium" role="heading" style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalFrame>
  );
};

export const SheetChoice = ({icon, label, hint, danger = false, onPress}) => {
  const {colors} = useTheme();
  const color = danger ? colors.error : colors.text;

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={({pressed}) => [
        styles.choice,
        pressed && {backgroundColor: colors.accentTint},
      ]}>
      {icon && <Icon source={icon} size={24} color={color} />}
      <View style={styles.choiceText}>
        <Text variant="bodyLarge" style={{color}}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
            {hint}
          </Text>
        )}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  frame: {justifyContent: 'flex-end'},
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  content: {padding: GUTTER},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: {marginTop: 4, marginBottom: 8},
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  choiceText: {flex: 1},
});
