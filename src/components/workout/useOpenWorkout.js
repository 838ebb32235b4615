import {useNavigation} from '@react-navigation/native';

/** Opens a due workout's log if it has one, and otherwise the workout itself. */
export function useOpenWorkout() {
  const navigation = useNavigation();
  return ({workoutId, log}, dueDate) =>
    log
      ? navigation.navigate('LogDetail', {logId: log.id})
      : navigation.navigate('WorkoutPlayer', {workoutId, dueDate});
}
