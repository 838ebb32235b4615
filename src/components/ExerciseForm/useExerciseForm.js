import {doseFor, exerciseSchema} from '../../../domain/exercises/schema.js';
import {z} from '../../../domain/fields.js';
import {newItem} from '../../../domain/programmes/editing.js';
import {useForm} from '../../hooks/index.js';
import {useSaveExerciseMutation} from '../../store/exercises/api.js';
import {useDemoUpload} from './useDemoUpload.js';

/** Equipment as it is typed: "ball, foam roller". */
export const namesIn = (text) =>
  text
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean);

const formSchema = exerciseSchema.extend({
  otherEquipment: z.string().transform(namesIn),
});

export const usualDose = (exercise) =>
  doseFor(exercise.measure, newItem(exercise));

const valuesOf = ({
  name = '',
  instructions = '',
  mediaUrl = null,
  measure = 'reps',
  equipment = [],
  defaultDose,
}) => ({
  name,
  instructions,
  mediaUrl,
  measure,
  equipment,
  defaultDose: usualDose({measure, defaultDose}),
  otherEquipment: '',
});

/** Edits `exercise`, or creates one if it has no id. */
export function useExerciseForm(exercise, onSaved) {
  const [saveExercise] = useSaveExerciseMutation();
  const form = useForm({
    schema: formSchema,
    values: valuesOf(exercise),
    resetOptions: {keepDirtyValues: true},
    async onSubmit({otherEquipment, ...values}) {
      // What was typed but not yet added counts too.
      const equipment = [...values.equipment, ...otherEquipment];
      onSaved(
        await saveExercise({...values, equipment, id: exercise.id}).unwrap(),
      );
    },
  });
  const demo = useDemoUpload((url) =>
    form.setValue('mediaUrl', url, {shouldDirty: true}),
  );

  return {
    form,
    demo,
    unsaved: form.isDirty || demo.progress !== null,
    async save() {
      if (await demo.finished()) await form.submit();
    },
  };
}
