import {mdiHistory} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryState, Screen} from '../../components/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useListProgrammesQuery} from '../../store/programmes/api.js';
import ProgrammeVersions from './partials/ProgrammeVersions.js';

export default function ProgrammeHistory({route}) {
  const {t} = useTranslation();
  const {clientId} = route.params;
  const client = useGetClientQuery(clientId);
  const programmes = useListProgrammesQuery(clientId);

  return (
    <Screen
      title={t('history.title')}
      subtitle={client.currentData?.name}
      onRefresh={programmes.refetch}
    >
      <QueryState query={programmes}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={mdiHistory} title={t('history.card.none')} />
          ) : (
            items.map((programme) => (
              <ProgrammeVersions key={programme.id} programme={programme} />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
