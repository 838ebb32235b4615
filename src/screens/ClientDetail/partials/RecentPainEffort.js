import {DEFAULT_WEEK_COUNT} from '../../../../domain/progress/period.js';
import {QueryState, Skeleton} from '../../../components/index.js';
import PainEffortCard from '../../../components/ProgressView/PainEffortCard.js';
import {useProgress} from '../../../hooks/useProgress.js';

export default function RecentPainEffort({clientId}) {
  const query = useProgress({
    clientId,
    weekCount: DEFAULT_WEEK_COUNT,
    minFetchedWeekCount: DEFAULT_WEEK_COUNT,
  });

  return (
    <QueryState compact query={query} skeleton={<Skeleton height={308} />}>
      {(progress) => <PainEffortCard progress={progress} height={180} />}
    </QueryState>
  );
}
