import {randomUUID} from 'node:crypto';
import {
  exerciseIdsOf,
  storedWorkout,
  withIds,
} from '../../domain/programmes/content.js';
import {withoutPersonal} from '../../domain/programmes/personal.js';
import {publishProblems} from '../../domain/programmes/schema.js';
import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden, invalid} from '../errors.js';
import {findExercises} from '../exercises/queries.js';
import {requireUsableExercises} from '../exercises/usable.js';

const findReadable = prepared(`
  select t.*, ${shownName('t.owner_pro_id')} as owner_name
  from templates t join template_readers r on r.template_id = t.id
  where r.pro_id = $1 and ($2::uuid is null or t.id = $2)
  order by t.starter, lower(t.title)`);

const withCounts = (template) => ({
  ...template,
  daysAWeek: new Set(template.workouts.map(({weekday}) => weekday)).size,
  exerciseCount: exerciseIdsOf(template.workouts).length,
});

export const listTemplates = async ({db}, pro) =>
  (await findReadable(db, pro.id, null)).map(withCounts);

/** With its exercises as the library has them now. */
export async function readTemplate(services, pro, id) {
  const [template] = await findReadable(services.db, pro.id, id);
  if (!template) throw forbidden();
  const exercises = await findExercises(
    services,
    exerciseIdsOf(template.workouts),
  );
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const workouts = template.workouts.map((workout) =>
    storedWorkout(workout, byId),
  );
  return withCounts({...template, workouts, exercises});
}

export const createTemplate = (outer, pro, {keepPersonal, ...fields}) =>
  inTransaction(outer, async (services) => {
    const {db, clock} = services;
    const problems = publishProblems(fields);
    if (Object.keys(problems).length > 0) throw invalid(problems);
    const exerciseIds = exerciseIdsOf(fields.workouts);
    const exercises = await requireUsableExercises(services, pro, exerciseIds);
    const workouts = withIds(fields.workouts, [], randomUUID).map((workout) =>
      storedWorkout(workout, exercises),
    );
    const {id} = await db
      .insertInto('templates')
      .values({
        ...fields,
        workouts: JSON.stringify(
          keepPersonal ? workouts : withoutPersonal(workouts),
        ),
        ownerProId: pro.id,
        updatedAt: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('templateExercises')
      .values(exerciseIds.map((exerciseId) => ({templateId: id, exerciseId})))
      .execute();
    return readTemplate(services, pro, id);
  });

export async function updateTemplate(services, pro, id, changes) {
  await services.db
    .updateTable('templates')
    .set({...changes, updatedAt: services.clock.now()})
    .where('id', '=', id)
    .where('ownerProId', '=', pro.id)
    .returning('id')
    .executeTakeFirstOrThrow(forbidden);
  return readTemplate(services, pro, id);
}

export const deleteTemplate = ({db}, pro, id) =>
  db
    .deleteFrom('templates')
    .where('id', '=', id)
    .where('ownerProId', '=', pro.id)
    .returning('id')
    .executeTakeFirstOrThrow(forbidden);
