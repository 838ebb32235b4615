import {targetsOn} from '../../domain/logs/targets.js';
import {nearestWeek} from '../../domain/schedule.js';
import {shownName} from '../accounts/shownName.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {findPublishedProgrammeId} from '../programmes/queries.js';

/** What an answer says of the log `l`. */
export const LOG_COLUMNS = `
  l.id, l.client_id, l.programme_id, l.programme_version, l.workout_id, l.group_id,
  l.workout_name, l.due_date, l.completed_at, l.scheduled, l.partial, l.entries, l.skips,
  l.effort, l.pain, l.comment, l.in_clinic, l.corrected_at,
  case when l.in_clinic then ${shownName('l.logged_by')} end as logged_by_name,
  (select json_build_object(
      'pain', f.pain, 'raisedAt', iso(f.raised_at), 'openedAt', iso(f.opened_at),
      'openedByName', case when f.opened_at is not null then ${shownName('f.opened_by')} end)
    from pain_flags f where f.log_id = l.id order by f.id desc limit 1) as flag`;

const findLog = prepared(
  `select ${LOG_COLUMNS} from logs l where l.id = $1 and l.client_id = $2`,
);

const findPage = prepared(`
  select ${LOG_COLUMNS} from logs l
  where l.client_id = $1 and (l.completed_at, l.id) < (
    coalesce((select completed_at from logs where id = $2 and client_id = $1), 'infinity'), $2)
  order by l.completed_at desc, l.id desc
  limit $3`);

// The outline says where the workout stands, so the version is parsed only once.
const findPublishedWorkout = prepared(`
  select v.programme_id, v.title, v.start_date, v.weeks, v.workouts -> (o.place::int - 1) as workout
  from programme_workouts w
  join programme_versions v on v.programme_id = w.programme_id and v.version = $3,
  lateral (
    select outline from publications
    where programme_id = w.programme_id and version = $3 limit 1) p,
  json_array_elements(p.outline -> 'workouts') with ordinality o (workout, place)
  where w.client_id = $1 and w.workout_id = $2 and o.workout ->> 'id' = $2`);

/** The workout that a log names and its version, if that was ever published to the client. */
export async function requireWorkout(
  {db},
  {clientId, workoutId, programmeVersion},
) {
  const [found] = await findPublishedWorkout(
    db,
    clientId,
    workoutId,
    programmeVersion,
  );
  if (!found) throw forbidden();
  const {workout, ...version} = found;
  return {workout, version};
}

export async function requireLog({db}, client, id) {
  const [log] = await findLog(db, id, client.id);
  if (!log) throw forbidden();
  return log;
}

export async function readLog(services, client, id) {
  const log = await requireLog(services, client, id);
  const {workout, version} = await requireWorkout(services, log);
  const publishedProgrammeId = await findPublishedProgrammeId(
    services,
    client.id,
  );
  return {
    ...log,
    targets: targetsOn(version, workout, log.dueDate),
    programmeTitle: version.title,
    week: nearestWeek(version, log.dueDate),
    client: {...client, publishedProgrammeId},
  };
}

export const listLogs = async ({db}, client, {cursor = '', limit}) =>
  pageOf(await findPage(db, client.id, cursor, limit + 1), limit, ({id}) => id);
