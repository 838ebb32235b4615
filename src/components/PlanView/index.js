import range from 'lodash/range.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {itemInWeek} from '../../../domain/doses.js';
import {isInWeek, planOf} from '../../../domain/programmes/plan.js';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import ExerciseThumb from '../ExerciseThumb/index.js';
import {Card, Column, ListRow, SelectField, Text} from '../index.js';

/** A version or a template to read, a week at a time. `exercises` lend their pictures. */
export default function PlanView({programme, exercises = []}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const [week, setWeek] = useState(1);
  const {groups} = useMemo(() => planOf(programme), [programme]);

  const whenOf = ({weekdays, timesADay, weekNumbers}) =>
    [
      words.weekdays(weekdays),
      timesADay > 1 && words.timesADay(timesADay),
      weekNumbers.length > 0 && words.weekNumbers(weekNumbers),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Column>
      <SelectField
        label={t('history.week')}
        value={week}
        onChange={setWeek}
        options={range(1, programme.weeks + 1).map((value) => ({
          value,
          label: t('history.weekNumber', {week: value}),
        }))}
      />
      {groups.map((group) => (
        <Card list key={group.key} title={group.name} subtitle={whenOf(group)}>
          {isInWeek(group, week) &&
            group.items.map((item) => (
              <ListRow
                key={item.key}
                left={
                  <ExerciseThumb
                    exercise={
                      exercises.find(({id}) => id === item.exerciseId) ?? item
                    }
                  />
                }
                title={item.name}
                subtitle={words.dose(itemInWeek(item, week))}
              >
                {Boolean(item.notes) && (
                  <Text variant="small">{item.notes}</Text>
                )}
              </ListRow>
            ))}
        </Card>
      ))}
    </Column>
  );
}
