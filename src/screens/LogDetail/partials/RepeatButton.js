import {mdiRepeat} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {workoutToRepeat} from '../../../../domain/today/choices.js';
import {Button} from '../../../components/index.js';
import {useToday} from '../../../hooks/index.js';
import {usePlan} from '../../../hooks/usePlan.js';

/** A repeat is done today at today's dose, which may have been lowered since the log. */
export default function RepeatButton({log}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const plan = usePlan().currentData;
  const workout = plan && workoutToRepeat(plan, log, today);

  return (
    workout && (
      <Button
        variant="outline"
        icon={mdiRepeat}
        title={t('logs.detail.repeat')}
        onPress={() =>
          navigation.navigate('WorkoutPlayer', {
            workoutId: workout.workoutId,
            dueDate: today,
          })
        }
      />
    )
  );
}
