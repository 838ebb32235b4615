import sortBy from 'lodash/sortBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Button, Sheet, Text} from '../index.js';

const PAGE_SIZE = 50;

function HeaderRow({series}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const cellProps = {role: 'columnheader', variant: 'label', tone: 'muted'};
  return (
    <View role="row" style={styles.row}>
      <Text {...cellProps} style={styles.dateCell}>
        {t('progress.chart.date')}
      </Text>
      {series.map(({key, label}) => (
        <Text key={key} {...cellProps} style={styles.valueCell}>
          {label}
        </Text>
      ))}
    </View>
  );
}

function PointRow({point, series, formatValue, formatDate, describePoint}) {
  const styles = useStyles();
  const description = describePoint?.(point);
  // Phones' screen readers don't announce column headers, so the row names them.
  const rowLabel = [
    formatDate(point.date),
    description,
    ...series.map(({key, label}) => `${label} ${formatValue(point[key])}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="row" aria-label={rowLabel} style={styles.row}>
      <View role="rowheader" style={styles.dateCell}>
        <Text>{formatDate(point.date)}</Text>
        {Boolean(description) && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {series.map(({key}) => (
        <Text key={key} role="cell" variant="strong" style={styles.valueCell}>
          {formatValue(point[key])}
        </Text>
      ))}
    </View>
  );
}

function MarkerRow({marker}) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="row" style={[styles.row, styles.markerRow]}>
      <Text role="cell" variant="small" tone="link" style={styles.dateCell}>
        {`${format.date(marker.date)} · ${marker.description}`}
      </Text>
    </View>
  );
}

/** A chart's points and markers as a table in a sheet, newest first. */
export default function DataTable({
  label,
  series,
  points,
  markers,
  onClose,
  ...formatters
}) {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = sortBy(
    [
      ...markers.map((marker) => ({date: marker.date, marker})),
      ...points.map((point) => ({date: point.date, point})),
    ],
    'date',
  ).reverse();

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="table" aria-label={label} tabIndex={0}>
        <HeaderRow series={series} />
        {rows
          .slice(0, rowCount)
          .map(({marker, point}, index) =>
            marker ? (
              <MarkerRow key={index} marker={marker} />
            ) : (
              <PointRow
                key={index}
                point={point}
                series={series}
                {...formatters}
              />
            ),
          )}
      </View>
      {rows.length > rowCount && (
        <Button
          variant="clear"
          title={t('progress.chart.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  markerRow: {backgroundColor: colors.tint},
  dateCell: {flex: 5},
  valueCell: {flex: 2, textAlign: 'right'},
}));
