// Which workouts can be logged on a date, beside those that the schedule asks for.
import uniqBy from 'lodash/uniqBy.js';
import {breakOn, calendarOf} from '../schedule.js';
import {prescriptionOn, publicationFor} from './prescription.js';

const groupOf = ({prescription}) => prescription.groupId;

/** The workouts `due`, and one of each of the `others`, each with its `prescription`. */
export function choicesOn(plan, date) {
  const prescribed = (workouts) =>
    workouts
      .map((workout) => ({
        ...workout,
        prescription: prescriptionOn(plan, workout.workoutId, date),
      }))
      .filter(({prescription}) => prescription);
  const due = prescribed(calendarOf(plan)(date).due);
  const all = prescribed(
    publicationFor(plan, date).workouts.map(({id, name}) => ({
      workoutId: id,
      name,
    })),
  );
  const dueGroups = due.map(groupOf);
  return {
    due,
    others: uniqBy(all, groupOf).filter(
      (other) => !dueGroups.includes(groupOf(other)),
    ),
  };
}

/** A log's workout as it stands today, if it does. One that is still to do comes first, so that it counts. */
export function workoutToRepeat(plan, log, today) {
  if (plan.publications.length === 0 || breakOn(plan.breaks, today))
    return undefined;
  const {due, others} = choicesOn(plan, today);
  const alike = [...due, ...others].filter(
    (choice) => groupOf(choice) === log.groupId,
  );
  return alike.find((choice) => !choice.log) ?? alike[0];
}
