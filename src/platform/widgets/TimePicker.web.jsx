// The browser's field for a time of day, `{hour, minute}`.

export const opensOwnDialog = false;

const twoDigits = number => String(number).padStart(2, '0');

export const TimePicker = ({value, label, textStyle, onChange}) => (
  <input
    type="time"
    required
    aria-label={label}
    defaultValue={`${twoDigits(value.hour)}:${twoDigits(value.minute)}`}
    onChange={({target}) => {
      if (target.value) {
        const [hour, minute] = target.value.split(':').map(Number);
        onChange({hour, minute});
      }
    }}
    style={{...fieldStyle, ...textStyle}}
  />
);

const fieldStyle = {
  alignSelf: 'center',
  padding: '10px 24px',
  border: '1px solid',
  borderRadius: 30,
  background: 'none',
  colorScheme: 'dark',
  fontSize: 28,
};
