import {TextInput} from 'react-native';
import {space, type, useColors} from '../../assets/styles/index.js';
import Text from '../common/Text.js';
import {bindable} from './bindable.js';
import Field, {useField, useFieldStyles} from './Field.js';

const KINDS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  name: {autoCapitalize: 'words', autoCorrect: false},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
};

const roomFor = (lines) => ({
  minHeight: lines * type.body.lineHeight + 2 * space.md,
  textAlignVertical: 'top',
});

// iOS adds a Done button to a number pad only if it has an `enterKeyHint`.
function getReturnKeyProps(enterKeyHint = 'done') {
  // Blurring before the next input takes the focus would close the keyboard.
  const submitBehavior = enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit';
  return {enterKeyHint, submitBehavior};
}

/** Also takes TextInput's props. `kind` picks the keypad: email, name or phone. */
function TextField({
  value,
  onChange,
  kind,
  lines = 1,
  suffix,
  inputStyle,
  ...props
}) {
  const styles = useFieldStyles();
  const colors = useColors();
  const {field, frame, input} = useField(props);
  return (
    <Field {...field} frame={frame}>
      <TextInput
        value={value ?? ''}
        onChangeText={onChange}
        multiline={lines > 1}
        readOnly={props.disabled}
        placeholderTextColor={colors.muted}
        // Phones ignore aria-describedby.
        accessibilityHint={field.error || field.hint || undefined}
        {...KINDS[kind]}
        {...(lines === 1 && getReturnKeyProps(props.enterKeyHint))}
        {...input}
        style={[styles.input, lines > 1 && roomFor(lines), inputStyle]}
      />
      {Boolean(suffix) && (
        <Text tone="muted" style={styles.adornment}>
          {suffix}
        </Text>
      )}
    </Field>
  );
}

export default bindable(TextField);
