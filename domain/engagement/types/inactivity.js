// A check-in after `thresholdDays` without a log, and again after each as many more.
import {
  addDays,
  addTime,
  dateIn,
  datesBetween,
  DAY,
  instantAt,
  latestOf,
  timeBetween,
} from '../../dates.js';
import {lastDayOf} from '../../schedule.js';
import {lastFiring, quietSince} from '../history.js';
import {toTheMinute} from '../runs.js';

export const setting = 'thresholdDays';
export const isCheckIn = true;

/** When the wait for the next check-in began, or null if no more are to go. */
function waitingSince(rule, client, now) {
  const firedAt = lastFiring('firedAt', rule, client);
  if (firedAt && dateIn(firedAt, client.tz) > lastDayOf(client.programme))
    return null;
  return latestOf(quietSince(client, now), firedAt && toTheMinute(firedAt));
}

export function chanceAt(rule, client, now) {
  const since = waitingSince(rule, client, now);
  return since && timeBetween(since, now) >= rule.thresholdDays * DAY
    ? since
    : null;
}

export const scheduleSince = (rule, client, now) =>
  dateIn(rule.onlyIfMissed ? quietSince(client, now) : now, client.tz);

const hasMissed = (rule, client, now) =>
  datesBetween(
    scheduleSince(rule, client, now),
    addDays(dateIn(now, client.tz), -1),
  ).some((date) => client.dayOn(date).due.some(({log}) => !log));

export const confirm = (rule, client, now, since) =>
  !rule.onlyIfMissed || hasMissed(rule, client, now) ? {occasion: since} : null;

export function nextChance(rule, client, now) {
  const since = waitingSince(rule, client, now);
  if (!since) return null;
  const waitEnds = addTime(since, rule.thresholdDays * DAY);
  // Past the wait, only a new day can end a pause or make a workout missed.
  return waitEnds > now
    ? waitEnds
    : instantAt(addDays(dateIn(now, client.tz), 1), '00:00', client.tz);
}
