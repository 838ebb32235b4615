import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {timeBetween} from '../../../domain/dates.js';
import {sizes} from '../../assets/styles/index.js';
import {useDevice, useToast} from '../../hooks/index.js';
import {Button, Text} from '../index.js';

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

  // Plain text, because a disabled button's label has too little contrast to read.
  if (seconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="small" tone="muted" align="center">
          {t('accounts.code.resendIn', {count: seconds})}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="clear"
      small
      title={t('accounts.code.resend')}
      onPress={resend}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {minHeight: sizes.target, justifyContent: 'center'},
});
