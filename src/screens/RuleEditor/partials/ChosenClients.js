import {useTranslation} from 'react-i18next';
import ClientChecklist from '../../../components/ClientChecklist/index.js';
import {
  bindable,
  Button,
  Column,
  Field,
  Row,
  Sheet,
  Text,
} from '../../../components/index.js';
import {useListClientsQuery} from '../../../store/clients/api.js';

const MOST_NAMED = 3;

function ChosenClients({value, onChange, error, isChoosing, setChoosing}) {
  const {t} = useTranslation();
  const {currentData: clients = []} = useListClientsQuery();
  const chosen = clients.filter(({id}) => value.includes(id));
  const names = chosen
    .slice(0, MOST_NAMED)
    .map(({name}) => name)
    .join(', ');
  const count = chosen.length - MOST_NAMED;
  const close = () => setChoosing(false);

  return (
    <Field error={error}>
      <Row>
        <Column grow>
          <Text>
            {count > 0
              ? t('engagement.editor.andMore', {names, count})
              : names || t('engagement.editor.nobodyChosen')}
          </Text>
        </Column>
        <Button
          small
          variant="outline"
          title={t('engagement.editor.choose')}
          onPress={() => setChoosing(true)}
        />
      </Row>
      <Sheet
        visible={isChoosing}
        scroll={false}
        title={t('engagement.editor.choose')}
        onClose={close}
        footer={<Button title={t('common.done')} onPress={close} />}
      >
        <ClientChecklist value={value} onChange={onChange} />
      </Sheet>
    </Field>
  );
}

export default bindable(ChosenClients);
