import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {timeBetween} from '../../../domain/dates.js';
import {useDevice, useToast} from '../../hooks/index.js';
import {Button} from '../index.js';

const WAIT_SECONDS = 30;

export default function ResendButton({sentAt, onResend}) {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const toast = useToast();
  const [now, setNow] = useState(() => clock.now());
  const [lastSentAt, setLastSentAt] = useState(sentAt ?? now);
  const waited = Math.abs(timeBetween(lastSentAt, now)) / 1000;
  const seconds = WAIT_SECONDS - Math.floor(waited);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  async function resend() {
    await onResend();
    setLastSentAt(clock.now());
    toast(t('accounts.code.resent'));
  }

  return (
    <Button
      variant="clear"
      small
      disabled={seconds > 0}
      title={
        seconds > 0
          ? t('accounts.code.resendIn', {count: seconds})
          : t('accounts.code.resend')
      }
      onPress={resend}
    />
  );
}
