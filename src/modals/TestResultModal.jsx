// What Test found: the recorder and the way to it, or what to do next.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {FactList} from '../components/devices/TargetSummary';
import {PillButton} from '../components/PillButton';
import {failureText} from '../locales/failureText';
import {SheetModal} from './SheetModal';
import {useLastShown} from './useLastShown';

const Remark = ({icon, color, children}) => (
  <View style={styles.remark}>
    <Icon source={icon} size={22} color={color} />
    <Text variant="bodyLarge" style={styles.remarkText}>
      {children}
    </Text>
  </View>
);

export const TestResultModal = ({info, failure, onClose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const result = useLastShown(info ?? failure);
  if (!result) {
    return null;
  }
  const passed = !result.code;

  return (
    <SheetModal
      visible={Boolean(info ?? failure)}
      title={passed ? t('devices.test.passed') : t('devices.test.failed')}
      onClose={onClose}>
      <View style={styles.content}>
        {passed ? (
          <>
            <FactList
              facts={[
                [t('devices.model'), result.model],
                [t('devices.form.serialNumber'), result.serialNumber],
                [t('devices.form.channelCount'), result.channels.length],
                [t('devices.test.route'), t(`devices.routes.${result.route}`)],
              ]}
            />
            {result.encrypted ? (
              <Remark icon="lock-outline" color={colors.success}>
                {/* TLS covers a recorder's web port; its video port has none. */}
                {['direct', 'relay'].includes(result.route)
                  ? t('devices.test.encrypted')
                  : t('devices.test.loginEncrypted')}
              </Remark>
            ) : (
              <Remark icon="lock-open-variant-outline" color={colors.warning}>
                {t('devices.test.unencrypted')}
              </Remark>
            )}
          </>
        ) : (
          <Remark icon="alert-circle-outline" color={colors.error}>
            {failureText(t, result)}
          </Remark>
        )}
        <PillButton label={t('devices.done')} onPress={onClose} />
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  content: {gap: 16},
  remark: {flexDirection: 'row', gap: 10},
  remarkText: {flex: 1},
});
