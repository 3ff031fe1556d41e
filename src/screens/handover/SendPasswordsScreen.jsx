// The old phone's end of a handover: scans the new phone's key, and shows the
// passwords sealed to it.
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {CodeScanner} from '../../components/CodeScanner';
import {Notice} from '../../components/Notice';
import {checkNumberOf, readKeyCode} from '../../credentials/handoverCodes';
import {sealPasswords} from '../../store/handover';
import {CodePage, WorkPage} from './HandoverSteps';
import {useHandover} from './useHandover';

const SCANNING = {name: 'scanning'};
// Several camera frames, so that one of them is sharp.
const CODE_SHOWN_MS = 250;

const CodeLoop = ({codes, passwordCount, onDone}) => {
  const {t} = useTranslation();
  const [at, setAt] = useState(0);
  useEffect(() => {
    const timer = setTimeout(setAt, CODE_SHOWN_MS, (at + 1) % codes.length);
    return () => clearTimeout(timer);
  }, [at, codes]);
  return (
    <CodePage
      code={codes[at]}
      caption={t('devices.handover.codeNumber', {
        number: at + 1,
        total: codes.length,
      })}
      text={t('devices.handover.showCodes', {count: passwordCount})}
      actionLabel={t('devices.done')}
      onAction={onDone}
    />
  );
};

export const SendPasswordsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {step, setStep, run} = useHandover(SCANNING);
  const {keyCode} = step;

  const seal = async controls => {
    const unlockWords = {
      title: t('devices.handover.unlock'),
      cancel: t('common.cancel'),
    };
    const sealed = await dispatch(
      sealPasswords({keyCode, unlockWords, ...controls}),
    );
    return {name: 'showing', ...sealed};
  };

  switch (step.name) {
    case 'scanning':
      return (
        <CodeScanner
          hint={t('devices.handover.scanKey')}
          wrongCodeText={t('devices.handover.notKey')}
          read={text => readKeyCode(text) && text}
          onRead={text => setStep({name: 'confirming', keyCode: text})}
        />
      );
    case 'confirming':
      return (
        <Notice
          icon="cellphone-key"
          title={t('devices.handover.confirm', {
            number: checkNumberOf(keyCode),
          })}
          hint={t('devices.handover.confirmHint')}
          actionLabel={t('devices.handover.unlock')}
          onAction={() => run(seal)}
        />
      );
    case 'showing':
      return <CodeLoop {...step} onDone={() => navigation.goBack()} />;
    default:
      return <WorkPage step={step} onRetry={() => setStep(SCANNING)} />;
  }
};
