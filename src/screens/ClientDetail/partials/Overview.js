import ClientRules from './ClientRules.js';
import {Columns} from '../../../components/index.js';
import InviteCard from '../../../components/InviteCard/index.js';
import ProgrammeCard from './programme/ProgrammeCard.js';
import RecentLogs from './logs/RecentLogs.js';
import {useWide} from '../../../hooks/index.js';
import AttentionNotices from './AttentionNotices.js';
import ProfileCard from './ProfileCard.js';
import RecentPainEffort from './RecentPainEffort.js';
import StatusNotice from './StatusNotice.js';
import TabPage from './TabPage.js';

export default function Overview({client}) {
  const wide = useWide();
  const profile = <ProfileCard client={client} />;

  return (
    <TabPage clientId={client.id}>
      <StatusNotice client={client} />
      <AttentionNotices client={client} />
      {client.status === 'invited' && <InviteCard client={client} />}
      <Columns>
        <>
          {!wide && profile}
          <ProgrammeCard client={client} />
          <RecentLogs clientId={client.id} />
        </>
        <>
          {wide && profile}
          {wide && client.lastActivityAt && (
            <RecentPainEffort clientId={client.id} />
          )}
          <ClientRules clientId={client.id} />
        </>
      </Columns>
    </TabPage>
  );
}
