// A version's content as it is stored: {title, startDate, weeks, workouts}.
import isEqual from 'lodash/isEqual.js';
import {MEASURE_FIELDS, risingWeeks} from '../doses.js';
import {completeSteps} from './schema.js';

const itemsOf = (workouts) => workouts.flatMap(({items}) => items);

export const exerciseIdsOf = (workouts) => [
  ...new Set(itemsOf(workouts).map(({exerciseId}) => exerciseId)),
];

// The library's measure is only a default: an item dosed in seconds stays timed.
export const measureOf = (item, exercise) =>
  [exercise.measure, ...Object.keys(MEASURE_FIELDS)].find(
    (measure) => item[MEASURE_FIELDS[measure].target] != null,
  ) ?? exercise.measure;

/** A checked workout as a version keeps it, with each exercise's name and measure. */
export const storedWorkout = (workout, exercisesById) => ({
  id: workout.id,
  groupId: workout.groupId ?? workout.id,
  name: workout.name,
  weekday: workout.weekday,
  weekNumbers: [...new Set(workout.weekNumbers)].sort((a, b) => a - b),
  items: workout.items
    .map((item, index) => {
      const exercise = exercisesById.get(item.exerciseId);
      return {
        ...item,
        name: exercise.name,
        measure: measureOf(item, exercise),
        order: item.order ?? index,
        resistance: item.resistance || null,
        steps: completeSteps(item),
      };
    })
    .sort((a, b) => a.order - b.order),
});

const LIKENESSES = [
  (a, b) => a.name === b.name && a.weekday === b.weekday,
  (a, b) => a.weekday === b.weekday,
  (a, b) => a.name === b.name,
];

/** Gives each workout without an id that of its likeness in the last version, or a new one. */
export function withIds(workouts, earlierWorkouts, newId) {
  const ids = workouts.map(({id}) => id);
  const taken = new Set(ids);
  for (const isLike of LIKENESSES) {
    workouts.forEach((workout, index) => {
      ids[index] ??= earlierWorkouts.find(
        (earlier) => !taken.has(earlier.id) && isLike(earlier, workout),
      )?.id;
      taken.add(ids[index]);
    });
  }
  return workouts.map((workout, index) => ({
    ...workout,
    id: ids[index] ?? newId(),
  }));
}

// Renaming an exercise in the library is no change to a programme.
const prescriptionOf = ({title, startDate, weeks, workouts}) => ({
  title,
  startDate,
  weeks,
  workouts: workouts.map(({programmeId, items, ...workout}) => ({
    ...workout,
    items: items.map(({name, measure, ...item}) => item),
  })),
});

export const isSameContent = (a, b) =>
  isEqual(prescriptionOf(a), prescriptionOf(b));

/** All that a schedule needs to know of a published version. */
export const outlineOf = (
  {id, version, title, startDate, weeks, workouts},
  publishedOn,
) => ({
  programmeId: id,
  version,
  publishedOn,
  title,
  startDate,
  weeks,
  workouts: workouts.map(({id, name, weekday, weekNumbers}) => ({
    id,
    name,
    weekday,
    weekNumbers,
  })),
  risingWeeks: risingWeeks(itemsOf(workouts)).filter((week) => week <= weeks),
});
