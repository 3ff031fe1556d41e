// One channel in the grid. Touches fall through it to the pager beneath.
import {memo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Icon, useTheme} from 'react-native-paper';
import {isAwaitingPicture} from '../../hooks/video/tileStatus';
import {TileCover} from './TileCover';
import {TileName} from './TileName';
import {TilePicture} from './TilePicture';
import {stateText} from './tileText';
import {VideoPill} from './VideoPill';

// In a narrower tile the word would hide the picture, so the icon alone marks stills.
const NARROWEST_WITH_CAPTION = 110;
const CONNECTING = {state: 'connecting'};
const ACTIONS = [{name: 'activate'}];

const statusOf = (tile, streamlessStatus) => {
  if (!tile) {
    return streamlessStatus;
  }
  return isAwaitingPicture(tile) ? CONNECTING : tile;
};

/** The tile's edge and name. Alone, it stands for a channel on a page beside this one. */
export const TileFrame = ({
  channel,
  frame,
  naming,
  isSingle,
  badge,
  children,
}) => {
  const {colors} = useTheme();
  const edge = !isSingle && [styles.edge, {borderColor: colors.video}];
  return (
    <>
      <View
        testID={children && `tile-${channel.number}`}
        style={[styles.tile, frame, edge]}>
        {children ?? (
          <View style={[styles.fill, {backgroundColor: colors.card}]} />
        )}
      </View>
      <TileName channel={channel} frame={frame} naming={naming}>
        {badge}
      </TileName>
    </>
  );
};

/**
 * `streamlessStatus` is what shows while the channel has no stream. The tile has
 * no ground of its own, since a phone's web view may draw its picture from below.
 */
export const Tile = memo(
  ({
    channel,
    frame,
    naming,
    isSingle,
    streams,
    streamlessStatus,
    audible,
    playback,
    onActivate,
    onRemedy,
    ...pictureProps
  }) => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {number, name} = channel;
    const tile = useSyncExternalStore(streams.subscribe, () =>
      streams.getTiles().get(number),
    );
    // A first picture that has yet to move must not pass for video.
    const isStarting = Boolean(tile?.inLeadIn) && !playback?.paused;
    const status = isStarting ? CONNECTING : statusOf(tile, streamlessStatus);
    const label = [t('video.channel', {number}), name, stateText(t, status)];

    let badge = null;
    if (tile?.held) {
      badge = <ActivityIndicator size={12} aria-hidden />;
    } else if (status.stillUrl) {
      badge = <Icon source="image-outline" size={14} color={colors.warning} />;
    } else if (audible && tile?.feed) {
      const icon = tile.feed.hasAudio ? 'volume-high' : 'volume-off';
      badge = <Icon source={icon} size={14} color={colors.onVideo} />;
    }

    return (
      <TileFrame
        channel={channel}
        frame={frame}
        naming={naming}
        isSingle={isSingle}
        badge={badge}>
        <View
          accessible
          role="img"
          aria-label={label.filter(Boolean).join(', ')}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={() => onActivate(channel)}
          style={styles.fill}>
          {tile && (
            <TilePicture
              tile={tile}
              streams={streams}
              frame={frame}
              isSingle={isSingle}
              muted={!audible}
              playback={playback}
              {...pictureProps}
            />
          )}
        </View>
        {status.state !== 'playing' && !tile?.held && (
          <TileCover
            status={status}
            frame={frame}
            isSingle={isSingle}
            seeThrough={isStarting || Boolean(tile?.firstStillUrl)}
            onRemedy={onRemedy}
          />
        )}
        {Boolean(status.stillUrl) && frame.width >= NARROWEST_WITH_CAPTION && (
          <VideoPill text={t('video.stills')} style={styles.stills} />
        )}
      </TileFrame>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  edge: {borderWidth: 1},
  stills: {bottom: 3, right: 3},
});
