// The day that Search shows, by the recorder's clock. It starts as the recorder's today.
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {
  dateAt,
  dayBounds,
  formatOffset,
  offsetMinutesAt,
} from '../../core/zone';

const differsFromPhone = (zone, time) =>
  offsetMinutesAt(zone, time) !== -new Date(time).getTimezoneOffset();

/** `foreignOffset` is the recorder's UTC offset when the phone's is another. All are null until it connects. */
export const useRecorderDay = info => {
  const chosenDate = useSelector(state => state.playback.date);
  const zone = info?.zone ?? null;
  const today = zone && dateAt(zone, Date.now() + info.skewMs);
  const date = zone && (chosenDate ?? today);

  // Each report from the recorder brings an equal zone in a new object.
  const {startMs, endMs} = date ? dayBounds(zone, date) : {};
  const day = useMemo(
    () => (startMs === undefined ? null : {startMs, endMs}),
    [startMs, endMs],
  );

  const isForeign =
    day && [startMs, endMs - 1].some(time => differsFromPhone(zone, time));
  const foreignOffset = isForeign
    ? formatOffset(offsetMinutesAt(zone, (startMs + endMs) / 2))
    : null;
  return {zone, today, date, day, foreignOffset};
};
