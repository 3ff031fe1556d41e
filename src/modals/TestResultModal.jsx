// What Test found: how far it got, the recorder and the way to it, and what to do next.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {Card} from '../components/Card';
import {Checklist, Remark} from '../components/devices/Checklist';
import {FactList} from '../components/devices/TargetSummary';
import {PillButton} from '../components/PillButton';
import {shareReport} from '../components/shareReport';
import {policyOf} from '../core/failures';
import {checklistOf} from '../hooks/adding/checklist';
import {typeLabel} from '../locales/deviceText';
import {SheetModal} from './SheetModal';
import {useLastShown} from './useLastShown';

const titleOf = ({failure, checks: {video}}) => {
  if (failure) {
    return 'failed';
  }
  if (!video) {
    return 'running';
  }
  return video.state === 'passed' ? 'passed' : 'noVideo';
};

const noteOf = ({name, state, note, failure}) =>
  [`Test ${name}:`, state, note, failure?.code, failure?.reason]
    .filter(Boolean)
    .join(' ');

const Offer = ({offer, onTake}) => {
  const {t} = useTranslation();
  return (
    <Card role="alert" style={{backgroundColor: useTheme().colors.accentTint}}>
      <Text variant="titleSmall">
        {t('devices.test.offer', {
          make: typeLabel(offer.type),
          port: offer.port,
        })}
      </Text>
      <PillButton
        label={t('devices.test.takeOffer')}
        onPress={() => onTake(offer)}
      />
    </Card>
  );
};

const RecorderFacts = ({info}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // TLS covers a recorder's web port; its video port has none.
  const protection = ['direct', 'relay'].includes(info.route)
    ? t('devices.test.encrypted')
    : t('devices.test.loginEncrypted');
  return (
    <>
      <FactList
        facts={[
          [t('devices.model'), info.model],
          [t('devices.form.serialNumber'), info.serialNumber],
          [t('devices.form.channelCount'), info.channels.length],
          [t('devices.test.route'), t(`devices.routes.${info.route}`)],
        ]}
      />
      <Remark
        icon={info.encrypted ? 'lock-outline' : 'lock-open-variant-outline'}
        color={info.encrypted ? colors.success : colors.warning}>
        <Text variant="bodyMedium">
          {info.encrypted ? protection : t('devices.test.unencrypted')}
        </Text>
      </Remark>
    </>
  );
};

/** `test` is from useConnectionTest. `onRetry(changes?)` tests again, with those fields changed. */
export const TestResultModal = ({test, onRetry}) => {
  const {t} = useTranslation();
  const {info, failure, prompt} = test.state;
  const visible = Boolean(info ?? failure) && !prompt;
  const shown = useLastShown(visible ? test.state : null);
  if (!shown) {
    return null;
  }
  const lines = checklistOf(shown);
  const mayRetry =
    !shown.offer &&
    lines.some(
      line => line.failure && policyOf(line.failure).buttons.includes('retry'),
    );

  return (
    <SheetModal
      visible={visible}
      title={t(`devices.test.${titleOf(shown)}`)}
      onClose={test.stop}
      footer={
        <>
          <PillButton
            mode="text"
            label={t('devices.report.share')}
            style={styles.button}
            onPress={() => shareReport(t, test.report(), lines.map(noteOf))}
          />
          <PillButton
            mode={shown.offer ? 'outlined' : 'filled'}
            label={t('devices.done')}
            style={styles.button}
            onPress={test.stop}
          />
        </>
      }>
      <View style={styles.content}>
        <Checklist lines={lines} />
        {shown.isLooking && (
          <Remark>
            <Text variant="bodyMedium">{t('devices.test.looking')}</Text>
          </Remark>
        )}
        {shown.offer && <Offer offer={shown.offer} onTake={onRetry} />}
        {mayRetry && (
          <PillButton
            mode="outlined"
            label={t('common.retry')}
            onPress={() => onRetry()}
          />
        )}
        {shown.info && <RecorderFacts info={shown.info} />}
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  content: {gap: 16},
  button: {flexGrow: 1},
});
