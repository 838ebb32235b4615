import moment from 'moment-timezone';
import {durationText, plainDose} from '../../domain/doseText.js';

const TIMES_A_DAY = {1: null, 2: 'twice a day'};
const list = new Intl.ListFormat('en-GB');

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const dateText = (date, pattern = 'D MMMM YYYY') =>
  moment.utc(date).format(pattern);

/** "Week 3", "Weeks 1–4 and 7" */
export function weeksText(weeks) {
  const starts = weeks.filter((week) => !weeks.includes(week - 1));
  const ends = weeks.filter((week) => !weeks.includes(week + 1));
  const runs = starts.map((start, run) =>
    start === ends[run] ? `${start}` : `${start}–${ends[run]}`,
  );
  return `${weeks.length === 1 ? 'Week' : 'Weeks'} ${list.format(runs)}`;
}

export const scheduleText = ({weekdays, timesADay, weekNumbers, weeks}) =>
  joined(
    weekdays.length === 7
      ? 'Every day'
      : list.format(weekdays.map((weekday) => moment.weekdays(weekday))),
    timesADay > 2 ? `${timesADay} times a day` : TIMES_A_DAY[timesADay],
    weekNumbers.length > 0 && weeksText(weeks).toLowerCase(),
  );

export const doseText = (dose, units) =>
  joined(
    plainDose(dose, {units}),
    dose.restSeconds &&
      `rest ${durationText(dose.restSeconds, {spelled: true})}`,
  );
