// Where a password is about to go, for the user to check.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {holdsPassword} from '../../credentials/target';
import {formatAddress, formatHostPort} from '../../devices/address';
import {typeLabel} from '../../locales/deviceText';

/** `facts` are [label, value] pairs; those without a value are left out. */
export const FactList = ({facts}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.list}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text
              variant="bodyMedium"
              style={[styles.label, {color: colors.secondaryText}]}>
              {label}
            </Text>
            <Text variant="labelLarge" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
};

const ifWithPassword = path => holdsPassword(path) && path;

export const TargetSummary = ({device}) => {
  const {t} = useTranslation();
  const bySerial = device.connectionMethod === 'p2p';
  return (
    <FactList
      facts={[
        [t('devices.form.type'), typeLabel(device.type)],
        [
          bySerial ? t('devices.form.serialNumber') : t('devices.address'),
          formatAddress(device) + (device.tls ? ' (TLS)' : ''),
        ],
        [
          t('devices.form.rendezvous'),
          bySerial && device.host && formatHostPort(device),
        ],
        [t('devices.form.streamPort'), device.streamPort],
        [t('devices.form.mainPath'), ifWithPassword(device.mainPath)],
        [t('devices.form.subPath'), ifWithPassword(device.subPath)],
        [t('devices.form.userId'), device.userId],
      ]}
    />
  );
};

const styles = StyleSheet.create({
  // Two columns where there is room.
  list: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, columnGap: 16},
  fact: {
    flexBasis: 280,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: 12,
  },
  label: {flex: 4},
  value: {flex: 5},
});
