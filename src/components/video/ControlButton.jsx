// A round icon button for the video screens, or a pill when it has a caption.
import {Pressable, StyleSheet} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';

/**
 * `icon` is a name, or a function of `{size, color}`. `selected` makes it a toggle,
 * and `alerting` fills it with the colour of danger.
 */
export const ControlButton = ({
  icon,
  label,
  caption,
  selected,
  alerting,
  disabled = false,
  style,
  onPress,
}) => {
  const {colors} = useTheme();
  const calmColor = selected ? colors.accent : colors.text;
  const color = alerting ? colors.onButton : calmColor;

  return (
    <Pressable
      role="button"
      aria-label={label ?? caption}
      aria-selected={selected}
      aria-pressed={selected}
      disabled={disabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        caption && [styles.pill, {backgroundColor: colors.card}],
        selected && {backgroundColor: colors.accentTint},
        alerting && {backgroundColor: colors.dangerButton},
        pressed && {backgroundColor: colors.divider},
        disabled && styles.disabled,
        style,
      ]}>
      <Icon source={icon} size={caption ? 20 : 24} color={color} />
      {caption && (
        <Text variant="labelLarge" style={[styles.caption, {color}]}>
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {paddingHorizontal: 14, gap: 6},
  caption: {flexShrink: 1, fontVariant: ['tabular-nums']},
  disabled: {opacity: 0.35},
});
