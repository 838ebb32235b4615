import {TARGET_FIELDS} from '../doses.js';
import {date, line, orNull, recordId, text, wholeNumber, z} from '../fields.js';
import {LIMITS} from '../limits.js';

export const SIDES = ['left', 'right', 'each'];

/** The lowest and highest value of each numeric target. */
export const TARGET_RANGES = {
  sets: [1, LIMITS.sets],
  targetReps: [1, 1000],
  targetSeconds: [1, 86_400],
  targetMetres: [1, 500_000],
  targetLoadKg: [0, 1000],
  holdSeconds: [0, 3600],
  restSeconds: [0, 3600],
};

const whole = (field) => wholeNumber(...TARGET_RANGES[field]);
const decimal = (field) =>
  z.number().min(TARGET_RANGES[field][0]).max(TARGET_RANGES[field][1]);

const week = wholeNumber(1, LIMITS.weeks);

export const workoutId = z
  .string()
  .regex(
    /^[\w-]{1,64}$/,
    'Use up to 64 letters, digits, hyphens or underscores.',
  );

export const versionNumber = wholeNumber(1, 1_000_000);

const optionalTargets = (optional) => ({
  targetReps: optional(whole('targetReps')),
  targetSeconds: optional(whole('targetSeconds')),
  targetMetres: optional(decimal('targetMetres')),
  targetLoadKg: optional(decimal('targetLoadKg')),
  holdSeconds: optional(whole('holdSeconds')),
  restSeconds: optional(whole('restSeconds')),
  resistance: optional(text(40)),
});

const stepSchema = z.object({
  fromWeek: week,
  sets: whole('sets').optional(),
  ...optionalTargets((schema) => schema.nullish()),
});

const allDifferent = (values) => new Set(values).size === values.length;

export const itemSchema = z.object({
  exerciseId: recordId,
  order: wholeNumber(0, 10_000).optional(),
  sets: whole('sets'),
  ...optionalTargets(orNull),
  side: orNull(z.enum(SIDES)),
  notes: text(500).default(''),
  steps: z
    .array(stepSchema)
    .max(LIMITS.weeks)
    .refine(
      (steps) => allDifferent(steps.map(({fromWeek}) => fromWeek)),
      'Two steps start in the same week.',
    )
    .default([]),
});

export const workoutSchema = z.object({
  id: workoutId.optional(),
  groupId: workoutId.nullish(),
  name: line(80, 'Give the workout a name.'),
  weekday: wholeNumber(1, 7),
  weekNumbers: z.array(week).max(LIMITS.weeks).default([]),
  items: z
    .array(itemSchema)
    .max(LIMITS.items, `A workout holds at most ${LIMITS.items} exercises.`)
    .refine(
      (items) => allDifferent(items.map(({order}, index) => order ?? index)),
      'Two exercises have the same order.',
    ),
});

const workoutsSchema = z
  .array(workoutSchema)
  .max(
    LIMITS.workouts,
    `A programme holds at most ${LIMITS.workouts} workouts.`,
  )
  .refine(
    (workouts) => allDifferent(workouts.flatMap(({id}) => id ?? [])),
    'Two workouts have the same id.',
  );

const toArray = (value) => (Array.isArray(value) ? value : []);

// Runs on unvalidated input: a step of 3 bytes of JSON takes hundreds to validate or store.
function checkStepCount(workouts, context) {
  const stepCount = toArray(workouts)
    .flatMap((workout) => toArray(workout?.items))
    .reduce((count, item) => count + toArray(item?.steps).length, 0);
  if (stepCount > LIMITS.steps) {
    context.addIssue({
      code: 'custom',
      message: `A programme holds at most ${LIMITS.steps.toLocaleString('en-GB')} changes of dose.`,
    });
  }
  return workouts;
}

/** What one version holds. */
export const programmeSchema = z.object({
  title: line(120, 'Give the programme a title.'),
  startDate: date,
  weeks: week,
  workouts: z.preprocess(checkStepCount, workoutsSchema),
});

/** In week order, each with all its targets: one left out carries on unchanged. */
export function completeSteps(item) {
  let previous = item;
  return [...item.steps]
    .sort((a, b) => a.fromWeek - b.fromWeek)
    .map((step) => {
      const complete = {fromWeek: step.fromWeek};
      for (const field of TARGET_FIELDS) {
        complete[field] =
          step[field] === undefined ? previous[field] : step[field];
      }
      complete.resistance ||= null;
      previous = complete;
      return complete;
    });
}

/** What stops a draft from being published, by field. Empty if nothing does. */
export function publishProblems({weeks, workouts}) {
  if (workouts.length === 0)
    return {workouts: 'Add a workout before publishing.'};
  const problems = {};
  workouts.forEach(({name, items, weekNumbers}, index) => {
    if (items.length === 0) {
      problems[`workouts.${index}.items`] =
        `Add an exercise to “${name}” before publishing.`;
    }
    if (
      weekNumbers.length > 0 &&
      weekNumbers.every((number) => number > weeks)
    ) {
      problems[`workouts.${index}.weekNumbers`] =
        `“${name}” is only in weeks after the programme ends.`;
    }
  });
  return problems;
}
