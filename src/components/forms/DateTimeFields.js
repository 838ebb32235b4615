import {space} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/useDevice.js';
import {bindable} from './bindable.js';
import Field, {useField, useFieldStyles} from './Field.js';

// A browser's picker is taller and wider than its text.
const SNUG = {paddingVertical: space.md - 1, paddingRight: space.sm};

const framed = (inputName) =>
  bindable(function PickerField({value, ...props}) {
    const styles = useFieldStyles();
    const Input = useDevice()[inputName];
    const {field, frame, input} = useField(props);
    return (
      <Field {...field} frame={frame}>
        <Input
          {...input}
          label={props.label}
          value={value ?? null}
          disabled={props.disabled}
          style={[styles.input, SNUG]}
        />
      </Field>
    );
  });

/** 'YYYY-MM-DD' or null, between an optional `min` and `max`. */
export const DateField = framed('DateInput');

/** 'HH:MM' or null. */
export const TimeField = framed('TimeInput');
