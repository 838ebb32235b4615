import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DEFAULT_WEEK_COUNT} from '../../../domain/progress/period.js';
import {Screen} from '../../components/index.js';
import ProgressView from '../../components/ProgressView/index.js';
import PeriodMenu from '../../components/ProgressView/PeriodMenu.js';
import {useUser} from '../../hooks/index.js';
import {useProgress} from '../../hooks/useProgress.js';

export default function Progress() {
  const {t} = useTranslation();
  const {clientId} = useUser();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const query = useProgress({clientId, weekCount});

  return (
    <Screen
      title={t('common.tabs.Progress')}
      actions={<PeriodMenu weekCount={weekCount} onChange={setWeekCount} />}
      onRefresh={query.refetch}
    >
      <ProgressView
        clientId={clientId}
        query={query}
        onWeekCountChange={setWeekCount}
      />
    </Screen>
  );
}
