// Labels are Text rather than SVG, so that they follow the system's text size.
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/index.js';
import {Text} from '../index.js';
import {HORIZONTAL_INSET} from './usePlotLayout.js';

const DATE_AXIS_GAP = 3;

const Label = (props) => (
  <Text variant="caption" tone="muted" numberOfLines={1} {...props} />
);

export const ValueAxis = ({ticks, formatValue, height, layout}) => (
  <View
    aria-hidden
    style={[
      styles.valueAxis,
      {height, marginBottom: layout.labelHeight + DATE_AXIS_GAP},
    ]}
  >
    {ticks.map((tick) => (
      <Label key={tick} align="right">
        {formatValue(tick)}
      </Label>
    ))}
  </View>
);

export function DateAxis({layout}) {
  const format = useFormat();
  const {dateTicks, dateLabelWidth: width} = layout;
  const maxLeft = layout.width + HORIZONTAL_INSET - width;
  const getLeft = (date) =>
    Math.min(layout.getDateX(date) - width / 2, maxLeft);

  return (
    <View style={{height: layout.labelHeight, marginTop: DATE_AXIS_GAP}}>
      {dateTicks.dates.map((date) => (
        <Label
          key={date}
          style={[styles.positioned, {left: getLeft(date), width}]}
        >
          {dateTicks.unit === 'month'
            ? format.date(date, 'month')
            : format.dayAndMonth(date)}
        </Label>
      ))}
    </View>
  );
}

export const MarkerLabels = ({layout}) =>
  layout.markerRows.map((markers, rowIndex) => (
    <View key={rowIndex} style={{height: layout.labelHeight}}>
      {markers
        .filter(({labelBox}) => labelBox)
        .map(({label, labelBox, isMajor}) => (
          <Label
            key={labelBox.left}
            tone={isMajor ? 'ink' : 'muted'}
            weight={isMajor ? 'medium' : 'regular'}
            style={[styles.positioned, labelBox]}
          >
            {label}
          </Label>
        ))}
    </View>
  ));

const styles = StyleSheet.create({
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    minWidth: 32,
  },
  positioned: {position: 'absolute', textAlign: 'center'},
});
