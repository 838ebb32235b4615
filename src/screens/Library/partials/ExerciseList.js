import {mdiMagnify} from '@mdi/js';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {filterExercises} from '../../../../domain/exercises/search.js';
import {sizes} from '../../../assets/styles/index.js';
import ExerciseThumb from '../../../components/ExerciseThumb/index.js';
import {
  Column,
  EmptyState,
  List,
  ListRow,
  Row,
} from '../../../components/index.js';
import {useWide} from '../../../hooks/index.js';
import ExerciseCard from './ExerciseCard.js';
import Filters from './Filters.js';
import StarterButton from '../../../components/StarterButton/index.js';

const CARD_WIDTH = 270;

/** Rows on a phone, and a grid of pictures when wide. */
export default function ExerciseList({
  exercises,
  search,
  onOpen,
  onCreate,
  onRefresh,
}) {
  const {t} = useTranslation();
  const wide = useWide();
  const {width} = useWindowDimensions();
  const [filters, setFilters] = useState({measure: null, equipment: null});
  const shown = filterExercises(exercises, {search, ...filters});
  const columns = wide ? Math.floor((width - sizes.rail) / CARD_WIDTH) : 1;

  const propsOf = (exercise) => ({
    subtitle: [
      t(`common.measures.${exercise.measure}`),
      exercise.equipment.join(', '),
    ]
      .filter(Boolean)
      .join(' · '),
    onPress: () => onOpen(exercise),
  });

  const renderRow = ({item: [exercise]}) => (
    <ListRow
      title={exercise.name}
      left={<ExerciseThumb exercise={exercise} size={56} />}
      {...propsOf(exercise)}
    />
  );

  const renderCards = ({item: row}) => (
    <Row gap="md" style={styles.cards}>
      {range(columns).map((column) => (
        <Column key={row[column]?.id ?? column} grow>
          {row[column] && (
            <ExerciseCard exercise={row[column]} {...propsOf(row[column])} />
          )}
        </Column>
      ))}
    </Row>
  );

  return (
    <List
      data={chunk(shown, columns)}
      keyExtractor={([first]) => first.id}
      renderItem={wide ? renderCards : renderRow}
      separate={wide}
      initialNumToRender={wide ? 4 : 10}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Filters
          exercises={exercises}
          count={shown.length}
          filters={filters}
          onChange={setFilters}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={mdiMagnify}
          title={t('exercises.noMatch.title')}
          message={t('exercises.noMatch.message')}
          action={
            search
              ? {
                  title: t('exercises.noMatch.create', {name: search}),
                  variant: 'outline',
                  onPress: () => onCreate({name: search}),
                }
              : null
          }
        />
      }
      ListFooterComponent={
        shown.length === exercises.length ? (
          <StarterButton variant="clear" style={styles.starter} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: {alignItems: 'stretch'},
  starter: {alignSelf: 'center'},
});
