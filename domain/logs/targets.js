import {itemInWeek} from '../doses.js';
import {nearestWeek} from '../schedule.js';

/** A workout's items as its version prescribes them for a date. */
export const targetsOn = (version, workout, date) =>
  workout.items.map((item) => itemInWeek(item, nearestWeek(version, date)));
