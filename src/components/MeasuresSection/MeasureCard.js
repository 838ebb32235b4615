import {useTranslation} from 'react-i18next';
import {MEASURE_PRESETS} from '../../../domain/measures/presets.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {Card} from '../index.js';
import LineChart from '../LineChart/index.js';
import TargetTag from '../StageCriteria/TargetTag.js';
import LatestValue from './LatestValue.js';
import MeasureActions from './MeasureActions.js';

export default function MeasureCard({measure, client, isEditable, chartProps}) {
  const {t} = useTranslation();
  const {formatValue, targetText} = useMeasureFormat(measure);
  const {name, preset, target, values} = measure;
  const hasTarget = target !== null;
  const hasValues = values.length > 0;
  const valueSeries = {key: 'value', label: t('measures.value.label')};
  const targetSeries = {
    key: 'target',
    label: t('measures.card.target'),
    tone: 'good',
    dashed: true,
  };
  // A 0–10 score is drawn on its full scale; other axes fit their values.
  const {min, max} = preset === 'ownActivity' ? MEASURE_PRESETS[preset] : {};

  return (
    <Card
      title={name}
      subtitle={targetText}
      right={hasTarget && <TargetTag measure={measure} />}
    >
      {hasValues && <LatestValue measure={measure} />}
      <LineChart
        {...chartProps}
        label={name}
        series={hasTarget ? [valueSeries, targetSeries] : [valueSeries]}
        points={values.map((point) => ({...point, target}))}
        min={min}
        max={max}
        formatValue={formatValue}
        emptyText={t(
          `measures.card.${hasValues ? 'noValuesInPeriod' : 'noValues'}`,
        )}
      />
      {isEditable && <MeasureActions measure={measure} client={client} />}
    </Card>
  );
}
