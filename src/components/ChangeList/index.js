import groupBy from 'lodash/groupBy.js';
import {useTranslation} from 'react-i18next';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import {Card, Column, Section} from '../index.js';
import ChangeRow from './ChangeRow.js';

const isNewWorkout = ({subject, type}) =>
  subject === 'workout' && type === 'added';

function ChangeSection({changes}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const [{workout}] = changes;
  const isNew = changes.length > 1 && isNewWorkout(changes[0]);
  const heading = t(`programmes.changes.${isNew ? 'newWorkout' : 'heading'}`, {
    count: changes.length,
    name: workout?.name ?? t('programmes.changes.theProgramme'),
  });

  return (
    <Section
      title={[heading, workout && words.weekdays(workout.weekdays)]
        .filter(Boolean)
        .join(' · ')}
    >
      <Card list>
        {changes.slice(isNew ? 1 : 0).map((change, index) => (
          <ChangeRow key={index} change={change} />
        ))}
      </Card>
    </Section>
  );
}

/** What `changesBetween` found, in plain words, under each workout's name. */
export default function ChangeList({changes}) {
  const byWorkout = groupBy(
    changes,
    ({workout}) => workout?.key ?? 'programme',
  );
  return (
    <Column gap="md">
      {Object.entries(byWorkout).map(([key, ofWorkout]) => (
        <ChangeSection key={key} changes={ofWorkout} />
      ))}
    </Column>
  );
}
