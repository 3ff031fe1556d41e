// The Devices tab: the saved recorders, in groups.
import {useDeferredValue, useEffect, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator, IconButton, useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {CONTENT_WIDTH, GUTTER, TOUCH_SIZE} from '../../assets/styles/themes';
import {DeviceList} from '../components/devices/DeviceList';
import {useNewcomers} from '../components/devices/useNewcomers';
import {Notice} from '../components/Notice';
import {PillButton} from '../components/PillButton';
import {TextField} from '../components/TextField';
import {prepareFilter} from '../devices/nameFilter';
import {failureText} from '../locales/failureText';
import {DeviceListModals} from '../modals/DeviceListModals';
import {loadList, selectList} from '../store/devicesSlice';

const AddButton = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="plus"
      size={28}
      iconColor={useTheme().colors.accent}
      accessibilityLabel={t('devices.add')}
      style={styles.iconButton}
      onPress={onPress}
    />
  );
};

const addButton = onPress => () => <AddButton onPress={onPress} />;

const LoadFailure = ({failure}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <Notice
        icon="database-alert-outline"
        title={t('devices.loadFailed')}
        hint={failureText(t, failure)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(loadList())}
      />
      {failure.code === 'listDamaged' && (
        <PillButton
          mode="text"
          label={t('devices.usePreviousCopy')}
          style={styles.previousCopy}
          onPress={() => dispatch(loadList({previousCopy: true}))}
        />
      )}
    </>
  );
};

const FilterField = ({value, onChange, onFocus}) => {
  const {t} = useTranslation();
  return (
    <TextField
      icon="magnify"
      aria-label={t('devices.filter')}
      placeholder={t('devices.filter')}
      value={value}
      returnKeyType="search"
      style={styles.filter}
      onChangeText={onChange}
      onFocus={onFocus}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            size={20}
            accessibilityLabel={t('devices.clearFilter')}
            style={styles.iconButton}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
};

export const DevicesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const phase = useSelector(state => state.devices.phase);
  const loadFailure = useSelector(state => state.devices.loadFailure);
  const list = useSelector(selectList);
  const [filter, setFilter] = useState('');
  const query = useDeferredValue(filter.trim());
  const [request, setRequest] = useState(null);
  const isEmpty = list.devices.length === 0;

  // What was just added must not be hidden by an old filter.
  const newcomers = useNewcomers(list);
  useEffect(() => setFilter(''), [newcomers]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight:
        phase === 'ready'
          ? addButton(() => setRequest({kind: 'add'}))
          : undefined,
    });
  }, [navigation, phase]);

  if (phase === 'failed') {
    return <LoadFailure failure={loadFailure} />;
  }
  if (phase === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('devices.loading')}
        style={styles.fill}
      />
    );
  }

  const addDevice = () => navigation.navigate('DeviceForm');

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.fill}>
      <FilterField
        value={filter}
        onChange={setFilter}
        onFocus={() => prepareFilter(list.devices)}
      />
      <DeviceList
        list={list}
        query={query}
        newcomers={newcomers}
        onAsk={setRequest}
        noMatch={
          query ? (
            <Notice icon="magnify" title={t('devices.noMatch', {query})} />
          ) : null
        }
        footer={
          isEmpty ? (
            <Notice
              icon="cctv"
              title={t('devices.empty')}
              hint={t('devices.emptyHint')}
              actionLabel={t('devices.addDevice')}
              onAction={addDevice}
            />
          ) : null
        }
      />
      <DeviceListModals
        list={list}
        request={request}
        onAsk={setRequest}
        onAddDevice={addDevice}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  filter: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4,
  },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: 0,
    marginRight: 4,
  },
  previousCopy: {margin: GUTTER},
});
