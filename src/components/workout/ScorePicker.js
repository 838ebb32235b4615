import range from 'lodash/range.js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SCORE_RANGES} from '../../../domain/logs/schema.js';
import {makeStyles} from '../../assets/styles/index.js';
import {bindable, Column, Field, Row, Text, Touchable} from '../index.js';

/** Effort or pain, as two rows of large numbers. `scale` says which. */
function ScorePicker({ref, scale, label, value, onChange, error}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [lowest, highest] = SCORE_RANGES[scale];
  const scores = range(lowest, highest + 1);
  const width = `${Math.floor(10_000 / Math.ceil(scores.length / 2)) / 100}%`;

  return (
    <Field error={error}>
      <Column gap="sm">
        <Text variant="heading" heading={2}>
          {label}
        </Text>
        <View role="radiogroup" aria-label={label} style={styles.scores}>
          {scores.map((score) => (
            <View key={score} style={[styles.cell, {width}]}>
              <Touchable
                ref={score === lowest ? ref : undefined}
                role="radio"
                aria-checked={score === value}
                label={t(`logs.${scale}.score`, {score})}
                onPress={() => onChange(score)}
                style={[styles.score, score === value && styles.chosen]}
              >
                <Text
                  variant="heading"
                  tone={score === value ? 'onPrimary' : 'ink'}
                >
                  {score}
                </Text>
              </Touchable>
            </View>
          ))}
        </View>
        <Row spread wrap>
          {['lowest', 'highest'].map((end) => (
            <Text key={end} variant="small" tone="muted">
              {t(`logs.${scale}.${end}`)}
            </Text>
          ))}
        </Row>
      </Column>
    </Field>
  );
}

export default bindable(ScorePicker);

const GAP = 6;

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  scores: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2, minWidth: sizes.target + GAP},
  score: {
    minHeight: sizes.control + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.line,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  chosen: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
