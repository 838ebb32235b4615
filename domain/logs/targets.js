import {itemInWeek} from '../doses.js';
import {roundTo} from '../numbers.js';
import {nearestWeek} from '../schedule.js';

// A doubled digit or a missed decimal point changes a value about tenfold.
const LIKELY_TYPO_RATIO = 8;

/** A workout's items as its version prescribes them for a date. */
export const targetsOn = (version, workout, date) =>
  workout.items.map((item) => itemInWeek(item, nearestWeek(version, date)));

/** One set of an item, done just as it asks. */
export const setAsPrescribed = (item) => ({
  reps: item.targetReps,
  seconds: item.targetSeconds,
  metres: item.targetMetres,
  loadKg: item.targetLoadKg,
});

/** 'under' if any value fell short of its target, else 'over' if any passed it, else 'met'. */
export function compareSet(entry, item) {
  const gaps = Object.entries(setAsPrescribed(item))
    .filter(([, target]) => target != null)
    // Pounds typed back in differ from their kilograms by a few grams.
    .map(([field, target]) => roundTo((entry[field] ?? 0) - target, 2));
  if (gaps.some((gap) => gap < 0)) return 'under';
  return gaps.some((gap) => gap > 0) ? 'over' : 'met';
}

/** Whether any value in `set` is so far above its target that it was probably mistyped. */
export const isLikelyTypo = (set, item) =>
  Object.entries(setAsPrescribed(item)).some(
    ([field, target]) => target > 0 && set[field] >= target * LIKELY_TYPO_RATIO,
  );
