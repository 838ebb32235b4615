import {mdiNoteTextOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Section,
} from '../../../../components/index.js';
import {useListNotesQuery} from '../../../../store/notes/api.js';
import NoteCard from './NoteCard.js';

const PAGE_SIZE = 20;

export default function NoteList({client, isWritable}) {
  const {t} = useTranslation();
  const query = useListNotesQuery(client.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const renderNotes = (notes) => (
    <>
      {notes.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon={mdiNoteTextOutline}
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
          />
        </Card>
      )}
      {notes.slice(0, visibleCount).map((note) => (
        <NoteCard key={note.id} note={note} isWritable={isWritable} />
      ))}
      {notes.length > visibleCount && (
        <Button
          variant="outline"
          title={t('notes.showOlder')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );

  return (
    <Section title={t('notes.title')}>
      <QueryState compact query={query}>
        {renderNotes}
      </QueryState>
    </Section>
  );
}
