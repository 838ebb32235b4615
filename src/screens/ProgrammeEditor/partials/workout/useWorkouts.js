import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  addGroup,
  addItems,
  copiedGroup,
  newGroup,
  newItem,
  removeGroup,
  toggled,
} from '../../../../../domain/programmes/editing.js';
import {LIMITS} from '../../../../../domain/limits.js';
import {useToast} from '../../../../hooks/index.js';
import {useEditor} from '../context.js';

/** Edits to whole workouts, shared by both layouts. */
export function useWorkouts() {
  const {t} = useTranslation();
  const toast = useToast();
  const {client, editPlan, editGroup, goTo} = useEditor();

  function append(group) {
    editPlan((plan) => addGroup(plan, group));
    goTo({groupKey: group.key, reveal: true});
  }

  const itemFor = (exercise) =>
    newItem(
      exercise,
      client.lastDoses.find(({exerciseId}) => exerciseId === exercise.id)?.dose,
    );

  return {
    add: ({groups}) =>
      append(
        newGroup(
          uuid.v4(),
          t('programmes.workout.usualName', {number: groups.length + 1}),
        ),
      ),
    duplicate: (group) =>
      append(
        copiedGroup(
          group,
          uuid.v4(),
          t('programmes.workout.copyName', {name: group.name}),
        ),
      ),
    remove: ({key}) => editPlan((plan) => removeGroup(plan, key)),
    set: ({key}, fields, options) =>
      editGroup(key, (group) => ({...group, ...fields}), options),
    toggleDay: (key, weekday) =>
      editGroup(key, (group) => ({
        ...group,
        weekdays: toggled(group.weekdays, weekday),
      })),
    /** False if the workout has no room for them. */
    addExercises(key, exercises, room) {
      const fits = exercises.length <= room;
      if (fits)
        editGroup(key, (current) => addItems(current, exercises.map(itemFor)));
      else
        toast.error({
          message: t('programmes.workout.full', {most: LIMITS.items}),
        });
      return fits;
    },
  };
}
