import {mdiMenuDown} from '@mdi/js';
import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import Text from '../common/Text.js';
import Touchable from '../common/Touchable.js';
import Sheet from '../overlays/Sheet.js';
import {bindable} from './bindable.js';
import Field, {useField, useFieldStyles} from './Field.js';

const getKey = (option) => String(option.value ?? '');

function OptionPicker({options, selected, onSelect, ...props}) {
  return (
    <Picker
      {...props}
      selectedValue={getKey(selected)}
      onValueChange={(_, index) => onSelect(options[index])}
    >
      {options.map((option) => (
        <Picker.Item
          key={getKey(option)}
          value={getKey(option)}
          label={option.label}
        />
      ))}
    </Picker>
  );
}

/** On iOS a picker is a wheel, too tall for a form. It calls `onSelect` only on Done. */
function WheelSheet({label, disabled, options, selected, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [wheelOption, setWheelOption] = useState(null);
  const close = () => setWheelOption(null);

  function confirmOption() {
    close();
    onSelect(wheelOption);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={selected.label}
        disabled={disabled}
        onPress={() => setWheelOption(selected)}
        style={StyleSheet.absoluteFill}
      />
      {wheelOption && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button title={t('common.done')} onPress={confirmOption} />}
        >
          <OptionPicker
            accessibilityLabel={label}
            options={options}
            selected={wheelOption}
            onSelect={setWheelOption}
            itemStyle={styles.wheelItem}
          />
        </Sheet>
      )}
    </>
  );
}

/** One of `options: [{value, label}]`, chosen with the platform's own picker. */
function SelectField({value, onChange, options, placeholder, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {field, frame, input} = useField(props);
  const chosen = options.find((option) => option.value === value);
  const selected = chosen ?? {
    value: null,
    label: placeholder ?? t('common.choose'),
  };
  const pickerProps = {
    options: chosen ? options : [selected, ...options],
    selected,
    onSelect(option) {
      if (option.value !== selected.value) onChange(option.value);
    },
  };

  return (
    <Field {...field} frame={frame}>
      <Text
        aria-hidden
        numberOfLines={1}
        style={[fieldStyles.input, !chosen && styles.placeholder]}
      >
        {selected.label}
      </Text>
      <Icon path={mdiMenuDown} tone="ink" style={fieldStyles.adornment} />
      {Platform.OS === 'ios' ? (
        <WheelSheet
          {...pickerProps}
          label={props.label}
          disabled={props.disabled}
        />
      ) : (
        <OptionPicker
          {...input}
          {...pickerProps}
          // Android's picker ignores aria-label.
          accessibilityLabel={props.label}
          mode="dropdown"
          enabled={!props.disabled}
          style={styles.unseen}
        />
      )}
    </Field>
  );
}

export default bindable(SelectField);

const useStyles = makeStyles(({colors, type}) => ({
  // The real picker lies unseen over the drawn field, and takes its taps.
  unseen: {
    ...type.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    color: colors.ink,
    backgroundColor: colors.surface,
  },
  wheelItem: {color: colors.ink},
  placeholder: {color: colors.muted},
}));
