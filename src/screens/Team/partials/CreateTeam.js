import {
  mdiAccountGroupOutline,
  mdiAccountSwitchOutline,
  mdiFileDocumentMultipleOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {teamSchema} from '../../../../domain/teams/schema.js';
import {Button, Card, FormError, TextField} from '../../../components/index.js';
import PointList from '../../../components/PointList/index.js';
import {useForm, useUser} from '../../../hooks/index.js';
import {useCreateTeamMutation} from '../../../store/teams/api.js';

const BENEFIT_ICONS = {
  clients: mdiAccountGroupOutline,
  cover: mdiAccountSwitchOutline,
  templates: mdiFileDocumentMultipleOutline,
};

export default function CreateTeam() {
  const {t} = useTranslation();
  const {clinicName} = useUser();
  const [createTeam] = useCreateTeamMutation();
  const form = useForm({
    schema: teamSchema,
    defaultValues: {name: clinicName},
    onSubmit: (fields) => createTeam(fields).unwrap(),
  });

  return (
    <>
      <Card title={t('teams.create.title')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          label={t('teams.create.name')}
          hint={t('teams.create.nameHint')}
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <Button title={t('teams.create.submit')} onPress={form.submit} />
      </Card>
      <PointList icons={BENEFIT_ICONS} textsAt="teams.benefits" />
    </>
  );
}
