import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SET_LIMITS} from '../../../domain/logs/schema.js';
import {fromKg, toKg} from '../../../domain/numbers.js';
import {useFormat} from '../../hooks/index.js';
import {Stepper} from '../index.js';

const STEPS = {reps: 1, seconds: 5, metres: 10};
const LOAD_STEPS = {kg: 0.5, lb: 1};

export default function SetInputs({set, amounts, withLoad, onChange}) {
  const {t} = useTranslation();
  const {units} = useFormat();

  return (
    <>
      {amounts.map((field) => (
        <Stepper
          key={field}
          label={t(`logs.sets.${field}`)}
          value={set[field]}
          max={SET_LIMITS[field]}
          step={STEPS[field]}
          decimal={field === 'metres'}
          onChange={(value) => onChange(field, value)}
          style={styles.input}
        />
      ))}
      {withLoad && (
        <Stepper
          decimal
          label={t('logs.sets.load', {units})}
          value={fromKg(set.loadKg, units)}
          max={fromKg(SET_LIMITS.loadKg, units)}
          step={LOAD_STEPS[units]}
          onChange={(load) => onChange('loadKg', toKg(load, units))}
          style={styles.input}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Outweighs the tick button, which grows only when it wraps onto its own line.
  input: {flexGrow: 100, flexBasis: 130},
});
