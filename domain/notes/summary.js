import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import {summariseDays} from '../progress/calendar.js';

/** The summary's period when the professional has written no note. */
export const DEFAULT_SUMMARY_DAYS = 28;

/** Counts the due workouts in `days`, except those already logged before the note. */
function summariseNewWork(days, newLogs) {
  const newLogIds = new Set(newLogs.map(({id}) => id));
  const due = days
    .flatMap((day) => day.due)
    .filter(({log}) => log === null || newLogIds.has(log.id));
  return summariseDays([{due}]);
}

function getPainTrend(earlierLogs, reports) {
  if (reports.length === 0) return null;
  return {
    from: (earlierLogs.at(-1) ?? reports[0]).pain,
    to: reports.at(-1).pain,
    max: maxBy(reports, 'pain').pain,
  };
}

/** One `{exerciseId, loadKg}` per log and loaded exercise: its heaviest set. */
const listTopLoads = (logs) =>
  logs.flatMap(({totals}) => totals).filter(({loadKg}) => loadKg !== undefined);

const mapLastLoads = (topLoads) =>
  new Map(topLoads.map(({exerciseId, loadKg}) => [exerciseId, loadKg]));

/** The baseline is the last load in `earlierLogs`, or else the first in `newLogs`. */
function getLoadGains(earlierLogs, newLogs) {
  const earlierLoads = mapLastLoads(listTopLoads(earlierLogs));
  const firstNewLoads = mapLastLoads(listTopLoads(newLogs).reverse());
  const gains = [...mapLastLoads(listTopLoads(newLogs))]
    .map(([exerciseId, toKg]) => ({
      exerciseId,
      fromKg: earlierLoads.get(exerciseId) ?? firstNewLoads.get(exerciseId),
      toKg,
    }))
    .filter(({fromKg, toKg}) => toKg > fromKg);
  return sortBy(gains, ({fromKg, toKg}) => fromKg - toKg);
}

/**
 * Summarises the activity after a note. `days` is the schedule from the note's
 * date to today. `earlierLogs` and `newLogs` were received before and after the
 * note, and are sorted by `at`.
 */
export function summariseActivity({days, earlierLogs, newLogs, soreReports}) {
  const reports = sortBy(
    [
      ...newLogs.map((log) => ({...log, logId: log.id})),
      ...soreReports.map((report) => ({...report, logId: null})),
    ],
    'at',
  );
  return {
    ...summariseNewWork(days, newLogs),
    pain: getPainTrend(earlierLogs, reports),
    loadGains: getLoadGains(earlierLogs, newLogs),
    comments: reports
      .filter(({comment}) => comment !== '')
      .map(({logId, at, pain, comment}) => ({logId, at, pain, text: comment}))
      .reverse(),
  };
}
