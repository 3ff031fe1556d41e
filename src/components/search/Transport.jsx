// Fast reverse, reverse, pause, play and fast forward, with the speed and the audio toggle.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {shallowEqual, useSelector} from 'react-redux';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {selectTransport} from '../../store/playbackSlice';
import {ControlButton} from '../video/ControlButton';

const reverseIcon = ({size, color}) => (
  <View style={styles.mirrored}>
    <Icon source="play" size={size} color={color} />
  </View>
);

/** `onPlay` gets `{direction, fast}`. */
export const Transport = ({grid, canPlay, canReverse, onPlay, onPause}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {started, paused, direction, speed} = useSelector(
    selectTransport,
    shallowEqual,
  );

  const playButton = (way, fast) => ({
    selected: !paused && direction === way && speed > 1 === fast,
    disabled: !canPlay || (way === 'reverse' && !(canReverse && started)),
    onPress: () => onPlay({direction: way, fast}),
  });

  return (
    <View style={styles.transport}>
      <Text
        variant="titleSmall"
        aria-label={t('video.speed', {speed})}
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={[styles.speed, speed > 1 && {color: colors.accent}]}>
        {`${speed}×`}
      </Text>
      <View style={[styles.keys, {backgroundColor: colors.card}]}>
        <ControlButton
          icon="rewind"
          label={t('video.fastReverse')}
          {...playButton('reverse', true)}
        />
        <ControlButton
          icon={reverseIcon}
          label={t('video.reverse')}
          {...playButton('reverse', false)}
        />
        <ControlButton
          icon="pause"
          label={t('video.pause')}
          selected={started && paused}
          disabled={!started}
          onPress={onPause}
        />
        <ControlButton
          icon="play"
          label={t('video.play')}
          {...playButton('forward', false)}
        />
        <ControlButton
          icon="fast-forward"
          label={t('video.fastForward')}
          {...playButton('forward', true)}
        />
      </View>
      <ControlButton
        icon={grid.audioOn ? 'volume-high' : 'volume-off'}
        label={t('video.audio')}
        selected={grid.audioOn}
        onPress={() => grid.actions.audioToggled()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  transport: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  speed: {minWidth: 32, textAlign: 'center'},
  keys: {
    flexGrow: 1,
    maxWidth: 300,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: TOUCH_SIZE / 2,
  },
  mirrored: {transform: [{scaleX: -1}]},
});
