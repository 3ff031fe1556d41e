// Asks for the account's password, then deletes the account and its book.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {bookErrorText} from '../components/addressBook/bookErrorText';
import {PasswordField} from '../components/PasswordField';
import {showError, showSuccess} from '../components/ToastHost';
import {deleteAccount} from '../store/addressBookSlice';
import {ConfirmModal} from './ConfirmModal';

export const DeleteAccountModal = ({visible, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [password, setPassword] = useState('');
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  const confirm = async () => {
    setBusy(true);
    setError(null);
    try {
      await dispatch(deleteAccount(password));
      showSuccess(t('addressBook.deletion.done'));
    } catch (failure) {
      // A sign-out takes this dialog with it.
      const show = failure.code === 'signedOut' ? showError : setError;
      show(bookErrorText(t, failure));
    }
    setBusy(false);
  };

  const cancel = () => {
    setPassword('');
    setError(null);
    onClose();
  };

  return (
    <ConfirmModal
      visible={visible}
      title={t('addressBook.deletion.title')}
      message={t('addressBook.deletion.message')}
      confirmLabel={t('common.delete')}
      danger
      busy={busy}
      confirmDisabled={password === ''}
      onConfirm={confirm}
      onCancel={cancel}>
      <PasswordField
        label={t('addressBook.form.password')}
        autoComplete="current-password"
        value={password}
        error={error}
        onChangeText={setPassword}
      />
    </ConfirmModal>
  );
};
