import {useTranslation} from 'react-i18next';
import {getNextStageCriteria} from '../../../domain/measures/criteria.js';
import {useListMeasuresQuery} from '../../store/measures/api.js';

/** The criteria of the client's next stage, or null if there are none or they haven't loaded. */
export function useStageCriteria(client) {
  const {t} = useTranslation();
  const {currentData: allMeasures = []} = useListMeasuresQuery(client.id);
  const criteria = getNextStageCriteria(allMeasures, client.stage);
  if (!criteria) return null;

  const {stage, measures, metCount} = criteria;
  return {
    measures,
    tone: metCount === measures.length ? 'good' : 'info',
    textParams: {
      metCount,
      totalCount: measures.length,
      stage: t(`common.stages.${stage}`),
    },
  };
}
