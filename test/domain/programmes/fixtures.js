// A fixed plan, and helpers that edit it.
import {storedWorkout} from '../../../domain/programmes/content.js';
import {
  addItems,
  changeGroup,
  changeItem,
  newGroup,
  newItem,
} from '../../../domain/programmes/editing.js';
import {contentOf} from '../../../domain/programmes/plan.js';
import {programmeSchema} from '../../../domain/programmes/schema.js';
import {setTargets} from '../../../domain/programmes/weekly.js';

export const WEEK_COUNT = 8;

export const EXERCISES = [
  'Wall squat',
  'Step-up',
  'Glute bridge',
  'Calf raise',
].map((name, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  name,
  measure: name === 'Wall squat' ? 'time' : 'reps',
}));
export const [WALL_SQUAT, STEP_UP, GLUTE_BRIDGE, CALF_RAISE] = EXERCISES;

const exercisesById = new Map(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

const createGroup = (groupId, name, weekdays, exercises) =>
  addItems(
    {...newGroup(groupId, name), weekdays},
    exercises.map((exercise) => newItem(exercise)),
  );

export const KNEE_PLAN = {
  title: 'Knee rehab',
  startDate: '2027-03-01',
  weeks: WEEK_COUNT,
  groups: [
    createGroup(
      'strength',
      'Strength',
      [1, 4],
      [WALL_SQUAT, STEP_UP, GLUTE_BRIDGE],
    ),
    createGroup('mobility', 'Mobility', [2], [CALF_RAISE]),
  ],
};

export const [STRENGTH_GROUP] = KNEE_PLAN.groups;
export const [, STEP_UP_ITEM, GLUTE_BRIDGE_ITEM] = STRENGTH_GROUP.items;

/** Converts `plan` to the version that the server would store. */
export function toVersion(plan) {
  const content = programmeSchema.parse(contentOf(plan));
  return {
    ...content,
    workouts: content.workouts.map((workout) =>
      storedWorkout(workout, exercisesById),
    ),
  };
}

export const editStrengthGroup = (plan, edit) =>
  changeGroup(plan, STRENGTH_GROUP.key, edit);

export const editStepUp = (plan, edit) =>
  editStrengthGroup(plan, (group) => changeItem(group, STEP_UP_ITEM.key, edit));

export const setStepUpTargets = (plan, targets, week = 1) =>
  editStepUp(plan, (item) => setTargets(item, targets, {week}));
