import {mdiHistory, mdiPencilOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getFirstName} from '../../../../../domain/names.js';
import {lastDayOf, weekOn} from '../../../../../domain/schedule.js';
import {space} from '../../../../assets/styles/index.js';
import {useDraft, useFormat, useToday} from '../../../../hooks/index.js';
import {workKeyOf} from '../../../../hooks/programmeWork/unsavedWork.js';
import {useGetProgrammeQuery} from '../../../../store/programmes/api.js';
import {
  Button,
  ButtonRow,
  Card,
  Notice,
  Row,
  Tag,
} from '../../../../components/index.js';
import VersionMenu from '../../../../components/VersionMenu/index.js';
import WeekStrip from '../../../../components/WeekStrip/index.js';

function phaseOf(programme, today) {
  if (today < programme.startDate)
    return {phase: 'notStarted', date: programme.startDate};
  const date = lastDayOf(programme);
  return {phase: today > date ? 'finished' : 'running', date};
}

function NewerWork({
  client,
  latest: {id, version, publishedVersion, scheduled},
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [unsaved] = useDraft(workKeyOf({clientId: client.id, programmeId: id}));

  if (unsaved)
    return (
      <Notice
        tone="warning"
        icon={mdiPencilOutline}
        message={t('history.card.unsaved')}
      />
    );
  if (scheduled) {
    return (
      <Notice
        message={t('history.card.newerScheduled', {
          version: scheduled.version,
          date: format.date(scheduled.startDate),
        })}
      />
    );
  }
  return (
    version > publishedVersion && (
      <Notice
        message={t('history.card.newerDraft', {
          version,
          name: getFirstName(client.name),
        })}
      />
    )
  );
}

export default function Published({client, latest, onEdit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday(client.tz);
  const {id, publishedVersion: version} = latest;
  // Without a newer draft this is the editor's own query, so Adjust opens at once.
  const {currentData: whole} = useGetProgrammeQuery(
    version === latest.version ? {id} : {id, version},
  );
  const programme = whole ?? latest;
  const {phase, date} = phaseOf(programme, today);

  return (
    <Card
      title={programme.title}
      subtitle={t(`history.card.${phase}`, {
        week: weekOn(programme, today),
        weeks: programme.weeks,
        date: format.date(date),
        version,
      })}
      right={
        <Row style={styles.corner}>
          <Tag
            style={styles.statusTag}
            {...(phase === 'finished'
              ? {title: t('history.states.finished')}
              : {title: t('history.states.published'), tone: 'good'})}
          />
          <VersionMenu programme={whole} />
        </Row>
      }
    >
      <WeekStrip clientId={client.id} />
      {onEdit && <NewerWork client={client} latest={latest} />}
      <ButtonRow>
        {onEdit && (
          <Button
            icon={mdiPencilOutline}
            title={t('history.card.adjust')}
            onPress={() => onEdit(id)}
          />
        )}
        <Button
          variant="outline"
          icon={mdiHistory}
          title={t('history.title')}
          onPress={() =>
            navigation.navigate('ProgrammeHistory', {clientId: client.id})
          }
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: {gap: 0, marginRight: -space.md},
  statusTag: {alignSelf: 'center'},
});
