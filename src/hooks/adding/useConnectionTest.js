// The Device Form's Test, as state for its sheet.
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {toFailure} from '../../core/RecorderError';
import {ignore} from '../../core/waiting';
import {engine} from '../../platform/engine';
import {
  borrowPassword,
  recordLogin,
  sweepPasswords,
} from '../../store/devicesSlice';
import {IDLE} from '../loginAttempts';
import {startConnectionTest} from './connectionTest';

const UNTESTED = {...IDLE, checks: {}, offer: null, isLooking: false};

/**
 * Gives `state`, with the fields of UNTESTED; `start(device, login)`, with `login`
 * as for saveDevice; `stop()` and `report()`. `onOutcome` hears how each login
 * went, and its `device`.
 */
export const useConnectionTest = onOutcome => {
  const dispatch = useDispatch();
  const [state, setState] = useState(UNTESTED);
  const running = useRef(null);

  const release = () => {
    running.current?.release?.();
    running.current = null;
  };
  useEffect(() => release, []);

  const stop = () => {
    release();
    setState(UNTESTED);
  };

  const connect = (run, device, login) => {
    const test = startConnectionTest({
      engine,
      device,
      password: login.password,
      onChange: changes => setState(now => ({...now, ...changes})),
      onCancel: stop,
      onOutcome: outcome => {
        // The result is on screen either way, and Save reports a list that fails.
        dispatch(recordLogin(device, outcome)).catch(ignore);
        onOutcome({...outcome, device});
      },
    });
    run.report = test.report;
    run.release = () => {
      test.stop();
      if (login.copyFrom) {
        dispatch(sweepPasswords());
      }
    };
  };

  const start = async (device, login) => {
    release();
    const run = {};
    running.current = run;
    setState({...UNTESTED, connecting: true});
    try {
      const passwordRef = login.copyFrom
        ? await dispatch(borrowPassword(login.copyFrom, device))
        : device.passwordRef;
      if (running.current === run) {
        connect(run, {...device, passwordRef}, login);
      }
    } catch (error) {
      if (running.current === run) {
        setState({...UNTESTED, failure: toFailure(error)});
      }
    }
  };

  const report = async () => (await running.current?.report?.()) ?? '';

  return {state, start, stop, report};
};
