// A key that repeats while it is held.
import {useEffect, useEffectEvent, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';

const REPEAT_MS = 120;

export const StepButton = ({caption, label, disabled, onStep}) => {
  const {colors} = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  const step = useEffectEvent(onStep);
  useEffect(() => {
    const timer = isHeld && setInterval(() => step(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={({pressed}) => [
        styles.key,
        pressed && {backgroundColor: colors.divider},
        disabled && styles.disabled,
      ]}>
      <Text
        variant="labelLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        selectable={false}
        style={{color: colors.accent}}>
        {caption}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  key: {
    flexBasis: TOUCH_SIZE,
    flexGrow: 1,
    width: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
