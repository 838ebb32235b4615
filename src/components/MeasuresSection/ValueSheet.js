import {useTranslation} from 'react-i18next';
import {getValueRange} from '../../../domain/measures/presets.js';
import {measureValueSchema} from '../../../domain/measures/schema.js';
import {useForm, useFormat, useToast, useToday} from '../../hooks/index.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {
  useAddMeasureValueMutation,
  useDeleteMeasureValueMutation,
  useUpdateMeasureValueMutation,
} from '../../store/measures/api.js';
import {Button, DateField, FormError, NumberField, Sheet} from '../index.js';

/** Records a new value, or corrects `entry`, which is one of `measure.values`. */
export default function ValueSheet({measure, client, entry, onClose}) {
  const {t} = useTranslation();
  const toast = useToast();
  const format = useFormat(client.tz);
  const today = useToday(client.tz);
  const {formatValue} = useMeasureFormat(measure);
  const [addValue] = useAddMeasureValueMutation();
  const [updateValue] = useUpdateMeasureValueMutation();
  const [deleteValue] = useDeleteMeasureValueMutation();
  const ids = {clientId: client.id, measureId: measure.id};

  const form = useForm({
    schema: measureValueSchema,
    defaultValues: entry ?? {date: today, value: null},
    async onSubmit(fields) {
      if (entry)
        await updateValue({...ids, ...fields, valueId: entry.id}).unwrap();
      else await addValue({...ids, ...fields}).unwrap();
      onClose();
    },
  });

  async function deleteEntry() {
    const {id: valueId, date, value} = entry;
    await deleteValue({...ids, valueId}).unwrap();
    onClose();
    toast(t('measures.value.deleted'), {
      onUndo: () => addValue({...ids, date, value}).unwrap(),
    });
  }

  const previous = entry ? undefined : measure.values.at(-1);
  const hint =
    previous &&
    t('measures.value.previous', {
      value: formatValue(previous.value),
      date: format.date(previous.date, 'short'),
    });

  return (
    <Sheet
      title={t(entry ? 'measures.value.correctTitle' : 'measures.card.record')}
      subtitle={measure.name}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={
        <>
          {entry && (
            <Button
              danger
              variant="outline"
              title={t('common.delete')}
              onPress={deleteEntry}
            />
          )}
          <Button title={t('common.save')} onPress={form.submit} />
        </>
      }
    >
      <NumberField
        {...getValueRange(measure.preset)}
        decimal
        autoFocus={!entry}
        form={form}
        name="value"
        label={t('measures.value.label')}
        hint={hint}
        suffix={measure.unit}
        onSubmitEditing={form.submit}
      />
      <DateField
        form={form}
        name="date"
        label={t('measures.value.date')}
        max={today}
      />
      <FormError form={form} />
    </Sheet>
  );
}
