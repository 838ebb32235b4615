import {mdiAccountGroupOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {
  useAcceptTeamInviteMutation,
  useDeclineTeamInviteMutation,
} from '../../../store/teams/api.js';

export default function ReceivedInvite({invite, isInTeam}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [acceptInvite] = useAcceptTeamInviteMutation();
  const [declineInvite] = useDeclineTeamInviteMutation();

  async function joinTeam() {
    await acceptInvite(invite.id).unwrap();
    toast(t('teams.received.joined', invite));
  }

  return (
    <Notice
      icon={mdiAccountGroupOutline}
      title={t('teams.received.title', invite)}
      message={t(
        `teams.received.${isInTeam ? 'messageInTeam' : 'message'}`,
        invite,
      )}
    >
      <ButtonRow>
        <Button
          variant="outline"
          title={t('teams.received.decline')}
          onPress={() => declineInvite(invite.id).unwrap()}
        />
        {!isInTeam && (
          <Button title={t('teams.received.accept')} onPress={joinTeam} />
        )}
      </ButtonRow>
    </Notice>
  );
}
