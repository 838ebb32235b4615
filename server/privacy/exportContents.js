// What a download holds: a query for each file. It gives nobody more than their
// own screens would.
import {shownName} from '../accounts/shownName.js';
import {isNoteVisibleTo} from '../notes/queries.js';

const IN_CARE = '(select client_id from care_team where pro_id = $1)';

/** $1 is the user's id. */
export const ACCOUNT = {
  account: `
    select id, email, name, role, tz, units, clinic_name, clinic_phone,
      notification_settings, away_notice, away_until, created_at,
      array(select email from previous_emails where user_id = $1 order by replaced_at) as previous_emails
    from users where id = $1`,
  devices: `
    select device_name, created_at, last_used_at
    from sessions where user_id = $1 order by created_at`,
  passkeys: `
    select device_name, created_at, last_used_at
    from passkeys where user_id = $1 order by created_at`,
};

/** $1 is the client's id. */
export const RECORD = {
  record: `
    select name, email, phone, status, stage, goals, condition_tags, precautions,
      onset_kind, onset_date, joined_at,
      array(select ${shownName('pro_id')} from care_team where client_id = clients.id) as care_team
    from clients where id = $1`,
  stages: `
    select stage, changed_at from stage_changes
    where client_id = $1 order by changed_at`,
  breaks: `
    select kind, from_date, to_date from client_breaks
    where client_id = $1 order by from_date`,
  programmes: `
    select programme_id, version, published_at, title, start_date, weeks, workouts
    from publications join programme_versions using (programme_id, version)
    where client_id = $1 order by published_at`,
  exercises: `
    select id, name, instructions, measure, equipment from exercises
    where id in (select unnest(exercise_ids) from publications where client_id = $1)
    order by name`,
  logs: `
    select id, programme_id, programme_version, workout_id, workout_name, due_date,
      completed_at, entries, skips, effort, pain, comment, in_clinic, corrected_at
    from logs where client_id = $1 order by completed_at`,
  measures: `
    select name, unit, direction, target, criterion_stage, date, value
    from measures m left join measure_values on measure_id = m.id
    where client_id = $1 order by position, date`,
  'too-sore': `
    select reported_at, pain, comment from sore_reports
    where client_id = $1 order by reported_at`,
  messages: `
    select sent_at, ${shownName('sender_id')} as sender, text, image_url as media_url, automated
    from messages
    where thread_id = (select id from threads where client_id = $1) order by seq`,
};

/** Added to RECORD for a care-team member. $1 is the client's id and $2 the professional's. */
export const RECORD_NOTES = {
  notes: `
    select n.id, created_at, ${shownName('author_id')} as author, version, saved_at, text
    from notes n join note_versions on note_id = n.id
    where client_id = $1 and ${isNoteVisibleTo('$2')} order by created_at, version`,
};

/** $1 is the professional's id. */
export const PRACTICE = {
  exercises: `
    select id, name, instructions, measure, equipment, default_dose, media_url, deleted_at
    from exercises where owner_pro_id = $1 order by name`,
  templates: `
    select title, weeks, workouts, shared, updated_at
    from templates where owner_pro_id = $1 order by title`,
  team: `
    select t.name, t.owner_id = u.id as is_owner,
      array(select email from team_invites where invited_by = u.id) as invited_emails
    from users u join teams t on t.id = u.team_id where u.id = $1`,
  notes: `
    select n.id, n.created_at, c.name as client, version, saved_at, text
    from notes n
    join note_versions on note_id = n.id
    join clients c on c.id = n.client_id
    where author_id = $1 and c.id in ${IN_CARE} order by n.created_at, version`,
  rules: `
    select type, threshold_days, time_of_day, stage, only_if_missed, message_template, enabled
    from rules where pro_id = $1 order by position`,
  messages: `
    select sent_at, c.name as client, text, image_url as media_url
    from messages m
    join threads t on t.id = m.thread_id
    join clients c on c.id = t.client_id
    where sender_id = $1 and not automated and c.id in ${IN_CARE} order by sent_at`,
};
