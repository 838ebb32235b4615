import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {WEEKDAYS} from '../../domain/programmes/plan.js';
import {runsOf} from '../../domain/programmes/weekly.js';
import {useFormat} from './useFormat.js';

function createWords(t, format) {
  const runs = (list) =>
    t('programmes.weeksNamed', {
      count: list.reduce((sum, {from, to}) => sum + to - from + 1, 0),
      weeks: list
        .map(({from, to}) => (from === to ? from : `${from}–${to}`))
        .join(', '),
    });

  const amount = (field, count) =>
    t(`programmes.amounts.${field}`, {
      count,
      amount: format.number(count),
      units: format.units,
    });

  const words = {
    ...format,
    runs,
    howOften: ({weekNumbers, timesADay}) =>
      [
        words.weekNumbers(weekNumbers),
        timesADay > 1 && words.timesADay(timesADay),
      ]
        .filter(Boolean)
        .join(' · '),
    weekNumbers: (weeks) =>
      weeks.length === 0 ? t('programmes.everyWeek') : runs(runsOf(weeks)),
    weeks: (count) => t('programmes.weekCount', {count}),
    timesADay: (count) =>
      t(
        `programmes.timesADay.${count}`,
        t('programmes.timesADay.more', {count}),
      ),
    weekdays: (weekdays) =>
      weekdays.length === WEEKDAYS.length
        ? t('programmes.everyDay')
        : weekdays
            .map((weekday) => t(`common.weekdaysShort.${weekday}`))
            .join(', '),
    progression: ({field, by, every, upTo}) =>
      t('programmes.progression.summary', {
        count: every,
        by: amount(field, by),
        upTo: amount(field, upTo),
      }),
  };
  return words;
}

/** All of `useFormat`, and a programme's weeks, days and progressions in words. */
export function useProgrammeWords() {
  const {t} = useTranslation();
  const format = useFormat();
  return useMemo(() => createWords(t, format), [t, format]);
}
