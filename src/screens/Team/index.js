import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.js';
import {useGetTeamQuery} from '../../store/teams/api.js';
import CreateTeam from './partials/CreateTeam.js';
import HandOverSection from './partials/HandOverSection.js';
import InviteForm from './partials/InviteForm.js';
import LeaveButton from './partials/LeaveButton.js';
import MemberList from './partials/MemberList.js';
import PendingInvites from './partials/PendingInvites.js';
import ReceivedInvite from './partials/ReceivedInvite.js';
import RenameButton from './partials/RenameButton.js';

function TeamDetails({team}) {
  return (
    <>
      {team.members.length > 1 && <HandOverSection team={team} />}
      <MemberList team={team} />
      {team.invites.length > 0 && <PendingInvites invites={team.invites} />}
      <InviteForm />
      <LeaveButton team={team} />
    </>
  );
}

export default function Team() {
  const {t} = useTranslation();
  const query = useGetTeamQuery();
  const team = query.currentData?.team;

  return (
    <Screen
      title={t('teams.title')}
      subtitle={team?.name}
      actions={team && <RenameButton team={team} />}
      width="narrow"
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({receivedInvites}) => (
          <>
            {receivedInvites.map((invite) => (
              <ReceivedInvite
                key={invite.id}
                invite={invite}
                isInTeam={team !== null}
              />
            ))}
            {team ? <TeamDetails team={team} /> : <CreateTeam />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
