import {useTranslation} from 'react-i18next';
import {noteSchema} from '../../../../../domain/notes/schema.js';
import {Button, ButtonRow} from '../../../../components/index.js';
import {useConfirmDiscard, useForm} from '../../../../hooks/index.js';
import {useEditNoteMutation} from '../../../../store/notes/api.js';
import NoteField from './NoteField.js';

export default function NoteEditor({note, draftText, onChange, onClose}) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [editNote] = useEditNoteMutation();
  const form = useForm({
    schema: noteSchema,
    defaultValues: {text: draftText},
    async onSubmit({text}) {
      await editNote({clientId: note.clientId, id: note.id, text}).unwrap();
      onClose();
    },
  });

  async function cancelEdit() {
    if (draftText === note.text || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <NoteField
        form={form}
        label={t('notes.note.editField')}
        hint={t('notes.note.editHint')}
        onChange={onChange}
      />
      <ButtonRow>
        <Button
          small
          variant="outline"
          title={t('common.cancel')}
          onPress={cancelEdit}
        />
        <Button small title={t('notes.note.saveEdit')} onPress={form.submit} />
      </ButtonRow>
    </>
  );
}
