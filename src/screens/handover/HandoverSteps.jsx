// The pages that both ends of a handover show.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Text} from 'react-native-paper';
import {GUTTER} from '../../../assets/styles/themes';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {QrCode} from '../../components/QrCode';
import {failureText} from '../../locales/failureText';

/** A code for the other phone, with a line about it and the way on. */
export const CodePage = ({code, caption, text, actionLabel, onAction}) => (
  <FormScreen
    footer={
      <PillButton label={actionLabel} style={styles.fill} onPress={onAction} />
    }>
    <QrCode text={code} label={caption} isRandom />
    <View>
      <Text variant="titleMedium" style={styles.line}>
        {caption}
      </Text>
      <Text variant="bodyMedium" style={styles.line}>
        {text}
      </Text>
    </View>
  </FormScreen>
);

/** The steps 'working' and 'failed' of useHandover. */
export const WorkPage = ({step: {progress, failure}, onRetry}) => {
  const {t} = useTranslation();
  return failure ? (
    <Notice
      icon="alert-circle-outline"
      title={failureText(t, failure)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  ) : (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={t('devices.handover.title')} />
      {progress && (
        <Text variant="bodyLarge">
          {t('devices.handover.progress', progress)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  line: {textAlign: 'center'},
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
  },
});
