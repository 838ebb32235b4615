import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClientChecklist from '../../../components/ClientChecklist/index.js';
import {Button, Sheet} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useTakeBackMutation} from '../../../store/teams/api.js';

/** Removes `teammate` from the care teams of the selected clients. */
export default function TakeBackSheet({teammate: {id, name}, onClose}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [takeBack] = useTakeBackMutation();
  const [clientIds, setClientIds] = useState([]);
  const count = clientIds.length;

  async function submitTakeBack() {
    await takeBack({fromProId: id, clientIds}).unwrap();
    onClose();
    toast(t('teams.takeBack.done', {count, name}));
  }

  return (
    <Sheet
      scroll={false}
      title={t('teams.takeBack.title')}
      subtitle={t('teams.takeBack.effect', {name})}
      onClose={onClose}
      footer={
        <Button
          title={t('teams.takeBack.action', {count})}
          disabled={count === 0}
          onPress={submitTakeBack}
        />
      }
    >
      <ClientChecklist
        value={clientIds}
        onChange={setClientIds}
        isSelectable={({careTeamProIds}) => careTeamProIds.includes(id)}
      />
    </Sheet>
  );
}
