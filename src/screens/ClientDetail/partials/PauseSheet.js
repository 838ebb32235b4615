import {useTranslation} from 'react-i18next';
import {mayDelay, pauseSchema} from '../../../../domain/clients/pause.js';
import {addDays} from '../../../../domain/dates.js';
import {
  Button,
  DateField,
  FormError,
  Sheet,
  SwitchRow,
  Text,
} from '../../../components/index.js';
import {useForm, useToday} from '../../../hooks/index.js';
import {usePauseClientMutation} from '../../../store/clients/recordApi.js';
import {useListProgrammesQuery} from '../../../store/programmes/api.js';

export default function PauseSheet({client, onClose}) {
  const {t} = useTranslation();
  const today = useToday(client.tz);
  const programmes = useListProgrammesQuery(client.id).currentData;
  const [pauseClient] = usePauseClientMutation();
  const form = useForm({
    schema: pauseSchema,
    defaultValues: {
      from: today,
      to: addDays(today, 6),
      resumeWhereStopped: true,
    },
    async onSubmit(pause) {
      await pauseClient({clientId: client.id, ...pause}).unwrap();
      onClose();
    },
  });
  const {data: pause} = pauseSchema.safeParse(form.watch());
  // Until the programmes have loaded, the choice is offered in case it matters.
  const hasProgramme =
    programmes?.some(
      ({status, scheduled}) => status === 'published' || scheduled,
    ) ?? true;

  return (
    <Sheet
      title={t('clients.pause.title', {name: client.name})}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button title={t('clients.menu.pause')} onPress={form.submit} />}
    >
      <Text tone="muted">{t('clients.pause.explained')}</Text>
      <DateField form={form} name="from" label={t('clients.pause.from')} />
      <DateField form={form} name="to" label={t('clients.pause.to')} />
      {hasProgramme && pause && mayDelay(pause, today) && (
        <SwitchRow
          form={form}
          name="resumeWhereStopped"
          label={t('clients.pause.resume')}
          hint={t('clients.pause.resumeHint')}
        />
      )}
      <FormError form={form} />
    </Sheet>
  );
}
