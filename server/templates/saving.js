import {randomUUID} from 'node:crypto';
import {
  exerciseIdsOf,
  storedWorkout,
  withIds,
} from '../../domain/programmes/content.js';
import {withoutPersonal} from '../../domain/programmes/personal.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden} from '../errors.js';
import {requireUsableExercises} from '../exercises/usable.js';
import {requirePublishable} from '../programmes/publishing.js';
import {readTemplate} from './queries.js';

export const createTemplate = (outer, pro, {keepPersonal, ...fields}) =>
  inTransaction(outer, async (services) => {
    const {db, clock} = services;
    requirePublishable(fields);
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
