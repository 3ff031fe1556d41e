// Eight directions, zoom and presets. The camera moves while a button is held.
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Icon, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {failureText} from '../../locales/failureText';
import {toFailure} from '../../core/RecorderError';
import {showError} from '../ToastHost';
import {useLandscape} from '../video/useFullScreen';
import {LivePanel} from './LivePanel';
import {PresetRow} from './PresetRow';

const KEY_SIZE = TOUCH_SIZE;
const KEY_GAP = 4;
const PAD_SIZE = 3 * KEY_SIZE + 2 * KEY_GAP;
const NUDGE_MS = 400;
const ACTIONS = [{name: 'activate'}];

const key = (icon, label, pan, tilt, zoom = 0) => ({
  icon,
  label,
  move: {pan, tilt, zoom},
});

const keysFor = t => ({
  directions: [
    key('arrow-top-left', t('video.upLeft'), -1, 1),
    key('arrow-up', t('video.up'), 0, 1),
    key('arrow-top-right', t('video.upRight'), 1, 1),
    key('arrow-left', t('video.left'), -1, 0),
    null,
    key('arrow-right', t('video.right'), 1, 0),
    key('arrow-bottom-left', t('video.downLeft'), -1, -1),
    key('arrow-down', t('video.down'), 0, -1),
    key('arrow-bottom-right', t('video.downRight'), 1, -1),
  ],
  zoomIn: key('plus', t('video.lensIn'), 0, 0, 1),
  zoomOut: key('minus', t('video.lensOut'), 0, 0, -1),
});

const PtzKey = ({icon, label, move, send}) => {
  const {colors} = useTheme();
  const [held, setHeld] = useState(false);
  const nudge = useRef(null);

  // However the hold ends, even by this key leaving the screen, the stop follows.
  const motor = useMemo(() => {
    let moving = false;
    const run = wanted => {
      clearTimeout(nudge.current);
      if (wanted !== moving) {
        moving = wanted;
        setHeld(wanted);
        send(wanted ? move : 'stop');
      }
    };
    return {start: () => run(true), stop: () => run(false)};
  }, [move, send]);
  useEffect(() => motor.stop, [motor]);

  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`ptz-${icon}`)
        .runOnJS(true)
        .minDuration(0)
        .maxDistance(KEY_SIZE * 2)
        .shouldCancelWhenOutside(true)
        .onBegin(motor.start)
        .onFinalize(motor.stop),
    [icon, motor],
  );

  // A screen reader cannot hold a button.
  const moveBriefly = () => {
    motor.start();
    nudge.current = setTimeout(motor.stop, NUDGE_MS);
  };

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={moveBriefly}
        style={[
          styles.key,
          {backgroundColor: held ? colors.button : colors.sheet},
        ]}>
        <Icon source={icon} size={24} color={colors.text} />
      </View>
    </GestureDetector>
  );
};

export const PtzPanel = ({client, channel, onClose}) => {
  const landscape = useLandscape();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {directions, zoomIn, zoomOut} = useMemo(() => keysFor(t), [t]);
  const onFailure = useCallback(
    error =>
      error.code !== 'cancelled' && showError(failureText(t, toFailure(error))),
    [t],
  );
  const send = useCallback(
    move => client.ptz(channel, move).catch(onFailure),
    [client, channel, onFailure],
  );

  return (
    <LivePanel title={t('video.ptz')} width={PAD_SIZE} onClose={onClose}>
      <View style={[styles.panel, landscape && styles.atFoot]}>
        {/* Above the keys, so that they do not move from under a finger when the presets come. */}
        <PresetRow client={client} channel={channel} onFailure={onFailure} />
        <View style={landscape ? styles.stackedKeys : styles.keys}>
          <View style={styles.pad}>
            {directions.map(direction =>
              direction ? (
                <PtzKey key={direction.icon} {...direction} send={send} />
              ) : (
                <View key="centre" style={styles.key}>
                  <Icon source="cctv" size={22} color={colors.secondaryText} />
                </View>
              ),
            )}
          </View>
          <View style={[styles.lens, landscape && styles.lensRow]}>
            <PtzKey {...zoomIn} send={send} />
            <Text
              variant="bodySmall"
              maxFontSizeMultiplier={1.3}
              style={{color: colors.secondaryText}}>
              {t('video.lens')}
            </Text>
            <PtzKey {...zoomOut} send={send} />
          </View>
        </View>
      </View>
    </LivePanel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 8},
  atFoot: {flex: 1, justifyContent: 'flex-end'},
  stackedKeys: {gap: 8},
  keys: {flexDirection: 'row', justifyContent: 'center', gap: 32},
  pad: {
    width: PAD_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: KEY_GAP,
  },
  lens: {alignItems: 'center', justifyContent: 'space-between'},
  lensRow: {flexDirection: 'row-reverse'},
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: KEY_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
