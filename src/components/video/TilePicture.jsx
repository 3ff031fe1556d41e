// A tile's picture: its player or its stills, under the stream it replaces.
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Player} from '../../platform/players/Player';

/** Each still stays until the next has loaded over it, so that they do not blink. */
const Stills = ({url}) => {
  const [loadedUrl, setLoadedUrl] = useState(url);
  return [...new Set([loadedUrl, url])].map(uri => (
    <Image
      key={uri}
      testID="still"
      source={{uri}}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={() => setLoadedUrl(uri)}
      style={StyleSheet.absoluteFill}
    />
  ));
};

/** `playback`, `{paused, onPosition}`, is given for recorded video only. */
export const TilePicture = ({tile, streams, view, muted, playback}) => {
  const {channel, id, feed, held, hasPicture, attempt, stillUrl} = tile;
  const zoomed = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const onPosition = seconds => {
    streams.playedTo(channel, feed.url, seconds);
    playback?.onPosition(id, seconds);
  };

  // One keyed list, so that a player carries on when its stream becomes the held one.
  const player = (stream, props) => (
    <Player
      key={`${stream.url} ${attempt}`}
      feed={stream}
      onFailure={reason => streams.playerFailed(channel, stream.url, reason)}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
  const players = [
    feed &&
      player(feed, {
        muted,
        paused: Boolean(playback?.paused) && hasPicture,
        onPicture: facts => streams.pictureShown(channel, feed.url, facts),
        onPosition: playback || tile.inLeadIn ? onPosition : undefined,
      }),
    held && player(held.feed, {muted: true, paused: Boolean(playback)}),
  ];

  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>
      {players.filter(Boolean)}
      {stillUrl && <Stills url={stillUrl} />}
    </Animated.View>
  );
};
