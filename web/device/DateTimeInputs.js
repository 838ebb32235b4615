import moment from 'moment-timezone';
import {useState} from 'react';
import {
  StyleSheet,
  unstable_createElement as createElement,
  useColorScheme,
} from 'react-native-web';

const LAST_DATE = '9999-12-31';

// Fails every date and time schema, so a form shows an error and saves nothing.
const INVALID_VALUE = '';

/** `completeValue` turns the browser's non-empty value into the one to report. */
function PickerInput({
  value,
  onChange,
  completeValue,
  clearable,
  label,
  style,
  ...props
}) {
  // Partial input stays here until blur, so the form shows no error mid-entry.
  const [partialValue, setPartialValue] = useState(null);
  const colorScheme = useColorScheme();

  function readValue(input) {
    if (input.value) return completeValue(input.value);
    return clearable && !input.validity.badInput ? null : INVALID_VALUE;
  }

  return createElement('input', {
    ...props,
    'aria-label': label,
    value: partialValue ?? value ?? '',
    style: [styles.input, {colorScheme}, style],
    onChange({target}) {
      const nextValue = readValue(target);
      const isComplete = nextValue === (target.value || null);
      setPartialValue(isComplete ? null : target.value);
      if (isComplete) onChange(nextValue);
    },
    onBlur(event) {
      const nextValue = readValue(event.target);
      if (nextValue !== value) onChange(nextValue);
      setPartialValue(null);
      props.onBlur?.(event);
    },
  });
}

// The browser pads the year as it is typed: 2, 20, 202 arrive as 0002, 0020, 0202.
function completeYear(date) {
  if (date.startsWith('00'))
    return moment(date.slice(2), 'YY-MM-DD').format('YYYY-MM-DD');
  return date.startsWith('0') ? INVALID_VALUE : date;
}

export const DateInput = ({max, ...props}) => (
  <PickerInput
    {...props}
    type="date"
    max={max ?? LAST_DATE}
    completeValue={completeYear}
  />
);

export const TimeInput = (props) => (
  <PickerInput {...props} type="time" completeValue={(time) => time} />
);

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    minWidth: 0,
  },
});
