import {mdiPencilOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {teamSchema} from '../../../../domain/teams/schema.js';
import {
  Button,
  FormError,
  IconButton,
  Sheet,
  TextField,
} from '../../../components/index.js';
import {useForm, useUser} from '../../../hooks/index.js';
import {useRenameTeamMutation} from '../../../store/teams/api.js';

function RenameSheet({team, onClose}) {
  const {t} = useTranslation();
  const [renameTeam] = useRenameTeamMutation();
  const form = useForm({
    schema: teamSchema,
    defaultValues: {name: team.name},
    async onSubmit(fields) {
      await renameTeam(fields).unwrap();
      onClose();
    },
  });

  return (
    <Sheet
      title={t('teams.rename')}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={form.submit} />}
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('teams.create.name')}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
    </Sheet>
  );
}

/** Renders nothing unless the user owns `team`. */
export default function RenameButton({team}) {
  const {t} = useTranslation();
  const user = useUser();
  const [isOpen, setOpen] = useState(false);
  if (team.ownerId !== user.id) return null;

  return (
    <>
      <IconButton
        icon={mdiPencilOutline}
        label={t('teams.rename')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <RenameSheet team={team} onClose={() => setOpen(false)} />}
    </>
  );
}
