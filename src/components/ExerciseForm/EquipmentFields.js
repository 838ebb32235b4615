import {mdiPlus} from '@mdi/js';
import upperFirst from 'lodash/upperFirst.js';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {equipmentOf} from '../../../domain/exercises/search.js';
import {useListExercisesQuery} from '../../store/exercises/api.js';
import {Button, ChipGroup, Column, Row, TextField} from '../index.js';
import {namesIn} from './useExerciseForm.js';

export default function EquipmentFields({form, hideLabel}) {
  const {t} = useTranslation();
  const {currentData: library = []} = useListExercisesQuery();
  const [chosen, typed] = useWatch({
    control: form.control,
    name: ['equipment', 'otherEquipment'],
  });
  const usual = t('exercises.usualEquipment', {returnObjects: true});
  const offered = equipmentOf([
    {equipment: chosen},
    ...library,
    {equipment: usual},
  ]);

  function addTyped() {
    const equipment = equipmentOf([
      {equipment: [...chosen, ...namesIn(typed)]},
    ]);
    form.setValue('equipment', equipment, {shouldDirty: true});
    form.setValue('otherEquipment', '', {shouldDirty: true});
  }

  return (
    <Column gap="sm">
      <ChipGroup
        form={form}
        name="equipment"
        multiple
        label={t('exercises.fields.equipment')}
        hideLabel={hideLabel}
        options={offered.map((value) => ({value, label: upperFirst(value)}))}
      />
      <Row top>
        <Column grow>
          <TextField
            form={form}
            name="otherEquipment"
            hideLabel
            label={t('exercises.fields.otherEquipment')}
            placeholder={t('exercises.fields.otherEquipment')}
            autoCapitalize="none"
            enterKeyHint="done"
            onSubmitEditing={addTyped}
          />
        </Column>
        <Button
          variant="outline"
          icon={mdiPlus}
          title={t('common.add')}
          label={t('exercises.fields.addEquipment')}
          disabled={namesIn(typed).length === 0}
          onPress={addTyped}
        />
      </Row>
    </Column>
  );
}
