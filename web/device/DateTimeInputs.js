import {useState} from 'react';
import {
  StyleSheet,
  unstable_createElement as createElement,
  useColorScheme,
} from 'react-native-web';

const LAST_DATE = '9999-12-31';

function PickerInput({
  value,
  onChange,
  isWhole,
  clearable,
  label,
  style,
  ...props
}) {
  // What is half typed stays here, so that the form only sees whole values.
  const [typed, setTyped] = useState(null);
  const colorScheme = useColorScheme();
  return createElement('input', {
    ...props,
    'aria-label': label,
    value: typed ?? value ?? '',
    style: [styles.input, {colorScheme}, style],
    onChange({target}) {
      const isReady = target.value
        ? isWhole(target.value)
        : clearable && !target.validity.badInput;
      setTyped(isReady ? null : target.value);
      if (isReady) onChange(target.value || null);
    },
    onBlur(event) {
      // Emptying the last part of the field raises no change.
      const {value: text, validity} = event.target;
      if (clearable && value && !text && !validity.badInput) onChange(null);
      setTyped(null);
      props.onBlur?.(event);
    },
  });
}

// While 2027 is being typed, the browser reports the years 0002, 0020 and 0202.
const hasWholeYear = (date) => !date.startsWith('0');

export const DateInput = ({max, ...props}) => (
  <PickerInput
    {...props}
    type="date"
    max={max ?? LAST_DATE}
    isWhole={hasWholeYear}
  />
);

export const TimeInput = (props) => (
  <PickerInput {...props} type="time" isWhole={() => true} />
);

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    minWidth: 0,
  },
});
