import {mdiLockClock} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  CORRECTION_DAYS,
  offersCorrection,
} from '../../../domain/logs/corrections.js';
import {startSession} from '../../../domain/logs/session.js';
import {EmptyState, QueryState, Screen} from '../../components/index.js';
import LogForm from '../../components/workout/LogForm.js';
import {useFormat, useNow, useUser} from '../../hooks/index.js';
import {useLog} from '../../hooks/useLog.js';
import {useLogSession} from '../../hooks/useLogSession.js';
import {getCorrectionDraftKey} from '../../store/drafts/keys.js';

function CorrectionForm({log}) {
  const {t} = useTranslation();
  const format = useFormat();
  const entry = useLogSession(getCorrectionDraftKey(log.id), () =>
    startSession(log),
  );

  return (
    <LogForm
      entry={entry}
      title={t('logs.correction.title')}
      subtitle={`${log.workoutName} · ${format.date(log.dueDate)}`}
      saveTitle={t('logs.correction.save')}
      savedMessage={t('logs.correction.saved')}
      onSave={entry.saveCorrection}
    />
  );
}

export default function LogCorrection({route}) {
  const {t} = useTranslation();
  const user = useUser();
  const now = useNow();
  const query = useLog(route.params.logId);
  const log = query.currentData;

  if (log && offersCorrection(user, log, now))
    return <CorrectionForm log={log} />;
  return (
    <Screen title={t('logs.correction.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={mdiLockClock}
            title={t('logs.correction.closedTitle')}
            message={t('logs.correction.closedMessage', {
              days: CORRECTION_DAYS,
            })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
