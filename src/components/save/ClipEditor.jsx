// A clip's camera, and its two ends with the keys that move them.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {formatLocalTime} from '../../core/zone';
import {moveEnd} from '../../hooks/save/clipRange';
import {ControlButton} from '../video/ControlButton';
import {StepButton} from './StepButton';

const EARLIER = [
  {byMs: -60000, unit: 'minute'},
  {byMs: -5000, unit: 'seconds'},
];
const LATER = [
  {byMs: 5000, unit: 'seconds'},
  {byMs: 60000, unit: 'minute'},
];

export const clockText = (zone, time) => formatLocalTime(zone, time).slice(11);

const ClipEnd = ({end, zone, range, reach, onMove}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const title = end === 'startMs' ? t('save.start') : t('save.end');

  const keyFor = ({byMs, unit}) => {
    const moved = moveEnd(range, end, byMs, reach);
    const way = byMs < 0 ? 'earlier' : 'later';
    return (
      <StepButton
        key={byMs}
        caption={(byMs < 0 ? '−' : '+') + t(`save.step.${unit}.caption`)}
        label={[title, t(`save.step.${unit}.${way}`)].join(', ')}
        disabled={moved[end] === range[end]}
        onStep={() => onMove(moved, end)}
      />
    );
  };

  return (
    <View style={[styles.end, {backgroundColor: colors.card}]}>
      {EARLIER.map(keyFor)}
      <View accessible aria-live="polite" style={styles.time}>
        <Text variant="bodySmall" style={{color: colors.secondaryText}}>
          {title}
        </Text>
        <Text variant="titleSmall" numberOfLines={1} adjustsFontSizeToFit>
          {clockText(zone, range[end])}
        </Text>
      </View>
      {LATER.map(keyFor)}
    </View>
  );
};

/** `onMove(range, end)` hears which end has moved. */
export const ClipEnds = props => (
  <View style={styles.ends}>
    <ClipEnd end="startMs" {...props} />
    <ClipEnd end="endMs" {...props} />
  </View>
);

/** With more than one of `cameras`, arrows go round them. */
export const ClipCamera = ({camera, cameras, onChoose}) => {
  const {t} = useTranslation();
  const arrow = (icon, label, step) =>
    cameras.length > 1 && (
      <ControlButton
        icon={icon}
        label={label}
        onPress={() =>
          onChoose(
            cameras.at((cameras.indexOf(camera) + step) % cameras.length),
          )
        }
      />
    );
  const words = [t('video.channelShort', {number: camera.number}), camera.name];

  return (
    <View style={styles.camera}>
      <Text variant="bodyLarge" numberOfLines={1} style={styles.name}>
        {words.filter(Boolean).join(' · ')}
      </Text>
      {arrow('chevron-left', t('save.previousCamera'), -1)}
      {arrow('chevron-right', t('save.nextCamera'), 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  ends: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  end: {
    flexBasis: 256,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: 26,
  },
  time: {flexBasis: 72, flexGrow: 2, alignItems: 'center'},
  camera: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},
});
