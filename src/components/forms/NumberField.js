import {bindable} from './bindable.js';
import TextField from './TextField.js';
import {useNumberText} from './useNumberText.js';

/** A typed number; whole unless `decimal`. */
function NumberField({
  value,
  onChange,
  min,
  max,
  decimal,
  error,
  onBlur,
  ...props
}) {
  const number = useNumberText({value, onChange, min, max, decimal, onBlur});
  return (
    <TextField
      selectTextOnFocus
      inputMode={number.inputMode}
      {...props}
      value={number.text}
      error={number.problem ?? error}
      onChange={number.type}
      onBlur={number.onBlur}
    />
  );
}

export default bindable(NumberField);
