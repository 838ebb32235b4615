import {earliestOf} from '../../domain/dates.js';
import {
  flagsAgain,
  isLatest,
  mayCorrect,
  resultOf,
} from '../../domain/logs/corrections.js';
import {isPartial, withOrders} from '../../domain/logs/entries.js';
import {targetsOn} from '../../domain/logs/targets.js';
import {isHighPain} from '../../domain/pain.js';
import {getExerciseTotals} from '../../domain/progress/totals.js';
import {workoutsOn} from '../../domain/schedule.js';
import {lockClient} from '../clients/access.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden, invalid} from '../errors.js';
import {
  announceChange,
  buildAnnouncementSql,
  buildChangeEvent,
} from '../live/announce.js';
import {raiseFlag} from './painFlags.js';
import {readLog, requireLog, requireWorkout} from './queries.js';

const insertLog = prepared(`
  insert into logs (id, client_id, programme_id, programme_version, workout_id, group_id,
    workout_name, due_date, scheduled, partial, completed_at, entries, totals, skips, effort,
    pain, comment, in_clinic, logged_by, received_at)
  select *, $2::uuid, $3::timestamptz from json_to_record($1) as (
    id text, "clientId" uuid, "programmeId" uuid, "programmeVersion" int, "workoutId" text,
    "groupId" text, "workoutName" text, "dueDate" date, scheduled boolean, partial boolean,
    "completedAt" timestamptz, entries json, totals json, skips json, effort int, pain int,
    comment text, "inClinic" boolean)
  on conflict (id) do nothing
  returning ${buildAnnouncementSql('logs.client_id', '$4::json')}`);

/** Ties what was done to the items that were prescribed. */
function matchToTargets(input, targets) {
  const entries = withOrders(input.entries, targets);
  const stray = entries.findIndex(({order}) => order === null);
  if (stray >= 0) {
    if (
      !targets.some(({exerciseId}) => exerciseId === entries[stray].exerciseId)
    )
      throw forbidden();
    throw invalid({
      [`entries.${stray}.order`]:
        'The workout doesn’t have this exercise in that place.',
    });
  }
  const straySkip = input.skips.findIndex(
    (skip) => !targets.some(({order}) => order === skip.order),
  );
  if (straySkip >= 0) {
    throw invalid({
      [`skips.${straySkip}.order`]:
        'The workout has no exercise in that place.',
    });
  }
  return {
    entries,
    totals: getExerciseTotals(entries),
    partial: isPartial(entries, targets),
  };
}

/** Stores a log, unless its id is stored already. Gives `{saved, isNew}`. */
export async function saveLog(outer, user, client, input) {
  const {workout, version} = await requireWorkout(outer, input);
  const now = outer.clock.now();
  const inClinic = user.role === 'pro';
  const log = {
    ...input,
    ...matchToTargets(input, targetsOn(version, workout, input.dueDate)),
    programmeId: version.programmeId,
    groupId: workout.groupId,
    workoutName: workout.name,
    scheduled:
      workoutsOn({...version, workouts: [workout]}, input.dueDate).length > 0,
    completedAt: earliestOf(input.completedAt, now),
    inClinic,
    loggedByName: inClinic ? user.name : null,
    correctedAt: null,
  };

  async function store(services) {
    const [isNew] = await insertLog(
      services.db,
      JSON.stringify(log),
      inClinic ? user.id : null,
      now,
      JSON.stringify(buildChangeEvent(client.id)),
    );
    if (!isNew)
      return {isNew: false, saved: await requireLog(services, client, log.id)};
    const flag = isHighPain(log.pain)
      ? await raiseFlag(services, user, client, log)
      : null;
    return {isNew: true, saved: {...log, flag}};
  }
  // Without a flag there is a single write, which needs no transaction.
  return isHighPain(log.pain) ? inTransaction(outer, store) : store(outer);
}

/** Applies a correction once, and keeps the values that it replaces. */
export const correctLog = (outer, user, client, logId, input) =>
  inTransaction(outer, async (services) => {
    const {db, clock} = services;
    await lockClient(db, client.id);
    const log = await readLog(services, client, logId);
    if (!mayCorrect(user, log)) throw forbidden();

    const now = clock.now();
    const correction = {
      ...resultOf(input),
      ...matchToTargets(input, log.targets),
      correctedAt: earliestOf(input.correctedAt, now),
    };
    const stands = isLatest(correction, log);
    const isNew = await db
      .insertInto('logCorrections')
      .values({
        logId,
        id: input.id,
        receivedAt: now,
        superseded: JSON.stringify(resultOf(stands ? log : correction)),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();

    if (isNew && stands) {
      await db
        .updateTable('logs')
        .set({
          ...correction,
          entries: JSON.stringify(correction.entries),
          totals: JSON.stringify(correction.totals),
          skips: JSON.stringify(correction.skips),
        })
        .where('id', '=', logId)
        .execute();
      if (flagsAgain(correction, log))
        await raiseFlag(services, user, client, {...log, ...correction});
      await announceChange(services, client.id);
    }
    return {
      isNew: Boolean(isNew),
      saved: await requireLog(services, client, logId),
    };
  });
