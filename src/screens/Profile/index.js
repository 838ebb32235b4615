import pick from 'lodash/pick.js';
import {useTranslation} from 'react-i18next';
import {profileSchema} from '../../../domain/accounts/schema.js';
import {
  Button,
  Card,
  FormError,
  Screen,
  TextField,
} from '../../components/index.js';
import {useForm, useLeaveGuard, useToast, useUser} from '../../hooks/index.js';
import {useChangeAccountMutation} from '../../store/accounts/api.js';

export default function Profile({navigation}) {
  const {t} = useTranslation();
  const user = useUser();
  const toast = useToast();
  const [change] = useChangeAccountMutation();
  const form = useForm({
    schema: profileSchema,
    values: pick(user, Object.keys(profileSchema.shape)),
    resetOptions: {keepDirtyValues: true},
    async onSubmit(profile) {
      await change(profile).unwrap();
      toast(t('accounts.profile.saved'));
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);
  const field = (name) => ({
    form,
    name,
    label: t(`accounts.profile.${name}`),
    enterKeyHint: 'done',
    onSubmitEditing: form.submit,
  });

  return (
    <Screen
      title={t('accounts.profile.title')}
      width="narrow"
      onRetry={form.retry}
      footer={
        <Button
          title={t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <TextField
          {...field('name')}
          kind="name"
          autoComplete="name"
          hint={t(`accounts.profile.nameHint.${user.role}`)}
        />
      </Card>
      {user.role === 'pro' && (
        <Card title={t('accounts.profile.clinic')}>
          <TextField
            {...field('clinicName')}
            kind="name"
            hint={t('accounts.profile.clinicNameHint')}
          />
          <TextField
            {...field('clinicPhone')}
            kind="phone"
            hint={t('accounts.profile.clinicPhoneHint')}
          />
        </Card>
      )}
      <FormError form={form} />
    </Screen>
  );
}
