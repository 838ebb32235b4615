import {Columns} from '../../../../components/index.js';
import TabPage from '../TabPage.js';
import ActivitySummary from './ActivitySummary.js';
import NoteComposer from './NoteComposer.js';
import NoteList from './NoteList.js';

export default function NotesTab({client}) {
  const isWritable = !client.deletionRequestedAt;
  return (
    <TabPage clientId={client.id}>
      <Columns>
        <ActivitySummary client={client} />
        {isWritable && <NoteComposer key={client.id} client={client} />}
      </Columns>
      <NoteList client={client} isWritable={isWritable} />
    </TabPage>
  );
}
