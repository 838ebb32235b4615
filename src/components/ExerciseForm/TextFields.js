import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {INSTRUCTIONS_LENGTH} from '../../../domain/exercises/schema.js';
import {useFormat} from '../../hooks/index.js';
import {TextField} from '../index.js';

export default function TextFields({form, lines}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  const instructions = useWatch({control: form.control, name: 'instructions'});
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('exercises.fields.name')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('instructions')}
      />
      <TextField
        form={form}
        name="instructions"
        label={t('exercises.fields.instructions')}
        placeholder={t('exercises.fields.instructionsExample')}
        hint={t('exercises.fields.length', {
          length: number([...instructions].length),
          most: number(INSTRUCTIONS_LENGTH),
        })}
        lines={lines}
      />
    </>
  );
}
