import {mdiContentCopy, mdiEmailOutline, mdiShareVariantOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinLink} from '../../../domain/clients/invites.js';
import {getFirstName} from '../../../domain/names.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice, useFormat, useToast} from '../../hooks/index.js';
import {useEmailInviteMutation} from '../../store/invites/api.js';
import {Button, ButtonRow, Text} from '../index.js';

export default function LiveCode({invite}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const format = useFormat();
  const toast = useToast();
  const [emailInvite] = useEmailInviteMutation();
  const {clientId, code, name, email, expiresAt, emailedAt} = invite;
  const dates = [
    t('invites.worksUntil', {date: format.date(expiresAt, 'short')}),
    emailedAt && t('invites.emailed', {date: format.date(emailedAt, 'short')}),
  ];

  async function copy() {
    await device.copyText(code);
    toast(t('invites.copied'));
  }

  async function share() {
    const outcome = await device.shareText(
      t('invites.shareText', {
        firstName: getFirstName(name),
        link: joinLink(device.serverUrl, {code}),
        date: format.date(expiresAt, 'long'),
        code,
        email,
      }),
    );
    if (outcome === 'copied') toast(t('invites.shareCopied'));
  }

  async function send() {
    await emailInvite({clientId, email}).unwrap();
    toast(t('invites.sent', {email}));
  }

  return (
    <>
      <View style={styles.ticket}>
        <View
          accessible
          role="group"
          aria-label={t('invites.codeLabel', {spelled: [...code].join(' ')})}
        >
          <Text
            variant="hero"
            tone="link"
            selectable
            maxFontSizeMultiplier={1.1}
            style={styles.code}
          >
            {code}
          </Text>
        </View>
        <Text variant="small" tone="muted" align="center">
          {dates.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          icon={mdiContentCopy}
          title={t('invites.copy')}
          onPress={copy}
        />
        <Button
          variant="outline"
          icon={mdiShareVariantOutline}
          title={t('invites.share')}
          onPress={share}
        />
      </ButtonRow>
      <Button
        variant="outline"
        icon={mdiEmailOutline}
        title={t(emailedAt ? 'invites.resend' : 'invites.emailIt')}
        onPress={send}
      />
    </>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  ticket: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    backgroundColor: colors.tint,
    borderRadius: radius.card,
  },
  code: {letterSpacing: space.sm, paddingLeft: space.sm},
}));
