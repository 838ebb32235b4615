// Axis ticks for the app's charts and the PDF report's.
import range from 'lodash/range.js';
import {datesBetween, weekdayOf} from '../dates.js';
import {roundTo} from '../numbers.js';

const MAX_VALUE_INTERVALS = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];
const MAX_DAYS_WITH_WEEKLY_TICKS = 120;

/**
 * Evenly spaced round numbers, ascending, that span `values`, `min` and `max`.
 * Integer values get integer ticks.
 */
export function getValueTicks(values, {min, max} = {}) {
  const bounds = [...values, min, max].filter((value) => value != null);
  const lowest = Math.min(...bounds);
  const highest = Math.max(...bounds);
  if (lowest === highest) {
    return getValueTicks([lowest, lowest === 0 ? 1 : 0]);
  }

  const minStep = Math.max(
    (highest - lowest) / MAX_VALUE_INTERVALS,
    bounds.every(Number.isInteger) ? 1 : 0.01,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const listTicks = (step) =>
    range(
      Math.floor(roundTo(lowest / step, 9)),
      Math.ceil(roundTo(highest / step, 9)) + 1,
    ).map((multiple) => roundTo(multiple * step, 2));

  return STEP_MULTIPLIERS.map((multiplier) =>
    listTicks(multiplier * magnitude),
  ).find((ticks) => ticks.length <= MAX_VALUE_INTERVALS + 1);
}

/** At most `maxCount` evenly spaced dates: Mondays, or firsts of months when `unit` is 'month'. */
export function getDateTicks(from, to, maxCount) {
  const allDates = datesBetween(from, to);
  const unit = allDates.length > MAX_DAYS_WITH_WEEKLY_TICKS ? 'month' : 'week';
  const candidates = allDates.filter((date) =>
    unit === 'month' ? date.endsWith('-01') : weekdayOf(date) === 1,
  );
  const step = Math.ceil(candidates.length / maxCount);
  return {unit, dates: candidates.filter((_, index) => index % step === 0)};
}
