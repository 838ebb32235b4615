import {useNavigation} from '@react-navigation/native';
import LineChart from '../LineChart/index.js';
import {useTimeline} from './useTimeline.js';

/** A LineChart over the period of `progress`, whose points are logs. */
export default function LogChart({progress, ...props}) {
  const navigation = useNavigation();
  const timeline = useTimeline(progress);
  return (
    <LineChart
      {...timeline}
      {...props}
      min={0}
      describePoint={({workoutName}) => workoutName}
      onOpenPoint={({id}) => navigation.navigate('LogDetail', {logId: id})}
    />
  );
}
