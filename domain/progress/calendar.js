// Figures derived from a schedule, as defined in domain/schedule.js.
import chunk from 'lodash/chunk.js';
import {addDays, datesBetween} from '../dates.js';
import {
  countWorkouts,
  daysOf,
  getAdherence,
  publicationOn,
} from '../schedule.js';

export function summariseDays(days) {
  const {dueCount, doneCount} = countWorkouts(days);
  return {dueCount, doneCount, adherence: getAdherence({dueCount, doneCount})};
}

/** Adherence for each week from `firstMonday`, dated by its Monday. The last week ends on `today`. */
export const getWeeklyAdherence = (schedule, firstMonday, today) =>
  chunk(daysOf(schedule, firstMonday, today), 7).map((days) => ({
    date: days[0].date,
    ...summariseDays(days),
  }));

/** The dates from `from` to `to` on which another publication takes over the schedule. */
export function listVersionChanges({publications}, from, to) {
  const changes = [];
  let previous = publicationOn(publications, addDays(from, -1));
  for (const date of datesBetween(from, to)) {
    const current = publicationOn(publications, date);
    if (current && current !== previous) {
      changes.push({date, title: current.title, version: current.version});
    }
    previous = current;
  }
  return changes;
}
