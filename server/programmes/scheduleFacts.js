// The facts that domain/schedule.js works from. Each fragment is a JSON array
// for the client in `c.id`, complete for dates from the SQL expression `since`.
import {prepared} from '../database/prepared.js';

export const publicationsSince = (since) => `(
  select coalesce(json_agg(outline order by id), '[]') from publications
  where client_id = c.id and coalesce(superseded_on, 'infinity') > ${since})`;

export const allBreaks = `(
  select coalesce(json_agg(json_build_object(
    'kind', kind, 'from', from_date, 'to', to_date, 'endedAt', iso(ended_at)
  ) order by from_date), '[]')
  from client_breaks where client_id = c.id)`;

export const logsSince = (since) => `(
  select coalesce(json_agg(json_build_object(
    'id', id, 'workoutId', workout_id, 'workoutName', workout_name,
    'dueDate', due_date, 'scheduled', scheduled, 'partial', partial
  )), '[]')
  from logs where client_id = c.id and due_date >= ${since})`;

const findSchedule = prepared(`
  select ${publicationsSince('$2')} as publications, ${allBreaks} as breaks,
    ${logsSince('$2')} as logs
  from clients c where c.id = $1`);

export const loadSchedule = async ({db}, clientId, since) =>
  (await findSchedule(db, clientId, since))[0];
