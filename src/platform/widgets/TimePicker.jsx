// The phone's picker for a time of day, `{hour, minute}`: a dialog on Android, a wheel on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';

export const opensOwnDialog = Platform.OS === 'android';

// No zone changed its clocks on this date, so every time of day exists.
const toDate = ({hour, minute}) => new Date(2010, 0, 20, hour, minute);

export const TimePicker = ({value, label, language, onChange, onDismiss}) => {
  // Android opens its dialog afresh whenever a callback changes.
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {onChange, onDismiss};
  });
  const change = useCallback(
    (event, date) =>
      latest.current.onChange({
        hour: date.getHours(),
        minute: date.getMinutes(),
      }),
    [],
  );
  const dismiss = useCallback(() => latest.current.onDismiss?.(), []);

  return (
    <DateTimePicker
      mode="time"
      display={opensOwnDialog ? 'default' : 'spinner'}
      is24Hour
      themeVariant="dark"
      locale={language}
      accessibilityLabel={label}
      value={toDate(value)}
      onValueChange={change}
      onDismiss={dismiss}
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
