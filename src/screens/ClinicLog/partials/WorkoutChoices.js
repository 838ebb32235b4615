import {useTranslation} from 'react-i18next';
import {choicesOn} from '../../../../domain/today/choices.js';
import {statusOf} from '../../../../domain/today/days.js';
import {Card, ListRow, Section} from '../../../components/index.js';
import StatusTag from '../../../components/workout/StatusTag.js';
import {workoutTitle} from '../../../components/workout/titles.js';
import WorkoutTile from '../../../components/workout/WorkoutTile.js';

export default function WorkoutChoices({plan, date, today, onChoose}) {
  const {t} = useTranslation();

  return Object.entries(choicesOn(plan, date))
    .filter(([, choices]) => choices.length > 0)
    .map(([kind, choices]) => (
      <Section key={kind} title={t(`logs.clinic.${kind}`)}>
        <Card list footer={kind === 'others' && t('logs.clinic.notDue')}>
          {choices.map((choice) => (
            <ListRow
              key={choice.workoutId}
              left={<WorkoutTile targets={choice.prescription.targets} />}
              title={workoutTitle(t, choice, choices)}
              subtitle={t('today.exercises', {
                count: choice.prescription.targets.length,
              })}
              right={
                kind === 'due' && (
                  <StatusTag status={statusOf(choice, date, today)} />
                )
              }
              onPress={() => onChoose(choice.prescription)}
            />
          ))}
        </Card>
      </Section>
    ));
}
