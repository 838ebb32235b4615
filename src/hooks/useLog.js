import {prescriptionOfLog} from '../../domain/today/prescription.js';
import {useGetLogQuery} from '../store/logs/api.js';
import {LOG_KINDS, unsentOf, withCorrections} from '../store/logs/unsent.js';
import {useOutbox} from './useOutbox.js';
import {usePlan} from './usePlan.js';
import {useUser} from './useSession.js';

function logIn(plan, logId) {
  const log = plan?.recentLogs.find(({id}) => id === logId);
  const prescription = log && prescriptionOfLog(plan, log);
  return prescription ? {...prescription, ...log} : undefined;
}

/** The query for one log and its targets, which a client's device may hold already. */
export function useLog(logId) {
  const isPro = useUser().role === 'pro';
  const {items} = useOutbox(...LOG_KINDS);
  const plan = usePlan({skip: isPro});
  const onDevice =
    logIn(plan.currentData, logId) ??
    unsentOf(items, 'log').find(({id}) => id === logId);
  const query = useGetLogQuery(logId, {skip: Boolean(onDevice)});
  if (onDevice) return {currentData: withCorrections(onDevice, items)};
  return {
    ...query,
    currentData: query.currentData && withCorrections(query.currentData, items),
  };
}
