// One clip's way from the recorder to the share sheet. Unmounting cancels it, and
// lets its file go.
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {toFailure} from '../../core/RecorderError';
import {onAbort} from '../../core/waiting';
import {freeBytes, releaseClip, shareClip} from '../../platform/share';
import {fileName} from './fileName';
import {saveClip} from './saveClip';

const UNSAVED = {progress: null, saved: null, isSharing: false, failure: null};

/** `progress` is set while it saves, and `saved`, the engine's result with a `name`, after. */
export const useClipSave = ({device, client}) => {
  const {t} = useTranslation();
  const [state, setState] = useState(UNSAVED);
  const attempt = useRef(null);
  useEffect(() => () => attempt.current?.abort(), []);

  const reset = () => {
    attempt.current?.abort();
    setState(UNSAVED);
  };

  /** Runs `work(show, signal)`, which shows nothing more once its attempt is over. */
  const during = async ({signal}, work) => {
    const show = change =>
      signal.aborted || setState(before => ({...before, ...change}));
    await work(show, signal).catch(error => show({failure: toFailure(error)}));
    show({progress: null, isSharing: false});
  };

  const share = saved =>
    during(attempt.current, show => {
      show({progress: null, saved, isSharing: true, failure: null});
      return shareClip(saved);
    });

  const save = ({camera, zone, ...request}) => {
    reset();
    attempt.current = new AbortController();
    return during(attempt.current, async (show, signal) => {
      const onProgress = progress => show({progress});
      onProgress({share: 0, bytes: 0});
      const result = await saveClip(
        {client, freeBytes, releaseClip},
        {...request, channel: camera.number, signal, onProgress},
      );
      onAbort(signal, () => releaseClip(result.file));
      const name = fileName(t, {
        deviceName: device.name,
        camera,
        zone,
        time: result.start,
        notices: result.notices,
        extension: 'mp4',
      });
      const saved = {...result, name};
      // What is missing is read first, and no share sheet opens from the background.
      const waitsForTap =
        result.failure || AppState.currentState === 'background';
      await (waitsForTap ? show({progress: null, saved}) : share(saved));
    });
  };

  return {...state, save, reset, share: () => share(state.saved)};
};
