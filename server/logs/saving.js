import {earliestOf} from '../../domain/dates.js';
import {targetsOn} from '../../domain/logs/targets.js';
import {isHighPain} from '../../domain/pain.js';
import {workoutsOn} from '../../domain/schedule.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {buildAnnouncementSql, buildChangeEvent} from '../live/announce.js';
import {matchToTargets} from './entries.js';
import {raiseFlag} from './painFlags.js';
import {requireLog, requireWorkout} from './queries.js';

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
