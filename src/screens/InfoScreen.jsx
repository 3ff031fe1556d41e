// The Info tab: the version, the privacy policy and the open-source notices.
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {Divider, Icon, Text, useTheme} from 'react-native-paper';
import {GUTTER} from '../../assets/styles/themes';
import {Card} from '../components/Card';
import {FormScreen} from '../components/FormScreen';
import {appVersion} from '../platform/appVersion';

const LinkRow = ({icon, label, onPress}) => {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [
        styles.row,
        pressed && {backgroundColor: colors.accentTint},
      ]}>
      <Icon source={icon} size={24} color={colors.accent} />
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      <Icon source="chevron-right" size={24} color={colors.secondaryText} />
    </Pressable>
  );
};

export const InfoScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <FormScreen>
      <Card style={styles.about}>
        <Icon source="cctv" size={48} color={colors.accent} />
        <Text variant="titleLarge" style={styles.centred}>
          {t('info.appName')}
        </Text>
        <Text variant="bodyLarge">
          {t('info.version', {version: appVersion()})}
        </Text>
        <Text
          variant="bodyMedium"
          style={[styles.centred, {color: colors.secondaryText}]}>
          {t('info.noData')}
        </Text>
      </Card>
      <Card flush>
        <LinkRow
          icon="shield-lock-outline"
          label={t('info.privacyPolicy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <Divider />
        <LinkRow
          icon="text-box-outline"
          label={t('info.notices')}
          onPress={() => navigation.navigate('Notices')}
        />
      </Card>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  about: {alignItems: 'center', gap: 4, paddingVertical: 24},
  centred: {textAlign: 'center'},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  label: {flex: 1},
});
