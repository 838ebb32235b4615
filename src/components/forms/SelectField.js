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

/** On iOS a picker is a wheel, too tall to stand in a form. */
function WheelSheet({label, shown, disabled, children}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        visible={open}
        title={label}
        onClose={close}
        footer={<Button title={t('common.done')} onPress={close} />}
      >
        {children}
      </Sheet>
    </>
  );
}

/** One of `options: [{value, label}]`, chosen with the platform's own picker. */
function SelectField({value, onChange, options, placeholder, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {field, frame, input} = useField(props);
  const isWheel = Platform.OS === 'ios';
  const chosen = options.find((option) => option.value === value);
  const shown = chosen ?? {
    value: null,
    label: placeholder ?? t('common.choose'),
  };
  const offered = chosen ? options : [shown, ...options];
  const keyOf = (option) => String(option.value ?? '');

  const picker = (
    <Picker
      {...input}
      mode="dropdown"
      enabled={!props.disabled}
      selectedValue={keyOf(shown)}
      onValueChange={(_, index) => onChange(offered[index].value)}
      style={!isWheel && styles.unseen}
      itemStyle={styles.wheelItem}
    >
      {offered.map((option) => (
        <Picker.Item
          key={keyOf(option)}
          value={keyOf(option)}
          label={option.label}
        />
      ))}
    </Picker>
  );

  return (
    <Field {...field} frame={frame}>
      <Text
        aria-hidden
        numberOfLines={1}
        style={[fieldStyles.input, !chosen && styles.placeholder]}
      >
        {shown.label}
      </Text>
      <Icon path={mdiMenuDown} tone="ink" style={fieldStyles.adornment} />
      {isWheel ? (
        <WheelSheet
          label={props.label}
          shown={shown.label}
          disabled={props.disabled}
        >
          {picker}
        </WheelSheet>
      ) : (
        picker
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
    opacity: 0,
    color: colors.ink,
    backgroundColor: colors.surface,
  },
  wheelItem: {color: colors.ink},
  placeholder: {color: colors.muted},
}));
