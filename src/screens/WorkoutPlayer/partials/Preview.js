import {mdiCalendarClockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {exercisesOf} from '../../../../domain/today/prescription.js';
import {radius} from '../../../assets/styles/index.js';
import ExerciseMedia from '../../../components/ExerciseMedia/index.js';
import {Card, Notice, Screen} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';
import ExerciseGuide from './ExerciseGuide.js';

/** A workout whose day hasn't come: all of it to read, and nothing to log. */
export default function Preview({
  plan,
  prescription: {workoutName, dueDate, targets, authorName},
}) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Screen
      width="narrow"
      title={workoutName}
      subtitle={t('today.exercises', {count: targets.length})}
    >
      <Notice
        icon={mdiCalendarClockOutline}
        message={t('today.player.ahead', {date: format.date(dueDate, 'long')})}
      />
      {targets.map((item) => {
        const exercise = {...exercisesOf(plan, [item])[0], ...item};
        return (
          <Card key={item.order}>
            <ExerciseMedia exercise={exercise} style={styles.media} />
            <ExerciseGuide exercise={exercise} authorName={authorName} />
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({media: {borderRadius: radius.control}});
