// The recorders that have answered on this Wi-Fi, each of which fills the Device Form.
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {
  ActivityIndicator,
  IconButton,
  Text,
  useTheme,
} from 'react-native-paper';
import {GUTTER, TOUCH_SIZE} from '../../assets/styles/themes';
import {Card} from '../components/Card';
import {formatHostPort} from '../devices/address';
import {FAMILIES} from '../families';
import {productLabel} from '../locales/deviceText';
import {failureText} from '../locales/failureText';
import {SheetChoice} from '../modals/SheetModal';

// Two sites may use one private address, so a serial number decides where both have one.
const isSavedAs = (found, device) => {
  const serial = (
    device.trust?.serialNumber ?? device.serialNumber
  )?.toUpperCase();
  return serial && found.serialNumber && !FAMILIES[device.type].isStandard
    ? serial === found.serialNumber
    : device.connectionMethod === 'ipPort' && device.host === found.host;
};

/** For a scanned serial number: the recorder that has it, or else those that state none. */
const shownOf = ({recorders, serialNumber, isRunning}) => {
  const matches = recorders.filter(
    found => found.serialNumber === serialNumber,
  );
  if (!serialNumber) {
    return {
      shown: recorders,
      heading: recorders.length > 0 ? 'choose' : 'none',
    };
  }
  return matches.length > 0 || isRunning
    ? {shown: matches, heading: 'choose'}
    : {
        shown: recorders.filter(found => !found.serialNumber),
        heading: 'notHere',
      };
};

export const NearbyList = ({search, devices, onChoose, onClose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {shown, heading} = shownOf(search);
  const advice = search.failure
    ? failureText(t, search.failure)
    : t('devices.nearby.advice', {context: Platform.OS});

  return (
    <Card flush style={styles.card}>
      <View style={styles.head}>
        {search.isRunning && <ActivityIndicator size={18} aria-hidden />}
        <Text variant="titleSmall" aria-live="polite" style={styles.heading}>
          {t(`devices.nearby.${search.isRunning ? 'looking' : heading}`)}
        </Text>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          style={styles.close}
          onPress={onClose}
        />
      </View>
      {!search.isRunning && heading !== 'choose' && (
        <Text
          variant="bodyMedium"
          style={[styles.advice, {color: colors.secondaryText}]}>
          {advice}
        </Text>
      )}
      {shown.map(found => {
        const isSaved = devices.some(device => isSavedAs(found, device));
        const address = formatHostPort(found);
        return (
          <SheetChoice
            key={found.host}
            icon={isSaved ? 'check' : 'plus'}
            label={productLabel(found)}
            hint={isSaved ? t('devices.nearby.saved', {address}) : address}
            onPress={() => onChoose(found)}
          />
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: GUTTER, paddingVertical: 4},
  head: {flexDirection: 'row', alignItems: 'center', gap: 10},
  heading: {flex: 1},
  close: {width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, marginRight: -10},
  advice: {paddingBottom: 12},
});
