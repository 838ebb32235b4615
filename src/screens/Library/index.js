import {mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  QueryState,
  Screen,
  SearchField,
} from '../../components/index.js';
import {useListExercisesQuery} from '../../store/exercises/api.js';
import EmptyLibrary from './partials/EmptyLibrary.js';
import ExerciseList from './partials/ExerciseList.js';

export default function Library({navigation}) {
  const {t} = useTranslation();
  const library = useListExercisesQuery();
  const [search, setSearch] = useState('');
  const hasExercises = library.currentData?.length > 0;
  const open = ({id}) =>
    navigation.navigate('ExerciseEditor', {exerciseId: id});
  const create = (start) =>
    navigation.navigate('ExerciseEditor', {exerciseId: 'new', ...start});

  return (
    <Screen
      scroll={false}
      width="full"
      title={t('common.tabs.Library')}
      actions={
        hasExercises && (
          <Button
            icon={mdiPlus}
            title={t('exercises.new')}
            onPress={() => create()}
          />
        )
      }
      below={
        hasExercises && (
          <SearchField
            label={t('exercises.search')}
            defaultValue={search}
            onSearch={setSearch}
          />
        )
      }
    >
      <QueryState query={library} padded>
        {(exercises) =>
          hasExercises ? (
            <ExerciseList
              exercises={exercises}
              search={search}
              onOpen={open}
              onCreate={create}
              onRefresh={library.refetch}
            />
          ) : (
            <EmptyLibrary onCreate={() => create()} />
          )
        }
      </QueryState>
    </Screen>
  );
}
