import {useTranslation} from 'react-i18next';
import {getNextStage} from '../../../domain/measures/criteria.js';
import {getValueRange} from '../../../domain/measures/presets.js';
import {
  DIRECTIONS,
  measureSchema,
  newMeasureSchema,
} from '../../../domain/measures/schema.js';
import {useForm} from '../../hooks/index.js';
import {
  useCreateMeasureMutation,
  useUpdateMeasureMutation,
} from '../../store/measures/api.js';
import {
  Button,
  ChipGroup,
  FormError,
  NumberField,
  Sheet,
  SwitchRow,
  TextField,
} from '../index.js';

function CustomFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="unit"
        label={t('measures.form.unit')}
        hint={t('measures.form.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipGroup
        form={form}
        name="direction"
        label={t('measures.form.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`measures.form.directions.${value}`),
        }))}
      />
    </>
  );
}

function CriterionSwitch({form, stage}) {
  const {t} = useTranslation();
  return (
    <SwitchRow
      label={t('measures.form.criterion', {stage: t(`common.stages.${stage}`)})}
      hint={t('measures.form.criterionHint')}
      value={form.watch('criterionStage') === stage}
      onChange={(isOn) =>
        form.setValue('criterionStage', isOn ? stage : null, {
          shouldDirty: true,
        })
      }
    />
  );
}

/** Edits `measure`, or creates it if it has no `id`. */
export default function MeasureSheet({measure, client, onClose}) {
  const {t} = useTranslation();
  const [createMeasure] = useCreateMeasureMutation();
  const [updateMeasure] = useUpdateMeasureMutation();
  const {id: measureId, preset} = measure;
  const isNew = measureId === undefined;
  const nextStage = getNextStage(client.stage);
  const form = useForm({
    schema: isNew ? newMeasureSchema : measureSchema,
    defaultValues: {...measure, firstValue: null},
    async onSubmit(fields) {
      const saveMeasure = isNew ? createMeasure : updateMeasure;
      // Only nextStage has a switch, so another stage's criterion is cleared with its target.
      const isCriterionCleared =
        fields.target === null && fields.criterionStage !== nextStage;
      const criterionStage = isCriterionCleared ? null : fields.criterionStage;
      await saveMeasure({
        ...fields,
        criterionStage,
        clientId: client.id,
        measureId,
      }).unwrap();
      onClose();
    },
  });
  const nameKey = preset === 'ownActivity' ? 'activity' : 'name';
  const numberProps = {
    form,
    decimal: true,
    suffix: form.watch('unit'),
    ...getValueRange(preset),
  };

  return (
    <Sheet
      title={t(isNew ? 'measures.add' : 'measures.form.editTitle')}
      subtitle={preset && t(`measures.presets.${preset}.hint`)}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={form.submit} />}
    >
      <TextField
        form={form}
        name="name"
        label={t(`measures.form.${nameKey}`)}
        hint={t(`measures.form.${nameKey}Hint`)}
      />
      {preset === null && <CustomFields form={form} />}
      {isNew && (
        <NumberField
          {...numberProps}
          name="firstValue"
          label={t('measures.form.firstValue')}
        />
      )}
      <NumberField
        {...numberProps}
        name="target"
        label={t('measures.form.target')}
      />
      {nextStage && <CriterionSwitch form={form} stage={nextStage} />}
      <FormError form={form} />
    </Sheet>
  );
}
