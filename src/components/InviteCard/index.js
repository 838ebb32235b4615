import {mdiCancel, mdiPencilOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../domain/names.js';
import {useConfirm, useNow} from '../../hooks/index.js';
import {
  useReplaceInviteMutation,
  useRevokeInviteMutation,
} from '../../store/invites/api.js';
import {Card, Menu, Notice} from '../index.js';
import InviteeSheet from './InviteeSheet.js';
import LiveCode from './LiveCode.js';

/** An invited client's code, and all that can be done with it. */
export default function InviteCard({client}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const now = useNow();
  const [correcting, setCorrecting] = useState(false);
  const [replaceInvite] = useReplaceInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const {id: clientId, name, email, invite} = client;
  const isLive = invite?.expiresAt > now;
  const replace = (person) => replaceInvite({clientId, ...person}).unwrap();

  async function revoke() {
    const agreed = await confirm({
      title: t('invites.revoke.title'),
      message: t('invites.revoke.message'),
      confirmTitle: t('invites.revoke.confirm'),
      danger: true,
    });
    if (agreed) await revokeInvite({clientId}).unwrap();
  }

  const options = [
    {
      title: t('invites.correct.title'),
      icon: mdiPencilOutline,
      onPress: () => setCorrecting(true),
    },
    isLive && {
      title: t('invites.revoke.action'),
      icon: mdiCancel,
      danger: true,
      onPress: revoke,
    },
  ];

  return (
    <Card
      title={t('invites.codeFor', {name})}
      subtitle={email}
      right={<Menu label={t('invites.options')} items={options} />}
    >
      {isLive ? (
        <LiveCode invite={invite} />
      ) : (
        <Notice
          tone="warning"
          title={t(invite ? 'invites.expired' : 'invites.noCode')}
          message={t('invites.needsCode', {firstName: getFirstName(name)})}
          action={{
            title: t('invites.newCode'),
            onPress: () => replace({name, email}),
          }}
        />
      )}
      {correcting && (
        <InviteeSheet
          title={t('invites.correct.title')}
          explained={t('invites.correct.explained')}
          action={{title: t('invites.correct.submit')}}
          person={{name, email}}
          onSubmit={replace}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Card>
  );
}
