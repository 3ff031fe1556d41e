// The app's button. Its label wraps, so that large text and long translations fit.
import {Pressable, StyleSheet} from 'react-native';
import {ActivityIndicator, Icon, Text, useTheme} from 'react-native-paper';

const colorsFor = (colors, mode, danger) => {
  const tint = danger ? colors.error : colors.accent;
  if (mode === 'filled') {
    const fill = danger ? colors.dangerButton : colors.button;
    return {fill, border: fill, text: colors.onButton};
  }
  const border = mode === 'outlined' ? tint : 'transparent';
  return {fill: 'transparent', border, text: tint};
};

/** `mode` is 'filled', 'outlined' or 'text'. A `busy` button takes no press. */
export const PillButton = ({
  label,
  icon,
  mode = 'filled',
  danger = false,
  busy = false,
  disabled = false,
  style,
  ...pressableProps
}) => {
  const {fill, border, text} = colorsFor(useTheme().colors, mode, danger);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({pressed}) => [
        styles.pill,
        {backgroundColor: fill, borderColor: border},
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}>
      {busy && <ActivityIndicator size={18} color={text} />}
      {!busy && icon && <Icon source={icon} size={20} color={text} />}
      <Text variant="titleSmall" style={[styles.label, {color: text}]}>
        {label}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 24,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});
