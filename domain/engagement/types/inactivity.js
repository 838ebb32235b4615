// A check-in after `thresholdDays` without a log, and again after each as many more.
import {
  addDays,
  addTime,
  dateIn,
  datesBetween,
  DAY,
  latestOf,
  timeBetween,
} from '../../dates.js';
import {lastDayOf} from '../../schedule.js';
import {getInactivityStart, getMorning, lastFiring} from '../history.js';
import {toTheMinute} from '../runs.js';

export const setting = 'thresholdDays';
export const isCheckIn = true;

/** When the wait for the next check-in began, or null if no more are to go. */
function getWaitStart(rule, client, now) {
  const firedAt = lastFiring('firedAt', rule, client);
  if (firedAt && dateIn(firedAt, client.tz) > lastDayOf(client.programme))
    return null;
  return latestOf(
    getInactivityStart(client, now),
    // A sore report already explains a missed workout.
    rule.onlyIfMissed ? client.lastSoreReportAt : null,
    firedAt && toTheMinute(firedAt),
  );
}

/** Returns the latest local date whose morning is at or before `now`. */
function getLastMorningDate({tz}, now) {
  const today = dateIn(now, tz);
  return getMorning(today, tz) <= now ? today : addDays(today, -1);
}

export function chanceAt(rule, client, now) {
  const since = getWaitStart(rule, client, now);
  return since && timeBetween(since, now) >= rule.thresholdDays * DAY
    ? since
    : null;
}

export const scheduleSince = (rule, client, now) =>
  dateIn(rule.onlyIfMissed ? getInactivityStart(client, now) : now, client.tz);

const hasMissedWorkout = (rule, client, now) =>
  datesBetween(
    scheduleSince(rule, client, now),
    addDays(getLastMorningDate(client, now), -1),
  ).some((date) => client.dayOn(date).due.some(({log}) => !log));

export const confirm = (rule, client, now, since) =>
  !rule.onlyIfMissed || hasMissedWorkout(rule, client, now)
    ? {occasion: since}
    : null;

export function nextChance(rule, client, now) {
  const since = getWaitStart(rule, client, now);
  if (!since) return null;
  const waitEnds = addTime(since, rule.thresholdDays * DAY);
  // Past the wait, only a new day can end a pause or make a workout missed.
  return waitEnds > now
    ? waitEnds
    : getMorning(addDays(getLastMorningDate(client, now), 1), client.tz);
}
