import {mdiBandage} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {sorenessSchema} from '../../../domain/logs/schema.js';
import {useDevice, useForm, useServices, useUser} from '../../hooks/index.js';
import {Button, Sheet, TextField} from '../index.js';
import ScorePicker from './ScorePicker.js';

function SoreSheet({onClose, onReported}) {
  const {t} = useTranslation();
  const {clientId} = useUser();
  const {clock} = useDevice();
  const {outbox} = useServices();
  const form = useForm({
    schema: sorenessSchema,
    defaultValues: {pain: null, comment: ''},
    async onSubmit(soreness) {
      const id = uuid.v4();
      await outbox.add({
        id,
        kind: 'soreReport',
        payload: {...soreness, id, clientId, reportedAt: clock.now()},
      });
      onClose();
      onReported?.();
    },
  });

  return (
    <Sheet
      title={t('today.sore.title')}
      subtitle={t('today.sore.subtitle')}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button title={t('today.sore.send')} onPress={form.submit} />}
    >
      <ScorePicker
        form={form}
        name="pain"
        scale="pain"
        label={t('today.sore.question')}
      />
      <TextField
        form={form}
        name="comment"
        lines={2}
        label={t('today.sore.comment')}
        placeholder={t('today.sore.placeholder')}
      />
    </Sheet>
  );
}

/** "Too sore today", and the sheet that it opens. */
export default function SoreButton({onReported}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={mdiBandage}
        title={t('today.sore.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SoreSheet onClose={() => setOpen(false)} onReported={onReported} />
      )}
    </>
  );
}
