import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.js';
import {useUser} from '../../hooks/index.js';
import {
  useGetExerciseQuery,
  useListExercisesQuery,
} from '../../store/exercises/api.js';
import Editor from './partials/Editor.js';
import SomeoneElses from './partials/SomeoneElses.js';

function Saved({id}) {
  const {t} = useTranslation();
  const user = useUser();
  const library = useListExercisesQuery();
  const listed = library.currentData?.find((exercise) => exercise.id === id);
  // The library leaves out deleted exercises, and colleagues'.
  const unlisted = useGetExerciseQuery(id, {skip: Boolean(listed)});
  const exercise = listed ?? unlisted.currentData;

  if (!exercise) {
    return (
      <Screen title={t('exercises.edit')}>
        <QueryState query={unlisted} />
      </Screen>
    );
  }
  return exercise.ownerProId === user.id ? (
    <Editor exercise={exercise} />
  ) : (
    <SomeoneElses exercise={exercise} />
  );
}

export default function ExerciseEditor({route}) {
  const {exerciseId, name} = route.params;
  return exerciseId === 'new' ? (
    <Editor exercise={{name}} />
  ) : (
    <Saved key={exerciseId} id={exerciseId} />
  );
}
