import InviteCard from '../../../components/InviteCard/index.js';
import AttentionNotices from './AttentionNotices.js';
import ProfileCard from './ProfileCard.js';
import StatusNotice from './StatusNotice.js';
import TabPage from './TabPage.js';

export default function Overview({client}) {
  return (
    <TabPage clientId={client.id}>
      <StatusNotice client={client} />
      <AttentionNotices client={client} />
      {client.status === 'invited' && <InviteCard client={client} />}
      <ProfileCard client={client} />
    </TabPage>
  );
}
