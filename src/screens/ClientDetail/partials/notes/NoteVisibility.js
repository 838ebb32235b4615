import {mdiLockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {Button, Row, Tag} from '../../../../components/index.js';
import {useConfirm, useUser} from '../../../../hooks/index.js';
import {useShareNoteMutation} from '../../../../store/notes/api.js';

/** Marks the user's own `note` if its team differs from their current one. */
export default function NoteVisibility({note}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {teamId} = useUser();
  const [shareNote] = useShareNoteMutation();

  async function confirmSharing() {
    const isConfirmed = await confirm({
      title: t('notes.note.shareTitle'),
      message: t('notes.note.shareMessage'),
      confirmTitle: t('notes.note.share'),
    });
    if (!isConfirmed) return;
    await shareNote({clientId: note.clientId, id: note.id}).unwrap();
  }

  if (note.teamId === teamId) return null;
  if (note.teamId !== null)
    return <Tag icon={mdiLockOutline} title={t('notes.note.formerTeam')} />;
  return (
    <Row spread wrap style={styles.row}>
      <Tag
        icon={mdiLockOutline}
        title={t('notes.note.private')}
        style={styles.tag}
      />
      <Button
        small
        variant="clear"
        title={t('notes.note.share')}
        onPress={confirmSharing}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginVertical: -space.xs, marginRight: -space.sm},
  tag: {alignSelf: 'center'},
});
