import memoize from 'lodash/memoize.js';
import {
  HOUR,
  MINUTE,
  dateIn,
  daysBetween,
  timeBetween,
  timeIn,
  weekdayOf,
} from '../../domain/dates.js';
import {
  distanceText,
  durationText,
  loadText,
  plainDose,
  setText,
  shortDose,
} from '../../domain/doseText.js';

const DATE_STYLES = {
  short: {day: 'numeric', month: 'short'},
  medium: {weekday: 'short', day: 'numeric', month: 'short'},
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  full: {day: 'numeric', month: 'long', year: 'numeric'},
  month: {month: 'short', year: 'numeric'},
};
const NEAR_DAYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

// Dates and times reach Intl already in their zone, so it must not shift them.
const dateFormat = memoize(
  (tag, options) => new Intl.DateTimeFormat(tag, {...options, timeZone: 'UTC'}),
  (...args) => JSON.stringify(args),
);
const numberFormat = memoize(
  (tag) => new Intl.NumberFormat(tag, {maximumFractionDigits: 2}),
);

const isInstant = (value) => value.includes('T');

export function createFormat({t, locale, units, tz, now}) {
  const {languageTag, uses24HourClock} = locale;
  const style = {units, locale: languageTag};
  const today = dateIn(now, tz);
  const dateOf = (value) => (isInstant(value) ? dateIn(value, tz) : value);
  const word = (key, {midSentence} = {}) =>
    t(`common.${key}`, {context: midSentence && 'midSentence'});
  const number = (value) =>
    value == null ? t('common.none') : numberFormat(languageTag).format(value);

  /** A date or an instant, with its year unless that is this one. */
  function date(value, dateStyle = 'medium') {
    const shown = dateOf(value);
    const isThisYear = shown.slice(0, 4) === today.slice(0, 4);
    return dateFormat(languageTag, {
      ...DATE_STYLES[dateStyle],
      ...(!isThisYear && {year: 'numeric'}),
    }).format(new Date(shown));
  }

  /** An instant or 'HH:MM'. */
  function time(value) {
    const shown = isInstant(value) ? timeIn(value, tz) : value;
    if (uses24HourClock) return shown;
    return dateFormat(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hour12: true,
    }).format(new Date(`2000-01-01T${shown}:00Z`));
  }

  /** "Today", "Yesterday", "Monday" within a week, and otherwise the date. */
  function day(value, options) {
    const shown = dateOf(value);
    const away = daysBetween(today, shown);
    if (NEAR_DAYS[away]) return word(NEAR_DAYS[away], options);
    return Math.abs(away) < 7
      ? t(`common.weekdays.${weekdayOf(shown)}`)
      : date(shown);
  }

  /** "2 hours ago", "Yesterday", "6 days ago", and after a month the date. */
  function ago(instant, options) {
    const passed = timeBetween(instant, now);
    const days = daysBetween(dateOf(instant), today);
    if (passed < MINUTE) return word('justNow', options);
    if (passed < HOUR) {
      return t('common.minutesAgo', {count: Math.floor(passed / MINUTE)});
    }
    if (days === 0) {
      return t('common.hoursAgo', {count: Math.floor(passed / HOUR)});
    }
    if (days === 1) return word('yesterday', options);
    return days <= 30
      ? t('common.daysAgo', {count: days})
      : date(instant, 'short');
  }

  return {
    units,
    style,
    date,
    time,
    day,
    ago,
    dayTime: (instant, options) => `${day(instant, options)} ${time(instant)}`,
    dayAndMonth: (value) =>
      dateFormat(languageTag, DATE_STYLES.short).format(new Date(value)),
    dateRange: (from, to) => `${date(from, 'short')} – ${date(to, 'short')}`,
    number,
    percent: (value) =>
      value == null ? t('common.none') : `${number(value)}%`,
    load: (kg) => loadText(kg, style),
    distance: (metres) => distanceText(metres, style),
    duration: durationText,
    dose: (dose) => shortDose(dose, style),
    plainDose: (dose) => plainDose(dose, style),
    set: (entry) => setText(entry, style),
  };
}
