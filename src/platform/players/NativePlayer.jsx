// Plays a feed with ExoPlayer (endless MP4) or AVPlayer (HLS).
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Platform} from 'react-native';
import Video from 'react-native-video';
import {useAvPlayer} from './useAvPlayer';
import {useExoPlayer} from './useExoPlayer';

const usePlatformPlayer = Platform.OS === 'ios' ? useAvPlayer : useExoPlayer;

// A feed exists only once it has a key frame, so its picture is never far off.
const PICTURE_WAIT_MS = 8000;

/** `page` is the frame player's, which makes this player's stills. */
export const NativePlayer = ({
  ref,
  page,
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
  const isHeld = (paused || feed.isPaused) && hasPicture;

  const {sourceOptions, reasonForBlank, props} = usePlatformPlayer({
    video,
    feed,
    isPlaying: hasPicture && !isHeld,
    onPosition,
    onPicture: () => setHasPicture(true),
    // A paused player needs nothing more of its stream.
    onFailure: reason => isHeld || onFailure(reason),
  });

  useImperativeHandle(ref, () => ({
    takePicture: async () =>
      page.takePictureAt(feed, await video.current.getCurrentPosition()),
  }));

  const reportPicture = useEffectEvent(() => {
    onPicture({inLeadIn: feed.leadInSeconds > 0});
    if (feed.isPaused) {
      onPosition?.(0);
    }
  });
  const reportBlank = useEffectEvent(() => onFailure(reasonForBlank));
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
      // A paused feed is a short file, whose last frame is the one to stand.
      paused={paused && hasPicture && !feed.isPaused}
      muted={muted}
      resizeMode="contain"
      pointerEvents="none"
      preventsDisplaySleepDuringVideoPlayback={false}
      style={style}
      {...props}
    />
  );
};
