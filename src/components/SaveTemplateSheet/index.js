import {useTranslation} from 'react-i18next';
import {templateChoices} from '../../../domain/templates/schema.js';
import {useForm, useToast} from '../../hooks/index.js';
import {useCreateTemplateMutation} from '../../store/templates/api.js';
import {Button, FormError, Sheet, SwitchRow, TextField} from '../index.js';

export default function SaveTemplateSheet({
  programme: {title, weeks, workouts},
  onClose,
}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [create] = useCreateTemplateMutation();
  const form = useForm({
    schema: templateChoices,
    defaultValues: {title, shared: false, keepPersonal: false},
    async onSubmit(choices) {
      await create({...choices, weeks, workouts}).unwrap();
      onClose();
      toast(t('templates.save.done'));
    },
  });

  return (
    <Sheet
      title={t('templates.save.title')}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={
        <Button title={t('templates.save.action')} onPress={form.submit} />
      }
    >
      <TextField
        form={form}
        name="title"
        label={t('templates.name')}
        onSubmitEditing={form.submit}
      />
      <SwitchRow
        form={form}
        name="shared"
        label={t('templates.share')}
        hint={t('templates.shareHint')}
      />
      <SwitchRow
        form={form}
        name="keepPersonal"
        label={t('templates.keepPersonal')}
        hint={t('templates.keepPersonalHint')}
      />
      <FormError form={form} />
    </Sheet>
  );
}
