import partition from 'lodash/partition.js';
import {addDays, addTime, dateIn, DAY, instantAt} from '../../domain/dates.js';
import {
  DEFAULT_SUMMARY_DAYS,
  summariseActivity,
} from '../../domain/notes/summary.js';
import {daysOf} from '../../domain/schedule.js';
import {prepared} from '../database/prepared.js';
import {findExercises} from '../exercises/queries.js';
import {loadSchedule} from '../programmes/scheduleFacts.js';

/** How far before the note to look for baseline pain scores and loads. */
const BASELINE_WINDOW_MS = 28 * DAY;

const findLastNoteTime = prepared(`
  select max(created_at) as last_note_at from notes
  where client_id = $1 and author_id = $2`);

// Filtered by received_at, so an offline log that was uploaded after the note is new.
const findLogs = prepared(`
  select id, completed_at as at, received_at, pain, comment, totals
  from logs where client_id = $1 and received_at > $2 order by completed_at`);

const findSoreReports = prepared(`
  select reported_at as at, pain, comment
  from sore_reports where client_id = $1 and reported_at > $2`);

async function addExerciseNames(services, loadGains) {
  const exercises = await findExercises(
    services,
    loadGains.map(({exerciseId}) => exerciseId),
  );
  const namesById = new Map(exercises.map(({id, name}) => [id, name]));
  return loadGains.map((gain) => ({
    ...gain,
    name: namesById.get(gain.exerciseId),
  }));
}

/** The client's activity since `pro`'s last note, or over DEFAULT_SUMMARY_DAYS without one. */
export async function getNoteSummary(services, pro, client) {
  const {db, clock} = services;
  const today = dateIn(clock.now(), client.tz);
  const [{lastNoteAt}] = await findLastNoteTime(db, client.id, pro.id);
  const since =
    lastNoteAt ??
    instantAt(addDays(today, 1 - DEFAULT_SUMMARY_DAYS), '00:00', client.tz);
  const fromDate = dateIn(since, client.tz);

  const [schedule, logs, soreReports] = await Promise.all([
    loadSchedule(services, client.id, fromDate),
    findLogs(db, client.id, addTime(since, -BASELINE_WINDOW_MS)),
    findSoreReports(db, client.id, since),
  ]);
  const [newLogs, earlierLogs] = partition(
    logs,
    ({receivedAt}) => receivedAt > since,
  );
  const summary = summariseActivity({
    days: daysOf(schedule, fromDate, today),
    earlierLogs,
    newLogs,
    soreReports,
  });
  return {
    ...summary,
    lastNoteAt,
    loadGains: await addExerciseNames(services, summary.loadGains),
  };
}
