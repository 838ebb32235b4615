import {addDays, dateIn} from '../../domain/dates.js';
import {
  getWeeklyAdherence,
  listVersionChanges,
} from '../../domain/progress/calendar.js';
import {getPeriodStart} from '../../domain/progress/period.js';
import {recentAdherence} from '../../domain/schedule.js';
import {prepared} from '../database/prepared.js';
import {allBreaks, publicationsSince} from '../programmes/scheduleFacts.js';

const findHistory = prepared(`
  select ${publicationsSince('$2')} as publications, ${allBreaks} as breaks,
    (select coalesce(json_agg(json_build_object(
        'stage', stage, 'changedAt', iso(changed_at)) order by id), '[]')
      from stage_changes where client_id = c.id) as stage_changes,
    (select max(due_date) from logs where client_id = c.id and due_date <= $3) as last_log_date
  from clients c where c.id = $1`);

const findLogs = prepared(`
  select id, workout_id, workout_name, due_date, scheduled, pain, effort, totals
  from logs
  where client_id = $1 and due_date between $2 and $3
  order by due_date, completed_at, id`);

// Includes soft-deleted exercises.
const findExercises = prepared(`
  select id, name, measure from exercises
  where id = any($1) order by array_position($1, id)`);

function groupTotalsByExercise(logs) {
  const totalsByExercise = new Map();
  logs.forEach((log, logIndex) => {
    for (const {
      exerciseId,
      loadKg,
      volumeKg,
      reps,
      seconds,
      metres,
    } of log.totals) {
      if (!totalsByExercise.has(exerciseId))
        totalsByExercise.set(exerciseId, []);
      totalsByExercise
        .get(exerciseId)
        .push({logIndex, loadKg, volumeKg, reps, seconds, metres});
    }
  });
  return totalsByExercise;
}

/** A client's progress over `weekCount` weeks, ending on today in the client's zone. */
export async function readProgress({db, clock}, client, weekCount) {
  const today = dateIn(clock.now(), client.tz);
  const from = getPeriodStart(today, weekCount);
  const [[history], logs] = await Promise.all([
    findHistory(db, client.id, addDays(from, -1), today),
    findLogs(db, client.id, from, today),
  ]);
  const {publications, breaks, stageChanges, lastLogDate} = history;
  const schedule = {publications, breaks, logs};
  const totalsByExercise = groupTotalsByExercise(logs);
  const exercises = await findExercises(db, [...totalsByExercise.keys()]);

  return {
    from,
    to: today,
    lastLogDate,
    recentAdherence: recentAdherence(schedule, today),
    weeks: getWeeklyAdherence(schedule, from, today),
    logs: logs.map(({id, dueDate, workoutName, pain, effort}) => ({
      id,
      date: dueDate,
      workoutName,
      pain,
      effort,
    })),
    exercises: exercises.map((exercise) => ({
      ...exercise,
      totals: totalsByExercise.get(exercise.id),
    })),
    versionChanges: listVersionChanges(schedule, from, today),
    stageChanges: stageChanges
      .map(({stage, changedAt}) => ({
        stage,
        date: dateIn(changedAt, client.tz),
      }))
      .filter(({date}) => date >= from),
  };
}
