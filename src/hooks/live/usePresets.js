// The positions that the recorder keeps for one camera.
import {useEffect, useState} from 'react';
import {keepTrying} from '../../core/retry';
import {systemTimers as timers} from '../../core/timers';
import {ignore} from '../../core/waiting';

/** `presets` is null until they have been read, which is tried until it works. */
export const usePresets = (client, channel) => {
  const [result, setResult] = useState({presets: null, hasFailed: false});

  useEffect(() => {
    const reading = new AbortController();
    const {signal} = reading;
    const onFailure = () => setResult({presets: null, hasFailed: true});
    keepTrying({timers, signal, onFailure}, () => client.presets(channel)).then(
      presets => signal.aborted || setResult({presets, hasFailed: false}),
      ignore,
    );
    return () => reading.abort();
  }, [client, channel]);

  return result;
};
