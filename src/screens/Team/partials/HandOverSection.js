import {mdiAccountArrowLeftOutline, mdiAccountSwitchOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClientChecklist from '../../../components/ClientChecklist/index.js';
import HandOverSheet from '../../../components/HandOverSheet/index.js';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Sheet,
} from '../../../components/index.js';
import {useUser} from '../../../hooks/index.js';
import {useListClientsQuery} from '../../../store/clients/api.js';
import TakeBackSheet from './TakeBackSheet.js';

/** Two steps: selecting the clients, then the hand-over form. */
function HandOverSteps({team, onClose}) {
  const {t} = useTranslation();
  const {currentData: allClients = []} = useListClientsQuery();
  const [selectedIds, setSelectedIds] = useState([]);
  const [confirmedClients, setConfirmedClients] = useState(null);
  const selectedClients = allClients.filter(({id}) => selectedIds.includes(id));

  if (confirmedClients) {
    return (
      <HandOverSheet
        team={team}
        clients={confirmedClients}
        staysByDefault
        onClose={() => setConfirmedClients(null)}
        onDone={onClose}
      />
    );
  }
  return (
    <Sheet
      scroll={false}
      title={t('teams.handOver.chooseClients')}
      onClose={onClose}
      footer={
        <Button
          title={t('teams.handOver.continue', {count: selectedClients.length})}
          disabled={selectedClients.length === 0}
          onPress={() => setConfirmedClients(selectedClients)}
        />
      }
    >
      <ClientChecklist value={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}

export default function HandOverSection({team}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [takeBackTeammate, setTakeBackTeammate] = useState(null);
  const user = useUser();
  const sharingTeammates = team.members.filter(
    ({id, sharedClientCount}) => id !== user.id && sharedClientCount > 0,
  );

  return (
    <>
      <Card list>
        <ListRow
          left={<IconTile icon={mdiAccountSwitchOutline} size={44} />}
          title={t('teams.handOver.many')}
          subtitle={t('teams.handOver.manyHint')}
          onPress={() => setOpen(true)}
        />
        {sharingTeammates.map((teammate) => (
          <ListRow
            key={teammate.id}
            left={<IconTile icon={mdiAccountArrowLeftOutline} size={44} />}
            title={t('teams.takeBack.title')}
            subtitle={t('teams.takeBack.from', {name: teammate.name})}
            onPress={() => setTakeBackTeammate(teammate)}
          />
        ))}
      </Card>
      {takeBackTeammate && (
        <TakeBackSheet
          teammate={takeBackTeammate}
          onClose={() => setTakeBackTeammate(null)}
        />
      )}
      {isOpen && <HandOverSteps team={team} onClose={() => setOpen(false)} />}
    </>
  );
}
