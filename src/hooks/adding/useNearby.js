// A search for recorders on the local network, which runs only when it is asked for.
import {useEffect, useRef, useState} from 'react';
import {toFailure} from '../../core/RecorderError';
import {engine} from '../../platform/engine';

/**
 * Gives `search`, null or `{recorders, isRunning, serialNumber?, failure?}`,
 * with `start(serialNumber?)` and `dismiss()`.
 */
export const useNearby = () => {
  const [search, setSearch] = useState(null);
  const running = useRef(null);

  const release = () => {
    running.current?.close();
    running.current = null;
  };
  useEffect(() => release, []);

  const start = serialNumber => {
    release();
    const finder = engine.createFinder();
    running.current = finder;
    const change = changes =>
      running.current === finder && setSearch(now => ({...now, ...changes}));
    setSearch({recorders: [], isRunning: true, serialNumber});
    finder.subscribe(({recorders}) => change({recorders}));
    finder.discover().then(
      recorders => change({recorders, isRunning: false}),
      error => change({failure: toFailure(error), isRunning: false}),
    );
  };

  const dismiss = () => {
    release();
    setSearch(null);
  };

  return {search, start, dismiss};
};
