import groupBy from 'lodash/groupBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import {Button, Card, Column, Section} from '../index.js';
import ChangeRow from './ChangeRow.js';

const SECTIONS_PER_PAGE = 12;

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
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(SECTIONS_PER_PAGE);
  const changesByWorkout = groupBy(
    changes,
    ({workout}) => workout?.key ?? 'programme',
  );
  const sections = Object.entries(changesByWorkout);
  const hiddenCount = sections.length - visibleCount;
  return (
    <Column gap="md">
      {sections.slice(0, visibleCount).map(([key, workoutChanges]) => (
        <ChangeSection key={key} changes={workoutChanges} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="outline"
          title={t('programmes.changes.showMore', {count: hiddenCount})}
          onPress={() => setVisibleCount(visibleCount + SECTIONS_PER_PAGE)}
        />
      )}
    </Column>
  );
}
