import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/index.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {Row, Text} from '../index.js';

/** The latest of `measure.values`, beside the first one for comparison. */
export default function LatestValue({measure}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {formatValue} = useMeasureFormat(measure);
  const first = measure.values[0];
  const latest = measure.values.at(-1);

  return (
    <Row wrap style={styles.row}>
      <Text variant="title">{formatValue(latest.value)}</Text>
      <Text variant="small" tone="muted">
        {t(`measures.card.${first === latest ? 'onlyValue' : 'firstValue'}`, {
          value: formatValue(first.value),
          date: format.date(first.date, 'short'),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'baseline', rowGap: 0}});
