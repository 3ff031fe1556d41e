// The fields of the Device Form.
import {useState} from 'react';
import {useField, useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Switch, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../assets/styles/themes';
import {ChoiceField} from '../components/ChoiceField';
import {PasswordField} from '../components/PasswordField';
import {PickerField} from './PickerField';
import {PillButton} from '../components/PillButton';
import {TextField} from '../components/TextField';
import {STREAM_TYPES} from '../devices/rules';
import {groupLabel} from '../locales/deviceText';
import {FAMILIES} from '../families';
import {afterAddress, afterTypeChange} from './deviceValues';

const TYPES = Object.entries(FAMILIES).map(([value, {label}]) => ({
  value,
  label,
}));
const ADVANCED_FIELDS = ['streamPort', 'tls', 'subPath', 'serverKey'];

export const changeValues = (form, changes) =>
  form.batch(() =>
    Object.entries(changes).forEach(([name, value]) =>
      form.change(name, value),
    ),
  );

/**
 * `inputs` collects the TextInputs by name, for moving the focus to an error.
 * `fault` is an error that the form's own rules cannot know of.
 */
const Input = ({
  name,
  inputs,
  fault,
  as: Field = TextField,
  onBlur,
  ...props
}) => {
  const {t} = useTranslation();
  const form = useForm();
  const {input, meta} = useField(name);
  const showsError =
    meta.error && (meta.submitFailed || (meta.touched && input.value));
  const error = showsError ? meta.error : fault;
  return (
    <Field
      ref={node => {
        inputs[name] = node;
      }}
      label={t(`devices.form.${name}`)}
      value={input.value}
      error={error && t(`devices.errors.${error}`)}
      onChangeText={typed => form.change(name, typed)}
      onBlur={() => {
        onBlur?.();
        form.blur(name);
      }}
      {...props}
    />
  );
};

const isPaste = (typed, before) => Math.abs(typed.length - before.length) > 1;

/** A stream's whole URL may be pasted in place of its path. */
const PathInput = ({name, values, ...props}) => {
  const form = useForm();
  const split = typed =>
    changeValues(form, {
      [name]: typed,
      ...(/^\W*rtsps?:/i.test(typed) && afterAddress(name, typed)),
    });
  return (
    <Input
      name={name}
      inputMode="url"
      onChangeText={typed =>
        isPaste(typed, values[name]) ? split(typed) : form.change(name, typed)
      }
      onBlur={() => split(values[name])}
      {...props}
    />
  );
};

const AddressInputs = ({host, port, values, inputs, placeholder, portHint}) => {
  const form = useForm();
  const split = typed => changeValues(form, afterAddress(host, typed));
  return (
    <View style={styles.pair}>
      <Input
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
      <Input
        name={port}
        inputs={inputs}
        inputMode="numeric"
        hint={portHint}
        style={styles.port}
      />
    </View>
  );
};

const AdvancedFields = ({values, errors, inputs, subPathFault}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const form = useForm();
  const [toggled, setToggled] = useState(null);
  const isRtsp = values.type === 'rtsp';
  const open =
    Boolean(subPathFault) ||
    ADVANCED_FIELDS.some(name => errors[name]) ||
    (toggled ?? ADVANCED_FIELDS.some(name => values[name]));
  const keepOpen = () => setToggled(true);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('devices.form.advanced')}
        aria-expanded={open}
        style={({pressed}) => [styles.line, pressed && styles.pressed]}
        onPress={() => setToggled(!open)}>
        <Text variant="titleSmall" style={styles.lineLabel}>
          {t('devices.form.advanced')}
        </Text>
        <Icon
          source={open ? 'chevron-up' : 'chevron-down'}
          size={24}
          color={colors.secondaryText}
        />
      </Pressable>
      {open && (
        <>
          <Pressable
            role="switch"
            aria-label={t('devices.form.tls')}
            aria-checked={values.tls}
            style={styles.line}
            onPress={() => {
              keepOpen();
              form.change('tls', !values.tls);
            }}>
            <Text variant="bodyLarge" style={styles.lineLabel}>
              {t('devices.form.tls')}
            </Text>
            <View aria-hidden pointerEvents="none">
              <Switch value={values.tls} />
            </View>
          </Pressable>
          {isRtsp ? (
            <PathInput
              values={values}
              name="subPath"
              fault={subPathFault}
              inputs={inputs}
              onFocus={keepOpen}
            />
          ) : (
            <Input
              name="streamPort"
              inputs={inputs}
              inputMode="numeric"
              placeholder="554"
              hint={t('devices.form.streamPortHint')}
              onFocus={keepOpen}
            />
          )}
          {values.connectionMethod === 'p2p' && (
            <Input
              name="serverKey"
              inputs={inputs}
              placeholder={t('devices.form.optional')}
              onFocus={keepOpen}
            />
          )}
        </>
      )}
    </>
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
      <Input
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
          <Input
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
      <Input name="userId" inputs={inputs} autoComplete="off" />
      <View>
        <Input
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
      <Input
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
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  lineLabel: {flex: 1},
  pressed: {opacity: 0.6},
  forget: {alignSelf: 'flex-start', paddingHorizontal: 4, marginBottom: -8},
});
