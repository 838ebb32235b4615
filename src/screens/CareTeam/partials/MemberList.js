import {mdiAccountMinusOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Avatar, Card, IconButton, ListRow} from '../../../components/index.js';
import {useConfirm, useToast, useUser} from '../../../hooks/index.js';
import {useRemoveFromCareTeamMutation} from '../../../store/teams/api.js';

function RemoveButton({client, member: {id: proId, name}}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [removeFromCareTeam] = useRemoveFromCareTeamMutation();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('teams.members.removeTitle', {name}),
      message: t('teams.careTeam.removeMessage', {clientName: client.name}),
      confirmTitle: t('common.remove'),
      danger: true,
    });
    if (!isConfirmed) return;
    await removeFromCareTeam({clientId: client.id, proId}).unwrap();
    toast(t('teams.members.removed', {name}));
  }

  return (
    <IconButton
      icon={mdiAccountMinusOutline}
      tone="muted"
      label={t('teams.members.removeLabel', {name})}
      onPress={confirmRemoval}
    />
  );
}

export default function MemberList({client, isWritable}) {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <Card list>
      {client.careTeam.map((member) => (
        <ListRow
          key={member.id}
          left={<Avatar name={member.name} />}
          title={member.name}
          subtitle={member.id === user.id && t('teams.you')}
          control={
            isWritable &&
            member.id !== user.id && (
              <RemoveButton client={client} member={member} />
            )
          }
        />
      ))}
    </Card>
  );
}
