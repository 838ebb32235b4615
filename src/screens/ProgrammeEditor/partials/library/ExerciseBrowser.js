import {mdiDumbbell, mdiPlus} from '@mdi/js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {filterExercises} from '../../../../../domain/exercises/search.js';
import {sizes, space} from '../../../../assets/styles/index.js';
import ExerciseForm from '../../../../components/ExerciseForm/index.js';
import ExerciseThumb from '../../../../components/ExerciseThumb/index.js';
import {
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  QueryState,
  SearchField,
} from '../../../../components/index.js';
import {useListExercisesQuery} from '../../../../store/exercises/api.js';
import StarterButton from '../../../../components/StarterButton/index.js';

/** The library to search or add to. `rowProps(exercise)` says what a row does. */
export default function ExerciseBrowser({rowProps, onCreated}) {
  const {t} = useTranslation();
  const library = useListExercisesQuery();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const found = useMemo(
    () => filterExercises(library.currentData ?? [], {search}),
    [library.currentData, search],
  );

  function onSaved(exercise) {
    setIsCreating(false);
    onCreated(exercise);
  }

  const renderItem = ({item: exercise}) => (
    <>
      <Divider />
      <ListRow
        title={exercise.name}
        subtitle={[
          t(`common.measures.${exercise.measure}`),
          ...exercise.equipment,
        ].join(' · ')}
        left={<ExerciseThumb exercise={exercise} />}
        chevron={false}
        {...rowProps(exercise)}
      />
    </>
  );

  return (
    <>
      <SearchField
        label={t('programmes.library.search')}
        onSearch={setSearch}
        style={styles.search}
      />
      <Divider />
      <QueryState query={library} compact padded>
        {(all) => (
          <FlatList
            data={found}
            renderItem={renderItem}
            initialNumToRender={12}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
              <ListRow
                left={<IconTile icon={mdiPlus} size={sizes.target} />}
                tone="link"
                chevron={false}
                title={t(
                  `programmes.library.${search ? 'createNamed' : 'create'}`,
                  {name: search},
                )}
                onPress={() => setIsCreating(true)}
              />
            }
            ListEmptyComponent={
              <EmptyState
                compact
                icon={mdiDumbbell}
                title={t(
                  `programmes.library.${all.length > 0 ? 'noMatch' : 'empty'}`,
                )}
              >
                {all.length === 0 && <StarterButton variant="outline" />}
              </EmptyState>
            }
          />
        )}
      </QueryState>
      <ExerciseForm
        visible={isCreating}
        name={search}
        onSaved={onSaved}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: sizes.cardPadding, marginBottom: space.md},
});
