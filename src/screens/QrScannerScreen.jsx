// Reads a recorder's QR code, or its maker's sticker, into the Device Form.
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeScanner} from '../components/CodeScanner';
import {readQrPayload} from '../devices/qrPayload';
import {readSticker} from '../devices/sticker';

const readCode = text => {
  const sticker = readSticker(text);
  return readQrPayload(text) ?? (sticker && {sticker});
};

export const QrScannerScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isDone = useRef(false);

  const fillForm = scanned => {
    // Frames keep coming while the screen slides away.
    if (!isDone.current) {
      isDone.current = true;
      navigation.popTo('DeviceForm', {scanned}, {merge: true});
    }
  };

  return (
    <CodeScanner
      hint={t('devices.scan.hint')}
      wrongCodeText={t('devices.scan.wrongCode')}
      read={readCode}
      onRead={fillForm}
    />
  );
};
