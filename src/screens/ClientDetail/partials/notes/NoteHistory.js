import {mdiChevronDown, mdiChevronUp} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Button, Column, Row, Text} from '../../../../components/index.js';
import {useFormatTimestamp} from './useFormatTimestamp.js';

export default function NoteHistory({note}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatTimestamp = useFormatTimestamp();
  const [isExpanded, setExpanded] = useState(false);

  return (
    <>
      <Row style={styles.toggleRow}>
        <Text variant="caption" tone="muted" style={styles.editedAt}>
          {t('notes.note.edited', {dateTime: formatTimestamp(note.savedAt)})}
        </Text>
        <Button
          small
          variant="clear"
          title={t('notes.note.showEarlier')}
          iconRight={isExpanded ? mdiChevronUp : mdiChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded &&
        note.earlierVersions.map(({version, text, savedAt}) => (
          <Column key={version} gap="xs" style={styles.version}>
            <Text variant="caption" tone="muted">
              {formatTimestamp(savedAt)}
            </Text>
            <Text selectable variant="small">
              {text}
            </Text>
          </Column>
        ))}
    </>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  toggleRow: {marginVertical: -space.sm, marginRight: -space.sm},
  editedAt: {flex: 1},
  version: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
}));
