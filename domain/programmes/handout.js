// What a printed programme says. Weeks that are over are left out, so that an
// earlier, heavier dose is never read as today's.
import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import {addDays, weekdayOf} from '../dates.js';
import {itemInWeek} from '../doses.js';
import {breakOn, covers, weekOn, weekStart} from '../schedule.js';
import {isInWeek, planOf} from './plan.js';

/** An item's doses, each with the weeks for which it holds. */
function dosesOf(item, weeks) {
  const doses = [];
  for (const week of weeks) {
    const dose = itemInWeek(item, week);
    if (isEqual(doses.at(-1)?.dose, dose)) doses.at(-1).weeks.push(week);
    else doses.push({dose, weeks: [week]});
  }
  return doses;
}

const inWeeks = (group, weeks) => ({
  ...group,
  weeks,
  items: group.items.map((item) => ({...item, doses: dosesOf(item, weeks)})),
});

/**
 * `workouts` each have the `weeks` still to come. `tickWeeks` have seven `dates`,
 * and a row for each workout with how many times it is due on each.
 */
export function handoutOf(programme, today, pauses) {
  const firstWeek = covers(programme, today) ? weekOn(programme, today) : 1;
  const weeks = range(firstWeek, programme.weeks + 1);
  const workouts = planOf(programme)
    .groups.map((group) =>
      inWeeks(
        group,
        weeks.filter((week) => isInWeek(group, week)),
      ),
    )
    .filter((workout) => workout.weeks.length > 0);

  const timesOn = ({weekdays, timesADay}, date) =>
    weekdays.includes(weekdayOf(date)) && !breakOn(pauses, date)
      ? timesADay
      : 0;

  const tickWeeks = weeks.map((week) => {
    const dates = range(7).map((day) =>
      addDays(weekStart(programme, week), day),
    );
    const rows = workouts
      .filter((workout) => isInWeek(workout, week))
      .map((workout) => ({
        name: workout.name,
        times: dates.map((date) => timesOn(workout, date)),
      }))
      .filter(({times}) => times.some(Boolean));
    return {week, dates, rows};
  });

  return {workouts, tickWeeks: tickWeeks.filter(({rows}) => rows.length > 0)};
}
