import {mdiCloudUploadOutline, mdiHistory} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {findWeekCountIncluding} from '../../../domain/progress/period.js';
import {useFormat, useOutbox} from '../../hooks/index.js';
import {aboutClient} from '../../store/logs/unsent.js';
import {Notice} from '../index.js';

/** Explains why workouts that are still in the outbox are missing from the charts. */
export function PendingLogsNotice({clientId}) {
  const {t} = useTranslation();
  const {items} = useOutbox('log', 'correction');
  const count = aboutClient(items, clientId).filter(
    ({status}) => status !== 'refused',
  ).length;
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon={mdiCloudUploadOutline}
      title={t('progress.pending.title', {count})}
      message={t('progress.pending.message')}
    />
  );
}

/** Offers a longer period when all of the client's logs precede the current one. */
export function EarlierLogsNotice({progress, onWeekCountChange}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {logs, lastLogDate, to} = progress;
  if (logs.length > 0 || lastLogDate === null) return null;

  const weekCount = findWeekCountIncluding(lastLogDate, to);
  return (
    <Notice
      tone="info"
      icon={mdiHistory}
      title={t('progress.earlier.title')}
      message={t('progress.earlier.message', {
        date: format.date(lastLogDate, 'full'),
      })}
      action={
        weekCount && {
          title: t('progress.earlier.action', {
            period: t(`progress.periods.${weekCount}`),
          }),
          onPress: () => onWeekCountChange(weekCount),
        }
      }
    />
  );
}
