// A chart's points are {date, ...values}, oldest first, with one value (or null) per series key.
import groupBy from 'lodash/groupBy.js';
import mean from 'lodash/mean.js';
import meanBy from 'lodash/meanBy.js';
import {daysBetween} from '../dates.js';

// In layout units: below the first, a line through every point is unreadable.
const MIN_POINT_SPACING = 5;
const AVERAGE_SPACING = 10;

/** The values of `keys` in `points`, without nulls. */
export const listValues = (points, keys) =>
  points
    .flatMap((point) => keys.map((key) => point[key]))
    .filter((value) => value != null);

/**
 * The points dated `from` to `to`, each with its `dayOffset` from `from`.
 * Points that share a date are spread across that day, so none hides another.
 */
export function positionPoints(points, from, to) {
  const inRange = points.filter(({date}) => date >= from && date <= to);
  return Object.values(groupBy(inRange, 'date')).flatMap((sameDay) =>
    sameDay.map((point, index) => ({
      ...point,
      dayOffset:
        daysBetween(from, point.date) + (index + 0.5) / sameDay.length - 0.5,
    })),
  );
}

function averagePoints(points, keys) {
  const averages = keys.map((key) => {
    const values = listValues(points, [key]);
    return [key, values.length > 0 ? mean(values) : null];
  });
  return {
    ...Object.fromEntries(averages),
    dayOffset: meanBy(points, 'dayOffset'),
  };
}

/**
 * The vertices of a chart's lines: the positioned points themselves or, when
 * `width` can't fit them, their averages over periods of whole weeks.
 */
export function getLineVertices(points, keys, {dayCount, width}) {
  if (points.length * MIN_POINT_SPACING <= width) {
    return {vertices: points, isAveraged: false};
  }
  const periodDays = 7 * Math.ceil((dayCount * AVERAGE_SPACING) / width / 7);
  const periods = groupBy(points, ({dayOffset}) =>
    Math.floor(Math.round(dayOffset) / periodDays),
  );
  return {
    vertices: Object.values(periods).map((period) =>
      averagePoints(period, keys),
    ),
    isAveraged: true,
  };
}
