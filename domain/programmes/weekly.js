// An item's targets week by week. Edits work on all 52 weeks, so making a
// programme shorter and then longer brings back no dose that was lowered.
import range from 'lodash/range.js';
import {isHarder, itemInWeek, TARGET_FIELDS} from '../doses.js';
import {LIMITS} from '../limits.js';

export const weeksFrom = (first, last) => range(first, last + 1, 1);

const EVERY_WEEK = weeksFrom(1, LIMITS.weeks);

export function targetsIn(item, week) {
  const dose = itemInWeek(item, week);
  const targets = {};
  for (const field of TARGET_FIELDS) targets[field] = dose[field];
  return targets;
}

const isSameTargets = (a, b) =>
  TARGET_FIELDS.every((field) => Object.is(a[field], b[field]));

/**
 * Gives each week the targets that `change(targets, week)` returns, in the
 * fewest steps. If nothing changes, the item itself comes back.
 */
export function changeWeeks(item, change) {
  const before = EVERY_WEEK.map((week) => targetsIn(item, week));
  const after = before.map((targets, index) => change(targets, index + 1));
  if (after.every((targets, index) => isSameTargets(targets, before[index]))) {
    return item;
  }
  const steps = after.flatMap((targets, index) =>
    index === 0 || isSameTargets(targets, after[index - 1])
      ? []
      : {fromWeek: index + 1, ...targets},
  );
  return {...item, ...after[0], steps};
}

/** Sets some targets for a week and every later one, or for that week `only`. */
export const setTargets = (item, fields, {week, only = false}) =>
  changeWeeks(item, (targets, other) =>
    other === week || (other > week && !only)
      ? {...targets, ...fields}
      : targets,
  );

const isEasier = (held, targets) =>
  isHarder(targets, held) &&
  !isHarder(held, targets) &&
  targets.resistance === held.resistance;

/** Keeps later weeks at this week's dose, apart from any planned to be easier. */
export function holdFrom(item, week) {
  const held = targetsIn(item, week);
  return changeWeeks(item, (targets, other) =>
    other > week && !isEasier(held, targets) ? held : targets,
  );
}

/** Week numbers in order, as runs of {from, to}. */
export function runsOf(weeks) {
  const runs = [];
  for (const week of weeks) {
    if (runs.at(-1)?.to === week - 1) runs.at(-1).to = week;
    else runs.push({from: week, to: week});
  }
  return runs;
}

/** Whether holding from `week` would change nothing up to `lastWeek`. */
export function isHeldFrom(item, week, lastWeek) {
  const held = itemInWeek(item, week);
  return item.steps
    .filter(({fromWeek}) => fromWeek > week && fromWeek <= lastWeek)
    .every((step) => isSameTargets(held, step) || isEasier(held, step));
}
