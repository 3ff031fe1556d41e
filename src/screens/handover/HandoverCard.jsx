// The way into a handover. It needs no account and no network.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {PillButton} from '../../components/PillButton';
import {selectList} from '../../store/devicesSlice';

export const HandoverCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {devices} = useSelector(selectList);
  return (
    <Card>
      <Text variant="titleSmall" role="heading">
        {t('devices.handover.title')}
      </Text>
      <Text variant="bodyMedium">{t('devices.handover.intro')}</Text>
      <PillButton
        mode="outlined"
        icon="cellphone-arrow-down"
        label={t('devices.handover.receive')}
        onPress={() => navigation.navigate('ReceivePasswords')}
      />
      <PillButton
        mode="outlined"
        icon="cellphone-key"
        label={t('devices.handover.send')}
        disabled={!devices.some(device => device.passwordRef)}
        onPress={() => navigation.navigate('SendPasswords')}
      />
    </Card>
  );
};
