import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../index.js';
import DemoField from './DemoField.js';
import DoseFields from './DoseFields.js';
import EquipmentFields from './EquipmentFields.js';
import TextFields from './TextFields.js';
import {useExerciseForm} from './useExerciseForm.js';

function OpenSheet({name, onSaved, onClose}) {
  const {t} = useTranslation();
  const {form, demo, unsaved, save} = useExerciseForm({name}, onSaved);
  return (
    <Sheet
      title={t('exercises.new')}
      unsaved={unsaved}
      onClose={onClose}
      footer={<Button title={t('exercises.save')} onPress={save} />}
    >
      <TextFields form={form} lines={3} />
      <DoseFields form={form} />
      <EquipmentFields form={form} />
      <DemoField form={form} demo={demo} label={t('exercises.fields.demo')} />
    </Sheet>
  );
}

/** A sheet that creates an exercise, starting from `name`, without leaving the screen. */
export default function ExerciseForm({visible = true, ...props}) {
  return visible ? <OpenSheet {...props} /> : null;
}
