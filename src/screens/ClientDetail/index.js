import {useTranslation} from 'react-i18next';
import {Avatar, QueryState, Screen} from '../../components/index.js';
import {useWide} from '../../hooks/index.js';
import {useClientWords} from '../../hooks/useClientWords.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import RecordMenu from './partials/RecordMenu.js';
import RecordTabs from './partials/RecordTabs.js';

// When wide, the list beside the record already shows adherence.
function useSubtitle(client) {
  const {t} = useTranslation();
  const wide = useWide();
  const words = useClientWords(client ?? {});
  if (!client) return undefined;
  if (wide) {
    const names = client.careTeam.map(({name}) => name).join(', ');
    return t('clients.careTeam', {names});
  }
  return client.status === 'active'
    ? words.adherence
    : t(`clients.statuses.${client.status}`);
}

export default function ClientDetail({route}) {
  const wide = useWide();
  const record = useGetClientQuery(route.params.clientId);
  const client = record.currentData;
  const subtitle = useSubtitle(client);

  return (
    <Screen
      title={client?.name}
      subtitle={subtitle}
      nav={wide ? 'none' : 'back'}
      leading={wide && client && <Avatar name={client.name} />}
      actions={client && <RecordMenu client={client} />}
      scroll={false}
    >
      <QueryState query={record} padded>
        {() => <RecordTabs client={client} />}
      </QueryState>
    </Screen>
  );
}
