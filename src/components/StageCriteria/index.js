import {useTranslation} from 'react-i18next';
import {useUser} from '../../hooks/index.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {Card, ListRow, Tag} from '../index.js';
import TargetTag from './TargetTag.js';
import {useStageCriteria} from './useStageCriteria.js';

function CriterionRow({measure}) {
  const {t} = useTranslation();
  const {formatValue, targetText} = useMeasureFormat(measure);
  const latest = measure.values.at(-1);
  const value = latest
    ? formatValue(latest.value)
    : t('measures.card.noValues');
  return (
    <ListRow
      title={measure.name}
      subtitle={t('measures.criteria.row', {value, target: targetText})}
      right={<TargetTag measure={measure} />}
    />
  );
}

/** The targets for the client's next stage. Renders nothing if there are none. */
export default function StageCriteria({client}) {
  const {t} = useTranslation();
  const {role} = useUser();
  const criteria = useStageCriteria(client);
  if (!criteria) return null;

  const {measures, tone, textParams} = criteria;
  return (
    <Card
      list
      title={t('measures.criteria.title', textParams)}
      right={
        <Tag tone={tone} title={t('measures.criteria.count', textParams)} />
      }
      footer={t(`measures.criteria.decision.${role}`)}
    >
      {measures.map((measure) => (
        <CriterionRow key={measure.id} measure={measure} />
      ))}
    </Card>
  );
}
