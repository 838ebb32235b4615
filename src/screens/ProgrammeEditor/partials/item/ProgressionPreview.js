import {StyleSheet} from 'react-native';
import {doseSpans} from '../../../../../domain/programmes/changes.js';
import {weeksFrom} from '../../../../../domain/programmes/weekly.js';
import {sizes, space} from '../../../../assets/styles/index.js';
import {Card, Row, Text} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {useDoseText} from './useDoseText.js';

const FIRST_SHOWN = 5;

/** The first few doses and the last. */
export default function ProgressionPreview({item, week, weeks}) {
  const words = useProgrammeWords();
  const doseText = useDoseText();
  const spans = doseSpans(null, item, weeksFrom(week, weeks));
  return (
    <Card list>
      {spans
        .filter((span, index) => index < FIRST_SHOWN || span.to === weeks)
        .map((span) => (
          <Row key={span.from} spread wrap style={styles.row}>
            <Text variant="small" tone="muted">
              {words.runs([span])}
            </Text>
            <Text variant="label">{doseText({...span.after, side: null})}</Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: sizes.cardPadding, paddingVertical: space.sm},
});
