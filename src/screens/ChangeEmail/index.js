import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {emailSchema} from '../../../domain/accounts/schema.js';
import {
  Button,
  Card,
  FormError,
  Screen,
  Text,
  TextField,
} from '../../components/index.js';
import {useProof} from '../../components/ProofSheet/index.js';
import {useForm, useUser} from '../../hooks/index.js';
import {useRequestEmailChangeMutation} from '../../store/accounts/api.js';
import ConfirmAddress from './partials/ConfirmAddress.js';

export default function ChangeEmail() {
  const {t} = useTranslation();
  const user = useUser();
  const [request] = useRequestEmailChangeMutation();
  const [withProof, proofSheet] = useProof();
  const [sentTo, setSentTo] = useState(null);
  const sendCode = ({email}) =>
    withProof(async () => {
      await request({email}).unwrap();
      setSentTo(email);
    });
  const form = useForm({
    schema: emailSchema,
    defaultValues: {email: ''},
    onSubmit: sendCode,
  });

  return (
    <Screen
      title={t('accounts.newEmail.title')}
      width="narrow"
      onRetry={form.retry}
    >
      {sentTo ? (
        <ConfirmAddress
          email={sentTo}
          onResend={() => sendCode({email: sentTo})}
          onCancel={() => setSentTo(null)}
        />
      ) : (
        <Card>
          <Text>{t('accounts.newEmail.intro', {email: user.email})}</Text>
          <TextField
            form={form}
            name="email"
            kind="email"
            label={t('accounts.newEmail.label')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <FormError form={form} />
          <Button
            title={t('accounts.emailMe')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </Card>
      )}
      {proofSheet}
    </Screen>
  );
}
