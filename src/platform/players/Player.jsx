// Plays a loopback stream with ExoPlayer (endless MP4) or AVPlayer (HLS).
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {Platform} from 'react-native';
import Video from 'react-native-video';
import {useAvPlayer} from './useAvPlayer';
import {useExoPlayer} from './useExoPlayer';

const usePlatformPlayer = Platform.OS === 'ios' ? useAvPlayer : useExoPlayer;

// A stream exists only once it has a key frame, so its picture is never far off.
const PICTURE_WAIT_MS = 8000;

const StreamPlayer = ({
  feed,
  paused = false,
  muted = true,
  onPicture,
  onPosition,
  onFailure,
  style,
}) => {
  const video = useRef(null);
  const [hasPicture, setHasPicture] = useState(false);
  const isHeld = paused && hasPicture;

  const {sourceOptions, reasonForBlank, props} = usePlatformPlayer({
    video,
    feed,
    isPlaying: hasPicture && !paused,
    onPosition,
    onPicture: () => setHasPicture(true),
    // A paused player needs nothing more of its stream.
    onFailure: reason => isHeld || onFailure?.(reason),
  });

  const reportPicture = useEffectEvent(() =>
    onPicture?.({inLeadIn: feed.leadInSeconds > 0}),
  );
  const reportBlank = useEffectEvent(() => onFailure?.(reasonForBlank));
  useEffect(() => {
    if (hasPicture) {
      reportPicture();
      return undefined;
    }
    const timer = setTimeout(() => reportBlank(), PICTURE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasPicture]);

  const videoSource = useMemo(
    () => ({uri: feed.url, ...sourceOptions}),
    [feed.url, sourceOptions],
  );

  return (
    <Video
      ref={video}
      source={videoSource}
      paused={paused}
      muted={muted}
      resizeMode="contain"
      pointerEvents="none"
      preventsDisplaySleepDuringVideoPlayback={false}
      style={style}
      {...props}
    />
  );
};

export const Player = props => <StreamPlayer key={props.feed.url} {...props} />;
