// How a plan's days and weeks read. A plan is a schedule with more beside it.
import {addDays, datesBetween, latestOf} from '../dates.js';
import {
  breakOn,
  calendarOf,
  daysOf,
  lastDayOf,
  weekOn,
  weekStart,
} from '../schedule.js';

export function statusOfLog({syncState = 'synced', partial}) {
  if (syncState !== 'synced') return syncState;
  return partial ? 'partial' : 'done';
}

/** 'done', 'partial', 'pending', 'refused', 'missed', 'todo' or 'ahead'. */
export function statusOf({log}, date, today) {
  if (log) return statusOfLog(log);
  if (date === today) return 'todo';
  return date < today ? 'missed' : 'ahead';
}

/** One status for a whole day, or 'rest'. */
export function markOf({date, due}, today) {
  const statuses = new Set(
    due.map((workout) => statusOf(workout, date, today)),
  );
  if (statuses.size <= 1) return [...statuses][0] ?? 'rest';
  return statuses.has('pending') && due.every(({log}) => log)
    ? 'pending'
    : 'partial';
}

function nextTrainingDay(plan, today) {
  const current = plan.publications.at(-1);
  const dayOn = calendarOf(plan);
  const from = latestOf(addDays(today, 1), current.startDate);
  const date = datesBetween(from, lastDayOf(current)).find(
    (later) => dayOn(later).due.length > 0,
  );
  return date ? dayOn(date) : null;
}

/**
 * Today's `due` workouts, the `next` training day and the day's `kind`: 'none',
 * 'archived', 'paused' (with `until`), 'training', 'waiting', 'finished' or 'rest'.
 */
export function todayIn(plan, today) {
  const current = plan.publications.at(-1);
  const {due} = calendarOf(plan)(today);
  if (plan.client.status === 'archived')
    return {kind: 'archived', due, next: null};
  if (!current) return {kind: 'none', due, next: null};

  const day = {due, next: nextTrainingDay(plan, today)};
  const pause = breakOn(plan.breaks, today);
  if (pause) return {...day, kind: 'paused', until: pause.to};
  if (due.length > 0) return {...day, kind: 'training'};
  if (today < current.startDate) return {...day, kind: 'waiting'};
  return {...day, kind: today > lastDayOf(current) ? 'finished' : 'rest'};
}

/** The seven days of one of the current programme's weeks. */
export function weekIn(plan, week) {
  const from = weekStart(plan.publications.at(-1), week);
  return daysOf(plan, from, addDays(from, 6));
}

/** The weeks that can be shown. Those below 1 reach back to an earlier programme. */
export function weeksIn(plan, today) {
  const programme = plan.publications.at(-1);
  let first = weekOn(programme, addDays(plan.since, 6));
  while (first < 1 && weekIn(plan, first).every(({due}) => due.length === 0))
    first++;
  const last = programme.weeks;
  return {
    first,
    last,
    nearest: Math.min(Math.max(weekOn(programme, today), first), last),
  };
}
