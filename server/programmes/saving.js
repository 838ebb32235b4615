import {randomUUID} from 'node:crypto';
import {
  exerciseIdsOf,
  isSameContent,
  storedWorkout,
  withIds,
} from '../../domain/programmes/content.js';
import {lockClient} from '../clients/access.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {conflict, forbidden} from '../errors.js';
import {requireUsableExercises} from '../exercises/usable.js';
import {announceChange} from '../live/announce.js';
import {publishOrSchedule} from './publishing.js';
import {findProgramme, withProgrammeIds} from './queries.js';

const findOtherWorkoutIds = prepared(`
  select workout_id from programme_workouts where client_id = $1 and programme_id <> $2`);

const insertVersion = prepared(`
  with programme as (
    insert into programmes (id, client_id, version) values ($1, $2, $3)
    on conflict (id) do update set version = $3
  ), workouts as (
    insert into programme_workouts (programme_id, client_id, workout_id)
    select $1, $2, unnest($10::text[]) on conflict do nothing
  ), exercises as (
    insert into programme_exercises (programme_id, exercise_id)
    select $1, unnest($11::uuid[]) on conflict do nothing
  )
  insert into programme_versions
    (programme_id, version, title, start_date, weeks, workouts, saved_at, saved_by)
  values ($1, $3, $4, $5, $6, $7, $8, $9)`);

async function workoutsToStore(services, {pro, client, id, latest}, workouts) {
  const exercises = await requireUsableExercises(
    services,
    pro,
    exerciseIdsOf(workouts),
  );
  // A workout copied from another of the client's programmes is a new workout.
  const others = await findOtherWorkoutIds(services.db, client.id, id);
  const taken = new Set(others.map(({workoutId}) => workoutId));
  const own = workouts.map((workout) =>
    taken.has(workout.id) ? {...workout, id: undefined} : workout,
  );
  return withIds(own, latest?.workouts ?? [], randomUUID).map((workout) =>
    storedWorkout(workout, exercises),
  );
}

async function addVersion({db, clock}, {pro, client, id, latest}, content) {
  const {title, startDate, weeks, workouts} = content;
  const version = (latest?.version ?? 0) + 1;
  const now = clock.now();
  await insertVersion(
    db,
    id,
    client.id,
    version,
    title,
    startDate,
    weeks,
    JSON.stringify(workouts),
    now,
    pro.id,
    workouts.map((workout) => workout.id),
    exerciseIdsOf(workouts),
  );
  return withProgrammeIds({
    ...(latest ?? {
      id,
      clientId: client.id,
      status: 'draft',
      publishedVersion: null,
      scheduled: null,
    }),
    ...content,
    version,
    updatedAt: now,
    updatedByProId: pro.id,
    updatedByName: pro.name,
  });
}

/**
 * Saves checked input as the programme's next version, unless it changes
 * nothing, and publishes that version if asked. Without `id` it starts a programme.
 */
export const saveProgramme = (outer, pro, client, input) =>
  inTransaction(outer, async (services) => {
    const {
      id = randomUUID(),
      clientId = client.id,
      baseVersion,
      publish,
      message,
      title,
      startDate,
      weeks,
    } = input;
    if (clientId !== client.id) throw forbidden();
    await lockClient(services.db, client.id);
    const latest = await findProgramme(services, id);
    if (latest && latest.clientId !== client.id) throw forbidden();

    const save = {pro, client, id, latest};
    const workouts = await workoutsToStore(services, save, input.workouts);
    const content = {title, startDate, weeks, workouts};
    // Checked before the version, so a save whose answer was lost can be sent again.
    const isUnchanged = latest && isSameContent(latest, content);
    if (latest && !isUnchanged && latest.version !== baseVersion) {
      throw conflict(
        'version_conflict',
        `${latest.updatedByName} saved version ${latest.version} while you were editing.`,
        {version: latest.version},
      );
    }

    let programme = isUnchanged
      ? latest
      : await addVersion(services, save, content);
    if (publish) {
      programme = await publishOrSchedule(services, client, programme, {
        proId: pro.id,
        message,
        onStart: publish === 'onStart',
      });
    }
    await announceChange(services, client.id);
    return programme;
  });

export const deleteDraft = (outer, client, id) =>
  inTransaction(outer, async (services) => {
    await lockClient(services.db, client.id);
    const {numDeletedRows} = await services.db
      .deleteFrom('programmes')
      .where('id', '=', id)
      .where('status', '=', 'draft')
      .executeTakeFirst();
    if (!numDeletedRows) {
      throw conflict(
        'was_published',
        'A programme that has been published stays in the client’s history.',
      );
    }
    await announceChange(services, client.id);
  });
