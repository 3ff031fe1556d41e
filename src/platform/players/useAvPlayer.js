// What is particular to react-native-video on iOS.
import {useEffect, useState} from 'react';

const POSITION_INTERVAL_MS = 100;
const RESTART_INTERVAL_MS = 500;

// By AVError code.
const FAILURES = {
  [-11828]: 'unsupportedCodec', // format not recognised
  [-11833]: 'unsupportedCodec', // decoder not found
  [-11848]: 'unsupportedCodec', // no compatible variant
  [-11839]: 'noDecoder', // decoder temporarily unavailable
};

export const useAvPlayer = ({
  video,
  isPlaying,
  onPicture,
  onPosition,
  onFailure,
}) => {
  const [isMoving, setIsMoving] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);

  // A player that starts without waiting stays paused after a stall.
  const isStuck = isPlaying && !isMoving && !hasEnded;
  useEffect(() => {
    if (!isStuck) {
      return undefined;
    }
    const timer = setInterval(
      () => video.current?.resume(),
      RESTART_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isStuck, video]);

  return {
    // Past about sixteen players, iOS leaves one blank and reports no error.
    reasonForBlank: 'noDecoder',
    props: {
      automaticallyWaitsToMinimizeStalling: false,
      // Another screen could not reach this phone's loopback address.
      allowsExternalPlayback: false,
      // Control Centre or a system prompt would otherwise pause it, and add to the delay.
      playWhenInactive: true,
      // Sound is on only because the user turned it on.
      ignoreSilentSwitch: 'ignore',
      progressUpdateInterval: POSITION_INTERVAL_MS,
      onProgress: onPosition && (({currentTime}) => onPosition(currentTime)),
      onReadyForDisplay: onPicture,
      onPlaybackStateChanged: state => setIsMoving(state.isPlaying),
      // The playlist ends when frames stop, which the engine sees for itself.
      onEnd: () => setHasEnded(true),
      onError: ({error}) => onFailure(FAILURES[error.code] ?? 'stalled'),
    },
  };
};
