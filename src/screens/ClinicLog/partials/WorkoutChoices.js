import {useTranslation} from 'react-i18next';
import {choicesOn} from '../../../../domain/today/choices.js';
import {statusOf} from '../../../../domain/today/days.js';
import {Card, Section} from '../../../components/index.js';
import {workoutTitle} from '../../../components/workout/titles.js';
import WorkoutRow from '../../../components/workout/WorkoutRow.js';

export default function WorkoutChoices({plan, date, today, onChoose}) {
  const {t} = useTranslation();

  return Object.entries(choicesOn(plan, date))
    .filter(([, choices]) => choices.length > 0)
    .map(([kind, choices]) => (
      <Section key={kind} title={t(`logs.clinic.${kind}`)}>
        <Card list footer={kind === 'others' && t('logs.clinic.notDue')}>
          {choices.map((choice) => (
            <WorkoutRow
              key={choice.workoutId}
              title={workoutTitle(t, choice, choices)}
              targets={choice.prescription.targets}
              status={kind === 'due' ? statusOf(choice, date, today) : null}
              onPress={() => onChoose(choice.prescription)}
            />
          ))}
        </Card>
      </Section>
    ));
}
