// What the clip sheet says: how long the clip is, how far it has got, and what it lacks.
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Text, useTheme} from 'react-native-paper';
import {LONGEST_CLIP_MS} from '../../hooks/save/clipRange';
import {failureText} from '../../locales/failureText';
import {clockText} from './ClipEditor';

const MEGABYTE = 1e6;

const lengthText = (t, ms) => {
  const seconds = Math.round(ms / 1000);
  return t('save.duration', {
    minutes: Math.floor(seconds / 60),
    seconds: String(seconds % 60).padStart(2, '0'),
  });
};

/** `tone` names a colour of the theme. */
const Line = ({tone = 'secondaryText', children}) => (
  <Text
    variant="bodyMedium"
    role={tone === 'secondaryText' ? undefined : 'alert'}
    style={{color: useTheme().colors[tone]}}>
    {children}
  </Text>
);

export const ClipHeading = ({lengthMs}) => {
  const {t} = useTranslation();
  const length = lengthText(t, lengthMs);
  return (
    <View style={styles.heading}>
      <Text variant="titleMedium" role="heading">
        {t('save.clip')}
      </Text>
      <Line>
        {lengthMs === LONGEST_CLIP_MS
          ? t('save.longest', {length})
          : t('save.length', {length})}
      </Line>
    </View>
  );
};

export const ClipGaps = ({gapMs, isEmpty}) => {
  const {t} = useTranslation();
  return (
    <Line tone="warning">
      {isEmpty
        ? t('failures.noRecording')
        : t('save.unrecorded', {length: lengthText(t, gapMs)})}
    </Line>
  );
};

export const ClipProgress = ({share, bytes}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useKeepAwake();
  const percent = Math.floor(share * 100);
  const megabytes = (bytes / MEGABYTE).toFixed(1);
  return (
    <>
      <Text variant="bodyLarge">{t('save.saving', {percent, megabytes})}</Text>
      <View>
        <ProgressBar
          progress={share}
          color={colors.accent}
          aria-label={t('save.clip')}
          style={[styles.bar, {backgroundColor: colors.card}]}
        />
      </View>
      <Line>{t('save.keepOpen')}</Line>
    </>
  );
};

export const SavedClip = ({zone, saved}) => {
  const {t} = useTranslation();
  const {name, missing, failure, notices} = saved;
  const spans = missing
    .map(({start, end}) => `${clockText(zone, start)}–${clockText(zone, end)}`)
    .join(', ');
  return (
    <>
      <Text variant="bodyLarge">{name}</Text>
      {failure && (
        <Line tone="error">
          {t('save.missing', {spans})}{' '}
          {failure.code === 'unreadable'
            ? t('save.notSent')
            : failureText(t, failure)}
        </Line>
      )}
      {notices.map(notice => (
        <Line key={notice} tone="warning">
          {t(`video.notices.${notice}`)}
        </Line>
      ))}
    </>
  );
};

export const ClipFailure = ({failure}) => {
  const {t} = useTranslation();
  const megabytes = Math.ceil(failure.lackingBytes / MEGABYTE);
  return (
    <Line tone="error">
      {megabytes ? t('save.noSpace', {megabytes}) : failureText(t, failure)}
    </Line>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  bar: {height: 8, borderRadius: 4},
});
