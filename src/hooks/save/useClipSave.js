// One clip's way from the recorder to the share sheet. Unmounting cancels it, and
// lets its file go.
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {toFailure} from '../../core/RecorderError';
import {freeBytes, releaseClip, shareClip} from '../../platform/share';
import {fileName} from './fileName';
import {saveClip} from './saveClip';

const AT_REST = {progress: null, isSharing: false, failure: null};

/** `progress` is set while it saves. `saved` is the engine's result, with a `name`. */
export const useClipSave = ({device, client}) => {
  const {t} = useTranslation();
  const [status, setStatus] = useState(AT_REST);
  const [saved, setSaved] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);
  useEffect(() => () => saved && releaseClip(saved.file), [saved]);

  const cancel = () => {
    running.current?.abort();
    setStatus(AT_REST);
  };

  /** Runs `work(show, signal)`, which shows nothing more once it is cancelled. */
  const run = work => {
    cancel();
    running.current = new AbortController();
    const {signal} = running.current;
    const show = change => signal.aborted || setStatus({...AT_REST, ...change});
    return work(show, signal).then(
      () => show(),
      error => show({failure: toFailure(error)}),
    );
  };

  const handOver = (clip, show) => {
    show({isSharing: true});
    return shareClip(clip);
  };

  const save = ({camera, zone, ...request}) =>
    run(async (show, signal) => {
      const onProgress = progress => show({progress});
      onProgress({share: 0, bytes: 0});
      const result = await saveClip(
        {client, freeBytes, releaseClip},
        {...request, channel: camera.number, signal, onProgress},
      );
      // A retry that gets less must not cost what was had.
      if (result.failure && result.seconds < saved?.seconds) {
        await releaseClip(result.file);
        return;
      }
      const name = fileName(t, {
        deviceName: device.name,
        camera,
        zone,
        time: result.start,
        notices: result.notices,
        extension: 'mp4',
      });
      setSaved({...result, name});
      // What is missing is read first, and no share sheet opens from the background.
      if (!result.failure && AppState.currentState !== 'background') {
        await handOver({...result, name}, show);
      }
    });

  return {
    ...status,
    saved,
    save,
    cancel,
    share: () => run(show => handOver(saved, show)),
    discard: () => {
      cancel();
      setSaved(null);
    },
  };
};
