import {mdiAccountOffOutline, mdiEmailOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {CODE} from '../../../domain/accounts/rules.js';
import EmailCode, {useCodeForm} from '../../components/EmailCode/index.js';
import {Button, Text} from '../../components/index.js';
import BackToWelcome from '../../components/SignInPage/BackToWelcome.js';
import SignInPage from '../../components/SignInPage/index.js';
import {isTemporary} from '../../services/http.js';
import {
  joinByCode,
  requestCode,
  verifyCode,
} from '../../store/accounts/signIn.js';
import {addressDropped, selectAccounts} from '../../store/accounts/slice.js';

export default function SignInCode({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {attempt} = useSelector(selectAccounts);
  const [deletionNotice, setDeletionNotice] = useState(null);

  async function join() {
    try {
      await dispatch(joinByCode(attempt.inviteCode));
    } catch (error) {
      if (isTemporary(error)) throw error;
      dispatch(addressDropped(error.message));
      navigation.goBack();
    }
  }

  const form = useCodeForm(async (code) => {
    try {
      if (await dispatch(verifyCode(code))) return;
      if (attempt.inviteCode) await join();
      else if (attempt.asPro) navigation.popTo('ProSignUp');
      else navigation.replace('ChooseRole');
    } catch (error) {
      if (error.code !== 'account_deleted') throw error;
      setDeletionNotice(error.message);
    }
  });

  if (!attempt) return <BackToWelcome />;
  if (deletionNotice) {
    return (
      <SignInPage
        icon={mdiAccountOffOutline}
        title={t('privacy.deletion.underWay')}
      >
        <Text role="alert">{deletionNotice}</Text>
        <Button
          variant="outline"
          title={t('accounts.backToSignIn')}
          onPress={() => navigation.popTo('Welcome')}
        />
      </SignInPage>
    );
  }
  return (
    <SignInPage
      icon={mdiEmailOutline}
      title={t('accounts.code.title')}
      intro={t('accounts.code.sent', {email: attempt.email, ...CODE})}
      onRetry={form.retry}
    >
      <EmailCode
        form={form}
        sentAt={attempt.sentAt}
        onResend={() => dispatch(requestCode(attempt))}
      />
      <Text variant="small" tone="muted" align="center">
        {t('accounts.code.missing')}
      </Text>
    </SignInPage>
  );
}
