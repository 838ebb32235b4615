import {mdiEyeOutline, mdiPencilOutline} from '@mdi/js';
import groupBy from 'lodash/groupBy.js';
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
import {
  useAccessHistoryInfiniteQuery,
  useGetClientQuery,
} from '../../store/clients/api.js';

const LOOKS = {
  opened: {icon: mdiEyeOutline, tone: 'neutral'},
  changed: {icon: mdiPencilOutline, tone: 'info'},
};

function Entry({proName, action, area, at}) {
  const {t} = useTranslation();
  const format = useFormat();
  const part = t([
    `clients.access.areas.${area}`,
    'clients.access.areas.Clients',
  ]);
  return (
    <ListRow
      left={<IconTile round size={36} {...LOOKS[action]} />}
      title={proName}
      subtitle={t(`clients.access.${action}`, {area: part})}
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

  const byDay = ({pages}) =>
    Object.entries(
      groupBy(
        pages.flatMap(({items}) => items),
        ({at}) => format.day(at),
      ),
    ).map(([title, data]) => ({key: title, title, data}));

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
            sections={byDay(loaded)}
            onRefresh={history.refetch}
            renderItem={({item}) => <Entry {...item} />}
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
