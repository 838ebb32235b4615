// A reminder at `timeOfDay` on each day with a workout still to log.
import {lastLookAt} from '../runs.js';
import {openDate, timeOn} from './daily.js';

export {nextTime as nextChance, yesterday as scheduleSince} from './daily.js';

export const setting = 'timeOfDay';
export const isCheckIn = false;

export function chanceAt(rule, client, now) {
  const date = openDate(rule, client, now);
  // Only the first run counts: a workout published an hour later gets no late reminder.
  return date && timeOn(date, rule, client) > (lastLookAt(rule, now) ?? '')
    ? date
    : null;
}

export function confirm(rule, client, now, date) {
  const open = client.dayOn(date).due.filter(({log}) => !log);
  return open.length > 0
    ? {occasion: date, workouts: open.map(({name}) => name)}
    : null;
}
