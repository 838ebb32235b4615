import {mdiHospitalBuilding, mdiPencilOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import {useTranslation} from 'react-i18next';
import {offersCorrection} from '../../../../domain/logs/corrections.js';
import {isHighPain} from '../../../../domain/pain.js';
import {statusOfLog} from '../../../../domain/today/days.js';
import {
  Button,
  Card,
  Column,
  Divider,
  Row,
  Tag,
  Text,
} from '../../../components/index.js';
import RefusedWork from '../../../components/workout/RefusedWork.js';
import StatusTag from '../../../components/workout/StatusTag.js';
import {useNow, useUser} from '../../../hooks/index.js';

function Figure({name, value, total = 10, tone}) {
  const {t} = useTranslation();
  return (
    <Column
      grow
      gap="xs"
      accessible
      role="group"
      aria-label={t('logs.detail.figure', {name, value, total})}
    >
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Text variant="title" tone={tone}>
        {value}
        <Text variant="small" tone="muted">{` / ${total}`}</Text>
      </Text>
    </Column>
  );
}

export default function Summary({log, format}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const when = (key, instant) =>
    t(`logs.detail.${key}`, {
      date: format.date(instant),
      time: format.time(instant),
    });
  const facts = [
    when('logged', log.completedAt),
    log.correctedAt && when('corrected', log.correctedAt),
    t('logs.detail.source', {
      context: user.role,
      title: log.programmeTitle,
      week: log.week,
      version: log.programmeVersion,
    }),
    log.syncState === 'pending' && t('logs.detail.pending'),
  ];

  return (
    <Card>
      {log.syncState === 'refused' && <RefusedWork clientId={log.clientId} />}
      <Row wrap>
        <StatusTag status={statusOfLog(log)} />
        {log.inClinic && (
          <Tag
            tone="info"
            icon={mdiHospitalBuilding}
            title={t('logs.inClinic', {name: log.loggedByName})}
          />
        )}
      </Row>
      <Row top>
        <Figure
          name={t('logs.pain.name')}
          value={log.pain}
          tone={isHighPain(log.pain) ? 'bad' : 'ink'}
        />
        <Figure name={t('logs.effort.name')} value={log.effort} />
        <Figure
          name={t('logs.detail.sets')}
          value={log.entries.length}
          total={sumBy(log.targets, 'sets')}
        />
      </Row>
      {Boolean(log.comment) && (
        <Text>{t('logs.detail.quote', {comment: log.comment})}</Text>
      )}
      <Divider />
      <Text variant="small" tone="muted">
        {facts.filter(Boolean).join('\n')}
      </Text>
      {offersCorrection(user, log, now) && (
        <Button
          small
          variant="outline"
          icon={mdiPencilOutline}
          title={t('logs.detail.correct')}
          onPress={() => navigation.navigate('LogCorrection', {logId: log.id})}
        />
      )}
    </Card>
  );
}
