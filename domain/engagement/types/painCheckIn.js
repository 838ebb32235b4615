// A check-in at `timeOfDay` on the day after high pain, unless a professional has written since.
import {addDays, dateIn} from '../../dates.js';
import {nextTime, openDate} from './daily.js';

export {yesterday as scheduleSince} from './daily.js';

export const setting = 'timeOfDay';
export const isCheckIn = true;

export function chanceAt(rule, client, now) {
  const date = client.highPains.length > 0 && openDate(rule, client, now);
  const score =
    date &&
    client.highPains.findLast(
      ({at}) => dateIn(at, client.tz) === addDays(date, -1),
    );
  return score ? {date, score} : null;
}

export const confirm = (rule, client, now, {date, score}) =>
  (client.lastProMessageAt ?? '') > score.at
    ? null
    : {
        occasion: date,
        workouts: score.workoutName ? [score.workoutName] : undefined,
      };

export const nextChance = (rule, client, now) =>
  client.highPains.length > 0 ? nextTime(rule, client, now) : null;
