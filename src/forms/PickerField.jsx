// A labelled picker: a drop-down on Android and the web, a wheel in a sheet on iOS.
import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {SheetModal} from '../modals/SheetModal';
import {PillButton} from '../components/PillButton';

/** `options` are `{value, label}`. */
export const PickerField = ({label, value, options, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const chosen = options.find(option => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      prompt={label}
      itemStyle={{color: colors.text}}
      style={!isWheel && styles.dropDown}
      onValueChange={onChange}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const pill = [
    styles.pill,
    {backgroundColor: colors.input, borderColor: colors.inputBorder},
  ];
  const face = (
    <View aria-hidden style={styles.face}>
      <Text variant="bodyLarge" style={styles.chosen}>
        {chosen}
      </Text>
      <Icon source="menu-down" size={24} color={colors.secondaryText} />
    </View>
  );

  return (
    <View style={styles.field}>
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      {isWheel ? (
        <>
          <Pressable
            role="button"
            aria-label={label}
            aria-valuetext={chosen}
            style={({pressed}) => [pill, pressed && styles.pressed]}
            onPress={() => setWheelShown(true)}>
            {face}
          </Pressable>
          <SheetModal
            visible={wheelShown}
            title={label}
            onClose={() => setWheelShown(false)}>
            {picker}
            <PillButton
              label={t('devices.done')}
              onPress={() => setWheelShown(false)}
            />
          </SheetModal>
        </>
      ) : (
        <View style={pill}>
          {face}
          {picker}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  label: {paddingHorizontal: 4},
  pill: {borderRadius: 24, borderWidth: 1, overflow: 'hidden'},
  pressed: {opacity: 0.7},
  face: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 12,
  },
  chosen: {flex: 1},
  // The platform's own control takes the tap, over a face in the app's style.
  // At an opacity of 0, Android's screen reader would skip it.
  dropDown: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
});
