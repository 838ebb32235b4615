import {doseFor} from '../../domain/exercises/schema.js';
import {mediaTypeOf} from '../../domain/media/urls.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {requireAttachableDemo} from '../media/access.js';
import {isStarterPicture} from './starter/pictures.js';

// A log's exercises are all in some version of its programme.
const deleteIfUnused = prepared(`
  delete from exercises where id = $1
    and not exists (select from programme_exercises where exercise_id = $1)
    and not exists (select from template_exercises where exercise_id = $1)`);

const findClientsFollowing = prepared(`
  select p.client_id from programme_exercises pe
  join programmes p on p.id = pe.programme_id
  where pe.exercise_id = $1 and p.status = 'published'`);

/** The columns for some changed fields, with those that follow from them. */
async function columnsOf(services, pro, changes, before = {}) {
  const {mediaUrl, measure, defaultDose} = {...before, ...changes};
  if (changes.mediaUrl && !isStarterPicture(mediaUrl)) {
    await requireAttachableDemo(services, pro, mediaUrl);
  }
  return {
    ...changes,
    mediaType: mediaUrl && mediaTypeOf(mediaUrl),
    defaultDose: doseFor(measure, defaultDose),
  };
}

const changingOwn = (services, pro, id, change) =>
  inTransaction(services, async (inside) => {
    const exercise = await inside.db
      .selectFrom('exercises')
      .selectAll()
      .where('id', '=', id)
      .where('ownerProId', '=', pro.id)
      .forUpdate()
      .executeTakeFirstOrThrow(forbidden);
    return change(inside, exercise);
  });

export const createExercise = async (services, pro, fields) =>
  services.db
    .insertInto('exercises')
    .values({...(await columnsOf(services, pro, fields)), ownerProId: pro.id})
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateExercise = (services, pro, id, changes) =>
  changingOwn(services, pro, id, async (inside, before) => {
    const columns = await columnsOf(inside, pro, changes, before);
    const following = await findClientsFollowing(inside.db, id);
    await announceChange(inside, ...following.map(({clientId}) => clientId));
    return inside.db
      .updateTable('exercises')
      .set(columns)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });

/** Removes an exercise, or only hides it if anything uses it. */
export const deleteExercise = (services, pro, id) =>
  changingOwn(services, pro, id, async ({db, clock}, {deletedAt}) => {
    await db
      .updateTable('exercises')
      .set({deletedAt: deletedAt ?? clock.now()})
      .where('id', '=', id)
      .execute();
    await deleteIfUnused(db, id);
  });
