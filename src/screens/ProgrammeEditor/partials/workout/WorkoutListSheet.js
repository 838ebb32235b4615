import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {matcherFor} from '../../../../../domain/search.js';
import {sizes, space} from '../../../../assets/styles/index.js';
import {
  Divider,
  EmptyState,
  ListRow,
  SearchField,
  Sheet,
} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {useEditor} from '../context.js';

/** Selects any of `groups`, including those outside the current page. */
export default function WorkoutListSheet({groups}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {goTo, closeSheet} = useEditor();
  const [search, setSearch] = useState('');
  const matchesSearch = matcherFor(search);

  function selectGroup(group) {
    goTo({groupKey: group.key, reveal: true});
    closeSheet();
  }

  const renderRow = ({item: group}) => (
    <>
      <Divider />
      <ListRow
        title={group.name}
        subtitle={[words.weekdays(group.weekdays), words.howOften(group)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => selectGroup(group)}
      />
    </>
  );

  return (
    <Sheet
      title={t('programmes.workout.all')}
      scroll={false}
      onClose={closeSheet}
    >
      <SearchField
        label={t('programmes.workout.search')}
        onSearch={setSearch}
        style={styles.search}
      />
      <FlatList
        data={groups.filter(({name}) => matchesSearch(name))}
        renderItem={renderRow}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState compact title={t('programmes.workout.noMatch')} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: sizes.cardPadding, marginBottom: space.md},
});
