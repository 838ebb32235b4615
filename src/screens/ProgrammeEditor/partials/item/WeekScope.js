import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {Chip, IconButton, Row, Text} from '../../../../components/index.js';
import {useEditor} from '../context.js';

/** Which week's dose is shown, and whether a change reaches the weeks after it. */
export default function WeekScope({
  place: {groupKey, itemKey},
  firstWeek,
  week,
  only,
  onOnly,
  children,
}) {
  const {t} = useTranslation();
  const {weeks, goTo} = useEditor();
  const turnTo = (other) => ({
    tone: 'accent',
    disabled: other < firstWeek || other > weeks,
    onPress: () => goTo({groupKey, itemKey, week: other}),
  });

  return (
    <Row wrap gap={null} style={styles.scope}>
      <Row gap={null}>
        <IconButton
          icon={mdiChevronLeft}
          label={t('programmes.week.previous')}
          {...turnTo(week - 1)}
        />
        <View aria-live="polite" style={styles.name}>
          <Text variant="label">{t('programmes.week.name', {week})}</Text>
          <Text variant="caption" tone="muted">
            {t(
              `programmes.week.${only || week === weeks ? 'alone' : 'onward'}`,
            )}
          </Text>
        </View>
        <IconButton
          icon={mdiChevronRight}
          label={t('programmes.week.next')}
          {...turnTo(week + 1)}
        />
      </Row>
      {week < weeks && (
        <Chip
          role="checkbox"
          title={t('programmes.week.only')}
          selected={only}
          onPress={() => onOnly(!only)}
        />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  scope: {flex: 1, columnGap: space.sm},
  name: {alignItems: 'center'},
});
