import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {STAGES} from '../../../../domain/clients/schema.js';
import {getCaseloadTotals} from '../../../../domain/clients/totals.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {Card, Column, Row, StatTile, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

function StageBar({stage, count, total}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Column accessible gap="xs">
      <Row spread>
        <Text>{t(`common.stages.${stage}`)}</Text>
        <Text variant="strong">{format.number(count)}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${(100 * count) / total}%`}]} />
      </View>
    </Column>
  );
}

export default function Totals({clients}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {
    activeCount,
    countByStage,
    painFlagCount,
    dueTodayCount,
    meanAdherence,
  } = getCaseloadTotals(clients);

  return (
    <>
      <Row wrap gap="md">
        <StatTile
          value={format.number(painFlagCount)}
          label={t('clients.overview.painFlags', {count: painFlagCount})}
          tone={painFlagCount > 0 ? 'bad' : 'ink'}
          style={styles.tile}
        />
        <StatTile
          value={format.number(dueTodayCount)}
          label={t('clients.overview.dueToday')}
          style={styles.tile}
        />
        <StatTile
          value={format.percent(meanAdherence)}
          label={t('clients.overview.adherence')}
          style={styles.tile}
        />
      </Row>
      {activeCount > 0 && (
        <Card title={t('clients.overview.active', {count: activeCount})}>
          {STAGES.map((stage) => (
            <StageBar
              key={stage}
              stage={stage}
              count={countByStage[stage] ?? 0}
              total={activeCount}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  tile: {flexBasis: 0},
  track: {backgroundColor: colors.line, borderRadius: radius.round},
  bar: {
    height: space.sm,
    backgroundColor: colors.accent,
    borderRadius: radius.round,
  },
}));
