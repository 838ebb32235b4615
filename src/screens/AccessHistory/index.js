import {mdiEyeOutline, mdiPencilOutline} from '@mdi/js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  IconTile,
  List,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../../components/index.js';
import {useFormat} from '../../hooks/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useAccessHistoryInfiniteQuery} from '../../store/clients/recordApi.js';

const LOOKS = {
  opened: {icon: mdiEyeOutline, tone: 'neutral'},
  changed: {icon: mdiPencilOutline, tone: 'info'},
};

/** One row for the areas that a professional opened, or changed, in the same minute. */
function EntryRow({entries}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [{proName, action, at}] = entries;
  const areaNames = entries.map(({area}) =>
    t([`clients.access.areas.${area}`, 'clients.access.areas.Clients']),
  );
  return (
    <ListRow
      left={<IconTile round size={36} {...LOOKS[action]} />}
      title={proName}
      subtitle={t(`clients.access.${action}`, {
        area: uniq(areaNames).reverse().join(', '),
      })}
      value={format.time(at)}
    />
  );
}

export default function AccessHistory({route}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {clientId} = route.params;
  const client = useGetClientQuery(clientId).currentData;
  const history = useAccessHistoryInfiniteQuery(clientId);

  function buildSections({pages}) {
    const entries = pages.flatMap(({items}) => items);
    const rows = Object.entries(
      groupBy(
        entries,
        ({proName, action, at}) => `${proName} ${action} ${format.dayTime(at)}`,
      ),
    ).map(([id, rowEntries]) => ({id, entries: rowEntries}));
    return Object.entries(
      groupBy(rows, (row) => format.day(row.entries[0].at)),
    ).map(([title, data]) => ({key: title, title, data}));
  }

  return (
    <Screen
      title={t('clients.access.title')}
      subtitle={client?.name}
      width="narrow"
      scroll={false}
    >
      <QueryState query={history} padded>
        {(loaded) => (
          <List
            sections={buildSections(loaded)}
            onRefresh={history.refetch}
            renderItem={({item}) => <EntryRow entries={item.entries} />}
            ListHeaderComponent={
              <Text tone="muted">{t('clients.access.explained')}</Text>
            }
            ListFooterComponent={
              history.hasNextPage && (
                <Button
                  variant="outline"
                  title={t('clients.access.older')}
                  onPress={() => history.fetchNextPage()}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
