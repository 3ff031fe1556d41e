// The Device Form's text fields, each with its label and its error.
import {useField, useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../components/TextField';
import {afterAddress} from './deviceValues';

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
export const FormInput = ({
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

export const isPaste = (typed, before) =>
  Math.abs(typed.length - before.length) > 1;

/** A stream's whole URL may be pasted in place of its path. */
export const PathInput = ({name, values, ...props}) => {
  const form = useForm();
  const split = typed =>
    changeValues(form, {
      [name]: typed,
      ...(/^\W*rtsps?:/i.test(typed) && afterAddress(name, typed)),
    });
  return (
    <FormInput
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
