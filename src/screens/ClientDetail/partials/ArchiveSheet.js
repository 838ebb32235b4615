import {useTranslation} from 'react-i18next';
import {archiveSchema, OUTCOMES} from '../../../../domain/clients/schema.js';
import {
  Button,
  ChipGroup,
  FormError,
  Sheet,
  Text,
} from '../../../components/index.js';
import {useForm} from '../../../hooks/index.js';
import {useArchiveClientMutation} from '../../../store/clients/recordApi.js';

export default function ArchiveSheet({client, onClose}) {
  const {t} = useTranslation();
  const [archiveClient] = useArchiveClientMutation();
  const form = useForm({
    schema: archiveSchema,
    async onSubmit({outcome}) {
      await archiveClient({clientId: client.id, outcome}).unwrap();
      onClose();
    },
  });

  return (
    <Sheet
      title={t('clients.archive.title', {name: client.name})}
      onClose={onClose}
      footer={
        <Button title={t('clients.menu.archive')} onPress={form.submit} />
      }
    >
      <Text tone="muted">{t('clients.archive.explained')}</Text>
      <ChipGroup
        form={form}
        name="outcome"
        label={t('clients.archive.outcome')}
        options={OUTCOMES.map((value) => ({
          value,
          label: t(`clients.archive.outcomes.${value}`),
        }))}
      />
      <FormError form={form} />
    </Sheet>
  );
}
