import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {matcherFor} from '../../../domain/search.js';
import {space} from '../../assets/styles/index.js';
import {useListClientsQuery} from '../../store/clients/api.js';
import {
  Checkbox,
  Divider,
  EmptyState,
  QueryState,
  SearchField,
} from '../index.js';

const isNotArchived = ({status}) => status !== 'archived';

/** Chooses among the clients that pass `isSelectable`, in a Sheet or Screen that doesn't scroll. `value` is their ids. */
export default function ClientChecklist({
  value,
  onChange,
  isSelectable = isNotArchived,
}) {
  const {t} = useTranslation();
  const clients = useListClientsQuery();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const chosen = new Set(value);

  const boxFor = (ids) => ({
    padded: true,
    value: ids.every((id) => chosen.has(id)),
    onChange: (isOn) => onChange((isOn ? union : difference)(value, ids)),
  });

  function renderList(all) {
    const shown = all.filter(
      (client) =>
        (isSelectable(client) || chosen.has(client.id)) && matches(client.name),
    );
    return (
      <FlatList
        data={shown}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          shown.length > 1 ? (
            <>
              <Checkbox
                {...boxFor(shown.map(({id}) => id))}
                label={t('clientChecklist.all', {count: shown.length})}
              />
              <Separator />
            </>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            compact
            title={t(
              search ? 'clientChecklist.noMatch' : 'clientChecklist.none',
            )}
          />
        }
        renderItem={({item}) => (
          <Checkbox
            {...boxFor([item.id])}
            label={item.name}
            hint={t(`common.stages.${item.stage}`)}
          />
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('clientChecklist.search')} onSearch={setSearch} />
      </View>
      <QueryState padded query={clients}>
        {renderList}
      </QueryState>
    </>
  );
}

const Separator = () => <Divider />;

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
