import {StyleSheet, View} from 'react-native';
import Chip from '../common/Chip.js';
import {bindable} from './bindable.js';
import Field from './Field.js';

/**
 * One of `options: [{value, label}]`, or with `multiple` a list of them.
 * Children follow the options in the same row.
 */
function ChipGroup({
  value,
  onChange,
  options,
  multiple,
  disabled,
  children,
  ...field
}) {
  const chosen = multiple ? (value ?? []) : [value];
  const toggled = (pressed) =>
    chosen.includes(pressed)
      ? chosen.filter((other) => other !== pressed)
      : [...chosen, pressed];

  return (
    <Field {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            title={option.label}
            label={option.spoken}
            icon={option.icon}
            disabled={disabled}
            selected={chosen.includes(option.value)}
            onPress={() =>
              onChange(multiple ? toggled(option.value) : option.value)
            }
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

export default bindable(ChipGroup);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
