// The questions that can stop a login: a missing or refused password, a weak
// login, a changed identity, or a serial number that was found or not.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FactList, TargetSummary} from '../components/devices/TargetSummary';
import {PasswordField} from '../components/PasswordField';
import {PillButton} from '../components/PillButton';
import {TextField} from '../components/TextField';
import {formatHostPort, parseAddress} from '../devices/address';
import {failureText} from '../locales/failureText';
import {ConfirmModal} from './ConfirmModal';
import {useLastShown} from './useLastShown';

const WARNINGS = ['downgrade', 'certificate', 'serial'];

/** `prompt` comes from useRecorder, and is null when there is nothing to ask. */
export const ConnectionPromptModal = ({prompt}) => {
  const {t} = useTranslation();
  const shown = useLastShown(prompt);
  // Kept with its question, so that text typed for one recorder reaches no other.
  const [typed, setTyped] = useState(null);
  if (!shown) {
    return null;
  }

  const {device, failure, question, asksPassword} = shown;
  const {text = '', isRefused} =
    typed?.device === device && typed.question === question ? typed : {};
  const type = next => setTyped({device, question, text: next});
  const answer = () => {
    if (question !== 'notFound') {
      setTyped(null);
      prompt?.answer(text);
      return;
    }
    // An address stays in its field, to be corrected if it leads nowhere.
    const address = parseAddress(text);
    setTyped({device, question, text, isRefused: !address});
    if (address) {
      prompt?.answer(address);
    }
  };
  const sendSaved = () => {
    setTyped(null);
    prompt?.answer();
  };
  const cancel = () => {
    setTyped(null);
    prompt?.cancel();
  };

  return (
    <ConfirmModal
      visible={Boolean(prompt)}
      title={t(`devices.prompt.${question}.title`)}
      message={t(`devices.prompt.${question}.message`)}
      confirmLabel={t('devices.prompt.connect')}
      danger={WARNINGS.includes(question)}
      confirmDisabled={question === 'refused' && text === ''}
      onConfirm={answer}
      onCancel={cancel}>
      {question === 'notFound' && (
        <TextField
          label={t('p2p.localAddress')}
          placeholder={t('p2p.localAddressPlaceholder')}
          value={text}
          error={
            isRefused
              ? t('devices.errors.host')
              : Boolean(failure.reason) && failureText(t, failure)
          }
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={type}
          onSubmitEditing={answer}
        />
      )}
      <TargetSummary device={device} />
      {question === 'found' && (
        <FactList
          facts={[
            [t('devices.model'), failure.model],
            [t('devices.address'), formatHostPort(failure)],
          ]}
        />
      )}
      {asksPassword && (
        <PasswordField
          label={t('devices.form.password')}
          value={text}
          error={failure.code !== 'passwordNeeded' && failureText(t, failure)}
          autoFocus={question === 'password'}
          returnKeyType="go"
          onChangeText={type}
          onSubmitEditing={answer}
        />
      )}
      {question === 'refused' && (
        <PillButton
          mode="text"
          label={t('devices.prompt.sendSaved')}
          onPress={sendSaved}
        />
      )}
    </ConfirmModal>
  );
};
