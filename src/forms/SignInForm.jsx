// Signs in to an address-book server, or makes an account there.
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Field, Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import {
  isGoodPassword,
  parseEmail,
  parseServer,
} from '../addressBook/accountRules';
import {bookErrorText} from '../components/addressBook/bookErrorText';
import {PasswordField} from '../components/PasswordField';
import {PillButton} from '../components/PillButton';
import {TextField} from '../components/TextField';
import {Warning} from '../components/Warning';
import {selectAddressBook, signIn, signUp} from '../store/addressBookSlice';

const FormField = ({name, as: Input = TextField, onEdit, ...props}) => (
  <Field name={name}>
    {({input, meta}) => (
      <Input
        value={input.value}
        error={meta.submitFailed && meta.error}
        onChangeText={text => {
          onEdit();
          input.onChange(text);
        }}
        {...props}
      />
    )}
  </Field>
);

export const SignInForm = ({offline}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const saved = useSelector(selectAddressBook);
  const [isNew, setIsNew] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const isFocused = useIsFocused();
  const forgetRefusal = () => setRefusal(null);
  useEffect(forgetRefusal, [offline, isFocused]);
  const inputs = {
    server: useRef(null),
    email: useRef(null),
    password: useRef(null),
  };

  const validate = ({server, email, password}) => ({
    ...(!parseServer(server) && {server: t('addressBook.form.badServer')}),
    ...(!parseEmail(email) && {email: t('addressBook.errors.badEmail')}),
    ...(!isGoodPassword(password) && {
      password: t('addressBook.errors.badPassword'),
    }),
  });

  const submit = async ({server, email, password}) => {
    Keyboard.dismiss();
    const enter = isNew ? signUp : signIn;
    await dispatch(enter(parseServer(server), {email, password})).catch(
      setRefusal,
    );
  };

  const send = form => {
    forgetRefusal();
    form.submit();
    const [firstBadField] = Object.keys(form.getState().errors);
    inputs[firstBadField]?.current.focus();
  };

  const switchMode = form => {
    forgetRefusal();
    form.reset(form.getState().values);
    setIsNew(!isNew);
  };

  return (
    <Form
      initialValues={{server: saved.server, email: saved.email}}
      keepDirtyOnReinitialize
      validate={validate}
      onSubmit={submit}>
      {({form, submitting}) => (
        <>
          <Text variant="bodyLarge">{t('addressBook.form.intro')}</Text>
          <FormField
            name="server"
            ref={inputs.server}
            onEdit={forgetRefusal}
            label={t('addressBook.form.server')}
            hint={!saved.server && t('addressBook.form.serverHint')}
            placeholder="https://"
            inputMode="url"
            enterKeyHint="next"
            onSubmitEditing={() => inputs.email.current.focus()}
          />
          <FormField
            name="email"
            ref={inputs.email}
            onEdit={forgetRefusal}
            label={t('addressBook.form.email')}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="next"
            onSubmitEditing={() => inputs.password.current.focus()}
          />
          <FormField
            name="password"
            as={PasswordField}
            ref={inputs.password}
            onEdit={forgetRefusal}
            label={t('addressBook.form.password')}
            hint={
              isNew
                ? t('addressBook.form.newPasswordHint')
                : t('addressBook.form.forgotHint')
            }
            autoComplete={isNew ? 'new-password' : 'current-password'}
            enterKeyHint="go"
            onSubmitEditing={() => !offline && send(form)}
          />
          {refusal && <Warning text={bookErrorText(t, refusal)} />}
          <PillButton
            label={
              isNew
                ? t('addressBook.form.signUp')
                : t('addressBook.form.signIn')
            }
            busy={submitting}
            disabled={offline}
            onPress={() => send(form)}
          />
          <PillButton
            mode="text"
            label={
              isNew
                ? t('addressBook.form.toSignIn')
                : t('addressBook.form.toSignUp')
            }
            disabled={submitting}
            onPress={() => switchMode(form)}
          />
        </>
      )}
    </Form>
  );
};
