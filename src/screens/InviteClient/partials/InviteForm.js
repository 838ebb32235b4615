import {mdiTableArrowUp} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {inviteSchema} from '../../../../domain/clients/schema.js';
import {
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../../components/index.js';
import InviteeFields from '../../../components/InviteCard/InviteeFields.js';
import {useForm, useLeaveGuard} from '../../../hooks/index.js';
import {useRestoreClientMutation} from '../../../store/clients/recordApi.js';
import {useInviteClientMutation} from '../../../store/invites/api.js';

/** The way on when the address already has a record. */
function KnownClient({refusal: {code, clientId}, onOpen}) {
  const {t} = useTranslation();
  const [restoreClient] = useRestoreClientMutation();
  const isArchived = code === 'client_archived';

  async function open() {
    if (isArchived) await restoreClient({clientId}).unwrap();
    onOpen(clientId);
  }

  return (
    <Notice
      message={t(isArchived ? 'invites.inArchive' : 'invites.hasRecord')}
      action={{
        title: t(isArchived ? 'clients.archive.restore' : 'invites.openRecord'),
        onPress: open,
      }}
    />
  );
}

export default function InviteForm({onInvited, onOpenRecord, onImport}) {
  const {t} = useTranslation();
  const [inviteClient, {error}] = useInviteClientMutation();
  const form = useForm({
    schema: inviteSchema,
    defaultValues: {name: '', email: ''},
    async onSubmit(person) {
      const {clientId} = await inviteClient(person).unwrap();
      onInvited(clientId);
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);
  const isRefused = Boolean(form.formState.errors.email);

  function openRecord(clientId) {
    allowLeaving();
    onOpenRecord(clientId);
  }

  return (
    <Screen
      title={t('invites.title')}
      nav="close"
      width="narrow"
      onRetry={form.retry}
      footer={<Button title={t('invites.create')} onPress={form.submit} />}
    >
      <Card>
        <Text tone="muted">{t('invites.explained')}</Text>
        <InviteeFields form={form} autoFocus />
        {isRefused && error?.clientId && (
          <KnownClient refusal={error} onOpen={openRecord} />
        )}
      </Card>
      <Card list>
        <ListRow
          icon={mdiTableArrowUp}
          title={t('imports.open')}
          subtitle={t('imports.openHint')}
          onPress={onImport}
        />
      </Card>
    </Screen>
  );
}
