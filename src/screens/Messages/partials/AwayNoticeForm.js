import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {awayNoticeSchema} from '../../../../domain/messages/schema.js';
import {useForm, useToast, useToday} from '../../../hooks/index.js';
import {
  useGetAwayNoticeQuery,
  useSaveAwayNoticeMutation,
} from '../../../store/messages/api.js';
import {
  Button,
  ButtonRow,
  Column,
  DateField,
  FormError,
  QueryState,
  TextField,
} from '../../../components/index.js';

function Form({notice, onSaved, onDirtyChange}) {
  const {t} = useTranslation();
  const toast = useToast();
  const today = useToday();
  const [saveNotice] = useSaveAwayNoticeMutation();
  const form = useForm({
    schema: awayNoticeSchema,
    values: notice,
    onSubmit: save,
  });

  async function save(values) {
    const saved = await saveNotice(values).unwrap();
    form.reset(saved);
    toast(t(saved.text ? 'messages.away.saved' : 'messages.away.removed'));
    onSaved?.();
  }

  useEffect(() => {
    onDirtyChange?.(form.isDirty);
  }, [onDirtyChange, form.isDirty]);

  return (
    <Column>
      <TextField
        form={form}
        name="text"
        label={t('messages.away.text')}
        hint={t('messages.away.about')}
        placeholder={t('messages.away.placeholder')}
        lines={3}
      />
      <DateField
        form={form}
        name="until"
        label={t('messages.away.until')}
        hint={t('messages.away.untilHint')}
        min={today}
        clearable
      />
      <FormError form={form} />
      <ButtonRow>
        {notice.text !== '' && (
          <Button
            variant="outline"
            title={t('messages.away.remove')}
            onPress={() => save({text: ''})}
          />
        )}
        <Button title={t('messages.away.save')} onPress={form.submit} />
      </ButtonRow>
    </Column>
  );
}

export default function AwayNoticeForm(props) {
  return (
    <QueryState query={useGetAwayNoticeQuery()} compact>
      {(notice) => <Form notice={notice} {...props} />}
    </QueryState>
  );
}
