import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STAGES} from '../../../../domain/clients/schema.js';
import {
  Button,
  Card,
  ListRow,
  Section,
  SelectField,
  Sheet,
} from '../../../components/index.js';
import StageCriteria from '../../../components/StageCriteria/index.js';
import {useFormat, useToast} from '../../../hooks/index.js';
import {useChangeClientMutation} from '../../../store/clients/recordApi.js';

export default function StageSheet({client, onClose}) {
  const {t} = useTranslation();
  const format = useFormat(client.tz);
  const toast = useToast();
  const [changeClient] = useChangeClientMutation();
  const [stage, setStage] = useState(client.stage);
  const nameOf = (value) => t(`common.stages.${value}`);

  async function save() {
    await changeClient({clientId: client.id, stage}).unwrap();
    toast(t('clients.stages.moved', {stage: nameOf(stage)}));
    onClose();
  }

  return (
    <Sheet
      title={t('clients.menu.stage')}
      subtitle={client.name}
      onClose={onClose}
      footer={
        <Button
          title={t('common.save')}
          disabled={stage === client.stage}
          onPress={save}
        />
      }
    >
      <SelectField
        label={t('clients.stage')}
        options={STAGES.map((value) => ({value, label: nameOf(value)}))}
        value={stage}
        onChange={setStage}
      />
      <StageCriteria client={client} />
      <Section title={t('clients.stages.history')}>
        <Card list>
          {client.stageHistory.map((change, index) => (
            <ListRow
              key={index}
              title={nameOf(change.stage)}
              subtitle={t('clients.stages.changedBy', {
                date: format.date(change.changedAt),
                name: change.changedByName,
              })}
            />
          ))}
          <ListRow
            title={nameOf(STAGES[0])}
            subtitle={t('clients.stages.started', {
              date: format.date(client.createdAt),
            })}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
