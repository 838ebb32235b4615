// A metric is one field of getExerciseTotals. `style` is {units, locale}.
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import {distanceText, durationText, numberText, setText} from '../doseText.js';
import {fromKg, roundTo} from '../numbers.js';

const METRICS_BY_MEASURE = {
  reps: ['loadKg', 'volumeKg', 'reps', 'seconds', 'metres'],
  time: ['seconds', 'loadKg', 'metres', 'volumeKg', 'reps'],
  distance: ['metres', 'seconds', 'loadKg', 'volumeKg', 'reps'],
};

const MIN_SECONDS_CHARTED_IN_MINUTES = 180;

/** The metrics that `exercise.points` record, most relevant first. All-zero metrics are last. */
export function listMetrics({measure, points}) {
  const recorded = METRICS_BY_MEASURE[measure].filter((metric) =>
    points.some((point) => point[metric] != null),
  );
  return sortBy(
    recorded,
    (metric) => !points.some((point) => point[metric] > 0),
  );
}

// Charts plot the display unit, so that their ticks are round numbers in it.
function getDisplayUnit(metric, points, style) {
  const formatWeight = (value) => `${numberText(value, style)} ${style.units}`;
  const isLong = points.some(
    ({seconds}) => seconds >= MIN_SECONDS_CHARTED_IN_MINUTES,
  );
  const secondsPerUnit = isLong ? 60 : 1;

  return {
    loadKg: {
      convert: (kg) => fromKg(kg, style.units),
      formatValue: formatWeight,
    },
    volumeKg: {
      // Multiplying by reps magnifies the rounding of pounds stored as kilograms.
      convert: (kg) => roundTo(fromKg(kg, style.units), 1),
      formatValue: formatWeight,
    },
    reps: {convert: (reps) => reps, formatValue: (reps) => setText({reps})},
    seconds: {
      convert: (seconds) => seconds / secondsPerUnit,
      formatValue: (value) => durationText(Math.round(value * secondsPerUnit)),
    },
    metres: {
      convert: (metres) => metres,
      formatValue: (metres) => distanceText(metres, style),
    },
  }[metric];
}

/** The points that record `metric`, each with its `value` in the unit that `formatValue` prints. */
export function getMetricSeries(exercise, metric, style) {
  const points = exercise.points.filter((point) => point[metric] != null);
  const {convert, formatValue} = getDisplayUnit(metric, points, style);
  return {
    points: points.map((point) => ({...point, value: convert(point[metric])})),
    formatValue,
  };
}

/** The first, latest and highest value of an exercise's most relevant metric. */
export function summariseExercise(exercise, style) {
  const [metric] = listMetrics(exercise);
  const {points, formatValue} = getMetricSeries(exercise, metric, style);
  return {
    exercise,
    metric,
    first: points[0].value,
    latest: points.at(-1).value,
    highest: maxBy(points, 'value').value,
    formatValue,
  };
}

/** The exercises that have something to chart: a set may record no value at all. */
export const filterMeasured = (exercises) =>
  exercises.filter((exercise) => listMetrics(exercise).length > 0);

/** The summary of the exercise that rose most in proportion, or undefined if none rose. */
export function findLargestGain(exercises, style) {
  const gains = filterMeasured(exercises)
    .map((exercise) => summariseExercise(exercise, style))
    .filter(({first, latest}) => latest > first);
  return maxBy(gains, ({first, latest}) => (latest - first) / latest);
}
