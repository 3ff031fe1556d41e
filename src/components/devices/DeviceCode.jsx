// A device's QR code, for another phone's Device Form.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {writeQrPayload} from '../../devices/qrPayload';
import {PillButton} from '../PillButton';
import {QrCode} from '../QrCode';

export const DeviceCode = ({device, onDone}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.content}>
      <QrCode text={writeQrPayload(device)} label={device.name} />
      <Text variant="bodyMedium">{t('devices.qrHint')}</Text>
      <PillButton label={t('devices.done')} onPress={onDone} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12},
});
