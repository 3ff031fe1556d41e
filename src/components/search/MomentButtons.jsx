// Previous and next event, and ten seconds either way: or, on a paused single view, one frame.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectTransport} from '../../store/playbackSlice';
import {ControlButton} from '../video/ControlButton';

const JUMP_MS = 10000;

/** An event may be days away, so the button shows that it is looking. */
const EventButton = ({onFind, ...props}) => {
  const {t} = useTranslation();
  const [searches, setSearches] = useState(0);
  const find = async () => {
    setSearches(count => count + 1);
    await onFind();
    setSearches(count => count - 1);
  };
  return (
    <ControlButton
      stacked
      caption={t('video.event')}
      busy={searches > 0}
      onPress={find}
      {...props}
    />
  );
};

export const MomentButtons = ({moments, isSingle, isActive}) => {
  const {t} = useTranslation();
  const {started, paused} = useSelector(selectTransport, shallowEqual);
  const stepsFrames = isSingle && started && paused;
  const move = (direction, byMs) => ({
    disabled: !isActive || !started,
    onPress: () =>
      stepsFrames ? moments.stepFrame(direction) : moments.jumpBy(byMs),
  });

  return (
    <View style={styles.keys}>
      <EventButton
        icon="skip-previous"
        label={t('search.previousEvent')}
        disabled={!isActive}
        onFind={() => moments.jumpToEvent('reverse')}
      />
      <ControlButton
        icon={stepsFrames ? 'step-backward' : 'rewind-10'}
        label={stepsFrames ? t('search.previousFrame') : t('search.back')}
        {...move('reverse', -JUMP_MS)}
      />
      <ControlButton
        icon={stepsFrames ? 'step-forward' : 'fast-forward-10'}
        label={stepsFrames ? t('search.nextFrame') : t('search.forward')}
        {...move('forward', JUMP_MS)}
      />
      <EventButton
        icon="skip-next"
        label={t('search.nextEvent')}
        disabled={!isActive}
        onFind={() => moments.jumpToEvent('forward')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  keys: {
    flexGrow: 1,
    maxWidth: 240,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
