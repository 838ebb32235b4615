// A chart's points are {date, ...values}, oldest first, with one value (or null) per series key.
import groupBy from 'lodash/groupBy.js';
import mean from 'lodash/mean.js';
import meanBy from 'lodash/meanBy.js';
import {daysBetween} from '../dates.js';

// Spacings are in layout units. A line through closer points is unreadable.
const MIN_POINT_SPACING = 5;
const MIN_AVERAGE_SPACING = 8;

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
 * `width` can't fit them, their averages per day or per whole number of weeks.
 */
export function getLineVertices(points, keys, {dayCount, width}) {
  if (points.length * MIN_POINT_SPACING <= width) {
    return {vertices: points, isAveraged: false};
  }
  const minPeriodDays = (dayCount * MIN_AVERAGE_SPACING) / width;
  const periodDays = minPeriodDays <= 1 ? 1 : 7 * Math.ceil(minPeriodDays / 7);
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
