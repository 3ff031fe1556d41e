// Whether the app is in front. `inactive` (a system prompt, the control centre,
// a call banner) changes nothing.
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

export const useForeground = () => {
  const [inFront, setInFront] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        setInFront(state !== 'background');
      }
    });
    return () => subscription.remove();
  }, []);

  return inFront;
};
