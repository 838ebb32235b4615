import {mdiBadgeAccountOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {newProSchema} from '../../../../domain/accounts/schema.js';
import {Button, FormError, TextField} from '../../../components/index.js';
import SignInPage from '../../../components/SignInPage/index.js';
import {useForm} from '../../../hooks/index.js';
import {signUpAsPro} from '../../../store/accounts/signIn.js';
import {addressDropped} from '../../../store/accounts/slice.js';

export default function Details({email}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({
    schema: newProSchema,
    defaultValues: {name: '', clinicName: ''},
    onSubmit: (profile) => dispatch(signUpAsPro(profile)),
  });

  return (
    <SignInPage
      icon={mdiBadgeAccountOutline}
      title={t('accounts.signUp.details')}
      intro={t('accounts.signUp.detailsIntro', {email})}
      onRetry={form.retry}
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('accounts.profile.name')}
        autoComplete="name"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('clinicName')}
      />
      <TextField
        form={form}
        name="clinicName"
        kind="name"
        label={t('accounts.profile.clinicName')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button
        title={t('accounts.signUp.create')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant="clear"
        small
        title={t('accounts.otherEmail')}
        onPress={() => dispatch(addressDropped(null))}
      />
    </SignInPage>
  );
}
