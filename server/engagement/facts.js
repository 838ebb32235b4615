// Loads the rules and clients that domain/engagement/decide.js works from.
import {addTime, DAY} from '../../domain/dates.js';
import {
  scheduleNeededSince,
  withSchedule,
} from '../../domain/engagement/decide.js';
import {HIGH_PAIN} from '../../domain/pain.js';
import {prepared} from '../database/prepared.js';
import {allBreaks, publicationsSince} from '../programmes/scheduleFacts.js';

// Reaches the start of "yesterday" in any zone, at any time of day.
const PAIN_MEMORY = 3 * DAY;

export const selectRules = (condition) =>
  prepared(`
    select r.*, u.name as pro_name,
      case when r.for_all then '"all"' else (
        select coalesce(json_agg(client_id), '[]')
        from rule_clients join care_team using (client_id)
        where rule_id = r.id and care_team.pro_id = r.pro_id
      ) end as client_ids
    from rules r join users u on u.id = r.pro_id
    where u.deletion_requested_at is null and ${condition}
    order by r.position`);

/** Returns `(db, now, ...values) => clients`. The values of `source` start at $2. */
export function selectClients(source) {
  const find = prepared(`
    select c.id, c.name, c.tz, c.stage, c.status, iso(c.joined_at) as joined_at,
      c.deletion_requested_at, c.left_out_of_rules,
      (select json_agg(pro_id) from care_team where client_id = c.id) as pro_ids,
      published.programme, last_log.last_log,
      last_log.programme_id = published.id or exists (
        select from logs where client_id = c.id and programme_id = published.id limit 1 offset 0
      ) as has_logged_programme,
      (select iso(max(received_at)) from logs where client_id = c.id) as last_log_received_at,
      ${allBreaks} as breaks,
      (
        select coalesce(json_agg(json_build_object(
          'at', iso(at), 'workoutName', workout_name) order by at), '[]')
        from (
          select completed_at as at, workout_name, pain from logs where client_id = c.id
          union all
          select reported_at, null, pain from sore_reports where client_id = c.id
        ) scores
        where at > $1 and pain >= ${HIGH_PAIN}
      ) as high_pains,
      (
        select coalesce(json_agg(json_build_object(
          'ruleId', rule_id, 'type', type, 'setting', setting,
          'occasion', occasion, 'firedAt', iso(fired_at))), '[]')
        from rule_firings where client_id = c.id
      ) as firings
    from (${source}) c
    left join lateral (
      select p.id, json_build_object('startDate', v.start_date, 'weeks', v.weeks) as programme
      from programmes p
      join programme_versions v on v.programme_id = p.id and v.version = p.published_version
      where p.client_id = c.id and p.status = 'published' limit 1
    ) published on true
    left join lateral (
      select programme_id,
        json_build_object('completedAt', iso(completed_at), 'pain', pain) as last_log
      from logs where client_id = c.id order by completed_at desc limit 1
    ) last_log on true
    order by c.id`);
  return (db, now, ...values) =>
    find(db, addTime(now, -PAIN_MEMORY), ...values);
}

const findSchedules = prepared(`
  select ${publicationsSince('c.since')} as publications,
    (
      select coalesce(json_agg(json_build_object(
        'workoutId', workout_id, 'workoutName', workout_name, 'dueDate', due_date,
        'scheduled', scheduled, 'receivedAt', iso(received_at)) order by received_at), '[]')
      from logs where client_id = c.id and due_date >= c.since
    ) as logs,
    (select last_pro_message_at from threads where client_id = c.id),
    (select max(reported_at) from sore_reports where client_id = c.id) as last_sore_report_at,
    (select notification_settings from users
      where id = (select user_id from clients where id = c.id))
  from unnest($1::uuid[], $2::date[]) with ordinality as c (id, since, position)
  order by c.position`);

/** Takes `{client, rules}` pairs, and completes each client with what its rules read. */
export async function addSchedules(db, pairs, now) {
  const schedules = await findSchedules(
    db,
    pairs.map(({client}) => client.id),
    pairs.map(({client, rules}) => scheduleNeededSince(rules, client, now)),
  );
  return pairs.map(({client, rules}, index) => {
    const {publications, logs, ...more} = schedules[index];
    return {
      rules,
      client: withSchedule({...client, ...more}, {publications, logs}),
    };
  });
}
