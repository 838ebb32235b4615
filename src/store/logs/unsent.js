// Shows what waits in the outbox as if the server had it already.
import {withLogs} from '../../../domain/today/plan.js';

export const LOG_KINDS = ['log', 'correction', 'soreReport'];

export const unsentOf = (items, wanted) =>
  items
    .filter(({kind}) => kind === wanted)
    .map(({payload, status}) => ({
      ...payload,
      syncState: status === 'refused' ? 'refused' : 'pending',
    }));

export const aboutClient = (items, clientId) =>
  items.filter(({payload}) => payload.clientId === clientId);

export function withCorrections(log, items) {
  const latest = unsentOf(items, 'correction').findLast(
    ({logId}) => logId === log.id,
  );
  return latest ? {...log, ...latest, id: log.id} : log;
}

export function withUnsent(plan, allItems) {
  const items = aboutClient(allItems, plan.client.id);
  const logs = [...plan.recentLogs, ...unsentOf(items, 'log')].map((log) =>
    withCorrections(log, items),
  );
  return {
    ...withLogs(plan, logs),
    soreReport: unsentOf(items, 'soreReport').at(-1) ?? plan.soreReport,
  };
}
