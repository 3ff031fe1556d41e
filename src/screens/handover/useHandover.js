// What the two ends of a handover share: the step that is shown, and its end.
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {toFailure} from '../../core/RecorderError';
import {endHandover} from '../../store/handover';

/**
 * A step is `{name, ...}`. `run(work)` shows 'working' until `work({signal,
 * onProgress})` gives the next one, or else 'failed'. Leaving the screen stops
 * the work and drops the key and the passwords.
 */
export const useHandover = firstStep => {
  const dispatch = useDispatch();
  const [step, setStep] = useState(firstStep);
  const running = useRef(null);
  useKeepAwake();

  useEffect(
    () => () => {
      running.current?.abort();
      dispatch(endHandover());
    },
    [dispatch],
  );

  const run = useCallback(async work => {
    // The camera may see the last code again before the screen has changed.
    if (running.current) {
      return;
    }
    running.current = new AbortController();
    const {signal} = running.current;
    const onProgress = progress => setStep({name: 'working', progress});
    onProgress(null);
    try {
      setStep(await work({signal, onProgress}));
    } catch (error) {
      setStep({name: 'failed', failure: toFailure(error)});
    }
    running.current = null;
  }, []);

  return {step, setStep, run};
};
