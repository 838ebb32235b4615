import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {getFirstName} from '../../../../../domain/names.js';
import {noteSchema} from '../../../../../domain/notes/schema.js';
import {Button, Card, Tag} from '../../../../components/index.js';
import {useDraft, useForm, useToast, useUser} from '../../../../hooks/index.js';
import {getNoteDraftKey} from '../../../../store/drafts/keys.js';
import {useCreateNoteMutation} from '../../../../store/notes/api.js';
import NoteField from './NoteField.js';

export default function NoteComposer({client}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {teamId} = useUser();
  const [createNote] = useCreateNoteMutation();
  // The draft holds the note's id, so a retry after a reload creates no duplicate.
  const [draft, setDraft, clearDraft] = useDraft(getNoteDraftKey(client.id));
  const form = useForm({
    schema: noteSchema,
    defaultValues: {text: draft?.text ?? ''},
    async onSubmit({text}) {
      await createNote({clientId: client.id, id: draft.id, text}).unwrap();
      clearDraft();
      form.reset({text: ''});
      toast(t('notes.composer.saved'));
    },
  });

  function storeDraft(text) {
    if (text === '') clearDraft();
    else setDraft((previous) => ({id: previous?.id ?? uuid.v4(), text}));
  }

  return (
    <Card
      title={t('notes.composer.label')}
      right={draft && <Tag title={t('notes.composer.draft')} />}
    >
      <NoteField
        form={form}
        label={t('notes.composer.label')}
        placeholder={t('notes.composer.placeholder')}
        hint={t(`notes.composer.visibility.${teamId ? 'team' : 'private'}`, {
          name: getFirstName(client.name),
        })}
        onChange={storeDraft}
      />
      <Button
        small
        title={t('notes.composer.save')}
        disabled={!draft}
        onPress={form.submit}
      />
    </Card>
  );
}
