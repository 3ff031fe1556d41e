// A round icon button for the video screens, or a pill when it has a caption.
import {Pressable, StyleSheet} from 'react-native';
import {ActivityIndicator, Icon, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';

const spinner = ({size}) => <ActivityIndicator size={size} aria-hidden />;

/**
 * `icon` is a name, or a function of `{size, color}`; `busy` puts a spinner in its
 * place. `selected` makes it a toggle, `alerting` fills it with the colour of danger,
 * and `stacked` puts the caption under the icon.
 */
export const ControlButton = ({
  icon,
  label,
  caption,
  selected,
  alerting,
  busy,
  stacked = false,
  disabled = false,
  style,
  onPress,
}) => {
  const {colors} = useTheme();
  const calmColor = selected ? colors.accent : colors.text;
  const color = alerting ? colors.onButton : calmColor;
  const isPill = Boolean(caption) && !stacked;

  return (
    <Pressable
      role="button"
      aria-label={label ?? caption}
      aria-selected={selected}
      aria-pressed={selected}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        isPill && [styles.pill, {backgroundColor: colors.card}],
        stacked && styles.stacked,
        selected && {backgroundColor: colors.accentTint},
        alerting && {backgroundColor: colors.dangerButton},
        pressed && {backgroundColor: colors.divider},
        disabled && styles.disabled,
        style,
      ]}>
      {icon && (
        <Icon
          source={busy ? spinner : icon}
          size={isPill ? 20 : 24}
          color={color}
        />
      )}
      {caption && (
        <Text
          variant={stacked ? 'labelSmall' : 'labelLarge'}
          maxFontSizeMultiplier={1.3}
          style={[styles.caption, {color}]}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {flexDirection: 'row', paddingHorizontal: 14, gap: 6},
  stacked: {paddingHorizontal: 2, paddingVertical: 4, gap: 2},
  caption: {flexShrink: 1, textAlign: 'center', fontVariant: ['tabular-nums']},
  disabled: {opacity: 0.35},
});
