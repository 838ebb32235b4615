import {randomUUID} from 'node:crypto';
import {MEASURE_FIELDS} from '../../../domain/doses.js';
import {drawingUrlOf} from '../../../domain/media/urls.js';
import {
  exerciseIdsOf,
  storedWorkout,
} from '../../../domain/programmes/content.js';
import {workoutSchema} from '../../../domain/programmes/schema.js';
import {inTransaction} from '../../database/transaction.js';
import {starterExercises} from './catalogue/index.js';
import {starterTemplates} from './templates.js';

const originals = new Map(
  starterExercises.map((exercise) => [exercise.key, exercise]),
);

function itemOf(exercise, [sets, first, rise = 0, highest = first], weeks) {
  const {measure, defaultDose} = originals.get(exercise.starterKey);
  const {target} = MEASURE_FIELDS[measure];
  const amountIn = (week) => Math.min(first + rise * (week - 1), highest);
  const steps = [];
  for (
    let week = 2;
    week <= weeks && amountIn(week) > amountIn(week - 1);
    week++
  ) {
    steps.push({fromWeek: week, [target]: amountIn(week)});
  }
  return {
    ...defaultDose,
    exerciseId: exercise.id,
    sets,
    [target]: first,
    steps,
  };
}

function workoutsOf({weeks, workouts}, exercises) {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const byKey = new Map(
    exercises.map((exercise) => [exercise.starterKey, exercise]),
  );
  return workouts.flatMap(({name, weekdays, items: doses}) => {
    const groupId = randomUUID();
    const items = Object.entries(doses).map(([key, dose]) =>
      itemOf(byKey.get(key), dose, weeks),
    );
    return weekdays.map((weekday) =>
      storedWorkout(
        workoutSchema.parse({id: randomUUID(), groupId, name, weekday, items}),
        byId,
      ),
    );
  });
}

// One that was deleted while in use comes back as its owner left it.
const addExercises = ({db}, pro) =>
  db
    .insertInto('exercises')
    .values(
      starterExercises.map(({key, drawing, ...fields}) => ({
        ...fields,
        ownerProId: pro.id,
        starterKey: key,
        mediaUrl: drawingUrlOf(key),
        mediaType: 'image',
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['ownerProId', 'starterKey'])
        .doUpdateSet({deletedAt: null})
        .where('exercises.deletedAt', 'is not', null),
    )
    .returning('id')
    .execute();

async function addTemplates({db, clock}, pro) {
  const exercises = await db
    .selectFrom('exercises')
    .select(['id', 'name', 'measure', 'starterKey'])
    .where('ownerProId', '=', pro.id)
    .where('starterKey', 'is not', null)
    .execute();
  const added = await db
    .insertInto('templates')
    .values(
      starterTemplates.map((template) => ({
        ownerProId: pro.id,
        starter: true,
        starterKey: template.key,
        title: template.title,
        weeks: template.weeks,
        workouts: JSON.stringify(workoutsOf(template, exercises)),
        updatedAt: clock.now(),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['ownerProId', 'starterKey']).doNothing(),
    )
    .returning(['id', 'workouts'])
    .execute();
  const uses = added.flatMap(({id, workouts}) =>
    exerciseIdsOf(workouts).map((exerciseId) => ({templateId: id, exerciseId})),
  );
  if (uses.length > 0)
    await db.insertInto('templateExercises').values(uses).execute();
  return added;
}

/** Gives a professional whichever starter exercises and templates they lack, and counts them. */
export const addStarterSet = (services, pro) =>
  inTransaction(services, async (inside) => ({
    exercises: (await addExercises(inside, pro)).length,
    templates: (await addTemplates(inside, pro)).length,
  }));
