// The date and the time on screen. Each is also the button that changes it.
import {format, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CARD_RADIUS} from '../../../assets/styles/themes';
import {useDateLocale} from '../../locales';
import {formatLocalTime} from '../../core/zone';
import {ControlButton} from '../video/ControlButton';

export const WhenButtons = ({zone, date, onPickDate, onPickTime}) => {
  const {t} = useTranslation();
  const locale = useDateLocale();
  const time = useSelector(({playback: {position}}) =>
    position === null ? null : formatLocalTime(zone, position).slice(11),
  );
  const dateText = format(parseISO(date), t('video.datePattern'), {locale});

  return (
    <View style={styles.row}>
      <ControlButton
        caption={dateText}
        label={`${t('video.date')}, ${dateText}`}
        style={styles.date}
        onPress={onPickDate}
      />
      <ControlButton
        caption={time ?? t('video.startTime')}
        label={[t('video.startTime'), time].filter(Boolean).join(', ')}
        style={styles.time}
        onPress={onPickTime}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexShrink: 1, flexDirection: 'row', gap: 4},
  date: {flexShrink: 1, paddingHorizontal: 8, borderRadius: CARD_RADIUS},
  time: {minWidth: 80, paddingHorizontal: 8, borderRadius: CARD_RADIUS},
});
