import {mdiHandWaveOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from '../../../../domain/fields.js';
import {getFirstName} from '../../../../domain/names.js';
import {Button, FormError, Text} from '../../../components/index.js';
import SignInPage from '../../../components/SignInPage/index.js';
import {useForm} from '../../../hooks/index.js';
import {joinByLink} from '../../../store/accounts/signIn.js';
import InvitedBy from './InvitedBy.js';

const noFields = z.object({});

/** The emailed link has proven both the address and the invite. */
export default function AcceptLink({invite}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({
    schema: noFields,
    onSubmit: () => dispatch(joinByLink(invite.token)),
  });

  return (
    <SignInPage
      icon={mdiHandWaveOutline}
      title={t('accounts.join.link.title', {name: getFirstName(invite.name)})}
      intro={t('accounts.join.link.intro')}
      onRetry={form.retry}
    >
      <InvitedBy invite={invite} />
      <FormError form={form} />
      <Button title={t('accounts.join.link.accept')} onPress={form.submit} />
      <Text variant="small" tone="muted" align="center">
        {t('accounts.join.link.account', {email: invite.email})}
      </Text>
    </SignInPage>
  );
}
