import orderBy from 'lodash/orderBy.js';
import {addDays, mondayOf} from '../dates.js';

/** The period lengths that the app offers, in weeks. */
export const WEEK_COUNTS = [4, 12, 26, 52, 104, 260];

export const DEFAULT_WEEK_COUNT = 4;

/** The first Monday of the `weekCount` weeks that end with today's week. */
export const getPeriodStart = (today, weekCount) =>
  addDays(mondayOf(today), -7 * (weekCount - 1));

/** The shortest of WEEK_COUNTS whose period includes `date`, or undefined. */
export const findWeekCountIncluding = (date, today) =>
  WEEK_COUNTS.find((weekCount) => getPeriodStart(today, weekCount) <= date);

/**
 * The last `weekCount` weeks of a progress response. Each exercise gets `points`,
 * its totals merged with their logs; the most recently done exercise is first.
 */
export function selectPeriod(progress, weekCount) {
  const from = getPeriodStart(progress.to, weekCount);
  const isInPeriod = ({date}) => date >= from;
  const exercises = progress.exercises
    .map(({totals, ...exercise}) => ({
      ...exercise,
      points: totals
        .map(({logIndex, ...values}) => ({
          ...progress.logs[logIndex],
          ...values,
        }))
        .filter(isInPeriod),
    }))
    .filter(({points}) => points.length > 0);

  return {
    ...progress,
    from,
    weeks: progress.weeks.filter(isInPeriod),
    logs: progress.logs.filter(isInPeriod),
    versionChanges: progress.versionChanges.filter(isInPeriod),
    stageChanges: progress.stageChanges.filter(isInPeriod),
    exercises: orderBy(exercises, ({points}) => points.at(-1).date, 'desc'),
  };
}
