import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../domain/names.js';
import {QueryState, Screen, Skeleton, Text} from '../../components/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useGetTeamQuery} from '../../store/teams/api.js';
import LeaveButton from './partials/LeaveButton.js';
import MemberList from './partials/MemberList.js';
import TeammateActions from './partials/TeammateActions.js';

function CareTeamDetails({client}) {
  const {t} = useTranslation();
  const teamQuery = useGetTeamQuery();
  const isWritable = !client.deletionRequestedAt;

  return (
    <>
      <Text tone="muted">
        {t('teams.careTeam.explained', {name: getFirstName(client.name)})}
      </Text>
      <MemberList client={client} isWritable={isWritable} />
      {isWritable && (
        <>
          <QueryState
            compact
            query={teamQuery}
            skeleton={<Skeleton rows={1} />}
          >
            {({team}) => <TeammateActions client={client} team={team} />}
          </QueryState>
          <LeaveButton client={client} />
        </>
      )}
    </>
  );
}

export default function CareTeam({route}) {
  const {t} = useTranslation();
  const query = useGetClientQuery(route.params.clientId);
  return (
    <Screen
      title={t('teams.careTeam.title')}
      subtitle={query.currentData?.name}
      width="narrow"
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(client) => <CareTeamDetails client={client} />}
      </QueryState>
    </Screen>
  );
}
