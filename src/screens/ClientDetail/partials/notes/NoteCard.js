import {mdiPencilOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {
  Avatar,
  Card,
  IconButton,
  Row,
  Text,
} from '../../../../components/index.js';
import {useDraft, useUser} from '../../../../hooks/index.js';
import {getNoteDraftKey} from '../../../../store/drafts/keys.js';
import NoteEditor from './NoteEditor.js';
import NoteHistory from './NoteHistory.js';
import NoteVisibility from './NoteVisibility.js';
import {useFormatTimestamp} from './useFormatTimestamp.js';

export default function NoteCard({note, isWritable}) {
  const {t} = useTranslation();
  const user = useUser();
  const formatTimestamp = useFormatTimestamp();
  const [draftText, setDraftText, clearDraft] = useDraft(
    getNoteDraftKey(note.clientId, note.id),
  );
  const dateTime = formatTimestamp(note.createdAt);
  const isEditable = isWritable && note.authorId === user.id;
  const isEditing = draftText !== undefined;

  return (
    <Card role="article">
      <Row gap="md">
        <Avatar name={note.authorName} size={36} />
        <View style={styles.signature}>
          <Text variant="strong">{note.authorName}</Text>
          <Text variant="small" tone="muted">
            {dateTime}
          </Text>
        </View>
        {isEditable && !isEditing && (
          <IconButton
            icon={mdiPencilOutline}
            size={20}
            tone="muted"
            label={t('notes.note.editLabel', {dateTime})}
            onPress={() => setDraftText(note.text)}
            style={styles.editButton}
          />
        )}
      </Row>
      {isEditing ? (
        <NoteEditor
          note={note}
          draftText={draftText}
          onChange={setDraftText}
          onClose={clearDraft}
        />
      ) : (
        <Text selectable>{note.text}</Text>
      )}
      {note.earlierVersions.length > 0 && <NoteHistory note={note} />}
      {isEditable && <NoteVisibility note={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: {flex: 1},
  editButton: {marginRight: -space.sm},
});
