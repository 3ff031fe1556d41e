// A tile's picture: its player or its stills, under the feed that it replaces.
import {useEffect, useEffectEvent, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ignore} from '../../core/waiting';
import {pixelWidthOf} from '../../media/codecs/pixelShape';
import {Player} from '../../platform/players/Player';

/** Each still stays until the next has loaded over it, so that they do not blink. */
const Stills = ({url, isRefreshing, size, onSize}) => {
  const [loadedUrl, setLoadedUrl] = useState(url);
  const isHalfWidth = size !== null && pixelWidthOf(size) === 2;
  // A still that cannot be measured cannot be shown either.
  const measure = useEffectEvent(() =>
    Image.getSize(url, (width, height) => onSize({width, height}), ignore),
  );
  useEffect(() => {
    measure();
  }, [isRefreshing]);

  return [...new Set([loadedUrl, url])].map(uri => (
    <Image
      key={uri}
      testID="still"
      source={{uri}}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={() => setLoadedUrl(uri)}
      style={isHalfWidth ? styles.widened : StyleSheet.absoluteFill}
    />
  ));
};

/**
 * `playback`, `{paused, onPosition}`, is given for recorded video only. `placing`
 * tells the players where they are: `{frame, zoom, isSingle}`.
 */
export const TilePicture = ({
  tile,
  streams,
  view,
  muted,
  playback,
  ...placing
}) => {
  const {channel, id, feed, held, hasPicture, attempt} = tile;
  const stillUrl = tile.stillUrl ?? (held ? null : tile.firstStillUrl);
  const zoomed = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const onPosition = position => {
    streams.playedTo(channel, feed.url, position);
    playback?.onPosition(id, position);
  };

  // One keyed list, so that a player carries on when its feed becomes the held one.
  const player = (played, props) => (
    <Player
      key={`${played.url} ${attempt}`}
      feed={played}
      onFailure={reason => streams.playerFailed(channel, played.url, reason)}
      onPictureLost={() => streams.pictureLost(channel, played.url)}
      style={StyleSheet.absoluteFill}
      {...placing}
      {...props}
    />
  );
  const players = [
    feed &&
      player(feed, {
        ref: handle => streams.attachPlayer(channel, handle),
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
      {stillUrl && (
        <Stills
          url={stillUrl}
          isRefreshing={Boolean(tile.stillUrl)}
          size={tile.stillSize}
          onSize={size => streams.stillMeasured(channel, size)}
        />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  widened: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '25%',
    width: '50%',
    transform: [{scaleX: 2}],
  },
});
