// A pill-shaped text input, with its label above and its error or hint below.
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';

/**
 * Other props go to the TextInput. Without a `label`, give an `aria-label`.
 * `icon` is drawn before the text, and the `trailing` element after it.
 */
export const TextField = ({
  label,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const {colors, fonts, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? colors.accent : colors.inputBorder;
  const borderColor = error ? colors.error : restingBorder;

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="labelLarge" style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.pill, {backgroundColor: colors.input, borderColor}]}>
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} size={22} color={colors.secondaryText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          style={[
            styles.input,
            icon && styles.afterIcon,
            {color: colors.text, fontFamily: fonts.default.fontFamily},
          ]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Text
          variant="bodyMedium"
          role={error ? 'alert' : undefined}
          style={[
            styles.caption,
            {color: error ? colors.error : colors.secondaryText},
          ]}>
          {error || hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  caption: {paddingHorizontal: 4},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 24,
    borderWidth: 1,
  },
  icon: {paddingLeft: 14},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 16,
    fontSize: 16,
    // The pill's border shows the focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: {paddingLeft: 8},
});
