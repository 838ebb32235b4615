import {mdiAccountGroupOutline, mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  PageScroll,
  QueryState,
  Screen,
  SearchField,
} from '../../components/index.js';
import {useListClientsQuery} from '../../store/clients/api.js';
import Caseload from './partials/Caseload.js';
import UnsendableItems from './partials/UnsendableItems.js';

// Days turn and messages go unanswered with no event to say so.
const REFRESH_MS = 5 * 60_000;

export default function Clients({navigation}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const clients = useListClientsQuery(undefined, {
    pollingInterval: REFRESH_MS,
    skipPollingIfUnfocused: true,
  });
  const isEmpty = clients.currentData?.length === 0;
  const invite = {
    title: t('clients.invite'),
    icon: mdiPlus,
    onPress: () => navigation.navigate('InviteClient'),
  };

  return (
    <Screen
      title={t('common.tabs.Clients')}
      scroll={false}
      actions={!isEmpty && <Button {...invite} />}
      below={
        !isEmpty && (
          <SearchField label={t('clients.search')} onSearch={setSearch} />
        )
      }
    >
      {clients.currentData && <UnsendableItems clients={clients.currentData} />}
      <QueryState query={clients} padded>
        {(all) =>
          isEmpty ? (
            <PageScroll onRefresh={clients.refetch}>
              <EmptyState
                icon={mdiAccountGroupOutline}
                title={t('clients.empty.title')}
                message={t('clients.empty.message')}
                action={invite}
              >
                <Button
                  variant="clear"
                  title={t('imports.open')}
                  onPress={() => navigation.navigate('ImportClients')}
                />
              </EmptyState>
            </PageScroll>
          ) : (
            <Caseload
              clients={all}
              search={search}
              onRefresh={clients.refetch}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
