import partition from 'lodash/partition.js';
import {useTranslation} from 'react-i18next';
import {
  prescriptionOfLog,
  prescriptionOn,
} from '../../../../domain/today/prescription.js';
import {workoutTitle} from '../../../components/workout/titles.js';
import {useOpenWorkout} from '../../../components/workout/useOpenWorkout.js';
import {useFormat} from '../../../hooks/index.js';
import {getWorkoutDraftKey} from '../../../store/drafts/keys.js';
import WorkoutCard from './WorkoutCard.js';
import {useUnfinishedWorkouts} from './useUnfinishedWorkouts.js';

/** Whatever was begun on any day, then what is still to do today, then what is done. */
export default function Workouts({plan, due, today}) {
  const {t} = useTranslation();
  const format = useFormat();
  const open = useOpenWorkout();
  const unfinished = useUnfinishedWorkouts();
  const [done, toDo] = partition(due, 'log');
  const extras = plan.recentLogs.filter(
    (log) =>
      log.dueDate === today && !done.some((workout) => workout.log === log),
  );
  const isBegun = ({workoutId}) =>
    unfinished.some(
      (about) => about.workoutId === workoutId && about.dueDate === today,
    );

  function titleOf({workoutId, workoutName, dueDate = today}) {
    if (dueDate !== today) return `${workoutName} · ${format.day(dueDate)}`;
    const workout = due.find((other) => other.workoutId === workoutId);
    return workout ? workoutTitle(t, workout, due) : workoutName;
  }

  const card = (key, workout, props) => (
    <WorkoutCard
      key={key}
      plan={plan}
      title={titleOf(workout)}
      onPress={() =>
        open({...workout, log: props.log}, workout.dueDate ?? today)
      }
      {...props}
    />
  );

  return [
    ...unfinished.map((about) =>
      card(getWorkoutDraftKey(about), about, {
        targets: about.targets,
        begun: true,
      }),
    ),
    ...toDo
      .filter((workout) => !isBegun(workout))
      .map((workout) =>
        card(workout.workoutId, workout, {
          targets: prescriptionOn(plan, workout.workoutId, today)?.targets,
        }),
      ),
    ...[...done.map(({log}) => log), ...extras].map((log) =>
      card(log.id, log, {targets: prescriptionOfLog(plan, log)?.targets, log}),
    ),
  ];
}
