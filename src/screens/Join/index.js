import {mdiEmailOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmailPage from '../../components/SignInPage/EmailPage.js';
import AcceptLink from './partials/AcceptLink.js';
import EnterCode from './partials/EnterCode.js';
import InvitedBy from './partials/InvitedBy.js';

function Steps({link}) {
  const {t} = useTranslation();
  const [invite, setInvite] = useState(null);

  if (!invite) return <EnterCode link={link} onFound={setInvite} />;
  if (invite.token && !invite.hasAccount) return <AcceptLink invite={invite} />;
  const step = invite.hasAccount ? 'signIn' : 'email';
  return (
    <EmailPage
      icon={mdiEmailOutline}
      title={t(`accounts.join.${step}.title`)}
      intro={t(`accounts.join.${step}.intro`)}
      notice={<InvitedBy invite={invite} />}
      email={invite.email}
      intent={{inviteCode: invite.code}}
    />
  );
}

export default function Join({route: {params: link = {}}}) {
  // A second link, opened while this screen is showing, starts afresh.
  return <Steps key={link.token ?? link.code} link={link} />;
}
