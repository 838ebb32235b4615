import {mdiTicketConfirmationOutline} from '@mdi/js';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {inviteCode} from '../../../../domain/clients/invites.js';
import {z} from '../../../../domain/fields.js';
import CodeField from '../../../components/EmailCode/CodeField.js';
import {Button, FormError, Text} from '../../../components/index.js';
import SignInPage from '../../../components/SignInPage/index.js';
import {useForm} from '../../../hooks/index.js';
import {
  checkInvite,
  joinByCode,
  needsNewCode,
} from '../../../store/accounts/signIn.js';
import {selectAccounts} from '../../../store/accounts/slice.js';

const schema = z.object({code: inviteCode});

export default function EnterCode({link, onFound}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {newcomer} = useSelector(selectAccounts);

  /** Someone whose address is proven is in at once, unless it is the wrong one. */
  async function joinedAtOnce(code) {
    try {
      await dispatch(joinByCode(code));
      return true;
    } catch (error) {
      if (!needsNewCode(error)) throw error;
      return false;
    }
  }

  const form = useForm({
    schema,
    defaultValues: {code: link.code ?? ''},
    async onSubmit({code}) {
      const token = code === link.code ? link.token : undefined;
      if (newcomer && !token && (await joinedAtOnce(code))) return;
      const invite = await dispatch(checkInvite(token ? {token} : {code}));
      onFound({...invite, code, token});
    },
  });

  const checkLink = useEffectEvent(form.submit);
  useEffect(() => {
    if (link.token) checkLink();
  }, [link.token]);

  return (
    <SignInPage
      icon={mdiTicketConfirmationOutline}
      title={t('accounts.join.title')}
      intro={t('accounts.join.intro')}
      onRetry={form.retry}
    >
      <CodeField
        form={form}
        label={t('accounts.join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={!link.code}
      />
      <FormError form={form} />
      <Button
        title={t('common.continue')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Text variant="small" tone="muted" align="center">
        {t('accounts.join.noCode')}
      </Text>
    </SignInPage>
  );
}
