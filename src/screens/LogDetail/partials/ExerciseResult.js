import {mdiArrowDown, mdiArrowUp, mdiCheck} from '@mdi/js';
import times from 'lodash/times.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {entriesFor} from '../../../../domain/logs/entries.js';
import {compareSet, setAsPrescribed} from '../../../../domain/logs/targets.js';
import {space} from '../../../assets/styles/index.js';
import {Card, Column, Icon, Row, Tag, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

const VERDICTS = {
  met: {path: mdiCheck, tone: 'good'},
  under: {path: mdiArrowDown, tone: 'warning'},
  over: {path: mdiArrowUp, tone: 'link'},
};

function SetResult({number, item, entry}) {
  const {t} = useTranslation();
  const format = useFormat();
  // No-break spaces keep a number and its unit on one line in a narrow column.
  const formatSet = (set) => format.set(set).replace(/(\d) /g, '$1\u00a0');
  const isExtra = number > item.sets;
  const verdict = entry && (isExtra ? 'over' : compareSet(entry, item));

  return (
    <Row role="row">
      <Text role="cell" tone="muted" style={styles.set}>
        {number}
      </Text>
      <Text role="cell" tone="muted" style={styles.target}>
        {isExtra
          ? t('logs.detail.extra')
          : formatSet(setAsPrescribed(item)) || t('common.none')}
      </Text>
      <Row role="cell" gap="xs" style={styles.actual}>
        <Text
          weight="medium"
          tone={entry ? 'ink' : 'warning'}
          style={styles.value}
        >
          {entry
            ? formatSet(entry) || t('logs.status.done')
            : t('logs.detail.notDone')}
        </Text>
        {verdict && (
          <Icon
            {...VERDICTS[verdict]}
            size={18}
            label={t(`logs.detail.${verdict}`)}
          />
        )}
      </Row>
    </Row>
  );
}

/** One exercise of a log: each set's target beside what was done. */
export default function ExerciseResult({item, log}) {
  const {t} = useTranslation();
  const format = useFormat();
  const entries = entriesFor(item, log.entries);
  const skip = log.skips.find(({order}) => order === item.order);

  return (
    <Card title={item.name} subtitle={format.dose(item)}>
      {skip && (
        <Tag
          tone={skip.reason === 'pain' ? 'bad' : 'warning'}
          title={t('logs.detail.skipped', {
            reason: t(`logs.skipReasons.${skip.reason}`),
          })}
        />
      )}
      <Column role="table" aria-label={item.name} gap="sm">
        <Row role="row">
          {['set', 'target', 'actual'].map((column) => (
            <View key={column} role="columnheader" style={styles[column]}>
              <Text variant="caption" weight="semibold" tone="muted">
                {t(`logs.detail.${column}`)}
              </Text>
            </View>
          ))}
        </Row>
        {times(Math.max(item.sets, entries.length), (index) => (
          <SetResult
            key={index}
            number={index + 1}
            item={item}
            entry={entries[index]}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  set: {minWidth: space.xl},
  target: {flex: 5},
  actual: {flex: 6},
  value: {flex: 1},
});
