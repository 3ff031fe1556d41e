// The date and the time on screen. Each is also the button that changes it.
import {format, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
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
        icon="calendar-month-outline"
        caption={dateText}
        label={`${t('video.date')}, ${dateText}`}
        style={styles.date}
        onPress={onPickDate}
      />
      <ControlButton
        icon="clock-outline"
        caption={time ?? t('video.startTime')}
        label={[t('video.startTime'), time].filter(Boolean).join(', ')}
        style={styles.time}
        onPress={onPickTime}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  date: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 10},
  time: {minWidth: 116, paddingHorizontal: 10},
});
