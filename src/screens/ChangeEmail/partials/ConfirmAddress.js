import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CODE} from '../../../../domain/accounts/rules.js';
import EmailCode, {useCodeForm} from '../../../components/EmailCode/index.js';
import {Button, Card, Text} from '../../../components/index.js';
import {useCredentialChangeToast} from '../../../hooks/useCredentialChangeToast.js';
import {useVerifyEmailChangeMutation} from '../../../store/accounts/api.js';

export default function ConfirmAddress({email, onResend, onCancel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showChangeToast = useCredentialChangeToast();
  const [verify] = useVerifyEmailChangeMutation();
  const form = useCodeForm(async (code) => {
    await verify({email, code}).unwrap();
    showChangeToast(t('accounts.newEmail.changed'));
    navigation.goBack();
  });

  return (
    <>
      <Card title={t('accounts.code.title')}>
        <Text>{t('accounts.code.sent', {email, ...CODE})}</Text>
        <EmailCode
          form={form}
          submitTitle={t('accounts.newEmail.title')}
          onResend={onResend}
        />
      </Card>
      <Button
        variant="clear"
        small
        title={t('accounts.otherEmail')}
        onPress={onCancel}
      />
    </>
  );
}
