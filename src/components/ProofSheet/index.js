import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast, useUser} from '../../hooks/index.js';
import {
  useRequestProofMutation,
  useVerifyProofMutation,
} from '../../store/accounts/api.js';
import EmailCode, {useCodeForm} from '../EmailCode/index.js';
import {Sheet, Text} from '../index.js';

function ProofSheet({onResend, onProven, onClose}) {
  const {t} = useTranslation();
  const {email} = useUser();
  const [verify] = useVerifyProofMutation();
  const form = useCodeForm(async (code) => {
    await verify({code}).unwrap();
    onClose();
    onProven();
  });

  return (
    <Sheet title={t('accounts.proof.title')} onClose={onClose}>
      <Text>{t('accounts.proof.intro', {email})}</Text>
      <EmailCode form={form} onResend={onResend} />
    </Sheet>
  );
}

/**
 * Gives `[withProof, sheet]`. `withProof(action)` runs the action; if the server
 * first wants to know that it is still this user, it runs again after a code.
 */
export function useProof() {
  const toast = useToast();
  const [request] = useRequestProofMutation();
  const [waiting, setWaiting] = useState(null);
  const sendCode = () => request().unwrap();

  async function withProof(action) {
    try {
      await action();
    } catch (error) {
      if (error.code !== 'proof_needed') throw error;
      await sendCode();
      setWaiting({action});
    }
  }

  const sheet = waiting && (
    <ProofSheet
      onResend={sendCode}
      onProven={() => waiting.action().catch(toast.error)}
      onClose={() => setWaiting(null)}
    />
  );
  return [withProof, sheet];
}
