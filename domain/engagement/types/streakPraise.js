// Praise at each multiple of `thresholdDays` completed training days in a row.
import {addDays, dateIn, DAY, MINUTE, timeBetween} from '../../dates.js';
import {isHighPain} from '../../pain.js';
import {lastFiring} from '../history.js';
import {lastLookAt} from '../runs.js';

export const setting = 'thresholdDays';
export const isCheckIn = false;

const STALE_AFTER = 7 * DAY;
const BEGINNING = '1900-01-01';

// A log that arrived just before a run may have been saved only after that run looked.
const arrivedSince = (lookedAt, receivedAt) =>
  timeBetween(lookedAt, receivedAt) > -MINUTE;

export function chanceAt(rule, {lastLog, lastLogReceivedAt}, now) {
  if (!lastLog || isHighPain(lastLog.pain)) return null;
  const lookedAt = lastLookAt(rule, now);
  if (lookedAt && !arrivedSince(lookedAt, lastLogReceivedAt)) return null;
  return timeBetween(lastLog.completedAt, now) < STALE_AFTER
    ? {lookedAt}
    : null;
}

export const scheduleSince = (rule, client, now) =>
  chanceAt(rule, client, now) ? BEGINNING : dateIn(now, client.tz);

/** The completed training days in a row, oldest first. Today's open workout breaks nothing. */
function streakOf({dayOn, firstDate, tz}, now) {
  const today = dateIn(now, tz);
  const days = [];
  for (let date = today; date >= firstDate; date = addDays(date, -1)) {
    const day = dayOn(date);
    if (day.due.length === 0) continue;
    if (day.due.every(({log}) => log)) days.push(day);
    else if (date < today) break;
  }
  return days.reverse();
}

export function confirm(rule, client, now, {lookedAt}) {
  const streak = streakOf(client, now);
  const days = streak.length - (streak.length % rule.thresholdDays);
  const milestone = streak[days - 1];
  if (
    !milestone ||
    milestone.date <= (lastFiring('occasion', rule, client) ?? '')
  )
    return null;
  // Logs made offline can arrive together, and carry the streak past its milestone.
  const justArrived =
    lookedAt && milestone.due.some(({log}) => log.receivedAt > lookedAt);
  if (days < streak.length && !justArrived) return null;
  return {
    occasion: milestone.date,
    days,
    workouts: milestone.due.map(({name}) => name),
  };
}

export const nextChance = () => null;
