// A month with a dot on each date that has recordings. Dots appear as channels answer.
import {addDays, addMonths, format, parseISO, startOfWeek} from 'date-fns';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {ActivityIndicator, Text, useTheme} from 'react-native-paper';
import {TOUCH_SIZE} from '../../assets/styles/themes';
import {SearchFailure} from '../components/search/SearchStatus';
import {ControlButton} from '../components/video/ControlButton';
import {useDateLocale} from '../locales';
import {useRecordedDays} from '../hooks/search/useRecordings';
import {SheetModal} from './SheetModal';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// The library's own header and days are too small to tap and speak only English.
const Weekdays = () => {
  const {colors} = useTheme();
  const locale = useDateLocale();
  const sunday = startOfWeek(0);
  return (
    <View aria-hidden style={styles.row}>
      {[0, 1, 2, 3, 4, 5, 6].map(day => (
        <Text
          key={day}
          variant="bodySmall"
          style={[styles.centred, {color: colors.secondaryText}]}>
          {format(addDays(sunday, day), 'EEE', {locale})}
        </Text>
      ))}
    </View>
  );
};

const Day = ({date, state, marking: {marked, selected} = {}, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const locale = useDateLocale();
  const name = format(parseISO(date.dateString), 'PPP', {locale});
  const disabled = state === 'disabled';
  const color = marked || selected ? colors.text : colors.secondaryText;

  return (
    <Pressable
      role="button"
      aria-label={marked ? t('video.recordedDate', {date: name}) : name}
      aria-selected={Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={({pressed}) => [
        styles.day,
        pressed && {backgroundColor: colors.accentTint},
        selected && {backgroundColor: colors.button},
        disabled && styles.future,
      ]}>
      <Text
        variant={marked ? 'titleSmall' : 'bodyLarge'}
        maxFontSizeMultiplier={1.3}
        style={{color}}>
        {date.day}
      </Text>
      {marked && (
        <View
          style={[
            styles.dot,
            {backgroundColor: selected ? colors.onButton : colors.success},
          ]}
        />
      )}
    </Pressable>
  );
};

const Month = ({session, firstChannels, date, today, onPick}) => {
  const {t} = useTranslation();
  const locale = useDateLocale();
  const [month, setMonth] = useState(date.slice(0, 7));
  // The channels on screen are asked first.
  const [channels] = useState(() => [
    ...new Set([
      ...firstChannels,
      ...session.channels.map(({number}) => number),
    ]),
  ]);
  const days = useRecordedDays(session, month, channels);

  const markedDates = useMemo(() => {
    const marks = Object.fromEntries(
      [...days.found.values()].flat().map(day => [day, {marked: true}]),
    );
    return {...marks, [date]: {...marks[date], selected: true}};
  }, [days.found, date]);
  const step = months =>
    setMonth(format(addMonths(parseISO(month), months), 'yyyy-MM'));

  return (
    <>
      <View style={styles.row}>
        <ControlButton
          icon="chevron-left"
          label={t('video.previousMonth')}
          onPress={() => step(-1)}
        />
        <View style={styles.title}>
          <Text variant="titleMedium" role="heading" aria-live="polite">
            {format(parseISO(month), t('video.monthPattern'), {locale})}
          </Text>
          {days.searching && (
            <ActivityIndicator size={14} aria-label={t('video.searching')} />
          )}
        </View>
        <ControlButton
          icon="chevron-right"
          label={t('video.nextMonth')}
          disabled={month >= today.slice(0, 7)}
          onPress={() => step(1)}
        />
      </View>
      <Calendar
        key={month}
        current={`${month}-01`}
        maxDate={today}
        markedDates={markedDates}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({dateString}) => onPick(dateString)}
      />
      {days.failure && <SearchFailure search={days} />}
    </>
  );
};

export const CalendarModal = ({visible, onClose, ...monthProps}) => (
  <SheetModal visible={visible} onClose={onClose}>
    <Month {...monthProps} />
  </SheetModal>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: 4},
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  centred: {flex: 1, textAlign: 'center'},
  // Room for six weeks, so that the arrows stay put from month to month.
  calendar: {minHeight: TOUCH_SIZE * 6 + 20, paddingLeft: 0, paddingRight: 0},
  day: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {position: 'absolute', bottom: 4, width: 6, height: 6, borderRadius: 3},
  future: {opacity: 0.35},
});
