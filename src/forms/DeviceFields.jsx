// The fields of the Device Form.
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceField} from '../components/ChoiceField';
import {PasswordField} from '../components/PasswordField';
import {PickerField} from './PickerField';
import {PillButton} from '../components/PillButton';
import {STREAM_TYPES} from '../devices/rules';
import {groupLabel} from '../locales/deviceText';
import {FAMILIES} from '../families';
import {afterAddress, afterTypeChange} from './deviceValues';
import {AdvancedFields} from './AdvancedFields';
import {changeValues, FormInput, isPaste, PathInput} from './FormInput';

const TYPES = Object.entries(FAMILIES).map(([value, {label}]) => ({
  value,
  label,
}));

const AddressInputs = ({host, port, values, inputs, placeholder, portHint}) => {
  const form = useForm();
  const split = typed => changeValues(form, afterAddress(host, typed));
  return (
    <View style={styles.pair}>
      <FormInput
        name={host}
        inputs={inputs}
        inputMode="url"
        placeholder={placeholder}
        style={styles.host}
        // A paste is split at once; what is typed, when the field is left.
        onChangeText={typed =>
          /[:/]/.test(typed) && isPaste(typed, values[host])
            ? split(typed)
            : form.change(host, typed)
        }
        onBlur={() => split(values[host])}
      />
      <FormInput
        name={port}
        inputs={inputs}
        inputMode="numeric"
        hint={portHint}
        style={styles.port}
      />
    </View>
  );
};

/**
 * `refusal` is how the recorder last refused the saved password, and
 * `refusedPath` a stream path that was found to hold it.
 */
export const DeviceFields = ({
  values,
  errors,
  groups,
  inputs,
  refusal,
  refusedPath,
}) => {
  const {t} = useTranslation();
  const form = useForm();
  const allowsP2p = Boolean(FAMILIES[values.type].p2p);
  const showsSavedPassword = values.keepsPassword && values.password === '';
  const faultIn = path => path === refusedPath && 'pathPassword';

  return (
    <>
      <FormInput
        name="name"
        inputs={inputs}
        autoCapitalize="sentences"
        placeholder={t('devices.form.namePlaceholder')}
      />
      <PickerField
        label={t('devices.form.group')}
        value={values.groupId}
        options={groups.map(group => ({
          value: group.id,
          label: groupLabel(t, group),
        }))}
        onChange={groupId => form.change('groupId', groupId)}
      />
      <PickerField
        label={t('devices.form.type')}
        value={values.type}
        options={TYPES}
        onChange={type => changeValues(form, afterTypeChange(values, type))}
      />
      <ChoiceField
        label={t('devices.form.connectionMethod')}
        value={values.connectionMethod}
        options={[
          {value: 'ipPort', label: t('devices.form.ipPort')},
          {value: 'p2p', label: t('devices.form.p2p'), disabled: !allowsP2p},
        ]}
        hint={!allowsP2p && t('devices.form.noP2p')}
        onChange={method => form.change('connectionMethod', method)}
      />
      {values.connectionMethod === 'p2p' ? (
        <>
          <FormInput
            name="serialNumber"
            inputs={inputs}
            autoCapitalize="characters"
            hint={t('devices.form.serialHint')}
          />
          <AddressInputs
            host="rendezvousHost"
            port="rendezvousPort"
            placeholder={t('devices.form.optional')}
            values={values}
            inputs={inputs}
          />
        </>
      ) : (
        <AddressInputs
          host="host"
          port="port"
          placeholder={t('devices.form.hostPlaceholder')}
          portHint={values.tls && t('devices.form.withTls')}
          values={values}
          inputs={inputs}
        />
      )}
      {values.type === 'rtsp' && (
        <PathInput
          values={values}
          name="mainPath"
          fault={faultIn(values.mainPath)}
          inputs={inputs}
          hint={t('devices.form.pathHint')}
        />
      )}
      <FormInput name="userId" inputs={inputs} autoComplete="off" />
      <View>
        <FormInput
          name="password"
          as={PasswordField}
          fault={showsSavedPassword && refusal}
          inputs={inputs}
          placeholder={
            showsSavedPassword ? t('devices.form.passwordSaved') : ''
          }
          hint={
            !values.keepsPassword &&
            values.password === '' &&
            t('devices.form.passwordHint')
          }
        />
        {showsSavedPassword && (
          <PillButton
            mode="text"
            label={t('devices.form.forgetPassword')}
            style={styles.forget}
            onPress={() => form.change('keepsPassword', false)}
          />
        )}
      </View>
      <ChoiceField
        label={t('devices.form.streamType')}
        value={values.streamType}
        options={STREAM_TYPES.map(value => ({
          value,
          label: t(`devices.streamTypes.${value}`),
        }))}
        hint={t(`devices.streamHints.${values.streamType}`)}
        onChange={streamType => form.change('streamType', streamType)}
      />
      <FormInput
        name="channelCount"
        inputs={inputs}
        inputMode="numeric"
        hint={!FAMILIES[values.type].liveOnly && t('devices.form.channelHint')}
      />
      <AdvancedFields
        values={values}
        errors={errors}
        inputs={inputs}
        subPathFault={faultIn(values.subPath)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 8},
  host: {flex: 2},
  port: {flex: 1},
  forget: {alignSelf: 'flex-start', paddingHorizontal: 4, marginBottom: -8},
});
