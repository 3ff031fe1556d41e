// A connected client for a saved device, for as long as it is asked for.
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Toast from 'react-native-toast-message';
import {useDispatch, useSelector} from 'react-redux';
import {targetOf} from '../credentials/target';
import {FAMILIES} from '../families';
import {
  recordFacts,
  recordLogin,
  recordPassword,
  selectDevice,
} from '../store/devicesSlice';
import {engine} from '../platform/engine';
import {createLoginAttempts, IDLE} from './loginAttempts';

// Changes only with what a client is made from: not with a rename or new facts.
// A Test that passed counts too, since what stopped this client may be mended.
const settingsKey = (device, passwordRef) =>
  JSON.stringify([
    device.id,
    targetOf(device),
    passwordRef,
    device.testedAt,
    device.mainPath,
    device.subPath,
    FAMILIES[device.type].liveOnly && device.channelCount,
  ]);

/**
 * Gives `{device, client, connecting, info, failure, prompt, retry}`. `client`
 * is null on the first render; hand `prompt` to ConnectionPromptModal.
 */
export const useRecorder = deviceId => {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const device = useSelector(state => selectDevice(state, deviceId));
  const [session, setSession] = useState(null);
  const latest = useRef();
  useEffect(() => {
    latest.current = {device, t};
  });

  // Saving the password that this client logged in with must not restart it, so
  // that reference stands for the one that the client was made with.
  const [ownRefs] = useState(() => new Map());
  const savedRef = device?.passwordRef;
  const loginRef = ownRefs.has(savedRef) ? ownRefs.get(savedRef) : savedRef;
  const key = device && settingsKey(device, loginRef);

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    const target = latest.current.device;
    const client = engine.createClient(target);
    const onChange = changes => setSession(now => ({...now, ...changes}));
    const save = thunk =>
      dispatch(thunk).catch(() =>
        Toast.show({
          type: 'error',
          text1: latest.current.t('failures.saveFailed'),
        }),
      );
    let {passwordRef} = target;
    const onRef = ref => {
      passwordRef = ref;
      ownRefs.set(ref, loginRef);
    };
    // A refusal that follows at once, from the stream port, is of the new password.
    let saving = Promise.resolve();
    const onOutcome = outcome => {
      const {info, password} = outcome;
      if (info && password !== undefined) {
        saving = save(recordPassword(target, password, onRef));
      }
      if (info) {
        save(recordFacts(target, info));
      }
      saving.then(() => save(recordLogin({...target, passwordRef}, outcome)));
    };
    const attempts = createLoginAttempts({
      client,
      device: target,
      onChange,
      onOutcome,
    });
    const unsubscribe = client.subscribe(event => {
      if (event.type === 'info') {
        attempts.succeed(event.info);
      } else if (event.type === 'failure') {
        attempts.fail(event.failure);
      }
    });
    setSession({...IDLE, key, client, connect: attempts.connect});
    attempts.connect();
    return () => {
      unsubscribe();
      attempts.abandon();
      client.close();
      setSession(null);
    };
  }, [key, loginRef, ownRefs, dispatch]);

  const current = session?.key === key ? session : null;
  const connect = current?.connect;
  const retry = useCallback(() => connect?.(), [connect]);

  return useMemo(() => {
    const {client = null, connecting, info, failure, prompt} = current ?? IDLE;
    return {device, client, connecting, info, failure, prompt, retry};
  }, [current, device, retry]);
};
