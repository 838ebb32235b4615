// A date is 'YYYY-MM-DD' and belongs to no zone. An instant is an ISO string
// in UTC. Both sort as text.
import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Schedules step through the same few dates for every client. A Map is several
// times faster here than lodash's memoize.
function memoize(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

const dayNumber = memoize((date) => Date.parse(date) / DAY);
const dateOfDay = memoize((day) =>
  new Date(day * DAY).toISOString().slice(0, 10),
);

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Every date from one to the other, both included. */
export function datesBetween(from, to) {
  const dates = [];
  for (let day = dayNumber(from), last = dayNumber(to); day <= last; day++) {
    dates.push(dateOfDay(day));
  }
  return dates;
}

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date) => (((dayNumber(date) % 7) + 10) % 7) + 1;

export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));

export const addTime = (instant, ms) =>
  new Date(Date.parse(instant) + ms).toISOString();

export const timeBetween = (from, to) => Date.parse(to) - Date.parse(from);

/** The latest of some dates or instants, skipping gaps; null if there is none. */
export const latestOf = (...values) =>
  values.reduce((a, b) => (b != null && (a == null || b > a) ? b : a), null);

export const earliestOf = (...values) =>
  values.reduce((a, b) => (b != null && (a == null || b < a) ? b : a), null);

export const timeZones = () => moment.tz.names();

const zoneNamed = memoize((tz) => moment.tz.zone(tz));

function wallClock(instant, tz) {
  const ms = Date.parse(instant);
  return ms - zoneNamed(tz).utcOffset(ms) * MINUTE;
}

/** The date on a calendar in that zone. */
export const dateIn = (instant, tz) =>
  dateOfDay(Math.floor(wallClock(instant, tz) / DAY));

/** 'HH:MM' on a clock in that zone. */
export const timeIn = (instant, tz) =>
  new Date(wallClock(instant, tz)).toISOString().slice(11, 16);

const parseTimeOfDay = memoize((time) => Date.parse(`1970-01-01T${time}:00Z`));
const formatInstant = memoize((ms) => new Date(ms).toISOString());

/**
 * When clocks in that zone show this date and 'HH:MM'. A time that a clock
 * change skips moves forward with it; one that it repeats is the first.
 */
export function instantAt(date, time, tz) {
  const ms = dayNumber(date) * DAY + parseTimeOfDay(time);
  return formatInstant(ms + zoneNamed(tz).parse(ms) * MINUTE);
}
