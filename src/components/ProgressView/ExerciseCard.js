import {mdiMenuDown} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  filterMeasured,
  findLargestGain,
  getMetricSeries,
  listMetrics,
} from '../../../domain/progress/metrics.js';
import {radius, sizes, space} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Card, ChipGroup, Icon, Menu, Row, Text, Touchable} from '../index.js';
import LogChart from './LogChart.js';

function ExerciseMenu({exercises, selected, onSelect}) {
  const {t} = useTranslation();
  return (
    <Menu
      label={t('progress.exercise.menu')}
      items={exercises.map(({id, name}) => ({
        title: name,
        selected: id === selected.id,
        onPress: () => onSelect(id),
      }))}
      trigger={(open) => (
        <Touchable
          label={t('progress.exercise.menuLabel', {name: selected.name})}
          aria-haspopup="menu"
          onPress={open}
          style={styles.trigger}
        >
          <Text variant="strong" style={styles.name}>
            {selected.name}
          </Text>
          <Icon path={mdiMenuDown} />
        </Touchable>
      )}
    />
  );
}

/** One metric of one exercise. It starts on the exercise that Highlights names. */
export default function ExerciseCard({progress, height}) {
  const {t} = useTranslation();
  const {style} = useFormat();
  const [selectedId, setSelectedId] = useState(null);
  const [selectedMetric, setSelectedMetric] = useState(null);
  const exercises = filterMeasured(progress.exercises);
  if (exercises.length === 0) return null;

  const exercise =
    exercises.find(({id}) => id === selectedId) ??
    findLargestGain(exercises, style)?.exercise ??
    exercises[0];
  const metrics = listMetrics(exercise);
  const metric = metrics.includes(selectedMetric) ? selectedMetric : metrics[0];
  const getMetricLabel = (key) => t(`progress.exercise.metrics.${key}`);

  return (
    <Card>
      <Row spread wrap style={styles.head}>
        <View style={styles.menu}>
          <ExerciseMenu
            exercises={exercises}
            selected={exercise}
            onSelect={setSelectedId}
          />
        </View>
        {metrics.length > 1 && (
          <View style={styles.chips}>
            <ChipGroup
              label={t('progress.exercise.metric')}
              hideLabel
              options={metrics.map((value) => ({
                value,
                label: getMetricLabel(value),
              }))}
              value={metric}
              onChange={setSelectedMetric}
            />
          </View>
        )}
      </Row>
      <Text variant="small" tone="muted">
        {t(`progress.exercise.definitions.${metric}`)}
      </Text>
      <LogChart
        {...getMetricSeries(exercise, metric, style)}
        progress={progress}
        label={exercise.name}
        height={height}
        series={[{key: 'value', label: getMetricLabel(metric)}]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 44-point targets overlap the card's spacing, so the name aligns with other cards' titles.
  head: {marginTop: -space.sm, marginBottom: -space.md, rowGap: 0},
  menu: {maxWidth: '100%', marginLeft: -space.sm},
  chips: {maxWidth: '100%'},
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingLeft: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  name: {flexShrink: 1},
});
