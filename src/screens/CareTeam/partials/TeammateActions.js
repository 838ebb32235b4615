import {mdiAccountGroupOutline, mdiAccountSwitchOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import HandOverSheet from '../../../components/HandOverSheet/index.js';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  Section,
} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useAddToCareTeamMutation} from '../../../store/teams/api.js';

function CandidateRow({clientId, teammate: {id: proId, name, email}}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [addToCareTeam] = useAddToCareTeamMutation();

  async function addTeammate() {
    await addToCareTeam({clientId, proId}).unwrap();
    toast(t('teams.careTeam.added', {name}));
  }

  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={email}
      control={
        <Button
          small
          variant="clear"
          title={t('common.add')}
          label={t('teams.careTeam.addLabel', {name})}
          onPress={addTeammate}
        />
      }
    />
  );
}

function HandOverButton({client, team}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  function finishHandOver({stayOnCareTeam}) {
    setOpen(false);
    if (!stayOnCareTeam) navigation.navigate('Clients');
  }

  return (
    <>
      <Button
        variant="outline"
        icon={mdiAccountSwitchOutline}
        title={t('teams.handOver.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <HandOverSheet
          team={team}
          clients={[client]}
          onClose={() => setOpen(false)}
          onDone={finishHandOver}
        />
      )}
    </>
  );
}

/** Adding a teammate and handing over. `team` is null if the user is in none. */
export default function TeammateActions({client, team}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (team === null || team.members.length === 1) {
    return (
      <Card>
        <EmptyState
          compact
          icon={mdiAccountGroupOutline}
          title={t('teams.careTeam.noTeammates.title')}
          message={t('teams.careTeam.noTeammates.message')}
          action={{
            title: t('teams.careTeam.noTeammates.action'),
            onPress: () => navigation.navigate('Team'),
          }}
        />
      </Card>
    );
  }

  const candidates = team.members.filter(
    ({id}) => !client.careTeamProIds.includes(id),
  );
  return (
    <>
      {candidates.length > 0 && (
        <Section title={t('teams.careTeam.teammates')}>
          <Card list>
            {candidates.map((teammate) => (
              <CandidateRow
                key={teammate.id}
                clientId={client.id}
                teammate={teammate}
              />
            ))}
          </Card>
        </Section>
      )}
      <HandOverButton client={client} team={team} />
    </>
  );
}
