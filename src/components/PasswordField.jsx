// A masked TextField with a show toggle.
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import {TOUCH_SIZE} from '../../assets/styles/themes';
import {TextField} from './TextField';

export const PasswordField = props => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);

  // `inactive` counts here: it comes before the task switcher takes its picture.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setShown(false),
    );
    return () => subscription.remove();
  }, []);

  return (
    <TextField
      autoComplete="off"
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={
            shown ? t('common.hidePassword') : t('common.showPassword')
          }
          style={styles.toggle}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  toggle: {width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, marginRight: 4},
});
