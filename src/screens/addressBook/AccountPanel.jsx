// The Address Book tab once signed in: the last upload, and what can be done.
import {format} from 'date-fns/format';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import {useDateLocale} from '../../locales';
import {BookModals} from '../../modals/BookModals';
import {DeleteAccountModal} from '../../modals/DeleteAccountModal';
import {selectAddressBook, signOut} from '../../store/addressBookSlice';
import {selectList} from '../../store/devicesSlice';
import {Card} from '../../components/Card';
import {PillButton} from '../../components/PillButton';
import {Warning} from '../../components/Warning';
import {bookErrorText} from '../../components/addressBook/bookErrorText';
import {useBookActions} from './useBookActions';

const Fact = ({label, value, note}) => {
  const muted = {color: useTheme().colors.secondaryText};
  return (
    <View>
      <Text variant="bodyMedium" style={muted}>
        {label}
      </Text>
      <Text variant="titleSmall">{value}</Text>
      {Boolean(note) && (
        <Text variant="bodyMedium" style={muted}>
          {note}
        </Text>
      )}
    </View>
  );
};

export const AccountPanel = ({offline}) => {
  const {t} = useTranslation();
  const locale = useDateLocale();
  const dispatch = useDispatch();
  const {email, server, lastUploadAt, entryCount} =
    useSelector(selectAddressBook);
  const deviceCount = useSelector(selectList).devices.length;
  const actions = useBookActions(offline);
  const [deleting, setDeleting] = useState(false);
  const {busy, outage} = actions;
  const cannot = action =>
    offline || Boolean(outage) || (busy !== null && busy !== action);
  const noDate = entryCount === null ? '–' : t('addressBook.neverUploaded');

  return (
    <>
      {outage && !offline && (
        <Warning icon="cloud-off-outline" text={bookErrorText(t, outage)}>
          <PillButton
            mode="text"
            label={t('common.retry')}
            busy={actions.checking}
            onPress={actions.check}
          />
        </Warning>
      )}
      <Card>
        <Fact
          label={t('addressBook.lastUpload')}
          value={
            lastUploadAt
              ? format(new Date(lastUploadAt), 'PPp', {locale})
              : noDate
          }
          note={
            entryCount !== null &&
            t('addressBook.counts', {book: entryCount, phone: deviceCount})
          }
        />
        <PillButton
          mode={deviceCount > 0 ? 'filled' : 'outlined'}
          icon="cloud-upload-outline"
          label={t('addressBook.upload')}
          busy={busy === 'upload'}
          disabled={cannot('upload')}
          onPress={actions.upload}
        />
        <PillButton
          mode={deviceCount > 0 ? 'outlined' : 'filled'}
          icon="cloud-download-outline"
          label={t('addressBook.download')}
          busy={busy === 'download'}
          disabled={cannot('download')}
          onPress={actions.askMode}
        />
        <Text variant="bodyMedium">{t('addressBook.noPasswords')}</Text>
      </Card>
      <Card>
        <Fact label={t('addressBook.account')} value={email} note={server} />
        <View style={styles.buttons}>
          <PillButton
            mode="outlined"
            label={t('addressBook.signOut')}
            disabled={offline || busy !== null}
            style={styles.button}
            onPress={() => dispatch(signOut())}
          />
          <PillButton
            mode="text"
            danger
            label={t('addressBook.deleteAccount')}
            disabled={cannot('delete')}
            style={styles.button}
            onPress={() => setDeleting(true)}
          />
        </View>
      </Card>
      <BookModals actions={actions} />
      <DeleteAccountModal
        visible={deleting}
        onClose={() => setDeleting(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
