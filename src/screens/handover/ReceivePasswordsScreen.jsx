// The new phone's end of a handover: shows a one-time key, then scans the
// passwords that were sealed to it.
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {GUTTER} from '../../../assets/styles/themes';
import {CodeScanner} from '../../components/CodeScanner';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {
  checkNumberOf,
  createPartCollector,
} from '../../credentials/handoverCodes';
import {someOf} from '../../locales/deviceText';
import {
  addReceivedDevices,
  openReceived,
  saveReceived,
  startReceiving,
} from '../../store/handover';
import {CodePage, WorkPage} from './HandoverSteps';
import {useHandover} from './useHandover';

const SecondAction = props => (
  <SafeAreaView edges={['bottom']} style={styles.secondAction}>
    <PillButton mode="text" {...props} />
  </SafeAreaView>
);

const BoxScanner = ({onBox, onShowKey}) => {
  const {t} = useTranslation();
  const [collect] = useState(createPartCollector);
  const [{have, count}, setProgress] = useState({});
  return (
    <>
      <CodeScanner
        hint={
          have
            ? t('devices.handover.codesRead', {number: have, total: count})
            : t('devices.handover.scanCodes')
        }
        wrongCodeText={t('devices.handover.notPart')}
        read={collect}
        onRead={progress =>
          progress.box ? onBox(progress.box) : setProgress(progress)
        }
      />
      <SecondAction
        label={t('devices.handover.showKeyAgain')}
        onPress={onShowKey}
      />
    </>
  );
};

const Result = ({saved, strays, onAdd, onDone}) => {
  const {t} = useTranslation();
  const title = t('devices.handover.saved', {count: saved});
  const names = someOf(strays.map(({name}) => name));
  return strays.length > 0 ? (
    <>
      <Notice
        icon="playlist-plus"
        title={t('devices.handover.strays', {count: strays.length})}
        hint={saved > 0 ? `${names}\n\n${title}` : names}
        actionLabel={t('devices.handover.addStrays')}
        onAction={onAdd}
      />
      <SecondAction
        label={t('devices.handover.leaveStrays')}
        onPress={onDone}
      />
    </>
  ) : (
    <Notice
      icon="check-circle-outline"
      title={title}
      hint={t('devices.handover.savedHint')}
      actionLabel={t('devices.done')}
      onAction={onDone}
    />
  );
};

export const ReceivePasswordsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {step, setStep, run} = useHandover({name: 'working'});

  const start = useCallback(() => {
    run(async () => ({name: 'key', keyCode: await dispatch(startReceiving())}));
  }, [run, dispatch]);
  useEffect(start, [start]);

  const receive = box =>
    run(async controls => {
      const entries = await dispatch(openReceived(box));
      return {
        name: 'result',
        ...(await dispatch(saveReceived({entries, ...controls}))),
      };
    });

  const addStrays = () =>
    run(async controls => {
      const entries = await dispatch(addReceivedDevices(step.strays));
      const {saved, strays} = await dispatch(
        saveReceived({entries, ...controls}),
      );
      return {name: 'result', saved: step.saved + saved, strays};
    });

  switch (step.name) {
    case 'key':
      return (
        <CodePage
          code={step.keyCode}
          caption={checkNumberOf(step.keyCode)}
          text={t('devices.handover.showKey')}
          actionLabel={t('devices.handover.scanOldPhone')}
          onAction={() => setStep({...step, name: 'scanning'})}
        />
      );
    case 'scanning':
      return (
        <BoxScanner
          onBox={receive}
          onShowKey={() => setStep({...step, name: 'key'})}
        />
      );
    case 'result':
      return (
        <Result
          {...step}
          onAdd={addStrays}
          onDone={() => navigation.popTo('Tabs', {screen: 'Devices'})}
        />
      );
    default:
      return <WorkPage step={step} onRetry={start} />;
  }
};

const styles = StyleSheet.create({
  secondAction: {paddingHorizontal: GUTTER, paddingVertical: 8},
});
