// The Address Book tab: the sign-in form, or the account once signed in.
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import {AccountPanel} from './addressBook/AccountPanel';
import {HandoverCard} from './handover/HandoverCard';
import {FormScreen} from '../components/FormScreen';
import {Notice} from '../components/Notice';
import {Warning} from '../components/Warning';
import {SignInForm} from '../forms/SignInForm';
import {openAddressBook, selectAddressBook} from '../store/addressBookSlice';
import {useOffline} from '../hooks/useOffline';

export const AddressBookScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const offline = useOffline();
  const {phase, profile} = useSelector(state => state.devices);
  const {isOpen, accountUid} = useSelector(selectAddressBook);

  useEffect(() => {
    if (profile) {
      dispatch(openAddressBook());
    }
  }, [dispatch, profile]);

  // A list that did not load must not be uploaded as an empty one.
  if (phase === 'failed') {
    return (
      <Notice
        icon="alert-circle-outline"
        title={t('devices.loadFailed')}
        actionLabel={t('common.tabs.devices')}
        onAction={() => navigation.navigate('Devices')}
      />
    );
  }
  if (phase !== 'ready' || !isOpen) {
    return (
      <ActivityIndicator
        aria-label={t('devices.loading')}
        style={styles.waiting}
      />
    );
  }
  return (
    // The key scrolls back to the top at a sign-in or a sign-out.
    <FormScreen key={accountUid}>
      {offline && <Warning icon="wifi-off" text={t('common.noNetwork')} />}
      {accountUid ? (
        <AccountPanel offline={offline} />
      ) : (
        <SignInForm offline={offline} />
      )}
      <HandoverCard />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  waiting: {flex: 1},
});
