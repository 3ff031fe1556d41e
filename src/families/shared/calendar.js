// Turns a recorder's marks for the days of a month into dates.

/** `month` is `YYYY-MM`. `isMarked(day)` is asked of each of its days, from 1. */
export const markedDates = (month, isMarked) => {
  const [year, number] = month.split('-');
  const length = new Date(Date.UTC(year, number, 0)).getUTCDate();
  return Array.from({length}, (_, index) => index + 1)
    .filter(isMarked)
    .map(day => `${month}-${String(day).padStart(2, '0')}`);
};
