import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MEASURE_FIELDS} from '../../../domain/doses.js';
import {MEASURES} from '../../../domain/exercises/schema.js';
import {TARGET_RANGES} from '../../../domain/programmes/schema.js';
import {useOnScreen} from '../forms/bindable.js';
import {Row, SelectField, Stepper} from '../index.js';
import {usualDose} from './useExerciseForm.js';

const STEPS = {targetSeconds: 5, targetMetres: 10};

function DoseStepper({form, target, placeholder}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'defaultDose',
  });
  const [min, max] = TARGET_RANGES[target];
  useOnScreen(form, `defaultDose.${target}`);
  return (
    <Stepper
      label={t(`exercises.fields.${target}`)}
      value={field.value[target] ?? null}
      onChange={(value) => field.onChange({...field.value, [target]: value})}
      error={fieldState.error?.[target]?.message}
      placeholder={placeholder}
      min={min}
      max={max}
      step={STEPS[target]}
      decimal={target === 'targetMetres'}
      style={styles.stepper}
    />
  );
}

export default function DoseFields({form}) {
  const {t} = useTranslation();
  const measure = useWatch({control: form.control, name: 'measure'});
  const {target} = MEASURE_FIELDS[measure];
  return (
    <>
      <SelectField
        form={form}
        name="measure"
        label={t('exercises.fields.measure')}
        options={MEASURES.map((value) => ({
          value,
          label: t(`common.measures.${value}`),
        }))}
        onChange={(chosen) =>
          form.setValue('defaultDose', usualDose({measure: chosen}), {
            shouldDirty: true,
          })
        }
      />
      <Row top wrap>
        <DoseStepper form={form} target="sets" />
        <DoseStepper key={target} form={form} target={target} />
        {measure === 'reps' && (
          <DoseStepper
            form={form}
            target="holdSeconds"
            placeholder={t('exercises.fields.noHold')}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({stepper: {flexGrow: 1, flexBasis: 130}});
