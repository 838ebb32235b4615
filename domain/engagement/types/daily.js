// What the types that go at `timeOfDay` have in common. Their occasion is the local date.
import {addDays, dateIn, instantAt} from '../../dates.js';
import {lastFiring} from '../history.js';
import {isTimeFor} from '../runs.js';

export const timeOn = (date, rule, client) =>
  instantAt(date, rule.timeOfDay, client.tz);

export const yesterday = (rule, client, now) =>
  addDays(dateIn(now, client.tz), -1);

// Yesterday's time may still be the latest: 23:50 is first met by the run at midnight.
function dateLastReached(rule, client, now) {
  const today = dateIn(now, client.tz);
  return timeOn(today, rule, client) <= now ? today : addDays(today, -1);
}

/** The date whose time has just come and whose message hasn't gone, or null. */
export function openDate(rule, client, now) {
  const date = dateLastReached(rule, client, now);
  if (!isTimeFor(rule, timeOn(date, rule, client), now)) return null;
  return date > (lastFiring('occasion', rule, client) ?? '') ? date : null;
}

export const nextTime = (rule, client, now) =>
  timeOn(addDays(dateLastReached(rule, client, now), 1), rule, client);
