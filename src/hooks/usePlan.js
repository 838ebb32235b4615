import {useMemo} from 'react';
import {LOG_KINDS, withUnsent} from '../store/logs/unsent.js';
import {useGetPlanQuery} from '../store/today/api.js';
import {useOutbox} from './useOutbox.js';

/**
 * The query for a client's days, unsent work included. A professional names the
 * `clientId`; `date` asks for an earlier day's version too.
 */
export function usePlan({clientId, date, skip} = {}) {
  const query = useGetPlanQuery({clientId, date}, {skip});
  const {items} = useOutbox(...LOG_KINDS);
  const saved = query.currentData;
  const currentData = useMemo(
    () => saved && withUnsent(saved, items),
    [saved, items],
  );
  return {...query, currentData};
}
