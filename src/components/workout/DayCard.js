import {useTranslation} from 'react-i18next';
import {statusOf} from '../../../domain/today/days.js';
import {prescriptionOn} from '../../../domain/today/prescription.js';
import {Card} from '../index.js';
import {workoutTitle} from './titles.js';
import {useOpenWorkout} from './useOpenWorkout.js';
import WorkoutRow from './WorkoutRow.js';

/** One day's workouts, each with its status. */
export default function DayCard({plan, day: {date, due}, today}) {
  const {t} = useTranslation();
  const open = useOpenWorkout();

  return (
    <Card list>
      {due.map((workout) => {
        const status = statusOf(workout, date, today);
        const targets = prescriptionOn(plan, workout.workoutId, date)?.targets;
        return (
          <WorkoutRow
            key={workout.workoutId}
            title={workoutTitle(t, workout, due)}
            targets={targets}
            status={status === 'ahead' ? null : status}
            actionText={
              status === 'missed' ? t('today.programme.logNow') : null
            }
            onPress={() => open(workout, date)}
          />
        );
      })}
    </Card>
  );
}
