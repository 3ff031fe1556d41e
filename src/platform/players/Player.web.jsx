// Plays an endless MP4 in a browser, through Media Source Extensions.
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {playMediaSource} from './mediaSourcePlayback.web';

export const Player = ({
  feed,
  paused = false,
  muted = true,
  onPicture,
  onPosition,
  onFailure,
  style,
}) => {
  const video = useRef(null);
  const playback = useRef(null);
  const {url, codecs} = feed;

  const reportPicture = useEffectEvent(() => onPicture?.());
  const reportPosition = useEffectEvent(seconds => onPosition?.(seconds));
  const reportFailure = useEffectEvent(reason => onFailure?.(reason));

  useEffect(() => {
    playback.current = playMediaSource(video.current, {
      url,
      codecs,
      onPicture: () => reportPicture(),
      onPosition: seconds => reportPosition(seconds),
      onFailure: reason => reportFailure(reason),
    });
    return playback.current.close;
  }, [url, codecs]);

  useEffect(() => playback.current.setPaused(paused), [url, codecs, paused]);

  return (
    <View style={style} pointerEvents="none">
      <video ref={video} muted={muted} playsInline style={videoStyle} />
    </View>
  );
};

const videoStyle = {position: 'absolute', width: '100%', height: '100%'};
