import {mdiPencilOutline, mdiTrashCanOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {templateDetails} from '../../../../domain/templates/schema.js';
import {Button, Menu, Sheet, TextField} from '../../../components/index.js';
import {useConfirm, useForm, useToast} from '../../../hooks/index.js';
import {
  useChangeTemplateMutation,
  useDeleteTemplateMutation,
} from '../../../store/templates/api.js';

function RenameSheet({template: {id, title}, onClose}) {
  const {t} = useTranslation();
  const [change] = useChangeTemplateMutation();
  const form = useForm({
    schema: templateDetails.pick({title: true}),
    defaultValues: {title},
    onSubmit: (values) =>
      change({id, ...values})
        .unwrap()
        .then(onClose),
  });

  return (
    <Sheet
      title={t('templates.rename')}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={form.submit} />}
    >
      <TextField
        autoFocus
        form={form}
        name="title"
        label={t('templates.name')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

export default function OwnerMenu({template}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const [isRenaming, setRenaming] = useState(false);

  async function remove() {
    const agreed = await confirm({
      title: t('templates.remove.title'),
      message: t('templates.remove.message'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteTemplate(template.id).unwrap();
    navigation.goBack();
    toast(t('templates.remove.done'));
  }

  return (
    <>
      <Menu
        items={[
          {
            title: t('templates.rename'),
            icon: mdiPencilOutline,
            onPress: () => setRenaming(true),
          },
          {
            title: t('templates.remove.action'),
            icon: mdiTrashCanOutline,
            danger: true,
            onPress: remove,
          },
        ]}
      />
      {isRenaming && (
        <RenameSheet template={template} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
