import {mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  QueryState,
  Screen,
  SearchField,
} from '../../components/index.js';
import {useWide} from '../../hooks/index.js';
import {useListExercisesQuery} from '../../store/exercises/api.js';
import EmptyLibrary from './partials/EmptyLibrary.js';
import ExerciseList from './partials/ExerciseList.js';
import Templates from './partials/Templates.js';
import ViewTabs from './partials/ViewTabs.js';

export default function Library({navigation, route}) {
  const {t} = useTranslation();
  const wide = useWide();
  const library = useListExercisesQuery();
  const [search, setSearch] = useState('');
  const view = route.params?.view === 'templates' ? 'templates' : 'exercises';
  const hasList = view === 'templates' || library.currentData?.length > 0;
  const open = ({id}) =>
    navigation.navigate('ExerciseEditor', {exerciseId: id});
  const create = (start) =>
    navigation.navigate('ExerciseEditor', {exerciseId: 'new', ...start});

  const searchField = (
    <SearchField
      label={t(`exercises.search.${view}`)}
      defaultValue={search}
      onSearch={setSearch}
      style={wide && styles.search}
    />
  );

  return (
    <Screen
      scroll={false}
      width="full"
      title={t('common.tabs.Library')}
      actions={
        hasList && (
          <>
            {wide && searchField}
            <Button
              icon={mdiPlus}
              title={t('exercises.new')}
              onPress={() => create()}
            />
          </>
        )
      }
      below={hasList && !wide && searchField}
    >
      <ViewTabs
        value={view}
        onChange={(other) => navigation.setParams({view: other})}
      />
      {view === 'templates' ? (
        <Templates search={search} />
      ) : (
        <QueryState query={library} padded>
          {(exercises) =>
            hasList ? (
              <ExerciseList
                exercises={exercises}
                search={search}
                onOpen={open}
                onCreate={create}
                onRefresh={library.refetch}
              />
            ) : (
              <EmptyLibrary
                onCreate={() => create()}
                onRefresh={library.refetch}
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({search: {width: 320}});
