// Gives Search its playback control, and keeps that told of what is on screen.
import {useEffect, useMemo} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {selectTransport} from '../../store/playbackSlice';
import {PlaybackControl} from './PlaybackControl';

/** The tile to hear: the one last tapped, or else the first. */
const chooseAudible = ({audioOn, numbers, focusedChannel}) => {
  if (!audioOn) {
    return null;
  }
  return numbers.includes(focusedChannel) ? focusedChannel : numbers[0];
};

export const usePlayback = ({client, streams, info, active}, grid) => {
  const store = useStore();
  const {paused, direction, speed} = useSelector(selectTransport, shallowEqual);
  const channels = grid.numbers;
  const audio = chooseAudible(grid);
  const zone = info?.zone;

  const control = useMemo(
    () => client && new PlaybackControl({client, streams, store}),
    [client, streams, store],
  );
  useEffect(() => control?.start(), [control]);
  useEffect(() => {
    control?.setView({
      isActive: active && Boolean(zone),
      zone,
      channels,
      audio,
    });
  }, [control, active, zone, channels, audio]);

  const hasSound = !paused && direction === 'forward' && speed === 1;
  return {control, audibleChannel: hasSound ? audio : null};
};
