// The Device Form's Test: one login with details that are not saved yet.
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {toFailure} from '../core/RecorderError';
import {ignore} from '../core/waiting';
import {
  borrowPassword,
  recordLogin,
  sweepPasswords,
} from '../store/devicesSlice';
import {engine} from '../platform/engine';
import {createLoginAttempts, IDLE} from './loginAttempts';

/**
 * Gives the fields of IDLE, `start(device, login)` with `login` as for
 * saveDevice, and `stop()`. `onOutcome` hears how each login went, and its `device`.
 */
export const useConnectionTest = onOutcome => {
  const dispatch = useDispatch();
  const [state, setState] = useState(IDLE);
  const running = useRef(null);

  const release = () => {
    running.current?.release?.();
    running.current = null;
  };
  useEffect(() => release, []);

  const stop = () => {
    release();
    setState(IDLE);
  };

  const connect = (run, device, login) => {
    const client = engine.createClient(device);
    const attempts = createLoginAttempts({
      client,
      device,
      onChange: changes => setState(now => ({...now, ...changes})),
      onCancel: stop,
      onOutcome: outcome => {
        // The result is on screen either way, and Save reports a list that fails.
        dispatch(recordLogin(device, outcome)).catch(ignore);
        if (outcome.info) {
          release();
        }
        onOutcome({...outcome, device});
      },
    });
    run.release = () => {
      attempts.abandon();
      client.close();
      if (login.copyFrom) {
        dispatch(sweepPasswords());
      }
    };
    attempts.connect({password: login.password});
  };

  const start = async (device, login) => {
    release();
    const run = {};
    running.current = run;
    setState({...IDLE, connecting: true});
    try {
      const passwordRef = login.copyFrom
        ? await dispatch(borrowPassword(login.copyFrom, device))
        : device.passwordRef;
      if (running.current === run) {
        connect(run, {...device, passwordRef}, login);
      }
    } catch (error) {
      setState({...IDLE, failure: toFailure(error)});
    }
  };

  return {...state, start, stop};
};
