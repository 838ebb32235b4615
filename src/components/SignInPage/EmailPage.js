import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {emailSchema} from '../../../domain/accounts/schema.js';
import {useForm} from '../../hooks/index.js';
import {requestCode} from '../../store/accounts/signIn.js';
import {selectAccounts} from '../../store/accounts/slice.js';
import {Button, FormError, Notice, TextField} from '../index.js';
import SignInPage from './index.js';

/**
 * Asks for an address, sends it a code and opens the screen that takes it.
 * `intent` says what a new address is here for: `{asPro}` or `{inviteCode}`.
 */
export default function EmailPage({
  intent,
  email = '',
  notice,
  children,
  ...page
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const dispatch = useDispatch();
  const {problem} = useSelector(selectAccounts);
  const form = useForm({
    schema: emailSchema,
    defaultValues: {email},
    async onSubmit(values) {
      await dispatch(requestCode({...values, ...intent}));
      navigation.navigate('SignInCode');
    },
  });

  return (
    <SignInPage {...page} onRetry={form.retry}>
      {problem && focused ? (
        <Notice role="alert" tone="bad" message={problem} />
      ) : (
        notice
      )}
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('accounts.email')}
        placeholder={t('accounts.emailExample')}
        autoFocus={!page.first}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button
        title={t('accounts.emailMe')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {children}
    </SignInPage>
  );
}
