import {useTranslation} from 'react-i18next';
import {statusOf} from '../../../domain/today/days.js';
import {prescriptionOn} from '../../../domain/today/prescription.js';
import {Card, ListRow, Text} from '../index.js';
import StatusTag from './StatusTag.js';
import {workoutTitle} from './titles.js';
import {useOpenWorkout} from './useOpenWorkout.js';
import WorkoutTile from './WorkoutTile.js';

/** One day's workouts, each with its status. */
export default function DayCard({plan, day: {date, due}, today}) {
  const {t} = useTranslation();
  const open = useOpenWorkout();

  return (
    <Card list>
      {due.map((workout) => {
        const status = statusOf(workout, date, today);
        const targets = prescriptionOn(plan, workout.workoutId, date)?.targets;
        const isMissed = status === 'missed';
        return (
          <ListRow
            key={workout.workoutId}
            left={<WorkoutTile targets={targets} />}
            title={workoutTitle(t, workout, due)}
            subtitle={
              targets &&
              !isMissed &&
              t('today.exercises', {count: targets.length})
            }
            right={status !== 'ahead' && <StatusTag status={status} />}
            chevron={status === 'ahead'}
            onPress={() => open(workout, date)}
          >
            {isMissed && (
              <Text variant="label" tone="link">
                {t('today.programme.logNow')}
              </Text>
            )}
          </ListRow>
        );
      })}
    </Card>
  );
}
