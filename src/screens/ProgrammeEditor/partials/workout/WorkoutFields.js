import range from 'lodash/range.js';
import union from 'lodash/union.js';
import {useTranslation} from 'react-i18next';
import {MOST_TIMES_A_DAY} from '../../../../../domain/programmes/plan.js';
import {weeksFrom} from '../../../../../domain/programmes/weekly.js';
import {Chip, ChipGroup} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {problemAt, useEditor} from '../context.js';
import NameField from './NameField.js';
import {useWorkouts} from './useWorkouts.js';

export default function WorkoutFields({group, place}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {weeks} = useEditor();
  const workouts = useWorkouts();
  const {timesADay, weekNumbers} = group;
  const numbered = (numbers, spoken) =>
    numbers.map((value) => ({
      value,
      label: String(value),
      spoken: spoken(value),
    }));

  return (
    <>
      <NameField group={group} place={place} />
      <ChipGroup
        label={t('programmes.subjects.timesADay')}
        options={numbered(range(1, MOST_TIMES_A_DAY + 1), words.timesADay)}
        value={timesADay}
        onChange={(times) => workouts.set(group, {timesADay: times})}
      />
      <ChipGroup
        multiple
        label={t('programmes.subjects.weekNumbers')}
        options={numbered(union(weeksFrom(1, weeks), weekNumbers), (week) =>
          words.weekNumbers([week]),
        )}
        value={weekNumbers}
        error={problemAt(place, 'weekNumbers')}
        onChange={(chosen) =>
          workouts.set(group, {weekNumbers: chosen.sort((a, b) => a - b)})
        }
      >
        <Chip
          title={t('programmes.everyWeek')}
          selected={weekNumbers.length === 0}
          onPress={() => workouts.set(group, {weekNumbers: []})}
        />
      </ChipGroup>
    </>
  );
}
