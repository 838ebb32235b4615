import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isShownInKilometres} from '../../../domain/doseText.js';
import {SET_LIMITS} from '../../../domain/logs/schema.js';
import {amountsOf} from '../../../domain/logs/session.js';
import {fromKg, toKg} from '../../../domain/numbers.js';
import {useFormat} from '../../hooks/index.js';
import {Stepper} from '../index.js';

const STEPS = {reps: 1, seconds: 5, metres: 10, kilometres: 0.1};
const LOAD_STEPS = {kg: 0.5, lb: 1};

const toKilometres = (metres) => (metres == null ? metres : metres / 1000);
const toMetres = (kilometres) =>
  kilometres == null ? kilometres : Math.round(kilometres * 1000);

export default function SetInputs({set, item, withLoad, onChange}) {
  const {t} = useTranslation();
  const {units} = useFormat();

  // A distance is entered in the unit that its target is shown in.
  const getAmountProps = (field) =>
    field === 'metres' && isShownInKilometres(item.targetMetres)
      ? {
          label: t('logs.sets.kilometres'),
          value: toKilometres(set.metres),
          max: toKilometres(SET_LIMITS.metres),
          step: STEPS.kilometres,
          onChange: (kilometres) => onChange(field, toMetres(kilometres)),
        }
      : {
          label: t(`logs.sets.${field}`),
          value: set[field],
          max: SET_LIMITS[field],
          step: STEPS[field],
          onChange: (value) => onChange(field, value),
        };

  return (
    <>
      {amountsOf(item).map((field) => (
        <Stepper
          key={field}
          {...getAmountProps(field)}
          decimal={field === 'metres'}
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
