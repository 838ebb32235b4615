import {
  mdiArchiveOutline,
  mdiDeleteClockOutline,
  mdiPauseCircleOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {erasureAt} from '../../../../domain/accounts/rules.js';
import {isSuperseded} from '../../../../domain/clients/schema.js';
import {addDays} from '../../../../domain/dates.js';
import {getFirstName} from '../../../../domain/names.js';
import {Notice} from '../../../components/index.js';
import {
  useConfirm,
  useDevice,
  useFormat,
  useToday,
} from '../../../hooks/index.js';
import {
  useEndPauseMutation,
  useRestoreClientMutation,
} from '../../../store/clients/recordApi.js';

function Leaving({id, name, tz, deletionRequestedAt}) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const {files} = useDevice();
  const date = format.date(erasureAt(deletionRequestedAt), 'full');
  return (
    <Notice
      tone="warning"
      icon={mdiDeleteClockOutline}
      title={t('clients.leaving.title', {firstName: getFirstName(name)})}
      message={t('clients.leaving.message', {date})}
      action={{
        title: t('clients.leaving.export'),
        onPress: () =>
          files.download(`/clients/${id}/export`, 'stepwell-record.zip'),
      }}
    />
  );
}

function Archived({id: clientId, tz, archivedAt, outcome}) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const [restoreClient] = useRestoreClientMutation();
  return (
    <Notice
      tone="neutral"
      icon={mdiArchiveOutline}
      title={t('clients.archive.on', {date: format.date(archivedAt, 'short')})}
      message={outcome && t(`clients.archive.outcomes.${outcome}`)}
      action={
        !isSuperseded({outcome}) && {
          title: t('clients.archive.restore'),
          onPress: () => restoreClient({clientId}).unwrap(),
        }
      }
    />
  );
}

function Paused({id: clientId, tz, pause: {from, to}}) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const confirm = useConfirm();
  const [endPause] = useEndPauseMutation();
  const hasBegun = from <= useToday(tz);
  const actionTitle = t(
    hasBegun ? 'clients.pause.end' : 'clients.pause.cancel',
  );

  async function end() {
    const agreed = await confirm({
      title: t('clients.pause.endTitle'),
      message: t('clients.pause.endMessage'),
      confirmTitle: actionTitle,
    });
    if (agreed) await endPause({clientId}).unwrap();
  }

  return (
    <Notice
      icon={mdiPauseCircleOutline}
      title={
        hasBegun
          ? t('clients.pause.now', {date: format.date(to)})
          : t('clients.pause.planned', {dates: format.dateRange(from, to)})
      }
      message={t('clients.pause.backOn', {date: format.date(addDays(to, 1))})}
      action={{title: actionTitle, onPress: end}}
    />
  );
}

export default function StatusNotice({client}) {
  if (client.deletionRequestedAt) return <Leaving {...client} />;
  if (client.status === 'archived') return <Archived {...client} />;
  return client.pause && <Paused {...client} />;
}
