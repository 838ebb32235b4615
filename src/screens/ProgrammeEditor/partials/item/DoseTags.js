import {mdiNoteTextOutline, mdiTrendingUp, mdiTuneVariant} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {itemInWeek} from '../../../../../domain/doses.js';
import {progressionsOf} from '../../../../../domain/programmes/progression.js';
import {Row, Tag} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {useEditor} from '../context.js';

/** The item's progression and, with `onUnfold`, the fields that are folded away. */
export default function DoseTags({groupKey, item, week, onUnfold}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {weeks, openSheet} = useEditor();
  const progressions = progressionsOf(item, {week, weeks, units: words.units});
  const titles = progressions?.map(words.progression) ?? [
    t('programmes.progression.varies'),
  ];
  const {restSeconds} = itemInWeek(item, week);
  const progressing = {
    icon: mdiTrendingUp,
    onPress: () =>
      openSheet('progression', {groupKey, itemKey: item.key, week}),
  };

  return (
    <Row wrap gap={null} style={styles.tags}>
      {titles.map((title) => (
        <Tag key={title} tone="info" title={title} {...progressing} />
      ))}
      {titles.length === 0 && week < weeks && (
        <Tag title={t('programmes.progression.title')} {...progressing} />
      )}
      {onUnfold && restSeconds > 0 && (
        <Tag
          title={t('programmes.item.rest', {time: words.duration(restSeconds)})}
          onPress={onUnfold}
        />
      )}
      {onUnfold && (
        <Tag
          icon={item.notes ? mdiNoteTextOutline : mdiTuneVariant}
          title={t(`programmes.item.${item.notes ? 'hasNote' : 'more'}`)}
          onPress={onUnfold}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({tags: {columnGap: 6}});
