import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
} from '@mdi/js';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import Icon from '../common/Icon.js';
import Titles from '../common/Titles.js';
import Touchable from '../common/Touchable.js';
import {bindable} from './bindable.js';
import Field from './Field.js';

const BOXES = {
  checkbox: [mdiCheckboxBlankOutline, mdiCheckboxMarked],
  radio: [mdiRadioboxBlank, mdiRadioboxMarked],
};

function Toggle({value, onChange, error, ...props}) {
  return (
    <Field error={error}>
      <Touchable
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        {...props}
      />
    </Field>
  );
}

function Track({on}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** The switch alone: its `label` is only spoken. */
export const Switch = bindable(function Switch(props) {
  const styles = useStyles();
  return (
    <Toggle role="switch" {...props} style={styles.alone}>
      <Track on={props.value} />
    </Toggle>
  );
});

/** A label and a switch, pressed as one. `padded` suits a list Card. */
export const SwitchRow = bindable(function SwitchRow({hint, padded, ...props}) {
  const styles = useStyles();
  return (
    <Toggle
      role="switch"
      accessibilityHint={hint}
      {...props}
      style={[styles.row, padded ? styles.padded : styles.bare]}
    >
      <Titles title={props.label} subtitle={hint} variant="strong" />
      <Track on={props.value} />
    </Toggle>
  );
});

/** With `role="radio"` it is one choice among several. */
export const Checkbox = bindable(function Checkbox({
  role = 'checkbox',
  hint,
  padded,
  right,
  ...props
}) {
  const styles = useStyles();
  return (
    <Toggle
      role={role}
      accessibilityHint={hint}
      {...props}
      style={[styles.row, padded ? styles.padded : styles.bare]}
    >
      <Icon
        path={BOXES[role][props.value ? 1 : 0]}
        tone={props.value ? 'accent' : 'muted'}
      />
      <Titles title={props.label} subtitle={hint} />
      {right && <View>{right}</View>}
    </Toggle>
  );
});

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  alone: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
  bare: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  padded: {paddingHorizontal: sizes.cardPadding, paddingVertical: space.md},
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimary,
  },
}));
