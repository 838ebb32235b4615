import countBy from 'lodash/countBy.js';
import mean from 'lodash/mean.js';

export function getCaseloadTotals(clients) {
  const activeClients = clients.filter(({status}) => status === 'active');
  const adherenceValues = activeClients
    .map(({adherence}) => adherence)
    .filter((adherence) => adherence !== null);
  return {
    activeCount: activeClients.length,
    countByStage: countBy(activeClients, 'stage'),
    // A pain flag counts under every status.
    painFlagCount: clients.filter(({painFlag}) => painFlag).length,
    dueTodayCount: activeClients.filter(({dueToday}) => dueToday).length,
    meanAdherence:
      adherenceValues.length > 0 ? Math.floor(mean(adherenceValues)) : null,
  };
}
