// A labelled row of two or three choices, of which one is on.
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';

/** `options` are `{value, label, disabled?}`. Without a `label`, give an `aria-label`. */
export const ChoiceField = ({
  label,
  'aria-label': spokenLabel = label,
  hint,
  value,
  options,
  onChange,
}) => {
  const {colors} = useTheme();

  const choice = option => {
    const checked = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="radio"
        aria-label={option.label}
        aria-checked={checked}
        disabled={option.disabled}
        style={({pressed}) => [
          styles.choice,
          {
            backgroundColor: checked ? colors.accentTint : colors.input,
            borderColor: checked ? colors.accent : colors.inputBorder,
          },
          pressed && styles.pressed,
          option.disabled && styles.disabled,
        ]}
        onPress={() => onChange(option.value)}>
        {checked && <Icon source="check" size={16} color={colors.accent} />}
        <Text
          variant="labelLarge"
          style={[styles.text, checked && {color: colors.accent}]}>
          {option.label}
        </Text>
      </Pressable>
    );
  };

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Text variant="labelLarge" style={styles.caption}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={spokenLabel} style={styles.row}>
        {options.map(choice)}
      </View>
      {Boolean(hint) && (
        <Text
          variant="bodyMedium"
          style={[styles.caption, {color: colors.secondaryText}]}>
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  caption: {paddingHorizontal: 4},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  choice: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 24,
    borderWidth: 1,
  },
  text: {flexShrink: 1},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});
