import range from 'lodash/range.js';
import {addDays, daysBetween, latestOf} from '../dates.js';
import {date, z} from '../fields.js';
import {LIMITS} from '../limits.js';
import {lastDayOf, weekOn, weekStart} from '../schedule.js';

const LONGEST_PAUSE_DAYS = 366;

const lengthOf = ({from, to}) => daysBetween(from, to) + 1;

export const pauseSchema = z
  .object({
    from: date,
    to: date,
    resumeWhereStopped: z.boolean().default(true),
  })
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  })
  .refine((pause) => lengthOf(pause) <= LONGEST_PAUSE_DAYS, {
    path: ['to'],
    error: 'A pause lasts a year at most. For longer, archive the client.',
  });

/** The pause that is under way or still to come, or null. */
export const openPause = (breaks, today) =>
  breaks.find(
    ({kind, to, endedAt}) => kind === 'pause' && !endedAt && to >= today,
  ) ?? null;

/** Not for under a week, nor for a pause that the client is already back from. */
export const mayDelay = (pause, today) =>
  lengthOf(pause) >= 7 && addDays(pause.to, 1) >= today;

/** How many weeks a programme must wait so that the client skips none of it. */
export function weeksLost(programme, pause, today) {
  const from = latestOf(pause.from, programme.startDate);
  const interrupts = from <= pause.to && from <= lastDayOf(programme);
  if (!interrupts || !mayDelay(pause, today)) return 0;
  return Math.ceil(lengthOf({from, to: pause.to}) / 7);
}

// `sources` holds, for each new week in turn, the old week whose content it takes.
function stepsFor({steps}, sources) {
  const inForce = sources.map((source) =>
    steps.findLast(({fromWeek}) => fromWeek <= source),
  );
  return inForce.flatMap((step, index) =>
    step === inForce[index - 1] ? [] : {...step, fromWeek: index + 1},
  );
}

function workoutsFor(workouts, sources) {
  return workouts.flatMap((workout) => {
    const weekNumbers = sources.flatMap((source, index) =>
      workout.weekNumbers.includes(source) ? index + 1 : [],
    );
    // Left in, its empty list would mean every week.
    if (workout.weekNumbers.length > 0 && weekNumbers.length === 0) return [];
    const items = workout.items.map((item) => ({
      ...item,
      steps: stepsFor(item, sources),
    }));
    return {...workout, weekNumbers, items};
  });
}

/**
 * The programme with everything from a date on put back by some weeks. The week
 * that holds the date is repeated, so the days before it stay as they are.
 */
export function delayed(programme, {from, weeks, today}) {
  if (from > lastDayOf(programme)) return programme;
  if (from <= programme.startDate)
    return {...programme, startDate: weekStart(programme, weeks + 1)};

  const stoppedIn = weekOn(programme, from);
  const allSources = range(1, programme.weeks + weeks + 1).map((week) =>
    week <= stoppedIn ? week : Math.max(stoppedIn, week - weeks),
  );
  // To stay within the longest programme, weeks that are over go first.
  const weeksOver =
    from <= today ? stoppedIn + weeks - 2 : weekOn(programme, today) - 1;
  const dropped = Math.max(
    0,
    Math.min(allSources.length - LIMITS.weeks, weeksOver),
  );
  const sources = allSources.slice(dropped, dropped + LIMITS.weeks);
  return {
    ...programme,
    startDate: weekStart(programme, dropped + 1),
    weeks: sources.length,
    workouts: workoutsFor(programme.workouts, sources),
  };
}
