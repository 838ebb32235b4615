import {mdiAlertOutline} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {makeStyles} from '../../../assets/styles/index.js';
import {Icon, Text} from '../../../components/index.js';

/** Stays under the header while the programme scrolls. */
export default memo(function Precautions({text, spaced}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!text) return null;
  return (
    <ScrollView
      tabIndex={0}
      style={[styles.strip, spaced && styles.spaced]}
      contentContainerStyle={styles.content}
    >
      <Icon path={mdiAlertOutline} size={20} tone="warning" />
      <Text variant="small" style={styles.text}>
        <Text weight="semibold" tone="warning">
          {t('programmes.editor.precautions')}
        </Text>{' '}
        {text}
      </Text>
    </ScrollView>
  );
});

const useStyles = makeStyles(({colors, space, type}) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    // Half a line shows that there is more to scroll to.
    maxHeight: 3.5 * type.small.lineHeight + space.sm,
    backgroundColor: colors.warningFill,
  },
  content: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  spaced: {marginBottom: space.md},
  text: {flex: 1},
}));
