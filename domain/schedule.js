// What is due on which day, and how much of it was done.
//
// A schedule is {publications, breaks, logs}:
//   publications  oldest first: {publishedOn, startDate, weeks, workouts}, each
//                 workout at least {id, name, weekday, weekNumbers}
//   breaks        paused or archived days: {from, to}, `to` null while open
//   logs          {workoutId, workoutName, dueDate, scheduled}, where `scheduled`
//                 says that the log's own version had it due on that date
import {addDays, datesBetween, daysBetween, weekdayOf} from './dates.js';

const RECENT_DAYS = 7;
const NO_LOGS = [];

/** The programme week that holds a date: below 1 before it, above `weeks` after it. */
export const weekOn = ({startDate}, date) =>
  Math.floor(daysBetween(startDate, date) / 7) + 1;

/** The week that holds a date, or else the programme's first or last. */
export const nearestWeek = (programme, date) =>
  Math.min(Math.max(weekOn(programme, date), 1), programme.weeks);

export const weekStart = ({startDate}, week) =>
  addDays(startDate, 7 * (week - 1));

export const lastDayOf = ({startDate, weeks}) =>
  addDays(startDate, weeks * 7 - 1);

export const covers = (programme, date) =>
  date >= programme.startDate && date <= lastDayOf(programme);

/** The workouts that one version of a programme puts on a date. */
export function workoutsOn(programme, date) {
  if (!covers(programme, date)) return [];
  const weekday = weekdayOf(date);
  const week = weekOn(programme, date);
  return programme.workouts.filter(
    (workout) =>
      workout.weekday === weekday &&
      (workout.weekNumbers.length === 0 || workout.weekNumbers.includes(week)),
  );
}

/**
 * The publication that schedules a date: the one in force on it or, where that
 * one doesn't reach it, the first later one that does.
 */
export function publicationOn(publications, date) {
  const inForce = publications.findLastIndex(
    ({publishedOn}) => publishedOn <= date,
  );
  return (
    publications.find(
      (publication, index) => index >= inForce && covers(publication, date),
    ) ?? null
  );
}

export const breakOn = (breaks, date) =>
  breaks.find(({from, to}) => from <= date && (to == null || date <= to)) ??
  null;

/**
 * Returns a function from a date to {date, publication, due}. Each of `due` is
 * {workoutId, name, log}, with `log` null until it is done.
 */
export function calendarOf({publications, breaks, logs}) {
  const logsByDate = new Map();
  for (const log of logs) {
    const sameDay = logsByDate.get(log.dueDate);
    if (sameDay) sameDay.push(log);
    else logsByDate.set(log.dueDate, [log]);
  }

  return (date) => {
    const publication = publicationOn(publications, date);
    const planned =
      publication && !breakOn(breaks, date)
        ? workoutsOn(publication, date)
        : [];
    const logged = logsByDate.get(date) ?? NO_LOGS;
    const due = planned.map(({id, name}) => ({
      workoutId: id,
      name,
      log: logged.find(({workoutId}) => workoutId === id) ?? null,
    }));
    // Work done keeps counting, whatever was published or paused afterwards.
    for (const log of logged) {
      if (
        log.scheduled &&
        !due.some(({workoutId}) => workoutId === log.workoutId)
      ) {
        due.push({workoutId: log.workoutId, name: log.workoutName, log});
      }
    }
    return {date, publication, due};
  };
}

export const daysOf = (schedule, from, to) =>
  datesBetween(from, to).map(calendarOf(schedule));

/** The whole percentage of due workouts that were done, or null with none due. */
export const getAdherence = ({dueCount, doneCount}) =>
  dueCount === 0 ? null : Math.floor((100 * doneCount) / dueCount);

export function countWorkouts(days) {
  let dueCount = 0;
  let doneCount = 0;
  for (const {due} of days) {
    dueCount += due.length;
    for (const {log} of due) if (log) doneCount++;
  }
  return {dueCount, doneCount};
}

export const adherenceOf = (days) => getAdherence(countWorkouts(days));

/** The first of the "last 7 days". */
export const recentSince = (today) => addDays(today, 1 - RECENT_DAYS);

export const recentAdherence = (schedule, today) =>
  adherenceOf(daysOf(schedule, recentSince(today), today));
