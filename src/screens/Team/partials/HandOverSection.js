import {mdiAccountSwitchOutline} from '@mdi/js';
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
import {useListClientsQuery} from '../../../store/clients/api.js';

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
  return (
    <>
      <Card list>
        <ListRow
          left={<IconTile icon={mdiAccountSwitchOutline} size={44} />}
          title={t('teams.handOver.many')}
          subtitle={t('teams.handOver.manyHint')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && <HandOverSteps team={team} onClose={() => setOpen(false)} />}
    </>
  );
}
