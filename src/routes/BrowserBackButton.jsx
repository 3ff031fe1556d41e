// The header's back button in a browser, where React Navigation's own is 30
// points wide and named in English. A phone has its native one.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import {TOUCH_SIZE} from '../../assets/styles/themes';

export const BrowserBackButton = ({tintColor}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      iconColor={tintColor}
      accessibilityLabel={t('common.back')}
      style={styles.button}
      onPress={() => navigation.goBack()}
    />
  );
};

const styles = StyleSheet.create({
  button: {width: TOUCH_SIZE, height: TOUCH_SIZE},
});
