// Test and Save, and which password each may use.
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showError} from '../components/ToastHost';
import {isRefusal} from '../core/failures';
import {toFailure} from '../core/RecorderError';
import {sameTarget} from '../credentials/target';
import {createDevice} from '../devices/listEdits';
import {failureText} from '../locales/failureText';
import {factsOf, recordStatus, saveDevice} from '../store/devicesSlice';
import {useConnectionTest} from '../hooks/adding/useConnectionTest';

/**
 * `saved` is the device being edited, if any. Gives `run('test' | 'save',
 * fields, values)`, and `question` while the user is asked whether the saved
 * password may go to a changed target. `onPathRefused(field)` hears of a stream
 * path that holds the saved password.
 */
export const useDeviceActions = ({saved, onTested, onSaved, onPathRefused}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [question, setQuestion] = useState(null);
  const [saving, setSaving] = useState(false);
  const agreedTarget = useRef(null);
  const lastPass = useRef(null);
  const lastRefusal = useRef(null);

  const test = useConnectionTest(outcome => {
    if (outcome.info) {
      lastPass.current = outcome;
      lastRefusal.current = null;
      onTested(outcome);
    } else if (isRefusal(outcome.failure)) {
      lastRefusal.current = outcome;
    }
  });

  const isAt = (device, fields) =>
    Boolean(device) && sameTarget(device, fields);
  const passAt = fields =>
    isAt(lastPass.current?.device, fields) ? lastPass.current : null;

  const startTest = (fields, login) => {
    const unmoved = isAt(saved, fields) ? saved : null;
    const device = createDevice({
      ...fields,
      passwordRef: login.forget ? null : (unmoved?.passwordRef ?? null),
      trust: passAt(fields)?.info.trust ?? unmoved?.trust ?? {},
    });
    test.start(device, login);
  };

  const report = failure => {
    if (failure.reason === 'pathPassword') {
      onPathRefused(failure.field);
    } else if (failure.code === 'passwordNeeded') {
      showError(t('devices.reuse.unreadable'));
    } else {
      showError(failureText(t, failure));
    }
  };

  const save = async (fields, login) => {
    const pass = passAt(fields);
    const tested = pass && {
      ...factsOf(pass.info),
      testedAt: new Date().toISOString(),
    };
    // A blank field is an empty password only where that is known to be right.
    const isEmptyPassword = login.forget && pass?.password === '';
    const refusal = lastRefusal.current;
    const wasRefused =
      isAt(refusal?.device, fields) && refusal.password === login.password;
    setSaving(true);
    try {
      const device = await dispatch(
        saveDevice(
          {...tested, ...fields},
          isEmptyPassword ? {password: ''} : login,
          wasRefused && refusal.failure,
        ),
      );
      if (pass) {
        await dispatch(recordStatus(device));
      }
      onSaved();
    } catch (error) {
      setSaving(false);
      report(toFailure(error));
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
