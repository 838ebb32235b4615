import {mdiEmailOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {teamInviteSchema} from '../../../../domain/teams/schema.js';
import {
  Button,
  Card,
  FormError,
  Section,
  TextField,
} from '../../../components/index.js';
import {useForm, useToast} from '../../../hooks/index.js';
import {useInviteToTeamMutation} from '../../../store/teams/api.js';

export default function InviteForm() {
  const {t} = useTranslation();
  const toast = useToast();
  const [inviteToTeam] = useInviteToTeamMutation();
  const form = useForm({
    schema: teamInviteSchema,
    defaultValues: {email: ''},
    async onSubmit({email}) {
      await inviteToTeam({email}).unwrap();
      form.reset();
      toast(t('teams.invites.sent', {email}));
    },
  });

  return (
    <Section title={t('teams.invites.title')}>
      <Card>
        <TextField
          form={form}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('teams.invites.email')}
          hint={t('teams.invites.emailHint')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <Button
          icon={mdiEmailOutline}
          title={t('teams.invites.send')}
          onPress={form.submit}
        />
      </Card>
    </Section>
  );
}
