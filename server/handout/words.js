import moment from 'moment-timezone';
import {durationText, plainDose} from '../../domain/doseText.js';
import {runsOf} from '../../domain/programmes/weekly.js';
import {joinParts} from '../pdf/text.js';

const TIMES_A_DAY = {1: null, 2: 'twice a day'};
const list = new Intl.ListFormat('en-GB');

/** "Week 3", "Weeks 1–4 and 7" */
export function weeksText(weeks) {
  const runs = runsOf(weeks).map(({from, to}) =>
    from === to ? `${from}` : `${from}–${to}`,
  );
  return `${weeks.length === 1 ? 'Week' : 'Weeks'} ${list.format(runs)}`;
}

export const scheduleText = ({weekdays, timesADay, weekNumbers, weeks}) =>
  joinParts(
    weekdays.length === 7
      ? 'Every day'
      : list.format(weekdays.map((weekday) => moment.weekdays(weekday))),
    timesADay > 2 ? `${timesADay} times a day` : TIMES_A_DAY[timesADay],
    weekNumbers.length > 0 && weeksText(weeks).toLowerCase(),
  );

export const doseText = (dose, units) =>
  joinParts(
    plainDose(dose, {units}),
    dose.restSeconds &&
      `rest ${durationText(dose.restSeconds, {spelled: true})}`,
  );
