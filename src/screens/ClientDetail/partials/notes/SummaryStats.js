import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Row, Text} from '../../../../components/index.js';
import {useFormat} from '../../../../hooks/index.js';

const TREND_TONES = {up: 'bad', down: 'good', same: 'ink'};

function getTrend({from, to}) {
  if (from === to) return 'same';
  return to > from ? 'up' : 'down';
}

function Stat({label, value, detail, tone}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <Text variant="caption" tone="muted" weight="semibold">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
  );
}

function PainStat({pain}) {
  const {t} = useTranslation();
  const label = t('notes.summary.pain');
  if (!pain)
    return (
      <Stat
        label={label}
        value={t('common.none')}
        detail={t('notes.summary.noPain')}
      />
    );

  const trend = getTrend(pain);
  return (
    <Stat
      label={label}
      value={trend === 'same' ? pain.to : t('notes.summary.change', pain)}
      detail={t(`notes.summary.painTrends.${trend}`, pain)}
      tone={TREND_TONES[trend]}
    />
  );
}

export default function SummaryStats({summary}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {adherence, doneCount, dueCount, pain} = summary;
  return (
    <Row style={styles.row}>
      <Stat
        label={t('notes.summary.adherence')}
        value={format.percent(adherence)}
        detail={
          dueCount > 0
            ? t('notes.summary.workouts', {doneCount, dueCount})
            : t('notes.summary.nothingDue')
        }
      />
      <PainStat pain={pain} />
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  row: {alignItems: 'stretch'},
  stat: {
    flex: 1,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
}));
