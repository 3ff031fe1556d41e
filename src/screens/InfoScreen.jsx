// The Info tab.
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {FormScreen} from '../components/FormScreen';

export const InfoScreen = () => {
  const {t} = useTranslation();
  return (
    <FormScreen>
      <Text variant="titleLarge">{t('info.appName')}</Text>
    </FormScreen>
  );
};
