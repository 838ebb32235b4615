import {StyleSheet} from 'react-native';
import {space, type} from '../../assets/styles/index.js';
import {TextField} from '../index.js';

/** A form's `code`, large and spaced. One input, so that paste and autofill work. */
export default function CodeField({form, ...props}) {
  return (
    <TextField
      form={form}
      name="code"
      autoFocus
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      inputStyle={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {...type.title, letterSpacing: space.sm, textAlign: 'center'},
});
