import {mdiFlag} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isHighPain} from '../../../../../domain/pain.js';
import {statusOfLog} from '../../../../../domain/today/days.js';
import {useFormat} from '../../../../hooks/index.js';
import {ListRow, Tag} from '../../../../components/index.js';

export default function LogRow({log, tz}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(tz);
  const status = statusOfLog(log);
  const facts = [
    format.day(log.dueDate),
    t('logs.recent.effort', {score: log.effort}),
    status !== 'done' && t(`logs.status.${status}`),
    log.inClinic && t('logs.inClinic', {name: log.loggedByName}),
  ];

  return (
    <ListRow
      title={log.workoutName}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={
        <Tag
          title={t('logs.pain.score', {score: log.pain})}
          tone={isHighPain(log.pain) ? 'bad' : 'neutral'}
          icon={log.flag?.openedAt === null ? mdiFlag : undefined}
        />
      }
      onPress={() => navigation.navigate('LogDetail', {logId: log.id})}
    />
  );
}
