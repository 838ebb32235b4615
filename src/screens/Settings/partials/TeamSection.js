import {mdiAccountGroupOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Card, Section, Tag} from '../../../components/index.js';
import {useGetClientQuery} from '../../../store/clients/api.js';
import {useGetTeamQuery} from '../../../store/teams/api.js';
import SettingRow from './SettingRow.js';

function TeamRow() {
  const {t} = useTranslation();
  const {team, receivedInvites = []} = useGetTeamQuery().currentData ?? {};
  const inviteCount = receivedInvites.length;
  return (
    <SettingRow
      icon={mdiAccountGroupOutline}
      title={t('teams.title')}
      subtitle={team?.name ?? t('teams.settings.noTeam')}
      right={
        inviteCount > 0 && (
          <Tag
            tone="info"
            title={t('teams.settings.inviteCount', {count: inviteCount})}
          />
        )
      }
      opens="Team"
    />
  );
}

function CareTeamRow({clientId}) {
  const {t} = useTranslation();
  const {careTeam = []} = useGetClientQuery(clientId).currentData ?? {};
  return (
    <SettingRow
      icon={mdiAccountGroupOutline}
      title={t('teams.myCareTeam.title')}
      subtitle={careTeam.map(({name}) => name).join(', ')}
      opens="MyCareTeam"
    />
  );
}

export default function TeamSection({user: {role, clientId}}) {
  const {t} = useTranslation();
  return (
    <Section title={t(`teams.settings.${role}`)}>
      <Card list>
        {role === 'pro' ? <TeamRow /> : <CareTeamRow clientId={clientId} />}
      </Card>
    </Section>
  );
}
