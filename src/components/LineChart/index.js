import {mdiChevronRight, mdiTable} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getValueTicks} from '../../../domain/charts/axes.js';
import {listValues, positionPoints} from '../../../domain/charts/points.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Button, Row, Text} from '../index.js';
import DataTable from './DataTable.js';
import Plot from './Plot.js';
import SelectedPoint from './SelectedPoint.js';
import {usePlotLayout} from './usePlotLayout.js';

/**
 * Values over the dates `from` to `to`.
 *
 * series   [{key, label, tone, dashed}]
 * points   [{id, date, [key]: number or null}], oldest first; null breaks the line
 * markers  [{date, label, description, isMajor}]
 * min, max values that the axis must include
 * target   a value drawn as a dashed horizontal line
 */
export default function LineChart({
  label,
  from,
  to,
  series,
  points: allPoints,
  markers: allMarkers = [],
  min,
  max,
  target = null,
  formatValue,
  formatDate,
  describePoint,
  onOpenPoint,
  openTitle,
  emptyText,
  height = 112,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [selectedId, setSelectedId] = useState(null);
  const [isTableVisible, setTableVisible] = useState(false);

  const keys = series.map(({key}) => key);
  const points = positionPoints(allPoints, from, to);
  const markers = allMarkers.filter(({date}) => date >= from && date <= to);
  const values = listValues(points, keys);
  const layout = usePlotLayout({points, keys, markers, from, to});
  const selectedIndex = points.findIndex(({id}) => id === selectedId);
  const selectedPoint = points[selectedIndex];
  const selectIndex = (index) => setSelectedId(points[index].id);
  const formatters = {
    formatValue: (value) =>
      value == null ? t('common.none') : formatValue(value),
    formatDate: formatDate ?? format.date,
    describePoint,
  };

  if (values.length === 0) {
    return (
      <View style={styles.empty}>
        <Text variant="small" tone="muted" align="center">
          {emptyText ?? t('progress.chart.empty')}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <Plot
        label={t('progress.chart.label', {label})}
        height={height}
        layout={layout}
        series={series}
        points={points}
        target={target}
        valueTicks={getValueTicks([...values, target], {min, max})}
        formatValue={formatValue}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
      />
      {selectedPoint && (
        <SelectedPoint
          {...formatters}
          series={series}
          points={points}
          index={selectedIndex}
          onSelectIndex={selectIndex}
        />
      )}
      <Row spread style={styles.footer}>
        {selectedPoint && onOpenPoint ? (
          <Button
            variant="clear"
            small
            title={openTitle ?? t('progress.chart.openLog')}
            iconRight={mdiChevronRight}
            onPress={() => onOpenPoint(selectedPoint)}
          />
        ) : (
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t(`progress.chart.${layout.isAveraged ? 'averaged' : 'hint'}`)}
          </Text>
        )}
        <Button
          variant="clear"
          small
          icon={mdiTable}
          title={t('progress.chart.table')}
          label={t('progress.chart.tableLabel', {label})}
          onPress={() => setTableVisible(true)}
        />
      </Row>
      {isTableVisible && (
        <DataTable
          {...formatters}
          label={label}
          series={series}
          points={points}
          markers={markers}
          onClose={() => setTableVisible(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  empty: {
    padding: space.xl,
    backgroundColor: colors.subtle,
    borderRadius: radius.control,
  },
  // The clear buttons' padding overlaps the card's, so their text aligns with the chart.
  footer: {marginHorizontal: -space.md, marginBottom: -space.md},
  hint: {flex: 1, marginLeft: space.md},
}));
