import {mdiPlay} from '@mdi/js';
import uniq from 'lodash/uniq.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {statusOfLog} from '../../../../domain/today/days.js';
import {
  exercisesOf,
  minutesFor,
} from '../../../../domain/today/prescription.js';
import {sizes, space, tones, useColors} from '../../../assets/styles/index.js';
import {Card, Column, Icon, Row, Text} from '../../../components/index.js';
import {STATUS_LOOKS} from '../../../components/workout/status.js';
import WorkoutTile from '../../../components/workout/WorkoutTile.js';
import {useFormat} from '../../../hooks/index.js';

function Strip({icon, title, text, fill}) {
  const colors = useColors();
  return (
    <Row style={[styles.strip, {backgroundColor: colors[fill]}]}>
      <Icon path={icon} tone={text} />
      <Text variant="strong" tone={text} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
}

export default function WorkoutCard({
  plan,
  title,
  targets = [],
  log,
  begun,
  onPress,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const status = log && statusOfLog(log);
  const minutes = minutesFor(targets);
  const facts = [
    targets.length > 0 && t('today.exercises', {count: targets.length}),
    minutes && t('today.minutes', {minutes}),
    uniq(exercisesOf(plan, targets).flatMap(({equipment}) => equipment)).join(
      ', ',
    ),
  ];

  return (
    <Card list onPress={onPress}>
      <>
        <Row gap="md" style={styles.about}>
          <WorkoutTile targets={targets} size={56} />
          <Column grow gap="xs">
            <Text variant="heading">{title}</Text>
            <Text variant="small" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        {log ? (
          <Strip
            {...tones[STATUS_LOOKS[status].tone]}
            icon={STATUS_LOOKS[status].icon}
            title={
              log.completedAt
                ? t(`today.card.${status}`, {
                    time: format.time(log.completedAt),
                  })
                : t(`logs.status.${status}`)
            }
          />
        ) : (
          <Strip
            text="onPrimary"
            fill="primary"
            icon={mdiPlay}
            title={t(begun ? 'today.card.resume' : 'today.card.start')}
          />
        )}
      </>
    </Card>
  );
}

const styles = StyleSheet.create({
  about: {padding: sizes.cardPadding},
  strip: {paddingHorizontal: sizes.cardPadding, paddingVertical: space.md},
  title: {flex: 1},
});
