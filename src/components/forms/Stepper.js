import {mdiMinus, mdiPlus} from '@mdi/js';
import clamp from 'lodash/clamp.js';
import {useTranslation} from 'react-i18next';
import {TextInput, useWindowDimensions} from 'react-native';
import {addStep} from '../../../domain/numbers.js';
import {makeStyles, sizes, useColors} from '../../assets/styles/index.js';
import IconButton from '../common/IconButton.js';
import {bindable} from './bindable.js';
import Field, {useField} from './Field.js';
import {useNumberText} from './useNumberText.js';

const MIN_INPUT_WIDTH = 42;

/** A number to type or to step. `aria-label` can say more than the label shown. */
function Stepper({
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  decimal = !Number.isInteger(step),
  error,
  onBlur,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const minWidth = 2 * sizes.target + MIN_INPUT_WIDTH * fontScale;
  const number = useNumberText({value, onChange, min, max, decimal, onBlur});
  const {field, frame, input} = useField({
    ...props,
    error: number.problem ?? error,
    onBlur: number.onBlur,
  });

  const stepButton = (name, icon, by, atLimit) => (
    <IconButton
      icon={icon}
      size={20}
      tone="accent"
      label={t(`common.fields.${name}`, {label: input['aria-label']})}
      disabled={props.disabled || (value != null && atLimit)}
      onPress={() => number.set(clamp(addStep(value || 0, by), min, max))}
      style={styles.step}
    />
  );

  return (
    <Field {...field} frame={frame} style={[{minWidth}, field.style]}>
      {stepButton('decrease', mdiMinus, -step, value <= min)}
      <TextInput
        selectTextOnFocus
        value={number.text}
        onChangeText={number.type}
        inputMode={number.inputMode}
        enterKeyHint="done"
        readOnly={props.disabled}
        placeholderTextColor={colors.muted}
        {...input}
        style={styles.input}
      />
      {stepButton('increase', mdiPlus, step, value >= max)}
    </Field>
  );
}

export default bindable(Stepper);

const useStyles = makeStyles(({colors, radius, space, type}) => ({
  step: {borderRadius: radius.control},
  input: {
    ...type.strong,
    flexGrow: 1,
    width: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    textAlign: 'center',
    color: colors.ink,
  },
}));
