import {useTranslation} from 'react-i18next';
import ExerciseMedia from '../../../components/ExerciseMedia/index.js';
import {Button, Notice, Screen, Text} from '../../../components/index.js';
import {useDuplicate} from './useDuplicate.js';

export default function SomeoneElses({exercise}) {
  const {t} = useTranslation();
  const duplicate = useDuplicate();
  return (
    <Screen
      surface
      width="narrow"
      title={exercise.name}
      footer={
        <Button
          title={t('exercises.duplicate')}
          onPress={() => duplicate(exercise)}
        />
      }
    >
      <Notice message={t('exercises.notYours')} />
      <ExerciseMedia exercise={exercise} />
      <Text>{exercise.instructions}</Text>
    </Screen>
  );
}
