import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findLargestGain} from '../../../domain/progress/metrics.js';
import {space} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Card, Row, Text} from '../index.js';

const Tile = ({value, label}) => (
  <Card list style={styles.tile}>
    <View accessible style={styles.texts}>
      <Text variant="title">{value}</Text>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  </Card>
);

export default function Highlights({progress}) {
  const {t} = useTranslation();
  const format = useFormat();
  const logCount = progress.logs.length;
  const gain = findLargestGain(progress.exercises, format.style);

  return (
    <Row wrap style={styles.row}>
      <Tile
        value={format.percent(progress.recentAdherence)}
        label={t('progress.lastSevenDays')}
      />
      <Tile
        value={format.number(logCount)}
        label={t('progress.workouts', {count: logCount})}
      />
      {gain && (
        <Tile
          value={`+${gain.formatValue(gain.latest - gain.first)}`}
          label={gain.exercise.name}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  tile: {flexGrow: 1, minWidth: 80},
  texts: {padding: space.md, paddingRight: space.xs},
  label: {maxWidth: 128},
});
