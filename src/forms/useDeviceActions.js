// Test and Save, and which password each may use.
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showError} from '../components/ToastHost';
import {sameTarget} from '../credentials/target';
import {createDevice} from '../devices/listEdits';
import {failureText} from '../locales/failureText';
import {factsOf, saveDevice} from '../store/devicesSlice';
import {useConnectionTest} from '../hooks/useConnectionTest';

/**
 * `saved` is the device being edited, if any. Gives `run('test' | 'save',
 * fields, values)`, and `question` while the user is asked whether the saved
 * password may go to a changed target.
 */
export const useDeviceActions = ({saved, onTested, onSaved}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [question, setQuestion] = useState(null);
  const [saving, setSaving] = useState(false);
  const agreedTarget = useRef(null);
  const lastPass = useRef(null);

  const test = useConnectionTest(pass => {
    lastPass.current = pass;
    onTested(pass);
  });

  const isAt = (device, fields) =>
    Boolean(device) && sameTarget(device, fields);
  const passAt = fields =>
    isAt(lastPass.current?.device, fields) ? lastPass.current : null;

  const startTest = (fields, login) => {
    const unmoved = isAt(saved, fields) ? saved : null;
    const device = createDevice({
      ...fields,
      passwordRef: unmoved?.passwordRef ?? null,
      trust: passAt(fields)?.info.trust ?? unmoved?.trust ?? {},
    });
    test.start(device, login.forget ? {password: ''} : login);
  };

  const save = async (fields, login) => {
    const pass = passAt(fields);
    // A blank field is an empty password only where that is known to be right.
    const isEmptyPassword = login.forget && pass?.password === '';
    setSaving(true);
    try {
      await dispatch(
        saveDevice(
          {...(pass && factsOf(pass.info)), ...fields},
          isEmptyPassword ? {password: ''} : login,
        ),
      );
      onSaved();
    } catch (error) {
      setSaving(false);
      showError(
        error.code === 'passwordNeeded'
          ? t('devices.reuse.unreadable')
          : failureText(t, error),
      );
    }
  };

  const run = (action, fields, {password, keepsPassword}) => {
    const go = login => (action === 'test' ? startTest : save)(fields, login);
    test.stop();
    if (password !== '') {
      go({password});
    } else if (!keepsPassword) {
      go({forget: true});
    } else if (isAt(saved, fields)) {
      go({});
    } else if (isAt(agreedTarget.current, fields)) {
      go({copyFrom: saved});
    } else {
      const agree = () => {
        agreedTarget.current = fields;
        setQuestion(null);
        go({copyFrom: saved});
      };
      setQuestion({device: fields, agree, refuse: () => setQuestion(null)});
    }
  };

  return {run, question, test, saving};
};
