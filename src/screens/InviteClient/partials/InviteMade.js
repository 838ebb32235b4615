import {mdiCheck} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
} from '../../../components/index.js';
import InviteCard from '../../../components/InviteCard/index.js';
import {useGetClientQuery} from '../../../store/clients/api.js';

export default function InviteMade({clientId, onAnother, onOpenRecord}) {
  const {t} = useTranslation();
  const record = useGetClientQuery(clientId);

  return (
    <Screen
      title={t('invites.title')}
      nav="close"
      width="narrow"
      footer={
        <>
          <Button
            variant="outline"
            title={t('invites.another')}
            onPress={onAnother}
          />
          <Button
            title={t('invites.openRecord')}
            onPress={() => onOpenRecord(clientId)}
          />
        </>
      }
    >
      <QueryState query={record}>
        {(client) =>
          client.joinedAt ? (
            <EmptyState
              icon={mdiCheck}
              tone="good"
              title={t('invites.joined', {name: client.name})}
            />
          ) : (
            <InviteCard client={client} />
          )
        }
      </QueryState>
    </Screen>
  );
}
