import uniqBy from 'lodash/uniqBy.js';
import {addDays, addTime, dateIn, DAY} from '../../domain/dates.js';
import {CORRECTION_DAYS} from '../../domain/logs/corrections.js';
import {packVersion, versionsToHold} from '../../domain/today/versions.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';
import {LOG_COLUMNS} from '../logs/queries.js';
import {
  allBreaks,
  logsSince,
  publicationsSince,
} from '../programmes/scheduleFacts.js';

// The schedule covers the current programme, and at least this many past days.
const DAYS_BACK = 34;

const findSchedule = prepared(`
  select json_build_object('id', c.id, 'name', c.name, 'tz', c.tz, 'status', c.status) as client,
    s.since, ${publicationsSince('s.since')} as publications, ${allBreaks} as breaks,
    ${logsSince('s.since')} as logs,
    (select coalesce(json_agg(json_build_object(
        'name', u.name, 'clinicName', u.clinic_name, 'clinicPhone', u.clinic_phone
      ) order by t.added_at), '[]')
      from care_team t join users u on u.id = t.pro_id
      where t.client_id = c.id and u.deletion_requested_at is null) as care_team,
    (select json_build_object(
        'id', id, 'clientId', client_id, 'pain', pain, 'comment', comment, 'reportedAt', iso(reported_at))
      from sore_reports where client_id = c.id order by reported_at desc limit 1) as sore_report
  from clients c, lateral (
    select least($2::date, (
      select (outline ->> 'startDate')::date from publications
      where client_id = c.id order by id desc limit 1)) as since
    -- Keeps the planner from working this out again for each use.
    offset 0) s
  where c.id = $1`);

const findRecentLogs = prepared(`
  select ${LOG_COLUMNS} from (
    select *, row_number() over (partition by group_id order by completed_at desc) as group_rank
    from (select * from logs where client_id = $1 order by completed_at desc limit 60) latest
  ) l
  where l.completed_at >= $2 or l.group_rank = 1
  order by l.completed_at desc`);

const findVersions = prepared(`
  select v.programme_id, v.version, v.title, v.start_date, v.weeks, v.workouts,
    (select name from users where id = v.saved_by and deletion_requested_at is null) as author_name,
    (select coalesce(json_agg(e order by array_position(p.exercise_ids, e.id)), '[]') from (
      select id, instructions, media_url as "mediaUrl", media_type as "mediaType", equipment
      from exercises where id = any(p.exercise_ids)) e) as exercises
  from unnest($1::uuid[], $2::int[]) requested (programme_id, version),
  lateral (
    select * from programme_versions
    where programme_id = requested.programme_id and version = requested.version limit 1) v,
  lateral (
    select exercise_ids from publications
    where programme_id = v.programme_id and version = v.version limit 1) p`);

/** All that a device needs to show and log a client's days without a connection. */
export async function readPlan({db, clock}, {id, tz}, otherDate) {
  const now = clock.now();
  const today = dateIn(now, tz);
  const since = addDays(today, -DAYS_BACK);
  const [[schedule], recentLogs] = await Promise.all([
    findSchedule(db, id, since),
    findRecentLogs(db, id, addTime(now, -CORRECTION_DAYS * DAY)),
  ]);
  if (!schedule) throw forbidden();
  const held = versionsToHold(schedule.publications, today, otherDate);
  const versions = await findVersions(
    db,
    held.map(({programmeId}) => programmeId),
    held.map(({version}) => version),
  );
  return {
    ...schedule,
    recentLogs,
    versions: versions.map(packVersion),
    exercises: uniqBy(
      versions.flatMap(({exercises}) => exercises),
      'id',
    ),
  };
}
