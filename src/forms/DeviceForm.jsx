// The Device Form inside react-final-form: its fields, buttons and questions.
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {TargetSummary} from '../components/devices/TargetSummary';
import {FormScreen} from '../components/FormScreen';
import {PillButton} from '../components/PillButton';
import {sameTarget} from '../credentials/target';
import {formatAddress} from '../devices/address';
import {refusalOf} from '../devices/refusal';
import {useNearby} from '../hooks/adding/useNearby';
import {productLabel} from '../locales/deviceText';
import {ConfirmModal} from '../modals/ConfirmModal';
import {ConnectionPromptModal} from '../modals/ConnectionPromptModal';
import {TestResultModal} from '../modals/TestResultModal';
import {useLastShown} from '../modals/useLastShown';
import {ignore} from '../core/waiting';
import {DeviceFields} from './DeviceFields';
import {changeValues} from './FormInput';
import {
  afterAddress,
  afterFinding,
  afterOffer,
  afterScan,
  afterSticker,
} from './deviceValues';
import {NearbyList} from './NearbyList';
import {useDeviceActions} from './useDeviceActions';
import {useFieldFinder} from './useFieldFinder';

const differ = (one, other) =>
  Object.keys(one).some(name => one[name] !== other[name]);

const ReusePasswordModal = ({question, saved}) => {
  const {t} = useTranslation();
  const shown = useLastShown(question);
  return (
    shown && (
      <ConfirmModal
        visible={Boolean(question)}
        title={t('devices.reuse.title')}
        message={t('devices.reuse.message', {address: formatAddress(saved)})}
        confirmLabel={t('devices.reuse.confirm')}
        onConfirm={question?.agree}
        onCancel={shown.refuse}>
        <TargetSummary device={shown.device} />
      </ConfirmModal>
    )
  );
};

const DiscardModal = ({hasChanges}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setLeaving(data.action));
  return (
    <ConfirmModal
      visible={Boolean(leaving)}
      title={t('devices.discard.title')}
      confirmLabel={t('devices.discard.confirm')}
      danger
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
};

/** `read(values)` gives `{fields, errors}`; `scanned` is the last QR code's content. */
export const DeviceForm = ({
  values,
  initialValues,
  read,
  saved,
  list,
  scanned,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Not the render prop's `form`, which is a new object at every render.
  const form = useForm();
  const refusal = saved && refusalOf(saved);
  const {inputs, scrollRef, showField} = useFieldFinder(refusal && 'password');
  const [refusedPath, setRefusedPath] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const nearby = useNearby();
  const testedValues = useRef(values);

  const {run, question, test, saving} = useDeviceActions({
    saved,
    onSaved: () => setIsSaved(true),
    onPathRefused: field => {
      setRefusedPath(form.getState().values[field]);
      showField(field);
    },
    onTested: ({device, info, password}) => {
      const current = form.getState().values;
      const {fields} = read(current);
      if (fields && sameTarget(fields, device)) {
        changeValues(form, {
          channelCount: String(Math.max(info.channels.length, 1)),
          // One that was typed at the prompt has yet to be saved.
          ...(password !== undefined &&
            current.password === '' && {password, keepsPassword: false}),
        });
        testedValues.current = form.getState().values;
      }
    },
  });

  // react-final-form resets a field that mounts unregistered, which would undo a
  // scan or a paste in every field that appears because of it.
  useEffect(() => {
    const stops = Object.keys(initialValues).map(name =>
      form.registerField(name, ignore, {}),
    );
    return () => stops.forEach(stop => stop());
  }, [form, initialValues]);

  // A result holds only for the values that were tested.
  const discardTest = useEffectEvent(() => {
    if (differ(form.getState().values, testedValues.current)) {
      test.stop();
    }
  });
  useEffect(() => discardTest(), [values]);

  const fill = changes => {
    nearby.dismiss();
    changeValues(form, changes);
    const {password, keepsPassword} = form.getState().values;
    showField('password', {takesFocus: password === '' && !keepsPassword});
  };

  const fillFrom = useEffectEvent(code => {
    const current = form.getState().values;
    if (code.sticker) {
      changeValues(form, afterSticker(code.sticker, current, saved));
      nearby.start(code.sticker.serialNumber);
    } else {
      fill(afterScan(code, current, saved));
    }
  });
  useEffect(() => {
    if (scanned) {
      fillFrom(scanned);
    }
  }, [scanned]);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submit = action => {
    // The buttons do not take the focus, so a host may not have been split yet.
    const host = values.connectionMethod === 'p2p' ? 'rendezvousHost' : 'host';
    changeValues(form, afterAddress(host, values[host]));
    form.submit();
    const current = form.getState().values;
    const {fields, errors} = read(current);
    if (fields) {
      Keyboard.dismiss();
      testedValues.current = current;
      run(action, fields, current);
    } else {
      showField(Object.keys(current).find(name => errors[name]));
    }
  };

  return (
    <FormScreen
      scrollRef={scrollRef}
      footer={
        <>
          <PillButton
            mode="outlined"
            label={t('devices.test.button')}
            busy={test.state.connecting}
            disabled={saving}
            style={styles.button}
            onPress={() => submit('test')}
          />
          <PillButton
            label={t('common.save')}
            busy={saving}
            style={styles.button}
            onPress={() => submit('save')}
          />
        </>
      }>
      <View style={styles.ways}>
        {!saved && (
          <PillButton
            mode="outlined"
            icon="wifi"
            label={t('devices.nearby.find')}
            style={styles.way}
            onPress={() => {
              Keyboard.dismiss();
              nearby.start();
            }}
          />
        )}
        <PillButton
          mode="outlined"
          icon="qrcode-scan"
          style={styles.way}
          label={t('devices.scan.title')}
          onPress={() => {
            test.stop();
            navigation.navigate('QrScanner');
          }}
        />
      </View>
      {nearby.search && (
        <NearbyList
          search={nearby.search}
          devices={list.devices}
          onChoose={found =>
            fill(
              afterFinding({...found, label: productLabel(found)}, values, {
                saved,
                list,
              }),
            )
          }
          onClose={nearby.dismiss}
        />
      )}
      <DeviceFields
        values={values}
        errors={form.getState().errors}
        groups={list.groups}
        inputs={inputs}
        refusal={refusal}
        refusedPath={refusedPath}
      />
      <ReusePasswordModal question={question} saved={saved} />
      <ConnectionPromptModal prompt={test.state.prompt} />
      <TestResultModal
        test={test}
        onRetry={offer => {
          changeValues(form, offer ? afterOffer(offer) : {});
          submit('test');
        }}
      />
      <DiscardModal hasChanges={differ(values, initialValues) && !isSaved} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1},
  ways: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  way: {flexGrow: 1, flexShrink: 1},
});
