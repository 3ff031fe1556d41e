// Landscape is full screen: the controls are hidden until a tap, and then stay 5 s.
import {useCallback, useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';

const CONTROLS_SHOWN_MS = 5000;

export const useLandscape = () => {
  const {width, height} = useWindowDimensions();
  return width > height;
};

/** The controls do not time out while `inUse`. */
export const useFullScreen = inUse => {
  const landscape = useLandscape();
  // Opening counts as a tap, or a wide window would start with no control in sight.
  const [taps, setTaps] = useState(1);
  const reveal = useCallback(() => setTaps(count => count + 1), []);
  const revealed = taps > 0;

  const [wasLandscape, setWasLandscape] = useState(landscape);
  if (landscape !== wasLandscape) {
    setWasLandscape(landscape);
    setTaps(0);
  }

  useEffect(() => {
    if (!landscape || taps === 0 || inUse) {
      return undefined;
    }
    const timer = setTimeout(() => setTaps(0), CONTROLS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [landscape, taps, inUse]);

  return {landscape, controlsShown: !landscape || revealed, reveal};
};
