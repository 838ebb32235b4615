import {mdiCloseCircleOutline, mdiEmailOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Card,
  IconTile,
  ListRow,
  Menu,
  Section,
} from '../../../components/index.js';
import {useFormat, useToast} from '../../../hooks/index.js';
import {
  useInviteToTeamMutation,
  useRevokeTeamInviteMutation,
} from '../../../store/teams/api.js';

function InviteRow({invite: {id, email, expiresAt}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [inviteToTeam] = useInviteToTeamMutation();
  const [revokeTeamInvite] = useRevokeTeamInviteMutation();

  async function resendInvite() {
    await inviteToTeam({email}).unwrap();
    toast(t('teams.invites.sent', {email}));
  }

  async function revokeInvite() {
    await revokeTeamInvite(id).unwrap();
    toast(t('teams.invites.revoked'));
  }

  const menuItems = [
    {
      title: t('teams.invites.resend'),
      icon: mdiEmailOutline,
      onPress: resendInvite,
    },
    {
      title: t('teams.invites.revoke'),
      icon: mdiCloseCircleOutline,
      danger: true,
      onPress: revokeInvite,
    },
  ];
  return (
    <ListRow
      left={<IconTile round icon={mdiEmailOutline} tone="neutral" size={44} />}
      title={email}
      subtitle={t('teams.invites.expires', {
        date: format.date(expiresAt, 'short'),
      })}
      control={
        <Menu label={t('teams.invites.menu', {email})} items={menuItems} />
      }
    />
  );
}

export default function PendingInvites({invites}) {
  const {t} = useTranslation();
  return (
    <Section title={t('teams.invites.pending', {count: invites.length})}>
      <Card list>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </Card>
    </Section>
  );
}
