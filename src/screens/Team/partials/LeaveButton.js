import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/index.js';
import {useConfirm, useUser} from '../../../hooks/index.js';
import {useLeaveTeamMutation} from '../../../store/teams/api.js';

function getMessageKey({members, ownerId}, userId) {
  if (members.length === 1) return 'teams.leave.lastMember';
  return ownerId === userId ? 'teams.leave.owner' : 'teams.leave.member';
}

export default function LeaveButton({team}) {
  const {t} = useTranslation();
  const user = useUser();
  const confirm = useConfirm();
  const [leaveTeam] = useLeaveTeamMutation();

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('teams.leave.title', {name: team.name}),
      message: t(getMessageKey(team, user.id)),
      confirmTitle: t('teams.leave.action'),
      danger: true,
    });
    if (isConfirmed) await leaveTeam().unwrap();
  }

  return (
    <Button
      danger
      variant="clear"
      title={t('teams.leave.action')}
      onPress={confirmLeaving}
    />
  );
}
