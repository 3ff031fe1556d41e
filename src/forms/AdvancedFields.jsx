// The Device Form's folded section: stream port, TLS, paths and the server's key.
import {useState} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Switch, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../assets/styles/themes';
import {FormInput, PathInput} from './FormInput';

const ADVANCED_FIELDS = ['streamPort', 'tls', 'subPath', 'serverKey'];

export const AdvancedFields = ({values, errors, inputs, subPathFault}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const form = useForm();
  const [toggled, setToggled] = useState(null);
  const isRtsp = values.type === 'rtsp';
  const open =
    Boolean(subPathFault) ||
    ADVANCED_FIELDS.some(name => errors[name]) ||
    (toggled ?? ADVANCED_FIELDS.some(name => values[name]));
  const keepOpen = () => setToggled(true);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('devices.form.advanced')}
        aria-expanded={open}
        style={({pressed}) => [styles.line, pressed && styles.pressed]}
        onPress={() => setToggled(!open)}>
        <Text variant="titleSmall" style={styles.lineLabel}>
          {t('devices.form.advanced')}
        </Text>
        <Icon
          source={open ? 'chevron-up' : 'chevron-down'}
          size={24}
          color={colors.secondaryText}
        />
      </Pressable>
      {open && (
        <>
          <Pressable
            role="switch"
            aria-label={t('devices.form.tls')}
            aria-checked={values.tls}
            style={styles.line}
            onPress={() => {
              keepOpen();
              form.change('tls', !values.tls);
            }}>
            <Text variant="bodyLarge" style={styles.lineLabel}>
              {t('devices.form.tls')}
            </Text>
            <View aria-hidden pointerEvents="none">
              <Switch value={values.tls} />
            </View>
          </Pressable>
          {isRtsp ? (
            <PathInput
              values={values}
              name="subPath"
              fault={subPathFault}
              inputs={inputs}
              onFocus={keepOpen}
            />
          ) : (
            <FormInput
              name="streamPort"
              inputs={inputs}
              inputMode="numeric"
              placeholder="554"
              hint={t('devices.form.streamPortHint')}
              onFocus={keepOpen}
            />
          )}
          {values.connectionMethod === 'p2p' && (
            <FormInput
              name="serverKey"
              inputs={inputs}
              placeholder={t('devices.form.optional')}
              onFocus={keepOpen}
            />
          )}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  lineLabel: {flex: 1},
  pressed: {opacity: 0.6},
});
