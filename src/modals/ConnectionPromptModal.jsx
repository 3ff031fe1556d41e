// The questions that can stop a login: a missing password, a weaker login than
// before, a changed identity, or a recorder found by its serial number.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FactList, TargetSummary} from '../components/devices/TargetSummary';
import {PasswordField} from '../components/PasswordField';
import {formatHostPort} from '../devices/address';
import {failureText} from '../locales/failureText';
import {ConfirmModal} from './ConfirmModal';
import {useLastShown} from './useLastShown';

const questionOf = ({asksPassword, failure: {code, reason}}) => {
  if (asksPassword) {
    return 'password';
  }
  if (code === 'consentNeeded') {
    return reason === 'downgrade' ? 'downgrade' : 'basic';
  }
  if (code === 'identityChanged') {
    return reason === 'certificate' ? 'certificate' : 'serial';
  }
  return 'found';
};

const WARNINGS = ['downgrade', 'certificate', 'serial'];

/** `prompt` comes from useRecorder, and is null when there is nothing to ask. */
export const ConnectionPromptModal = ({prompt}) => {
  const {t} = useTranslation();
  const shown = useLastShown(prompt);
  // Kept with its prompt, so that text typed for one recorder reaches no other.
  const [typed, setTyped] = useState(null);
  if (!shown) {
    return null;
  }

  const {device, failure} = shown;
  const question = questionOf(shown);
  const password = typed?.prompt === shown ? typed.text : '';
  const answer = () => {
    setTyped(null);
    prompt?.answer(password);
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
      onConfirm={answer}
      onCancel={cancel}>
      <TargetSummary device={device} />
      {question === 'found' && (
        <FactList
          facts={[
            [t('devices.model'), failure.model],
            [t('devices.address'), formatHostPort(failure)],
          ]}
        />
      )}
      {question === 'password' && (
        <PasswordField
          label={t('devices.form.password')}
          value={password}
          error={failure.code !== 'passwordNeeded' && failureText(t, failure)}
          autoFocus
          returnKeyType="go"
          onChangeText={text => setTyped({prompt: shown, text})}
          onSubmitEditing={answer}
        />
      )}
    </ConfirmModal>
  );
};
