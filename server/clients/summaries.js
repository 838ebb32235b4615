// A client as the list shows them: one query fetches the facts for any number
// of clients, and the domain's rules turn each row into a summary.
import {
  attentionReasons,
  lastActivityOf,
  TREND_LOGS,
} from '../../domain/clients/attention.js';
import {openPause} from '../../domain/clients/pause.js';
import {addDays, dateIn} from '../../domain/dates.js';
import {adherenceOf, daysOf, recentSince} from '../../domain/schedule.js';
import {prepared} from '../database/prepared.js';
import {unreadCount} from '../messages/unread.js';
import {allBreaks, publicationsSince} from '../programmes/scheduleFacts.js';

// $1 is who asks, and $2 the first of the last 7 days in any zone. Logs are
// read from their two covering indexes alone.
const factsOf = (clients, role = 'pro') =>
  prepared(`
  select c.id, c.user_id, c.name, c.email, c.tz, c.status, c.stage, c.goals,
    c.condition_tags, c.dismissed, c.outcome, c.archived_at, c.deletion_requested_at,
    iso(c.created_at) as created_at, iso(c.joined_at) as joined_at,
    iso(c.last_check_in_at) as last_check_in_at,
    iso(c.previous_check_in_at) as previous_check_in_at,
    to_json(array(select pro_id from care_team where client_id = c.id)) as care_team_pro_ids,
    t.id as thread_id, ${unreadCount('t', '$1', role)} as unread_count,
    iso(t.awaiting_reply_since) as awaiting_reply_since,
    iso(t.last_client_message_at) as last_client_message_at,
    iso(t.last_pro_message_at) as last_pro_message_at,
    (select iso(expires_at) from open_invites
      where c.status = 'invited' and client_id = c.id) as invite_expires_at,
    recent.logs, recent.last_done_on,
    ${publicationsSince(`least($2, coalesce(recent.last_done_on, '-infinity'))`)} as publications,
    ${allBreaks} as breaks,
    (select iso(published_at) from publications
      where client_id = c.id order by id desc limit 1) as published_at,
    exists (select from programmes
      where client_id = c.id and scheduled is not null) as has_next_phase,
    (select coalesce(json_agg(log), '[]') from (
      select iso(completed_at) as "completedAt", pain from logs
      where client_id = c.id order by completed_at desc limit ${TREND_LOGS}) log) as last_logs,
    (select json_build_object('logId', l.id, 'pain', f.pain, 'at', iso(l.completed_at),
        'workoutName', l.workout_name, 'comment', l.comment)
      from pain_flags f join logs l on l.id = f.log_id
      where f.client_id = c.id and f.opened_at is null
      order by l.completed_at desc limit 1) as open_flag,
    (select json_build_object('pain', pain, 'comment', comment, 'at', iso(reported_at))
      from sore_reports where client_id = c.id
      order by reported_at desc limit 1) as sore_report
  from ${clients} c
  cross join lateral (select * from threads where client_id = c.id limit 1) t
  cross join lateral (
    select coalesce(json_agg(log), '[]') as logs, coalesce(
      max("dueDate") filter (where scheduled),
      (select max(due_date) from logs where client_id = c.id and scheduled)) as last_done_on
    from (
      select workout_id as "workoutId", due_date as "dueDate", scheduled
      from logs where client_id = c.id and due_date >= $2) log) recent`);

// The limits keep the planner from scanning everyone's clients for a long list.
const findCaseload = factsOf(`(
  select own.* from care_team,
    lateral (select * from clients where id = client_id limit 1) own
  where pro_id = $1 and client_id between $3 and $4)`);

// PostgreSQL takes most of a list's time, so two connections each read half of it.
const ID_RANGES = [
  [
    '00000000-0000-0000-0000-000000000000',
    '7fffffff-ffff-ffff-ffff-ffffffffffff',
  ],
  [
    '80000000-0000-0000-0000-000000000000',
    'ffffffff-ffff-ffff-ffff-ffffffffffff',
  ],
];

const ONE = '(select * from clients where id = $3)';
const findOneFor = {pro: factsOf(ONE), client: factsOf(ONE, 'client')};

function summaryOf(facts, now) {
  const today = dateIn(now, facts.tz);
  const days = daysOf(facts, recentSince(today), today);
  return {
    id: facts.id,
    clientUserId: facts.userId,
    careTeamProIds: facts.careTeamProIds,
    threadId: facts.threadId,
    name: facts.name,
    email: facts.email,
    tz: facts.tz,
    status: facts.status,
    stage: facts.stage,
    goals: facts.goals,
    conditionTags: facts.conditionTags,
    createdAt: facts.createdAt,
    joinedAt: facts.joinedAt,
    archivedAt: facts.archivedAt,
    outcome: facts.outcome,
    deletionRequestedAt: facts.deletionRequestedAt,
    pause: openPause(facts.breaks, today),
    adherence: adherenceOf(days),
    dueToday: days.at(-1).due.some(({log}) => !log),
    lastActivityAt: lastActivityOf(facts),
    unreadCount: facts.unreadCount,
    painFlag: facts.openFlag !== null,
    attention: attentionReasons(Object.assign(facts, {now, today})),
    inviteExpiresAt: facts.inviteExpiresAt,
  };
}

async function summarise({db, clock}, find, user, ...values) {
  const now = clock.now();
  const earliestToday = addDays(dateIn(now, 'UTC'), -1);
  const rows = await find(db, user.id, recentSince(earliestToday), ...values);
  return rows.map((facts) => summaryOf(facts, now));
}

export async function listClients(services, pro) {
  const halves = await Promise.all(
    ID_RANGES.map((range) => summarise(services, findCaseload, pro, ...range)),
  );
  return halves.flat();
}

export const findSummary = async (services, user, clientId) =>
  (await summarise(services, findOneFor[user.role], user, clientId))[0];
