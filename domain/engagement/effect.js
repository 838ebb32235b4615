import {HOUR, timeBetween} from '../dates.js';

/** A rule's effect is counted over this many days. */
export const EFFECT_DAYS = 30;

/** A log this soon after a message counts as following it. */
export const EFFECT_HOURS = 48;

export function outcomeOf({logged, firedAt}, now) {
  if (logged) return 'logged';
  return timeBetween(firedAt, now) < EFFECT_HOURS * HOUR
    ? 'waiting'
    : 'not_logged';
}
