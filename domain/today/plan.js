// A plan is all that a device knows of a client's days: GET /today's answer.
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {DAY, timeBetween} from '../dates.js';
import {entriesFor} from '../logs/entries.js';
import {isHighPain} from '../pain.js';

const newestFirst = (logs) => orderBy(logs, 'completedAt', 'desc');

/** The plan with these logs added, or put in place of those with their ids. */
export function withLogs(plan, logs) {
  const recentLogs = newestFirst(uniqBy([...logs, ...plan.recentLogs], 'id'));
  // The first log of a workout and date stands for it, so the newest lead.
  return {
    ...plan,
    recentLogs,
    logs: uniqBy([...recentLogs, ...plan.logs], 'id'),
  };
}

/** The sets last done of `item`, one of `targets`. Empty if there are none. */
export function lastTimeOf({recentLogs}, item, targets) {
  const isSame = ({exerciseId}) => exerciseId === item.exerciseId;
  const entries =
    recentLogs
      .find((log) => log.entries.some(isSame))
      ?.entries.filter(isSame) ?? [];
  // Only an exercise that the workout holds twice needs its place to match too.
  return entriesFor(
    targets.filter(isSame).length > 1 ? item : (entries[0] ?? item),
    entries,
  );
}

/** The log whose high pain the client should still be told about, if any. */
export function painfulLog({recentLogs}, now) {
  const painful = recentLogs.filter(
    ({pain, inClinic}) => isHighPain(pain) && !inClinic,
  );
  return (
    painful.find(({syncState}) => syncState !== 'synced') ??
    painful.find(
      (log) => timeBetween(log.flag?.raisedAt ?? log.completedAt, now) < DAY,
    )
  );
}
