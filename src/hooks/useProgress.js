import {useMemo} from 'react';
import {selectPeriod} from '../../domain/progress/period.js';
import {useGetProgressQuery} from '../store/progress/api.js';

/**
 * The query for a client's last `weekCount` weeks. It fetches at least
 * `minFetchedWeekCount`, so that shorter periods switch instantly and offline.
 */
export function useProgress({clientId, weekCount, minFetchedWeekCount = 52}) {
  const query = useGetProgressQuery({
    clientId,
    weekCount: Math.max(weekCount, minFetchedWeekCount),
  });
  const fetched = query.currentData;
  const currentData = useMemo(
    () => fetched && selectPeriod(fetched, weekCount),
    [fetched, weekCount],
  );
  return {...query, currentData};
}
