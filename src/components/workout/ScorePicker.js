import chunk from 'lodash/chunk.js';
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
  const columnCount = Math.ceil(scores.length / 2);
  const width = `${100 / columnCount}%`;

  return (
    <Field error={error}>
      <Column gap="sm">
        <Text variant="heading" heading={2}>
          {label}
        </Text>
        <View role="radiogroup" aria-label={label} style={styles.scores}>
          {chunk(scores, columnCount).map((rowScores) => (
            <View key={rowScores[0]} style={styles.row}>
              {rowScores.map((score) => (
                <Touchable
                  key={score}
                  ref={score === lowest ? ref : undefined}
                  role="radio"
                  aria-checked={score === value}
                  label={t(`logs.${scale}.score`, {score})}
                  onPress={() => onChange(score)}
                  style={[styles.cell, {width}]}
                  shadeStyle={styles.shade}
                >
                  <View
                    style={[styles.score, score === value && styles.selected]}
                  >
                    <Text
                      variant="heading"
                      tone={score === value ? 'onPrimary' : 'ink'}
                      maxFontSizeMultiplier={1.6}
                    >
                      {score}
                    </Text>
                  </View>
                </Touchable>
              ))}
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
  scores: {margin: -GAP / 2},
  row: {flexDirection: 'row'},
  // The gap is part of the touch target, so six targets fit a 320-point screen.
  cell: {padding: GAP / 2, borderRadius: radius.card},
  shade: {margin: GAP / 2, borderRadius: radius.control},
  score: {
    minHeight: sizes.control + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.line,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
