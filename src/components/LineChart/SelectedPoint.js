import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {IconButton, Row, Text} from '../index.js';

/** The values of `points[index]`, between buttons that select its neighbours. */
export default function SelectedPoint({
  series,
  points,
  index,
  onSelectIndex,
  formatValue,
  formatDate,
  describePoint,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const point = points[index];
  const values = series.map(({key, label}) =>
    series.length > 1
      ? `${label} ${formatValue(point[key])}`
      : formatValue(point[key]),
  );
  const details = [formatDate(point.date), describePoint?.(point)];

  return (
    <Row gap="xs" style={styles.panel}>
      <IconButton
        icon={mdiChevronLeft}
        tone="link"
        label={t('progress.chart.previous')}
        disabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <View accessible role="status" aria-live="polite" style={styles.texts}>
        <Text variant="strong" align="center">
          {values.join(' · ')}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IconButton
        icon={mdiChevronRight}
        tone="link"
        label={t('progress.chart.next')}
        disabled={index === points.length - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  panel: {
    marginTop: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.tint,
    borderRadius: radius.control,
  },
  texts: {flex: 1},
}));
